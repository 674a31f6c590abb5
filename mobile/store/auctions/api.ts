import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

export const auctionsApi = api
  .enhanceEndpoints({ addTagTypes: ['Auction', 'ShopAuctions', 'Bids'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAuction: query(build, routes.getAuction, {
        providesTags: (_auction, _error, { id }) => [{ type: 'Auction', id }],
        // On a slow network an event can overtake the reply.
        merge: (known, read) => (read.version >= known.version ? read : known),
      }),
      listAuctions: pagedQuery(build, routes.listAuctions, {
        providesTags: (_pages, _error, { shopId }) => [{ type: 'ShopAuctions', id: shopId }],
      }),
      listBids: pagedQuery(build, routes.listBids, {
        providesTags: (_pages, _error, { id }) => [{ type: 'Bids', id }],
      }),
      createAuction: mutation(build, routes.createAuction, { invalidatesTags: ['ShopAuctions'] }),
      placeBid: mutation(build, routes.placeBid, {
        invalidatesTags: (_bid, _error, { id }) => [
          { type: 'Auction', id },
          { type: 'Bids', id },
        ],
      }),
    }),
  });

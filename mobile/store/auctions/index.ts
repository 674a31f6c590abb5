import type { Auction } from '@zagaye/contract';
import { stockChanged } from '../market';
import { itemsOf, replaceItem } from '../pages';
import type { AppDispatch, StoreArea } from '../types';
import { auctionsApi } from './api';

export const {
  useCreateAuctionMutation,
  useGetAuctionQuery,
  useListAuctionsInfiniteQuery,
  useListBidsInfiniteQuery,
  usePlaceBidMutation,
} = auctionsApi;

const { invalidateTags, updateQueryData } = auctionsApi.util;

function keepIfNewer(auction: Auction, { dispatch }: { dispatch: AppDispatch }) {
  const isOlder = (known: Auction) => known.id === auction.id && known.version < auction.version;
  dispatch(
    updateQueryData('getAuction', { id: auction.id }, (known) =>
      isOlder(known) ? auction : known,
    ),
  );
  dispatch(
    updateQueryData('listAuctions', { shopId: auction.shopId }, (list) => {
      if (itemsOf(list).some(isOlder)) replaceItem(list, auction);
    }),
  );
}

export const auctionsStore: StoreArea = {
  savedQueries: [auctionsApi.endpoints.getAuction],
  listen({ onEvent, startListening }) {
    onEvent('auction:extended', keepIfNewer);
    onEvent('auction:bid', (auction, store) => {
      keepIfNewer(auction, store);
      store.dispatch(invalidateTags([{ type: 'Bids', id: auction.id }]));
    });
    onEvent('auction:update', (auction, store) => {
      keepIfNewer(auction, store);
      store.dispatch(invalidateTags([{ type: 'ShopAuctions', id: auction.shopId }]));
      if (auction.state === 'unsold') store.dispatch(stockChanged(auction.shopId));
    });
    startListening({
      matcher: auctionsApi.endpoints.createAuction.matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(stockChanged(payload.shopId)),
    });
  },
};

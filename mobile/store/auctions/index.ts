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

const { getAuction, createAuction } = auctionsApi.endpoints;
const { invalidateTags, updateQueryData } = auctionsApi.util;

function keepIfNewer(auction: Auction, { dispatch }: { dispatch: AppDispatch }) {
  const { id, shopId, version } = auction;
  const isOlder = (known: Auction) => known.id === id && known.version < version;
  let isKnown = false;
  dispatch(
    updateQueryData('getAuction', { id }, (known) => {
      isKnown = true;
      return isOlder(known) ? auction : known;
    }),
  );
  // A first read may be on its way with an older state.
  if (!isKnown) dispatch(invalidateTags([{ type: 'Auction', id }]));
  dispatch(
    updateQueryData('listAuctions', { shopId }, (list) => {
      if (itemsOf(list).some(isOlder)) replaceItem(list, auction);
    }),
  );
}

export const auctionsStore: StoreArea = {
  savedQueries: [getAuction],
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
      matcher: createAuction.matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(stockChanged(payload.shopId)),
    });
  },
};

import type { Auction } from '@zagaye/contract';
import { stockChanged } from '../market';
import { itemsOf, replaceItem } from '../pages';
import type { AppDispatch, RootState, StoreArea } from '../types';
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

type Store = { dispatch: AppDispatch; getState: () => RootState };

function keepIfNewer(auction: Auction, { dispatch, getState }: Store) {
  // A first read may be on its way with an older state.
  const hasNothingToUpdate = !getAuction.select({ id: auction.id })(getState()).data;
  if (hasNothingToUpdate) dispatch(invalidateTags([{ type: 'Auction', id: auction.id }]));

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

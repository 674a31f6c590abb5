import { prefillFromList } from '../prefill';
import type { StoreArea } from '../types';
import { marketApi, stockChanged } from './api';

export {
  stockChanged,
  useCreateItemMutation,
  useDeleteItemMutation,
  useGetMyShopQuery,
  useGetShopQuery,
  useListShopItemsInfiniteQuery,
  useListShopsInfiniteQuery,
  useSaveShopMutation,
  useShopOf,
  useUpdateItemMutation,
} from './api';

const { getMyShop, getShop, listShops, listShopItems, saveShop } = marketApi.endpoints;

export const marketStore: StoreArea = {
  savedQueries: [getMyShop, getShop, listShops, listShopItems],
  listen({ onEvent, startListening }) {
    prefillFromList(startListening, getShop, listShops);
    onEvent('order:update', (order, { dispatch }) => {
      if (order.state !== 'pending') dispatch(stockChanged(order.shopId));
      if (order.state === 'completed') dispatch(marketApi.util.invalidateTags(['Shops']));
    });
    startListening({
      matcher: saveShop.matchFulfilled,
      effect({ payload: shop }, { dispatch }) {
        dispatch(marketApi.util.updateQueryData('getMyShop', undefined, () => shop));
      },
    });
  },
};

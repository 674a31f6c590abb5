import { routes, type Item, type Shop } from '@zagaye/contract';
import { toFailure } from '@/utils/errors';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

const itemChanged = (item?: Item) =>
  item ? (['Shops', { type: 'Items', id: item.shopId }] as const) : [];

export const marketApi = api.enhanceEndpoints({ addTagTypes: ['Shops', 'Items'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Null until she opens one. */
    getMyShop: build.query<Shop | null, void>({
      query: () => (client) =>
        client.call(routes.getMyShop, {}).catch((error: unknown) => {
          if (toFailure(error).code === 'not_found') return null;
          throw error;
        }),
      providesTags: ['Shops'],
    }),
    getShop: query(build, routes.getShop, { providesTags: ['Shops'] }),
    listShops: pagedQuery(build, routes.listShops, { providesTags: ['Shops'] }),
    saveShop: mutation(build, routes.saveShop, { invalidatesTags: ['Shops'] }),
    listShopItems: pagedQuery(build, routes.listShopItems, {
      providesTags: (_pages, _error, { id }) => [{ type: 'Items', id }],
    }),
    createItem: mutation(build, routes.createItem, { invalidatesTags: itemChanged }),
    updateItem: mutation(build, routes.updateItem, { invalidatesTags: itemChanged }),
    deleteItem: mutation(build, routes.deleteItem, { invalidatesTags: itemChanged }),
  }),
});

export const {
  useCreateItemMutation,
  useDeleteItemMutation,
  useGetMyShopQuery,
  useGetShopQuery,
  useListShopItemsInfiniteQuery,
  useListShopsInfiniteQuery,
  useSaveShopMutation,
  useUpdateItemMutation,
} = marketApi;

/** That user's shop; undefined while it loads, and if she has none. */
export const useShopOf = (ownerId: string): Shop | undefined =>
  useListShopsInfiniteQuery({ ownerId }).currentData?.pages[0]?.items[0];

export const stockChanged = (shopId: string) =>
  marketApi.util.invalidateTags([{ type: 'Items', id: shopId }]);

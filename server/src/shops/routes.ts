import { routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { listShops } from './directory';
import { createItem, deleteItem, listItems, readItem, updateItem } from './items';
import { eraseShop, readShop, readShopOf, saveShop } from './shops';

export const shopsArea: Area = {
  endpoints: [
    endpoint(routes.saveShop, (ctx, { userId, input }) => saveShop(ctx, userId, input)),
    endpoint(routes.getMyShop, (ctx, { userId }) => readShopOf(ctx, userId)),
    endpoint(routes.listShops, (ctx, { input }) => listShops(ctx, input)),
    endpoint(routes.getShop, (ctx, { input }) => readShop(ctx, input.id)),
    endpoint(routes.listShopItems, (ctx, { userId, input }) => listItems(ctx, userId, input)),
    endpoint(routes.createItem, (ctx, { userId, input }) => createItem(ctx, userId, input)),
    endpoint(routes.getItem, (ctx, { userId, input }) => readItem(ctx, userId, input.id)),
    endpoint(routes.updateItem, (ctx, { userId, input }) => updateItem(ctx, userId, input)),
    endpoint(routes.deleteItem, (ctx, { userId, input }) => deleteItem(ctx, userId, input.id)),
  ],
  forgetUser: eraseShop,
};

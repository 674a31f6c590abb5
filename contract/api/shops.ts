import { z } from 'zod';
import { naira } from '../rules/naira';
import {
  amountBetween,
  byId,
  id,
  kobo,
  name,
  pageOf,
  PageQuery,
  Person,
  searchText,
  text,
} from './fields';
import { mediaUrl } from './media';
import type { Routes } from './route';

export const ITEM_RULES = {
  titleCharacters: 80,
  minPriceKobo: naira(50),
  maxPriceKobo: naira(5_000_000),
  maxStock: 9_999,
  photos: 5,
} as const;

export const Item = z
  .object({
    id,
    shopId: id,
    title: z.string(),
    description: z.string(),
    priceKobo: kobo,
    stock: z.int().describe('What can be ordered. A unit under auction is not counted.'),
    photos: z.array(z.string()),
    hidden: z.boolean(),
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof Item>;

export const Shop = z
  .object({
    id,
    ownerId: id,
    name: z.string(),
    description: z.string(),
    active: z.boolean(),
    completedOrders: z.int(),
    owner: Person,
    ownerVerified: z.boolean().describe('Until the owner is verified, she cannot be paid.'),
  })
  .meta({ id: 'Shop' });
export type Shop = z.infer<typeof Shop>;

export const ListedShop = Shop.extend({
  preview: z
    .array(Item.pick({ id: true, title: true, priceKobo: true, photos: true }))
    .describe('A few items: those that match the search, or else the newest.'),
}).meta({ id: 'ListedShop' });
export type ListedShop = z.infer<typeof ListedShop>;

const description = text('A description', { max: 1_000, mayBeEmpty: true, multiline: true });

export const ShopDetails = z.object({ name, description: description.default('') });

const stockRange = `Stock is a whole number from 0 to ${ITEM_RULES.maxStock.toLocaleString('en')}`;

export const ItemDetails = z.object({
  title: text('A title', { max: ITEM_RULES.titleCharacters }),
  priceKobo: amountBetween('The price', ITEM_RULES.minPriceKobo, ITEM_RULES.maxPriceKobo),
  stock: z.int(stockRange).min(0, stockRange).max(ITEM_RULES.maxStock, stockRange),
  photos: z
    .array(mediaUrl)
    .max(ITEM_RULES.photos, `An item can have ${ITEM_RULES.photos} photos at most`)
    .optional(),
  description: description.optional(),
  hidden: z.boolean().optional(),
});

export const shopRoutes = {
  saveShop: {
    method: 'PUT',
    path: '/shop',
    summary: 'Open my shop, or change it',
    input: ShopDetails,
    reply: Shop,
  },
  getMyShop: {
    method: 'GET',
    path: '/shop',
    summary: 'Read my shop; 404 until I open one',
    reply: Shop,
  },
  listShops: {
    method: 'GET',
    path: '/shops',
    summary: "List shops, or search them by their own or their items' names",
    input: PageQuery.extend({ search: searchText.optional(), ownerId: id.optional() }),
    reply: pageOf(ListedShop),
  },
  getShop: { method: 'GET', path: '/shops/:id', summary: 'Read a shop', params: byId, reply: Shop },
  listShopItems: {
    method: 'GET',
    path: '/shops/:id/items',
    summary: "List a shop's items; only its owner sees the hidden ones",
    params: byId,
    input: PageQuery.extend({ search: searchText.optional() }),
    reply: pageOf(Item),
  },
  createItem: {
    method: 'POST',
    path: '/items',
    summary: 'Add an item to my shop; a repeated clientId returns the first Item',
    input: ItemDetails.extend({ clientId: id.optional() }),
    reply: Item,
  },
  getItem: {
    method: 'GET',
    path: '/items/:id',
    summary: 'Read an item',
    params: byId,
    reply: Item,
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: 'Change only the given fields of my item',
    params: byId,
    input: ItemDetails.partial(),
    reply: Item,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Delete my item; its orders and auctions go on',
    params: byId,
    reply: Item,
  },
} as const satisfies Routes;

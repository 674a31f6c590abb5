import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';
import { wordsColumn } from './word-search';

export const shops = pgTable(
  'shops',
  {
    id: primaryId(),
    serial: serialColumn(),
    ownerId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    name: text().notNull(),
    nameWords: wordsColumn().notNull(),
    description: text().notNull(),
    /** False once its owner has deleted her account. */
    active: boolean().notNull().default(true),
    completedOrders: integer().notNull().default(0),
  },
  (shop) => [index().on(shop.serial), index().using('gin', shop.nameWords)],
);

export const items = pgTable(
  'items',
  {
    id: primaryId(),
    serial: serialColumn(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    clientId: uuid(),
    title: text().notNull(),
    titleWords: wordsColumn().notNull(),
    description: text().notNull().default(''),
    priceKobo: koboColumn().notNull(),
    stock: integer().notNull(),
    photos: text().array().notNull().default([]),
    hidden: boolean().notNull().default(false),
    /** The row stays, because orders and auctions name it. */
    deletedAt: timeColumn(),
  },
  (item) => [
    check('stock_not_negative', sql`${item.stock} >= 0`),
    unique('item_added_once').on(item.shopId, item.clientId),
    index().on(item.shopId, item.serial),
    index().using('gin', item.titleWords),
  ],
);

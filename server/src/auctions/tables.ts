import type { Auction } from '@zagaye/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';
import { items, shops } from '../shops/tables';

export const auctions = pgTable(
  'auctions',
  {
    id: primaryId(),
    serial: serialColumn(),
    clientId: uuid(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    startKobo: koboColumn().notNull(),
    incrementKobo: koboColumn().notNull(),
    endsAt: timeColumn().notNull(),
    highestBidKobo: koboColumn(),
    highestBidderId: uuid().references(() => users.id),
    bidCount: integer().notNull().default(0),
    state: text().$type<Auction['state']>().notNull().default('live'),
    /** The room chats that show its card. */
    conversationIds: uuid().array().notNull(),
    orderId: uuid().unique(),
    payBy: timeColumn(),
    version: integer().notNull().default(1),
  },
  (auction) => [
    unique('auction_started_once').on(auction.sellerId, auction.clientId),
    index('due_auctions')
      .on(auction.endsAt)
      .where(sql`${auction.state} = 'live'`),
    index('live_auctions_of_shop')
      .on(auction.shopId, auction.serial)
      .where(sql`${auction.state} = 'live'`),
    index().on(auction.highestBidderId),
  ],
);
export type AuctionRow = typeof auctions.$inferSelect;

export const bids = pgTable(
  'bids',
  {
    id: primaryId(),
    serial: serialColumn(),
    auctionId: uuid()
      .notNull()
      .references(() => auctions.id),
    bidderId: uuid()
      .notNull()
      .references(() => users.id),
    amountKobo: koboColumn().notNull(),
    at: timeColumn().notNull(),
  },
  (bid) => [index().on(bid.auctionId, bid.serial)],
);

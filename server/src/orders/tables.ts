import { type DeliveryAddress, type Order, ORDER_STATES, type OrderLine } from '@zagaye/contract';
import { type Column, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { payments } from '../payments/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';
import { shops } from '../shops/tables';
import { wordsColumn } from '../shops/word-search';

// Queries repeat these conditions word for word, so that PostgreSQL uses the partial indexes.
export const hasLiveDeadline = (order: Record<'state' | 'processing', Column>) =>
  sql`${order.state} in ('pending', 'paid', 'shipped') and ${order.processing} is null`;

export const hasOpenRefundRequest = (order: Record<'state' | 'refundRequest', Column>) =>
  sql`${order.state} in ('paid', 'shipped', 'completed') and ${order.refundRequest} ->> 'declined' = 'false'`;

export const ORDER_KEY_CONSTRAINT = 'orders_scopedKey_unique';

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    serial: serialColumn(),
    number: integer().notNull(),
    version: integer().notNull(),
    /** `<maker>:<clientId>`. An auction's order has none. */
    scopedKey: text().unique(ORDER_KEY_CONSTRAINT),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    /** Its stock was set aside before it was placed, as an auction does. */
    held: boolean().notNull(),
    /** What it has taken off the shelf but not handed over: all that can go back. */
    setAside: jsonb().$type<Pick<OrderLine, 'itemId' | 'qty'>[]>().notNull().default([]),
    fulfilment: text().$type<Order['fulfilment']>().notNull(),
    deliverTo: jsonb().$type<DeliveryAddress>(),
    deliveryKobo: koboColumn(),
    totalKobo: koboColumn().notNull(),
    feeKobo: koboColumn().notNull(),
    state: text({ enum: ORDER_STATES }).notNull(),
    processing: text({ enum: ['payment', 'refund'] }),
    paymentId: uuid().references(() => payments.id),
    refundId: uuid().references(() => payments.id),
    /** The state to go back to if the refund is reversed. */
    refundedFrom: text({ enum: ORDER_STATES }),
    refundRequest: jsonb().$type<NonNullable<Order['refundRequest']>>(),
    shippingNote: text(),
    /** The state's deadline. A refund keeps it, in case the refund is reversed. */
    dueAt: timeColumn(),
    timeline: jsonb().$type<Order['timeline']>().notNull(),
    searchWords: wordsColumn().notNull(),
    createdAt: timeColumn().notNull(),
    updatedAt: timeColumn().notNull(),
  },
  (order) => [
    unique().on(order.sellerId, order.number),
    check('not_from_own_shop', sql`${order.buyerId} <> ${order.sellerId}`),
    index().on(order.buyerId, order.serial),
    index().on(order.buyerId, order.state, order.serial),
    index().on(order.sellerId, order.serial),
    index().on(order.sellerId, order.state, order.serial),
    index('open_refund_requests')
      .on(order.sellerId, order.serial)
      .where(hasOpenRefundRequest(order)),
    index('refunds_in_flight')
      .on(order.sellerId)
      .where(sql`${order.processing} = 'refund'`),
    index('order_deadlines').on(order.dueAt).where(hasLiveDeadline(order)),
    index('order_search').using('gin', order.searchWords).with({ fastupdate: 'off' }),
  ],
);

/** Apart from the shop's row, so that numbering an order waits for nothing else. */
export const orderCounters = pgTable('order_counters', {
  shopId: uuid()
    .primaryKey()
    .references(() => shops.id),
  lastNumber: integer().notNull(),
});

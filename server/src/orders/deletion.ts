import { and, type Column, eq, inArray, or, sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { orders } from './tables';

const countOpen = ({ db }: Context, party: Column, userId: string) =>
  db.$count(
    orders,
    and(
      eq(party, userId),
      or(inArray(orders.state, ['pending', 'paid', 'shipped']), eq(orders.processing, 'refund')),
    ),
  );

const openOrders = (count: number) => (count === 1 ? 'an open order' : `${count} open orders`);

export async function orderBlockers(ctx: Context, userId: string) {
  const buying = await countOpen(ctx, orders.buyerId, userId);
  const selling = await countOpen(ctx, orders.sellerId, userId);
  return [
    ...(buying > 0 ? [`You have ${openOrders(buying)} to cancel or receive.`] : []),
    ...(selling > 0 ? [`Your shop has ${openOrders(selling)} to finish, cancel or refund.`] : []),
  ];
}

/** The orders stay, as the other side's records, without anything that says who this was. */
export async function forgetOrdersOf({ db }: Tx, userId: string) {
  await db
    .update(orders)
    .set({
      deliverTo: null,
      refundRequest: null,
      shippingNote: null,
      searchWords: '',
      version: sql`${orders.version} + 1`,
    })
    .where(eq(orders.buyerId, userId));
  await db.update(orders).set({ searchWords: '' }).where(eq(orders.sellerId, userId));
}

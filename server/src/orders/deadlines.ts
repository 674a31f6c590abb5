import { isOrderDue, orderStateAt } from '@zagaye/contract';
import { and, lte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { forEachDue, type Sweep } from '../platform/sweeps';
import { callOff } from './cancel';
import { changeOrder } from './change';
import type { OrderListener } from './listener';
import { sendNotices } from './notices';
import { partyTo } from './permission';
import { loadOrder } from './record';
import { hasLiveDeadline, orders } from './tables';

const BATCH = 100;

const applyDeadline = (ctx: Context, listener: OrderListener, id: string) =>
  transaction(ctx, async (tx) => {
    const order = await loadOrder(tx, id, true);
    if (!isOrderDue(order, tx.clock.now())) return order;
    switch (order.state) {
      case 'pending':
        return callOff(tx, listener, order, 'expired');
      case 'paid':
        sendNotices(tx, order, 'still_unshipped');
        return changeOrder(tx, order, { dueAt: null });
      case 'shipped':
        return changeOrder(tx, order, { state: 'completed', dueAt: null }, 'auto_completed');
      default:
        return order;
    }
  });

/** The order as it stands now, even if the sweep has not reached it yet. */
export async function readOrder(ctx: Context, listener: OrderListener, userId: string, id: string) {
  const order = await loadOrder(ctx, id, false);
  partyTo(order, userId);
  const isCurrent = orderStateAt(order, ctx.clock.now()) === order.state;
  return isCurrent ? order : applyDeadline(ctx, listener, id);
}

export const orderDeadlines = (listener: OrderListener): Sweep => ({
  name: 'order_deadlines',
  async run(ctx) {
    const due = await ctx.db
      .select({ id: orders.id })
      .from(orders)
      .where(and(hasLiveDeadline(orders), lte(orders.dueAt, ctx.clock.now())))
      .orderBy(orders.dueAt)
      .limit(BATCH);
    return forEachDue(ctx, due, ({ id }) => applyDeadline(ctx, listener, id));
  },
});

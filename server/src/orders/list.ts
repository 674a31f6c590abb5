import {
  ORDER_FILTERS,
  ORDER_RULES,
  type OrderFilter,
  type OrderQuery,
  type OrderRole,
} from '@zagaye/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { presentOrder, selectOrders } from './record';
import { matchesSearch } from './search';
import { hasOpenRefundRequest, orders } from './tables';

const isMine = (userId: string, role: OrderRole) =>
  eq(role === 'buying' ? orders.buyerId : orders.sellerId, userId);

const passes = (filter: OrderFilter) =>
  filter === 'refund_asked' ? hasOpenRefundRequest(orders) : eq(orders.state, filter);

export async function listOrders(ctx: Context, userId: string, query: OrderQuery) {
  const { role, state, search, cursor, limit } = query;
  const rows = await selectOrders(ctx.db)
    .where(
      and(
        isMine(userId, role),
        state && passes(state),
        search ? matchesSearch(userId, search) : undefined,
        olderThan(orders.serial, cursor),
      ),
    )
    // Adding zero keeps the planner from walking a whole shop in order, in hope of early matches.
    .orderBy(desc(search ? sql`${orders.serial} + 0` : orders.serial))
    .limit(limit + 1);
  return toPage(rows, limit, (order) => order.serial, presentOrder);
}

export async function countOrders(ctx: Context, userId: string, role: OrderRole) {
  const counts = ORDER_FILTERS.map((filter) => {
    const newest = ctx.db
      .select({ serial: orders.serial })
      .from(orders)
      .where(and(isMine(userId, role), passes(filter)))
      .orderBy(desc(orders.serial))
      .limit(ORDER_RULES.countUpTo);
    return sql`(select count(*)::int from ${newest} newest) as ${sql.identifier(filter)}`;
  });
  const { rows } = await ctx.db.execute<Record<OrderFilter, number>>(
    sql`select ${sql.join(counts, sql`, `)}`,
  );
  return rows[0]!;
}

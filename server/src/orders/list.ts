import {
  ORDER_FILTERS,
  ORDER_RULES,
  type OrderFilter,
  type OrderQuery,
  type OrderRole,
} from '@zagaye/contract';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { presentOrder, selectOrders } from './record';
import { matchesSearch } from './search';
import { hasOpenRefundRequest, orders } from './tables';

const RECENT_ORDER_COUNT = 1_000;

const isMine = (userId: string, role: OrderRole) =>
  eq(role === 'buying' ? orders.buyerId : orders.sellerId, userId);

const passes = (filter: OrderFilter) =>
  filter === 'refund_asked' ? hasOpenRefundRequest(orders) : eq(orders.state, filter);

/**
 * Returns the ids of the newest `rowCount` matches. A frequent term fills them from the recent
 * orders. A rare one takes the word index, which is unordered and so has to read every match.
 */
async function findMatchingIds(
  { db }: Context,
  filter: SQL | undefined,
  { userId, search, rowCount }: { userId: string; search: string; rowCount: number },
) {
  const { id, serial, number, searchWords } = orders;
  const recent = db
    .select({ id, serial, number, searchWords })
    .from(orders)
    .where(filter)
    .orderBy(desc(serial))
    .limit(RECENT_ORDER_COUNT)
    .as('recent');
  const recentMatches = await db
    .select({ id: recent.id })
    .from(recent)
    .where(matchesSearch(recent, userId, search))
    .orderBy(desc(recent.serial))
    .limit(rowCount);
  if (recentMatches.length === rowCount) return recentMatches.map((row) => row.id);

  const matches = await db
    .select({ id })
    .from(orders)
    .where(and(filter, matchesSearch(orders, userId, search)))
    // Adding zero keeps the planner from scanning the whole shop in serial order.
    .orderBy(desc(sql`${serial} + 0`))
    .limit(rowCount);
  return matches.map((row) => row.id);
}

export async function listOrders(ctx: Context, userId: string, query: OrderQuery) {
  const { role, state, search, cursor, limit } = query;
  const rowCount = limit + 1;
  const filter = and(
    isMine(userId, role),
    state && passes(state),
    olderThan(orders.serial, cursor),
  );
  const condition = search
    ? inArray(orders.id, await findMatchingIds(ctx, filter, { userId, search, rowCount }))
    : filter;
  const rows = await selectOrders(ctx.db)
    .where(condition)
    .orderBy(desc(orders.serial))
    .limit(rowCount);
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

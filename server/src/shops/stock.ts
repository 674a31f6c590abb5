import { and, eq, gte, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { statement } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { items } from './tables';

interface StockLine {
  itemId: string;
  qty: number;
}

export const outOfStock = (stock: number, field?: string) =>
  new Refusal('out_of_stock', `Only ${stock} left`, { field });

const changedStock = sql`${items.stock} + ${sql.placeholder('change')}`;

const changeStock = statement((db) =>
  db
    .update(items)
    .set({ stock: changedStock })
    .where(and(eq(items.id, sql.placeholder('itemId')), gte(changedStock, 0))),
);

const inLockOrder = (lines: StockLine[]) =>
  lines.toSorted((one, other) => (one.itemId < other.itemId ? -1 : 1));

/** Takes every line or refuses. A hidden or deleted item still serves the orders made before. */
export async function takeStock(tx: Tx, lines: StockLine[]) {
  for (const { itemId, qty } of inLockOrder(lines)) {
    const { rowCount } = await changeStock(tx, { itemId, change: -qty });
    if (rowCount) continue;
    const [item] = await tx.db
      .select({ stock: items.stock })
      .from(items)
      .where(eq(items.id, itemId));
    throw outOfStock(item?.stock ?? 0);
  }
}

export async function returnStock(tx: Tx, lines: StockLine[]) {
  for (const { itemId, qty } of inLockOrder(lines)) await changeStock(tx, { itemId, change: qty });
}

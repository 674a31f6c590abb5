import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { shops } from './tables';

export async function countCompletedOrders(tx: Tx, shopId: string, change: 1 | -1) {
  await tx.db
    .update(shops)
    .set({ completedOrders: sql`${shops.completedOrders} + ${change}` })
    .where(eq(shops.id, shopId));
}

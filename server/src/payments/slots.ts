import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { payments } from './tables';

/** Lets something that was paid for be paid for again, such as a room that its member has left. */
export async function freeSlot(tx: Tx, slot: string) {
  await tx.db
    .update(payments)
    .set({ slot: null })
    .where(and(eq(payments.slot, slot), sql`${payments.state} = 'succeeded'`));
}

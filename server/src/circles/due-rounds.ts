import { and, type SQL } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { forEachDue } from '../platform/sweeps';
import { inRound, loadCircle } from './access';
import { circleRounds, type CircleRow, type RoundRow } from './tables';

const BATCH = 100;

/** One batch of a sweep: acts on each round that is still due once its circle is locked. */
export async function forDueRounds(
  ctx: Context,
  isDue: SQL,
  act: (tx: Tx, circle: CircleRow, round: RoundRow) => Promise<void>,
) {
  const due = await ctx.db
    .select()
    .from(circleRounds)
    .where(isDue)
    .orderBy(circleRounds.dueDate)
    .limit(BATCH);
  return forEachDue(ctx, due, (found) =>
    transaction(ctx, async (tx) => {
      const circle = await loadCircle(tx, found, true);
      const [round] = await tx.db
        .select()
        .from(circleRounds)
        .where(and(inRound(circleRounds, found), isDue));
      if (round) await act(tx, circle, round);
    }),
  );
}

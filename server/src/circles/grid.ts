import { type Circle, type CircleRound, dueDateOf } from '@zagaye/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { enterCircle, given, inRound, loadCircle, loadMembers } from './access';
import { cellReader } from './cells';
import { circlePayouts, circleRounds, type CircleRow, contributions } from './tables';

const selectPots = statement((db) =>
  db
    .select({
      release: circleRounds.release,
      paidOutKobo: sql`coalesce(sum(${payments.amountKobo})
        filter (where ${payments.state} = 'succeeded' and ${payments.refundOf} is null), 0)`.mapWith(
        Number,
      ),
      /** Null when nothing is on its way out. */
      delayed: sql<boolean | null>`bool_or(${circlePayouts.delayed})
        filter (where ${payments.state} = 'processing')`,
    })
    .from(circleRounds)
    .leftJoin(circlePayouts, inRound(circlePayouts, circleRounds))
    .leftJoin(payments, eq(payments.id, circlePayouts.paymentId))
    .where(eq(circleRounds.circleId, given.circleId))
    .groupBy(circleRounds.circleId, circleRounds.round)
    .orderBy(circleRounds.round),
);

const selectTakenCells = statement((db) =>
  db
    .select({
      round: contributions.round,
      userId: contributions.userId,
      paymentId: contributions.paymentId,
      paidAt: contributions.paidAt,
      refunded: contributions.refunded,
    })
    .from(contributions)
    .where(and(eq(contributions.circleId, given.circleId), isNotNull(contributions.paymentId))),
);

export const presentHead = (circle: CircleRow) => ({
  id: circle.id,
  organiserId: circle.organiserId,
  conversationId: circle.conversationId,
  name: circle.name,
  amountKobo: circle.amountKobo,
  frequency: circle.frequency,
  startDate: circle.startDate,
  state: circle.state,
  currentRound: circle.currentRound,
  memberCount: circle.memberCount,
  termsVersion: circle.termsVersion,
  version: circle.version,
});

/**
 * The version was read before the cells, so a grid is never older than its version says: at worst
 * the next update repeats something that it already shows.
 */
async function presentCircle(
  ctx: Context,
  circle: CircleRow,
  members: Circle['members'],
): Promise<Circle> {
  const now = ctx.clock.now();
  const pots = await selectPots(ctx, { circleId: circle.id });
  const taken = await selectTakenCells(ctx, { circleId: circle.id });
  const cells = new Map(taken.map((cell) => [cell.round + cell.userId, cell]));

  const rounds = members.map(({ position: round, userId: collectorId }): CircleRound => {
    const dueDate = dueDateOf(circle, round);
    const { release = null, paidOutKobo = 0, delayed = null } = pots[round - 1] ?? {};
    const read = cellReader(circle, { round, dueDate }, now);
    const column = members.map(({ userId }) => read(cells.get(round + userId)));
    return {
      round,
      dueDate,
      collectorId,
      paidOutKobo,
      release,
      payout: delayed === null ? null : delayed ? 'delayed' : 'sending',
      states: column.map((cell) => cell.state),
      marks: column.map((cell) => cell.mark),
    };
  });
  return { ...presentHead(circle), members, rounds, asOf: now.toISOString() };
}

export async function readCircle(ctx: Context, userId: string, circleId: string) {
  const { circle, members } = await enterCircle(ctx, circleId, userId);
  return presentCircle(ctx, circle, members);
}

/** The reply to someone who has just left: her last sight of the circle. */
export async function readCircleOnLeaving(ctx: Context, circleId: string) {
  const circle = await loadCircle(ctx, { circleId }, false);
  return presentCircle(ctx, circle, await loadMembers(ctx, circleId));
}

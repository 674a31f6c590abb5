import { type Circle, type CircleRound, dueDateOf } from '@zagaye/contract';
import { and, eq, sql } from 'drizzle-orm';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { enterCircle, given, inRound, loadCircle, loadMembers } from './access';
import { unpaidState } from './cells';
import {
  circleMembers,
  circlePayouts,
  circleRounds,
  type CircleRow,
  contributions,
} from './tables';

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

// A row a round: 2,500 rows of cells would cost more to send and parse than to find.
const selectColumns = statement((db) =>
  db
    .select({
      paid: sql<
        boolean[]
      >`json_agg(${contributions.paidAt} is not null order by ${circleMembers.position})`,
      marks: sql<
        CircleRound['marks']
      >`json_agg(${contributions.mark} order by ${circleMembers.position})`,
    })
    .from(contributions)
    .innerJoin(
      circleMembers,
      and(
        eq(circleMembers.circleId, given.circleId),
        eq(circleMembers.userId, contributions.userId),
      ),
    )
    .where(eq(contributions.circleId, given.circleId))
    .groupBy(contributions.round)
    .orderBy(contributions.round),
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
  const columns = await selectColumns(ctx, { circleId: circle.id });
  const unstarted = { paid: members.map(() => false), marks: members.map(() => null) };

  const rounds = members.map(({ position: round, userId: collectorId }): CircleRound => {
    const dueDate = dueDateOf(circle, round);
    const { release = null, paidOutKobo = 0, delayed = null } = pots[round - 1] ?? {};
    const { paid, marks } = columns[round - 1] ?? unstarted;
    const unpaid = unpaidState(ctx, circle, { round, dueDate });
    return {
      round,
      dueDate,
      collectorId,
      paidOutKobo,
      release,
      payout: delayed === null ? null : delayed ? 'delayed' : 'sending',
      states: paid.map((isPaid) => (isPaid ? 'paid' : unpaid)),
      marks,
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

import { formatDueDate, lagosDay, takesContributions, unpaidLook } from '@zagaye/contract';
import { and, eq, isNull, min, ne, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { waitForSteps } from '../platform/pipeline';
import { notFound, Refusal } from '../platform/refusal';
import { enterCircle, given, inRound, loadCircle } from './access';
import type { RoundRef } from './pot';
import { circleRounds, contributions } from './tables';

const selectRoundForPayer = statement((db) => {
  const isUnpaid = isNull(contributions.paidAt);
  const isOwnCell = and(
    eq(contributions.userId, given.userId),
    eq(contributions.circleId, given.circleId),
  );
  // Not `limit(1)`: Drizzle binds the limit, and PostgreSQL then plans the query on every call.
  const oldestUnpaidRound = db
    .select({ round: min(contributions.round) })
    .from(contributions)
    .where(and(isOwnCell, isUnpaid));
  const unpaidByOthers = db
    .select()
    .from(contributions)
    .where(and(inRound(contributions, given), ne(contributions.userId, given.userId), isUnpaid));

  return db
    .select({
      round: circleRounds,
      collectorName: users.displayName,
      oldestUnpaid: { round: contributions.round, paymentId: contributions.paymentId },
      haveOthersPaid: notExists(unpaidByOthers).mapWith(Boolean),
    })
    .from(circleRounds)
    .innerJoin(users, eq(users.id, circleRounds.collectorId))
    .leftJoin(contributions, and(isOwnCell, eq(contributions.round, oldestUnpaidRound)))
    .where(inRound(circleRounds, given));
});

/** Refuses a caller who is not a member, then a circle that takes no contributions. */
async function refuseUnlessCollecting(ctx: Context, circleId: string, payerId: string) {
  const { circle } = await enterCircle(ctx, circleId, payerId);
  if (takesContributions(circle)) return;
  throw new Refusal(
    'wrong_state',
    circle.state === 'forming' ? "This circle hasn't started yet." : 'This circle was cancelled.',
  );
}

/** Reads all that a contribution depends on. With `lock`, it is read under the circle's lock. */
export async function loadPayableRound(
  ctx: Context,
  ref: RoundRef,
  lock: boolean,
  payerId: string,
) {
  // In a transaction this is one round trip, and PostgreSQL runs the two in order.
  const [circle, [details]] = await waitForSteps([
    loadCircle(ctx, ref, lock),
    selectRoundForPayer(ctx, { userId: payerId, ...ref }),
  ]);
  if (details) return { circle, ...details };
  await refuseUnlessCollecting(ctx, circle.id, payerId);
  throw notFound('round');
}

export type PayableRound = Awaited<ReturnType<typeof loadPayableRound>>;

/** Only the payer's oldest unpaid cell can be paid, once its round is open. */
export async function refuseUnlessPayable(ctx: Context, payable: PayableRound, payerId: string) {
  const { circle, oldestUnpaid } = payable;
  const { round, dueDate } = payable.round;
  const isNext = oldestUnpaid?.round === round && !oldestUnpaid.paymentId;
  if (isNext && unpaidLook(circle, payable.round, lagosDay(ctx.clock.now())) !== 'upcoming') return;

  await refuseUnlessCollecting(ctx, circle.id, payerId);
  if (isNext) {
    throw new Refusal(
      'wrong_state',
      `Round ${round} opens on ${formatDueDate(dueDate)}, or once round ${round - 1} is released.`,
    );
  }
  if (oldestUnpaid && oldestUnpaid.round < round) {
    throw new Refusal(
      'wrong_state',
      oldestUnpaid.paymentId
        ? `Wait for your payment for round ${oldestUnpaid.round} to go through.`
        : `Pay round ${oldestUnpaid.round} first.`,
    );
  }
  throw new Refusal(
    'already_paid',
    oldestUnpaid?.round === round
      ? `Your payment for round ${round} is already on its way.`
      : `You have already paid round ${round}.`,
  );
}

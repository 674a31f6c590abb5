import { after, formatNaira, MINUTE_MS } from '@zagaye/contract';
import { and, eq, inArray, isNotNull, isNull, lte, notExists } from 'drizzle-orm';
import { postLine } from '../chat/cards';
import { freeKobo } from '../ledger/pots';
import type { Purpose } from '../payments/purpose';
import { incomingKobo } from '../payments/receiver';
import { startPayment } from '../payments/start';
import { type PaymentRow, payments } from '../payments/tables';
import type { Tx } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import { inRound, loadCircle, loadMembers, loadRound, saveCircle, saveRound } from './access';
import { announce, tell } from './announce';
import { forDueRounds } from './due-rounds';
import {
  circlePayouts,
  circleRounds,
  type CircleRow,
  contributions,
  type RoundRow,
} from './tables';

/** A payment's `recipient`, into a pot or out of one. */
export interface RoundRef {
  circleId: string;
  round: number;
}

type Outflow = RoundRef & { userId: string };

interface Claim {
  userId: string;
  amountKobo: number;
  refundOf?: string;
}

async function claimsOn(
  tx: Tx,
  circle: CircleRow,
  round: RoundRow,
  free: number,
): Promise<Claim[]> {
  if (circle.state !== 'cancelled')
    return free > 0 ? [{ userId: round.collectorId, amountKobo: free }] : [];

  const liveRefund = tx.db
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        eq(payments.refundOf, contributions.paymentId),
        inArray(payments.state, ['processing', 'succeeded']),
      ),
    );
  const cells = await tx.db
    .select()
    .from(contributions)
    .where(
      and(inRound(contributions, round), isNotNull(contributions.paidAt), notExists(liveRefund)),
    );
  return cells.map((cell) => ({
    userId: cell.userId,
    amountKobo: circle.amountKobo,
    refundOf: cell.paymentId!,
  }));
}

const schedulePotRetry = (tx: Tx, round: RoundRow) =>
  saveRound(tx, round, { retryAt: after(tx.clock.now(), MINUTE_MS) });

/**
 * Starts every payment out of a pot: a released pot's free balance goes to its collector, and a
 * cancelled pot's back to its payers. It is idempotent. Call it under the circle's lock.
 */
export async function emptyPot(tx: Tx, circle: CircleRow, round: RoundRow) {
  if (!round.release && circle.state !== 'cancelled') return;

  const ref = { circleId: circle.id, round: round.round };
  let free = await freeKobo(tx, round.potId);
  let sent = await tx.db.$count(circlePayouts, inRound(circlePayouts, ref));
  for (const { userId, amountKobo, refundOf } of await claimsOn(tx, circle, round, free)) {
    if (amountKobo > free) {
      await schedulePotRetry(tx, round);
      return;
    }
    const payment = await startPayment(tx, refundOf ? potRefund : potPayout, {
      key: `pot:${round.potId}:${++sent}`,
      from: { accountId: round.potId, name: circle.name },
      toUserId: userId,
      amountKobo,
      refundOf,
      description: refundOf
        ? `Round ${round.round}, circle cancelled`
        : `Round ${round.round} payout`,
      recipient: { ...ref, userId },
      conversationId: circle.conversationId,
    });
    await tx.db.insert(circlePayouts).values({ ...ref, paymentId: payment.id });
    free -= amountKobo;
  }
  // A refill settles in the payments area, which can't call this function.
  if ((await incomingKobo(tx, round.potId)) > 0) await schedulePotRetry(tx, round);
}

/** A circle finishes when every round is released and nothing is still on its way out. */
export async function finishIfPaidOut(tx: Tx, circle: CircleRow) {
  if (circle.state !== 'running') return;
  if (
    await tx.db.$count(
      circleRounds,
      and(eq(circleRounds.circleId, circle.id), isNull(circleRounds.release)),
    )
  )
    return;
  const [inFlight] = await tx.db
    .select({ id: payments.id })
    .from(circlePayouts)
    .innerJoin(payments, eq(payments.id, circlePayouts.paymentId))
    .where(and(eq(circlePayouts.circleId, circle.id), eq(payments.state, 'processing')))
    .limit(1);
  if (inFlight) return;

  await saveCircle(tx, circle.id, { state: 'finished' });
  const unpaid = await tx.db.$count(
    contributions,
    and(eq(contributions.circleId, circle.id), isNull(contributions.paidAt)),
  );
  const line = `The circle has finished. ${unpaid ? `${formatNaira(unpaid * circle.amountKobo)} is still owed.` : 'Everyone has paid and collected.'}`;
  postLine(tx, circle.conversationId, line);
  await tell(tx, circle, await loadMembers(tx, circle.id), line);
}

const outflowOf = (payment: PaymentRow) => payment.recipient as Outflow;

/** However a payment out of a pot ends, the pot is looked at again. */
async function reviewPot(tx: Tx, payment: PaymentRow, circle: CircleRow) {
  if (payment.refundOf) {
    await tx.db
      .update(contributions)
      .set({ mark: payment.state === 'succeeded' ? 'refunded' : null })
      .where(
        and(
          inRound(contributions, outflowOf(payment)),
          eq(contributions.paymentId, payment.refundOf),
        ),
      );
  }
  await emptyPot(tx, circle, await loadRound(tx, circle.id, outflowOf(payment).round));
  await finishIfPaidOut(tx, circle);
  await announce(tx, circle.id);
}

const outOfPot = {
  load: loadCircle,
  release: reviewPot,
  reverse: reviewPot,
  async delay(tx, payment, circle) {
    await tx.db
      .update(circlePayouts)
      .set({ delayed: true })
      .where(eq(circlePayouts.paymentId, payment.id));
    await announce(tx, circle.id);
  },
} satisfies Partial<Purpose<Outflow, CircleRow>>;

export const potPayout: Purpose<Outflow, CircleRow> = {
  ...outOfPot,
  name: 'ajo_payout',
  shownAs: 'ajo_payout',
  async settle(tx, payment, circle) {
    const { round, userId } = outflowOf(payment);
    const collected = `collected ${formatNaira(payment.amountKobo)} for round ${round}`;
    postLine(tx, circle.conversationId, `${payment.toLabel} ${collected}`, userId);
    await tell(tx, circle, [{ userId }], `You ${collected}.`);
    await reviewPot(tx, payment, circle);
  },
};

export const potRefund: Purpose<Outflow, CircleRow> = {
  ...outOfPot,
  name: 'ajo_refund',
  shownAs: 'refund',
  async settle(tx, payment, circle) {
    const { round, userId } = outflowOf(payment);
    await tell(
      tx,
      circle,
      [{ userId }],
      `Your ${formatNaira(payment.amountKobo)} for round ${round} is back in your wallet.`,
    );
    await reviewPot(tx, payment, circle);
  },
};

export const retryShortPots: Sweep = {
  name: 'retry_pots',
  run: (ctx) =>
    forDueRounds(ctx, lte(circleRounds.retryAt, ctx.clock.now()), async (tx, circle, round) =>
      emptyPot(tx, circle, await saveRound(tx, round, { retryAt: null })),
    ),
};

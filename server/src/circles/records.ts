import type { CirclePayout, Contribution, RoundRecord } from '@zagaye/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { type PaymentRow, payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { enterCircle, loadRound } from './access';
import { unpaidState } from './cells';
import {
  circleMembers,
  circlePayouts,
  type CircleRow,
  contributions,
  type RoundRow,
} from './tables';

function payoutState(payment: PaymentRow, delayed: boolean): CirclePayout['state'] {
  if (payment.state === 'processing') return delayed ? 'delayed' : 'sending';
  return payment.state === 'succeeded' ? 'paid' : 'reversed';
}

/** What any member may see of these rounds' payments: amounts, times and references. */
export async function loadRecords(
  ctx: Context,
  circle: CircleRow,
  rounds: RoundRow[],
): Promise<RoundRecord[]> {
  const numbers = rounds.map(({ round }) => round);
  const cells = await ctx.db
    .select({ cell: contributions, reference: payments.providerRef })
    .from(contributions)
    .innerJoin(
      circleMembers,
      and(eq(circleMembers.circleId, circle.id), eq(circleMembers.userId, contributions.userId)),
    )
    .leftJoin(payments, eq(payments.id, contributions.paymentId))
    .where(and(eq(contributions.circleId, circle.id), inArray(contributions.round, numbers)))
    .orderBy(circleMembers.position);
  const payouts = await ctx.db
    .select({ round: circlePayouts.round, delayed: circlePayouts.delayed, payment: payments })
    .from(circlePayouts)
    .innerJoin(payments, eq(payments.id, circlePayouts.paymentId))
    .where(and(eq(circlePayouts.circleId, circle.id), inArray(circlePayouts.round, numbers)))
    .orderBy(payments.serial);

  return rounds.map(({ round, dueDate, releasedAt }) => {
    const unpaid = unpaidState(ctx, circle, { round, dueDate });
    return {
      releasedAt: releasedAt?.toISOString() ?? null,
      contributions: cells
        .filter(({ cell }) => cell.round === round)
        .map(({ cell, reference }): Contribution => ({
          circleId: circle.id,
          round,
          userId: cell.userId,
          paymentId: cell.paymentId,
          state: cell.paidAt ? 'paid' : unpaid,
          mark: cell.mark,
          paidAt: cell.paidAt?.toISOString() ?? null,
          reference,
        })),
      payouts: payouts
        .filter((payout) => payout.round === round)
        .map(({ payment, delayed }): CirclePayout => ({
          paymentId: payment.id,
          round,
          userId: payment.recipient.userId!,
          kind: payment.refundOf ? 'refund' : 'payout',
          amountKobo: payment.amountKobo,
          state: payoutState(payment, delayed),
          at: (payment.settledAt ?? payment.createdAt).toISOString(),
          reference: payment.providerRef,
        })),
    };
  });
}

export async function readRoundRecord(
  ctx: Context,
  userId: string,
  circleId: string,
  round: number,
) {
  const { circle } = await enterCircle(ctx, circleId, userId);
  const [record] = await loadRecords(ctx, circle, [await loadRound(ctx, circleId, round)]);
  return record!;
}

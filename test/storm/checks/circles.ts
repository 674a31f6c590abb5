import { type Circle, type CircleRound, routes } from '@zagaye/contract';
import type { StormContext } from '../context';
import { filterByBankStatus, type PaymentOutcome } from './payments';

/** An expected payout or refund from a pot to a user. */
export interface PotOutflow {
  potRef: string;
  userId: string;
  kobo: number;
}

function* findRoundViolations(circle: Circle, round: CircleRound, contributions: PaymentOutcome[]) {
  const succeeded = filterByBankStatus(contributions, 'succeeded');
  for (const [index, { userId }] of circle.members.entries()) {
    const paymentCount = succeeded.filter(({ payerId }) => payerId === userId).length;
    const state = round.states[index];
    const mark = round.marks[index];
    const isRefundDue = paymentCount > 0 && circle.state === 'cancelled';
    if (paymentCount !== Number(state === 'paid') || isRefundDue !== (mark === 'refunded')) {
      yield `shows user ${userId} as ${mark ?? state} after ${paymentCount} payments`;
    }
    if (mark === 'processing') yield `still shows user ${userId} as processing`;
  }
  if (round.payout) yield `has a payout that is still ${round.payout}`;
  if (succeeded.length === circle.memberCount && !round.release && circle.state !== 'cancelled') {
    yield 'is fully paid but not released';
  }

  // A reversed contribution may have been paid out before its reversal.
  const reversedCount = filterByBankStatus(contributions, 'reversed').length;
  const min = round.release ? succeeded.length : 0;
  const max = round.release ? Math.min(succeeded.length + reversedCount, circle.memberCount) : 0;
  const paidOutCount = round.paidOutKobo / circle.amountKobo;
  if (!Number.isInteger(paidOutCount) || paidOutCount < min || paidOutCount > max) {
    yield `paid out ${paidOutCount} contributions, expected ${min} to ${max}`;
  }
}

/**
 * Compares each circle's grid with the journalled contributions. The balance check then verifies
 * the returned outflows against the bank.
 */
export async function checkCircles({ journal, getUser }: StormContext, outcomes: PaymentOutcome[]) {
  const violations: string[] = [];
  const outflows: PotOutflow[] = [];
  for (const { id, organiserId } of journal.circles) {
    const circle = await getUser(organiserId).callOrThrow(routes.getCircle, { id });
    const circlePayments = outcomes.filter(({ recipient }) => recipient.circleId === id);
    for (const round of circle.rounds) {
      const contributions = circlePayments.filter(
        ({ recipient }) => recipient.round === round.round,
      );
      for (const violation of findRoundViolations(circle, round, contributions)) {
        violations.push(`Round ${round.round} of circle ${id} ${violation}`);
      }

      const potRef = contributions.find(({ toRef }) => toRef)?.toRef;
      if (!potRef) continue;
      const collectorId = circle.members[round.round - 1]!.userId;
      outflows.push({ potRef, userId: collectorId, kobo: round.paidOutKobo });
      if (circle.state !== 'cancelled') continue;
      for (const { payerId, amountKobo } of filterByBankStatus(contributions, 'succeeded')) {
        outflows.push({ potRef, userId: payerId, kobo: amountKobo });
      }
    }
  }
  return { violations, outflows };
}

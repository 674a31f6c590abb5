import type { Circle, CircleRound } from '../../api/circles';
import { potKoboOf, takesContributions, unpaidLook } from './cells';

/** A member pays her oldest unpaid round first, so this is the only one that she can pay next. */
export function nextUnpaidRound(circle: Circle, position: number): CircleRound | undefined {
  if (!takesContributions(circle)) return undefined;
  return circle.rounds.find((round) => round.states[position - 1] !== 'paid');
}

/**
 * Who receives a late payment for this round. Null where the collector already has the whole pot,
 * because the bank took a contribution back after the payout: paying again only refills the pot.
 */
export const creditorOf = (circle: Circle, round: CircleRound) =>
  round.paidOutKobo < potKoboOf(circle) ? round.collectorId : null;

export interface Debt {
  round: number;
  debtorId: string;
  creditorId: string | null;
  amountKobo: number;
}

/** Who owes whom: one debt for each late cell, oldest first. */
export function debtsOf(circle: Circle, today: string): Debt[] {
  return circle.rounds
    .filter((round) => unpaidLook(circle, round, today) === 'late')
    .flatMap((round) =>
      circle.members
        .filter(({ position }) => round.states[position - 1] !== 'paid')
        .map(({ userId }) => ({
          round: round.round,
          debtorId: userId,
          creditorId: creditorOf(circle, round),
          amountKobo: circle.amountKobo,
        })),
    );
}

/** One member's record in a circle. */
export function standingOf(circle: Circle, position: number, today: string) {
  const { collectorId: userId, paidOutKobo } = circle.rounds[position - 1]!;
  const marks = circle.rounds
    .filter((round) => round.states[position - 1] === 'paid')
    .map((round) => round.marks[position - 1])
    .filter((mark) => mark !== 'refunded');
  const debts = debtsOf(circle, today);
  const owes = debts.filter((debt) => debt.debtorId === userId);
  return {
    paidInKobo: marks.length * circle.amountKobo,
    collectedKobo: paidOutKobo,
    timesOnTime: marks.filter((mark) => mark !== 'paid_late').length,
    /** Rounds paid, or past their deadline. */
    timesCounted: marks.length + owes.length,
    owes,
    owedBy: debts.filter((debt) => debt.creditorId === userId && debt.debtorId !== userId),
  };
}

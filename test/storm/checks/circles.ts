import { type Circle, type CircleRound, routes } from '@zagaye/contract';
import type { Town } from '../town';
import type { Outcome } from './payments';

/** Money that should have left a pot for a user. */
export interface Outflow {
  potRef: string;
  userId: string;
  kobo: number;
}

const withStatus = (outcomes: Outcome[], status: string) =>
  outcomes.filter(({ atBank }) => atBank === status);

function* faultsOf(circle: Circle, round: CircleRound, paidIn: Outcome[]) {
  const standing = withStatus(paidIn, 'succeeded');
  for (const [index, { userId }] of circle.members.entries()) {
    const times = standing.filter(({ payerId }) => payerId === userId).length;
    const [state, mark] = [round.states[index], round.marks[index]];
    const isRefundDue = times > 0 && circle.state === 'cancelled';
    if (times !== Number(state === 'paid') || isRefundDue !== (mark === 'refunded')) {
      yield `shows ${userId} as ${mark ?? state} after ${times} payments`;
    }
    if (mark === 'processing') yield `still shows ${userId} as processing`;
  }
  if (round.payout) yield `still has a payout ${round.payout}`;
  if (standing.length === circle.memberCount && !round.release && circle.state !== 'cancelled') {
    yield 'is fully paid but not released';
  }

  // A contribution that the bank took back may have been paid out first.
  const everPaid = standing.length + withStatus(paidIn, 'reversed').length;
  const shares = round.paidOutKobo / circle.amountKobo;
  const isRight = round.release
    ? shares >= standing.length && shares <= Math.min(everPaid, circle.memberCount)
    : shares === 0;
  if (!isRight) yield `paid out ${shares} contributions, of ${standing.length} paid in`;
}

/** Holds each grid against what its members paid, and says where each pot's money should be. */
export async function checkCircles(town: Town, outcomes: Outcome[]) {
  const problems: string[] = [];
  const outflows: Outflow[] = [];
  for (const { id, organiserId } of town.journal.circles) {
    const circle = await town.person(organiserId).read(routes.getCircle, { id });
    const contributions = outcomes.filter(({ recipient }) => recipient.circleId === id);
    for (const round of circle.rounds) {
      const paidIn = contributions.filter(({ recipient }) => recipient.round === round.round);
      for (const fault of faultsOf(circle, round, paidIn)) {
        problems.push(`Round ${round.round} of circle ${id} ${fault}`);
      }
      const potRef = paidIn.find(({ toRef }) => toRef)?.toRef;
      if (!potRef) continue;
      const { userId } = circle.members[round.round - 1]!;
      outflows.push({ potRef, userId, kobo: round.paidOutKobo });
      if (circle.state !== 'cancelled') continue;
      for (const { payerId, amountKobo } of withStatus(paidIn, 'succeeded')) {
        outflows.push({ potRef, userId: payerId, kobo: amountKobo });
      }
    }
  }
  return { problems, outflows };
}

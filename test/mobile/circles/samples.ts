import { randomUUID } from 'node:crypto';
import { dueDateOf, naira, type Circle, type CircleSummary } from '@zagaye/contract';

/** A Monday morning, the day that round 4 of the sample circle is due. */
export const NOW = new Date('2027-01-04T10:00:00+01:00');

const NAMES = ['Tunde Bakare', 'Chidi Eze', 'Hauwa Bello', 'Bisi Adeyemi', 'Amaka Obi'];

/** Rounds before the current one are paid and released. `me` has the fifth turn, Tunde organises. */
export function aCircle(me: { id: string }, details: Partial<Circle> = {}): Circle {
  const {
    id = randomUUID(),
    memberCount = 12,
    currentRound = 4,
    startDate = '2026-12-14',
  } = details;
  const members = Array.from({ length: memberCount }, (_, index) => ({
    circleId: id,
    userId: index === 4 ? me.id : randomUUID(),
    position: index + 1,
    accepted: true,
    displayName: NAMES[index] ?? `Trader${index + 1} Ade`,
    photoUrl: null,
  }));
  return {
    id,
    organiserId: members[0].userId,
    conversationId: randomUUID(),
    name: 'Balogun Traders',
    amountKobo: naira(20_000),
    frequency: 'weekly',
    startDate,
    state: 'running',
    currentRound,
    memberCount,
    termsVersion: 1,
    version: 10,
    asOf: NOW.toISOString(),
    members,
    rounds: members.map(({ position: round, userId }) => ({
      round,
      dueDate: dueDateOf({ frequency: 'weekly', startDate }, round),
      collectorId: userId,
      paidOutKobo: round < currentRound ? memberCount * naira(20_000) : 0,
      release: round < currentRound ? 'full' : null,
      payout: null,
      states: members.map(() => (round < currentRound ? 'paid' : 'due')),
      marks: members.map(() => null),
    })),
    ...details,
  };
}

/** Makes a past round one that was released without this member's money. */
export function leaveUnpaid(circle: Circle, round: number, position: number) {
  const column = circle.rounds[round - 1];
  column.states[position - 1] = 'late';
  column.release = 'early';
  column.paidOutKobo -= circle.amountKobo;
}

export const summaryOf = (
  circle: Circle,
  me: Partial<CircleSummary['me']> = {},
): CircleSummary => ({
  ...circle,
  organiserName: 'Tunde Bakare',
  collectorName: circle.members[circle.currentRound - 1].displayName,
  acceptedCount: circle.memberCount,
  tally: { paidCount: 0, waitingFor: null },
  me: { position: 5, accepted: true, unpaidRound: circle.currentRound, processing: false, ...me },
});

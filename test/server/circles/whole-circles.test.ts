import { nextUnpaidRound, paidCountOf, routes } from '@zagaye/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMOUNT, balances, cellOf, OPENING, read, useCircles } from './setup';

const { world, people, run, reverse } = useCircles();

const FAULTS = [
  'none',
  'none',
  'decline',
  'drop_request',
  'drop_reply',
  'pending',
  'pending_decline',
  'reverse',
  'rate_limit',
];
const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 });

const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ payers: fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), faults }),
  },
  { weight: 3, arbitrary: fc.record({ days: fc.integer({ min: 1, max: 12 }) }) },
  { weight: 2, arbitrary: fc.record({ release: fc.constant(true), faults }) },
  { weight: 1, arbitrary: fc.record({ reversal: fc.nat() }) },
);

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

async function payNext(members, grid, index) {
  const round = nextUnpaidRound(grid, index + 1);
  if (round)
    expect((await members[index].attemptPay(cellOf(grid, round.round))).status).toBeLessThan(500);
}

async function play(members, grid, { payers, days, release, reversal, faults = [] }) {
  const [organiser] = members;
  await world.faults(...faults);
  if (payers)
    await Promise.all(payers.map((payer) => payNext(members, grid, payer % members.length)));
  if (days) await world.advance(days * 86_400);
  if (release)
    await organiser.attempt(routes.releaseRound, {
      id: grid.id,
      round: grid.currentRound,
      pin: organiser.pin,
    });
  if (reversal !== undefined) {
    const { contributions, payouts } = await organiser.call(routes.getCircleRound, {
      id: grid.id,
      round: (reversal % grid.currentRound) + 1,
    });
    const paid = [...contributions, ...payouts].filter(({ state }) => state === 'paid');
    if (paid.length > 0) await reverse(paid[reversal % paid.length].reference);
  }
}

async function letTheBankFinish() {
  await world.faults();
  for (let turn = 0; turn < 3; turn++) await world.advance(3_600);
}

test('whatever happens, no kobo is lost, and once all have paid everyone is level', async () => {
  const wholeCircle = fc.asyncProperty(
    fc.integer({ min: 2, max: 4 }),
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (size, steps) => {
      const members = await people(size);
      const circle = await run(members);
      for (const next of steps) await play(members, await read(members[0], circle), next);
      await letTheBankFinish();

      let grid = await read(members[0], circle);
      const inPots = sum(
        grid.rounds.map((round) => paidCountOf(round) * AMOUNT - round.paidOutKobo),
      );
      const held = await balances(members);
      expect(sum(held) + inPots).toBe(size * OPENING);
      expect(held).toEqual(
        grid.rounds.map(
          (turn, index) =>
            OPENING +
            turn.paidOutKobo -
            AMOUNT * grid.rounds.filter((round) => round.states[index] === 'paid').length,
        ),
      );

      for (let turn = 0; turn < size; turn++) {
        await Promise.all(members.map((_, index) => payNext(members, grid, index)));
        await world.settle();
        grid = await read(members[0], circle);
      }
      expect(grid.state).toBe('finished');
      expect(await balances(members)).toEqual(members.map(() => OPENING));
      expect(await world.audit()).toEqual([]);
    },
  );

  await fc.assert(wholeCircle, { seed: 20270104, numRuns: 8, endOnFailure: true });
}, 180_000);

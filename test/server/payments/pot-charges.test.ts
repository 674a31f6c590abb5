import { naira, routes } from '@zagaye/contract';
import { beforeAll, expect, it } from 'vitest';
import { AMOUNT, balances, OPENING, pay, useCircles } from '../circles/setup';
import { advanceMinutes, postBankMovement } from './bank-movements';

const { world, people, run } = useCircles();

beforeAll(() => postBankMovement(world, '/bank/inflow', '% service fees', naira(1_000)));

/** The first of two members has paid, and the refill meets this fault. */
async function chargedPot(fault) {
  const members = await people(2);
  const circle = await run(members);
  await pay(members[0], circle, 1);
  await world.faults(fault);
  await postBankMovement(world, '/bank/charge', '% pot', naira(50));
  await world.settle();
  return { members, circle };
}

const FAULTS = ['none', 'pending', 'decline', 'reverse'];

it.each(FAULTS)('a charge on a pot costs its collector nothing (refill: %s)', async (fault) => {
  const { members, circle } = await chargedPot(fault);

  await pay(members[1], circle, 1);
  await advanceMinutes(world, 3);

  expect(await balances(members)).toEqual([OPENING + AMOUNT, OPENING - AMOUNT]);
});

it.each(FAULTS)('a charge on a pot strands no refund (refill: %s)', async (fault) => {
  const { members, circle } = await chargedPot(fault);

  await members[0].call(routes.cancelCircle, { id: circle.id });
  await advanceMinutes(world, 3);

  expect(await balances(members)).toEqual([OPENING, OPENING]);
});

it('pays out a refill that arrives after the payout has settled', async () => {
  const { members, circle } = await chargedPot('pending');
  await pay(members[1], circle, 1);
  await world.settle();

  await advanceMinutes(world, 3);

  expect(await balances(members)).toEqual([OPENING + AMOUNT, OPENING - AMOUNT]);
});

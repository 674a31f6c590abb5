import { naira } from '@zagaye/contract';
import { beforeAll, expect, it } from 'vitest';
import { cellOf, useCircles } from '../circles/setup';
import { advanceMinutes, postBankMovement } from './bank-movements';

const { world, people, run } = useCircles();
const ERROR_LEVEL = 50;

beforeAll(() => postBankMovement(world, '/bank/inflow', '% service fees', naira(1_000)));

/** The bank opens a pending pot without a webhook and charges it. No member pays again. */
async function chargeUnlinkedPot() {
  const members = await people(2);
  const circle = await run(members);
  await world.console('POST', '/bank/openings', { next: ['pending'] });
  await members[0].attemptPay(cellOf(circle, 1));
  const { rows } = await world.ctx.pool.query(`update practice_bank.accounts
    set pending_until = null where pending_until is not null returning ref`);
  await postBankMovement(world, '/bank/charge', '% pot', naira(50));
  await world.settle();
  return rows[0].ref;
}

it.each(['none', 'unavailable'])(
  'books and refills a charge on a pot that opened late (first retry: %s)',
  async (fault) => {
    const potRef = await chargeUnlinkedPot();
    await world.console('POST', '/bank/openings', { next: [fault] });

    await advanceMinutes(world, 3);

    expect(await world.ctx.partner.readBalances([potRef])).toEqual({ [potRef]: 0 });
  },
);

it('logs no error while a charge waits for its pot to be linked', async () => {
  await chargeUnlinkedPot();

  await advanceMinutes(world, 3);

  expect(world.logs.filter(({ level }) => level >= ERROR_LEVEL)).toEqual([]);
});

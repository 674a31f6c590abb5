import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createAccount, OUTSIDE } from '../../../server/src/ledger/accounts';
import { post, reserve } from '../../../server/src/ledger/book';
import { transaction } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';

const PAYER_COUNT = 12;
const POSTINGS_PER_PAYER = 30;

const world = useWorld();

const createPot = () => transaction(world.ctx, (tx) => createAccount(tx, 'pot'));

async function moveMoney(fromAccountId, toAccountId, amountKobo) {
  await transaction(world.ctx, async (tx) => {
    // The lock that a new payment's foreign key takes on its receiver.
    await tx.db.execute(`select from ledger_accounts where id = '${toAccountId}' for key share`);
    reserve(tx, fromAccountId, amountKobo);
  });
  const move = { reference: randomUUID(), fromAccountId, toAccountId, amountKobo };
  return transaction(world.ctx, async (tx) => post(tx, move));
}

it('posts concurrent credits to one account without a deadlock', async () => {
  const receiverId = await createPot();

  await Promise.all(
    Array.from({ length: PAYER_COUNT }, async () => {
      const payerId = await createPot();
      await moveMoney(OUTSIDE, payerId, POSTINGS_PER_PAYER);
      for (let count = 0; count < POSTINGS_PER_PAYER; count++)
        await moveMoney(payerId, receiverId, 1);
    }),
  );

  expect(world.logs.map(({ msg }) => msg)).not.toContain('a transaction lost a deadlock');
});

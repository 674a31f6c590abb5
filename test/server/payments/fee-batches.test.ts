import { naira } from '@zagaye/contract';
import { expect, it } from 'vitest';
import { PLATFORM } from '../../../server/src/ledger/accounts';
import { readWallet } from '../../../server/src/wallets/read';
import { useAuditedWorld } from '../orders/audited-world';
import { openStall, paying } from '../orders/stall';

const BUYER_COUNT = 4;

const world = useAuditedWorld();

/** Each buyer has an unpaid order of ₦10,000, whose fee is ₦150. */
async function placeOrders() {
  const stall = await openStall(world);
  const buyers = await Promise.all(
    Array.from({ length: BUYER_COUNT }, () => world.signUp({ balanceKobo: naira(10_000) })),
  );
  const orders = await Promise.all(buyers.map((buyer) => stall.order({}, buyer)));
  const readWallets = () => Promise.all(buyers.map(({ id }) => readWallet(world.ctx, id)));
  return {
    readWallets,
    payAll: () => Promise.all(buyers.map((buyer, index) => buyer.pay(paying(orders[index])))),
    listNetKobo: async () => (await readWallets()).map(({ netKobo }) => netKobo),
  };
}

it('posts each fee of concurrent sales once', async () => {
  const { payAll, listNetKobo } = await placeOrders();

  await payAll();
  await world.settle();

  expect(await listNetKobo()).toEqual([0, 0, 0, 0]);
});

it('posts the other fees of a batch while one cannot be posted', async () => {
  const { payAll, listNetKobo, readWallets } = await placeOrders();
  const [{ accountId }] = await readWallets();
  await world.ctx.pool.query(`alter table postings add constraint test_check
    check ((from_account_id, to_account_id) <> ('${accountId}', '${PLATFORM}'))`);

  await payAll();
  await world.settle();
  await world.advance(60);
  const netKobo = await listNetKobo();
  await world.ctx.pool.query('alter table postings drop constraint test_check');

  expect(netKobo).toEqual([naira(150), 0, 0, 0]);
});

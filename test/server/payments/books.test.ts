import { naira } from '@zagaye/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { reserve } from '../../../server/src/ledger/book';
import { auditBooks } from '../../../server/src/payments/audit';
import { transaction } from '../../../server/src/platform/database';
import { readWallet } from '../../../server/src/wallets/read';
import { useWorld } from '../../support/server';
import { transferTo, twoUsers } from './support';

const world = useWorld();
let wallet;

beforeAll(async () => {
  const [ada, bola] = await twoUsers(world);
  await ada.pay(transferTo(bola, 2_500));
  wallet = await readWallet(world.ctx, ada.id);
});

describe('the database itself', () => {
  it('refuses an overdraft of one kobo', async () => {
    const overdraw = transaction(world.ctx, async (tx) =>
      reserve(tx, wallet.accountId, naira(7_500) + 1),
    );
    await expect(overdraw).rejects.toMatchObject({ cause: { constraint: 'no_overdraft' } });
  });

  it.each(['update postings set amount_kobo = 1', 'delete from postings', 'truncate postings'])(
    'refuses to %s',
    async (change) => {
      await expect(world.ctx.pool.query(change)).rejects.toThrow('postings are append-only');
    },
  );
});

describe('the audit', () => {
  it.each([
    ["update ledger_accounts set net_kobo = net_kobo + 1 where kind = 'wallet'", /postings sum to/],
    ["update ledger_accounts set reserved_kobo = 1 where kind = 'wallet'", /reserves 1 kobo/],
    ["update legs set state = 'failed'", /is failed, which its 1 postings/],
    ["update payments set state = 'failed'", /is failed, which its transfers/],
    ['update payments set fee_kobo = 1, amount_kobo = amount_kobo + 1', /fee .* wrong place/],
  ])('notices: %s', async (damage, problem) => {
    const damaged = transaction(world.ctx, async (tx) => {
      await tx.db.execute(damage);
      // Thrown, so that the damage is rolled back.
      throw await auditBooks(tx);
    });
    await expect(damaged).rejects.toContainEqual(expect.stringMatching(problem));
  });

  it('notices one kobo more at the partner', async () => {
    const { ctx } = world;
    const readBalances = async (refs) => ({
      ...(await ctx.partner.readBalances(refs)),
      [wallet.partnerRef]: naira(7_500) + 1,
    });

    expect(await auditBooks({ ...ctx, partner: { ...ctx.partner, readBalances } })).toEqual([
      `wallet ${wallet.accountId} has 750000 kobo in our books and 750001 at the partner`,
    ]);
  });
});

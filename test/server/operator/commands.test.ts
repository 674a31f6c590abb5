import { formatPhone, naira, routes } from '@zagaye/contract';
import { expect, it } from 'vitest';
import { assembleAreas } from '../../../server/src/areas';
import { runCommand } from '../../../server/src/operator/commands';
import { dailyAudit } from '../../../server/src/platform/audit';
import { readWallet } from '../../../server/src/wallets/read';
import { useWorld } from '../../support/server';
import { transferTo, twoUsers } from '../payments/support';

const world = useWorld();
const operate = (...args) => runCommand(world, args);
const read = async (...args) => JSON.parse((await operate(...args)).output);

it('reports damaged books, as the daily audit does', async () => {
  await twoUsers(world);
  const shift = (kobo) =>
    world.ctx.pool.query(
      "update ledger_accounts set net_kobo = net_kobo + $1 where kind = 'wallet'",
      [kobo],
    );
  expect(await operate('audit')).toEqual({ ok: true, output: 'The audit found no problems.' });

  await shift(1);
  const damaged = await operate('audit');
  await dailyAudit(assembleAreas()).run(world.ctx);
  await shift(-1);

  expect(damaged).toEqual({ ok: false, output: expect.stringContaining('postings sum to') });
  expect(world.logs).toContainEqual(
    expect.objectContaining({ level: 50, msg: 'the audit found problems' }),
  );
});

it('lists a payment that has had no answer for ten minutes, until it ends', async () => {
  const [ada, bola] = await twoUsers(world);
  await world.faults('drop_request', 'drop_request');
  const { providerRef } = await ada.pay(transferTo(bola, 100));
  expect(await read('stuck')).toEqual([]);

  await world.advance(601);
  expect(await read('stuck')).toMatchObject([{ reference: providerRef, amountKobo: naira(100) }]);

  await world.advance(601);
  expect(await read('stuck')).toEqual([]);
});

it('traces a reference as a receipt prints it', async () => {
  const [ada, bola] = await twoUsers(world);
  const payment = await ada.pay(transferTo(bola, 100));

  expect(
    await read('trace', payment.providerRef.toUpperCase().match(/..../g).join('-')),
  ).toMatchObject({
    payment,
    transfers: [
      { state: 'succeeded', atPartner: 'succeeded', postings: [{ amountKobo: naira(100) }] },
    ],
  });
  expect(await operate('trace', 'nonsense')).toEqual({
    ok: false,
    output: "We couldn't find that reference.",
  });
});

it('freezes and unfreezes a wallet', async () => {
  const [ada, bola] = await twoUsers(world);

  await operate('freeze', formatPhone(ada.phone));
  expect((await ada.attemptPay(transferTo(bola, 100))).error.code).toBe('wallet_frozen');

  await operate('unfreeze', ada.id);
  expect((await ada.pay(transferTo(bola, 100))).state).toBe('succeeded');
});

it('freezes a wallet by the id that the audit prints', async () => {
  const [ada] = await twoUsers(world);
  const { accountId } = await readWallet(world.ctx, ada.id);

  await operate('freeze', accountId);

  expect((await ada.call(routes.getWallet)).status).toBe('frozen');
});

it('moves an account to a new number, which still needs its PIN', async () => {
  const [ada, bola] = await twoUsers(world);
  const phone = world.newPhone();
  expect((await operate('move', ada.phone, bola.phone)).ok).toBe(false);

  await operate('move', ada.phone, phone);

  expect((await ada.attempt(routes.getMe)).status).toBe(401);
  await world.guest.call(routes.requestCode, { phone });
  const { token, needsPin } = await world.guest.call(routes.verifyCode, {
    phone,
    code: await world.code(phone),
  });
  expect(needsPin).toBe(true);
  expect(await world.withToken(token).call(routes.unlock, { pin: ada.pin })).toMatchObject({
    id: ada.id,
    phone,
  });
});

it('reads reports', async () => {
  const [ada, bola] = await twoUsers(world);
  await ada.call(routes.report, { subject: { kind: 'user', id: bola.id }, reason: 'scam' });

  expect((await read('reports')).items).toMatchObject([
    { reporterPhone: ada.phone, accusedPhone: bola.phone, reason: 'scam' },
  ]);
});

it("escapes terminal control characters in a user's text", async () => {
  const [ada, bola] = await twoUsers(world);
  const details = 'Ọ̀ṣun \u009b2J \u202e';
  await ada.call(routes.report, {
    subject: { kind: 'user', id: bola.id },
    reason: 'scam',
    details,
  });

  expect((await operate('reports')).output).toContain('"Ọ̀ṣun \\u009b2J \\u202e"');
});

it.each([[[]], [['constructor']], [['freeze']], [['freeze', '0803', '123', '4567']]])(
  'answers %j with its usage',
  async (args) => {
    expect(await operate(...args)).toEqual({
      ok: false,
      output: expect.stringContaining('freeze <account>'),
    });
  },
);

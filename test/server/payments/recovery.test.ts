import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { useWorld } from '../../support/server';
import {
  balancesOf,
  historyOf,
  noticeTitles,
  reverse,
  stateOf,
  transferTo,
  twoUsers,
} from './support';

const world = useWorld();
afterEach(async () => expect(await world.audit()).toEqual([]));

describe('an unknown outcome', () => {
  it.each(['drop_request', 'drop_reply', 'pending', 'rate_limit'])(
    'after %s stays processing, then pays once, across a restart',
    async (fault) => {
      const [ada, bola] = await twoUsers(world);
      const details = transferTo(bola, 2_500, { idempotencyKey: randomUUID() });
      await world.faults(fault);

      const payment = await ada.pay(details);
      expect(payment.state).toBe('processing');
      expect(await balancesOf(ada, bola)).toEqual([7_500, 0]);

      await world.restart();
      await world.advance(61);

      expect(await ada.pay(details)).toMatchObject({
        id: payment.id,
        state: 'succeeded',
        providerRef: payment.providerRef,
      });
      expect(await balancesOf(ada, bola)).toEqual([7_500, 2_500]);
    },
  );

  it('is never failed by silence, however long', async () => {
    const [ada, bola] = await twoUsers(world);
    await world.faults(...Array(4).fill('drop_request'));
    const payment = await ada.pay(transferTo(bola, 100));

    await world.advance(86_400);
    await world.advance(86_400);
    expect(await stateOf(ada, payment)).toBe('processing');

    await world.faults();
    await world.advance(600);
    expect(await stateOf(ada, payment)).toBe('succeeded');
  });

  it('that ends in a decline gives the money back and says so', async () => {
    const [ada, bola] = await twoUsers(world);
    await world.faults('pending_decline');
    const payment = await ada.pay(transferTo(bola, 2_500));
    await world.advance(61);

    expect(await stateOf(ada, payment)).toBe('failed');
    expect(await balancesOf(ada, bola)).toEqual([10_000, 0]);
    expect(await noticeTitles(ada)).toContain("A payment didn't go through");
  });
});

it('settles once when the webhook beats the reply', async () => {
  const [ada, bola] = await twoUsers(world);
  await world.faults('webhook_first');

  expect((await ada.pay(transferTo(bola, 2_500))).state).toBe('succeeded');
  expect(await balancesOf(ada, bola)).toEqual([7_500, 2_500]);
});

it('says plainly that the bank is down, and takes nothing', async () => {
  const [ada, bola] = await twoUsers(world);
  await world.console('POST', '/bank/down', { down: true });
  await world.settle();

  const { error } = await ada.attemptPay(transferTo(bola, 100));
  await world.console('POST', '/bank/down', { down: false });

  expect(error).toMatchObject({
    code: 'service_unavailable',
    message: expect.stringContaining('Nothing was taken'),
  });
  expect(await historyOf(ada, { purpose: 'transfer' })).toEqual([]);
  await expect
    .poll(async () => (await ada.attemptPay(transferTo(bola, 100))).status, { timeout: 15_000 })
    .toBe(200);
});

it('turns a reversal that the receiver has spent into a debt, which her next credit repays', async () => {
  const [ada, bola] = await twoUsers(world);
  const payment = await ada.pay(transferTo(bola, 2_500));
  await bola.pay(transferTo(await world.signUp(), 2_000));

  await reverse(world, payment);

  expect(await stateOf(ada, payment)).toBe('reversed');
  expect(await balancesOf(ada)).toEqual([10_000]);
  expect(await bola.call(routes.getWallet)).toMatchObject({
    balanceKobo: 0,
    owedKobo: naira(2_000),
  });
  expect((await bola.attemptPay(transferTo(ada, 100))).error.shortfallKobo).toBe(naira(2_100));

  await world.fund(bola, naira(3_000));
  expect(await bola.call(routes.getWallet)).toMatchObject({
    balanceKobo: naira(1_000),
    owedKobo: 0,
  });
});

describe('a withdrawal', () => {
  const withdrawal = (accountNumber = '0123 456 789') => ({
    purpose: 'withdrawal',
    recipient: { bankCode: '058', accountNumber },
    amountKobo: naira(4_000),
  });

  it('is quoted with the name that the bank returns, free of charge', async () => {
    const [ada] = await twoUsers(world);
    expect(await ada.call(routes.quotePayment, withdrawal())).toMatchObject({
      recipientName: 'BABATUNDE OKORO',
      toLabel: 'GTBank',
      feeKobo: 0,
    });
  });

  it('is refused to a number that the bank does not know', async () => {
    const [ada] = await twoUsers(world);
    expect((await ada.attemptPay(withdrawal('0123456000'))).error).toMatchObject({
      code: 'recipient_unavailable',
      field: 'recipient.accountNumber',
    });
  });

  it('comes back when the bank reverses it, even if the webhook is lost', async () => {
    const [ada] = await twoUsers(world);
    await world.faults('reverse');
    const payment = await ada.pay(withdrawal());
    expect(await balancesOf(ada)).toEqual([6_000]);

    await world.console('POST', '/bank/webhooks', { next: ['lose'] });
    await world.advance(61);

    expect(await stateOf(ada, payment)).toBe('reversed');
    expect(await balancesOf(ada)).toEqual([10_000]);
  });
});

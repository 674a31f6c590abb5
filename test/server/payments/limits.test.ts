import { naira, routes } from '@zagaye/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { setWalletFrozen } from '../../../server/src/wallets/freeze';
import { useWorld } from '../../support/server';
import { balancesOf, historyOf, noticeTitles, transferTo, twoUsers } from './support';

const world = useWorld();
afterEach(async () => expect(await world.audit()).toEqual([]));

const leftToday = async (user) => (await user.call(routes.getWallet)).limits.leftTodayKobo / 100;

describe('sending limits', () => {
  it('refuse a large payment before looking at the balance, and create no Payment', async () => {
    const [ada, bola] = await twoUsers(world);
    const refusal = { code: 'limit_exceeded', limitKobo: naira(50_000) };

    expect((await ada.call(routes.quotePayment, transferTo(bola, 60_000))).obstacle).toMatchObject(
      refusal,
    );
    expect((await ada.attemptPay(transferTo(bola, 60_000))).error).toMatchObject(refusal);
    expect(await historyOf(ada, { purpose: 'transfer' })).toEqual([]);
  });

  it('count payments in flight, and not failed or reversed ones', async () => {
    const [ada, bola] = await twoUsers(world);
    await world.faults('pending', 'decline', 'reverse');
    for (const amount of [1_000, 200, 30]) await ada.pay(transferTo(bola, amount));
    expect(await leftToday(ada)).toBe(298_970);

    await world.advance(61);
    expect(await leftToday(ada)).toBe(299_000);
  });

  it('hold the daily limit against parallel payments, until midnight in Lagos', async () => {
    const ada = await world.signUp({ balanceKobo: naira(500_000) });
    const bola = await world.signUp({ tier: 2 });
    const send = () => ada.attemptPay(transferTo(bola, 50_000));

    const refusals = (await Promise.all(Array.from({ length: 8 }, send))).flatMap(
      ({ error }) => error ?? [],
    );
    expect(refusals).toMatchObject(
      Array(2).fill({ code: 'limit_exceeded', limitKobo: naira(300_000) }),
    );

    const midnight = new Date(world.now()).setUTCHours(23, 0, 0, 0);
    await world.advance(Math.round((midnight - world.now().getTime()) / 1000) - 120);
    expect((await send()).error.code).toBe('limit_exceeded');
    await world.advance(121);
    expect((await send()).body.state).toBe('succeeded');
  });
});

describe('the balance cap', () => {
  it('counts credits in flight, and is not revealed by a quote', async () => {
    const [ada, bola] = await twoUsers(world, 100_000);
    await world.fund(bola, naira(270_000));
    await world.faults('pending');
    await ada.pay(transferTo(bola, 20_000));

    expect((await ada.call(routes.quotePayment, transferTo(bola, 10_001))).obstacle).toBeNull();
    expect((await ada.attemptPay(transferTo(bola, 10_001))).error.code).toBe(
      'recipient_unavailable',
    );
    await ada.pay(transferTo(bola, 10_000));
    await world.advance(61);

    expect(await balancesOf(ada, bola)).toEqual([70_000, 300_000]);
    expect(await noticeTitles(bola)).toEqual(
      expect.arrayContaining(['Your balance is near its limit', 'Someone tried to pay you']),
    );
  });

  it('holds funding above it, which frees itself as its owner spends or verifies', async () => {
    const [ada, bola] = await twoUsers(world, 340_000);
    const wallet = () => ada.call(routes.getWallet);
    expect(await wallet()).toMatchObject({ balanceKobo: naira(300_000), heldKobo: naira(40_000) });

    await ada.pay(transferTo(bola, 15_000));
    expect(await wallet()).toMatchObject({ balanceKobo: naira(300_000), heldKobo: naira(25_000) });

    await ada.call(routes.verifyIdentity, {
      bvn: ada.bvn,
      nin: ada.nin,
      dateOfBirth: ada.dateOfBirth,
    });
    expect(await wallet()).toMatchObject({ balanceKobo: naira(325_000), heldKobo: 0 });
  });
});

it('lets a frozen wallet take bank funding and nothing else', async () => {
  const [ada, bola] = await twoUsers(world);
  await setWalletFrozen(world.ctx, bola.id, true);
  await world.fund(bola, naira(500));

  expect((await ada.attemptPay(transferTo(bola, 100))).error.code).toBe('recipient_unavailable');
  expect((await bola.attemptPay(transferTo(ada, 100))).error.code).toBe('wallet_frozen');
  expect(await balancesOf(ada, bola)).toEqual([10_000, 500]);
});

it("shows 50 new recipients' names a day, and known ones without limit", async () => {
  const [ada, bola] = await twoUsers(world);
  const lookUp = (number) =>
    ada.attempt(routes.quotePayment, {
      purpose: 'withdrawal',
      recipient: { bankCode: '058', accountNumber: String(1_234_567_001 + number) },
      amountKobo: 100,
    });

  const answers = await Promise.all(Array.from({ length: 50 }, (_, number) => lookUp(number)));

  expect(answers.map(({ status }) => status)).toEqual(Array(50).fill(200));
  expect((await ada.attempt(routes.quotePayment, transferTo(bola, 1))).error.code).toBe(
    'rate_limited',
  );
  expect((await lookUp(0)).status).toBe(200);
  await world.advance(24 * 3600);
  expect((await lookUp(50)).status).toBe(200);
});

import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { useWorld } from '../../support/server';
import { balancesOf, historyOf, noticeTitles, transferTo, twoUsers } from './support';

const world = useWorld();
afterEach(async () => expect(await world.audit()).toEqual([]));

describe('a transfer', () => {
  it('moves the money free of charge, and shows to both in the history and the chat', async () => {
    const [ada, bola] = await twoUsers(world);
    const socket = await bola.connect();

    const payment = await ada.pay(transferTo(bola, 2_500, { note: 'For rice' }));

    expect(payment).toMatchObject({ state: 'succeeded', feeKobo: 0, note: 'For rice' });
    expect(await balancesOf(ada, bola)).toEqual([7_500, 2_500]);
    expect(await historyOf(ada, { purpose: 'transfer' })).toEqual([payment]);
    expect(await historyOf(bola)).toEqual([payment]);
    expect(await socket.next('message:new')).toMatchObject({ kind: 'payment', refId: payment.id });
    expect(await socket.next('payment:update')).toEqual(payment);
  });

  it("is quoted with the receiver's legal name, from a number as typed", async () => {
    const [ada, bola] = await twoUsers(world);
    const recipient = { phone: `0${bola.phone.slice(4, 7)} ${bola.phone.slice(7)}` };

    expect(
      await ada.call(routes.quotePayment, transferTo(bola, 2_500, { recipient })),
    ).toMatchObject({
      amountKobo: naira(2_500),
      feeKobo: 0,
      totalKobo: naira(2_500),
      netKobo: naira(2_500),
      recipientName: 'BOLANLE A. COLE',
      balanceAfterKobo: naira(7_500),
      obstacle: null,
    });
  });

  it('is hidden from everyone but its two parties', async () => {
    const [ada, bola] = await twoUsers(world);
    const { id } = await ada.pay(transferTo(bola, 100));
    const stranger = await world.signUp();

    expect((await stranger.attempt(routes.getPayment, { id })).status).toBe(404);
  });

  it('needs a verified payer', async () => {
    const [newcomer, bola] = await twoUsers(world, 0, 0);

    expect((await newcomer.attemptPay(transferTo(bola, 100))).error.code).toBe(
      'verification_required',
    );
    expect((await newcomer.attempt(routes.quotePayment, transferTo(bola, 100))).error.code).toBe(
      'verification_required',
    );
  });

  it('is refused to someone with no wallet, who is told once to verify', async () => {
    const [ada] = await twoUsers(world);
    const newcomer = await world.signUp({ tier: 0 });

    await ada.attemptPay(transferTo(newcomer, 100));
    const { error } = await ada.attemptPay(transferTo(newcomer, 100));

    expect(error.code).toBe('recipient_unavailable');
    expect(await balancesOf(ada)).toEqual([10_000]);
    expect(await noticeTitles(newcomer)).toEqual(['Someone tried to pay you']);
  });

  it('is refused to oneself', async () => {
    const [ada] = await twoUsers(world);
    expect((await ada.attemptPay(transferTo(ada, 100))).error.code).toBe('invalid_input');
  });

  it.each([0, -1, 1.5, '100', 1e300])('is refused for an amount of %j kobo', async (amountKobo) => {
    const [ada, bola] = await twoUsers(world);
    expect((await ada.attemptPay(transferTo(bola, 1, { amountKobo }))).error).toMatchObject({
      code: 'invalid_input',
      field: 'amountKobo',
    });
  });

  it('never overdraws, however many are sent at once', async () => {
    const [ada, bola] = await twoUsers(world);

    const answers = await Promise.all(
      Array.from({ length: 12 }, () => ada.attemptPay(transferTo(bola, 3_000))),
    );

    expect(answers.filter(({ error }) => error?.code === 'insufficient_funds')).toHaveLength(9);
    expect(await balancesOf(ada, bola)).toEqual([1_000, 9_000]);
  });

  it('crosses others going the opposite way without a deadlock', async () => {
    const [ada, bola] = await twoUsers(world);
    await world.fund(bola, naira(10_000));

    await Promise.all(
      Array.from({ length: 10 }, () => [
        ada.pay(transferTo(bola, 300)),
        bola.pay(transferTo(ada, 100)),
      ]).flat(),
    );

    expect(await balancesOf(ada, bola)).toEqual([8_000, 12_000]);
    expect(world.logs.filter((line) => /deadlock/.test(line.msg))).toEqual([]);
  });
});

describe('an idempotency key', () => {
  it('makes one payment of many requests at once', async () => {
    const [ada, bola] = await twoUsers(world);
    const details = transferTo(bola, 6_000, { idempotencyKey: randomUUID() });

    const payments = await Promise.all(Array.from({ length: 8 }, () => ada.pay(details)));

    expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
    expect(await balancesOf(ada, bola)).toEqual([4_000, 6_000]);
    expect(await historyOf(ada, { idempotencyKey: details.idempotencyKey })).toMatchObject([
      { id: payments[0].id },
    ]);
  });

  it('is refused with other details', async () => {
    const [ada, bola] = await twoUsers(world);
    const idempotencyKey = randomUUID();
    await ada.pay(transferTo(bola, 100, { idempotencyKey }));

    expect((await ada.attemptPay(transferTo(bola, 200, { idempotencyKey }))).error.code).toBe(
      'key_reused',
    );
  });

  it('is not used up by a refusal', async () => {
    const [ada, bola] = await twoUsers(world);
    const details = transferTo(bola, 12_000, { idempotencyKey: randomUUID() });

    expect((await ada.attemptPay({ ...details, pin: '0001' })).error.code).toBe('wrong_pin');
    expect((await ada.attemptPay(details)).error).toMatchObject({
      code: 'insufficient_funds',
      shortfallKobo: naira(2_000),
    });
    await world.fund(ada, naira(2_000));

    expect((await ada.pay(details)).state).toBe('succeeded');
  });

  it('belongs to its user', async () => {
    const [ada, bola] = await twoUsers(world);
    const idempotencyKey = randomUUID();
    await ada.pay(transferTo(bola, 500, { idempotencyKey }));

    expect(await historyOf(bola, { idempotencyKey })).toEqual([]);
    await bola.pay(transferTo(ada, 200, { idempotencyKey }));
    expect(await balancesOf(ada, bola)).toEqual([9_700, 300]);
  });
});

it('pages through sent and received payments, newest first', async () => {
  const [ada, bola] = await twoUsers(world);
  for (const amount of [50, 30]) {
    await ada.pay(transferTo(bola, amount));
    await bola.pay(transferTo(ada, amount - 10));
  }

  const first = await bola.call(routes.listPayments, { limit: 3 });
  const second = await bola.call(routes.listPayments, { limit: 3, cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ amountKobo }) => amountKobo / 100)).toEqual([
    20, 30, 40, 50,
  ]);
  expect(second.nextCursor).toBeNull();
});

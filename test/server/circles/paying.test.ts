import { naira, routes } from '@zagaye/contract';
import { describe, expect, test } from 'vitest';
import { AMOUNT, balances, cellOf, chatLines, OPENING, pay, read, useCircles } from './setup';

const { world, day, people, run, payAll, goTo, reverse } = useCircles();

const recordOf = (member, circle, round = 1) =>
  member.call(routes.getCircleRound, { id: circle.id, round });

test('acceptance: three members pay round 1, and the first collects ₦15,000', async () => {
  const members = await people(3);
  const circle = await run(members);
  for (const member of members.slice(0, 2)) await pay(member, circle, 1);
  await world.settle();
  expect(await members[0].balance()).toBe(OPENING - AMOUNT);

  expect(await pay(members[2], circle, 1)).toMatchObject({
    state: 'succeeded',
    feeKobo: 0,
    toUserId: null,
  });
  await world.settle();

  expect(await balances(members)).toEqual([naira(110_000), naira(95_000), naira(95_000)]);
  const { currentRound, rounds } = await read(members[1], circle);
  expect(currentRound).toBe(2);
  expect(rounds[0]).toMatchObject({
    states: ['paid', 'paid', 'paid'],
    paidOutKobo: naira(15_000),
    release: 'full',
  });
  const { items } = await members[0].call(routes.listPayments, { purpose: 'ajo_payout' });
  expect(items).toMatchObject([{ amountKobo: naira(15_000), feeKobo: 0, state: 'succeeded' }]);
  expect((await chatLines(members[1], circle)).slice(-4)).toEqual([
    'Ada Obi paid round 1',
    'Bola Ade paid round 1',
    'Chi Eze paid round 1',
    'Ada Obi collected ₦15,000 for round 1',
  ]);
});

describe('what can be paid', () => {
  test('the current round before its date, but not the one after it', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola], { startDate: day(5) });
    expect((await pay(ada, circle, 1)).state).toBe('succeeded');
    expect((await ada.attemptPay(cellOf(circle, 2))).error.code).toBe('wrong_state');
    expect((await ada.attemptPay(cellOf(circle, 3))).status).toBe(404);
  });

  test('any round already due, oldest first', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await goTo(day(7));
    expect((await ada.attemptPay(cellOf(circle, 2))).error.message).toBe('Pay round 1 first.');
    await pay(ada, circle, 1);
    await pay(ada, circle, 2);

    expect(await read(bola, circle)).toMatchObject({
      currentRound: 1,
      rounds: [
        { states: ['paid', 'late'], marks: ['paid_late', null] },
        { states: ['paid', 'due'], marks: [null, null] },
      ],
    });
  });

  test("only the circle's amount", async () => {
    const [ada, bola] = await people(2);
    const { error } = await ada.attemptPay({
      ...cellOf(await run([ada, bola]), 1),
      amountKobo: naira(100),
    });
    expect(error).toMatchObject({ code: 'amount_changed', amountKobo: AMOUNT });
  });

  test('a double tap pays one round, not two', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await goTo(day(7));
    const taps = await Promise.all([1, 2].map(() => ada.attemptPay(cellOf(circle, 1))));

    expect(taps.map(({ error }) => error?.code).sort()).toEqual(['already_paid', undefined]);
    expect(await ada.balance()).toBe(OPENING - AMOUNT);
  });
});

test('a cell turns late 48 hours after its day begins in Lagos', async () => {
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola]);
  await goTo(day(1), '23:58');
  await world.faults('pending');
  await world.advance(90);
  await pay(ada, circle, 1);
  expect((await read(ada, circle)).rounds[0]).toMatchObject({
    states: ['due', 'due'],
    marks: ['processing', null],
  });

  await world.advance(180);
  expect((await read(ada, circle)).rounds[0]).toMatchObject({
    states: ['paid', 'late'],
    marks: [null, null],
  });
});

test('the last two pay at the same moment, and the pot is paid out once', async () => {
  const members = await people(3);
  const circle = await run(members);
  for (const round of [1, 2, 3]) {
    await pay(members[0], circle, round);
    await payAll(members.slice(1), circle, round);
    expect((await recordOf(members[0], circle, round)).payouts).toMatchObject([
      { amountKobo: 3 * AMOUNT, state: 'paid' },
    ]);
  }
  expect(await read(members[0], circle)).toMatchObject({ state: 'finished', currentRound: 3 });
  expect(await balances(members)).toEqual([OPENING, OPENING, OPENING]);
});

test("every member sees a cell's time and reference, but only its payer the receipt", async () => {
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola]);
  const payment = await pay(ada, circle, 1);

  expect((await recordOf(bola, circle)).contributions).toMatchObject([
    {
      userId: ada.id,
      state: 'paid',
      paymentId: payment.id,
      paidAt: payment.createdAt,
      reference: payment.providerRef,
    },
    { userId: bola.id, state: 'due', paymentId: null, reference: null },
  ]);
  expect((await bola.attempt(routes.getPayment, { id: payment.id })).status).toBe(404);
});

describe('when the partner misbehaves', () => {
  test('a declined contribution leaves its cell unpaid and payable', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await world.faults('decline');

    expect((await pay(ada, circle, 1)).state).toBe('failed');
    expect((await read(bola, circle)).rounds[0]).toMatchObject({
      states: ['due', 'due'],
      marks: [null, null],
    });
    expect(await ada.balance()).toBe(OPENING);
    expect((await pay(ada, circle, 1)).state).toBe('succeeded');
  });

  test('a declined payout stays in the pot, shows as delayed, and is paid later', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await payAll([ada, bola], circle, 1);
    await world.faults('none', 'none', 'decline');
    await payAll([ada, bola], circle, 2);

    expect(await read(ada, circle)).toMatchObject({
      state: 'running',
      rounds: [{}, { payout: 'delayed', paidOutKobo: 0 }],
    });
    await world.advance(60);
    expect(await read(ada, circle)).toMatchObject({
      state: 'finished',
      rounds: [{}, { payout: null, paidOutKobo: 2 * AMOUNT }],
    });
    expect(await bola.balance()).toBe(OPENING);
  });

  test('a reversed payout is owed again, and paid', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await payAll([ada, bola], circle, 1);
    await reverse((await recordOf(ada, circle)).payouts[0].reference);

    expect((await recordOf(ada, circle)).payouts).toMatchObject([
      { state: 'reversed' },
      { state: 'paid' },
    ]);
    expect(await ada.balance()).toBe(OPENING + AMOUNT);
  });

  test('a contribution reversed after the payout is owed again, but is not collected twice', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    const { providerRef } = await pay(bola, circle, 1);
    await payAll([ada], circle, 1);
    await reverse(providerRef);
    expect((await read(ada, circle)).rounds[0].states).toEqual(['paid', 'due']);

    await payAll([bola], circle, 1);
    expect(await balances([ada, bola])).toEqual([OPENING + AMOUNT, OPENING - AMOUNT]);
  });

  test('a contribution reversed under a delayed payout does not hold up the rest', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    const { providerRef } = await pay(bola, circle, 1);
    await world.faults('none', 'decline');
    await payAll([ada], circle, 1);
    await reverse(providerRef);
    await world.advance(60);
    expect(await balances([ada, bola])).toEqual([OPENING, OPENING]);

    await payAll([bola], circle, 1);
    expect(await ada.balance()).toBe(OPENING + AMOUNT);
  });
});

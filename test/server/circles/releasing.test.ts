import { debtsOf, naira, routes, standingOf } from '@zagaye/contract';
import { describe, expect, test } from 'vitest';
import {
  AMOUNT,
  balances,
  cellOf,
  chatLines,
  noticesOf,
  OPENING,
  pay,
  read,
  useCircles,
} from './setup';

const { world, day, people, form, run, payAll, goTo, release, reverse } = useCircles();

describe('releasing early', () => {
  test('with 3 of 20 late, the collector gets ₦340,000, has ₦40,000 held and is owed ₦60,000', async () => {
    const members = await people(20, { balanceKobo: naira(20_000) });
    const [collector] = members;
    const circle = await run(members, { amountKobo: naira(20_000) });
    await payAll(members.slice(0, 17), circle, 1);
    await goTo(day(2));
    await release(collector, circle, 1);

    expect(await collector.call(routes.getWallet)).toMatchObject({
      balanceKobo: naira(300_000),
      heldKobo: naira(40_000),
    });
    const { collectedKobo, owedBy } = standingOf(await read(members[5], circle), 1, day());
    expect(collectedKobo).toBe(naira(340_000));
    expect(owedBy).toEqual(
      members.slice(17).map(({ id }) => ({
        round: 1,
        debtorId: id,
        creditorId: collector.id,
        amountKobo: naira(20_000),
      })),
    );
    const line = 'Ada Obi released round 1 early, ₦60,000 short.';
    expect(await noticesOf(members[19], circle)).toContain(line);
    expect(await chatLines(members[19], circle)).toContain(line);
  });

  test('takes the organiser, her PIN, the current round and its deadline, and happens once', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    const attempt = async (member, round, pin = member.pin) =>
      (await member.attempt(routes.releaseRound, { id: circle.id, round, pin })).error?.code;

    expect(await attempt(ada, 1)).toBe('wrong_state');
    await goTo(day(9));
    expect(await attempt(bola, 1)).toBe('forbidden');
    expect(await attempt(ada, 2)).toBe('wrong_state');
    expect(await attempt(ada, 1, '9137')).toBe('wrong_pin');
    expect(await attempt(ada, 1)).toBeUndefined();
    expect(await attempt(ada, 1)).toBe('wrong_state');
  });

  test('as the last member pays, every contribution still reaches the collector once', async () => {
    const members = await people(4);
    const circle = await run(members);
    for (const { round, dueDate } of circle.rounds) {
      await goTo(dueDate);
      await payAll(members.slice(0, 3), circle, round);
      await goTo(day(2));
      if (round % 2) await world.faults('pending');
      await Promise.all([
        pay(members[3], circle, round),
        members[0].attempt(routes.releaseRound, { id: circle.id, round, pin: members[0].pin }),
      ]);
      await world.advance(120);
      expect((await read(members[0], circle)).rounds[round - 1].paidOutKobo).toBe(4 * AMOUNT);
    }
    expect(await balances(members)).toEqual(members.map(() => OPENING));
  });

  test('is done by the server 14 days after the cells turn late', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await run([ada, bola, chi], { frequency: 'monthly' });
    await payAll([ada, bola], circle, 1);
    await goTo(day(15), '23:58');
    expect((await read(ada, circle)).rounds[0].release).toBeNull();

    await world.advance(180);
    expect((await read(ada, circle)).rounds[0]).toMatchObject({
      release: 'automatic',
      paidOutKobo: 2 * AMOUNT,
    });
  });
});

test("arrears paid after the last round reach each round's own collector", async () => {
  const [ada, bola, chi] = await people(3);
  const circle = await run([ada, bola, chi]);
  await goTo(day(15));
  for (const round of [1, 2, 3]) await payAll([ada, chi], circle, round);
  await goTo(day(1));
  for (const round of [2, 3]) await release(ada, circle, round);

  const finished = await read(chi, circle);
  expect(finished.state).toBe('finished');
  expect(debtsOf(finished, day()).map((debt) => debt.creditorId)).toEqual([
    ada.id,
    bola.id,
    chi.id,
  ]);
  expect((await bola.call(routes.quotePayment, cellOf(circle, 1))).detail).toBe(
    'Arrears for Ada Obi',
  );

  await payAll([bola], circle, 1);
  expect(await balances([ada, chi])).toEqual([OPENING, OPENING - AMOUNT]);
  for (const round of [2, 3]) await payAll([bola], circle, round);
  expect(await balances([ada, bola, chi])).toEqual([OPENING, OPENING, OPENING]);
});

describe('cancelling', () => {
  const cancel = async (member, { id }) => {
    const outcome = await member.attempt(routes.cancelCircle, { id });
    await world.settle();
    return outcome;
  };

  test('refunds every contribution of every round, and leaves nobody late', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await run([ada, bola, chi]);
    await goTo(day(7));
    for (const round of [1, 2]) await payAll([ada, bola], circle, round);
    expect((await cancel(bola, circle)).error.code).toBe('forbidden');
    await Promise.all([cancel(ada, circle), cancel(ada, circle)]);
    await goTo(day(30));

    expect(await balances([ada, bola, chi])).toEqual([OPENING, OPENING, OPENING]);
    expect((await read(chi, circle)).rounds[0]).toMatchObject({
      release: null,
      states: ['paid', 'paid', 'due'],
      marks: ['refunded', 'refunded', null],
    });
    expect((await chi.attemptPay(cellOf(circle, 1))).error.code).toBe('wrong_state');
    expect((await form([chi, ada])).state).toBe('forming');
  });

  test('refunds a contribution that was still pending, even the one that fills the pot', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await pay(ada, circle, 1);
    await world.faults('pending');
    expect((await pay(bola, circle, 1)).state).toBe('processing');
    await cancel(ada, circle);
    await world.advance(120);

    expect(await balances([ada, bola])).toEqual([OPENING, OPENING]);
    expect((await bola.call(routes.listPayments, { purpose: 'refund' })).items).toMatchObject([
      { state: 'succeeded' },
    ]);
  });

  test('a reversed refund is sent again', async () => {
    const [ada, bola] = await people(2);
    const circle = await run([ada, bola]);
    await pay(bola, circle, 1);
    await cancel(ada, circle);
    await reverse(
      (await bola.call(routes.listPayments, { purpose: 'refund' })).items[0].providerRef,
    );
    expect(await bola.balance()).toBe(OPENING);
  });

  test('a refunded contribution that is also reversed costs no other member her refund', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await run([ada, bola, chi]);
    const { providerRef } = await pay(bola, circle, 1);
    await world.faults('pending');
    await pay(chi, circle, 1);
    await cancel(ada, circle);
    await world.advance(30);
    await world.faults('pending');
    await reverse(providerRef);
    for (const seconds of [35, 60, 60]) await world.advance(seconds);

    expect(await balances([ada, bola, chi])).toEqual([OPENING, OPENING, OPENING]);
  });

  test('is refused after the first release', async () => {
    const members = await people(2);
    const circle = await run(members);
    await payAll(members, circle, 1);
    expect((await cancel(members[0], circle)).error.code).toBe('wrong_state');
  });
});

import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { naira, routes } from '@zagaye/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMOUNT, OPENING, pay, read, useCircles } from './setup';

const { world, day, people, form, run, payAll, goTo, release } = useCircles();

test('members hear each change in order, in under half a kilobyte; outsiders hear none', async () => {
  const [ada, bola, outsider] = await people(3);
  const circle = await run([ada, bola]);
  const [socket, outside] = await Promise.all([bola.connect(), outsider.connect()]);
  await pay(ada, circle, 1);
  await socket.next('circle:update', ({ cell }) => cell?.state === 'paid');

  const cell = { round: 1, userId: ada.id };
  const updates = socket.heard('circle:update').filter(({ version }) => version > circle.version);
  expect(updates).toEqual([
    {
      circleId: circle.id,
      version: circle.version + 1,
      cell: { ...cell, state: 'due', mark: 'processing' },
    },
    {
      circleId: circle.id,
      version: circle.version + 2,
      cell: { ...cell, state: 'paid' },
      tally: { paidCount: 1, waitingFor: 'Bola Ade' },
    },
  ]);
  expect(JSON.stringify(updates[1]).length).toBeLessThan(500);
  expect(outside.heard('circle:update')).toEqual([]);
});

test('the list puts open circles first, pages, and says what each needs from me', async () => {
  const [ada, bola, chi] = await people(3);
  const running = await run([ada, bola, chi]);
  const invitation = await form([chi, bola]);
  const cancelled = await form([ada, bola]);
  await ada.call(routes.cancelCircle, { id: cancelled.id });
  await payAll([ada, bola], running, 1);

  const first = await bola.call(routes.listCircles, { limit: 2 });
  expect(first.items).toMatchObject([
    {
      id: invitation.id,
      organiserName: 'Chi Eze',
      acceptedCount: 1,
      me: { accepted: false, unpaidRound: null },
    },
    {
      id: running.id,
      collectorName: 'Ada Obi',
      tally: { paidCount: 2, waitingFor: 'Chi Eze' },
      me: { position: 2, unpaidRound: 2 },
    },
  ]);
  expect(await bola.call(routes.listCircles, { cursor: first.nextCursor })).toMatchObject({
    items: [{ id: cancelled.id }],
    nextCursor: null,
  });
});

test('the statement lists what is paid, owed and paid out, and keeps names as text', async () => {
  const [ada] = await people(1);
  const formula = await world.signUp({ name: '=SUM(A1), Ọlá', legalName: 'Ola Ade' });
  const circle = await run([ada, formula]);
  const { providerRef } = await pay(ada, circle, 1);
  await goTo(day(2));
  await release(ada, circle, 1);

  const lines = (await formula.call(routes.exportCircle, { id: circle.id })).trim().split('\r\n');
  expect(lines).toEqual([
    'Round,Due date,Member,Entry,Status,Paid in (NGN),Paid out (NGN),Unpaid (NGN),Time (Lagos),Reference',
    expect.stringMatching(
      `^1,${day(-2)},Ada Obi,Contribution,Paid,5000,,,${day(-2)} 09:\\d\\d,${providerRef}$`,
    ),
    `1,${day(-2)},"'=SUM(A1), Ọlá",Contribution,Late,,,5000,,`,
    expect.stringMatching(`^1,${day(-2)},Ada Obi,Payout,Paid,,5000,,${day()} 09:00,`),
    `2,${day(5)},Ada Obi,Contribution,Due,,,5000,,`,
    expect.stringMatching(/^2,.*Ọlá",Contribution,Due/),
  ]);
});

test('fifty members pay at once, and even their fullest grid fits in 6 KB', async () => {
  const members = await people(50, { tier: 2 });
  const circle = await run(members);
  await payAll(members, circle, 1);
  expect(await members[0].balance()).toBe(OPENING - AMOUNT + naira(250_000));

  const grid = await read(members[0], circle);
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 1, numRuns: 2_500 });
  const names = fc.sample(fc.lorem({ maxCount: 3 }), { seed: 1, numRuns: 50 });
  for (const member of grid.members)
    Object.assign(member, { displayName: names.pop(), photoUrl: `/media/${randomUUID()}` });
  for (const round of grid.rounds) {
    const column = rolls.splice(0, 50);
    round.states = column.map((roll) => (roll < 5 ? 'late' : 'paid'));
    round.marks = column.map((roll) => (roll >= 80 ? 'paid_late' : null));
  }
  expect(gzipSync(JSON.stringify(grid)).length).toBeLessThan(6_000);
});

test('the audit notices a cell that lost its payment, and a pot that nobody empties', async () => {
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola]);
  const { id, createdAt } = await pay(ada, circle, 1);
  const setPaidAt = (time) =>
    world.ctx.pool.query('update contributions set paid_at = $2 where payment_id = $1', [id, time]);
  const setRelease = (why) =>
    world.ctx.pool.query('update circle_rounds set release = $2 where circle_id = $1', [
      circle.id,
      why,
    ]);

  await setPaidAt(null);
  expect(await world.audit()).toEqual([
    `Contribution ${id} does not match its cell`,
    expect.stringMatching(/does not hold what was paid in/),
  ]);
  await setPaidAt(createdAt);

  await setRelease('early');
  expect(await world.audit()).toEqual([expect.stringMatching(/nobody is sending on/)]);
  await setRelease(null);
});

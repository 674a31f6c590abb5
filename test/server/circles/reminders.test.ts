import { routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { noticesOf, pay, read, useCircles } from './setup';

const { world, day, people, run, goTo } = useCircles();

const remindersOf = async (member, circle) =>
  (await noticesOf(member, circle)).filter((body) => body.startsWith('Your ₦'));

test('go out the day before, on the day and on turning late, once each, in waking hours', async () => {
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola], { startDate: day(2) });
  await pay(ada, circle, 1);

  const counts = [];
  for (const date of [day(1), day(2), day(3), day(4), day(5)]) {
    for (const time of ['07:58', '08:00']) {
      await goTo(date, time);
      counts.push((await remindersOf(bola, circle)).length);
    }
  }
  expect(counts).toEqual([0, 1, 1, 2, 2, 2, 2, 3, 3, 3]);
  expect(await remindersOf(bola, circle)).toEqual([
    'Your ₦5,000 for round 1 is due tomorrow.',
    'Your ₦5,000 for round 1 is due today.',
    expect.stringMatching(/^Your ₦5,000 for round 1 is late\./),
  ]);
  expect(await remindersOf(ada, circle)).toEqual([]);
});

test('none goes out from 20:00', async () => {
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola], { startDate: day(2) });
  await goTo(day(1), '20:00');
  expect(await remindersOf(bola, circle)).toEqual([]);
});

test('after three days down, the cells are right and no reminder is doubled or stale', async () => {
  await goTo(day(1));
  const [ada, bola] = await people(2);
  const circle = await run([ada, bola], { startDate: day(1) });
  await pay(ada, circle, 1);
  await world.settle();

  await world.stopServer();
  await goTo(day(3));
  await world.restart();
  await Promise.all([world.settle(), world.settle()]);

  expect((await read(ada, circle)).rounds.map((round) => round.states)).toEqual([
    ['paid', 'late'],
    ['due', 'due'],
  ]);
  expect(await remindersOf(bola, circle)).toEqual([
    expect.stringMatching(/due tomorrow/),
    expect.stringMatching(/is late/),
  ]);
});

test('any member can remind a late one, once a day', async () => {
  const [ada, bola, chi] = await people(3);
  const circle = await run([ada, bola, chi]);
  const remind = async (userId) =>
    (await bola.attempt(routes.remindMember, { id: circle.id, userId })).error?.code;
  await pay(ada, circle, 1);
  expect(await remind(chi.id)).toBe('wrong_state');

  await goTo(day(2));
  expect([await remind(ada.id), await remind(chi.id), await remind(chi.id)]).toEqual([
    'wrong_state',
    undefined,
    'rate_limited',
  ]);
  await goTo(day(1));
  expect(await remind(chi.id)).toBeUndefined();
  expect(
    (await noticesOf(chi, circle)).filter(
      (body) => body === 'Bola Ade reminds you that ₦5,000 is late.',
    ),
  ).toHaveLength(2);
});

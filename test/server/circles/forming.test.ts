import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { describe, expect, test } from 'vitest';
import { accept, cellOf, chatLines, noticesOf, pay, read, useCircles } from './setup';

const { world, day, people, draft, form, run, goTo } = useCircles();

const acceptances = (circle) => circle.members.map((member) => member.accepted);

describe('creating', () => {
  test('gives a round to each member, a chat, and an invitation to the others', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await ada.call(routes.createCircle, draft([bola, ada, chi]));

    expect(circle).toMatchObject({ state: 'forming', organiserId: ada.id, currentRound: 1 });
    expect(circle.members).toMatchObject([
      { userId: bola.id, position: 1, accepted: false },
      { userId: ada.id, position: 2, accepted: true },
      { userId: chi.id, position: 3, accepted: false },
    ]);
    expect(circle.rounds).toMatchObject([
      { round: 1, dueDate: day(), collectorId: bola.id },
      { round: 2, dueDate: day(7), collectorId: ada.id },
      { round: 3, dueDate: day(14), collectorId: chi.id },
    ]);
    expect(await noticesOf(bola, circle)).toEqual([
      expect.stringMatching(/^Ada Obi invited you: ₦5,000 weekly/),
    ]);
    expect(await chatLines(ada, circle)).toEqual([
      expect.stringMatching(/^Ada Obi started the circle/),
    ]);
  });

  test('refuses terms outside the limits, and names the field', async () => {
    const [ada, bola, chi] = await people(3);
    const cases = [
      { amountKobo: naira(100) - 1 },
      { amountKobo: naira(1_000_000) + 1 },
      { startDate: day(-1) },
      { startDate: '2031-02-30' },
      { frequency: 'daily' },
      { name: ' ' },
      { memberIds: [ada.id] },
      { memberIds: [ada.id, ...Array.from({ length: 50 }, () => randomUUID())] },
      { memberIds: [ada.id, bola.id, bola.id.toUpperCase()] },
      { memberIds: [bola.id, chi.id] },
      { memberIds: [ada.id, randomUUID()] },
    ];
    for (const terms of cases) {
      const { error } = await ada.attempt(routes.createCircle, draft([ada, bola], terms));
      expect(error).toMatchObject({ code: 'invalid_input', field: Object.keys(terms)[0] });
    }
    expect((await ada.call(routes.listCircles)).items).toEqual([]);
  });

  test('a request sent twice makes one circle', async () => {
    const members = await people(2);
    const request = { ...draft(members), clientId: randomUUID() };
    const [first, second] = await Promise.all(
      [1, 2].map(() => members[0].call(routes.createCircle, request)),
    );
    expect(second.id).toBe(first.id);
    expect((await members[1].call(routes.listCircles)).items).toHaveLength(1);
  });

  test('someone who has blocked the organiser is not invited', async () => {
    const [ada, bola] = await people(2);
    await bola.call(routes.blockUser, { userId: ada.id });
    expect((await ada.attempt(routes.createCircle, draft([ada, bola]))).error.code).toBe(
      'forbidden',
    );
  });
});

describe('who may join', () => {
  const refusals = async (member, organiser, terms) => {
    const { id, termsVersion } = await form([organiser, member], terms);
    const accepting = await member.attempt(routes.acceptCircle, { id, termsVersion });
    const creating = await member.attempt(routes.createCircle, draft([member, organiser], terms));
    expect(creating.error).toEqual(accepting.error);
    return accepting.error;
  };

  test('nobody at tier 0', async () => {
    const [ada] = await people(1);
    expect((await refusals(await world.signUp({ tier: 0 }), ada)).code).toBe(
      'verification_required',
    );
  });

  test('nobody whose per-payment limit is below the contribution', async () => {
    const [[ada], [bola]] = await Promise.all([people(1, { tier: 2 }), people(1)]);
    expect(await refusals(bola, ada, { amountKobo: naira(50_001) })).toMatchObject({
      code: 'limit_exceeded',
      limitKobo: naira(50_000),
    });
    expect(await refusals(bola, ada, { amountKobo: naira(50_000) })).toBeUndefined();
  });

  test('nobody who is late elsewhere, until she pays', async () => {
    const [ada, bola, chi] = await people(3);
    const elsewhere = await run([chi, bola]);
    await goTo(day(2));
    expect((await refusals(bola, ada)).message).toBe(
      'Pay the ₦5,000 that is late in Market Ajo before you join another circle.',
    );
    await pay(bola, elsewhere, 1);
    expect(await refusals(bola, ada)).toBeUndefined();
  });
});

describe('changing the terms', () => {
  test('a new amount clears the acceptances, and the old version is refused', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await accept(bola, await form([ada, bola, chi]));
    const changed = await ada.call(routes.updateCircle, {
      id: circle.id,
      amountKobo: naira(6_000),
    });

    expect(acceptances(changed)).toEqual([true, false, false]);
    const { error } = await chi.attempt(routes.acceptCircle, {
      id: circle.id,
      termsVersion: circle.termsVersion,
    });
    expect(error.code).toBe('wrong_state');
    expect((await chatLines(bola, circle)).at(-1)).toMatch(
      /^Ada Obi changed the terms: ₦6,000 weekly/,
    );
  });

  test('a new name, a later start or a dropped member keeps them', async () => {
    const [ada, bola, chi, dayo] = await people(4);
    const { id, termsVersion } = await accept(bola, await form([ada, bola, chi, dayo]));

    expect(await ada.call(routes.updateCircle, { id, name: 'Friday Ajo' })).toMatchObject({
      name: 'Friday Ajo',
      termsVersion,
    });
    const changed = await ada.call(routes.updateCircle, {
      id,
      startDate: day(3),
      memberIds: [ada.id, bola.id, dayo.id],
    });
    expect(acceptances(changed)).toEqual([true, true, false]);
    expect((await chi.attempt(routes.getCircle, { id })).status).toBe(404);
  });

  test('only the organiser can, and only while it is forming', async () => {
    const [ada, bola] = await people(2);
    const circle = await form([ada, bola]);
    const reorder = { id: circle.id, memberIds: [bola.id, ada.id] };
    expect((await bola.attempt(routes.updateCircle, reorder)).error.code).toBe('forbidden');
    await accept(bola, circle);
    expect((await ada.attempt(routes.updateCircle, reorder)).error.code).toBe('wrong_state');
    expect((await bola.attempt(routes.declineCircle, { id: circle.id })).error.code).toBe(
      'wrong_state',
    );
  });
});

describe('starting', () => {
  test('takes no money until everyone has accepted', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await accept(bola, await form([ada, bola, chi]));
    expect((await ada.attemptPay(cellOf(circle, 1))).error.code).toBe('wrong_state');
    expect((await accept(chi, circle)).state).toBe('running');
  });

  test('one who declines is removed, and the rest move up and start', async () => {
    const [ada, bola, chi] = await people(3);
    const circle = await accept(chi, await form([ada, bola, chi]));
    await bola.call(routes.declineCircle, { id: circle.id });

    expect(await read(chi, circle)).toMatchObject({
      state: 'running',
      members: [{ userId: ada.id }, { userId: chi.id, position: 2 }],
    });
    expect((await bola.call(routes.listCircles)).items).toEqual([]);
  });

  test('an organiser left alone keeps forming', async () => {
    const [ada, bola] = await people(2);
    const circle = await form([ada, bola]);
    await bola.call(routes.declineCircle, { id: circle.id });
    expect(await read(ada, circle)).toMatchObject({ state: 'forming', memberCount: 1 });
  });

  test('waits for a new start date if the old one has passed', async () => {
    const [ada, bola] = await people(2);
    const circle = await form([ada, bola]);
    await goTo(day(3));

    const waiting = await accept(bola, circle);
    expect(waiting.state).toBe('forming');
    expect(waiting.rounds[0].states).toEqual(['due', 'due']);
    expect((await noticesOf(ada, circle)).at(-1)).toMatch(/Pick a new one/);
    expect((await ada.call(routes.updateCircle, { id: circle.id, startDate: day() })).state).toBe(
      'running',
    );
  });
});

test('to an outsider the circle does not exist', async () => {
  const [ada, bola, outsider] = await people(3);
  const circle = await run([ada, bola]);
  const input = { id: circle.id, round: 1, userId: bola.id, pin: outsider.pin, termsVersion: 1 };
  for (const route of Object.values(routes).filter(({ path }) => path.startsWith('/circles/'))) {
    expect([route.path, (await outsider.attempt(route, input)).status]).toEqual([route.path, 404]);
  }
  expect((await outsider.attemptPay(cellOf(circle, 1))).status).toBe(404);
});

describe('deleting an account', () => {
  test('is blocked by a running circle and by arrears', async () => {
    const [ada, bola] = await people(2, { balanceKobo: 0 });
    await run([ada, bola]);
    await goTo(day(2));
    expect((await bola.attempt(routes.deleteMe, { pin: bola.pin })).error.reasons).toEqual([
      'Your circle Market Ajo is still running.',
      'You owe ₦5,000 in the circle Market Ajo.',
    ]);
  });

  test('declines an unanswered invitation', async () => {
    const [ada, bola, chi] = await people(3, { balanceKobo: 0 });
    const circle = await accept(bola, await form([ada, bola, chi]));
    await chi.call(routes.deleteMe, { pin: chi.pin });
    expect(await read(ada, circle)).toMatchObject({ state: 'running', memberCount: 2 });
    expect((await chatLines(ada, circle)).join()).not.toContain('Chi Eze');
  });
});

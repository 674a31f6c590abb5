import { beforeEach, expect, test } from 'vitest';
import { callConsole, DAY_SECONDS, expectModel, PIN, signUp } from './client';

const AMOUNT_KOBO = 500_000;

export function testCircles() {
  let organiser, member, circle;
  beforeEach(async () => {
    [organiser, member] = await Promise.all([signUp(), signUp({ balanceKobo: AMOUNT_KOBO })]);
    circle = await organiser.call('POST /circles', {
      name: 'Monday Ajo',
      amountKobo: AMOUNT_KOBO,
      frequency: 'weekly',
      startDate: (await callConsole('GET /clock')).now.slice(0, 10),
      memberIds: [organiser.id, member.id],
    });
  });
  const acceptTerms = () =>
    member.call(`POST /circles/${circle.id}/accept`, { termsVersion: circle.termsVersion });
  const payFirstRound = () =>
    member.pay('ajo_contribution', { circleId: circle.id, round: 1 }, AMOUNT_KOBO);

  test('an accepted Circle has members and rounds', async () => {
    expectModel(await acceptTerms(), 'Circle', {
      state: 'running',
      currentRound: 1,
      members: [
        { circleId: circle.id, userId: organiser.id, position: 1, accepted: true },
        { circleId: circle.id, userId: member.id, position: 2, accepted: true },
      ],
      rounds: [
        {
          round: 1,
          dueDate: circle.startDate,
          collectorId: organiser.id,
          paidOutKobo: 0,
          states: ['due', 'due'],
        },
        { round: 2, collectorId: member.id },
      ],
    });
  });

  test('PATCH raises termsVersion', async () => {
    const changed = await organiser.call(`PATCH /circles/${circle.id}`, { frequency: 'monthly' });
    expectModel(changed, 'Circle', { frequency: 'monthly', termsVersion: circle.termsVersion + 1 });
  });

  test('declining returns the Circle without the member', async () => {
    expectModel(await member.call(`POST /circles/${circle.id}/decline`), 'Circle', {
      members: [{ userId: organiser.id }],
    });
  });

  test('circle:update carries the cell', async () => {
    await acceptTerms();
    const socket = await organiser.connect();
    await payFirstRound();

    expect(
      await socket.waitForEvent('circle:update', ({ cell }) => cell?.state === 'paid'),
    ).toMatchObject({
      circleId: circle.id,
      version: expect.any(Number),
      cell: { round: 1, userId: member.id, state: 'paid' },
    });
  });

  test('the organiser releases a late round with her PIN', async () => {
    await acceptTerms();
    await payFirstRound();
    await callConsole('POST /clock', { advanceSeconds: 2 * DAY_SECONDS });

    expectModel(
      await organiser.call(`POST /circles/${circle.id}/rounds/1/release`, { pin: PIN }),
      'Circle',
      { currentRound: 2 },
    );
    await callConsole('POST /clock', { advanceSeconds: 0 });
    const { rounds } = await member.call(`GET /circles/${circle.id}`);
    expect(rounds[0]).toMatchObject({ paidOutKobo: AMOUNT_KOBO, states: ['late', 'paid'] });
  });
}

import {
  autoReleaseDateOf,
  dueDateOf,
  formatDueDate,
  lagosDay,
  unpaidLook,
  weighTermsChange,
} from '@zagaye/contract';
import { afterEach, describe, expect, test, vi } from 'vitest';

const firstFour = (frequency, startDate) =>
  [1, 2, 3, 4].map((round) => dueDateOf({ frequency, startDate }, round));

describe.each(['Africa/Lagos', 'Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago'])(
  'due dates, worked out in %s',
  (zone) => {
    afterEach(() => vi.unstubAllEnvs());

    test.each([
      ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
      ['monthly', ['2027-12-30', '2028-01-30', '2028-02-29', '2028-03-30']],
      ['weekly', ['2027-08-29', '2027-09-05', '2027-09-12', '2027-09-19']],
    ])('%s: %j', (frequency, dates) => {
      vi.stubEnv('TZ', zone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
      expect(firstFour(frequency, dates[0])).toEqual(dates);
      expect(formatDueDate('2027-03-31')).toBe('31 Mar');
    });
  },
);

describe('an unpaid cell due on 1 March', () => {
  const lookAt = (time, circle = {}) =>
    unpaidLook(
      { state: 'running', currentRound: 2, ...circle },
      { round: 2, dueDate: '2027-03-01' },
      lagosDay(new Date(time)),
    );

  test.each([
    ['2027-02-01T12:00:00Z', 'due'],
    ['2027-03-02T22:59:59Z', 'due'],
    ['2027-03-02T23:00:00Z', 'late'],
  ])('at %s is %s', (time, look) => expect(lookAt(time)).toBe(look));

  test('is upcoming while an earlier round is current, until its day', () => {
    expect(lookAt('2027-02-28T22:59:59Z', { currentRound: 1 })).toBe('upcoming');
    expect(lookAt('2027-02-28T23:00:00Z', { currentRound: 1 })).toBe('due');
  });

  test('stays late after the circle finishes, but not if it is cancelled', () => {
    expect(lookAt('2027-06-01', { state: 'finished' })).toBe('late');
    expect(lookAt('2027-06-01', { state: 'cancelled' })).toBe('upcoming');
  });

  test('holds its round until 17 March at most', () =>
    expect(autoReleaseDateOf('2027-03-01')).toBe('2027-03-17'));
});

test.each([
  [{}, 'none'],
  [{ startDate: '2027-03-02' }, 'minor'],
  [{ memberIds: ['a', 'c'] }, 'minor'],
  [{ startDate: '2027-02-28' }, 'major'],
  [{ amountKobo: 400_000 }, 'major'],
  [{ frequency: 'monthly' }, 'major'],
  [{ memberIds: ['c', 'a'] }, 'major'],
  [{ memberIds: ['a', 'b', 'd'] }, 'major'],
  [{ memberIds: ['a', 'b', 'c', 'd'] }, 'major'],
])('changing the terms by %j is %s', (change, weight) => {
  const terms = {
    amountKobo: 500_000,
    frequency: 'weekly',
    startDate: '2027-03-01',
    memberIds: ['a', 'b', 'c'],
  };
  expect(weighTermsChange(terms, { ...terms, ...change })).toBe(weight);
});

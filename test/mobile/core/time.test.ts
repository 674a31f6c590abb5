import { createServerClock } from '@/services/api/server-clock';
import { formatDateTime, formatRecent, formatRelativeDay, formatTimeLeft } from '@/utils/dates';

// Already Monday in Lagos, and still Sunday in UTC.
const now = new Date('2027-01-03T23:30:00Z');

test('days turn at midnight in Lagos', () => {
  expect(formatDateTime(now)).toBe('4 Jan 2027, 00:30');
  expect(formatRelativeDay('2027-01-04', now)).toBe('Today');
  expect(formatRelativeDay('2027-01-05', now)).toBe('Tomorrow');
  expect(formatRelativeDay('2027-01-11', now)).toBe('Mon 11 Jan');
});

test.each([
  ['2027-01-03T23:05:00Z', '00:05'],
  ['2027-01-03T22:59:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', 'Sat'],
  ['2026-12-28T12:00:00Z', '28 Dec 2026'],
])('a row from %s reads %s', (when, text) => expect(formatRecent(when, now)).toBe(text));

test.each([
  [-5, '0m 00s'],
  [65, '1m 05s'],
  [12_000, '3h 20m'],
  [187_200, '2d 4h'],
])('%i seconds left reads %s', (seconds, text) => {
  expect(formatTimeLeft(now.getTime() + seconds * 1_000, now)).toBe(text);
});

test('the clock follows the server, and a slow or undated reply does not move it', () => {
  jest.setSystemTime(new Date('2020-01-01'));
  const clock = createServerClock();

  clock.adjust(now.toUTCString(), Date.now());
  expect(clock.now() - now).toBe(500);

  jest.advanceTimersByTime(8_000);
  clock.adjust(now.toUTCString(), Date.now() - 8_000);
  clock.adjust('undefined', Date.now());
  expect(clock.now() - now).toBe(8_500);
});

import { addLagosDays, lagosDay, lagosHour, startOfLagosDay } from '@zagaye/contract';
import { expect, it } from 'vitest';

it.each([
  ['2027-03-01T22:59:59Z', '2027-03-01', 23],
  ['2027-03-01T23:00:00Z', '2027-03-02', 0],
])('%s counts toward %s', (time, day, hour) => {
  expect(lagosDay(new Date(time))).toBe(day);
  expect(lagosHour(new Date(time))).toBe(hour);
});

it('starts a day an hour before UTC does', () => {
  expect(startOfLagosDay('2027-03-02').toISOString()).toBe('2027-03-01T23:00:00.000Z');
});

it('counts days across a leap February', () => {
  expect(addLagosDays('2028-02-28', 2)).toBe('2028-03-01');
});

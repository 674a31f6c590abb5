import { formatPhone, parseNigerianMobile } from '@zagaye/contract';
import { expect, it } from 'vitest';

it.each([
  '08031234567',
  '803 123 4567',
  '0803-123-4567',
  '0803.123.4567',
  '+234 803 123 4567',
  '+23408031234567',
  '+234 (0) 803 123 4567',
  '2348031234567',
  '002348031234567',
  ' 0803\u00a0123\u00a04567 ',
  '\u202a+234 803 123 4567\u202c',
  'Tel: 0803 123 4567',
])('reads %j', (typed) => {
  expect(parseNigerianMobile(typed)).toBe('+2348031234567');
});

it.each([
  ['09081234567', '+2349081234567'],
  ['09161234567', '+2349161234567'],
])('knows the newer range of %s', (typed, e164) => {
  expect(parseNigerianMobile(typed)).toBe(e164);
});

it.each([
  '+44 7700 900123',
  '+233241234567',
  '08001234567',
  '02012345678',
  '0803123456',
  '080312345678',
  '',
])('refuses %j', (typed) => {
  expect(parseNigerianMobile(typed)).toBeNull();
});

it('prints a number as Nigerians write it', () => {
  expect(formatPhone('+2348031234567')).toBe('0803 123 4567');
});

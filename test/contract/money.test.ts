import { formatNaira, naira, parseNaira, serviceFeeKobo, splitAtCap } from '@zagaye/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('a typed amount', () => {
  it.each([
    ['2500', 250000],
    ['2,500', 250000],
    ['₦2,500.00', 250000],
    ['N2500', 250000],
    ['NGN 2 500', 250000],
    ['#2,500', 250000],
    ['2500 naira', 250000],
    ['\u202a2\u00a0500\u202c', 250000],
    ['２５００', 250000],
    ['1,024.10', 102410],
    ['19.99', 1999],
    ['50.5', 5050],
    ['50.', 5000],
    ['.5', 50],
  ])('%j is %i kobo', (typed, kobo) => {
    expect(parseNaira(typed)).toEqual({ kobo });
  });

  it.each([
    ['2,50', /Commas/],
    ['0,500', /Commas/],
    ['10.999', /two digits/],
    ['2.500', /two digits/],
    ['-5', /more than ₦0/],
    ['0', /more than ₦0/],
    ['1e6', /in digits/],
    ['5k', /in digits/],
    ['.', /in digits/],
    ['', /Enter an amount/],
    ['9'.repeat(20), /too large/],
  ])('%j is refused with its cause', (typed, cause) => {
    expect(parseNaira(typed)).toEqual({ problem: expect.stringMatching(cause) });
  });

  it('reads back every amount that the app prints', () => {
    const anyAmount = fc.integer({ min: 1, max: naira(1_000_000_000) });
    fc.assert(
      fc.property(anyAmount, (kobo) => {
        expect(parseNaira(formatNaira(kobo))).toEqual({ kobo });
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [0, '₦0'],
  [5, '₦0.05'],
  [102410, '₦1,024.10'],
  [500000000, '₦5,000,000'],
  [-15000, '−₦150'],
])('prints %i kobo as %s', (kobo, printed) => {
  expect(formatNaira(kobo)).toBe(printed);
});

it.each([
  [5000, 75],
  [5099, 76],
  [50000, 750],
  [102410, 1536],
  [1000000, 15000],
  [13333333, 199999],
  [13333334, 200000],
  [100000000, 200000],
])('the fee on %i kobo is %i', (amountKobo, feeKobo) => {
  expect(serviceFeeKobo(amountKobo)).toBe(feeKobo);
});

it('holds what is above the cap, and nothing where there is no cap', () => {
  expect(splitAtCap(naira(340_000), 1)).toEqual({
    balanceKobo: naira(300_000),
    heldKobo: naira(40_000),
  });
  expect(splitAtCap(naira(340_000), 2)).toEqual({ balanceKobo: naira(340_000), heldKobo: 0 });
});

import { naira } from '@zagaye/contract';

// Not imported from the contract, so that the checks also catch a wrong value there.

export const TIER_LIMITS = {
  1: { perPaymentKobo: naira(50_000), dailyKobo: naira(300_000) },
  2: { perPaymentKobo: naira(1_000_000), dailyKobo: naira(5_000_000) },
};

export const TIER_1_CAP_KOBO = naira(300_000);

export const calculateFee = (amountKobo: number) =>
  Math.min(Math.floor((amountKobo * 15) / 1_000), naira(2_000));

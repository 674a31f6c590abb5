import { naira } from './naira';

export type Tier = 0 | 1 | 2;

export interface TierLimits {
  perPaymentKobo: number;
  dailyKobo: number;
  /** Null where the tier has no cap. */
  balanceCapKobo: number | null;
}

export const TIER_LIMITS = {
  0: { perPaymentKobo: 0, dailyKobo: 0, balanceCapKobo: 0 },
  1: { perPaymentKobo: naira(50_000), dailyKobo: naira(300_000), balanceCapKobo: naira(300_000) },
  2: { perPaymentKobo: naira(1_000_000), dailyKobo: naira(5_000_000), balanceCapKobo: null },
} as const satisfies Record<Tier, TierLimits>;

/** Money above the tier's cap is held. It is derived, so it frees itself as its owner spends. */
export function splitAtCap(totalKobo: number, tier: Tier) {
  const balanceKobo = Math.min(totalKobo, TIER_LIMITS[tier].balanceCapKobo ?? totalKobo);
  return { balanceKobo, heldKobo: totalKobo - balanceKobo };
}

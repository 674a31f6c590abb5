import { naira } from './naira';

export const SERVICE_FEE = { basisPoints: 150, capKobo: naira(2_000) } as const;

/** The most that the partner takes from money sent in from another bank. */
export const MAX_FUNDING_FEE_KOBO = naira(50);

/** The receiver's fee on an order, a room fee or an auction, rounded down to the kobo. */
export const serviceFeeKobo = (amountKobo: number) =>
  Math.min(Math.floor((amountKobo * SERVICE_FEE.basisPoints) / 10_000), SERVICE_FEE.capKobo);

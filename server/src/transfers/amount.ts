import { Refusal } from '../platform/refusal';

/** Sending and withdrawing have no price of their own: the payer names it. */
export function requireAmount(amountKobo: number | undefined): number {
  if (amountKobo === undefined)
    throw new Refusal('invalid_input', 'Enter an amount', { field: 'amountKobo' });
  return amountKobo;
}

import type { Tx } from '../platform/context';

/** Hears how an order on held stock ended, in the transaction that ended it. */
export type OrderListener = (
  tx: Tx,
  orderId: string,
  outcome: 'paid' | 'cancelled',
) => Promise<void>;

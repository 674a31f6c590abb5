import { after, HOUR_MS, SECOND_MS } from '@zagaye/contract';
import { PLATFORM } from '../ledger/accounts';
import { reserve } from '../ledger/book';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { newReference } from '../platform/reference';
import { wake } from '../platform/sweeps';
import { type Leg, legs, type PaymentRow } from './tables';

export const SEND_LEGS = 'send_legs';

const FIRST_RETRY_MS = 30 * SECOND_MS;

export type Route = Pick<Leg, 'fromAccountId' | 'toAccountId'>;

export const insertLeg = statement((db) =>
  db
    .insert(legs)
    .values(
      placeholders(
        'reference',
        'paymentId',
        'role',
        'fromAccountId',
        'toAccountId',
        'amountKobo',
        'state',
        'tries',
        'refusals',
        'nextTryAt',
      ),
    ),
);

/** Which way the fee moves when the payment succeeds. */
export const feeRoute = (payment: PaymentRow): Route =>
  payment.refundOf
    ? { fromAccountId: PLATFORM, toAccountId: payment.toAccountId }
    : { fromAccountId: payment.fromAccountId, toAccountId: PLATFORM };

/** Queues a transfer that is owed whatever the payer has, later after each refusal. */
export async function queueOwedLeg(
  tx: Tx,
  owed: Route & Pick<Leg, 'paymentId' | 'role' | 'amountKobo' | 'refusals'>,
) {
  const waitMs =
    owed.refusals === 0 ? 0 : Math.min(FIRST_RETRY_MS * 2 ** (owed.refusals - 1), HOUR_MS);
  const leg: Leg = {
    ...owed,
    reference: newReference(),
    state: 'sending',
    tries: 0,
    nextTryAt: after(tx.clock.now(), waitMs),
  };
  await reserve(tx, leg.fromAccountId, leg.amountKobo, { forced: true });
  await insertLeg(tx, leg);
  wake(tx, SEND_LEGS, leg.nextTryAt);
  return leg.reference;
}

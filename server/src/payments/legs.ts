import { after, HOUR_MS, SECOND_MS } from '@zagaye/contract';
import { getTableColumns, sql } from 'drizzle-orm';
import { PLATFORM } from '../ledger/accounts';
import { reserve } from '../ledger/book';
import type { Tx } from '../platform/context';
import { statement } from '../platform/database';
import { selectJsonRows } from '../platform/json-rows';
import { newReference } from '../platform/reference';
import { wake } from '../platform/sweeps';
import { type Leg, legs, type PaymentRow } from './tables';

export const SEND_LEGS = 'send_legs';

const FIRST_RETRY_MS = 30 * SECOND_MS;

export type Route = Pick<Leg, 'fromAccountId' | 'toAccountId'>;

/** Inserts the `Leg` objects in the JSON array of the `legsJson` placeholder. */
export const buildLegsInsert = (db: Tx['db']) =>
  db.insert(legs).select(selectJsonRows(sql.placeholder('legsJson'), getTableColumns(legs)));

const insertLegs = statement(buildLegsInsert);

/** Which way the fee moves when the payment succeeds. */
export const feeRoute = (payment: Route & Pick<PaymentRow, 'refundOf'>): Route =>
  payment.refundOf
    ? { fromAccountId: PLATFORM, toAccountId: payment.toAccountId }
    : { fromAccountId: payment.fromAccountId, toAccountId: PLATFORM };

/** Queues a transfer that is owed whatever the payer has, later after each refusal. */
export function queueOwedLeg(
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
  reserve(tx, leg.fromAccountId, leg.amountKobo, { forced: true });
  insertLegs.defer(tx, { legsJson: JSON.stringify([leg]) });
  wake(tx, SEND_LEGS, leg.nextTryAt);
  return leg.reference;
}

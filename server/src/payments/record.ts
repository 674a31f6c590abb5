import { randomUUID } from 'node:crypto';
import { after, SECOND_MS } from '@zagaye/contract';
import { getTableColumns } from 'drizzle-orm';
import { buildBalanceUpdate } from '../ledger/book';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { newReference } from '../platform/reference';
import { buildLegsInsert, feeRoute } from './legs';
import { debitOf } from './present';
import type { Purpose } from './purpose';
import { selectPartnerRefs } from './send';
import { type Leg, type PaymentRow, payments } from './tables';

/** Longer than any call to the partner, so recovery leaves a leg alone while its request waits. */
export const CALL_LEASE_MS = 10 * SECOND_MS;

export type Draft = Omit<
  typeof payments.$inferInsert,
  'purpose' | 'handler' | 'state' | 'providerRef' | 'createdAt'
>;

const UNSET = {
  fingerprint: null,
  slot: null,
  fromUserId: null,
  toUserId: null,
  refundOf: null,
  correctionOf: null,
  conversationId: null,
  note: null,
};

// One round trip, because the caller holds the locks of the wallets and of the purpose's row.
const insertPayment = statement((db) =>
  db
    .with(
      db.$with('inserted_legs').as(buildLegsInsert(db)),
      db.$with('reservation').as(buildBalanceUpdate(db)),
    )
    .insert(payments)
    .values({
      state: 'processing',
      ...placeholders('id', 'purpose', 'handler', 'startedBy', 'scopedKey', 'fingerprint', 'slot'),
      ...placeholders('fromUserId', 'fromAccountId', 'fromLabel', 'senderName'),
      ...placeholders('toUserId', 'toAccountId', 'toLabel', 'recipientName'),
      ...placeholders('amountKobo', 'feeKobo', 'refundOf', 'correctionOf', 'providerRef'),
      ...placeholders('recipient', 'conversationId', 'description', 'note', 'createdAt'),
    })
    .returning({ ...getTableColumns(payments), ...selectPartnerRefs(payments) }),
);

/** Returns the main leg, followed by the fee leg if there is one. */
function createLegs(
  payment: Draft & Pick<PaymentRow, 'id' | 'providerRef' | 'refundOf' | 'createdAt'>,
): [Leg, ...Leg[]] {
  const sentByCaller = payment.startedBy !== 'server';
  const main: Leg = {
    reference: payment.providerRef,
    paymentId: payment.id,
    role: 'main',
    fromAccountId: payment.fromAccountId,
    toAccountId: payment.toAccountId,
    amountKobo: payment.amountKobo - payment.feeKobo,
    state: 'sending',
    tries: sentByCaller ? 1 : 0,
    refusals: 0,
    nextTryAt: after(payment.createdAt, sentByCaller ? CALL_LEASE_MS : 0),
  };
  // The fee on money from another bank is the partner's, and never reaches our accounts.
  if (payment.feeKobo === 0 || payment.startedBy === 'partner') return [main];

  const fee: Leg = {
    ...main,
    ...feeRoute(payment),
    reference: newReference(),
    role: 'fee',
    amountKobo: payment.feeKobo,
    state: 'waiting',
    tries: 0,
    nextTryAt: payment.createdAt,
  };
  return [main, fee];
}

/**
 * Inserts a payment with its legs and reserves its money. `forced` is for money that is owed or
 * already gone, where a short account gets a receivable.
 */
export async function recordPayment(
  tx: Tx,
  purpose: Purpose,
  draft: Draft,
  { forced = false, providerRef = newReference() } = {},
) {
  const values = {
    ...UNSET,
    ...draft,
    id: randomUUID(),
    providerRef,
    purpose: purpose.shownAs,
    handler: purpose.name,
    createdAt: tx.clock.now(),
  };
  const legs = createLegs(values);
  const [inserted] = await insertPayment(tx, {
    ...values,
    legsJson: JSON.stringify(legs),
    accountId: values.fromAccountId,
    netChangeKobo: 0,
    reservedChangeKobo: debitOf(values),
    forced,
  });
  const { fromPartnerRef, toPartnerRef, ...payment } = inserted!;
  return { payment, main: { ...legs[0], fromPartnerRef, toPartnerRef } };
}

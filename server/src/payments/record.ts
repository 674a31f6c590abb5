import { randomUUID } from 'node:crypto';
import { after, SECOND_MS } from '@zagaye/contract';
import { buildBalanceUpdate } from '../ledger/book';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { newReference } from '../platform/reference';
import { buildLegsInsert, feeRoute } from './legs';
import { debitOf } from './present';
import type { Purpose } from './purpose';
import { selectPartnerRefs, type SendableLeg } from './send';
import { type Leg, type PaymentRow, payments } from './tables';

/** Longer than any call to the partner, so recovery leaves a leg alone while its request waits. */
export const CALL_LEASE_MS = 10 * SECOND_MS;

export type Draft = Omit<
  typeof payments.$inferInsert,
  'purpose' | 'handler' | 'state' | 'providerRef' | 'createdAt'
>;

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
    .returning(selectPartnerRefs(payments)),
);

/** Returns the main leg, followed by the fee leg if there is one. */
function createLegs(payment: PaymentRow): [Leg, ...Leg[]] {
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

const createPayment = (
  purpose: Purpose,
  draft: Draft,
  providerRef: string,
  createdAt: Date,
): PaymentRow => ({
  id: randomUUID(),
  purpose: purpose.shownAs,
  handler: purpose.name,
  startedBy: draft.startedBy,
  state: 'processing',
  scopedKey: draft.scopedKey,
  fingerprint: draft.fingerprint ?? null,
  slot: draft.slot ?? null,
  fromUserId: draft.fromUserId ?? null,
  toUserId: draft.toUserId ?? null,
  fromAccountId: draft.fromAccountId,
  toAccountId: draft.toAccountId,
  amountKobo: draft.amountKobo,
  feeKobo: draft.feeKobo,
  refundOf: draft.refundOf ?? null,
  correctionOf: draft.correctionOf ?? null,
  providerRef,
  recipient: draft.recipient,
  conversationId: draft.conversationId ?? null,
  fromLabel: draft.fromLabel,
  toLabel: draft.toLabel,
  senderName: draft.senderName,
  recipientName: draft.recipientName,
  description: draft.description,
  note: draft.note ?? null,
  createdAt,
  settledAt: null,
  reversedAt: null,
});

/**
 * Inserts a payment with its legs and reserves its money. `forced` is for money that is owed or
 * already gone, where a short account gets a receivable. `main` can be sent once `tx` has committed.
 */
export function recordPayment(
  tx: Tx,
  purpose: Purpose,
  draft: Draft,
  { forced = false, providerRef = newReference() } = {},
) {
  const payment = createPayment(purpose, draft, providerRef, tx.clock.now());
  const legs = createLegs(payment);
  const main: SendableLeg = { fromPartnerRef: null, toPartnerRef: null, ...legs[0] };
  const values = {
    legsJson: JSON.stringify(legs),
    accountId: payment.fromAccountId,
    netChangeKobo: 0,
    reservedChangeKobo: debitOf(payment),
    forced,
    ...payment,
  };
  insertPayment.defer(tx, values, ([partnerRefs]) => Object.assign(main, partnerRefs));
  return { payment, main };
}

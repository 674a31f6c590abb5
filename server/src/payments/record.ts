import { after, SECOND_MS } from '@zagaye/contract';
import { reserve } from '../ledger/book';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { newReference } from '../platform/reference';
import { feeRoute, insertLeg } from './legs';
import { debitOf } from './present';
import type { Purpose } from './purpose';
import { type Leg, payments } from './tables';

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

const insertPayment = statement((db) =>
  db
    .insert(payments)
    .values({
      state: 'processing',
      ...placeholders('purpose', 'handler', 'startedBy', 'scopedKey', 'fingerprint', 'slot'),
      ...placeholders('fromUserId', 'fromAccountId', 'fromLabel', 'senderName'),
      ...placeholders('toUserId', 'toAccountId', 'toLabel', 'recipientName'),
      ...placeholders('amountKobo', 'feeKobo', 'refundOf', 'correctionOf', 'providerRef'),
      ...placeholders('recipient', 'conversationId', 'description', 'note', 'createdAt'),
    })
    .returning(),
);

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
  const now = tx.clock.now();
  const [inserted] = await insertPayment(tx, {
    ...UNSET,
    ...draft,
    providerRef,
    purpose: purpose.shownAs,
    handler: purpose.name,
    createdAt: now,
  });
  const payment = inserted!;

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
    nextTryAt: sentByCaller ? after(now, CALL_LEASE_MS) : now,
  };
  await insertLeg(tx, main);

  // The fee on money from another bank is the partner's, and never reaches our accounts.
  if (payment.feeKobo > 0 && payment.startedBy !== 'partner') {
    const fee: Leg = {
      ...main,
      ...feeRoute(payment),
      reference: newReference(),
      role: 'fee',
      amountKobo: payment.feeKobo,
      state: 'waiting',
      tries: 0,
      nextTryAt: now,
    };
    await insertLeg(tx, fee);
  }

  await reserve(tx, payment.fromAccountId, debitOf(payment), { forced });
  return { payment, main };
}

import { and, eq, or } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { scopeKey } from './present';
import type { Purpose } from './purpose';
import { startDraft } from './start';
import { type PaymentRow, payments } from './tables';

// A payment that is both refunded and reversed has gone back twice. A correction undoes the refund.

const isReversed = async (tx: Tx, paymentId: string | null) =>
  paymentId !== null &&
  (await tx.db.$count(payments, and(eq(payments.id, paymentId), eq(payments.state, 'reversed')))) >
    0;

/** Whether this payment gives back one that the partner has taken back itself. */
export const returnsAReversal = (tx: Tx, payment: PaymentRow) =>
  isReversed(tx, payment.correctionOf ?? payment.refundOf);

export const correction: Purpose = {
  name: 'correction',
  shownAs: 'charge',
  load: async () => null,
  async reverse(tx, payment) {
    if (await returnsAReversal(tx, payment)) return;
    startDraft(
      tx,
      correction,
      { ...payment, scopedKey: scopeKey('again', payment.id) },
      { forced: true },
    );
  },
};

/** Sends a payment's money, fee included, back the way it came, whatever its receiver has left. */
export function takeBack(tx: Tx, payment: PaymentRow) {
  const draft = {
    scopedKey: scopeKey('correction', payment.id),
    fromUserId: payment.toUserId,
    fromAccountId: payment.toAccountId,
    fromLabel: payment.toLabel,
    senderName: payment.recipientName,
    toUserId: payment.fromUserId,
    toAccountId: payment.fromAccountId,
    toLabel: payment.fromLabel,
    recipientName: payment.senderName,
    amountKobo: payment.amountKobo,
    feeKobo: payment.feeKobo,
    correctionOf: payment.id,
    refundOf: payment.refundOf ? null : payment.id,
    recipient: payment.recipient,
    description: 'Correction for a payment that was both refunded and reversed',
  };
  startDraft(tx, correction, draft, { forced: true });
}

/** For a payment just reversed: takes back whatever had already returned its money. */
export async function correctDoubleReturn(tx: Tx, reversed: PaymentRow) {
  const [returned] = await tx.db
    .select()
    .from(payments)
    .where(
      and(
        or(eq(payments.refundOf, reversed.id), eq(payments.correctionOf, reversed.id)),
        eq(payments.state, 'succeeded'),
      ),
    );
  if (returned) takeBack(tx, returned);
}

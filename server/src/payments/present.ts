import type { Payment } from '@zagaye/contract';
import type { Context } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import type { PaymentRow } from './tables';

interface Priced {
  amountKobo: number;
  feeKobo: number;
  refundOf?: string | null;
}

/** What leaves the payer. A refund takes back only what its payer received. */
export const debitOf = ({ amountKobo, feeKobo, refundOf }: Priced) =>
  refundOf ? amountKobo - feeKobo : amountKobo;

/** What reaches the receiver. */
export const netOf = ({ amountKobo, feeKobo, refundOf }: Priced) =>
  refundOf ? amountKobo : amountKobo - feeKobo;

export const partiesOf = (payment: PaymentRow) =>
  [payment.fromUserId, payment.toUserId].filter((userId) => userId !== null);

export const scopeKey = (owner: string, key: string) => `${owner}:${key}`;

export const presentPayment = (payment: PaymentRow): Payment => ({
  id: payment.id,
  fromUserId: payment.fromUserId,
  toUserId: payment.toUserId,
  purpose: payment.purpose,
  amountKobo: payment.amountKobo,
  feeKobo: payment.feeKobo,
  debitKobo: debitOf(payment),
  netKobo: netOf(payment),
  state: payment.state,
  providerRef: payment.providerRef,
  idempotencyKey: payment.scopedKey.slice(payment.scopedKey.indexOf(':') + 1),
  recipient: payment.recipient,
  conversationId: payment.conversationId,
  fromLabel: payment.fromLabel,
  toLabel: payment.toLabel,
  senderName: payment.senderName,
  recipientName: payment.recipientName,
  description: payment.description,
  note: payment.note,
  createdAt: payment.createdAt.toISOString(),
  settledAt: payment.settledAt?.toISOString() ?? null,
  reversedAt: payment.reversedAt?.toISOString() ?? null,
});

export function announce(ctx: Context, payment: PaymentRow) {
  emitToUsers(ctx, partiesOf(payment), 'payment:update', presentPayment(payment));
}

import { formatNaira, type Payment, type PaymentPurpose } from '@zagaye/contract';
import { formatDateTime } from './dates';

export const PAYMENT_STATES = {
  processing: { label: 'Processing', tone: 'due', icon: 'time-outline' },
  succeeded: { label: 'Successful', tone: 'paid', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'late', icon: 'close' },
  reversed: { label: 'Reversed', tone: 'neutral', icon: 'arrow-undo-outline' },
} as const;

/** Who bears the service fee, for the purposes that have one. */
export const FEE_BEARERS: Partial<Record<PaymentPurpose, string>> = {
  order: 'Seller',
  room_fee: 'Owner',
};

export const feeLabel = (purpose: PaymentPurpose) =>
  FEE_BEARERS[purpose] ? `Service fee, paid by the ${FEE_BEARERS[purpose].toLowerCase()}` : 'Fee';

/** 0000214579 as 000 021 4579, to read out. */
export const formatAccountNumber = (digits: string) => digits.replace(/^(\d{3})(\d{3})/, '$1 $2 ');

/** 7k2m9qxd41fb as 7K2M-9QXD-41FB. */
export const formatReference = (reference: string) =>
  reference
    .replace(/^(in|ch)-/, '')
    .toUpperCase()
    .replace(/\w{4}(?=\w)/g, '$&-');

export function receiptHeadline({ state, purpose }: Payment, sent: boolean): string {
  if (state !== 'succeeded') return `Payment ${PAYMENT_STATES[state].label.toLowerCase()}`;
  if (purpose === 'funding') return 'Money added';
  if (purpose === 'charge' && sent) return 'Taken from your wallet';
  return sent ? 'Payment successful' : 'Payment received';
}

/** Where the money is, for a payment that has not simply succeeded. */
export function whereTheMoneyIs({ state }: Payment, sent: boolean): string | undefined {
  return {
    succeeded: undefined,
    processing: sent
      ? 'Your money is safe. We are waiting for the bank, and this finishes by itself, even if you close the app.'
      : 'The bank has not confirmed it yet, so it is not in your wallet.',
    failed: sent
      ? 'The bank declined it. No money left your wallet.'
      : 'The bank declined it. No money arrived.',
    reversed: sent
      ? 'The bank reversed it. The money is back in your wallet.'
      : 'The bank reversed it and took the money back.',
  }[state];
}

function feeLines({ purpose, feeKobo, netKobo, debitKobo }: Payment, sent: boolean) {
  const fee = formatNaira(feeKobo);
  if (feeKobo === 0) return { Fee: fee };
  if (purpose === 'refund')
    return sent
      ? { 'From your wallet': formatNaira(debitKobo), 'Fee returned by Zagaye': fee }
      : {};
  if (!sent)
    return {
      [purpose === 'funding' ? 'Bank fee' : 'Service fee']: fee,
      'You received': formatNaira(netKobo),
    };
  return {
    [feeLabel(purpose)]: fee,
    [`${FEE_BEARERS[purpose] ?? 'They'} received`]: formatNaira(netKobo),
  };
}

/** A receipt's labels and values, for the screen and for sharing. */
export function receiptLines(payment: Payment, sent: boolean) {
  const { purpose, description, recipient, reversedAt } = payment;
  const lines = {
    From: sent ? undefined : payment.senderName,
    To: sent ? payment.recipientName : undefined,
    Bank: recipient.bankName,
    Account: recipient.accountNumber && formatAccountNumber(recipient.accountNumber),
    For: sent && purpose === 'order' ? `${description}, ${payment.toLabel}` : description,
    Note: payment.note,
    ...(payment.state === 'succeeded' && feeLines(payment, sent)),
    Date: formatDateTime(payment.settledAt ?? payment.createdAt),
    Reversed: reversedAt && formatDateTime(reversedAt),
    Reference: formatReference(payment.providerRef),
  };
  return Object.entries(lines).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export const receiptText = (payment: Payment, sent: boolean) =>
  [
    `Zagaye receipt: ${receiptHeadline(payment, sent)}`,
    `Amount: ${formatNaira(payment.amountKobo)}`,
    sent ? `From: ${payment.senderName}` : `To: ${payment.recipientName}`,
    ...receiptLines(payment, sent).map(({ label, value }) => `${label}: ${value}`),
    'A shared receipt is not proof of payment. Check your own account.',
  ].join('\n');

import type { PaymentRecipient } from '@zagaye/contract';
import type { Tx } from '../platform/context';
import { wake } from '../platform/sweeps';
import { readCreditorsWallet } from '../wallets/read';
import { SEND_LEGS } from './legs';
import { announce, scopeKey } from './present';
import type { Purpose } from './purpose';
import { type Draft, recordPayment } from './record';

interface Payout {
  /** Derived from the cause. A second start under one key fails, and pays nothing. */
  key: string;
  from: { accountId: string; name: string };
  toUserId: string;
  amountKobo: number;
  description: string;
  recipient: PaymentRecipient;
  conversationId?: string;
  refundOf?: string;
}

export function startDraft(
  tx: Tx,
  purpose: Purpose,
  draft: Omit<Draft, 'startedBy'>,
  options?: { forced: boolean },
) {
  const { payment } = recordPayment(tx, purpose, { ...draft, startedBy: 'server' }, options);
  announce(tx, payment);
  wake(tx, SEND_LEGS);
  return payment;
}

/** Pays a user out of a pot. The money is reserved now, and sent until the partner takes it. */
export async function startPayment(
  tx: Tx,
  purpose: Purpose,
  { key, from, toUserId, ...details }: Payout,
) {
  const receiver = await readCreditorsWallet(tx, toUserId);
  return startDraft(tx, purpose, {
    ...details,
    scopedKey: scopeKey('server', key),
    fromAccountId: from.accountId,
    fromLabel: from.name,
    senderName: from.name,
    toUserId: receiver.userId,
    toAccountId: receiver.accountId,
    toLabel: receiver.displayName,
    recipientName: receiver.legalName,
    feeKobo: 0,
  });
}

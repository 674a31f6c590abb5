import { formatNaira, type PaymentRecipient } from '@zagaye/contract';
import type { Tx } from '../platform/context';
import { waitForSteps } from '../platform/pipeline';
import { Refusal } from '../platform/refusal';
import { lockWallets } from '../wallets/read';
import { findPayerObstacle, sumSentTodayKobo } from './payer';
import { type AnyPayable, type Asking, readTerms } from './quote';
import { capOf, refuseIfOverCap } from './receiver';
import { recordPayment } from './record';

interface Claim extends Asking<PaymentRecipient> {
  scopedKey: string;
  fingerprint: string;
  note?: string;
}

/** One round trip. PostgreSQL runs the two in order, so the sum is read under the lock. */
const lockParties = (tx: Tx, payerId: string, receiverId?: string) =>
  waitForSteps([lockWallets(tx, payerId, receiverId), sumSentTodayKobo(tx, payerId)]);

/** Checks a payment under its locks, reserves all that it needs, and records it. */
export async function claim(tx: Tx, purpose: AnyPayable, request: Claim) {
  const [{ subject, terms, receiver }, earlyLock] = await waitForSteps([
    readTerms(tx, purpose, request, true),
    // Sent right behind the subject's lock, which saves a round trip under it.
    purpose.paysIntoPot ? lockParties(tx, request.payerId) : undefined,
  ]);
  const { amountKobo, feeKobo, refundOf } = terms;
  if (request.amountKobo !== undefined && request.amountKobo !== amountKobo) {
    throw new Refusal(
      'amount_changed',
      `The total is now ${formatNaira(amountKobo)}. Nothing was paid.`,
      { amountKobo },
    );
  }

  // Only a cap needs the receiver locked, so buyers don't queue for a big seller's wallet.
  const cappedUserId =
    receiver.wallet && !refundOf && capOf(receiver.wallet) !== null
      ? receiver.wallet.userId
      : undefined;
  const [locked, sentTodayKobo] =
    earlyLock ?? (await lockParties(tx, request.payerId, cappedUserId));
  const payer = locked.find((wallet) => wallet.userId === request.payerId)!;
  const obstacle = findPayerObstacle(tx, payer, sentTodayKobo, terms);
  if (obstacle) throw obstacle;

  const recorded = recordPayment(tx, purpose, {
    startedBy: 'user',
    scopedKey: request.scopedKey,
    fingerprint: request.fingerprint,
    slot: terms.slot,
    fromUserId: payer.userId,
    fromAccountId: payer.accountId,
    fromLabel: terms.fromLabel ?? payer.displayName,
    senderName: payer.legalName,
    toUserId: receiver.wallet?.userId,
    toAccountId: receiver.accountId,
    toLabel: receiver.label,
    recipientName: receiver.name,
    amountKobo,
    feeKobo,
    refundOf,
    recipient: request.recipient,
    conversationId: terms.conversationId,
    description: terms.description,
    note: request.note || null,
  });
  await purpose.reserve?.(tx, recorded.payment, subject);

  const cappedWallet = locked.find((wallet) => wallet !== payer);
  if (cappedWallet) await refuseIfOverCap(tx, cappedWallet);
  return recorded;
}

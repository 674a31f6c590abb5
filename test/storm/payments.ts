import { randomUUID } from 'node:crypto';
import { type Order, type Payment, type PaymentRequest, routes } from '@zagaye/contract';
import type { ScenarioContext, User } from './context';
import { incrementCount } from './counts';
import type { OperationKind, PaymentAttempt } from './journal';

type PaymentDetails = Pick<PaymentAttempt, 'purpose' | 'recipient' | 'amountKobo' | 'receiverId'>;

interface PaymentResponse {
  reply?: Payment;
  error?: { code: string };
  hasUnansweredRequest: boolean;
}

const DUPLICATE_PROBABILITY = 0.12;
const APP_RESTART_PROBABILITY = 0.05;

async function findPayment(payer: User, idempotencyKey: string) {
  const { items } = await payer.callOrThrow(routes.listPayments, { idempotencyKey });
  return items[0];
}

/**
 * Journals a new idempotency key before sending, as the app does. Some payments are sent twice
 * concurrently under that key, once to each server.
 */
async function sendWithNewKey(
  { journal, random, getUser }: ScenarioContext,
  kind: OperationKind,
  details: PaymentDetails & { payerId: string },
  sendRequest: (idempotencyKey: string) => Promise<PaymentResponse>,
) {
  const key = randomUUID();
  const attempt: PaymentAttempt = { ...details, acknowledgements: [], hasUnansweredRequest: false };
  journal.payments.set(key, attempt);

  /** Returns the payment's state or the error code. */
  async function sendUnderKey() {
    const { reply, error, hasUnansweredRequest } = await sendRequest(key);
    attempt.hasUnansweredRequest ||= hasUnansweredRequest;
    if (reply) attempt.acknowledgements.push(reply);
    return reply?.state ?? error!.code;
  }

  /** A restarted app looks the key up, and sends again only if the server has no such payment. */
  async function resumeAfterAppRestart() {
    incrementCount(journal.retries, 'app restart');
    const payment = await findPayment(getUser(details.payerId), key);
    if (!payment) return sendUnderKey();
    attempt.acknowledgements.push(payment);
    return payment.state;
  }

  const hasAppRestart = random.nextBoolean(APP_RESTART_PROBABILITY);
  async function sendAndRecord(recordedKind: OperationKind) {
    const outcome = await sendUnderKey();
    journal.recordOutcome(recordedKind, hasAppRestart ? await resumeAfterAppRestart() : outcome);
  }
  await Promise.all([
    sendAndRecord(kind),
    random.nextBoolean(DUPLICATE_PROBABILITY) && sendAndRecord('duplicate payment'),
  ]);
  return attempt.acknowledgements[0];
}

/** Returns undefined if the server refuses the payment. */
export function sendPayment(
  context: ScenarioContext,
  kind: OperationKind,
  payer: User,
  details: PaymentDetails,
) {
  const { purpose, recipient, amountKobo } = details;
  const request = { purpose, recipient, amountKobo, pin: payer.pin };
  return sendWithNewKey(context, kind, { ...details, payerId: payer.id }, (idempotencyKey) =>
    payer.sendRequest(routes.pay, { ...request, idempotencyKey } as PaymentRequest),
  );
}

export const payOrder = (
  context: ScenarioContext,
  order: Order,
  kind: OperationKind = 'pay order',
) =>
  sendPayment(context, kind, context.getUser(order.buyerId), {
    purpose: 'order',
    recipient: { orderId: order.id },
    receiverId: order.sellerId,
    amountKobo: order.totalKobo,
  });

export function refundOrder(context: ScenarioContext, { id, sellerId, buyerId, totalKobo }: Order) {
  const seller = context.getUser(sellerId);
  const details = {
    purpose: 'refund',
    recipient: { orderId: id },
    payerId: sellerId,
    receiverId: buyerId,
    amountKobo: totalKobo,
  } as const;
  return sendWithNewKey(context, 'refund order', details, async (idempotencyKey) => {
    const request = { id, pin: seller.pin, idempotencyKey };
    const { error, hasUnansweredRequest } = await seller.sendRequest(routes.cancelOrder, request);
    if (error) return { error, hasUnansweredRequest };
    // The route returns the order, so the refund is looked up by its key.
    const reply = await findPayment(seller, idempotencyKey);
    if (!reply)
      throw new Error(`No payment has key ${idempotencyKey}, acknowledged for order ${id}`);
    return { reply, hasUnansweredRequest };
  });
}

import { randomUUID } from 'node:crypto';
import { type Order, type Payment, type PaymentRequest, routes } from '@zagaye/contract';
import type { Dice } from './dice';
import type { Kind, PaymentTry } from './journal';
import type { Person, Town } from './town';

type Details = Pick<PaymentTry, 'purpose' | 'recipient' | 'amountKobo' | 'receiverId'>;

interface Answer {
  reply?: Payment;
  error?: { code: string };
  resent: boolean;
}

const DOUBLE_TAP_ODDS = 0.12;

/** Notes the key before anything is sent, as the app does. A double tap reaches both servers. */
async function underOneKey(
  { journal }: Town,
  dice: Dice,
  kind: Kind,
  details: Details & { payerId: string },
  send: (idempotencyKey: string) => Promise<Answer>,
) {
  const key = randomUUID();
  const tried: PaymentTry = { ...details, acknowledged: [], unsure: false };
  journal.payments.set(key, tried);

  const taps: Kind[] = dice.chance(DOUBLE_TAP_ODDS) ? [kind, 'double tap'] : [kind];
  await Promise.all(
    taps.map(async (tap) => {
      const { reply, error, resent } = await send(key);
      tried.unsure ||= resent;
      if (reply) tried.acknowledged.push(reply);
      journal.count(tap, reply?.state ?? error!.code);
    }),
  );
  return tried.acknowledged[0];
}

export function pay(town: Town, dice: Dice, kind: Kind, payer: Person, details: Details) {
  const { purpose, recipient, amountKobo } = details;
  const request = { purpose, recipient, amountKobo, pin: payer.pin };
  return underOneKey(town, dice, kind, { ...details, payerId: payer.id }, (idempotencyKey) =>
    payer.ask(routes.pay, { ...request, idempotencyKey } as PaymentRequest),
  );
}

export const payOrder = (town: Town, dice: Dice, kind: Kind, order: Order) =>
  pay(town, dice, kind, town.person(order.buyerId), {
    purpose: 'order',
    recipient: { orderId: order.id },
    receiverId: order.sellerId,
    amountKobo: order.totalKobo,
  });

export function refundOrder(town: Town, dice: Dice, { id, sellerId, buyerId, totalKobo }: Order) {
  const { ask, read, pin } = town.person(sellerId);
  const details = {
    purpose: 'refund',
    recipient: { orderId: id },
    payerId: sellerId,
    receiverId: buyerId,
    amountKobo: totalKobo,
  } as const;
  return underOneKey(town, dice, 'refund order', details, async (idempotencyKey) => {
    const { error, resent } = await ask(routes.cancelOrder, { id, pin, idempotencyKey });
    if (error) return { error, resent };
    // The reply is the order, so the refund is looked up by its key.
    const [reply] = (await read(routes.listPayments, { idempotencyKey })).items;
    if (!reply) throw new Error(`The refund of order ${id} was acknowledged but can't be found`);
    return { reply, resent };
  });
}

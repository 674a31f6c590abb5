import { formatNaira, type Order, type OrderParty } from '@zagaye/contract';
import type { StatusTone } from '@/theme';
import { EVENT_LABELS } from './wording';

interface Remark {
  message: string;
  tone: StatusTone;
}

/** The one thing that this side should know now and that the state alone does not say. */
export function remarkOn(order: Order, party: OrderParty): Remark | null {
  const say = (tone: StatusTone, buyer: string, seller = buyer) => ({
    tone,
    message: { buyer, seller }[party],
  });
  const last = order.timeline.at(-1)?.event ?? 'placed';
  const total = formatNaira(order.totalKobo);
  const { refundRequest } = order;

  if (order.processing === 'payment') {
    return say(
      'due',
      'The bank is confirming your payment. Your money is safe, and this updates by itself.',
      "The bank has not confirmed the payment. Don't hand anything over until this says Paid.",
    );
  }
  if (order.processing === 'refund') {
    return say('due', 'The bank is confirming the refund. This updates by itself.');
  }
  if (order.state === 'cancelled') {
    return order.paymentId
      ? say(
          'late',
          `The bank reversed the payment. ${total} went back to your wallet.`,
          'The bank reversed the payment and took it back from your wallet.',
        )
      : say('neutral', `${EVENT_LABELS[last]}. Nothing was paid.`);
  }
  if (order.state === 'refunded') {
    return say('neutral', `${total} went back to your wallet.`, `The buyer got all ${total} back.`);
  }
  if (last === 'payment_failed') {
    return say(
      'late',
      "Your payment didn't go through, and nothing was taken. You can try again.",
      "The buyer's payment didn't go through.",
    );
  }
  if (last === 'refund_failed' || last === 'refund_reversed') {
    return say(
      'late',
      `${EVENT_LABELS[last]}. The seller still has the money.`,
      `${EVENT_LABELS[last]}. The buyer has not been paid back.`,
    );
  }
  if (refundRequest && !refundRequest.declined)
    return say('late', `Refund asked: “${refundRequest.reason}”`);
  if (last === 'refund_declined') {
    return say('neutral', 'The seller declined the refund.', 'You declined the refund.');
  }
  if (order.state === 'pending' && order.fulfilment === 'delivery' && order.deliveryKobo === null) {
    return say(
      'neutral',
      'The seller has not set a delivery charge yet. Agree it before you pay.',
      'Set the delivery charge before the buyer pays.',
    );
  }
  if (party === 'buyer' && (last === 'placed_by_seller' || last === 'won')) {
    return say(
      'neutral',
      'This is for pickup. Until you pay, you can choose delivery in its details.',
    );
  }
  if (order.state === 'shipped' && order.shippingNote)
    return say('neutral', `“${order.shippingNote}”`);
  return null;
}

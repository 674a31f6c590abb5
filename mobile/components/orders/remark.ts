import { formatNaira, hasUnsuccessfulRefund, type Order, type OrderParty } from '@zagaye/contract';
import type { StatusTone } from '@/theme';
import { EVENT_LABELS } from './wording';

interface Remark {
  message: string;
  tone: StatusTone;
}

export const awaitsDeliveryCharge = ({ state, fulfilment, deliveryKobo }: Order) =>
  state === 'pending' && fulfilment === 'delivery' && deliveryKobo === null;

/** Returns the note for `party` that the status label of `order` does not convey, or null. */
export function getOrderRemark(order: Order, party: OrderParty): Remark | null {
  const createRemark = (tone: StatusTone, buyer: string, seller = buyer) => ({
    tone,
    message: { buyer, seller }[party],
  });
  const lastEvent = order.timeline.at(-1)?.event ?? 'placed';
  const total = formatNaira(order.totalKobo);
  const { refundRequest } = order;

  if (order.processing === 'payment') {
    return createRemark(
      'due',
      'The bank is confirming your payment. Your money is safe, and this updates by itself.',
      "The bank has not confirmed the payment. Don't hand anything over until this says Paid.",
    );
  }
  if (order.processing === 'refund') {
    return createRemark('due', 'The bank is confirming the refund. This updates by itself.');
  }
  if (order.state === 'cancelled') {
    return order.paymentId
      ? createRemark(
          'late',
          `The bank reversed the payment. ${total} went back to your wallet.`,
          'The bank reversed the payment and took it back from your wallet.',
        )
      : createRemark('neutral', `${EVENT_LABELS[lastEvent]}. No money moved.`);
  }
  if (order.state === 'refunded') {
    return createRemark(
      'neutral',
      `${total} went back to your wallet.`,
      `The buyer got all ${total} back.`,
    );
  }
  if (lastEvent === 'payment_failed') {
    return createRemark(
      'late',
      "Your payment didn't go through, and nothing was taken. You can try again.",
      "The buyer's payment didn't go through.",
    );
  }
  if (hasUnsuccessfulRefund(order)) {
    return createRemark(
      'late',
      `${EVENT_LABELS[lastEvent]}. The seller still has the money.`,
      `${EVENT_LABELS[lastEvent]}. The buyer has not been paid back.`,
    );
  }
  if (refundRequest && !refundRequest.declined)
    return createRemark('late', `Refund asked: “${refundRequest.reason}”`);
  if (lastEvent === 'refund_declined') {
    return createRemark('neutral', 'The seller declined the refund.', 'You declined the refund.');
  }
  if (awaitsDeliveryCharge(order)) {
    return createRemark(
      'neutral',
      'The seller has not set a delivery charge yet. Agree it before you pay.',
      'Set the delivery charge before the buyer pays.',
    );
  }
  if (party === 'buyer' && (lastEvent === 'placed_by_seller' || lastEvent === 'won')) {
    return createRemark(
      'neutral',
      'This is for pickup. You can change the order to delivery before you pay.',
    );
  }
  if (order.state === 'shipped' && order.shippingNote)
    return createRemark('neutral', `“${order.shippingNote}”`);
  if (party === 'buyer' && order.state === 'paid') {
    return createRemark('paid', `The seller has your ${total} payment.`);
  }
  return null;
}

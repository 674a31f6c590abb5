import { formatNaira, type OrderEvent, orderName, type OrderParty } from '@zagaye/contract';
import { deferNotice } from '../notifications/notify';
import type { Tx } from '../platform/context';
import type { OrderRecord } from './record';

const wordsOf = (record: OrderRecord) => ({
  order: orderName(record),
  buyer: record.buyer.displayName,
  shop: record.shopName,
  total: formatNaira(record.totalKobo),
  fee: formatNaira(record.feeKobo),
  net: formatNaira(record.totalKobo - record.feeKobo),
  note: record.shippingNote,
  reason: record.refundRequest?.reason,
});

type Occasion = OrderEvent | 'still_unshipped';
type Wording = (
  words: ReturnType<typeof wordsOf>,
) => Partial<Record<OrderParty, [title: string, body: string]>>;

// A new order needs none: its card arrives as a message.
const NOTICES: Partial<Record<Occasion, Wording>> = {
  delivery_chosen: ({ order, buyer }) => ({
    seller: [`${order} is for delivery`, `${buyer} gave an address. Set the delivery charge.`],
  }),
  delivery_priced: ({ order, shop, total }) => ({
    buyer: [`${order} comes to ${total}`, `${shop} set the delivery charge. You can pay now.`],
  }),
  paid: ({ order, buyer, total, fee, net }) => ({
    seller: [`${order}: ${net} received`, `${buyer} paid ${total}, less a ${fee} fee.`],
  }),
  still_unshipped: ({ order, buyer }) => ({
    seller: [`${order} is waiting to be shipped`, `${buyer} has paid. Ship it or refund it.`],
  }),
  shipped: ({ order, shop, note }) => ({
    buyer: [`${shop} shipped ${order}`, note ?? 'Confirm receipt when you have it.'],
  }),
  received: ({ order, buyer }) => ({
    seller: [`${order} is completed`, `${buyer} confirmed receipt.`],
  }),
  cancelled_by_buyer: ({ order, buyer }) => ({
    seller: [`${order} was cancelled`, `${buyer} cancelled it before paying.`],
  }),
  cancelled_by_seller: ({ order, shop }) => ({
    buyer: [`${order} was cancelled`, `${shop} cancelled it. You were not charged.`],
  }),
  expired: ({ order, shop }) => ({
    buyer: [`${order} was cancelled`, `Your order from ${shop} was not paid in time.`],
  }),
  payment_reversed: ({ order, buyer, shop, total }) => ({
    buyer: [`${order} was cancelled`, `The bank reversed your payment of ${total} to ${shop}.`],
    seller: [
      `${order} is no longer paid`,
      `The bank reversed the ${total} that ${buyer} paid, so the order is cancelled.`,
    ],
  }),
  refund_asked: ({ order, buyer, reason }) => ({
    seller: [`Refund asked for ${order}`, `${buyer}: ${reason}`],
  }),
  refund_declined: ({ order, shop }) => ({
    buyer: [`Refund declined for ${order}`, `${shop} said no. Talk it over in your chat.`],
  }),
  refund_failed: ({ order }) => ({
    seller: [`The refund of ${order} failed`, 'No money left your wallet. You can try again.'],
  }),
  refunded: ({ order, shop, total }) => ({
    buyer: [`${order}: ${total} refunded`, `${shop} sent it back to your wallet.`],
  }),
  refund_reversed: ({ order, buyer, shop }) => ({
    buyer: [`The bank reversed the refund of ${order}`, `Ask ${shop} to send it again.`],
    seller: [`The bank reversed the refund of ${order}`, `${buyer} has not been paid back.`],
  }),
};

export function sendNotices(tx: Tx, order: OrderRecord, occasion: Occasion) {
  const notices = NOTICES[occasion]?.(wordsOf(order)) ?? {};
  for (const [party, [title, body]] of Object.entries(notices)) {
    const userId = party === 'buyer' ? order.buyerId : order.sellerId;
    deferNotice(tx, [userId], { title, body, link: `orders/${order.id}` });
  }
}

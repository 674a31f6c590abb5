import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { ORDER_RULES, ORDER_STATES } from '../rules/orders';
import {
  amountBetween,
  byId,
  id,
  instant,
  kobo,
  note,
  pageOf,
  PageQuery,
  Person,
  phone,
  pin,
  searchText,
  text,
} from './fields';
import type { Routes } from './route';
import { ITEM_RULES, ItemDetails } from './shops';

const OrderLine = z.object({
  itemId: id,
  title: z.string(),
  photoUrl: z.string().nullable(),
  qty: z.int(),
  priceKobo: kobo,
});
export type OrderLine = z.infer<typeof OrderLine>;

export const DeliveryAddress = z.object({
  address: text('An address', { max: 200 }),
  landmark: text('A landmark', { max: 80 }),
  phone,
});
export type DeliveryAddress = z.infer<typeof DeliveryAddress>;

const OrderEvent = z.enum([
  'placed',
  'placed_by_seller',
  'won',
  'delivery_chosen',
  'pickup_chosen',
  'delivery_priced',
  'payment_failed',
  'paid',
  'shipped',
  'received',
  'auto_completed',
  'cancelled_by_buyer',
  'cancelled_by_seller',
  'expired',
  'payment_reversed',
  'refund_asked',
  'refund_declined',
  'refund_failed',
  'refunded',
  'refund_reversed',
]);
export type OrderEvent = z.infer<typeof OrderEvent>;

export const Order = z
  .object({
    id,
    number: z.int().describe('Counts up in each shop.'),
    version: z.int().describe('Rises with every change. Keep the copy with the higher one.'),
    shopId: id,
    shopName: z.string(),
    sellerId: id,
    buyerId: id,
    buyer: Person,
    conversationId: id,
    lines: z.array(OrderLine).describe('As they were when it was placed.'),
    fulfilment: z.enum(['pickup', 'delivery']),
    deliverTo: z
      .object({ address: z.string(), landmark: z.string(), phone: z.string() })
      .nullable()
      .describe("Null for pickup, and once the buyer's account is deleted."),
    deliveryKobo: kobo.nullable().describe('Null unless the seller has set a charge.'),
    totalKobo: kobo.describe('The lines and the delivery charge: what the buyer pays.'),
    feeKobo: kobo.describe('The service fee on the total, which the seller bears.'),
    state: z.enum(ORDER_STATES),
    processing: z
      .enum(['payment', 'refund'])
      .nullable()
      .describe('Money in flight. Until it lands or fails, the order refuses every action.'),
    paymentId: id.nullable(),
    refundId: id.nullable().describe('The Payment that refunds it.'),
    refundRequest: z.object({ reason: z.string(), declined: z.boolean() }).nullable(),
    shippingNote: z.string().nullable(),
    dueAt: instant
      .nullable()
      .describe(
        'When a pending order is cancelled, the seller of a paid one is reminded, or a shipped one completes.',
      ),
    timeline: z
      .array(z.object({ event: OrderEvent, at: instant }))
      .describe('Oldest first. An event that happened again appears once, at its latest time.'),
    createdAt: instant,
    updatedAt: instant,
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof Order>;

export const agreedPrice = ItemDetails.shape.priceKobo;
export const deliveryCharge = amountBetween('The delivery charge', 0, ORDER_RULES.maxDeliveryKobo);

const quantity = `A quantity is a whole number from 1 to ${ITEM_RULES.maxStock.toLocaleString('en')}`;

const NewOrder = z.object({
  clientId: id.describe('A repeat returns the first order.'),
  shopId: id,
  buyerId: id.optional().describe('The customer, when the seller makes the order.'),
  lines: z
    .array(
      z.object({
        itemId: id,
        qty: z.int(quantity).min(1, quantity).max(ITEM_RULES.maxStock, quantity),
        agreedKobo: agreedPrice
          .optional()
          .describe("The seller's price for one, if not as listed."),
      }),
      'Choose at least one item',
    )
    .min(1, 'Choose at least one item')
    .max(LIMITS.orderLines, `An order can have ${LIMITS.orderLines} lines at most`),
  deliverTo: DeliveryAddress.nullish().describe('Pickup if left out.'),
});
export type NewOrder = z.infer<typeof NewOrder>;

export const Shipment = z.object({ note: note.optional() });
export const RefundRequest = z.object({ reason: text('A reason', { max: LIMITS.noteCharacters }) });

export const ORDER_FILTERS = [...ORDER_STATES, 'refund_asked'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const role = z.enum(['buying', 'selling']).default('buying');
export type OrderRole = z.infer<typeof role>;

const OrderQuery = PageQuery.extend({
  role,
  state: z.enum(ORDER_FILTERS).optional(),
  search: searchText
    .optional()
    .describe("An order's number, or the start of words in the other side's name."),
});
export type OrderQuery = z.infer<typeof OrderQuery>;

const onOrder = { method: 'POST', params: byId, reply: Order } as const;

export const orderRoutes = {
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Order from a shop, or make an order for my customer',
    input: NewOrder,
    reply: Order,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List what I am buying or selling',
    input: OrderQuery,
    reply: pageOf(Order),
  },
  countOrders: {
    method: 'GET',
    path: '/order-counts',
    summary: `Count my orders in each state, up to ${ORDER_RULES.countUpTo}`,
    input: z.object({ role }),
    reply: z.record(z.enum(ORDER_FILTERS), z.int()),
  },
  getOrder: { ...onOrder, method: 'GET', path: '/orders/:id', summary: 'Read an order' },
  chooseDelivery: {
    ...onOrder,
    method: 'PUT',
    path: '/orders/:id/delivery',
    summary: 'Choose pickup or delivery for my unpaid order',
    input: z.object({ deliverTo: DeliveryAddress.nullable().describe('Null for pickup.') }),
  },
  priceDelivery: {
    ...onOrder,
    method: 'PUT',
    path: '/orders/:id/delivery-charge',
    summary: 'Set the delivery charge of an unpaid order',
    input: z.object({ deliveryKobo: deliveryCharge }),
  },
  shipOrder: {
    ...onOrder,
    path: '/orders/:id/ship',
    summary: 'Mark an order as shipped',
    input: Shipment,
  },
  confirmOrder: { ...onOrder, path: '/orders/:id/confirm', summary: 'Confirm that I received it' },
  cancelOrder: {
    ...onOrder,
    path: '/orders/:id/cancel',
    summary: 'Cancel an unpaid order or, as its seller and with a PIN and a key, refund a paid one',
    input: z.object({ pin: pin.optional(), idempotencyKey: id.optional() }),
  },
  askRefund: {
    ...onOrder,
    path: '/orders/:id/refund-request',
    summary: 'Ask the seller for a refund',
    input: RefundRequest,
  },
  declineRefund: {
    ...onOrder,
    path: '/orders/:id/refund-request/decline',
    summary: "Turn down a buyer's request for a refund",
  },
} as const satisfies Routes;

export interface OrderEvents {
  'order:update': (order: Order) => void;
}

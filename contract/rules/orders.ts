import { DAY_MS, HOUR_MS } from './lagos-time';
import { naira } from './naira';

export const ORDER_RULES = {
  payWithinMs: 48 * HOUR_MS,
  remindToShipAfterMs: 2 * DAY_MS,
  completeAfterMs: 7 * DAY_MS,
  maxDeliveryKobo: naira(500_000),
  /** Counting stops here, so that a filter's count costs the same in any shop. */
  countUpTo: 100,
  /** The longest stretch that takings cover at once. */
  takingsDays: 366,
} as const;

export const ORDER_STATES = [
  'pending',
  'paid',
  'shipped',
  'completed',
  'cancelled',
  'refunded',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export type OrderParty = 'buyer' | 'seller';

/** What decides who may do what to an order. */
interface Standing {
  state: OrderState;
  processing: 'payment' | 'refund' | null;
  dueAt: Date | string | null;
  fulfilment: 'pickup' | 'delivery';
  refundRequest: { declined: boolean } | null;
}

interface ActionRule {
  by: OrderParty[];
  from: OrderState[];
  when?(order: Standing): boolean;
}

const PAID_FOR: OrderState[] = ['paid', 'shipped', 'completed'];

/** The seller has the buyer's money. */
export const isPaidFor = ({ state }: Pick<Standing, 'state'>) => PAID_FOR.includes(state);

export const awaitsRefundAnswer = (order: Standing) =>
  isPaidFor(order) && order.refundRequest?.declined === false;

const ACTIONS = {
  pay: { by: ['buyer'], from: ['pending'] },
  chooseDelivery: { by: ['buyer'], from: ['pending'] },
  priceDelivery: {
    by: ['seller'],
    from: ['pending'],
    when: (order) => order.fulfilment === 'delivery',
  },
  cancel: { by: ['buyer', 'seller'], from: ['pending'] },
  ship: { by: ['seller'], from: ['paid'] },
  confirm: { by: ['buyer'], from: ['paid', 'shipped'] },
  askRefund: { by: ['buyer'], from: PAID_FOR, when: (order) => !order.refundRequest },
  refund: { by: ['seller'], from: PAID_FOR },
  declineRefund: { by: ['seller'], from: PAID_FOR, when: awaitsRefundAnswer },
} satisfies Record<string, ActionRule>;

export type OrderAction = keyof typeof ACTIONS;

const ruleOf = (action: OrderAction): ActionRule => ACTIONS[action];

export const orderPartyOf = (order: { buyerId: string }, userId: string): OrderParty =>
  order.buyerId === userId ? 'buyer' : 'seller';

export const isOrderActionOf = (party: OrderParty, action: OrderAction) =>
  ruleOf(action).by.includes(party);

/** A deadline never strikes while money is moving. */
export const isOrderDue = ({ dueAt, processing }: Standing, now: Date) =>
  dueAt !== null && !processing && new Date(dueAt) <= now;

/** The state with its deadline applied, whether or not that has been recorded yet. */
export function orderStateAt(order: Standing, now: Date): OrderState {
  if (!isOrderDue(order, now)) return order.state;
  if (order.state === 'pending') return 'cancelled';
  return order.state === 'shipped' ? 'completed' : order.state;
}

/** Everything that this party may do to the order now. */
export function orderActions(order: Standing, party: OrderParty, now: Date): OrderAction[] {
  if (order.processing) return [];
  const state = orderStateAt(order, now);
  return (Object.keys(ACTIONS) as OrderAction[]).filter((action) => {
    const { by, from, when } = ruleOf(action);
    return by.includes(party) && from.includes(state) && (when?.(order) ?? true);
  });
}

interface OrderHistory {
  timeline: readonly { event: string }[];
}

/** True if the latest event in `timeline` is a refund that the bank declined or reversed. */
export function hasUnsuccessfulRefund({ timeline }: OrderHistory) {
  const lastEvent = timeline.at(-1)?.event;
  return lastEvent === 'refund_failed' || lastEvent === 'refund_reversed';
}

export const isRefundOutstanding = (order: Standing & OrderHistory) =>
  awaitsRefundAnswer(order) || hasUnsuccessfulRefund(order);

/** Returns the one action that `order` is waiting for from `party`, if any. */
export function getNextOrderAction(order: Standing & OrderHistory, party: OrderParty, now: Date) {
  const allowed = orderActions(order, party, now);
  const steps: OrderAction[] = isRefundOutstanding(order)
    ? ['refund']
    : ['pay', 'priceDelivery', 'ship', 'confirm'];
  return steps.find((action) => allowed.includes(action));
}

export const linesTotalKobo = (lines: { qty: number; priceKobo: number }[]) =>
  lines.reduce((total, line) => total + line.qty * line.priceKobo, 0);

export const orderName = ({ number }: { number: number }) => `Order #${number}`;

export function describeCompletedOrders(count: number) {
  if (count === 0) return 'No orders completed yet';
  return `${count.toLocaleString('en')} ${count === 1 ? 'order' : 'orders'} completed`;
}

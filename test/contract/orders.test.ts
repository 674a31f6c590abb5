import { getNextOrderAction, ORDER_STATES, orderActions } from '@zagaye/contract';
import { expect, test } from 'vitest';

const now = new Date('2030-03-05T09:00:00Z');
const plain = {
  processing: null,
  dueAt: null,
  fulfilment: 'pickup',
  refundRequest: null,
  timeline: [],
} as const;

test.each([
  [{ state: 'pending' }, 'pay', undefined],
  [{ state: 'pending', fulfilment: 'delivery' }, 'pay', 'priceDelivery'],
  [{ state: 'pending', dueAt: now }, undefined, undefined],
  [{ state: 'paid' }, 'confirm', 'ship'],
  [{ state: 'paid', dueAt: now }, 'confirm', 'ship'],
  [{ state: 'paid', refundRequest: { declined: false } }, undefined, 'refund'],
  [{ state: 'paid', refundRequest: { declined: true } }, 'confirm', 'ship'],
  [{ state: 'paid', timeline: [{ event: 'refund_failed' }] }, undefined, 'refund'],
  [{ state: 'completed', timeline: [{ event: 'refund_reversed' }] }, undefined, 'refund'],
  [
    { state: 'shipped', timeline: [{ event: 'refund_failed' }, { event: 'shipped' }] },
    'confirm',
    undefined,
  ],
  [{ state: 'shipped' }, 'confirm', undefined],
  [{ state: 'shipped', dueAt: now }, undefined, undefined],
  [{ state: 'completed' }, undefined, undefined],
  [{ state: 'cancelled' }, undefined, undefined],
  [{ state: 'refunded', refundRequest: { declined: false } }, undefined, undefined],
] as const)(
  "for %j the buyer's next action is %s and the seller's %s",
  (details, buyer, seller) => {
    const order = { ...plain, ...details };
    expect(getNextOrderAction(order, 'buyer', now)).toBe(buyer);
    expect(getNextOrderAction(order, 'seller', now)).toBe(seller);
  },
);

test.each(ORDER_STATES)('nobody can act on a %s order while money is moving', (state) => {
  const order = { ...plain, state, processing: 'refund' } as const;
  expect([...orderActions(order, 'buyer', now), ...orderActions(order, 'seller', now)]).toEqual([]);
});

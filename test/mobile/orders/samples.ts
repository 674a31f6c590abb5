import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { type Item, naira, type Order, type Shop } from '@zagaye/contract';
import { aUser, pass } from '../../support/app';

export const buyer = aUser({ id: randomUUID(), displayName: 'Amaka Obi' });
export const seller = aUser({ id: randomUUID(), displayName: 'Kemi Adebayo' });

export const adire: Item = {
  id: randomUUID(),
  shopId: randomUUID(),
  title: 'Adire',
  description: '',
  priceKobo: naira(10_000),
  stock: 2,
  photos: [],
  hidden: false,
};

export const shop: Shop = {
  id: adire.shopId,
  ownerId: seller.id,
  name: 'Kemi Fabrics',
  description: '',
  active: true,
  completedOrders: 132,
  owner: { id: seller.id, displayName: seller.displayName, photoUrl: null },
  ownerVerified: true,
};

export function anOrder(details: Partial<Order> = {}): Order {
  const at = new Date().toISOString();
  return {
    id: randomUUID(),
    number: 148,
    version: 1,
    shopId: adire.shopId,
    shopName: 'Kemi Fabrics',
    sellerId: seller.id,
    buyerId: buyer.id,
    buyer: { id: buyer.id, displayName: buyer.displayName, photoUrl: null },
    conversationId: randomUUID(),
    lines: [{ itemId: adire.id, title: 'Adire', photoUrl: null, qty: 1, priceKobo: naira(10_000) }],
    fulfilment: 'pickup',
    deliverTo: null,
    deliveryKobo: null,
    totalKobo: naira(10_000),
    feeKobo: naira(150),
    state: 'pending',
    processing: null,
    paymentId: null,
    refundId: null,
    refundRequest: null,
    shippingNote: null,
    dueAt: null,
    timeline: [{ event: 'placed', at }],
    createdAt: at,
    updatedAt: at,
    ...details,
  };
}

export const paid = (order: Order): Order => ({
  ...order,
  version: 3,
  state: 'paid',
  paymentId: randomUUID(),
});

export async function press(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pass();
}

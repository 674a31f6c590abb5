import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import { DELIVERY_ADDRESS, PRICE_KOBO } from '../scenario';
import {
  ANY_USER,
  CALLER_ONLY,
  expectForNewUser,
  MEMBERS_ONLY,
  ONE_PARTY,
  PAGE,
  refuseOthers,
  SEARCH_PAGE,
} from './policies';

const ITEM = {
  title: 'Aso oke',
  description: 'Woven',
  priceKobo: PRICE_KOBO,
  stock: 3,
  hidden: false,
};

async function getOrderInput({ shop, createItem }, lineDetails = {}) {
  const lines = [{ itemId: (await createItem()).id, qty: 1, ...lineDetails }];
  return { clientId: randomUUID(), shopId: shop.id, lines };
}

export const marketCases = {
  saveShop: [
    expectForNewUser('ok'),
    ({ owner }) => [owner, { name: 'Adire House', description: 'Cloth' }],
  ],
  getMyShop: [CALLER_ONLY, ({ owner }) => [owner]],
  listShops: [ANY_USER, ({ owner }) => [owner, { ownerId: owner.id, ...SEARCH_PAGE }]],
  getShop: [ANY_USER, ({ owner, shop }) => [owner, { id: shop.id }]],
  listShopItems: [ANY_USER, ({ owner, shop }) => [owner, { id: shop.id, ...SEARCH_PAGE }]],
  createItem: [
    refuseOthers('wrong_state'),
    async ({ owner, uploadPhoto }) => [
      owner,
      { ...ITEM, photos: [await uploadPhoto()], clientId: randomUUID() },
    ],
  ],
  'getItem: listed': [ANY_USER, ({ owner, auction }) => [owner, { id: auction.itemId }]],
  'getItem: hidden': [CALLER_ONLY, ({ owner, hiddenItem }) => [owner, { id: hiddenItem.id }]],
  updateItem: [
    CALLER_ONLY,
    async ({ owner, createItem }) => [owner, { id: (await createItem()).id, ...ITEM, photos: [] }],
  ],
  deleteItem: [
    CALLER_ONLY,
    async ({ owner, createItem }) => [owner, { id: (await createItem()).id }],
  ],

  'placeOrder: as the buyer': [
    { ...ANY_USER, counterparty: 'invalid_input' },
    async (scenario) => [scenario.member, await getOrderInput(scenario)],
  ],
  'placeOrder: for a customer at an agreed price': [
    refuseOthers('forbidden'),
    async (scenario) => {
      const input = await getOrderInput(scenario, { agreedKobo: PRICE_KOBO / 2 });
      return [
        scenario.owner,
        { ...input, buyerId: scenario.member.id, deliverTo: DELIVERY_ADDRESS },
      ];
    },
  ],
  'listOrders: buying': [ANY_USER, ({ member }) => [member, { role: 'buying', ...SEARCH_PAGE }]],
  'listOrders: selling': [
    ANY_USER,
    ({ owner }) => [owner, { role: 'selling', state: 'paid', ...SEARCH_PAGE }],
  ],
  countOrders: [ANY_USER, ({ owner }) => [owner, { role: 'selling' }]],
  getOrder: [MEMBERS_ONLY, ({ member, order }) => [member, { id: order.id }]],
  chooseDelivery: [
    ONE_PARTY,
    async ({ member, createOrder }) => [
      member,
      { id: (await createOrder()).id, deliverTo: DELIVERY_ADDRESS },
    ],
  ],
  priceDelivery: [
    ONE_PARTY,
    async ({ owner, createOrder }) => [
      owner,
      { id: (await createOrder()).id, deliveryKobo: PRICE_KOBO },
    ],
  ],
  shipOrder: [
    ONE_PARTY,
    async ({ owner, createPaidOrder }) => [
      owner,
      { id: (await createPaidOrder()).id, note: 'By bus' },
    ],
  ],
  confirmOrder: [
    ONE_PARTY,
    async ({ member, createPaidOrder }) => [member, { id: (await createPaidOrder()).id }],
  ],
  // Either party may cancel an unpaid order, but only once, so the counterparty does not try.
  'cancelOrder: unpaid': [
    { stranger: 'not_found', formerMember: 'not_found' },
    async ({ member, createOrder }) => [member, { id: (await createOrder()).id }],
  ],
  'cancelOrder: refund': [
    { ...ONE_PARTY, counterparty: 'wrong_state' },
    async ({ owner, createPaidOrder }) => [
      owner,
      { id: (await createPaidOrder()).id, pin: owner.pin, idempotencyKey: randomUUID() },
    ],
  ],
  askRefund: [
    ONE_PARTY,
    async ({ member, createPaidOrder }) => [
      member,
      { id: (await createPaidOrder()).id, reason: 'Torn' },
    ],
  ],
  declineRefund: [
    ONE_PARTY,
    async ({ owner, member, createPaidOrder }) => {
      const { id } = await createPaidOrder();
      await member.call(routes.askRefund, { id, reason: 'Torn' });
      return [owner, { id }];
    },
  ],
  getSalesSummary: [ANY_USER, ({ owner, today }) => [owner, { from: today, to: today }]],
  exportSales: [ANY_USER, ({ owner, today }) => [owner, { from: today, to: today }]],

  createAuction: [
    CALLER_ONLY,
    async ({ owner, room, getAuctionTerms }) => [
      owner,
      { ...(await getAuctionTerms()), roomIds: [room.id], clientId: randomUUID() },
    ],
  ],
  listAuctions: [ANY_USER, ({ owner, shop }) => [owner, { shopId: shop.id, ...PAGE }]],
  getAuction: [ANY_USER, ({ owner, auction }) => [owner, { id: auction.id }]],
  listBids: [ANY_USER, ({ owner, auction }) => [owner, { id: auction.id, ...PAGE }]],
  // Any verified user but the seller may bid.
  placeBid: [
    { counterparty: 'forbidden', newUser: 'verification_required' },
    async ({ member, createAuction }) => [
      member,
      { id: (await createAuction()).id, amountKobo: PRICE_KOBO },
    ],
  ],
};

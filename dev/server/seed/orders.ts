import { randomUUID } from 'node:crypto';
import { type DeliveryAddress, naira, type Order, routes } from '@zagaye/contract';
import type { Member } from '../client/member';
import type { Seed, SeedPart } from './part';

/** Quantities, by how each item's title begins. */
type Goods = Record<string, number>;
type Place = Omit<DeliveryAddress, 'phone'>;

const YABA: Place = { address: '14 Commercial Avenue, Sabo', landmark: 'Yaba Tech gate' };
const SURULERE: Place = { address: '27 Adeniran Ogunsanya Street', landmark: 'Surulere Mall' };
const IKEJA: Place = { address: '5 Toyin Street, Ikeja', landmark: 'Allen roundabout' };

const FABRIC_BASKETS: Goods[] = [
  { Adire: 1, 'Head tie': 1 },
  { Ankara: 1 },
  { Kampala: 2 },
  { Adire: 2 },
  { 'Head tie': 3 },
  { Aṣọ: 1 },
  { Ankara: 2, 'Head tie': 2 },
];
const FOOD_BASKETS: Goods[] = [{ Ofada: 1, Palm: 1 }, { Yellow: 2 }, { Honey: 1, Yellow: 1 }];

/** How many walk-in sales Kemi made, from today backwards. */
const DAILY_SALES = [2, 1, 6, 4, 2, 3, 2, 3, 4, 2];
const TRADING_TIMES = ['08:20', '09:05', '11:40', '13:15', '15:30', '16:50'];

async function placeOrder(buyer: Member, seller: Member, goods: Goods, place?: Place) {
  const { id: shopId } = await seller.call(routes.getMyShop);
  const { items } = await buyer.call(routes.listShopItems, { id: shopId });
  const lines = Object.entries(goods).map(([name, qty]) => ({
    itemId: items.find(({ title }) => title.startsWith(name))!.id,
    qty,
  }));
  const deliverTo = place && { ...place, phone: buyer.phone };
  return buyer.call(routes.placeOrder, { clientId: randomUUID(), shopId, lines, deliverTo });
}

/** One order, whose moves are planned along the timeline. */
function story(seed: Seed, buyer: Member, seller: Member, goods: Goods, place?: Place) {
  let order: Order;
  const moves = {
    order: async () => (order = await placeOrder(buyer, seller, goods, place)),
    charge: async () =>
      (order = await seller.call(routes.priceDelivery, {
        id: order.id,
        deliveryKobo: naira(1_500),
      })),
    // So that the buyer's savings are still there for her circles.
    fund: () => seed.fund(buyer, order.totalKobo),
    pay: () => buyer.pay({ purpose: 'order', recipient: { orderId: order.id } }),
    ship: () =>
      seller.call(routes.shipOrder, { id: order.id, note: 'Sunday is bringing it on his okada' }),
    confirm: () => buyer.call(routes.confirmOrder, { id: order.id }),
    cancel: () => buyer.call(routes.cancelOrder, { id: order.id }),
    complain: () =>
      buyer.call(routes.askRefund, { id: order.id, reason: 'The party has been called off' }),
    refund: () =>
      seller.call(routes.cancelOrder, {
        id: order.id,
        pin: seller.pin,
        idempotencyKey: randomUUID(),
      }),
  };
  const plan = {
    at(daysAgo: number, time: string, ...names: (keyof typeof moves)[]) {
      seed.at(daysAgo, time, async () => {
        for (const name of names) await moves[name]();
      });
      return plan;
    },
  };
  return plan;
}

function planWalkIns(seed: Seed) {
  const { kemi, chidi, tunde, hauwa, bisi, emeka, zainab, femi, ngozi, dayo } = seed.cast;
  const regulars = [tunde, hauwa, bisi, emeka, zainab, femi, ngozi, dayo];
  let turn = 0;
  const sell = (seller: Member, baskets: Goods[], daysAgo: number, time: string) => {
    turn += 1;
    story(seed, regulars[turn % regulars.length]!, seller, baskets[turn % baskets.length]!).at(
      daysAgo,
      time,
      'order',
      'fund',
      'pay',
      'confirm',
    );
  };
  DAILY_SALES.forEach((sales, daysAgo) => {
    for (const time of TRADING_TIMES.slice(0, sales)) sell(kemi, FABRIC_BASKETS, daysAgo, time);
    sell(chidi, FOOD_BASKETS, daysAgo, '08:45');
  });
}

export const seedOrders: SeedPart = (seed) => {
  const { at, say, directChat } = seed;
  const { amaka, kemi, chidi, dayo, musa, ife, ngozi, hauwa, bisi, femi } = seed.cast;
  planWalkIns(seed);

  story(seed, amaka, chidi, { Yellow: 1, Honey: 1 }).at(8, '12:10', 'order', 'pay', 'confirm');
  story(seed, bisi, kemi, { Ankara: 1 })
    .at(6, '14:00', 'order', 'pay')
    .at(5, '09:30', 'complain')
    .at(5, '10:15', 'refund');
  story(seed, femi, kemi, { Cord: 1 }).at(4, '18:20', 'order').at(4, '18:45', 'cancel');
  story(seed, ife, kemi, { Kampala: 1 }).at(3, '12:25', 'order', 'pay').at(0, '07:50', 'complain');
  story(seed, ngozi, kemi, { Cord: 1 }, IKEJA)
    .at(2, '10:30', 'order', 'charge', 'fund', 'pay')
    .at(1, '09:10', 'ship');
  story(seed, amaka, chidi, { Palm: 1 }, YABA)
    .at(1, '11:05', 'order', 'charge', 'pay')
    .at(1, '15:40', 'ship');
  story(seed, musa, kemi, { Kampala: 1, 'Head tie': 2 }, SURULERE).at(
    0,
    '08:35',
    'order',
    'charge',
    'fund',
    'pay',
  );
  story(seed, hauwa, kemi, { Ankara: 3 }, IKEJA).at(0, '09:20', 'order');
  story(seed, dayo, kemi, { Aṣọ: 1 }, YABA).at(0, '09:45', 'order', 'charge', 'fund', 'pay');

  at(0, '10:02', async () =>
    say(amaka, await directChat(amaka, kemi), 'Good morning ma. Is the blue adire still there?'),
  );
  at(0, '10:03', async () => say(kemi, await directChat(kemi, amaka), 'Yes o, it just came in.'));
  story(seed, amaka, kemi, { Adire: 1, 'Head tie': 1 }).at(0, '10:04', 'order');
};

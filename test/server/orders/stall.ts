import { randomUUID } from 'node:crypto';
import { naira, type NewOrder, type Order, routes } from '@zagaye/contract';
import type { Member, World } from '../../support/server';

export const YABA = { address: '12 Herbert Macaulay Way', landmark: 'Yaba', phone: '08031234567' };
export const HOURS = 3_600;
export const DAYS = 24 * HOURS;

export const paying = (order: Order) =>
  ({ purpose: 'order', recipient: { orderId: order.id }, amountKobo: order.totalKobo }) as const;

export const noticesOf = async (member: Member) =>
  (await member.call(routes.listNotices)).items.map(({ title }) => title);

/** A seller with one item, and a buyer with ₦50,000. */
export async function openStall(world: World, { stock = 5, priceKobo = naira(10_000) } = {}) {
  const [seller, buyer] = await Promise.all([
    world.signUp({ name: 'Kemi Adebayo', tier: 2 }),
    world.signUp({ name: 'Amaka Obi', balanceKobo: naira(50_000) }),
  ]);
  const shop = await seller.call(routes.saveShop, { name: 'Kemi Fabrics' });
  const item = await seller.call(routes.createItem, { title: 'Adire', priceKobo, stock });

  const request = (details: Partial<NewOrder> = {}) => ({
    clientId: randomUUID(),
    shopId: shop.id,
    lines: [{ itemId: item.id, qty: 1 }],
    ...details,
  });
  const order = (details?: Partial<NewOrder>, by = buyer) =>
    by.call(routes.placeOrder, request(details));
  const read = ({ id }: Order) => seller.call(routes.getOrder, { id });

  return {
    seller,
    buyer,
    shop,
    item,
    request,
    order,
    read,
    async paidOrder(details?: Partial<NewOrder>, by = buyer) {
      const placed = await order(details, by);
      await by.pay(paying(placed));
      return read(placed);
    },
    refunding: ({ id }: Order) => ({ id, pin: seller.pin, idempotencyKey: randomUUID() }),
    async reverse(paymentId: string | null) {
      const { providerRef } = await seller.call(routes.getPayment, { id: paymentId! });
      await world.settle();
      await world.console('POST', '/bank/reverse', { reference: providerRef });
      await world.settle();
    },
    stock: async () => (await seller.call(routes.getItem, { id: item.id })).stock,
    completed: async () => (await seller.call(routes.getMyShop)).completedOrders,
    async balances() {
      await world.settle();
      return { buyer: (await buyer.balance()) / 100, seller: (await seller.balance()) / 100 };
    },
  };
}

import { randomUUID } from 'node:crypto';
import { isPaidFor, naira, type Order, routes } from '@zagaye/contract';
import type { ScenarioContext, Shop, User } from '../context';
import { payOrder, refundOrder } from '../payments';

const ACTIVE_ITEMS_PER_SHOP = 2;
const RECENT_ORDER_COUNT = 25;
// Odd amounts exercise fee rounding. The tier 2 price is above the fee cap and the tier 1 limit.
const TIER_1_PRICES_KOBO = [naira(50), 33_333, 199_999, 850_001, naira(10_000)];
const TIER_2_PRICES_KOBO = [...TIER_1_PRICES_KOBO, naira(150_000)];

/** Returns the id of an item in stock. A sold-out item is replaced by a new one. */
export async function findOrCreateItem({ random, journal }: ScenarioContext, shop: Shop) {
  const { seller, activeItemIds } = shop;
  const index = random.nextInt(0, Math.min(activeItemIds.length, ACTIVE_ITEMS_PER_SHOP - 1));
  const id = activeItemIds[index];
  if (id && (await seller.callOrThrow(routes.getItem, { id })).stock > 0) return id;

  const initialStock = random.nextInt(1, 6);
  const item = await seller.callOrThrow(routes.createItem, {
    clientId: randomUUID(),
    title: 'Adire',
    priceKobo: random.pickOne(seller.tier === 2 ? TIER_2_PRICES_KOBO : TIER_1_PRICES_KOBO),
    stock: initialStock,
  });
  journal.items.push({ id: item.id, initialStock });
  activeItemIds[index] = item.id;
  return item.id;
}

function cancelUnpaidOrder({ random, getUser }: ScenarioContext, order: Order) {
  const user = getUser(random.pickOne([order.buyerId, order.sellerId]));
  return user.runOperation('cancel order', routes.cancelOrder, { id: order.id });
}

/** Some orders are paid under two keys concurrently, or cancelled during payment. */
async function placeAndPayOrder(
  context: ScenarioContext,
  buyer: User,
  shopId: string,
  itemIds: string[],
) {
  const { random, journal } = context;
  const order = await buyer.runOperation('place order', routes.placeOrder, {
    clientId: randomUUID(),
    shopId,
    lines: itemIds.map((itemId) => ({ itemId, qty: random.pickOne([1, 1, 1, 2]) })),
  });
  if (!order) return;
  journal.orders.push(order);
  await Promise.all([
    random.nextBoolean(0.9) && payOrder(context, order),
    random.nextBoolean(0.15) && payOrder(context, order),
    random.nextBoolean(0.1) && cancelUnpaidOrder(context, order),
  ]);
}

/** Up to three buyers order the same low-stock items concurrently. */
export async function placeCompetingOrders(context: ScenarioContext) {
  const { random, shops, users } = context;
  const shop = random.pickOne(shops);
  const itemIds = [await findOrCreateItem(context, shop), await findOrCreateItem(context, shop)];
  const candidates = users.filter((user) => user !== shop.seller);
  await Promise.all(
    random.pickMany(candidates, random.nextInt(1, 3)).map((buyer) => {
      const lineCount = random.pickOne([1, 1, 2]);
      return placeAndPayOrder(context, buyer, shop.id, random.pickMany(itemIds, lineCount));
    }),
  );
}

/** The bank may reverse the payment during or after the refund, and may reverse the refund. */
async function refundWithReversals(context: ScenarioContext, order: Order) {
  const { random, bank } = context;
  const buyer = context.getUser(order.buyerId);
  const payment = await buyer.callOrThrow(routes.getPayment, { id: order.paymentId! });
  const [refund] = await Promise.all([
    refundOrder(context, order),
    random.nextBoolean(0.15) && refundOrder(context, order),
    random.nextBoolean(0.1) && bank.reverseMovement(payment.providerRef),
  ]);
  await Promise.all([
    random.nextBoolean(0.25) && bank.reverseMovement(payment.providerRef),
    random.nextBoolean(0.2) && refund && bank.reverseMovement(refund.providerRef),
  ]);
}

/** The buyer and the seller act concurrently on a recent order. */
export async function advanceOrder(context: ScenarioContext) {
  const { random, journal, getUser } = context;
  const recentOrders = journal.orders.slice(-RECENT_ORDER_COUNT);
  if (recentOrders.length === 0) return;
  const { id, buyerId, sellerId } = random.pickOne(recentOrders);
  const buyer = getUser(buyerId);
  const seller = getUser(sellerId);
  const order = await buyer.callOrThrow(routes.getOrder, { id });

  if (order.state === 'pending') {
    await Promise.all([
      random.nextBoolean(0.7) && payOrder(context, order),
      random.nextBoolean(0.4) && cancelUnpaidOrder(context, order),
    ]);
  } else if (isPaidFor(order)) {
    await Promise.all([
      random.nextBoolean(0.5) && seller.runOperation('ship order', routes.shipOrder, { id }),
      random.nextBoolean(0.3) && buyer.runOperation('confirm order', routes.confirmOrder, { id }),
      random.nextBoolean(0.5) && refundWithReversals(context, order),
    ]);
  }
}

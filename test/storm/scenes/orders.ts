import { randomUUID } from 'node:crypto';
import { isPaidFor, naira, type Order, routes } from '@zagaye/contract';
import type { Dice } from '../dice';
import { payOrder, refundOrder } from '../paying';
import type { Person, Stall, Town } from '../town';

const ITEMS_ON_SALE = 2;
const RECENT_ORDERS = 25;
// Odd kobo for the fee's rounding, and one price past both the fee's cap and the first tier.
const PRICES_KOBO = [naira(50), 33_333, 199_999, 850_001, naira(10_000), naira(150_000)];

/** An item of this stall with stock left, which is a new one if need be. */
export async function itemInStock(town: Town, dice: Dice, { seller, onSale }: Stall) {
  const place = dice.between(0, Math.min(onSale.length, ITEMS_ON_SALE - 1));
  const id = onSale[place];
  if (id && (await seller.read(routes.getItem, { id })).stock > 0) return id;

  const stock = dice.between(1, 6);
  const item = await seller.read(routes.createItem, {
    clientId: randomUUID(),
    title: 'Adire',
    priceKobo: dice.pick(seller.tier === 2 ? PRICES_KOBO : PRICES_KOBO.slice(0, -1)),
    stock,
  });
  town.openingStock.set(item.id, stock);
  return (onSale[place] = item.id);
}

function cancelUnpaid(town: Town, dice: Dice, { id, buyerId, sellerId }: Order) {
  return town
    .person(dice.pick([buyerId, sellerId]))
    .act('cancel order', routes.cancelOrder, { id });
}

async function buy(town: Town, dice: Dice, buyer: Person, shopId: string, itemIds: string[]) {
  const order = await buyer.act('place order', routes.placeOrder, {
    clientId: randomUUID(),
    shopId,
    lines: itemIds.map((itemId) => ({ itemId, qty: dice.pick([1, 1, 1, 2]) })),
  });
  if (!order) return;
  town.journal.orders.push(order);
  await Promise.all([
    dice.chance(0.9) && payOrder(town, dice, 'pay order', order),
    dice.chance(0.15) && payOrder(town, dice, 'pay order', order),
    dice.chance(0.1) && cancelUnpaid(town, dice, order),
  ]);
}

/** Buyers race for the same few units. Some pay twice under two keys, or cancel as they pay. */
export async function shop(town: Town, dice: Dice) {
  const stall = dice.pick(town.stalls);
  const itemIds = [await itemInStock(town, dice, stall), await itemInStock(town, dice, stall)];
  const customers = town.people.filter((person) => person !== stall.seller);
  const basket = () => dice.several(itemIds, dice.pick([1, 1, 2]));
  await Promise.all(
    dice
      .several(customers, dice.between(1, 3))
      .map((buyer) => buy(town, dice, buyer, stall.shopId, basket())),
  );
}

/** A refund, with the bank taking back the payment, the refund or both, during it or after. */
async function refundAmidReversals(town: Town, dice: Dice, order: Order) {
  const paid = await town.person(order.buyerId).read(routes.getPayment, { id: order.paymentId! });
  const [refund] = await Promise.all([
    refundOrder(town, dice, order),
    dice.chance(0.15) && refundOrder(town, dice, order),
    dice.chance(0.1) && town.bank.reverse(paid.providerRef),
  ]);
  await Promise.all([
    dice.chance(0.25) && town.bank.reverse(paid.providerRef),
    dice.chance(0.2) && refund && town.bank.reverse(refund.providerRef),
  ]);
}

/** Both sides act on a recent order at once. */
export async function handleOrder(town: Town, dice: Dice) {
  const recent = town.journal.orders.slice(-RECENT_ORDERS);
  if (recent.length === 0) return;
  const { id, buyerId, sellerId } = dice.pick(recent);
  const [buyer, seller] = [town.person(buyerId), town.person(sellerId)];
  const order = await buyer.read(routes.getOrder, { id });

  if (order.state === 'pending') {
    await Promise.all([
      dice.chance(0.7) && payOrder(town, dice, 'pay order', order),
      dice.chance(0.4) && cancelUnpaid(town, dice, order),
    ]);
  } else if (isPaidFor(order)) {
    await Promise.all([
      dice.chance(0.5) && seller.act('ship order', routes.shipOrder, { id }),
      dice.chance(0.3) && buyer.act('confirm order', routes.confirmOrder, { id }),
      dice.chance(0.5) && refundAmidReversals(town, dice, order),
    ]);
  }
}

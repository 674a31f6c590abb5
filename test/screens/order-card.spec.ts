import { randomUUID } from 'node:crypto';
import { naira, type Order, routes } from '@zagaye/contract';
import type { Member } from '../../dev/server/client/member';
import type { Phones } from '../e2e/support/phones';
import { DAYS, paying, YABA } from '../server/orders/stall';
import type { World } from '../support/server/world';
import { captureOffline, captureScreen, expect, shown, test } from './support';
import { createBoundaryShop } from './support/boundary-shop';
import { placeSampleOrder } from './support/orders';

const BANK_DELAY_SECONDS = 120;

const createBuyer = (world: World) =>
  world.signUp({ name: 'Yetunde Ojo', balanceKobo: naira(50_000) });

/** Returns a function that captures the card of `order` for both parties once it shows `expectedText`. */
function createCardCapturer(
  phones: Phones,
  order: Order,
  parties: { buyer: Member; seller: Member },
) {
  return async (state: string, expectedText: string | RegExp) => {
    for (const [party, member] of Object.entries(parties)) {
      const page = await phones.open(member, { path: `/chats/${order.conversationId}` });
      const card = page.getByRole('group', { name: `Order #${order.number}`, exact: true });
      await expect(card).toContainText(expectedText);
      await captureScreen(page, `order-card/${state}-${party}`);
      await page.close();
    }
  };
}

async function reversePayment(world: World, member: Member, paymentId: string) {
  const { providerRef } = await member.call(routes.getPayment, { id: paymentId });
  await world.settle();
  await world.console('POST', '/bank/reverse', { reference: providerRef });
  await world.settle();
}

test('a delivery, from ordered to completed', async ({ world, cast: { kemi: seller }, phones }) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(buyer, seller, { deliverTo: YABA });
  const { id } = order;
  const captureCards = createCardCapturer(phones, order, { buyer, seller });

  await captureCards('delivery-unpriced', 'Not set yet');
  const priced = await seller.call(routes.priceDelivery, { id, deliveryKobo: naira(1_500) });
  await captureCards('delivery-priced', '₦11,500');
  await buyer.pay(paying(priced));
  await seller.call(routes.shipOrder, { id, note: 'Sunday is bringing it on his okada' });
  await captureCards('shipped', 'okada');
  await buyer.call(routes.confirmOrder, { id });
  await captureCards('completed', 'Completed');
});

test('a payment that fails, succeeds and is reversed', async ({
  world,
  cast: { kemi: seller },
  phones,
}) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(buyer, seller);
  const captureCards = createCardCapturer(phones, order, { buyer, seller });

  await captureCards('unpaid', 'Awaiting payment');
  await world.faults('pending_decline');
  await buyer.pay(paying(order));
  await captureCards('processing', 'Processing');
  await world.advance(BANK_DELAY_SECONDS);
  await captureCards('payment-failed', /go through/);
  const payment = await buyer.pay(paying(order));
  await captureCards('paid', /Confirm receipt|Mark as shipped/);
  await reversePayment(world, buyer, payment.id);
  await captureCards('payment-reversed', 'The bank reversed the payment');
});

test('a refund, from asked to reversed', async ({ world, cast: { kemi: seller }, phones }) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(buyer, seller);
  const { id } = order;
  const captureCards = createCardCapturer(phones, order, { buyer, seller });
  const refundOrder = () =>
    seller.call(routes.cancelOrder, { id, pin: seller.pin, idempotencyKey: randomUUID() });
  await buyer.pay(paying(order));

  await buyer.call(routes.askRefund, { id, reason: 'The party has been called off' });
  await captureCards('refund-asked', 'called off');
  await seller.call(routes.declineRefund, { id });
  await captureCards('refund-declined', 'declined the refund');
  await world.faults('pending_decline');
  await refundOrder();
  await captureCards('refunding', 'Refunding');
  await world.advance(BANK_DELAY_SECONDS);
  await captureCards('refund-failed', /refund failed/);
  const { refundId } = await refundOrder();
  await captureCards('refunded', 'Refunded');
  await reversePayment(world, seller, refundId!);
  await captureCards('refund-reversed', 'The bank reversed the refund');
});

test('an order made by the seller, then cancelled', async ({
  world,
  cast: { kemi: seller },
  phones,
}) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(seller, seller, { buyerId: buyer.id });
  const captureCards = createCardCapturer(phones, order, { buyer, seller });

  await captureCards('made-by-seller', 'Awaiting payment');
  await buyer.call(routes.cancelOrder, { id: order.id });
  await captureCards('cancelled', 'No money moved');
});

test('the longest names and the largest amounts', async ({ world, phones }) => {
  const { buyer, seller, item } = await createBoundaryShop(world);
  const lines = Array.from({ length: 5 }, () => ({ itemId: item.id, qty: 1 }));
  const order = await placeSampleOrder(buyer, seller, { lines });
  await createCardCapturer(phones, order, { buyer, seller })('boundary', '₦25,000,000');
});

test('offline and failing', async ({ world, cast, phones }) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(buyer, cast.kemi);
  const page = await phones.open(buyer, { path: 'about:blank' });
  await page.route(`**/orders/${order.id}`, (route) => route.fulfill({ status: 503 }));
  await page.goto(`/chats/${order.conversationId}`);
  await expect(shown(page, 'This order did not load')).toBeVisible();
  await captureScreen(page, 'order-card/failing');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'Pay ₦10,000')).toBeVisible();
  await captureOffline(page, 'order-card/offline');
});

test('an order that is not paid in time', async ({ world, cast: { kemi: seller }, phones }) => {
  const buyer = await createBuyer(world);
  const order = await placeSampleOrder(buyer, seller);
  await world.advance(2 * DAYS);
  await createCardCapturer(phones, order, { buyer, seller })('expired', /paid in time/);
});

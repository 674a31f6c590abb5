import { fireEvent, screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { OrderCard } from '@/components/orders';
import { createPhone, pass, renderApp, renderPart, renderScreen } from '../../support/app';
import { anOrder, buyer, paid, press, seller } from './samples';

async function showCard(user, order) {
  const phone = createPhone(user);
  phone.api.reply(routes.getOrder, order);
  await renderPart(phone, <OrderCard orderId={order.id} />);
  return phone;
}

async function startRefund() {
  const order = paid(anOrder());
  const phone = createPhone(seller);
  phone.api.reply(routes.getOrder, order);
  const { navigation } = await renderScreen(phone, 'Order', { orderId: order.id });
  await press('Cancel and refund');
  return { order, phone, navigation };
}

async function enterPin() {
  for (const digit of '2580') await press(digit);
}

test("the seller's card follows events without fetching again, and ignores a late one", async () => {
  const order = anOrder();
  const phone = await showCard(seller, order);
  expect(screen.queryByText('You received')).toBeNull();

  await phone.receive('order:update', paid(order));
  await phone.receive('order:update', { ...order, version: 2, processing: 'payment' });

  expect(screen.getByText('You received')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as shipped' })).toBeEnabled();
  expect(phone.api.callsTo(routes.getOrder)).toHaveLength(1);
});

test("after a failed refund, the seller's card offers the refund again and not shipping", async () => {
  const order = paid(anOrder());
  await showCard(seller, { ...order, timeline: [{ event: 'refund_failed', at: order.createdAt }] });

  expect(screen.getByRole('button', { name: 'Refund ₦10,000' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Mark as shipped' })).toBeNull();
});

test('a slow reply does not undo the event that overtook it', async () => {
  const order = anOrder();
  const phone = createPhone(buyer);
  phone.api.reply(routes.getOrder, order);
  phone.api.delay(routes.getOrder, 5_000);
  await renderPart(phone, <OrderCard orderId={order.id} />);
  await phone.receive('order:update', paid(order));
  await pass(6_000);

  expect(screen.getByRole('button', { name: 'Confirm receipt' })).toBeOnTheScreen();
});

test('while her payment is processing, the buyer is reassured and cannot pay again', async () => {
  await showCard(buyer, anOrder({ processing: 'payment' }));
  expect(screen.getByText(/Your money is safe/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay ₦10,000' })).toBeNull();
});

test('an order seen before opens offline after a restart, with Pay turned off', async () => {
  const order = anOrder();
  const phone = await showCard(buyer, order);
  await phone.storedValues();
  await phone.setOnline(false);
  await renderApp(phone, `orders/${order.id}`);
  expect(screen.getByRole('button', { name: 'Pay ₦10,000' })).toBeDisabled();
});

test('a shipping note survives a time-out, and closing asks before it is lost', async () => {
  const phone = await showCard(seller, paid(anOrder()));
  phone.api.timeOut(routes.shipOrder);
  await press('Mark as shipped');
  fireEvent.changeText(screen.getByLabelText(/Note for the buyer/), 'With Sunday');
  await press('Mark as shipped');
  await pass(15_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('With Sunday')).toBeOnTheScreen();
});

test('a refund that timed out is sent again under the same key', async () => {
  const { order, phone } = await startRefund();
  phone.api.timeOut(routes.cancelOrder);
  await enterPin();
  await pass(15_000);
  phone.api.reply(routes.cancelOrder, { ...order, version: 5, state: 'refunded' });
  await enterPin();

  const [first, second] = phone.api.callsTo(routes.cancelOrder);
  expect(second).toEqual({ id: order.id, pin: '2580', idempotencyKey: first.idempotencyKey });
  expect(screen.getByText('The buyer got all ₦10,000 back.')).toBeOnTheScreen();
});

test('a seller who cannot cover a refund is led to add the shortfall', async () => {
  const { phone, navigation } = await startRefund();
  const shortfallKobo = naira(850);
  phone.api.refuse(routes.cancelOrder, {
    code: 'insufficient_funds',
    message: 'Too low',
    shortfallKobo,
  });
  await enterPin();
  await press('Add money');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddMoney',
    params: { shortfallKobo },
  });
});

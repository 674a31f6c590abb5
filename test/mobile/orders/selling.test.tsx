import { screen } from '@testing-library/react-native';
import { lagosDay, naira, routes } from '@zagaye/contract';
import { SellingPane } from '@/components/orders';
import { periodAfter, periodAround, periodBefore } from '@/components/takings/periods';
import { createPhone, onePage, pass, renderPart } from '../../support/app';
import { anOrder, paid, seller, shop } from './samples';

const NONE = {
  pending: 0,
  paid: 0,
  shipped: 0,
  completed: 0,
  cancelled: 0,
  refunded: 0,
  refund_asked: 0,
};

function takings(count: number) {
  const day = lagosDay(new Date());
  const figures = {
    count,
    grossKobo: count * naira(10_000),
    feeKobo: count * naira(150),
    refundedKobo: 0,
    netKobo: count * naira(9_850),
  };
  return { ...figures, from: day, to: day, days: [{ ...figures, day }], bestSellers: [] };
}

function sellersPhone() {
  const phone = createPhone(seller);
  phone.api.reply(routes.getMyShop, shop);
  phone.api.reply(routes.countOrders, NONE);
  phone.api.reply(routes.getSalesSummary, takings(0));
  return phone;
}

test('To ship gains a paid order and loses a shipped one, with its count', async () => {
  const phone = sellersPhone();
  const order = anOrder();
  phone.api.reply(routes.listOrders, onePage());
  await renderPart(phone, <SellingPane />);
  await phone.receive('order:update', order);
  expect(screen.getByText('Nothing to ship')).toBeOnTheScreen();

  phone.api.reply(routes.countOrders, { ...NONE, paid: 1, completed: 100 });
  phone.api.reply(routes.getSalesSummary, takings(1));
  await phone.receive('order:update', paid(order));
  expect(screen.getByText('1 sale · ₦150 in fees')).toBeOnTheScreen();
  expect(screen.getByText('#148 · 1 item · Pickup')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'To ship · 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Completed · 99+' })).toBeOnTheScreen();

  await phone.receive('order:update', { ...paid(order), version: 4, state: 'shipped' });
  await phone.receive('order:update', paid(order));
  expect(screen.getByText('Nothing to ship')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.listOrders)).toHaveLength(1);
});

test('an order paid while the list is on its way is not missed', async () => {
  const phone = sellersPhone();
  const order = paid(anOrder());
  const replies = [onePage(), onePage(order)];
  phone.api.reply(routes.listOrders, () => replies.shift());
  phone.api.delay(routes.listOrders, 3_000);
  await renderPart(phone, <SellingPane />);
  await phone.receive('order:update', order);
  await pass(7_000);
  expect(screen.getByText('Amaka Obi')).toBeOnTheScreen();
});

test('periods step by whole days, weeks and calendar months', () => {
  const march = periodAround('month', '2028-03-31');
  expect(periodBefore(march)).toMatchObject({ from: '2028-02-01', to: '2028-02-29' });
  expect(periodBefore(periodAround('week', '2027-01-04'))).toMatchObject({
    from: '2026-12-22',
    to: '2026-12-28',
  });
  for (const span of ['day', 'week', 'month'] as const) {
    const period = periodAround(span, '2027-01-01');
    expect(periodAfter(periodBefore(period))).toEqual(period);
  }
});

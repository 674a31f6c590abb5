import { fireEvent, screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { createPhone, onePage, pass, renderApp } from '../../support/app';
import { buildTransfer, buildWallet } from './fixtures';

async function openWallet({ historyDelayMs = 0 } = {}) {
  const phone = createPhone();
  const listedPayment = buildTransfer(phone.user.id, { toLabel: 'Bola' });
  const newPayment = buildTransfer(phone.user.id, {
    toLabel: 'Chidi',
    createdAt: '2027-01-04T09:30:00.000Z',
  });
  phone.api.reply(routes.getWallet, buildWallet());
  phone.api.reply(routes.listPayments, onePage(listedPayment));
  phone.api.delay(routes.listPayments, historyDelayMs);
  await renderApp(phone, 'wallet');
  return { phone, listedPayment, newPayment };
}

test('a new payment tops the history without a request for the list', async () => {
  const { phone, newPayment } = await openWallet();

  await phone.receive('payment:update', newPayment);

  expect(screen.getAllByText(/Bola|Chidi/)[0]).toHaveTextContent(/Chidi/);
  expect(phone.api.callsTo(routes.listPayments)).toHaveLength(1);
});

test('a new payment refetches the balance', async () => {
  const { phone, newPayment } = await openWallet();
  phone.api.reply(routes.getWallet, buildWallet({ balanceKobo: naira(7_500) }));

  await phone.receive('payment:update', newPayment);

  expect(await screen.findByText('₦7,500')).toBeOnTheScreen();
});

test('a payment that arrives while the history loads refetches it', async () => {
  const { phone, newPayment } = await openWallet({ historyDelayMs: 5_000 });

  await phone.receive('payment:update', newPayment);
  await pass(5_000);

  expect(phone.api.callsTo(routes.listPayments)).toHaveLength(2);
});

test('a late event does not return a listed payment to processing', async () => {
  const { phone, listedPayment } = await openWallet();

  await phone.receive('payment:update', { ...listedPayment, state: 'processing' });

  expect(screen.queryByText(/processing/i)).toBeNull();
});

test('a receipt is drawn from its row before its request returns', async () => {
  await openWallet();

  fireEvent.press(screen.getByText(/Bola/));

  expect(await screen.findByText('ABCD-1234-ABCD-1234')).toBeOnTheScreen();
});

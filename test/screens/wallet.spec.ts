import { naira, routes } from '@zagaye/contract';
import { confirmTransfer } from '../e2e/wallet-steps';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  enterPin,
  expect,
  getButton,
  shown,
  test,
} from './support';

const LONG_NAME = 'Oluwadamilola Chukwuemeka Abdulrahman Adéyẹmí-Okonkwo Balogun'.slice(0, 60);
const WRONG_PIN = '1111';

async function openPaymentConfirm(world, phones, amount = '2,500') {
  const payer = await world.signUp({ name: 'Ada Obi', balanceKobo: naira(10_000) });
  const receiver = await world.signUp({ name: LONG_NAME, legalName: LONG_NAME.toUpperCase() });
  const page = await phones.open(payer, { path: '/wallet' });
  await confirmTransfer(page, receiver, amount);
  await expect(shown(page, 'Confirm payment')).toBeVisible();
  return { payer, page };
}

test('wallet', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/wallet' });
  await expect(shown(page, 'Recent')).toBeAttached();
  await captureScreen(page, 'wallet/home');
  await captureOffline(page, 'wallet/home-offline');
});

test('wallet before verification', async ({ cast, phones }) => {
  const page = await phones.open(cast.sade, { path: '/wallet' });
  await expect(shown(page, 'Verify to open your account')).toBeVisible();
  await captureScreen(page, 'wallet/home-unverified');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'wallet/send-unverified');
});

test('wallet with held money', async ({ world, phones }) => {
  const member = await world.signUp({ name: LONG_NAME, balanceKobo: naira(5_300_000) });
  const page = await phones.open(member, { path: '/wallet' });
  await expect(shown(page, '₦5,000,000 held')).toBeVisible();
  await captureScreen(page, 'wallet/home-held');
});

test('wallet fails to load', ({ cast, phones }) =>
  captureFailing(phones, cast.amaka, '/wallet', 'wallet/home-failing'));

test('add money', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/wallet' });
  await getButton(page, 'Add money').click();
  await captureScreen(page, 'wallet/add-money');
});

test('send', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/wallet' });
  await getButton(page, 'Send').click();
  await expect(getButton(page, /^Hauwa Bello/)).toBeVisible();
  await captureScreen(page, 'wallet/send-recipient');
  await getButton(page, /^Hauwa Bello/).click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'wallet/send-invalid');
  await page.getByLabel('Amount').fill('2,500');
  await captureOffline(page, 'wallet/send-offline');
});

test('withdraw', async ({ cast, phones }) => {
  const page = await phones.open(cast.kemi, { path: '/wallet' });
  await getButton(page, 'Withdraw').click();
  await captureScreen(page, 'wallet/withdraw');
  await getButton(page, 'Choose a bank').click();
  await expect(getButton(page, 'GTBank')).toBeAttached();
  await captureScreen(page, 'wallet/withdraw-banks');
});

test('transactions', async ({ cast, phones }) => {
  const page = await phones.open(cast.kemi, { path: '/transactions' });
  await expect(getButton(page, /\+₦/).first()).toBeVisible();
  await captureScreen(page, 'wallet/transactions');
  await captureOffline(page, 'wallet/transactions-offline');
});

test('no transactions', async ({ cast, phones }) => {
  const page = await phones.open(cast.sade, { path: '/transactions' });
  await expect(shown(page, 'No transactions yet')).toBeVisible();
  await captureScreen(page, 'wallet/transactions-empty');
});

test('transactions fail to load', ({ cast, phones }) =>
  captureFailing(phones, cast.amaka, '/transactions', 'wallet/transactions-failing'));

test("a seller's receipt", async ({ cast, phones }) => {
  const { items } = await cast.kemi.call(routes.listPayments, { purpose: 'order' });
  const path = `/payments/${items.find(({ toUserId }) => toUserId === cast.kemi.id).id}`;
  const page = await phones.open(cast.kemi, { path });
  await expect(getButton(page, 'Share receipt')).toBeVisible();
  await captureScreen(page, 'wallet/receipt-sale');
  await captureFailing(phones, cast.kemi, path, 'wallet/receipt-failing');
});

test('payment confirm', async ({ world, phones }) => {
  const { page } = await openPaymentConfirm(world, phones);
  await expect(page.getByRole('group', { name: 'PIN pad' })).toBeVisible();
  await captureScreen(page, 'wallet/confirm');
});

test('payment confirm with wrong PINs', async ({ world, phones }) => {
  const { page } = await openPaymentConfirm(world, phones);
  for (const triesLeft of [4, 3, 2, 1]) {
    await enterPin(page, WRONG_PIN);
    await expect(shown(page, new RegExp(`Wrong PIN. ${triesLeft}`))).toBeVisible();
  }
  await captureScreen(page, 'wallet/confirm-wrong-pin');
  await enterPin(page, WRONG_PIN);
  await expect(shown(page, /locked for 30 minutes/)).toBeVisible();
  await captureScreen(page, 'wallet/confirm-locked');
});

for (const [refusal, amount] of [
  ['insufficient-funds', '12,000'],
  ['over-limit', '5,000,000'],
]) {
  test(`payment confirm, ${refusal}`, async ({ world, phones }) => {
    const { page } = await openPaymentConfirm(world, phones, amount);
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `wallet/confirm-${refusal}`);
  });
}

for (const [bankFault, state] of [
  ['none', 'successful'],
  ['decline', 'failed'],
  ['pending', 'processing'],
]) {
  test(`receipt, ${state}`, async ({ world, phones }) => {
    const { payer, page } = await openPaymentConfirm(world, phones);
    await world.faults(bankFault);
    await enterPin(page, payer.pin);
    await expect(shown(page, `Payment ${state}`)).toBeVisible();
    await captureScreen(page, `wallet/receipt-${state}`);
  });
}

test('a payment request that gets no response', async ({ world, phones }) => {
  const { payer, page } = await openPaymentConfirm(world, phones);
  await page.route('**/payments', (route) => route.abort());
  await enterPin(page, payer.pin);
  await expect(shown(page, 'Payment processing')).toBeVisible();
  await captureScreen(page, 'wallet/confirm-retrying');
  await page.reload();
  await expect(shown(page, 'Finish your payment?')).toBeVisible();
  await captureScreen(page, 'wallet/unfinished-payment');
});

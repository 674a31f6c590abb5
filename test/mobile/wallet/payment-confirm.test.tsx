import { screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { createPhone, enterPin, pass, pressButton, renderScreen } from '../../support/app';
import { buildQuote, buildTransfer, TRANSFER_REQUEST } from './fixtures';

const PIN = '7391';
const TIMEOUT_AND_RETRY_MS = 19_000;

async function openPaymentConfirm(quote = buildQuote()) {
  const phone = createPhone();
  phone.api.reply(routes.quotePayment, quote);
  const { navigation } = await renderScreen(phone, 'PaymentConfirm', { request: TRANSFER_REQUEST });
  return { phone, navigation };
}

const listIdempotencyKeys = (phone) =>
  phone.api.callsTo(routes.pay).map((request) => request.idempotencyKey);

test('a request that times out is retried with the same idempotency key', async () => {
  const { phone } = await openPaymentConfirm();
  phone.api.timeOut(routes.pay);

  await enterPin(PIN);
  await pass(TIMEOUT_AND_RETRY_MS);

  const [firstKey] = listIdempotencyKeys(phone);
  expect(listIdempotencyKeys(phone)).toEqual([firstKey, firstKey]);
});

test('a timeout is shown as processing, not as a failure', async () => {
  const { phone } = await openPaymentConfirm();
  phone.api.timeOut(routes.pay);

  await enterPin(PIN);
  await pass(TIMEOUT_AND_RETRY_MS);

  expect(screen.getByText('Payment processing')).toBeOnTheScreen();
});

test('a payment in flight persists its idempotency key but not its PIN', async () => {
  const { phone } = await openPaymentConfirm();

  await enterPin(PIN);

  const storedText = (await phone.storedValues()).join();
  expect(storedText).toContain(listIdempotencyKeys(phone)[0]);
  expect(storedText).not.toMatch(new RegExp(`"${PIN}\\\\*"`));
});

test('"Try again" after a failed payment uses a new idempotency key', async () => {
  const { phone } = await openPaymentConfirm();
  phone.api.reply(routes.pay, buildTransfer(phone.user.id, { state: 'failed' }));

  await enterPin(PIN);
  await pressButton('Try again');
  await enterPin(PIN);

  expect(new Set(listIdempotencyKeys(phone)).size).toBe(2);
});

test('a processing receipt updates on payment:update', async () => {
  const { phone } = await openPaymentConfirm();
  const transfer = buildTransfer(phone.user.id);
  phone.api.reply(routes.pay, { ...transfer, state: 'processing' });
  await enterPin(PIN);
  expect(screen.getByText('Payment processing')).toBeOnTheScreen();

  await phone.receive('payment:update', transfer);

  expect(screen.getByText('Payment successful')).toBeOnTheScreen();
});

test('an out-of-order processing event does not overwrite a final state', async () => {
  const { phone } = await openPaymentConfirm();
  const transfer = buildTransfer(phone.user.id);
  phone.api.reply(routes.pay, transfer);
  await enterPin(PIN);

  await phone.receive('payment:update', { ...transfer, state: 'processing' });

  expect(screen.getByText('Payment successful')).toBeOnTheScreen();
});

test('a PIN entered offline is not sent after reconnecting', async () => {
  const { phone } = await openPaymentConfirm();
  await phone.setOnline(false);

  await enterPin(PIN);
  await phone.setOnline(true);
  await pass(TIMEOUT_AND_RETRY_MS);

  expect(phone.api.callsTo(routes.pay)).toEqual([]);
});

test('insufficient funds opens Add money with the shortfall', async () => {
  const shortfallKobo = naira(500);
  const { navigation } = await openPaymentConfirm(
    buildQuote({
      obstacle: { code: 'insufficient_funds', message: 'You need ₦500 more.', shortfallKobo },
    }),
  );

  await pressButton('Add money');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddMoney',
    params: { shortfallKobo },
  });
});

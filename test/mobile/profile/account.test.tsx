import { screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import {
  createPhone,
  enterPin,
  pass,
  pressButton,
  renderApp,
  renderScreen,
  typeText,
} from '../../support/app';

test('reasons that arise while the PIN is typed are all listed, and nothing is deleted', async () => {
  const phone = createPhone();
  const reasons = ['Your wallet still has ₦100.', 'You have an open order.'];
  phone.api.reply(routes.getDeletionBlockers, { reasons: [] });
  await renderScreen(phone, 'DeleteAccount');
  await pressButton('Delete my account');

  phone.api.reply(routes.getDeletionBlockers, { reasons });
  phone.api.refuse(routes.deleteMe, { code: 'deletion_blocked', message: 'Not yet.', reasons });
  await enterPin('2580');
  for (const reason of reasons) expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('a PIN change with no answer says that either PIN may be the right one', async () => {
  const phone = createPhone();
  phone.api.reply(routes.unlock, phone.user);
  phone.api.timeOut(routes.setPin);
  await renderScreen(phone, 'ChangePin');
  for (const pin of ['2580', '9731', '9731']) await enterPin(pin);
  await pass(15_000);

  expect(phone.api.callsTo(routes.setPin)).toEqual([{ currentPin: '2580', pin: '9731' }]);
  expect(screen.getByText(/If your old PIN is refused, use the new one/)).toBeOnTheScreen();
});

test('an unverified user replaces a forgotten PIN with a code alone', async () => {
  const phone = createPhone();
  const paymentsPausedUntil = new Date(Date.now() + 86_400_000).toISOString();
  phone.api.reply(routes.requestPinReset, { sentBy: 'sms', needsIdentity: false });
  phone.api.reply(routes.resetPin, { ...phone.user, paymentsPausedUntil });
  await renderApp(phone, 'profile');
  await pressButton(/Change PIN/);
  await pressButton('Forgot PIN?');
  await enterPin('9731');
  await enterPin('9731');
  await typeText('6-digit code', '123456');

  expect(phone.api.callsTo(routes.resetPin)).toEqual([{ code: '123456', pin: '9731' }]);
  expect(await screen.findByText('Payments are paused')).toBeOnTheScreen();
});

test('the page of fees and limits gives the figures of the rules', async () => {
  await renderScreen(createPhone(), 'FeesAndLimits');
  for (const figure of ['1.5%', 'Up to ₦50', '₦50,000', '₦1,000,000', '₦5,000,000']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
  expect(screen.getByText(/never more than ₦2,000.*you receive ₦9,850/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import {
  aUser,
  createPhone,
  enterPin,
  pass,
  pressButton,
  renderApp,
  typeText,
} from '../../support/app';

const NUMBER = '+2348031234567';

async function reachCodeStep() {
  const phone = createPhone(null);
  phone.api.reply(routes.requestCode);
  await renderApp(phone);
  await typeText('Phone number', '+234 (0) 803 123 4567');
  await pressButton('Send code');
  return phone;
}

test('a slow request shows a spinner, then offers to try again with the number kept', async () => {
  const phone = createPhone(null);
  phone.api.timeOut(routes.requestCode);
  await renderApp(phone);
  await typeText('Phone number', '0803 123 4567');
  await pressButton('Send code');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();

  await pass(15_000);
  phone.api.reply(routes.requestCode);
  await pressButton('Try again');
  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.requestCode)).toEqual([{ phone: NUMBER }, { phone: NUMBER }]);
});

test('a wrong code is shown inline, and a new one can be asked for after 30 seconds', async () => {
  const phone = await reachCodeStep();
  phone.api.refuse(routes.verifyCode, {
    code: 'wrong_code',
    message: 'That code has expired.',
    field: 'code',
  });
  await typeText('6-digit code', '123 456');
  expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
  expect(phone.api.callsTo(routes.verifyCode)).toEqual([
    { phone: NUMBER, code: '123456', clientId: expect.any(String) },
  ]);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await pass(30_000);
  await pressButton('Send a new code');
  expect(phone.api.callsTo(routes.requestCode)).toHaveLength(2);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(screen.queryByText(/has expired|has 6 digits/)).toBeNull();
});

test('sign-up resumes at the PIN, and sends it only once it was entered twice alike', async () => {
  const phone = createPhone(aUser({ hasPin: false }));
  phone.api.reply(routes.setPin);
  await renderApp(phone);
  await enterPin('0417');
  await enterPin('0471');
  expect(screen.getByText('Those PINs don’t match. Start again.')).toBeOnTheScreen();

  phone.api.reply(routes.getMe, { ...phone.user, hasPin: true });
  await enterPin('0417');
  await enterPin('0417');
  expect(phone.api.callsTo(routes.setPin)).toEqual([{ pin: '0417' }]);
  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('a sign-in still owes its PIN after a restart, and no secret is stored', async () => {
  const phone = await reachCodeStep();
  phone.api.reply(routes.verifyCode, { token: 'secret-token', needsPin: true });
  phone.api.reply(routes.unlock, aUser({ id: '11111111-1111-4111-8111-111111111111' }));
  await typeText('6-digit code', '908172');
  await phone.storedValues();

  await renderApp(phone);
  expect(phone.api.callsTo(routes.getMe)).toEqual([]);
  await enterPin('9731');
  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  expect((await phone.storedValues()).join()).not.toMatch(/9731|908172|secret-token/);
});

test('a session that the server ends returns to the welcome with the reason', async () => {
  const phone = createPhone();
  await renderApp(phone, 'profile');
  await phone.receive('session:ended', { message: 'Opened on another phone.' });
  expect(screen.getByText('Opened on another phone.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});

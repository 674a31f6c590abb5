import { screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { Platform } from 'react-native';
import {
  createPhone,
  enterPin,
  pressAndroidBackButton,
  pressButton,
  renderApp,
  typeText,
} from '../../support/app';

// Android's system button must behave like the header's, which is the only one on iOS.
const pressBack = () =>
  Platform.OS === 'android' ? pressAndroidBackButton() : pressButton('Back');

test('the back button returns from a linked screen to Chats', async () => {
  await renderApp(createPhone(), 'profile');
  await pressBack();
  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('the back button returns to the previous step of a multi-step screen', async () => {
  const phone = createPhone();
  phone.api.reply(routes.requestEmailCode);
  await renderApp(phone, 'profile');
  await pressButton(/^E-mail/);
  await typeText('E-mail address', 'ada@example.com');
  await pressButton('Continue');
  await enterPin('9731');
  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();

  await pressBack();

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
});

test('the back button asks before it discards typed text', async () => {
  await renderApp(createPhone(), 'rooms');
  await pressButton(/^(New|Create a) room/);
  await typeText('Room name', 'Lace Sellers');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

import { choosePin, enterCode, enterNumberAndCode } from '../e2e/support/onboarding';
import {
  captureScreen,
  enterPin,
  expect,
  getButton,
  goOffline,
  shown,
  test,
  WIDE_VIEWPORTS,
} from './support';

test('welcome', async ({ world, phones }) => {
  const page = await phones.open();
  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  await expect(phoneField).toBeVisible();
  await captureScreen(page, 'onboarding/welcome');
  await captureScreen(page, 'onboarding/welcome-wide', { viewports: WIDE_VIEWPORTS });

  await phoneField.fill('12345');
  await getButton(page, 'Send code').click();
  await expect(shown(page, 'A Nigerian number is needed')).toBeVisible();
  await captureScreen(page, 'onboarding/welcome-invalid');

  await goOffline(page);
  await phoneField.fill(world.newPhone());
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'onboarding/welcome-offline');
});

test('sign-up', async ({ world, phones }) => {
  const page = await phones.open();
  const phone = world.newPhone();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('12');
  await captureScreen(page, 'onboarding/code');

  await enterCode(page, world, phone);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ẹniọlá Ade');
  await captureScreen(page, 'onboarding/name');

  await getButton(page, 'Continue').click();
  await enterPin(page, '25');
  await captureScreen(page, 'onboarding/choose-pin');
  await enterPin(page, '80');
  await enterPin(page, '1379');
  await expect(shown(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'onboarding/choose-pin-mismatch');
});

test('sign-in', async ({ world, cast, phones }) => {
  const page = await phones.open();
  await enterNumberAndCode(page, world, cast.amaka.phone);
  await enterPin(page, '0000');
  await expect(shown(page, /^Wrong PIN/)).toBeVisible();
  await captureScreen(page, 'onboarding/unlock-wrong-pin');

  await shown(page, 'Forgot PIN?').click();
  await captureScreen(page, 'onboarding/forgot-pin');
  await choosePin(page, '9731');
  await expect(getButton(page, 'Reset PIN')).toBeVisible();
  await captureScreen(page, 'onboarding/forgot-pin-proof');
});

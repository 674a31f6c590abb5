import { routes } from '@zagaye/contract';
import { enterCode, verifyOnScreen } from '../e2e/support/onboarding';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  enterPin,
  expect,
  getButton,
  shown,
  test,
  WIDE_VIEWPORTS,
} from './support';

const LONG_NAME = 'Oluwafunmilayomi Adebimpe Olorunfemi-Akinwunmi Babatundeloye';

async function openFromProfile(phones, member, rowLabel) {
  const page = await phones.open(member, { path: '/profile' });
  await page.getByRole('button', { name: rowLabel }).click();
  return page;
}

test('profile', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/profile' });
  await expect(shown(page, 'Edit name')).toBeVisible();
  await captureScreen(page, 'profile/profile');
  await captureScreen(page, 'profile/profile-wide', { viewports: WIDE_VIEWPORTS });
});

test('profile with a long name, offline', async ({ world, phones }) => {
  const member = await world.signUp({ name: LONG_NAME, tier: 0 });
  const page = await phones.open(member, { path: '/profile' });
  await expect(shown(page, 'Not verified')).toBeVisible();
  await captureOffline(page, 'profile/profile-offline');
});

const DESTINATIONS = {
  'sheet-photo': 'Change photo',
  'sheet-name': 'Edit name',
  'fees-and-limits': 'Fees and limits',
  'change-number': 'Change number',
};

for (const [name, rowLabel] of Object.entries(DESTINATIONS)) {
  test(name, async ({ cast, phones }) => {
    await captureScreen(await openFromProfile(phones, cast.amaka, rowLabel), `profile/${name}`);
  });
}

test('PIN', async ({ cast, phones }) => {
  const page = await openFromProfile(phones, cast.amaka, 'Change PIN');
  await captureScreen(page, 'profile/change-pin');
});

test('e-mail', async ({ world, cast, phones }) => {
  const email = 'oluwafunmilayomi.olorunfemi.akinwunmi@balogun-traders.example.com';
  const page = await openFromProfile(phones, cast.bisi, 'E-mail for codes');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await captureScreen(page, 'profile/email-new');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('group', { name: 'PIN pad' })).toBeVisible();
  await captureScreen(page, 'profile/sheet-pin');
  await enterPin(page, cast.bisi.pin);
  await enterCode(page, world, email);
  await expect(shown(page, 'Send my codes by')).toBeVisible();
  await captureScreen(page, 'profile/email-settings');
});

test('verification', async ({ world, phones }) => {
  const member = await world.signUp({ name: LONG_NAME, tier: 0 });
  const { bvn, nin, dateOfBirth } = member;
  const page = await phones.open(member, { path: '/verification' });
  await expect(shown(page, 'Open your account')).toBeVisible();
  await captureScreen(page, 'profile/verification');

  await verifyOnScreen(page, { bvn, dateOfBirth: '1980-01-01' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile/verification-mismatch');

  await verifyOnScreen(page, { bvn, dateOfBirth });
  await expect(getButton(page, 'Add NIN for Tier 2')).toBeVisible();
  await captureScreen(page, 'profile/verification-tier-1');

  await getButton(page, 'Add NIN for Tier 2').click();
  await captureScreen(page, 'profile/verification-nin');
  await world.console('POST', '/identities/faults', { next: ['pending'] });
  await verifyOnScreen(page, { nin, dateOfBirth });
  await expect(shown(page, 'We’re checking your details')).toBeVisible();
  await captureScreen(page, 'profile/verification-pending');
  await captureFailing(phones, member, '/verification', 'profile/verification-failing');
});

test('blocked deletion', async ({ cast, phones }) => {
  const page = await openFromProfile(phones, cast.amaka, 'Delete account');
  await expect(getButton(page, 'Back to profile')).toBeVisible();
  await captureScreen(page, 'profile/delete-blocked');
});

test('deletion', async ({ world, phones }) => {
  const page = await openFromProfile(phones, await world.signUp(), 'Delete account');
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  await captureScreen(page, 'profile/delete');
});

test('report', async ({ cast, phones }) => {
  const { items } = await cast.amaka.call(routes.listShops, {});
  const page = await phones.open(cast.amaka, { path: `/shops/${items[0].id}` });
  await getButton(page, /^Report/).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('She asked me to pay outside the app.');
  await captureScreen(page, 'profile/sheet-report');
  await captureScreen(page, 'profile/sheet-report-wide', { viewports: WIDE_VIEWPORTS });
});

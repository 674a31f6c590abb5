import { formatPhone, naira, routes } from '@zagaye/contract';
import sharp from 'sharp';
import { enterPin, expect, shown, test } from './support';
import { choosePin, enterCode, enterNumberAndCode, verifyOnScreen } from './support/onboarding';

const AT_PROFILE = { path: '/profile' };

test('acceptance: Deletion blocked', async ({ world, phones }) => {
  const ada = await world.signUp({ balanceKobo: naira(100) });
  const page = await phones.open(ada);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(shown(page, 'Your account can’t be deleted yet')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/₦100/]);
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
  expect((await ada.attempt(routes.deleteMe, { pin: ada.pin })).error?.code).toBe(
    'deletion_blocked',
  );
});

test('an empty account is deleted with the PIN, and its number starts afresh', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  const page = await phones.open(ada, AT_PROFILE);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await enterPin(page, ada.pin);
  await expect(shown(page, 'This account was deleted.')).toBeVisible();

  await enterNumberAndCode(page, world, ada.phone);
  await expect(shown(page, 'What’s your name?')).toBeVisible();
});

test('the PIN is changed with the current one', async ({ world, phones }) => {
  const ada = await world.signUp();
  const page = await phones.open(ada, AT_PROFILE);
  await page.getByRole('button', { name: 'Change PIN' }).click();
  await enterPin(page, '0000');
  await expect(shown(page, 'Wrong PIN. 4 tries left.')).toBeVisible();
  await enterPin(page, ada.pin);
  await choosePin(page, '9731');

  await expect(shown(page, 'Your PIN was changed.')).toBeVisible();
  expect((await ada.attempt(routes.unlock, { pin: '9731' })).status).toBe(200);
});

test('the name and photo are changed', async ({ world, phones }) => {
  const ada = await world.signUp();
  const page = await phones.open(ada, AT_PROFILE);
  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Mama Ẹniọlá');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Mama Ẹniọlá')).toBeVisible();

  const buffer = await sharp({
    create: { width: 300, height: 200, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await page.getByRole('button', { name: 'Change photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });

  await expect(page.getByRole('button', { name: 'Change photo' }).locator('img')).toBeVisible();
  expect(await ada.call(routes.getMe, {})).toMatchObject({
    displayName: 'Mama Ẹniọlá',
    photoUrl: expect.stringContaining('/media/'),
  });
});

test('the number is changed with the PIN and a code sent to the new one', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  const phone = world.newPhone();
  const page = await phones.open(ada, AT_PROFILE);
  await page.getByRole('button', { name: 'Change number' }).click();
  await page.getByRole('textbox', { name: 'New phone number' }).fill(formatPhone(phone));
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, ada.pin);
  await enterCode(page, world, phone);

  await expect(shown(page, 'Your number was changed.')).toBeVisible();
  await expect(shown(page, formatPhone(phone))).toBeVisible();
});

test('with e-mail chosen for codes, the next sign-in takes its code from there', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  const email = `${ada.id}@example.com`;
  const page = await phones.open(ada, AT_PROFILE);
  await page.getByRole('button', { name: 'E-mail for codes' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, ada.pin);
  await enterCode(page, world, email);
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await expect(shown(page, 'Codes will come by e-mail.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(ada.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, world, email);
  await enterPin(page, ada.pin);
  await expect(shown(page, 'No chats yet')).toBeVisible();
});

test('a pending verification shows its result without a reload', async ({ world, phones }) => {
  const ada = await world.signUp({ tier: 0 });
  const page = await phones.open(ada, { path: '/verification' });
  await world.console('POST', '/identities/faults', { next: ['pending'] });
  await verifyOnScreen(page, ada);
  await expect(shown(page, 'We’re checking your details')).toBeVisible();

  await world.advance(120);
  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
  await expect(shown(page, '₦5,000,000')).toBeVisible();
});

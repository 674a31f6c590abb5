import { naira, routes } from '@zagaye/contract';
import { enterPin, expect, goOffline, goOnline, openTab, shown, test } from './support';
import {
  choosePin,
  enterCode,
  enterNumberAndCode,
  signInOnScreen,
  signUpOnScreen,
  verifyOnScreen,
} from './support/onboarding';

const OPENED_ELSEWHERE = 'your account was opened on another phone';

test('acceptance: Non-Nigerian number', async ({ world, phones }) => {
  const page = await phones.open(null);
  const calls: string[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));

  await expect(shown(page, '+234')).toBeVisible();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+44 7700 900123');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(shown(page, 'A Nigerian number is needed')).toBeVisible();
  expect(calls).not.toContain('/auth/otp');
  expect(await world.sms('+447700900123')).toEqual([]);
});

test('a new user signs up, verifies and has an account in her legal name', async ({
  world,
  phones,
}) => {
  const dateOfBirth = '1988-11-02';
  const { bvn, nin } = await world.addIdentity({ legalName: 'NGOZI C. OKAFOR', dateOfBirth });
  const page = await phones.open(null);
  await signUpOnScreen(page, world, { name: 'Ngọzị Okafor', pin: '0417' });
  await expect(shown(page, 'No chats yet')).toBeVisible();

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Verification' }).click();
  await verifyOnScreen(page, {
    bvn: bvn.replace(/(\d{4})(\d{3})/, ' $1 $2 '),
    dateOfBirth: '1988-02-11',
  });
  await expect(shown(page, "That BVN and date of birth don't match")).toBeVisible();

  await verifyOnScreen(page, { dateOfBirth });
  await expect(shown(page, 'You’re verified')).toBeVisible();
  await expect(shown(page, 'NGOZI C. OKAFOR')).toBeVisible();
  await expect(shown(page, '₦50,000')).toBeVisible();

  await page.getByRole('button', { name: 'Add NIN for Tier 2' }).click();
  await verifyOnScreen(page, { nin, dateOfBirth });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Verification' })).toContainText('Tier 2');
});

test('a sign-up that is interrupted resumes at its step', async ({ world, phones }) => {
  const page = await phones.open(null);
  await enterNumberAndCode(page, world, world.newPhone());
  await expect(shown(page, 'What’s your name?')).toBeVisible();

  await page.reload();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Hauwa Bello');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Choose a PIN')).toBeVisible();

  await page.reload();
  await choosePin(page, '2580');
  await expect(shown(page, 'No chats yet')).toBeVisible();
});

test('the PIN on a second phone signs the first out, and the first says why', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp({ balanceKobo: naira(4_200) });
  const [first, second] = [await phones.open(ada), await phones.open(null)];

  await enterNumberAndCode(second, world, ada.phone);
  await enterPin(second, '0000');
  await expect(shown(second, 'Wrong PIN. 4 tries left.')).toBeVisible();
  await expect(shown(first, 'No chats yet')).toBeVisible();

  await enterPin(second, ada.pin);
  await expect(shown(first, OPENED_ELSEWHERE)).toBeVisible();
  await expect.poll(() => first.evaluate(() => JSON.stringify(localStorage))).not.toContain(ada.id);
  await openTab(second, 'Wallet');
  await expect(shown(second, '₦4,200', { exact: true })).toBeVisible();
});

test('a phone that was offline learns why it was signed out when it returns', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  const first = await phones.open(ada);
  await goOffline(first);
  await signInOnScreen(await phones.open(null), world, ada);

  await goOnline(first);
  await first.reload();
  await expect(shown(first, OPENED_ELSEWHERE)).toBeVisible();
});

test('a PIN forgotten at sign-in is replaced, and payments pause', async ({ world, phones }) => {
  const ada = await world.signUp();
  const page = await phones.open(null);
  await enterNumberAndCode(page, world, ada.phone);
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();
  await choosePin(page, '9731');

  await enterCode(page, world, ada.phone);
  await page.getByRole('textbox', { name: 'BVN' }).fill(ada.nin);
  await page.getByLabel('Date of birth').fill(ada.dateOfBirth);
  await page.getByRole('button', { name: 'Reset PIN' }).click();
  await expect(shown(page, "aren't the ones this account was verified with")).toBeVisible();

  await page.getByRole('textbox', { name: 'BVN' }).fill(ada.bvn);
  await page.getByRole('button', { name: 'Reset PIN' }).click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(shown(page, 'Payments are paused', { exact: true })).toBeVisible();
  expect((await ada.attempt(routes.getMe, {})).status).toBe(401);
});

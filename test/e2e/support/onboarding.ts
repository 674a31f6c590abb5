import type { Page } from '@playwright/test';
import type { World } from '../../support/server/world';
import { enterPin } from './steps';

/** Types the latest code sent to this number or e-mail address, once the screen asks for it. */
export async function enterCode(page: Page, world: World, address: string) {
  const field = page.getByRole('textbox', { name: '6-digit code' });
  await field.waitFor();
  await field.fill(await world.code(address));
}

export async function enterNumberAndCode(page: Page, world: World, phone: string) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.replace('+234', '0'));
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, world, phone);
}

export async function choosePin(page: Page, pin: string) {
  await page.getByText('Enter a new 4-digit PIN').waitFor();
  await enterPin(page, pin);
  await enterPin(page, pin);
}

/** From a fresh install to Chats. Returns the new account's number. */
export async function signUpOnScreen(
  page: Page,
  world: World,
  { name, pin }: { name: string; pin: string },
) {
  const phone = world.newPhone();
  await enterNumberAndCode(page, world, phone);
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
  await choosePin(page, pin);
  await page.getByRole('group', { name: 'PIN pad' }).waitFor({ state: 'detached' });
  return phone;
}

export async function signInOnScreen(
  page: Page,
  world: World,
  { phone, pin }: { phone: string; pin: string },
) {
  await enterNumberAndCode(page, world, phone);
  await enterPin(page, pin);
  await page.getByRole('group', { name: 'PIN pad' }).waitFor({ state: 'detached' });
}

/** Fills in and sends the form of the Verification screen. */
export async function verifyOnScreen(
  page: Page,
  { bvn, nin, dateOfBirth }: { bvn?: string; nin?: string; dateOfBirth: string },
) {
  if (bvn) await page.getByRole('textbox', { name: 'BVN' }).fill(bvn);
  if (nin) await page.getByRole('textbox', { name: 'NIN' }).fill(nin);
  await page.getByLabel('Date of birth').fill(dateOfBirth);
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
}

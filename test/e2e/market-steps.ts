import type { Page } from '@playwright/test';
import { plainPhoto } from '../server/shops/fixtures';
import { enterPin, expect, getButton, shown } from './support';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const openSegment = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export async function addPhotos(page: Page, ...colors: string[]) {
  const files = colors.map(async (color) => ({
    name: `${color}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plainPhoto(color),
  }));
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from gallery').click();
  await (await chooser).setFiles(await Promise.all(files));
  await expect(page.getByRole('img', { name: `Photo ${colors.length}` })).toBeVisible();
}

export async function confirmPayment(page: Page, pin: string) {
  await enterPin(page, pin);
  await expect(shown(page, 'Payment successful')).toBeVisible();
  await getButton(page, 'Done').click();
}

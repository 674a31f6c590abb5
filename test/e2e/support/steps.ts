import type { Page } from '@playwright/test';

export async function enterPin(page: Page, pin: string) {
  const pad = page.getByRole('group', { name: 'PIN pad' }).last();
  for (const digit of pin) await pad.getByRole('button', { name: digit, exact: true }).click();
}

export const openTab = (page: Page, name: 'Chats' | 'Rooms' | 'Circles' | 'Market' | 'Wallet') =>
  page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();

/** Text on the top screen. The screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp, options?: { exact: boolean }) =>
  page.getByText(text, options).filter({ visible: true });

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

import { expect, type Page } from '@playwright/test';
import type { Member } from '../../../dev/server/client/member';
import { failCalls, goOffline, goOnline, shown } from '../../e2e/support';
import type { Phones } from '../../e2e/support/phones';
import { captureScreen } from './capture';

/** Disconnects `page`, captures it with the offline strip, and reconnects it. */
export async function captureOffline(page: Page, name: string) {
  const offlineStrip = shown(page, /^You are offline/);
  await goOffline(page);
  await expect(offlineStrip.first()).toBeVisible();
  await captureScreen(page, name);
  await goOnline(page);
  await expect(offlineStrip).toHaveCount(0);
}

/** Opens `path` as `member` with an empty cache while every call fails, and captures the error state. */
export async function captureFailing(phones: Phones, member: Member, path: string, name: string) {
  const page = await phones.open(member, { path: 'about:blank' });
  await failCalls(page);
  await page.goto(path);
  await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
  await captureScreen(page, name);
  await page.close();
}

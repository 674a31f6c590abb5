import type { Page } from '@playwright/test';
import { canvas, directChat } from '../server/chat/helpers';
import type { World } from '../support/server/world';
import { expect, getButton } from './support';

export const thread = (page: Page) => page.getByRole('log', { name: 'Messages' });
export const marks = (page: Page, name: 'Queued' | 'Sent' | 'Failed') =>
  thread(page).getByRole('img', { name, exact: true });

export async function twoFriends(world: World) {
  const ada = await world.signUp({ name: 'Ada Obi', tier: 0 });
  const bola = await world.signUp({ name: 'Bola Ade', tier: 0 });
  const id = await directChat(ada, bola);
  return { ada, bola, id, path: `/chats/${id}` };
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send message').click();
}

export async function sendPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach').click();
  await getButton(page, 'Photo from gallery').click();
  const buffer = await canvas(2000, 1000).png().toBuffer();
  await (await chooser).setFiles({ name: 'cloth.png', mimeType: 'image/png', buffer });
}

export async function sendVoiceNote(page: Page) {
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await page.mouse.up();
}

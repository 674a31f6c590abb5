import { thread, twoFriends } from './chat-steps';
import { expect, test } from './support';

const WINDOW = { width: 360, height: 720 };
const KEYBOARD_HEIGHT = 300;

// Chromium has no on-screen keyboard. On a phone, one shrinks the message list in the same way.
test('the newest message stays visible when the keyboard opens', async ({ world, phones }) => {
  const { ada, bola, id, path } = await twoFriends(world);
  const socket = await bola.connect();
  for (let count = 1; count <= 30; count++)
    await socket.send({ conversationId: id, kind: 'text', body: `Line ${count}.` });
  const page = await phones.open(ada, { path, ...WINDOW });
  const newestMessage = thread(page).getByText('Line 30.');
  await expect(thread(page).getByText('Line 29.')).toBeInViewport();

  await page.setViewportSize({ ...WINDOW, height: WINDOW.height - KEYBOARD_HEIGHT });

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeInViewport();
  await expect(newestMessage).toBeInViewport();
});

import { routes } from '@zagaye/contract';
import { notify } from '../../server/src/notifications/notify';
import { userChannel } from '../../server/src/platform/realtime';
import { expect, goOffline, goOnline, shown, test } from './support';

const nearCap = {
  title: 'Your wallet is nearly full',
  body: 'Verify your NIN to hold more.',
  link: 'verification',
};

test('a notice in the list opens what it is about, and is then read', async ({ world, phones }) => {
  const ada = await world.signUp();
  await notify(world.ctx, [ada.id], nearCap);
  const page = await phones.open(ada, { path: '/notices' });

  await page.getByRole('button', { name: nearCap.title }).click();

  await expect(page).toHaveURL('/verification');
  await expect.poll(() => ada.call(routes.countUnreadNotices, {})).toEqual({ count: 0 });
});

test('notices open with no network, and what was missed arrives on reconnect', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  await notify(world.ctx, [ada.id], nearCap);
  const page = await phones.open(ada, { path: '/notices' });
  await page.waitForFunction(
    (title) => JSON.stringify(localStorage).includes(title),
    nearCap.title,
  );

  await goOffline(page);
  await expect(shown(page, 'You are offline · as of')).toBeVisible();
  await page.reload();
  await expect(shown(page, nearCap.body)).toBeVisible();
  await expect(shown(page, 'You are offline · as of')).toBeVisible();

  await notify(world.ctx, [ada.id], { title: 'Money in', body: 'Bola sent ₦500.', link: 'wallet' });
  await goOnline(page);
  await expect(shown(page, 'Bola sent ₦500.')).toBeVisible();
  await expect(shown(page, 'You are offline')).toBeHidden();
});

test('a notice that arrives shows as a toast, which opens what it is about', async ({
  world,
  phones,
}) => {
  const ada = await world.signUp();
  const page = await phones.open(ada);
  // The socket can connect before the screen that shows toasts has mounted.
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await expect
    .poll(() => world.ctx.io.local.in(userChannel(ada.id)).fetchSockets())
    .toHaveLength(1);

  await notify(world.ctx, [ada.id], nearCap);
  await page.getByRole('button', { name: nearCap.title }).click();

  await expect(page).toHaveURL('/verification');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Notices, \d unread/ })).toBeVisible();
});

import { naira, routes } from '@zagaye/contract';
import { expect, goOffline, goOnline, openTab, shown, test } from './support';

async function reconnect(page) {
  const revalidation = page.waitForResponse(
    (response) => response.request().postData()?.includes(routes.listConversations.path) ?? false,
    { timeout: 60_000 },
  );
  await goOnline(page);
  const response = await revalidation;
  const { replies } = response.request().postDataJSON();
  const { staleIndexes } = await response.json();
  return { stalePaths: staleIndexes.map((index) => replies[index].path).sort() };
}

/** Ada has loaded Wallet and Chats, received a message as an event, and gone offline. */
async function openOfflinePhone(world, phones) {
  const ada = await world.signUp({ name: 'Ada Obi', balanceKobo: naira(1_000) });
  const bola = await world.signUp({ name: 'Bola Ade' });
  const chat = await ada.call(routes.createConversation, { type: 'direct', userId: bola.id });
  await world.settle();
  const page = await phones.open(ada, { path: '/wallet' });
  await expect(shown(page, 'Recent')).toBeVisible();
  await openTab(page, 'Chats');
  await expect(shown(page, 'Bola Ade')).toBeVisible();

  const socket = await bola.connect();
  await socket.send({ conversationId: chat.id, kind: 'text', body: 'Good morning' });
  socket.close();
  await expect(shown(page, 'Good morning').first()).toBeVisible();
  await goOffline(page);
  await expect(shown(page, 'You are offline').first()).toBeVisible();
  return { ada, page };
}

test('a reconnect with nothing new finds no stale reply', async ({ world, phones }) => {
  const { page } = await openOfflinePhone(world, phones);

  const { stalePaths } = await reconnect(page);

  expect(stalePaths).toEqual([]);
});

test('money received while offline shows after a reconnect', async ({ world, phones }) => {
  const { ada, page } = await openOfflinePhone(world, phones);
  await openTab(page, 'Wallet');
  await world.fund(ada, naira(250));

  await goOnline(page);

  await expect(shown(page, '₦1,250', { exact: true })).toBeVisible();
});

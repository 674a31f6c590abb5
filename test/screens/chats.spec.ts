import { formatPhone, routes } from '@zagaye/contract';
import { sendText, thread, twoFriends } from '../e2e/chat-steps';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  getButton,
  goOffline,
  shown,
  test,
} from './support';

const LONG_PRESS_MS = 700;

async function openChat(phones, member, chatName) {
  const page = await phones.open(member);
  await page.getByRole('searchbox').fill(chatName);
  await page.getByRole('button', { name: chatName }).first().click();
  await expect(page.getByTestId('message').first()).toBeAttached();
  return page;
}

test('chat list', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka);
  await expect(shown(page, 'Kemi Sanni').first()).toBeVisible();
  await captureScreen(page, 'chats/list');
  await captureOffline(page, 'chats/list-offline');
});

test('no chats', async ({ world, phones }) => {
  const page = await phones.open(await world.signUp({ tier: 0 }));
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await captureScreen(page, 'chats/list-empty');
  await getButton(page, 'Start a chat').click();
  await captureScreen(page, 'chats/new-chat-empty');
});

test('chat list fails to load', ({ cast, phones }) =>
  captureFailing(phones, cast.amaka, '/', 'chats/list-failing'));

test('new chat', async ({ cast, world, phones }) => {
  const page = await phones.open(cast.amaka);
  await getButton(page, 'New chat').click();
  await captureScreen(page, 'chats/new-chat');
  await page.getByRole('searchbox').fill(formatPhone(world.newPhone()));
  await expect(shown(page, /on Zagaye yet/)).toBeVisible();
  await captureScreen(page, 'chats/new-chat-unknown-number');
});

test('new group', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka);
  await getButton(page, 'New chat').click();
  await getButton(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Kemi Sanni' }).click();
  await captureScreen(page, 'chats/new-group');
});

for (const [content, chatName] of [
  ['photo', 'Ngozi Okafor'],
  ['voice-and-payment', 'Tunde Bakare'],
  ['group', 'Chioma’s Wedding'],
]) {
  test(`conversation: ${content}`, async ({ cast, phones }) => {
    const page = await openChat(phones, cast.amaka, chatName);
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await captureScreen(page, `chats/conversation-${content}`);
  });
}

test('photo viewer', async ({ cast, phones }) => {
  const page = await openChat(phones, cast.amaka, 'Ngozi Okafor');
  await getButton(page, 'Open photo').click();
  await expect(page.getByRole('img', { name: 'The photo at full size' })).toBeVisible();
  await captureScreen(page, 'chats/photo-viewer');
});

test('attachment menu', async ({ cast, phones }) => {
  const page = await openChat(phones, cast.kemi, 'Musa Garba');
  await getButton(page, 'Attach').click();
  await expect(getButton(page, 'Make an order')).toBeVisible();
  await captureScreen(page, 'chats/attachment-menu');
});

test('message menu', async ({ cast, phones }) => {
  const page = await openChat(phones, cast.amaka, 'Chioma’s Wedding');
  await thread(page).getByText('Try Mama Tobi').click({ delay: LONG_PRESS_MS });
  await expect(getButton(page, 'Copy text')).toBeVisible();
  await captureScreen(page, 'chats/message-menu');
});

test('group info', async ({ cast, phones }) => {
  const page = await openChat(phones, cast.amaka, 'Chioma’s Wedding');
  await getButton(page, 'Group info').click();
  await expect(getButton(page, 'Bisi Adeyemi')).toBeVisible();
  await captureScreen(page, 'chats/group-info');
  await getButton(page, 'Bisi Adeyemi').click();
  await captureScreen(page, 'chats/group-member-menu');
  await page.keyboard.press('Escape');
  await getButton(page, 'Add people').click();
  await captureScreen(page, 'chats/group-add-people');
});

test('an empty conversation, then a queued message', async ({ world, phones }) => {
  const { ada, path } = await twoFriends(world);
  const page = await phones.open(ada, { path });
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'chats/conversation-empty');
  await goOffline(page);
  await sendText(page, 'I am on my way to the market.');
  await captureScreen(page, 'chats/conversation-offline');
});

test('a refused message', async ({ world, phones }) => {
  const { ada, bola, path } = await twoFriends(world);
  await bola.call(routes.blockUser, { userId: ada.id });
  const page = await phones.open(ada, { path });
  await sendText(page, 'Good morning');
  await expect(shown(page, /^Not sent/)).toBeVisible();
  await captureScreen(page, 'chats/conversation-refused');
});

test('conversation fails to load', async ({ world, phones }) => {
  const { ada, path } = await twoFriends(world);
  await captureFailing(phones, ada, path, 'chats/conversation-failing');
});

test('blocking', async ({ world, phones }) => {
  const { ada, path } = await twoFriends(world);
  const page = await phones.open(ada, { path });
  await getButton(page, 'More options').click();
  await captureScreen(page, 'chats/conversation-menu');
  await getButton(page, 'Block').click();
  await expect(shown(page, 'Block Bola Ade?')).toBeVisible();
  await captureScreen(page, 'chats/block-dialog');
});

test('blocked people', async ({ world, phones }) => {
  const { ada, bola, path } = await twoFriends(world);
  await ada.call(routes.blockUser, { userId: bola.id });
  const page = await phones.open(ada, { path });
  await expect(shown(page, 'Unblock').first()).toBeVisible();
  await captureScreen(page, 'chats/conversation-blocked');
  await page.goto('/profile');
  await getButton(page, 'Blocked people').click();
  await expect(getButton(page, 'Unblock Bola Ade')).toBeVisible();
  await captureScreen(page, 'chats/blocked-people');
});

test('no blocked people', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/profile' });
  await getButton(page, 'Blocked people').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'chats/blocked-people-empty');
});

import { routes } from '@zagaye/contract';
import { marks, sendPhoto, sendText, sendVoiceNote, thread, twoFriends } from './chat-steps';
import { expect, getButton, shown, test } from './support';

test('two phones chat live, with unread counts', async ({ world, phones }) => {
  const ada = await world.signUp({ name: 'Ada Obi', tier: 0 });
  const bola = await world.signUp({ name: 'Bola Ade', tier: 0 });
  const [hers, his] = [await phones.open(ada), await phones.open(bola)];
  await expect(shown(his, 'No chats yet')).toBeVisible();

  await getButton(hers, 'Start a chat').click();
  await hers
    .getByRole('searchbox', { name: 'Name or phone number' })
    .fill(bola.phone.replace('+234', '0'));
  await hers.getByRole('button', { name: 'Bola Ade' }).click();
  await sendText(hers, 'Good morning');
  await sendText(hers, 'Is the adire still there?');

  const row = his.getByRole('button', { name: 'Ada Obi' });
  await expect(row).toContainText('Is the adire still there?');
  await expect(row.getByRole('img', { name: '2 unread' })).toBeVisible();
  await expect(his.getByRole('tab', { name: 'Chats' })).toContainText('1');
  await row.click();
  await expect(thread(his)).toContainText('Good morning');
  await sendText(his, 'Yes o, last one.');
  await expect(thread(hers)).toContainText('Yes o, last one.');

  await getButton(his, 'Back').click();
  await expect(row).toContainText('Yes o, last one.');
  await expect(row.getByRole('img', { name: 'unread' })).toBeHidden();
  await expect
    .poll(async () => (await bola.call(routes.listConversations)).items[0]?.unreadCount)
    .toBe(0);
});

test('a group is made, talked in, and closed to a member who is removed', async ({
  world,
  phones,
}) => {
  const { ada, bola } = await twoFriends(world);
  const chidi = await world.signUp({ name: 'Chidi Eze', tier: 0 });
  const [hers, his] = [await phones.open(ada), await phones.open(bola)];

  await getButton(hers, 'New chat').click();
  await getButton(hers, 'New group').click();
  await hers.getByRole('textbox', { name: 'Group name' }).fill('Choir');
  await hers.getByRole('checkbox', { name: 'Bola Ade' }).click();
  await getButton(hers, 'Create group').click();
  await sendText(hers, 'Practice is at five');
  await his.getByRole('button', { name: 'Ada: Practice is at five' }).click();

  await getButton(hers, 'Group info').click();
  await getButton(hers, 'Add people').click();
  await hers.getByRole('searchbox').fill(chidi.phone);
  await hers.getByRole('checkbox', { name: 'Chidi Eze' }).click();
  await getButton(hers, 'Add to group').click();
  await expect(thread(his)).toContainText('Chidi Eze was added');
  await expect(shown(his, '3 members')).toBeVisible();

  await getButton(hers, 'Bola Ade').click();
  await getButton(hers, 'Remove from group').click();
  await getButton(hers, 'Remove').click();
  await expect(shown(his, 'You aren’t in this chat')).toBeVisible();

  await getButton(hers, 'Leave group').click();
  await getButton(hers, 'Leave').click();
  await expect(getButton(hers, 'New chat')).toBeVisible();
  await expect(shown(hers, 'Choir')).toBeHidden();
});

test('a photo arrives as a thumbnail and opens full size', async ({ world, phones }) => {
  const { ada, bola, path } = await twoFriends(world);
  const [hers, his] = [await phones.open(ada, { path }), await phones.open(bola, { path })];
  await sendPhoto(hers);

  await expect(getButton(his, 'Open photo').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await getButton(his, 'Open photo').click();
  await expect(his.getByRole('img', { name: 'The photo at full size' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('a voice note is recorded while held, and plays to its end with progress', async ({
  world,
  phones,
}) => {
  const { ada, bola, path } = await twoFriends(world);
  const [hers, his] = [await phones.open(ada, { path }), await phones.open(bola)];
  await sendVoiceNote(hers);
  await expect(marks(hers, 'Sent')).toBeVisible();

  await his.getByRole('button', { name: /Voice note · 0:\d\d/ }).click();
  await getButton(his, 'Play voice note').click();
  await expect(his.getByRole('progressbar', { name: 'Played' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await expect(getButton(his, 'Play voice note')).toBeVisible();
});

test('history pages back without moving what is on screen', async ({ world, phones }) => {
  const { ada, bola, id, path } = await twoFriends(world);
  const socket = await bola.connect();
  for (let count = 1; count <= 130; count++)
    await socket.send({ conversationId: id, kind: 'text', body: `Line ${count}.` });
  const page = await phones.open(ada, { path });
  const line = (count: number) => thread(page).getByText(`Line ${count}.`);
  await expect(line(129)).toBeInViewport();

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/messages?*', (call) => released.then(() => call.continue()));
  await thread(page).hover();
  await page.mouse.wheel(0, -5_000);
  await expect(page.getByRole('progressbar', { name: 'Loading older messages' })).toBeInViewport({
    ratio: 1,
  });
  await line(95).hover();
  const before = await line(95).boundingBox();

  release();
  await expect(line(89)).toBeAttached();
  await expect.poll(() => line(95).boundingBox()).toEqual(before);

  await expect(async () => {
    await page.mouse.wheel(0, -5_000);
    await expect(line(1)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await sendText(page, 'Back at the foot');
  await expect(thread(page).getByText('Back at the foot')).toBeInViewport();
});

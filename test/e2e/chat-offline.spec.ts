import { routes } from '@zagaye/contract';
import { marks, sendPhoto, sendText, sendVoiceNote, thread, twoFriends } from './chat-steps';
import { expect, getButton, goOffline, goOnline, shown, stallSocket, test } from './support';

test('acceptance: offline message', async ({ world, phones }) => {
  const { ada, bola, id } = await twoFriends(world);
  const page = await phones.open(ada);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Bola Ade'));
  await goOffline(page);
  await page.reload();

  await page.getByRole('button', { name: 'Bola Ade' }).click();
  await sendText(page, 'I am on my way');
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(marks(page, 'Queued')).toBeVisible();
  expect((await bola.call(routes.listMessages, { id })).items).toEqual([]);

  await goOnline(page);
  await expect(marks(page, 'Sent')).toBeVisible();
  await expect(marks(page, 'Queued')).toBeHidden();
  expect((await bola.call(routes.listMessages, { id })).items).toMatchObject([
    { body: 'I am on my way' },
  ]);
});

test('a photo, a text and a voice note outlive a restart, and arrive once and in order', async ({
  world,
  phones,
}) => {
  const { ada, bola, id, path } = await twoFriends(world);
  const page = await phones.open(ada, { path });
  await expect(shown(page, 'Say hello below.')).toBeVisible();
  await goOffline(page);

  await sendPhoto(page);
  await expect(marks(page, 'Queued')).toHaveCount(1);
  await sendText(page, 'This is the one');
  await sendVoiceNote(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('voice'));
  await page.reload();
  await expect(marks(page, 'Queued')).toHaveCount(3);
  await expect(page.getByRole('img', { name: 'Unsent photo' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );

  await (await bola.connect()).send({ conversationId: id, kind: 'text', body: 'Missed you' });
  await goOnline(page);
  await expect(marks(page, 'Sent')).toHaveCount(3);
  await expect(thread(page)).toContainText('Missed you');
  const { items } = await bola.call(routes.listMessages, { id, afterSeq: 1 });
  expect(items.map(({ kind }) => kind).reverse()).toEqual(['photo', 'text', 'voice']);
});

for (const [fault, lose] of [
  ['its acknowledgement is lost', 'replies'],
  ['the link has died silently', 'everything'],
] as const) {
  test(`a message arrives once when ${fault}`, async ({ world, phones }) => {
    const { ada, bola, id, path } = await twoFriends(world);
    const page = await phones.open(ada, { path });
    await sendText(page, 'First');
    await expect(marks(page, 'Sent')).toHaveCount(1);

    stallSocket(page, lose);
    await sendText(page, 'Second');
    await sendText(page, 'Third');

    await expect(marks(page, 'Sent')).toHaveCount(3, { timeout: 60_000 });
    const { items } = await bola.call(routes.listMessages, { id });
    expect(items.map(({ body }) => body)).toEqual(['Third', 'Second', 'First']);
  });
}

test('a refused message shows as failed, and goes on retry once the block is lifted', async ({
  world,
  phones,
}) => {
  const { ada, bola, path } = await twoFriends(world);
  const [hers, his] = [await phones.open(ada, { path }), await phones.open(bola, { path })];
  await getButton(his, 'More options').click();
  await getButton(his, 'Block').click();
  await his
    .getByRole('dialog', { name: 'Block Ada Obi?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(shown(his, 'You blocked Ada Obi.')).toBeVisible();

  await sendText(hers, 'Hello?');
  await expect(marks(hers, 'Failed')).toBeVisible();
  await getButton(his, 'Unblock').click();
  await expect(getButton(his, 'Attach')).toBeVisible();
  await getButton(hers, 'Retry').click();

  await expect(thread(his)).toContainText('Hello?');
  await expect(marks(hers, 'Sent')).toBeVisible();
});

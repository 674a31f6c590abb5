import { naira, routes } from '@zagaye/contract';
import { join, openRoom } from '../server/rooms/fixtures';
import { addPhotos, confirmPayment, field, openSegment } from './market-steps';
import { expect, getButton, openTab, shown, test } from './support';

test('acceptance: paid room join', async ({ world, phones }) => {
  const bisi = await world.signUp({ name: 'Bisi Adeyemi' });
  const owner = await phones.open(bisi, { path: '/rooms' });
  await getButton(owner, 'New room').click();
  await addPhotos(owner, 'teal');
  await field(owner, 'Room name').fill('Fabric Wholesale');
  await owner.getByRole('radio', { name: 'Trade' }).click();
  await field(owner, 'Joining fee').fill('500');
  await getButton(owner, 'Create room').click();
  await getButton(owner, 'Members').click();

  const ada = await world.signUp({ name: 'Ada Obi', tier: 1, balanceKobo: naira(2_000) });
  const page = await phones.open(ada);
  await openTab(page, 'Rooms');
  const card = page.getByRole('button', { name: 'Fabric Wholesale' });
  await expect(card).toContainText('Trade · 1 member');
  await expect(card).toContainText('₦500 to join');
  await card.click();
  await getButton(page, 'Join for ₦500').click();
  await expect(shown(page, '₦7.50')).toBeVisible();
  await confirmPayment(page, ada.pin);

  await getButton(page, 'Open chat').click();
  await expect(field(page, 'Message')).toBeVisible();
  await expect(owner.getByRole('button', { name: /Ada Obi.*Joined.*Paid/ })).toBeVisible();
  const [payment] = (await ada.call(routes.listPayments, { purpose: 'room_fee' })).items;
  const members = await ada.call(routes.listRoomMembers, { id: payment!.recipient.roomId! });
  expect(members.items[0]).toMatchObject({
    userId: ada.id,
    role: 'member',
    paymentId: payment!.id,
  });
  expect([await ada.balance(), await bisi.balance()]).toEqual([naira(1_500), 49_250]);
});

test('a removed member loses the room at once, and can return when the owner allows it', async ({
  world,
  phones,
}) => {
  const tunde = await world.signUp({ name: 'Tunde Bakare' });
  const sade = await world.signUp({ name: 'Sade Lawal', tier: 0 });
  const path = `/rooms/${(await openRoom(tunde)).id}`;
  const member = await phones.open(sade, { path });
  await getButton(member, 'Join room').click();
  await expect(field(member, 'Message')).toBeVisible();

  const owner = await phones.open(tunde, { path });
  await getButton(owner, 'Members').click();
  await owner.getByRole('button', { name: 'Sade Lawal' }).click();
  await getButton(owner, 'Remove from room').click();
  await getButton(owner, 'Remove').click();

  await expect(field(member, 'Message')).toBeHidden();
  await getButton(member, 'Back').click();
  await expect(shown(member, 'unless its owner allows you back')).toBeVisible();

  await openSegment(owner, 'Removed');
  await getButton(owner, 'Allow back Sade Lawal').click();
  await getButton(member, 'Join room').click();
  await expect(field(member, 'Message')).toBeVisible();
});

test('a member who is made an admin sees her role in My rooms', async ({ world, phones }) => {
  const owner = await world.signUp();
  const member = await world.signUp({ name: 'Dayo Cole' });
  const room = await openRoom(owner);
  await join(room, member);
  const memberPage = await phones.open(member, { path: '/rooms' });
  await openSegment(memberPage, 'My rooms');

  const ownerPage = await phones.open(owner, { path: `/rooms/${room.id}` });
  await getButton(ownerPage, 'Members').click();
  await ownerPage.getByRole('button', { name: 'Dayo Cole' }).click();
  await ownerPage.getByRole('button', { name: 'Make admin' }).click();

  await expect(memberPage.getByRole('button', { name: /to join/ })).toHaveText([/Admin$/]);
});

test('a member finds her room by search and leaves it', async ({ world, phones }) => {
  const member = await world.signUp();
  await join(await openRoom(await world.signUp(), { name: 'Ọ̀ṣun Weavers' }), member);
  const page = await phones.open(member, { path: '/rooms' });

  await page.getByRole('searchbox').fill('osun');
  const roomCards = page.getByRole('button', { name: /to join/ });
  await expect(roomCards).toHaveText([/Weavers/]);
  await roomCards.click();
  await getButton(page, 'Leave room').click();
  await getButton(page, 'Leave').click();

  await expect(getButton(page, 'Join room')).toBeVisible();
});

import { naira, ROOM_FEE, routes } from '@zagaye/contract';
import type { Member } from '../../dev/server/client/member';
import { field, openSegment } from '../e2e/market-steps';
import { openRoom, remove } from '../server/rooms/fixtures';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  failCalls,
  getButton,
  shown,
  test,
} from './support';
import { createBoundaryShop } from './support/boundary-shop';

const findRoom = async (member: Member, search: string) =>
  (await member.call(routes.listRooms, { search })).items[0]!;

test('discovering a paid room', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/rooms' });
  await expect(shown(page, 'Lagos Fabric Wholesale')).toBeVisible();
  await captureScreen(page, 'rooms/discover');
  await captureOffline(page, 'rooms/discover-offline');
  await shown(page, 'Lagos Fabric Wholesale').click();
  await expect(getButton(page, 'Join for ₦500')).toBeVisible();
  await captureScreen(page, 'rooms/room-visitor');
  await captureOffline(page, 'rooms/room-offline');
});

test('an unverified user with no rooms', async ({ cast, phones }) => {
  const page = await phones.open(cast.sade, { path: '/rooms' });
  await openSegment(page, 'My rooms');
  await expect(shown(page, 'You are not in a room yet')).toBeVisible();
  await captureScreen(page, 'rooms/my-rooms-empty');
  await getButton(page, 'New room').click();
  await getButton(page, 'Create room').click();
  await captureScreen(page, 'rooms/editor-invalid');
});

test("the owner's screens", async ({ cast: { bisi }, phones }) => {
  const room = await findRoom(bisi, 'Fabric');
  const page = await phones.open(bisi, { path: `/rooms/${room.id}` });
  await expect(getButton(page, 'Edit room')).toBeVisible();
  await captureScreen(page, 'rooms/room-owner');
  await getButton(page, 'Edit room').click();
  await expect(field(page, 'Room name')).toBeVisible();
  await captureScreen(page, 'rooms/editor');
  await getButton(page, 'Back').click();

  await getButton(page, 'Members').click();
  await expect(shown(page, 'Hauwa Bello')).toBeVisible();
  await captureScreen(page, 'rooms/members');
  await captureOffline(page, 'rooms/members-offline');
  await shown(page, 'Hauwa Bello').click();
  await captureScreen(page, 'rooms/member-actions');
  await getButton(page, 'Close').click();
  await openSegment(page, 'Removed');
  await expect(shown(page, 'Nobody is removed')).toBeVisible();
  await captureScreen(page, 'rooms/removed-empty');
});

test('a joining fee in flight, then leaving', async ({ world, phones }) => {
  const member = await world.signUp({ balanceKobo: naira(5_000) });
  const room = await findRoom(member, 'Sewing');
  await world.faults('pending');
  await member.pay({ purpose: 'room_fee', recipient: { roomId: room.id } });
  const page = await phones.open(member, { path: `/rooms/${room.id}` });
  await expect(shown(page, /your money is safe/)).toBeVisible();
  await captureScreen(page, 'rooms/room-processing');
  await world.advance(120);
  await getButton(page, 'Leave room').click();
  await captureScreen(page, 'rooms/leave-dialog');
});

test('screens that fail to load', async ({ cast: { amaka }, phones }) => {
  const path = `/rooms/${(await findRoom(amaka, 'Yaba')).id}`;
  await captureFailing(phones, amaka, '/rooms', 'rooms/discover-failing');
  await captureFailing(phones, amaka, path, 'rooms/room-failing');

  const page = await phones.open(amaka, { path });
  await expect(getButton(page, 'Members')).toBeVisible();
  await failCalls(page);
  await getButton(page, 'Members').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'rooms/members-failing');
});

test('the longest names and the largest fee', async ({ world, phones }) => {
  const { seller: owner, buyer: member } = await createBoundaryShop(world);
  const room = await openRoom(owner, {
    name: 'Association of Aṣọ Òkè Weavers and Lace Sellers, Lagos State',
    feeKobo: ROOM_FEE.maxKobo,
  });
  await member.pay({ purpose: 'room_fee', recipient: { roomId: room.id } });
  await remove(owner, room, member);

  const memberPage = await phones.open(member, { path: '/rooms' });
  await expect(shown(memberPage, room.name)).toBeVisible();
  await captureScreen(memberPage, 'rooms/discover-boundary');
  await shown(memberPage, room.name).click();
  await expect(shown(memberPage, /allows you back/)).toBeVisible();
  await captureScreen(memberPage, 'rooms/room-removed');

  const ownerPage = await phones.open(owner, { path: `/rooms/${room.id}` });
  await getButton(ownerPage, 'Members').click();
  await openSegment(ownerPage, 'Removed');
  await expect(shown(ownerPage, 'Allow back')).toBeVisible();
  await captureScreen(ownerPage, 'rooms/removed');
});

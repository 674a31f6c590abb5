import { naira, type Room, routes } from '@zagaye/contract';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { uploadPhoto } from '../shops/fixtures';
import { join, openRoom, remove, standingOf } from './fixtures';

const world = useWorld();
let owner: Member;
let ada: Member;
let bola: Member;
let room: Room;

beforeAll(async () => {
  [owner, ada, bola] = await Promise.all([
    world.signUp({ name: 'Tunde Bakare' }),
    world.signUp({ name: 'Ada Obi', tier: 0 }),
    world.signUp({ name: 'Bọ́lá Àjàyí', tier: 0 }),
  ]);
});

beforeEach(async () => {
  room = await openRoom(owner);
});

const makeAdmin = (by: Member, member: Member) =>
  by.attempt(routes.setRoomRole, { id: room.id, userId: member.id, role: 'admin' });
const memberCount = async () => (await ada.call(routes.getRoom, { id: room.id })).memberCount;
const readChat = (member: Member) =>
  member.attempt(routes.listMessages, { id: room.conversationId });

it('lets anyone join a free room, once however often she taps', async () => {
  await Promise.all([join(room, ada), join(room, ada), join(room, bola)]);

  const { items } = await ada.call(routes.listRoomMembers, { id: room.id });
  expect(items).toHaveLength(3);
  expect(items).toContainEqual(
    expect.objectContaining({ userId: ada.id, role: 'member', paymentId: null }),
  );
  expect(await memberCount()).toBe(3);
});

it('shows its chat and its members only to members', async () => {
  const statuses = async () => [
    (await readChat(ada)).status,
    (await ada.attempt(routes.listRoomMembers, { id: room.id })).status,
  ];
  expect(await statuses()).toEqual([404, 404]);

  await join(room, ada);
  expect(await statuses()).toEqual([200, 200]);

  await remove(ada, room, ada);
  expect(await statuses()).toEqual([404, 404]);
  expect([await standingOf(ada, room), await memberCount()]).toEqual([null, 1]);
});

it('finds a member by her name without its accents', async () => {
  await join(room, ada, bola);
  const { items } = await owner.call(routes.listRoomMembers, { id: room.id, search: 'BOLA aj' });
  expect(items).toMatchObject([{ userId: bola.id }]);
});

it('keeps a removed member out until the owner allows her back', async () => {
  await join(room, ada, bola);
  await makeAdmin(owner, bola);
  await remove(owner, room, ada);
  const target = { id: room.id, userId: ada.id };

  expect([await standingOf(ada, room), await memberCount()]).toEqual(['removed', 2]);
  expect((await owner.call(routes.listRemovedFromRoom, { id: room.id })).items).toMatchObject([
    { id: ada.id },
  ]);
  expect((await bola.attempt(routes.listRemovedFromRoom, { id: room.id })).status).toBe(403);
  expect((await remove(ada, room, ada)).status).toBe(404);
  for (const other of [ada, bola])
    expect((await other.attempt(routes.allowBackInRoom, target)).status).toBe(403);
  await expect(join(room, ada)).rejects.toThrow('You were removed from this room.');

  await owner.call(routes.allowBackInRoom, target);
  expect(await standingOf(ada, room)).toBeNull();
  await join(room, ada);
  await owner.call(routes.allowBackInRoom, target);
  expect([await standingOf(ada, room), await memberCount()]).toEqual(['member', 3]);
});

it('sends a removed member no further event, message or media, even on an open socket', async () => {
  await join(room, ada, bola);
  const { conversationId } = room;
  const [ownerSocket, adaSocket, bolaSocket] = await Promise.all([
    owner.connect(),
    ada.connect(),
    bola.connect(),
  ]);
  const mediaUrl = await uploadPhoto(owner);
  await ownerSocket.send({ conversationId, kind: 'photo', mediaUrl });
  await adaSocket.next('message:new');
  expect((await ada.request(mediaUrl)).status).toBe(200);

  await remove(owner, room, ada);
  await ownerSocket.send({ conversationId, kind: 'text', body: 'Members only' });
  await bolaSocket.next('message:new', (message) => message.body === 'Members only');

  const reply = await adaSocket.send({ conversationId, kind: 'text', body: 'Hello?' });
  expect(reply.error?.code).toBe('not_found');
  expect(adaSocket.heard('message:new')).toMatchObject([{ kind: 'photo' }]);
  expect((await readChat(ada)).status).toBe(404);
  expect((await ada.request(mediaUrl)).status).toBe(404);
  expect(await adaSocket.next('notice:new')).toMatchObject({
    body: 'You were removed from this room.',
    link: `rooms/${room.id}`,
  });
});

it('lets each role remove only those below it, and only the owner give roles', async () => {
  await join(room, ada, bola);
  expect((await remove(ada, room, bola)).status).toBe(403);
  expect((await makeAdmin(ada, ada)).status).toBe(403);
  expect((await makeAdmin(owner, owner)).error?.code).toBe('wrong_state');
  expect((await remove(owner, room, owner)).error?.code).toBe('wrong_state');

  await makeAdmin(owner, ada);
  await makeAdmin(owner, bola);
  expect((await remove(ada, room, owner)).status).toBe(403);
  expect((await remove(ada, room, bola)).status).toBe(403);

  await owner.call(routes.setRoomRole, { id: room.id, userId: bola.id, role: 'member' });
  expect((await remove(ada, room, bola)).status).toBe(200);
});

describe('when its owner deletes her account', () => {
  let leaver: Member;
  const leave = () => leaver.call(routes.deleteMe, { pin: leaver.pin });

  beforeEach(async () => {
    leaver = await world.signUp();
    room = await openRoom(leaver, { name: 'Handed down', photoUrl: await uploadPhoto(leaver) });
  });

  it('a room with nobody else in it closes', async () => {
    await leave();

    expect((await ada.attempt(routes.getRoom, { id: room.id })).status).toBe(404);
    expect((await ada.attempt(routes.joinRoom, { id: room.id })).status).toBe(404);
    expect((await ada.call(routes.listRooms, { search: 'handed' })).items).toEqual([]);
  });

  it('a room passes to an admin before an older member, and becomes free', async () => {
    await join(room, ada, bola);
    await makeAdmin(leaver, bola);
    await leaver.call(routes.updateRoom, { id: room.id, feeKobo: naira(500) });

    await leave();

    expect(await bola.call(routes.getRoom, { id: room.id })).toMatchObject({
      ownerId: bola.id,
      myStanding: 'owner',
      feeKobo: 0,
      photoUrl: null,
      memberCount: 2,
    });
  });

  it('a room with no admin passes to its longest-standing member, and her other seats are freed', async () => {
    const another = await openRoom(owner);
    await join(another, leaver);
    await join(room, owner, bola, ada);
    await remove(leaver, room, owner);

    await leave();

    expect(await standingOf(bola, room)).toBe('owner');
    expect(await owner.call(routes.getRoom, { id: another.id })).toMatchObject({ memberCount: 1 });
  });
});

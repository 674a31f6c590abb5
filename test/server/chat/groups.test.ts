import { randomUUID } from 'node:crypto';
import { routes } from '@zagaye/contract';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { users } from '../../../server/src/accounts/tables';
import { createConversation } from '../../../server/src/chat/conversations';
import { removeMembers } from '../../../server/src/chat/membership';
import { transaction } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';
import { directChat, group, hears, online, uploadPhoto } from './helpers';

const world = useWorld();

async function trio() {
  const [ada, bola, chidi] = await Promise.all([
    online(world),
    online(world, 'Bola Ade'),
    online(world, 'Chidi Eze'),
  ]);
  return { ada, bola, chidi, id: await group(ada, [bola, chidi]) };
}

async function crowd(length: number) {
  const trader = { displayName: 'Trader', pinHash: 'unused', createdAt: world.now() };
  const rows = await world.ctx.db
    .insert(users)
    .values(Array.from({ length }, () => trader))
    .returning({ id: users.id });
  return rows.map(({ id }) => id);
}

test('someone who is added hears the group at once, with its history read', async () => {
  const { ada, id } = await trio();
  const dayo = await online(world, 'Dayo Cole');
  await ada.say(id, 'Before');

  expect(await ada.call(routes.addGroupMembers, { id, userIds: [dayo.id, dayo.id] })).toMatchObject(
    { memberCount: 4 },
  );
  await ada.say(id, 'Welcome');

  expect(await dayo.socket.next('conversation:update')).toEqual({ conversationId: id });
  await hears(dayo.socket, 'Welcome');
  expect(await dayo.bodies(id)).toEqual(['Before', 'Dayo Cole was added', 'Welcome']);
  expect(await dayo.chat(id)).toMatchObject({ unreadCount: 2 });
});

test('only the admin adds and removes, and the group passes on when she leaves', async () => {
  const { ada, bola, chidi, id } = await trio();
  expect((await bola.attempt(routes.addGroupMembers, { id, userIds: [chidi.id] })).status).toBe(
    403,
  );
  expect((await bola.attempt(routes.removeGroupMember, { id, userId: chidi.id })).status).toBe(403);

  await ada.call(routes.removeGroupMember, { id, userId: ada.id });
  expect(await bola.chat(id)).toMatchObject({
    adminId: bola.id,
    memberCount: 2,
    lastMessage: { body: 'Ada Obi left' },
  });
  await bola.call(routes.removeGroupMember, { id, userId: chidi.id });
  expect((await bola.call(routes.listGroupMembers, { id })).items).toMatchObject([{ id: bola.id }]);
  await bola.call(routes.removeGroupMember, { id, userId: bola.id });
  expect((await bola.call(routes.listConversations)).items).toEqual([]);
});

test('a removed member gets no further event, message or media on a socket that is still open', async () => {
  const { ada, bola, chidi, id } = await trio();
  const mediaUrl = await uploadPhoto(ada);
  await ada.socket.send({ conversationId: id, kind: 'photo', mediaUrl, body: 'Photo' });
  expect((await bola.request(mediaUrl)).status).toBe(200);

  await ada.call(routes.removeGroupMember, { id, userId: bola.id });
  await ada.say(id, 'Secret');
  await hears(chidi.socket, 'Secret');
  await ada.say(await directChat(ada, bola), 'Last');
  await hears(bola.socket, 'Last');

  expect(bola.socket.heard('message:new').map(({ body }) => body)).toEqual(['Photo', 'Last']);
  expect(bola.socket.heard('conversation:left')).toEqual([{ conversationId: id }]);
  expect((await bola.request(mediaUrl)).status).toBe(404);
  expect((await bola.attempt(routes.listMessages, { id })).status).toBe(404);
  expect((await bola.say(id, 'Let me in')).error?.code).toBe('not_found');
});

test('nor on a socket that connects while the removal is being committed', async () => {
  const { ada, bola, chidi, id } = await trio();
  const waitingForLock =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  const { connecting } = await transaction(world.ctx, async (tx) => {
    await removeMembers(tx, id, [bola.id]);
    const connecting = bola.connect();
    await expect
      .poll(async () => (await world.ctx.pool.query(waitingForLock)).rowCount, { timeout: 20_000 })
      .toBe(1);
    return { connecting };
  });
  const late = await connecting;

  await ada.say(id, 'Secret');
  await hears(chidi.socket, 'Secret');
  await ada.say(await directChat(ada, bola), 'Last');
  await hears(late, 'Last');
  expect(late.heard('message:new')).toHaveLength(1);
});

test('nobody is put in a group by someone they have blocked', async () => {
  const { ada, bola } = await trio();
  await bola.call(routes.blockUser, { userId: ada.id });
  await expect(group(ada, [bola])).rejects.toMatchObject({ code: 'forbidden' });
});

test('a group holds 256 members and no more', async () => {
  const ada = await online(world);
  const others = await crowd(256);
  const create = (userIds: string[]) =>
    ada.attempt(routes.createConversation, { type: 'group', title: 'Market', userIds });

  expect((await create(others)).error?.message).toContain('256 members');
  const { id } = (await create(others.slice(1))).body;
  expect(
    (await ada.attempt(routes.addGroupMembers, { id, userIds: others })).error?.message,
  ).toContain('256 members');
  expect(await ada.chat(id)).toMatchObject({ memberCount: 256 });
});

test('a message to a room of 5,000 takes the same two statements as one to a person', async () => {
  const { ada, bola, id: roomId } = await trio();
  const memberIds = [ada.id, bola.id, ...(await crowd(4_998))];
  const room = await transaction(world.ctx, (tx) =>
    createConversation(tx, { type: 'room', title: 'Yaba', createdBy: ada.id, memberIds, roomId }),
  );
  const direct = await directChat(ada, bola);

  for (const id of [direct, room]) {
    await world.settle();
    const queries = vi.spyOn(pg.Client.prototype, 'query');
    await ada.say(id, id);
    await hears(bola.socket, id);
    // The relay's statement runs after local delivery.
    await world.settle();
    // Sweeps run in this process too, so only what names the chat or its sender counts.
    const named = queries.mock.calls.filter(([, values]) =>
      [id, ada.id].some((key) => String(values).includes(key)),
    );
    queries.mockRestore();
    expect(named, 'one to store it and one to relay it').toHaveLength(2);
  }
  expect(
    (await ada.attempt(routes.removeGroupMember, { id: room, userId: bola.id })).error?.code,
  ).toBe('wrong_state');
});

test('a repeated clientId creates one group', async () => {
  const [admin, member] = [await world.signUp({ tier: 0 }), await world.signUp({ tier: 0 })];
  const request = { type: 'group', title: 'Choir', userIds: [member.id], clientId: randomUUID() };

  const [first, second] = await Promise.all([
    admin.call(routes.createConversation, request),
    admin.call(routes.createConversation, request),
  ]);

  expect(second.id).toBe(first.id);
  expect((await member.call(routes.listConversations)).items).toHaveLength(1);
});

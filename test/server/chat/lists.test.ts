import { randomUUID } from 'node:crypto';
import { DAY_MS, routes, SECOND_MS } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { postCard, postLine, reviseCard } from '../../../server/src/chat/cards';
import { transaction } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';
import { directChat, group, hears, online } from './helpers';

const world = useWorld();
const two = () => Promise.all([online(world), online(world, 'Bọ́lá Adé')]);

test('two people have one chat, which the other sees only once it has a message', async () => {
  const [ada, bola] = await two();
  const [id, ...repeats] = await Promise.all([
    directChat(ada, bola),
    directChat(ada, bola),
    directChat(ada, bola),
  ]);
  expect(repeats).toEqual([id, id]);
  expect((await ada.call(routes.listConversations)).items).toMatchObject([
    { id, peer: { id: bola.id }, lastMessage: null },
  ]);
  expect((await bola.call(routes.listConversations)).items).toEqual([]);

  await ada.say(id, 'Hello');
  expect((await bola.call(routes.listConversations)).items).toMatchObject([
    { id, peer: { id: ada.id }, unreadCount: 1, lastMessage: { body: 'Hello' } },
  ]);
  expect(await directChat(bola, ada)).toBe(id);
  await expect(directChat(ada, ada)).rejects.toMatchObject({ status: 400 });
  await expect(directChat(ada, { ...bola, id: randomUUID() })).rejects.toMatchObject({
    status: 404,
  });
});

test("the unread count is the others' messages past the marker, which never moves back", async () => {
  const [ada, bola] = await two();
  const id = await directChat(ada, bola);
  for (const sender of [bola, ada, bola, bola, ada]) await sender.say(id, 'Hi');
  const unreadAfter = async (seq: number) => {
    await ada.call(routes.markConversationRead, { id, seq });
    return (await ada.chat(id)).unreadCount;
  };

  expect(await unreadAfter(0)).toBe(3);
  expect(await unreadAfter(3)).toBe(1);
  expect(await unreadAfter(1)).toBe(1);
  expect(await unreadAfter(999)).toBe(0);
  await bola.say(id, 'One more');
  expect(await ada.chat(id)).toMatchObject({ readSeq: 5, unreadCount: 1 });
});

test('chats page by latest message, and are found by name without accents', async () => {
  const [ada, bola] = await two();
  const direct = await directChat(ada, bola);
  const cloth = await group(ada, [bola], 'Aṣọ òkè 100%');
  const choir = await group(ada, [bola], 'Choir');
  await world.advance(1);
  await bola.say(direct, 'Latest');

  const first = await ada.call(routes.listConversations, { limit: 2 });
  const rest = await ada.call(routes.listConversations, { limit: 2, cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([direct, choir, cloth]);
  expect(rest.nextCursor).toBeNull();

  const found = async (search: string) =>
    (await ada.call(routes.listConversations, { search })).items.map(({ id }) => id);
  expect(await found('BOLA')).toEqual([direct]);
  expect(await found('aso oke')).toEqual([cloth]);
  expect(await found('%')).toEqual([cloth]);
  expect(await found('Obi')).toEqual([]);
  expect((await ada.attempt(routes.listConversations, { cursor: 'nonsense' })).status).toBe(400);
});

test('a search finds a chat that is older than a page of other chats', async () => {
  const [user, match] = await Promise.all([online(world), online(world, 'Adébáyọ̀ Ọlá')]);
  const matchId = await directChat(user, match);
  await user.say(matchId, 'Oldest');
  for (let count = 0; count < 3; count++) {
    await world.advance(DAY_MS / SECOND_MS);
    await user.say(await directChat(user, await online(world)), 'Newer');
  }

  const { items } = await user.call(routes.listConversations, { search: 'adebayo', limit: 1 });

  expect(items.map(({ id }) => id)).toEqual([matchId]);
});

test('chats last active on different days page in order, one at a time', async () => {
  const ada = await online(world);
  const peers = await Promise.all(Array.from({ length: 5 }, () => online(world)));
  const chatIds = await Promise.all(peers.map((peer) => directChat(peer, ada)));
  const advanceDays = (days) => world.advance((days * DAY_MS) / SECOND_MS + 1);
  for (const [index, daysAfter] of [1, 0, 1, 1, 1].entries()) {
    await ada.say(chatIds[index], 'Hello');
    await advanceDays(daysAfter);
  }
  const groupId = await group(ada, peers);
  await advanceDays(1);
  await peers[0].say(chatIds[0], 'A late reply');

  const listedIds = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ada.call(routes.listConversations, { limit: 1, cursor });
    listedIds.push(page.items[0].id);
    cursor = page.nextCursor;
  }

  expect(listedIds).toEqual([chatIds[0], groupId, ...chatIds.slice(1).reverse()]);
});

test('history pages back, and gives just what came after or before a number', async () => {
  const [ada, bola] = await two();
  const id = await directChat(ada, bola);
  for (let count = 0; count < 7; count++) await ada.say(id, 'Hi');
  async function pages(query: object) {
    const found = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: { items: { seq: number }[]; nextCursor: string | null } = await bola.call(
        routes.listMessages,
        { id, limit: 3, cursor, ...query },
      );
      found.push(page.items.map(({ seq }) => seq).join());
      cursor = page.nextCursor;
    }
    return found;
  }

  expect(await pages({})).toEqual(['7,6,5', '4,3,2', '1']);
  expect(await pages({ afterSeq: 4 })).toEqual(['7,6,5']);
  expect(await pages({ afterSeq: 3 })).toEqual(['7,6,5', '4']);
  expect(await pages({ afterSeq: 7 })).toEqual(['']);
  expect(await pages({ beforeSeq: 5 })).toEqual(['4,3,2', '1']);
});

test('a stranger can learn nothing of a chat', async () => {
  const [ada, bola] = await two();
  const id = await directChat(ada, bola);
  const stranger = await online(world);
  for (const route of [
    routes.getConversation,
    routes.listMessages,
    routes.listGroupMembers,
    routes.markConversationRead,
  ]) {
    expect((await stranger.attempt(route, { id })).status).toBe(404);
  }
});

test('a sync with nothing new carries no page', async () => {
  const [ada, bola] = await two();
  const id = await directChat(ada, bola);
  const { version } = await ada.call(routes.syncConversations);
  expect(await ada.call(routes.syncConversations, { version })).toEqual({ version, page: null });

  await bola.say(id, 'News');
  expect((await ada.call(routes.syncConversations, { version })).page?.items).toMatchObject([
    { unreadCount: 1 },
  ]);
});

test('a card goes out only with its commit, and its summary can change', async () => {
  const [ada, bola] = await two();
  const conversationId = await directChat(ada, bola);
  const card = {
    conversationId,
    senderId: ada.id,
    kind: 'order',
    refId: randomUUID(),
    body: 'Order #1',
  } as const;
  const undone = transaction(world.ctx, async (tx) => {
    postLine(tx, conversationId, 'Never said');
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');

  await transaction(world.ctx, async (tx) => postCard(tx, card));
  expect(await hears(ada.socket, 'Order #1')).toMatchObject({ ...card, seq: 1 });
  await transaction(world.ctx, async (tx) => reviseCard(tx, card.refId, 'Order #1 paid'));

  expect(await bola.socket.next('message:revised')).toEqual({
    conversationId,
    seq: 1,
    body: 'Order #1 paid',
  });
  expect(bola.socket.heard('message:new')).toHaveLength(1);
  expect(await bola.chat(conversationId)).toMatchObject({
    unreadCount: 1,
    lastMessage: { body: 'Order #1 paid' },
  });
});

import { randomUUID } from 'node:crypto';
import { Message, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';
import { directChat, hears, online } from './helpers';

const world = useWorld();

async function pair() {
  const [ada, bola] = await Promise.all([online(world), online(world, 'Bola Ade')]);
  return { ada, bola, conversationId: await directChat(ada, bola) };
}

test('a message is stored, acknowledged and delivered', async () => {
  const { ada, bola, conversationId } = await pair();
  const message = Message.parse((await ada.say(conversationId, 'Good morning ma')).message);

  expect(message).toMatchObject({
    seq: 1,
    senderId: ada.id,
    sender: { displayName: 'Ada Obi' },
    status: 'sent',
  });
  expect(await bola.socket.next('message:new')).toEqual(message);
  expect(ada.socket.heard('message:status')).toEqual([
    { clientId: message.clientId, id: message.id, status: 'sent' },
  ]);
  expect((await bola.call(routes.listMessages, { id: conversationId })).items).toEqual([message]);
});

test('re-sends after a lost acknowledgement make one message, even from two sockets at once', async () => {
  const { ada, bola, conversationId } = await pair();
  const draft = { clientId: randomUUID(), conversationId, kind: 'text', body: 'Once' } as const;
  const sockets = [ada.socket, await ada.connect(), await ada.connect()];

  const replies = await Promise.all([...sockets, ...sockets].map((socket) => socket.send(draft)));
  const next = await ada.say(conversationId, 'Next');

  for (const reply of replies) expect(reply).toEqual({ message: replies[0]!.message });
  expect(next.message?.seq).toBe(2);
  await hears(bola.socket, 'Next');
  expect(bola.socket.heard('message:new')).toHaveLength(2);
  expect(await ada.chat(conversationId)).toMatchObject({ unreadCount: 0 });
});

test('two people may use the same client id', async () => {
  const { ada, bola, conversationId } = await pair();
  const draft = { clientId: randomUUID(), conversationId, kind: 'text' } as const;
  await ada.socket.send({ ...draft, body: 'From Ada' });
  await bola.socket.send({ ...draft, body: 'From Bola' });
  expect(await ada.bodies(conversationId)).toEqual(['From Ada', 'From Bola']);
});

test("bursts from both sides are numbered without gaps, each in its sender's order", async () => {
  const { ada, bola, conversationId } = await pair();
  const burst = Array.from({ length: 30 }, (_, index) => String(index));
  await Promise.all(
    burst.flatMap((body) => [ada, bola].map((one) => one.say(conversationId, body))),
  );

  const stored = (
    await ada.call(routes.listMessages, { id: conversationId, limit: 100 })
  ).items.reverse();
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
  for (const { id } of [ada, bola]) {
    expect(stored.filter(({ senderId }) => senderId === id).map(({ body }) => body)).toEqual(burst);
  }
});

test.each([
  ['4,000 × ẹ', 'ẹ'.repeat(4000), 'ẹ'.repeat(4000)],
  [
    '4,000 letters of three code points',
    'e\u0323\u0301'.repeat(4000),
    'e\u0323\u0301'.repeat(4000),
  ],
  ['text with a NUL', 'be\u0000fore', 'before'],
  ['text with half an emoji', 'cut \ud83d', 'cut'],
  ['markup and lines', "<b>'; --</b>\nsecond", "<b>'; --</b>\nsecond"],
])('%s reaches the other side', async (_, typed, received) => {
  const { ada, bola, conversationId } = await pair();
  await ada.say(conversationId, typed);
  expect((await bola.socket.next('message:new')).body).toBe(received);
  expect(await bola.bodies(conversationId)).toEqual([received]);
});

test('a refusal names its cause, and the sender hears that the message failed', async () => {
  const { ada, conversationId } = await pair();
  const stranger = await online(world);

  expect((await ada.say(conversationId, 'ẹ'.repeat(4001))).error?.message).toContain(
    '4,000 characters',
  );
  expect((await ada.say(conversationId, ' \u0000 ')).error?.code).toBe('invalid_input');
  expect((await stranger.say(conversationId, 'Hello')).error?.code).toBe('not_found');
  expect(ada.socket.heard('message:status').map(({ status }) => status)).toEqual([
    'failed',
    'failed',
  ]);
  expect(await ada.bodies(conversationId)).toEqual([]);
});

test('a client cannot make a card or a system line', async () => {
  const { ada, conversationId } = await pair();
  const forged = { conversationId, body: 'Sent ₦50,000', refId: randomUUID() };
  for (const kind of ['order', 'payment', 'auction', 'system']) {
    expect((await ada.socket.send({ ...forged, kind } as never)).error?.code).toBe('invalid_input');
  }
  expect((await ada.socket.send({ ...forged, kind: 'text' })).message).toMatchObject({
    seq: 1,
    refId: null,
  });
});

test('the socket outlives whatever it is sent', async () => {
  const { ada, conversationId } = await pair();
  const { io } = ada.socket;
  for (const payload of [
    null,
    7,
    'text',
    [],
    {},
    Buffer.from('x'),
    { kind: 'text', clientId: {}, body: 3 },
  ]) {
    expect((await io.emitWithAck('message:send', payload)).error.code).toBe('invalid_input');
    io.emit('message:send', payload, 'not a function');
  }
  expect((await io.emitWithAck('message:send')).error.code).toBe('invalid_input');
  io.emit('message:send');
  io.emit('message:send', { clientId: randomUUID(), conversationId, kind: 'text', body: 'No ack' });

  await ada.say(conversationId, 'Still here');
  expect(await ada.bodies(conversationId)).toEqual(['No ack', 'Still here']);
});

test('a block stops both sides until it is lifted, and only the blocker is told why', async () => {
  const { ada, bola, conversationId } = await pair();
  await ada.call(routes.blockUser, { userId: bola.id });
  await ada.call(routes.blockUser, { userId: bola.id });

  expect((await ada.say(conversationId, 'Hi')).error?.message).toContain('You have blocked');
  expect((await bola.say(conversationId, 'Hi')).error?.message).toBe(
    "You can't reach this person on Zagaye.",
  );
  expect([
    (await ada.chat(conversationId)).blocked,
    (await bola.chat(conversationId)).blocked,
  ]).toEqual([true, false]);
  expect((await ada.call(routes.listBlocked)).items).toMatchObject([{ id: bola.id }]);

  await ada.call(routes.unblockUser, { userId: bola.id });
  expect((await bola.say(conversationId, 'Hi')).message?.seq).toBe(1);
  expect((await ada.attempt(routes.blockUser, { userId: ada.id })).status).toBe(400);
  expect((await ada.attempt(routes.blockUser, { userId: randomUUID() })).status).toBe(404);
});

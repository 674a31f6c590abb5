import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createPhoto, readRecording } from '../scenario';
import { expectError, expectModel, signUp } from './client';

export function testChat() {
  let ada, bola, direct;
  beforeAll(async () => {
    [ada, bola] = [await signUp(), await signUp({ balanceKobo: 100_000 })];
    direct = await ada.call('POST /conversations', { type: 'direct', userId: bola.id });
  });
  const sendMessage = async (details) =>
    (await ada.connect()).send({ conversationId: direct.id, ...details });
  const createRoom = (feeKobo) =>
    ada.call('POST /rooms', {
      name: 'Traders',
      description: 'Balogun',
      category: 'trade',
      feeKobo,
    });

  test('a direct chat is a Conversation', () =>
    expectModel(direct, 'Conversation', { type: 'direct', createdBy: ada.id }));

  test('a group is listed with its unreadCount', async () => {
    const { id } = await ada.call('POST /conversations', {
      type: 'group',
      title: 'Family',
      userIds: [bola.id],
    });
    await sendMessage({ conversationId: id, kind: 'text', body: 'Hello' });

    const { items } = await bola.call('GET /conversations');
    expectModel(items[0], 'Conversation', { id, type: 'group', title: 'Family', unreadCount: 1 });
  });

  test('the acknowledgement, message:new and the history carry the same Message', async () => {
    const receiver = await bola.connect();
    const { message } = await sendMessage({ kind: 'text', body: 'Hello' });

    expectModel(message, 'Message', { senderId: ada.id, body: 'Hello', status: 'sent' });
    expect(await receiver.waitForEvent('message:new', ({ id }) => id === message.id)).toEqual(
      message,
    );
    expect((await bola.call(`GET /conversations/${direct.id}/messages`)).items[0]).toEqual(message);
  });

  test('message:status tells the sender the id', async () => {
    const [socket, clientId] = [await ada.connect(), randomUUID()];
    const { message } = await socket.send({
      clientId,
      conversationId: direct.id,
      kind: 'text',
      body: 'Hello',
    });
    expect(await socket.waitForEvent('message:status')).toEqual({
      clientId,
      id: message.id,
      status: 'sent',
    });
  });

  test('a refused message is acknowledged with an error', async () => {
    expect(await sendMessage({ kind: 'text', body: '' })).toMatchObject({
      error: { code: 'invalid_input', message: expect.any(String) },
    });
  });

  test.for([
    [{ kind: 'photo' }, createPhoto],
    [{ kind: 'voice', durationSec: 3 }, () => readRecording('3-seconds.m4a')],
  ])('an upload is sent as %j', async ([details, createFile]) => {
    const form = new FormData();
    form.set('file', new Blob([await createFile()]));
    const { url } = await ada.call('POST /media', form);

    const { message } = await sendMessage({ ...details, mediaUrl: url });
    expectModel(message, 'Message', { ...details, mediaUrl: url });
  });

  test('POST /rooms returns the Room', async () => {
    expectModel(await createRoom(0), 'Room', {
      ownerId: ada.id,
      category: 'trade',
      memberCount: 1,
    });
  });

  test('a free room is joined directly', async () => {
    const { id } = await createRoom(0);
    expectModel(await bola.call(`POST /rooms/${id}/join`), 'RoomMember', {
      roomId: id,
      userId: bola.id,
      role: 'member',
    });
  });

  test('a paid room is joined by a room_fee payment', async () => {
    const { id } = await createRoom(50_000);
    const payment = await bola.pay('room_fee', { roomId: id }, 50_000);

    const { items } = await ada.call(`GET /rooms/${id}/members`);
    expectModel(items[0], 'RoomMember', { userId: bola.id, paymentId: payment.id });
  });

  test('a removed member gets a 404', async () => {
    const { id } = await createRoom(0);
    await bola.call(`POST /rooms/${id}/join`);

    expectModel(await ada.call(`DELETE /rooms/${id}/members/${bola.id}`), 'RoomMember', {
      userId: bola.id,
    });
    await expectError(bola.call(`GET /rooms/${id}/members`), 404, 'not_found');
  });
}

import { buffer } from 'node:stream/consumers';
import { routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';
import { directChat, group, online, uploadPhoto } from './helpers';

const world = useWorld();

test("a deleted sender's messages are anonymous, and can still be marked read", async () => {
  const [ada, bola] = await Promise.all([online(world), online(world, 'Bola Ade')]);
  const direct = await directChat(ada, bola);
  const managed = await group(ada, [bola]);
  const left = await group(bola, [ada]);
  const mediaUrl = await uploadPhoto(ada);
  await ada.socket.send({ conversationId: direct, kind: 'photo', mediaUrl });
  for (const id of [direct, managed, left]) await ada.say(id, 'Goodbye');
  await ada.call(routes.removeGroupMember, { id: left, userId: ada.id });

  await ada.call(routes.deleteMe, { pin: ada.pin });

  for (const id of [direct, managed, left]) {
    const history = JSON.stringify(await bola.call(routes.listMessages, { id }));
    expect(history).toContain('Goodbye');
    expect(history).not.toMatch(new RegExp(`Ada|${ada.id}|${mediaUrl}`));
    expect((await bola.chat(id)).unreadCount).toBeGreaterThan(0);
    await bola.call(routes.markConversationRead, { id });
    expect(await bola.chat(id)).toMatchObject({
      unreadCount: 0,
      memberCount: 1,
      historyVersion: 1,
    });
  }
  expect((await bola.chat(direct)).peer?.displayName).toBe('Deleted account');
  expect((await bola.chat(managed)).adminId).toBe(bola.id);
  expect((await bola.say(direct, 'Are you there?')).error?.code).toBe('recipient_unavailable');
  expect((await bola.request(mediaUrl)).status).toBe(404);

  await world.settle();
  await expect(buffer(world.ctx.media.read(mediaUrl.split('/').at(-1)!))).rejects.toThrow('ENOENT');
});

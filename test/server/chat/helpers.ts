import { routes } from '@zagaye/contract';
import sharp from 'sharp';
import type { Member, World } from '../../support/server';

type Socket = Awaited<ReturnType<Member['connect']>>;

/** Someone who has signed up, and is connected. */
export async function online(world: World, name = 'Ada Obi') {
  const member = await world.signUp({ name, tier: 0 });
  const socket = await member.connect();
  return {
    ...member,
    socket,
    say: (conversationId: string, body: string) =>
      socket.send({ conversationId, kind: 'text', body }),
    chat: (id: string) => member.call(routes.getConversation, { id }),
    bodies: async (id: string) =>
      (await member.call(routes.listMessages, { id, limit: 100 })).items
        .map(({ body }) => body)
        .reverse(),
  };
}

export const directChat = async (member: Member, other: Member) =>
  (await member.call(routes.createConversation, { type: 'direct', userId: other.id })).id;

export async function group(admin: Member, others: Member[], title = 'Balogun Traders') {
  const userIds = others.map(({ id }) => id);
  return (await admin.call(routes.createConversation, { type: 'group', title, userIds })).id;
}

export const hears = (socket: Socket, body: string) =>
  socket.next('message:new', (message) => message.body === body);

export const canvas = (width = 64, height = 48, background = 'indigo') =>
  sharp({ create: { width, height, channels: 3, background } });

export const uploadPhoto = async (member: Member) =>
  (await member.upload(await canvas().jpeg().toBuffer())).url;

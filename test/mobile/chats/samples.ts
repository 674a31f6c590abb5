import { randomUUID } from 'node:crypto';
import { type Conversation, type Message, routes } from '@zagaye/contract';
import { createPhone, onePage } from '../../support/app';

export const aPerson = (displayName = 'Kemi Sanni') => ({
  id: randomUUID(),
  displayName,
  photoUrl: null,
});

export function aChat(details: Partial<Conversation> = {}): Conversation {
  const peer = aPerson();
  return {
    id: randomUUID(),
    type: 'direct',
    title: null,
    photoUrl: null,
    peer,
    blocked: false,
    adminId: null,
    circleId: null,
    roomId: null,
    memberCount: 2,
    lastMessage: null,
    readSeq: 0,
    unreadCount: 0,
    historyVersion: 0,
    createdBy: peer.id,
    createdAt: '2027-01-04T09:00:00.000Z',
    ...details,
  };
}

export const aMessage = (
  chat: Conversation,
  seq: number,
  details: Partial<Message> = {},
): Message => ({
  id: randomUUID(),
  conversationId: chat.id,
  seq,
  clientId: null,
  senderId: chat.peer?.id ?? null,
  sender: chat.peer,
  kind: 'text',
  body: `Message ${seq}`,
  mediaUrl: null,
  durationSec: null,
  refId: null,
  sentAt: new Date(Date.parse(chat.createdAt) + seq * 1000).toISOString(),
  status: 'sent',
  ...details,
});

export const endingWith = (chat: Conversation, seq: number, details?: Partial<Message>) => ({
  ...chat,
  lastMessage: aMessage(chat, seq, details),
});

export const synced = (...chats: Conversation[]) => ({
  version: randomUUID(),
  page: onePage(...chats),
});

export function phoneWith(...chats: Conversation[]) {
  const phone = createPhone();
  phone.api.reply(routes.syncConversations, synced(...chats));
  phone.api.reply(routes.markConversationRead);
  return phone;
}

import { foldForSearch, type Conversation } from '@zagaye/contract';

export const DELETED_SENDER = { displayName: 'Deleted account', photoUrl: null };

export const chatName = (chat: Conversation) => chat.peer?.displayName ?? chat.title ?? '';

export const peerIsDeleted = (chat: Conversation) => chat.type === 'direct' && chat.memberCount < 2;

/** Whether the user can write in this chat, as far as she may know. */
export const isReachable = (chat: Conversation) => !chat.blocked && !peerIsDeleted(chat);

export const nameMatches = (name: string, typed: string) =>
  foldForSearch(name).includes(foldForSearch(typed.trim()));

export const formatMemberCount = (count: number) =>
  count === 1 ? '1 member' : `${count.toLocaleString('en')} members`;

/** "0:42". */
export const formatSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import type { ApiError } from './errors';
import { byId, id, instant, pageOf, PageQuery, Person, phone, searchText, text } from './fields';
import { mediaUrl } from './media';
import type { Routes } from './route';

export const Message = z
  .object({
    id,
    conversationId: id,
    seq: z.int().describe('Counts up from 1 in its conversation, with no gaps.'),
    clientId: id.nullable(),
    senderId: id.nullable().describe('Null for a system line, and once the sender is deleted.'),
    sender: Person.nullable(),
    kind: z.enum(['text', 'photo', 'voice', 'order', 'payment', 'auction', 'system']),
    body: z.string().nullable().describe("The text, a photo's caption, or a card's summary."),
    mediaUrl: z.string().nullable(),
    durationSec: z.int().nullable(),
    refId: id.nullable().describe("A card's order, payment or auction; the user a line names."),
    sentAt: instant,
    status: z.enum(['queued', 'sent', 'failed']).describe('Always `sent` from the server.'),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof Message>;

export const Conversation = z
  .object({
    id,
    type: z.enum(['direct', 'group', 'room']),
    title: z.string().nullable(),
    photoUrl: z.string().nullable(),
    peer: Person.nullable().describe('The other person in a direct chat.'),
    blocked: z.boolean().describe('Whether I have blocked the peer.'),
    adminId: id.nullable().describe('Who manages a group. Null where a circle or room does.'),
    circleId: id.nullable(),
    roomId: id.nullable(),
    memberCount: z.int().describe('1 in a direct chat whose peer has deleted their account.'),
    lastMessage: Message.nullable(),
    readSeq: z.int(),
    unreadCount: z.int(),
    historyVersion: z.int().describe('Rises when old messages change: drop any cached ones.'),
    createdBy: id,
    createdAt: instant,
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof Conversation>;

const messageRules = { max: LIMITS.messageCharacters, multiline: true };
export const messageText = text('A message', messageRules);

export const VOICE_NOTE_TOO_LONG = `A voice note can be ${LIMITS.voiceNoteSeconds / 60} minutes at most`;
const addressed = { clientId: id, conversationId: id };

/** What a client may send. Cards and system lines come only from the server. */
export const OutgoingMessage = z.discriminatedUnion(
  'kind',
  [
    z.object({ ...addressed, kind: z.literal('text'), body: messageText }),
    z.object({
      ...addressed,
      kind: z.literal('photo'),
      mediaUrl,
      body: text('A caption', { ...messageRules, mayBeEmpty: true }).nullish(),
    }),
    z.object({
      ...addressed,
      kind: z.literal('voice'),
      mediaUrl,
      durationSec: z
        .int()
        .nonnegative()
        .max(LIMITS.voiceNoteSeconds, VOICE_NOTE_TOO_LONG)
        .nullish(),
    }),
  ],
  'A message can be text, a photo or a voice note',
);
export type OutgoingMessage = z.input<typeof OutgoingMessage>;

export type SendReply = { message: Message; error?: never } | { message?: never; error: ApiError };

export const GROUP_IS_FULL = `A group can have ${LIMITS.groupMembers} members at most`;

const groupTitle = text('A group name', { max: LIMITS.nameCharacters });
const userIds = z
  .array(id)
  .min(1, 'Choose at least one person')
  .max(LIMITS.groupMembers, GROUP_IS_FULL);

export const NewGroup = z.object({
  type: z.literal('group'),
  title: groupTitle,
  userIds,
  clientId: id.optional().describe('A repeated clientId returns the first group.'),
});
export type NewGroup = z.infer<typeof NewGroup>;

export const ContactMatch = z
  .object({ phone: z.string().describe('As it was sent.'), person: Person })
  .meta({ id: 'ContactMatch' });
export type ContactMatch = z.infer<typeof ContactMatch>;

const seqInQuery = z.coerce.number<number>().pipe(z.int32().nonnegative());
const byUser = z.object({ userId: id });
const contactBatch = `Send ${LIMITS.contactsPerRequest.toLocaleString('en')} numbers at a time at most`;

export const chatRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'List my chats, by latest message',
    input: PageQuery.extend({ search: searchText.optional() }),
    reply: pageOf(Conversation),
  },
  syncConversations: {
    method: 'GET',
    path: '/conversations/sync',
    summary: 'Read the first page of my chats, unless it is still at this version',
    input: z.object({ version: z.string().max(64).optional() }),
    reply: z.object({ version: z.string(), page: pageOf(Conversation).nullable() }),
  },
  createConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Open a direct chat or start a group',
    input: z.discriminatedUnion('type', [byUser.extend({ type: z.literal('direct') }), NewGroup]),
    reply: Conversation,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a chat',
    params: byId,
    reply: Conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "List a chat's messages, or only those after or before a sequence number",
    params: byId,
    input: PageQuery.extend({ afterSeq: seqInQuery.optional(), beforeSeq: seqInQuery.optional() }),
    reply: pageOf(Message),
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Move my read marker on, to the latest message if none is named',
    params: byId,
    input: z.object({ seq: z.int32().nonnegative().optional() }),
  },
  listGroupMembers: {
    method: 'GET',
    path: '/conversations/:id/members',
    summary: "List a chat's members",
    params: byId,
    input: PageQuery,
    reply: pageOf(Person),
  },
  addGroupMembers: {
    method: 'POST',
    path: '/conversations/:id/members',
    summary: 'Add people to a group that I manage',
    params: byId,
    input: z.object({ userIds }),
    reply: Conversation,
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/conversations/:id/members/:userId',
    summary: 'Leave a group, or remove someone from one that I manage',
    params: z.object({ id, userId: id }),
  },
  listBlocked: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the people I have blocked',
    input: PageQuery,
    reply: pageOf(Person),
  },
  blockUser: { method: 'PUT', path: '/blocks/:userId', summary: 'Block someone', params: byUser },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock someone',
    params: byUser,
  },
  matchContacts: {
    method: 'POST',
    path: '/contacts/match',
    summary: 'Find which of these numbers use Zagaye; none is stored',
    input: z.object({
      phones: z.array(z.string()).max(LIMITS.contactsPerRequest, contactBatch),
    }),
    reply: pageOf(ContactMatch),
  },
  lookUpNumber: {
    method: 'POST',
    path: '/contacts/look-up',
    summary: 'Find the person with this number',
    input: z.object({ phone }),
    reply: Person,
  },
} as const satisfies Routes;

export interface ChatEvents {
  /** The socket now hears all of its chats, so a fetch made after this misses nothing. */
  'chat:ready': () => void;
  /** To every socket of every member, but the one that sent it. */
  'message:new': (message: Message) => void;
  'message:status': (status: { clientId: string; id?: string; status: 'sent' | 'failed' }) => void;
  /** A card's summary changed. */
  'message:revised': (revision: { conversationId: string; seq: number; body: string }) => void;
  /** I joined this chat, or its name, photo or history changed: fetch it. */
  'conversation:update': (change: { conversationId: string }) => void;
  /** I am no longer in this chat. It is the last that I hear of it. */
  'conversation:left': (change: { conversationId: string }) => void;
}

export interface ClientEvents {
  'message:send': (message: OutgoingMessage, acknowledge: (reply: SendReply) => void) => void;
}

import { createHash } from 'node:crypto';
import { type CheckedInput, type Conversation, id, type routes } from '@zagaye/contract';
import { and, desc, eq, gt, lt, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { findPerson, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { containsText, foldText } from '../platform/text-search';
import { directConversationId } from './conversations';
import { membershipOf } from './membership';
import { presentMessage } from './present';
import { blocks, conversations, members, messages } from './tables';

const SYNCED_CHATS = 50;

const peers = alias(users, 'peers');
const isPeerOf = (userId: string) =>
  eq(
    peers.id,
    sql`coalesce(nullif(${conversations.firstUserId}, ${userId}), ${conversations.secondUserId})`,
  );

const latestFirst = [desc(conversations.activeAt), desc(conversations.id)];
const ListKey = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), id]);

/** Picks the page from her memberships alone, and only then joins what each row shows. */
function selectChats(ctx: Context, userId: string, where: SQL | undefined, limit: number) {
  const page = ctx.db
    .select({
      id: conversations.id,
      readSeq: members.readSeq,
      sentSinceRead: members.sentSinceRead,
    })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .where(and(eq(members.userId, userId), where))
    .orderBy(...latestFirst)
    .limit(limit)
    .as('page');

  return ctx.db
    .select({
      chat: conversations,
      readSeq: page.readSeq,
      sentSinceRead: page.sentSinceRead,
      peer: { id: peers.id, displayName: peers.displayName, photoUrl: peers.photoUrl },
      blockedId: blocks.blockedId,
      message: messages,
      sender: personColumns,
    })
    .from(page)
    .innerJoin(conversations, eq(conversations.id, page.id))
    .leftJoin(peers, isPeerOf(userId))
    .leftJoin(blocks, and(eq(blocks.blockerId, userId), eq(blocks.blockedId, peers.id)))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, page.id), eq(messages.seq, conversations.lastSeq)),
    )
    .leftJoin(users, eq(users.id, messages.senderId))
    .orderBy(...latestFirst);
}

type ChatRow = Awaited<ReturnType<typeof selectChats>>[number];

const presentChat = ({ chat, message, ...row }: ChatRow): Conversation => ({
  id: chat.id,
  type: chat.type,
  title: chat.title,
  photoUrl: chat.photoUrl,
  peer: row.peer,
  blocked: row.blockedId !== null,
  adminId: chat.adminId,
  circleId: chat.circleId,
  roomId: chat.roomId,
  memberCount: chat.memberCount,
  lastMessage: message && presentMessage(message, row.sender),
  readSeq: row.readSeq,
  unreadCount: chat.lastSeq - row.readSeq - row.sentSinceRead,
  historyVersion: chat.historyVersion,
  createdBy: chat.createdBy,
  createdAt: chat.createdAt.toISOString(),
});

export async function readConversation(ctx: Context, userId: string, conversationId: string) {
  const [row] = await selectChats(ctx, userId, eq(members.conversationId, conversationId), 1);
  if (!row) throw notFound('chat');
  return presentChat(row);
}

/** Matches a group or room by its title, and a direct chat by its peer's name. */
function hasName(ctx: Context, userId: string, search: string) {
  const peerName = ctx.db.select({ name: peers.foldedName }).from(peers).where(isPeerOf(userId));
  return containsText(sql`coalesce(${foldText(conversations.title)}, ${peerName})`, search);
}

/** Excludes direct chats too old to be among the next `rowCount`, so that they are not sorted. */
function isRecentEnough(
  ctx: Context,
  userId: string,
  rowCount: number,
  beforeMs?: number,
  condition?: SQL,
) {
  const beforeDate = beforeMs === undefined ? 'infinity' : new Date(beforeMs).toISOString();
  // A subquery and not a join, so that the index scan stops at the `rowCount`th match.
  const meetsCondition =
    condition &&
    sql`(select ${condition} from ${conversations} where ${eq(conversations.id, members.conversationId)})`;
  const oldestDate = ctx.db
    .select({ activeOn: members.activeOn })
    .from(members)
    .where(and(eq(members.userId, userId), lt(members.activeOn, beforeDate), meetsCondition))
    .orderBy(desc(members.activeOn))
    .offset(rowCount - 1)
    .limit(1);
  return sql`${members.activeOn} >= coalesce(${oldestDate}, '-infinity')`;
}

export async function listConversations(
  ctx: Context,
  userId: string,
  { cursor, limit, search }: CheckedInput<typeof routes.listConversations>,
) {
  const key = readCursor(cursor, ListKey);
  const matchesSearch = search ? hasName(ctx, userId, search) : undefined;
  const where = and(
    or(gt(conversations.lastSeq, 0), eq(members.listedWhileEmpty, true)),
    key && sql`(${conversations.activeAt}, ${conversations.id}) < (${new Date(key[0])}, ${key[1]})`,
    matchesSearch,
    isRecentEnough(ctx, userId, limit + 1, key?.[0], matchesSearch),
  );
  const rows = await selectChats(ctx, userId, where, limit + 1);
  return toPage(rows, limit, ({ chat }) => [chat.activeAt.getTime(), chat.id], presentChat);
}

/** The version is a digest of the page, so no kind of change can be forgotten. */
export async function syncConversations(ctx: Context, userId: string, knownVersion?: string) {
  const page = await listConversations(ctx, userId, { limit: SYNCED_CHATS });
  const version = createHash('sha256').update(JSON.stringify(page)).digest('base64url');
  return { version, page: version === knownVersion ? null : page };
}

/** Puts the chat in her own list at once. The other sees it with its first message. */
export async function openDirectChat(ctx: Context, userId: string, otherId: string) {
  if (!(await findPerson(ctx, otherId))) throw notFound('person');
  const conversationId = await directConversationId(ctx, userId, otherId);
  await ctx.db
    .update(members)
    .set({ listedWhileEmpty: true })
    .where(membershipOf(userId, conversationId));
  return conversationId;
}

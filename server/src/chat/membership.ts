import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context, Tx, UserSocket } from '../platform/context';
import { statement, transaction } from '../platform/database';
import { emitToUsers, userChannel } from '../platform/realtime';
import { notFound } from '../platform/refusal';
import { conversations, members } from './tables';

/** The socket channel of a group's or a room's members. */
export const conversationChannel = (conversationId: string) => `conversation:${conversationId}`;

interface Audience {
  conversationId: string;
  firstUserId: string | null;
  secondUserId: string | null;
}

/** A direct chat goes by its two users' channels, so a socket needn't join one for each. */
export const channelsOf = ({ conversationId, firstUserId, secondUserId }: Audience) =>
  firstUserId && secondUserId
    ? [userChannel(firstUserId), userChannel(secondUserId)]
    : [conversationChannel(conversationId)];

export const membershipOf = (userId: string, conversationId: string) =>
  and(eq(members.userId, userId), eq(members.conversationId, conversationId));

/** Refuses unless she is in the chat. */
export async function requireMember(ctx: Context, userId: string, conversationId: string) {
  const [chat] = await ctx.db
    .select({ lastSeq: conversations.lastSeq })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .where(membershipOf(userId, conversationId));
  if (!chat) throw notFound('chat');
  return chat;
}

export async function lockConversation(tx: Tx, conversationId: string) {
  const [conversation] = await tx.db
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update');
  if (!conversation) throw notFound('chat');
  return conversation;
}

const countMembers = (tx: Tx, conversationId: string, change: number) =>
  tx.db
    .update(conversations)
    .set({ memberCount: sql`${conversations.memberCount} + ${change}` })
    .where(eq(conversations.id, conversationId));

/** Newcomers can read the history, but none of it counts as unread. Returns those who were new. */
export async function addMembers(tx: Tx, conversationId: string, userIds: string[]) {
  if (userIds.length === 0) return [];
  const { lastSeq } = await lockConversation(tx, conversationId);
  const rows = await tx.db
    .insert(members)
    .values(userIds.map((userId) => ({ userId, conversationId, readSeq: lastSeq })))
    .onConflictDoNothing()
    .returning({ userId: members.userId });
  const added = rows.map((row) => row.userId);
  if (added.length === 0) return added;

  await countMembers(tx, conversationId, added.length);
  moveSockets(tx, added, 'socketsJoin', conversationId);
  emitToUsers(tx, added, 'conversation:update', { conversationId });
  return added;
}

/** Returns those who were members. */
export async function removeMembers(tx: Tx, conversationId: string, userIds: string[]) {
  await lockConversation(tx, conversationId);
  const rows = await tx.db
    .delete(members)
    .where(and(eq(members.conversationId, conversationId), inArray(members.userId, userIds)))
    .returning({ userId: members.userId });
  const removed = rows.map((row) => row.userId);
  if (removed.length === 0) return removed;

  await countMembers(tx, conversationId, -removed.length);
  moveSockets(tx, removed, 'socketsLeave', conversationId);
  emitToUsers(tx, removed, 'conversation:left', { conversationId });
  return removed;
}

function moveSockets(
  tx: Tx,
  userIds: string[],
  move: 'socketsJoin' | 'socketsLeave',
  conversationId: string,
) {
  const sockets = tx.io.in(userIds.map(userChannel));
  tx.afterCommit(() => {
    // The relay moves this process's sockets only after a round trip, which an event could overtake.
    sockets.local[move](conversationChannel(conversationId));
    sockets[move](conversationChannel(conversationId));
  });
}

const holdSharedMemberships = statement((db) =>
  db
    .select({ conversationId: members.conversationId })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversationId))
    .where(and(eq(members.userId, sql.placeholder('userId')), ne(conversations.type, 'direct')))
    .orderBy(members.conversationId)
    .for('key share', { of: members }),
);

/** Joins with the memberships locked, so a removal comes wholly before the join or wholly after. */
export const joinChannels = (ctx: Context, socket: UserSocket) =>
  transaction(ctx, async (tx) => {
    const rows = await holdSharedMemberships(tx, { userId: socket.data.userId });
    await socket.join(rows.map((row) => conversationChannel(row.conversationId)));
  });

import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { statement, transaction } from '../platform/database';
import { emitTo } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { addMembers, conversationChannel } from './membership';
import { conversations, members } from './tables';

/** A query for the id of the direct chat of two users, in either order. */
export const selectDirectConversation = (
  db: Context['db'],
  userId: SQLWrapper,
  otherId: SQLWrapper,
) =>
  db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.firstUserId, sql`least(${userId}::uuid, ${otherId})`),
        eq(conversations.secondUserId, sql`greatest(${userId}::uuid, ${otherId})`),
      ),
    );

const findDirect = statement((db) =>
  selectDirectConversation(db, sql.placeholder('firstUserId'), sql.placeholder('secondUserId')),
);

/** Finds or creates the one chat of two people. It is in no Chats list until it has a message. */
export async function directConversationId(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<string> {
  if (userId === otherId) throw new Refusal('invalid_input', 'Choose someone other than yourself.');
  const [firstUserId, secondUserId] = [userId, otherId].sort();
  const pair = { firstUserId, secondUserId };
  const [known] = await findDirect(ctx, pair);
  if (known) return known.id;

  return transaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const [created] = await tx.db
      .insert(conversations)
      .values({
        ...pair,
        type: 'direct',
        memberCount: 2,
        createdBy: userId,
        createdAt: now,
        activeAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: conversations.id });
    if (!created) return (await findDirect(tx, pair))[0]!.id;

    const seat = { conversationId: created.id, listedWhileEmpty: false };
    await tx.db.insert(members).values([
      { ...seat, userId },
      { ...seat, userId: otherId },
    ]);
    return created.id;
  });
}

interface NewConversation {
  type: 'group' | 'room';
  title: string;
  createdBy: string;
  clientId?: string;
  memberIds: string[];
  /** With either of these, that circle or room decides who is in it. */
  circleId?: string;
  roomId?: string;
}

export async function createConversation(
  tx: Tx,
  { memberIds, ...details }: NewConversation,
): Promise<string> {
  const now = tx.clock.now();
  const adminId = details.circleId || details.roomId ? null : details.createdBy;
  const [created] = await tx.db
    .insert(conversations)
    .values({ ...details, adminId, createdAt: now, activeAt: now })
    .returning({ id: conversations.id });
  await addMembers(tx, created!.id, memberIds);
  return created!.id;
}

export async function describeConversation(
  tx: Tx,
  conversationId: string,
  { title, photoUrl }: { title?: string; photoUrl?: string | null },
) {
  if (title === undefined && photoUrl === undefined) return;
  await tx.db
    .update(conversations)
    .set({ title, photoUrl })
    .where(eq(conversations.id, conversationId));
  announceChange(tx, conversationId);
}

/** Has the members of a group or room fetch it again. */
export const announceChange = (tx: Tx, conversationId: string) =>
  emitTo(tx, [conversationChannel(conversationId)], 'conversation:update', { conversationId });

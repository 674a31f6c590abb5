import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Tx } from '../platform/context';
import { emitTo } from '../platform/realtime';
import { handGroupsOn } from './groups';
import { channelsOf } from './membership';
import { blocks, conversations, members, messages } from './tables';

/** Takes her out of every chat. Her messages keep their places, so unread counts still add up. */
export async function forgetChatter(tx: Tx, userId: string) {
  const namesHer = and(eq(messages.refId, userId), eq(messages.kind, 'system'));
  const hersEver = inArray(
    conversations.id,
    union(
      tx.db.select({ id: members.conversationId }).from(members).where(eq(members.userId, userId)),
      tx.db
        .select({ id: messages.conversationId })
        .from(messages)
        .where(or(eq(messages.senderId, userId), namesHer)),
    ),
  );
  const chats = await tx.db
    .select()
    .from(conversations)
    .where(hersEver)
    .orderBy(conversations.id)
    .for('no key update');
  await tx.db
    .update(conversations)
    .set({ historyVersion: sql`history_version + 1` })
    .where(hersEver);

  const left = await tx.db.delete(members).where(eq(members.userId, userId)).returning();
  const leftIds = left.map((member) => member.conversationId);
  await tx.db
    .update(conversations)
    .set({ memberCount: sql`member_count - 1` })
    .where(inArray(conversations.id, leftIds));
  await handGroupsOn(tx, userId, leftIds);

  await tx.db
    .update(messages)
    .set({ senderId: null, clientId: null, uploadId: null })
    .where(eq(messages.senderId, userId));
  await tx.db
    .update(messages)
    .set({ refId: null, body: 'This line named a deleted account' })
    .where(namesHer);
  await tx.db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));

  for (const { id: conversationId, ...pair } of chats) {
    emitTo(tx, channelsOf({ ...pair, conversationId }), 'conversation:update', { conversationId });
  }
}

import type { CheckedInput, routes } from '@zagaye/contract';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { membershipOf, requireMember } from './membership';
import { presentMessage } from './present';
import { members, messages } from './tables';

export const selectMessages = (ctx: Context) =>
  ctx.db
    .select({ message: messages, sender: personColumns })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId));

export async function listMessages(
  ctx: Context,
  userId: string,
  {
    id,
    cursor,
    limit,
    afterSeq = 0,
    beforeSeq = Infinity,
  }: CheckedInput<typeof routes.listMessages>,
) {
  const { lastSeq } = await requireMember(ctx, userId, id);
  // Numbers have no gaps, so both ends are known and no query plan can read more than the page.
  const below = Math.min(readCursor(cursor, z.int32().positive()) ?? beforeSeq, lastSeq + 1);
  const above = Math.max(afterSeq, below - limit - 2);
  const rows = await selectMessages(ctx)
    .where(and(eq(messages.conversationId, id), gt(messages.seq, above), lt(messages.seq, below)))
    .orderBy(desc(messages.seq))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.message.seq,
    (row) => presentMessage(row.message, row.sender),
  );
}

/** The marker only moves on, and never past the last message. */
export async function markRead(
  ctx: Context,
  userId: string,
  conversationId: string,
  seq = Infinity,
) {
  const { lastSeq } = await requireMember(ctx, userId, conversationId);
  const readSeq = Math.min(seq, lastSeq);
  const ownPassed = sql`
    select count(*) from ${messages}
    where conversation_id = ${conversationId} and seq > read_seq and seq <= ${readSeq}
      and sender_id is not distinct from ${userId} and sent_since_read > 0`;
  await ctx.db
    .update(members)
    .set({ readSeq, sentSinceRead: sql`sent_since_read - (${ownPassed})` })
    .where(and(membershipOf(userId, conversationId), lt(members.readSeq, readSeq)));
}

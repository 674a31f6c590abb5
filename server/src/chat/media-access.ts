import { and, eq, exists, isNotNull, or, sql } from 'drizzle-orm';
import { uploads } from '../media/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { notFound } from '../platform/refusal';
import { members, messages } from './tables';

const findVisible = statement((db) => {
  const userId = sql.placeholder('userId');
  const sentToHer = db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(members, eq(members.conversationId, messages.conversationId))
    .where(and(eq(messages.uploadId, uploads.id), eq(members.userId, userId)));
  return db
    .select()
    .from(uploads)
    .where(
      and(
        eq(uploads.id, sql.placeholder('uploadId')),
        isNotNull(uploads.ownerId),
        or(eq(uploads.published, true), eq(uploads.ownerId, userId), exists(sentToHer)),
      ),
    );
});

/** An upload that is hers, is published, or was sent in a chat that she is in now. */
export async function visibleUpload(ctx: Context, userId: string, uploadId: string) {
  const [upload] = await findVisible(ctx, { userId, uploadId });
  if (!upload) throw notFound('file');
  return upload;
}

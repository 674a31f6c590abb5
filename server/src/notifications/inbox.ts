import type { Notice } from '@zagaye/contract';
import { and, desc, eq, lte, not } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notices } from './tables';

export const presentNotice = (notice: Pick<typeof notices.$inferSelect, keyof Notice>): Notice => ({
  id: notice.id,
  title: notice.title,
  body: notice.body,
  link: notice.link,
  read: notice.read,
  createdAt: notice.createdAt.toISOString(),
});

export async function listNotices(
  ctx: Context,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), olderThan(notices.serial, cursor)))
    .orderBy(desc(notices.serial))
    .limit(limit + 1);
  return toPage(rows, limit, (notice) => notice.serial, presentNotice);
}

const unreadOf = (userId: string) => and(eq(notices.userId, userId), not(notices.read));

export const countUnread = async (ctx: Context, userId: string) => ({
  count: await ctx.db.$count(notices, unreadOf(userId)),
});

/** With `upToId`, a notice that arrived after the list was drawn stays unread. */
export async function markRead(ctx: Context, userId: string, upToId?: string) {
  const serialOf = (id: string) =>
    ctx.db
      .select({ serial: notices.serial })
      .from(notices)
      .where(and(eq(notices.id, id), eq(notices.userId, userId)));
  await ctx.db
    .update(notices)
    .set({ read: true })
    .where(and(unreadOf(userId), upToId ? lte(notices.serial, serialOf(upToId)) : undefined));
}

export async function emptyInbox(ctx: Context, userId: string) {
  await ctx.db.delete(notices).where(eq(notices.userId, userId));
}

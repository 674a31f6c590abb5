import type { Context } from '../platform/context';
import { emitToUsers } from '../platform/realtime';
import { presentNotice } from './inbox';
import { notices } from './tables';

interface NewNotice {
  title: string;
  body: string;
  /** The path that it opens in the app, such as `orders/<id>`. */
  link: string;
  /** A user who already has a notice with this key gets no second one. */
  onceKey?: string;
}

/** Stores the notice for each user, tells their devices, and returns how many were new. */
export async function notify(ctx: Context, userIds: string[], notice: NewNotice): Promise<number> {
  if (userIds.length === 0) return 0;
  const { title, body, link, onceKey } = notice;
  const createdAt = ctx.clock.now();
  const stored = await ctx.db
    .insert(notices)
    .values(
      [...new Set(userIds)].map((userId) => ({ userId, title, body, link, onceKey, createdAt })),
    )
    .onConflictDoNothing()
    .returning();

  for (const row of stored) {
    emitToUsers(ctx, [row.userId], 'notice:new', presentNotice(row));
    ctx.afterCommit(() => ctx.push?.send(row.userId, { title, body, link }));
  }
  return stored.length;
}

import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { placeholders, statement } from '../platform/database';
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

const insertNotices = statement((db) => {
  const values = placeholders('userIdsJson', 'title', 'body', 'link', 'onceKey', 'createdAt');
  const inserted = db.$with('inserted', {}).as(sql`
    insert into ${notices} (user_id, title, body, link, once_key, created_at)
    select value::uuid, ${values.title}, ${values.body}, ${values.link}, ${values.onceKey}, ${values.createdAt}
    from json_array_elements_text(${values.userIdsJson})
    on conflict do nothing
    returning id, user_id`);
  return db
    .with(inserted)
    .select({ id: sql<string>`id`, userId: sql<string>`user_id` })
    .from(sql`inserted`);
});

/** Stores the notice for each user, emits it to their devices, and returns how many were new. */
export async function notify(ctx: Context, userIds: string[], notice: NewNotice): Promise<number> {
  if (userIds.length === 0) return 0;
  const { title, body, link, onceKey = null } = notice;
  const values = { title, body, link, onceKey, createdAt: ctx.clock.now() };
  const userIdsJson = JSON.stringify([...new Set(userIds)]);
  const stored = await insertNotices(ctx, { ...values, userIdsJson });

  for (const row of stored) {
    const presented = presentNotice({ ...values, id: row.id, read: false });
    emitToUsers(ctx, [row.userId], 'notice:new', presented);
    ctx.afterCommit(() => ctx.push?.send(row.userId, { title, body, link }));
  }
  return stored.length;
}

import { sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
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

const createValues = (ctx: Context, userIds: string[], notice: NewNotice) => ({
  title: notice.title,
  body: notice.body,
  link: notice.link,
  onceKey: notice.onceKey ?? null,
  createdAt: ctx.clock.now(),
  userIdsJson: JSON.stringify([...new Set(userIds)]),
});

function deliverNotices(
  ctx: Context,
  values: ReturnType<typeof createValues>,
  storedRows: Awaited<ReturnType<typeof insertNotices>>,
) {
  const { title, body, link } = values;
  for (const { id, userId } of storedRows) {
    emitToUsers(ctx, [userId], 'notice:new', presentNotice({ ...values, id, read: false }));
    ctx.afterCommit(() => ctx.push?.send(userId, { title, body, link }));
  }
}

/** Stores the notice for each user, emits it to their devices, and returns how many were new. */
export async function notify(ctx: Context, userIds: string[], notice: NewNotice): Promise<number> {
  if (userIds.length === 0) return 0;
  const values = createValues(ctx, userIds, notice);
  const storedRows = await insertNotices(ctx, values);
  deliverNotices(ctx, values, storedRows);
  return storedRows.length;
}

/** `notify` as a deferred write, for a transaction that holds a contended lock. */
export function deferNotice(tx: Tx, userIds: string[], notice: NewNotice) {
  const values = createValues(tx, userIds, notice);
  insertNotices.defer(tx, values, (storedRows) => deliverNotices(tx, values, storedRows));
}

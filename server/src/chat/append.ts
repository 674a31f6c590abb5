import { eq, type SQL, sql } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { uploads } from '../media/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { channelsOf } from './membership';
import { type MessageRow, presentMessage } from './present';
import { conversations, members, messages } from './tables';

type Values = Omit<MessageRow, 'id' | 'seq'>;
export type Draft = Pick<Values, 'conversationId' | 'kind'> & Partial<Omit<Values, 'sentAt'>>;

const BLANK = {
  senderId: null,
  clientId: null,
  body: null,
  uploadId: null,
  durationSec: null,
  refId: null,
};

/** A value of the message that is being stored. */
export const given = (name: keyof Values) => sql.placeholder(name);

// Taking the next number locks the conversation, so messages commit in the order of their numbers.
const appendStatement = (allowed: SQL) =>
  statement((db) => {
    const numbered = db.$with('numbered', {}).as(sql`
      update ${conversations}
      set last_seq = last_seq + 1, active_at = ${given('sentAt')}
      where id = ${given('conversationId')} and ${allowed}
      returning id, last_seq, active_at, type, first_user_id, second_user_id,
        case type when 'direct' then (active_at at time zone 'UTC')::date else 'infinity' end active_on`);

    const counted = db.$with('counted', {}).as(sql`
      update ${members}
      set sent_since_read = sent_since_read + 1, active_on = (select active_on from numbered)
      where user_id = ${given('senderId')} and conversation_id = (select id from numbered)`);

    const dated = db.$with('dated', {}).as(sql`
      update ${members} set active_on = (select active_on from numbered)
      where conversation_id = (select id from numbered where type = 'direct')
        and user_id is distinct from ${given('senderId')}
        and active_on <> (select active_on from numbered)`);

    const stored = db.$with('stored', {}).as(sql`
      insert into ${messages}
        (conversation_id, seq, sent_at, sender_id, client_id, kind, body, ref_id, upload_id, duration_sec)
      select id, last_seq, active_at, ${given('senderId')}, ${given('clientId')}, ${given('kind')},
        ${given('body')}, ${given('refId')}, ${given('uploadId')},
        coalesce((select duration_sec from ${uploads} where id = ${given('uploadId')}), ${given('durationSec')})
      from numbered
      returning id, seq, duration_sec`);

    return db
      .with(numbered, counted, dated, stored)
      .select({
        id: sql<string>`stored.id`,
        seq: sql<number>`stored.seq`,
        durationSec: sql<number | null>`stored.duration_sec`,
        firstUserId: sql<string | null>`numbered.first_user_id`,
        secondUserId: sql<string | null>`numbered.second_user_id`,
        sender: personColumns,
      })
      .from(sql`stored cross join numbered`)
      .leftJoin(users, eq(users.id, given('senderId')));
  });

/**
 * Makes a function that numbers and stores a message in one statement. It stores nothing, and
 * returns nothing, unless the conversation's row meets `allowed`.
 */
export function appendWhere(allowed: SQL) {
  const append = appendStatement(allowed);
  return async (ctx: Context, draft: Draft) => {
    const values: Values = { ...BLANK, ...draft, sentAt: ctx.clock.now() };
    const [stored] = await append(ctx, values);
    if (!stored) return undefined;
    const row = { ...values, ...stored };
    return { message: presentMessage(row, stored.sender), channels: channelsOf(row) };
  };
}

import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { uploads } from '../media/tables';
import { statement } from '../platform/database';
import { selectJsonRows } from '../platform/json-rows';
import { channelsOf } from './membership';
import { type MessageRow, presentMessage } from './present';
import { conversations, members, messages } from './tables';

type Values = Omit<MessageRow, 'seq'>;
export type Draft = Pick<Values, 'conversationId' | 'kind'> &
  Partial<Omit<Values, 'id' | 'sentAt'>>;

/** A field of the message that is being stored, for use in an `allowed` condition. */
export const getDraftField = (name: keyof Values) => sql`draft.${sql.identifier(name)}`;

/**
 * Creates a statement that numbers and stores each message for which `allowed` holds. Taking the
 * next number locks the conversation, so messages commit in the order of their numbers.
 */
export const createAppendStatement = (allowed: SQL) =>
  statement((db) => {
    const drafts = selectJsonRows(sql.placeholder('draftsJson'), getTableColumns(messages));

    const numbered = db.$with('numbered', {}).as(sql`
      update ${conversations}
      set last_seq = last_seq + 1, active_at = "sentAt"
      from (${drafts}) draft
      where ${conversations.id} = "conversationId" and ${allowed}
      returning draft.*, last_seq, type, first_user_id, second_user_id,
        case type when 'direct' then (active_at at time zone 'UTC')::date else 'infinity' end active_on`);

    const counted = db.$with('counted', {}).as(sql`
      update ${members}
      set sent_since_read = sent_since_read + 1, active_on = numbered.active_on
      from numbered
      where user_id = "senderId" and conversation_id = "conversationId"`);

    const dated = db.$with('dated', {}).as(sql`
      update ${members} set active_on = numbered.active_on
      from numbered
      where type = 'direct' and conversation_id = "conversationId"
        and user_id is distinct from "senderId" and ${members.activeOn} <> numbered.active_on`);

    const stored = db.$with('stored', {}).as(sql`
      insert into ${messages}
        (id, conversation_id, seq, sent_at, sender_id, client_id, kind, body, ref_id, upload_id, duration_sec)
      select id, "conversationId", last_seq, "sentAt", "senderId", "clientId", kind, body, "refId", "uploadId",
        coalesce((select duration_sec from ${uploads} where id = "uploadId"), "durationSec")
      from numbered
      returning id, duration_sec`);

    return db
      .with(numbered, counted, dated, stored)
      .select({
        id: sql<string>`stored.id`,
        seq: sql<number>`numbered.last_seq`,
        durationSec: sql<number | null>`stored.duration_sec`,
        firstUserId: sql<string | null>`numbered.first_user_id`,
        secondUserId: sql<string | null>`numbered.second_user_id`,
        sender: personColumns,
      })
      .from(sql`stored join numbered on numbered.id = stored.id`)
      .leftJoin(users, eq(users.id, sql`"senderId"`));
  });

const createValues = (draft: Draft, sentAt: Date): Values => ({
  id: randomUUID(),
  conversationId: draft.conversationId,
  kind: draft.kind,
  senderId: draft.senderId ?? null,
  clientId: draft.clientId ?? null,
  body: draft.body ?? null,
  uploadId: draft.uploadId ?? null,
  durationSec: draft.durationSec ?? null,
  refId: draft.refId ?? null,
  sentAt,
});

export type AppendStatement = ReturnType<typeof createAppendStatement>;

/** Maps `drafts` to and from an `AppendStatement`. No two may have the same conversation. */
export function createMessageBatch(drafts: readonly Draft[], sentAt: Date) {
  const batch = drafts.map((draft) => createValues(draft, sentAt));
  return {
    parameters: { draftsJson: JSON.stringify(batch) },

    /** Returns an entry for each draft, which is undefined if that draft was not stored. */
    readResults(storedRows: Awaited<ReturnType<AppendStatement>>) {
      const storedById = new Map(storedRows.map((stored) => [stored.id, stored]));
      return batch.map((values) => {
        const stored = storedById.get(values.id);
        if (!stored) return undefined;
        const row = Object.assign(values, stored);
        return { message: presentMessage(row, stored.sender), channels: channelsOf(row) };
      });
    },
  };
}

import type { Message, OutgoingMessage } from '@zagaye/contract';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { uploads } from '../media/tables';
import { uploadIdOf } from '../media/urls';
import type { Context } from '../platform/context';
import { violatesUnique } from '../platform/database';
import { createKeyedQueue } from '../platform/keyed-queue';
import { Refusal } from '../platform/refusal';
import {
  type AppendStatement,
  createAppendStatement,
  createMessageBatch,
  type Draft,
  getDraftField,
} from './append';
import { blockBetween, refuseIfBlocked } from './blocks';
import { readConversation } from './chat-list';
import { selectMessages } from './history';
import { presentMessage } from './present';
import { blocks, conversations, members, messages, ONE_PER_CLIENT_ID } from './tables';

type Outgoing = z.output<typeof OutgoingMessage>;

/** `channels` must receive the message. It is missing for a re-send. */
type StoredMessage = { message: Message; channels?: string[] };

const MAX_BATCH_SIZE = 50;

// Every check is part of the insert, so an accepted message costs one round trip.
const isAllowed = sql`
  exists (
    select from ${members}
    where user_id = ${getDraftField('senderId')} and conversation_id = ${conversations.id})
  and (type <> 'direct' or member_count = 2)
  and not exists (
    select from ${blocks}
    where ${blockBetween(conversations.firstUserId, conversations.secondUserId)})
  and not exists (
    select from ${messages}
    where sender_id = ${getDraftField('senderId')} and client_id = ${getDraftField('clientId')})
  and (${getDraftField('uploadId')}::uuid is null or exists (
    select from ${uploads}
    where id = ${getDraftField('uploadId')} and owner_id = ${getDraftField('senderId')} and kind = ${getDraftField('kind')}))`;

const isConversationUnlocked = sql`exists (
  select from ${conversations}
  where id = ${getDraftField('conversationId')} for no key update skip locked)`;

const appendIfAllowed = createAppendStatement(isAllowed);
// A batch skips locked conversations, so that one of them can't delay the others.
const appendIfAllowedAndUnlocked = createAppendStatement(
  sql`${isAllowed} and ${isConversationUnlocked}`,
);

const toDraft = (senderId: string, sent: Outgoing): Draft => ({
  senderId,
  clientId: sent.clientId,
  conversationId: sent.conversationId,
  kind: sent.kind,
  body: sent.kind === 'voice' ? null : sent.body || null,
  uploadId: sent.kind === 'text' ? null : uploadIdOf(sent.mediaUrl),
  durationSec: sent.kind === 'voice' ? (sent.durationSec ?? null) : null,
});

async function appendDrafts(ctx: Context, append: AppendStatement, drafts: readonly Draft[]) {
  const batch = createMessageBatch(drafts, ctx.clock.now());
  return batch.readResults(await append(ctx, batch.parameters));
}

async function appendOne(ctx: Context, draft: Draft) {
  try {
    const [stored] = await appendDrafts(ctx, appendIfAllowed, [draft]);
    return stored;
  } catch (error) {
    if (violatesUnique(error, ONE_PER_CLIENT_ID)) return undefined;
    throw error;
  }
}

/** Never rejects. Each draft that it leaves unstored goes to `appendOne`, which reports its error. */
const appendBatch = (ctx: Context, drafts: readonly Draft[]) =>
  appendDrafts(ctx, appendIfAllowedAndUnlocked, drafts).catch((err) => {
    if (!violatesUnique(err, ONE_PER_CLIENT_ID)) ctx.log.warn({ err }, 'a message batch failed');
    return drafts.map(() => undefined);
  });

/**
 * Returns a function that stores a user's message once. Messages that arrive in one turn of the
 * event loop share a statement and its commit.
 */
export function createMessageStore(ctx: Context) {
  const runInConversationOrder = createKeyedQueue();
  const batcher = new DataLoader((drafts: readonly Draft[]) => appendBatch(ctx, drafts), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });

  return async (senderId: string, sent: Outgoing): Promise<StoredMessage> => {
    const draft = toDraft(senderId, sent);
    const stored = await runInConversationOrder(
      draft.conversationId,
      async () => (await batcher.load(draft)) ?? appendOne(ctx, draft),
    );
    return stored ?? { message: await firstCopyOrRefuse(ctx, senderId, sent) };
  };
}

export type StoreMessage = ReturnType<typeof createMessageStore>;

async function firstCopyOrRefuse(ctx: Context, senderId: string, sent: Outgoing) {
  const [first] = await selectMessages(ctx).where(
    and(eq(messages.senderId, senderId), eq(messages.clientId, sent.clientId)),
  );
  if (first) return presentMessage(first.message, first.sender);

  const { peer, memberCount } = await readConversation(ctx, senderId, sent.conversationId);
  if (peer && memberCount < 2)
    throw new Refusal('recipient_unavailable', 'This account has been deleted.');
  if (peer) await refuseIfBlocked(ctx, senderId, peer.id);
  if (sent.kind === 'text')
    throw new Refusal('wrong_state', 'This chat has just changed. Try again.');

  const file = sent.kind === 'photo' ? 'photo' : 'voice note';
  throw new Refusal('invalid_input', `We couldn't find that ${file}. Send it again.`, {
    field: 'mediaUrl',
  });
}

import type { Message, OutgoingMessage } from '@zagaye/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { uploads } from '../media/tables';
import { uploadIdOf } from '../media/urls';
import type { Context } from '../platform/context';
import { violatesUnique } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { appendWhere, type Draft, given } from './append';
import { blockBetween, refuseIfBlocked } from './blocks';
import { readConversation } from './chat-list';
import { selectMessages } from './history';
import { presentMessage } from './present';
import { blocks, conversations, members, messages, ONE_PER_CLIENT_ID } from './tables';

type Outgoing = z.output<typeof OutgoingMessage>;

// Every check rides in the insert, so an accepted message costs one round trip.
const appendIfAllowed = appendWhere(sql`
  exists (
    select from ${members}
    where user_id = ${given('senderId')} and conversation_id = ${conversations.id})
  and (type <> 'direct' or member_count = 2)
  and not exists (
    select from ${blocks}
    where ${blockBetween(conversations.firstUserId, conversations.secondUserId)})
  and not exists (
    select from ${messages}
    where sender_id = ${given('senderId')} and client_id = ${given('clientId')})
  and (${given('uploadId')}::uuid is null or exists (
    select from ${uploads}
    where id = ${given('uploadId')} and owner_id = ${given('senderId')} and kind = ${given('kind')}))`);

const toDraft = (senderId: string, sent: Outgoing): Draft => ({
  senderId,
  clientId: sent.clientId,
  conversationId: sent.conversationId,
  kind: sent.kind,
  body: sent.kind === 'voice' ? null : sent.body || null,
  uploadId: sent.kind === 'text' ? null : uploadIdOf(sent.mediaUrl),
  durationSec: sent.kind === 'voice' ? (sent.durationSec ?? null) : null,
});

/** Stores a user's message once. `channels` is who must hear of it, and is missing for a re-send. */
export async function storeMessage(
  ctx: Context,
  senderId: string,
  sent: Outgoing,
): Promise<{ message: Message; channels?: string[] }> {
  const stored = await appendIfAllowed(ctx, toDraft(senderId, sent)).catch((error) => {
    if (!violatesUnique(error, ONE_PER_CLIENT_ID)) throw error;
    return undefined;
  });
  return stored ?? { message: await firstCopyOrRefuse(ctx, senderId, sent) };
}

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

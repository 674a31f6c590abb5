import { and, eq, ne, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitTo } from '../platform/realtime';
import { notFound } from '../platform/refusal';
import { appendWhere, type Draft, given } from './append';
import { channelsOf } from './membership';
import { conversations, messages } from './tables';

// What the server posts records something that happened, so no block or departure stops it.
const append = appendWhere(sql`true`);

async function post(tx: Tx, draft: Draft) {
  const posted = await append(tx, draft);
  if (!posted) throw notFound('chat');
  emitTo(tx, posted.channels, 'message:new', posted.message);
}

interface Card {
  conversationId: string;
  senderId: string;
  kind: 'order' | 'payment' | 'auction';
  refId: string;
  /** What the Chats list shows, such as "Order #148 · ₦10,000". */
  body: string;
}

export const postCard = (tx: Tx, card: Card) => post(tx, card);

/** A system line. One that names `aboutUserId` loses its words when that account is deleted. */
export const postLine = (tx: Tx, conversationId: string, body: string, aboutUserId?: string) =>
  post(tx, { conversationId, kind: 'system', body, refId: aboutUserId ?? null });

const rewriteCards = statement((db) =>
  db
    .update(messages)
    .set({ body: sql`${given('body')}` })
    .from(conversations)
    .where(
      and(
        eq(messages.refId, given('refId')),
        ne(messages.body, given('body')),
        eq(conversations.id, messages.conversationId),
      ),
    )
    .returning({
      conversationId: messages.conversationId,
      seq: messages.seq,
      firstUserId: conversations.firstUserId,
      secondUserId: conversations.secondUserId,
    }),
);

/** Changes the summary on every card of one order, payment or auction. */
export async function reviseCard(tx: Tx, refId: string, body: string) {
  for (const card of await rewriteCards(tx, { refId, body })) {
    const { conversationId, seq } = card;
    emitTo(tx, channelsOf(card), 'message:revised', { conversationId, seq, body });
  }
}

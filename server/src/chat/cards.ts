import { and, eq, ne, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitTo } from '../platform/realtime';
import { createAppendStatement, createMessageBatch, type Draft } from './append';
import { channelsOf } from './membership';
import { conversations, messages } from './tables';

// What the server posts records something that happened, so no block or departure stops it.
const append = createAppendStatement(sql`true`);

function post(tx: Tx, draft: Draft) {
  const batch = createMessageBatch([draft], tx.clock.now());
  append.defer(tx, batch.parameters, (storedRows) => {
    const [posted] = batch.readResults(storedRows);
    if (!posted) throw new Error(`Conversation ${draft.conversationId} does not exist`);
    emitTo(tx, posted.channels, 'message:new', posted.message);
  });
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
    .set({ body: sql`${sql.placeholder('body')}` })
    .from(conversations)
    .where(
      and(
        eq(messages.refId, sql.placeholder('refId')),
        ne(messages.body, sql.placeholder('body')),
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
export function reviseCard(tx: Tx, refId: string, body: string) {
  rewriteCards.defer(tx, { refId, body }, (cards) => {
    for (const card of cards) {
      const { conversationId, seq } = card;
      emitTo(tx, channelsOf(card), 'message:revised', { conversationId, seq, body });
    }
  });
}

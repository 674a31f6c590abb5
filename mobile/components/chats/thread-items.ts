import { weakMapMemoize } from '@reduxjs/toolkit';
import { lagosDay, MINUTE_MS, type Message, type Person } from '@zagaye/contract';
import type { Unsent } from '@/store/chats/outbox';
import { THREAD_PAGE } from '@/store/chats/thread';

const RUN_BREAKS_AFTER_MS = 5 * MINUTE_MS;

/** One row of a conversation. */
export interface ThreadItem {
  /** Stays the same when a queued message becomes a sent one. */
  key: string;
  message: Message;
  unsent?: Unsent;
  startsDay: boolean;
  /** Shows the avatar, the name and the time. */
  startsRun: boolean;
}

const asMessage = (unsent: Unsent, me: Person): Message => ({
  id: unsent.clientId,
  clientId: unsent.clientId,
  conversationId: unsent.conversationId,
  seq: 0,
  senderId: me.id,
  sender: me,
  kind: unsent.kind,
  body: unsent.body ?? null,
  mediaUrl: unsent.mediaUrl ?? null,
  durationSec: unsent.durationSec ?? null,
  refId: null,
  sentAt: unsent.queuedAt,
  status: unsent.refusal ? 'failed' : 'queued',
});

const keyOf = ({ senderId, clientId, id }: Message) => (clientId ? `${senderId}/${clientId}` : id);
const dayOf = (message: Message) => lagosDay(new Date(message.sentAt));

// Memoized, so that a new message leaves the other rows' items identical.
const toThreadItem = weakMapMemoize(
  (message: Message, previous?: Message, unsent?: Unsent): ThreadItem => {
    const startsDay = !previous || dayOf(message) > dayOf(previous);
    const startsRun =
      startsDay ||
      !message.senderId ||
      message.senderId !== previous.senderId ||
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) > RUN_BREAKS_AFTER_MS;
    return { key: keyOf(message), message, unsent, startsDay, startsRun };
  },
);

/** The thread with the outbox at its foot. */
export function threadItems(thread: Message[], outbox: Unsent[], me: Person): ThreadItem[] {
  // A message whose acknowledgement was lost can be in both for a while.
  const sentKeys = new Set(thread.map(keyOf));
  const entries: Pick<ThreadItem, 'message' | 'unsent'>[] = [
    ...thread.map((message) => ({ message })),
    ...outbox
      .map((unsent) => ({ unsent, message: asMessage(unsent, me) }))
      .filter(({ message }) => !sentKeys.has(keyOf(message))),
  ];

  const items = entries.map(({ message, unsent }, index) =>
    toThreadItem(message, entries[index - 1]?.message, unsent),
  );

  // A row's height depends on the message before it. Holding the oldest back until that one is
  // known keeps every drawn row the same height when history is paged in.
  return thread.length >= THREAD_PAGE && thread[0]!.seq > 1 ? items.slice(1) : items;
}

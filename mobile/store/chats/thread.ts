import type { Conversation, Message } from '@zagaye/contract';

/** What this device holds of a chat, oldest first. There is a hole wherever it missed some. */
export type Thread = Message[];

/** How many messages are fetched at a time, and kept of a chat that is not open. */
export const THREAD_PAGE = 40;

export const lastSeqOf = (chat: Conversation) => chat.lastMessage?.seq ?? 0;

export function mergeMessages(thread: Thread, arrived: Message[]): Thread {
  const bySeq = new Map([...thread, ...arrived].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The number after which messages are missing, if any are. */
export function firstGap(thread: Thread, lastSeq: number): number | undefined {
  const runEnd = thread.find(({ seq }, index) => thread[index + 1]?.seq !== seq + 1)?.seq ?? 0;
  return runEnd < lastSeq ? runEnd : undefined;
}

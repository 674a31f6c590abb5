import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Conversation } from '@zagaye/contract';
import { useState } from 'react';
import { useListMessagesQuery } from '@/store/chats/api';
import { selectThread } from '@/store/chats/slice';
import { firstGap, lastSeqOf, THREAD_PAGE } from '@/store/chats/thread';
import { useAppSelector } from '@/store/hooks';

/** A chat's messages. It fetches only what the device lacks: a gap first, then older history. */
export function useThread(chat: Conversation) {
  const messages = useAppSelector((state) => selectThread(state, chat.id));
  const [scrolledToSeq, setScrolledToSeq] = useState<number>();

  const firstSeq = messages[0]?.seq ?? lastSeqOf(chat) + 1;
  const hasOlder = firstSeq > 1;
  const lacksFirstPage = hasOlder && messages.length < THREAD_PAGE;
  const afterSeq = firstGap(messages, lastSeqOf(chat));
  const wantsOlder = lacksFirstPage || (hasOlder && scrolledToSeq === firstSeq);
  const range = afterSeq !== undefined ? { afterSeq } : wantsOlder && { beforeSeq: firstSeq };

  const { isError, isFetching, refetch } = useListMessagesQuery(
    range ? { id: chat.id, limit: THREAD_PAGE, ...range } : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  return {
    messages,
    hasOlder,
    lacksFirstPage,
    isCaughtUp: afterSeq === undefined,
    loadOlder: () => setScrolledToSeq(firstSeq),
    /** Set while a fetch has failed. */
    retry: isError && !isFetching ? () => void refetch() : undefined,
  };
}

import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@zagaye/contract';
import { useEffect } from 'react';
import { chatRead } from '@/store/chats/slice';
import { lastSeqOf } from '@/store/chats/thread';
import { selectForeground } from '@/store/connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Keeps the read marker at the end while the user is looking, and the new messages are there to see. */
export function useMarkRead(chat: Conversation, allShown: boolean) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const foreground = useAppSelector(selectForeground);
  const seq = lastSeqOf(chat);
  const seen = focused && foreground && allShown && chat.unreadCount > 0;
  useEffect(() => {
    if (seen) dispatch(chatRead({ id: chat.id, seq }));
  }, [dispatch, chat.id, seq, seen]);
}

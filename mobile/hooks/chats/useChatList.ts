import { skipToken } from '@reduxjs/toolkit/query/react';
import { LIMITS } from '@zagaye/contract';
import { useEffect, useState } from 'react';
import { useListOlderConversationsMutation, useSearchConversationsQuery } from '@/store/chats/api';
import { selectChats, selectChatsLoaded, selectOlderChatsCursor } from '@/store/chats/slice';
import { syncChats } from '@/store/chats/sync';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { chatName, nameMatches } from '@/utils/chats';

/** The user's chats with this name. The server is searched only while the device lacks some. */
export function useChatList(search: string) {
  const dispatch = useAppDispatch();
  const chats = useAppSelector(selectChats);
  const loaded = useAppSelector(selectChatsLoaded);
  const cursor = useAppSelector(selectOlderChatsCursor);
  const [error, setError] = useState<unknown>();
  const [listOlder, older] = useListOlderConversationsMutation();
  const found = useSearchConversationsQuery(
    cursor && search ? { search: search.slice(0, LIMITS.nameCharacters) } : skipToken,
  );

  useEffect(() => {
    if (!loaded) void dispatch(syncChats()).then(setError);
  }, [dispatch, loaded]);

  const onServerOnly = (found.currentData?.items ?? []).filter(
    ({ id }) => !chats.some((chat) => chat.id === id),
  );
  const onDevice = search ? chats.filter((chat) => nameMatches(chatName(chat), search)) : chats;
  return {
    data: loaded ? [...onDevice, ...onServerOnly] : undefined,
    error,
    isLoading: !loaded && !error,
    refetch() {
      setError(undefined);
      return dispatch(syncChats()).then(setError);
    },
    loadMore() {
      if (cursor && !search && !older.isLoading) void listOlder({ cursor });
    },
  };
}

export const useUnreadChatCount = () =>
  useAppSelector((state) => selectChats(state).filter((chat) => chat.unreadCount > 0).length);

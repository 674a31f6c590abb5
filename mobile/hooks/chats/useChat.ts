import { useEffect } from 'react';
import { useGetConversationQuery } from '@/store/chats/api';
import { chatClosed, chatOpened, selectChat } from '@/store/chats/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** A chat from the device, fetched only if it is not there, and held for as long as it is shown. */
export function useChat(id: string) {
  const dispatch = useAppDispatch();
  const data = useAppSelector((state) => selectChat(state, id));
  const { error, isFetching, refetch } = useGetConversationQuery(
    { id },
    { skip: data !== undefined, refetchOnMountOrArgChange: true },
  );
  useEffect(() => {
    dispatch(chatOpened(id));
    return () => void dispatch(chatClosed(id));
  }, [dispatch, id]);
  return { data, error, isLoading: isFetching, refetch };
}

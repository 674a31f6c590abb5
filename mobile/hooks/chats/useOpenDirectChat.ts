import { useStore } from 'react-redux';
import { useToast } from '@/components/ui';
import { useCreateConversationMutation } from '@/store/chats/api';
import { selectChats } from '@/store/chats/slice';
import type { RootState } from '@/store/types';
import { errorText } from '@/utils/errors';
import { useAppNavigation } from '../useAppNavigation';

/** Opens the chat with a user, offline too if it is on the device. A failure shows as a toast. */
export function useOpenDirectChat({ replace = false } = {}): (userId: string) => Promise<void> {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const toast = useToast();
  const [create] = useCreateConversationMutation();

  return async (userId) => {
    try {
      const { id: conversationId } =
        selectChats(store.getState()).find(({ peer }) => peer?.id === userId) ??
        (await create({ type: 'direct', userId }).unwrap());
      // On a slow link the user may have moved on by now.
      if (!navigation.isFocused()) return;
      if (replace) navigation.replace('Conversation', { conversationId });
      else navigation.navigate('Conversation', { conversationId });
    } catch (error) {
      toast.error(errorText(error));
    }
  };
}

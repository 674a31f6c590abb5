import type { Conversation } from '@zagaye/contract';
import { Fragment, type ReactNode } from 'react';
import { EmptyState, Header, QueryState, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useChat } from '@/hooks/chats/useChat';
import { toFailure } from '@/utils/errors';

interface WithChatProps {
  conversationId: string;
  /** Draws the whole screen once the chat is known. */
  children: (chat: Conversation) => ReactNode;
}

export function WithChat({ conversationId, children }: WithChatProps) {
  const navigation = useAppNavigation();
  const query = useChat(conversationId);
  // A link can turn the screen to another chat, which must not inherit the draft.
  if (query.data) return <Fragment key={conversationId}>{children(query.data)}</Fragment>;

  return (
    <Screen header={<Header title="Chat" />}>
      {toFailure(query.error).code === 'not_found' ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="You aren’t in this chat"
          message="Only its members can read it."
          action={{
            label: 'Back to Chats',
            onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
          }}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

import {
  ClosedNotice,
  Composer,
  ConversationHeader,
  MessageList,
  WithChat,
} from '@/components/chats';
import { OfflineNotice } from '@/components/shell';
import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { isReachable } from '@/utils/chats';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  return (
    <WithChat conversationId={route.params.conversationId}>
      {(chat) => (
        <Screen header={<ConversationHeader chat={chat} />}>
          <OfflineNotice />
          <MessageList chat={chat} />
          {chat.peer && !isReachable(chat) ? (
            <ClosedNotice peer={chat.peer} blocked={chat.blocked} />
          ) : (
            <Composer chat={chat} />
          )}
        </Screen>
      )}
    </WithChat>
  );
}

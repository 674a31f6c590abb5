import { useTransition } from 'react';
import { PeoplePicker } from '@/components/people';
import { OfflineNotice } from '@/components/shell';
import { Header, IconDisc, ListRow, Screen, Spinner } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chats';
import type { ScreenProps } from '@/navigation/types';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const openDirectChat = useOpenDirectChat({ replace: true });
  const [opening, whileOpening] = useTransition();
  return (
    <Screen
      header={<Header title="New chat" actions={opening && <Spinner label="Opening the chat" />} />}
    >
      <OfflineNotice />
      <PeoplePicker onPick={(person) => whileOpening(() => openDirectChat(person.id))}>
        <ListRow
          title="New group"
          leading={<IconDisc icon="people-outline" />}
          chevron
          onPress={() => navigation.replace('NewGroup')}
        />
      </PeoplePicker>
    </Screen>
  );
}

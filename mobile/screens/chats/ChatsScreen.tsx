import type { Conversation } from '@zagaye/contract';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatRow } from '@/components/chats';
import { OfflineNotice, TabHeader } from '@/components/shell';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SearchField,
  VirtualList,
} from '@/components/ui';
import { useNow, useRefresh } from '@/hooks';
import { useChatList } from '@/hooks/chats/useChatList';
import type { TabProps } from '@/navigation/types';
import { useStyles, type Theme } from '@/theme';

export function ChatsScreen({ navigation }: TabProps<'Chats'>) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const list = useChatList(search);
  const refresh = useRefresh(list);
  const renderItem = useCallback(
    ({ item }: { item: Conversation }) => <ChatRow chat={item} now={now} />,
    [now],
  );
  const startChat = () => navigation.navigate('NewChat');

  const header = (
    <>
      <TabHeader
        title="Chats"
        actions={
          <IconButton icon="create-outline" tone="accent" label="New chat" onPress={startChat} />
        }
      />
      <OfflineNotice />
      <View style={styles.search}>
        <SearchField value={typed} onChangeText={setTyped} />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      <QueryState query={list}>
        {(chats) =>
          chats.length === 0 ? (
            <EmptyState
              icon={search ? 'search-outline' : 'chatbubbles-outline'}
              title={search ? 'No chat has that name' : 'No chats yet'}
              message="Message a friend or a customer by their phone number."
              action={{ label: 'Start a chat', onPress: startChat }}
            />
          ) : (
            <VirtualList
              {...refresh}
              data={chats}
              keyExtractor={(chat) => chat.id}
              renderItem={renderItem}
              onEndReached={list.loadMore}
              keyboardShouldPersistTaps="handled"
              // A chat that moves to the top must come into view there.
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });

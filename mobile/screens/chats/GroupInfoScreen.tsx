import type { Conversation, Person } from '@zagaye/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AddMembersSheet, ChatAvatar, WithChat } from '@/components/chats';
import { ActionSheet, useConfirm } from '@/components/shared';
import { OfflineNotice, PagedList, PersonAvatar } from '@/components/shell';
import {
  Button,
  Header,
  IconDisc,
  ListRow,
  LoadingState,
  Pill,
  Screen,
  SectionLabel,
  Stack,
  Text,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useOpenDirectChat } from '@/hooks/chats';
import type { ScreenProps } from '@/navigation/types';
import { useListGroupMembersInfiniteQuery, useRemoveGroupMemberMutation } from '@/store/chats/api';
import { chatLeft } from '@/store/chats/slice';
import { useAppDispatch } from '@/store/hooks';
import { itemsOf } from '@/store/pages';
import { useStyles, type Theme } from '@/theme';
import { formatMemberCount } from '@/utils/chats';
import { errorText } from '@/utils/errors';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>) {
  return (
    <WithChat conversationId={route.params.conversationId}>
      {(group) => <GroupInfo group={group} />}
    </WithChat>
  );
}

function GroupInfo({ group }: { group: Conversation }) {
  const styles = useStyles(createStyles);
  const me = useMe();
  const openDirectChat = useOpenDirectChat();
  const members = useListGroupMembersInfiniteQuery({ id: group.id });
  const { leave, remove } = useDepartures(group);
  const [adding, setAdding] = useState(false);
  const [chosen, setChosen] = useState<Person | null>(null);
  const isAdmin = group.adminId === me.id;

  const summary = (
    <>
      <Stack gap="sm" align="center" style={styles.summary}>
        <ChatAvatar chat={group} size="xl" />
        <Text variant="title" align="center">
          {group.title}
        </Text>
      </Stack>
      <SectionLabel label={formatMemberCount(group.memberCount)} />
      {isAdmin && (
        <ListRow
          title="Add people"
          leading={<IconDisc icon="person-add-outline" />}
          onPress={() => setAdding(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title="Group info" />}
      footer={<Button variant="dangerGhost" label="Leave group" onPress={leave} />}
    >
      <OfflineNotice />
      <PagedList
        query={members}
        header={summary}
        empty={<LoadingState />}
        keyExtractor={(person) => person.id}
        renderItem={({ item: person }) => (
          <ListRow
            title={person.displayName}
            subtitle={person.id === me.id ? 'You' : undefined}
            leading={<PersonAvatar person={person} />}
            trailing={person.id === group.adminId && <Pill label="Admin" tone="accent" />}
            onPress={person.id === me.id ? undefined : () => setChosen(person)}
          />
        )}
      />
      {adding && (
        <AddMembersSheet
          groupId={group.id}
          memberIds={itemsOf(members.data).map(({ id }) => id)}
          onClose={() => setAdding(false)}
        />
      )}
      {chosen && (
        <ActionSheet
          visible
          onClose={() => setChosen(null)}
          title={chosen.displayName}
          actions={[
            {
              label: 'Message privately',
              icon: 'chatbubble-outline',
              onPress: () => openDirectChat(chosen.id),
            },
            isAdmin && {
              label: 'Remove from group',
              icon: 'person-remove-outline',
              destructive: true,
              onPress: () => remove(chosen),
            },
          ]}
        />
      )}
    </Screen>
  );
}

function useDepartures(group: Conversation) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const confirm = useConfirm();
  const toast = useToast();
  const [removeMember] = useRemoveGroupMemberMutation();

  async function askAndRemove(userId: string, question: Parameters<typeof confirm>[0]) {
    if (!(await confirm({ ...question, destructive: true }))) return false;
    const { error } = await removeMember({ id: group.id, userId });
    if (error) toast.error(errorText(error));
    return !error;
  }

  async function leave() {
    const left = await askAndRemove(me.id, {
      title: `Leave ${group.title}?`,
      message: 'You won’t see its messages unless its admin adds you again.',
      confirmLabel: 'Leave',
    });
    if (!left) return;
    navigation.popTo('Tabs', { screen: 'Chats' });
    dispatch(chatLeft(group.id));
  }

  const remove = (person: Person) =>
    askAndRemove(person.id, {
      title: `Remove ${person.displayName}?`,
      message: 'They will no longer see the group’s messages.',
      confirmLabel: 'Remove',
    });

  return { leave, remove };
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ summary: { padding: spacing.lg } });

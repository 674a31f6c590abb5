import { OfflineNotice, PagedList, PersonAvatar } from '@/components/shell';
import { Button, EmptyState, Header, ListRow, Screen } from '@/components/ui';
import { useBlocking } from '@/hooks/chats/useBlocking';
import { useListBlockedInfiniteQuery } from '@/store/chats/api';

export function BlockedPeopleScreen() {
  const blocked = useListBlockedInfiniteQuery();
  const { unblock } = useBlocking();
  return (
    <Screen header={<Header title="Blocked people" />}>
      <OfflineNotice />
      <PagedList
        query={blocked}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu at the top of your chat with them."
          />
        }
        keyExtractor={(person) => person.id}
        renderItem={({ item: person }) => (
          <ListRow
            title={person.displayName}
            leading={<PersonAvatar person={person} />}
            action={
              <Button
                small
                variant="tinted"
                label="Unblock"
                aria-label={`Unblock ${person.displayName}`}
                onPress={() => unblock(person)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

import { PagedList, PersonAvatar } from '@/components/shell';
import { Button, EmptyState, ListRow } from '@/components/ui';
import { useAttempt } from '@/hooks/market';
import { useAllowBackInRoomMutation, useListRemovedFromRoomInfiniteQuery } from '@/store/rooms';

export function RemovedList({ roomId, search }: { roomId: string; search?: string }) {
  const removed = useListRemovedFromRoomInfiniteQuery({ id: roomId, search });
  const [allowBack] = useAllowBackInRoomMutation();
  const attempt = useAttempt();
  return (
    <PagedList
      query={removed}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) => (
        <ListRow
          leading={<PersonAvatar person={person} />}
          title={person.displayName}
          action={
            <Button
              small
              variant="secondary"
              label="Allow back"
              aria-label={`Allow back ${person.displayName}`}
              onPress={() =>
                attempt(
                  allowBack({ id: roomId, userId: person.id }),
                  `${person.displayName} can join again`,
                )
              }
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={search ? 'Nobody by that name' : 'Nobody is removed'}
          message="Removed members stay here until you allow them back."
        />
      }
    />
  );
}

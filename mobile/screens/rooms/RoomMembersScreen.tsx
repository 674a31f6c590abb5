import { useState } from 'react';
import { Gutter } from '@/components/market';
import { MemberList, RemovedList } from '@/components/rooms';
import { OfflineNotice } from '@/components/shell';
import { Header, QueryState, Screen, SearchField, SegmentedControl } from '@/components/ui';
import { useSearch } from '@/hooks/forms';
import type { ScreenProps } from '@/navigation/types';
import { useGetRoomQuery } from '@/store/rooms';

const LISTS = [
  { value: 'members', label: 'In the room' },
  { value: 'removed', label: 'Removed' },
] as const;

export function RoomMembersScreen({ route }: ScreenProps<'RoomMembers'>) {
  const query = useGetRoomQuery({ id: route.params.roomId });
  const [list, setList] = useState<'members' | 'removed'>('members');
  const { search, field } = useSearch();
  return (
    <Screen header={<Header title="Members" subtitle={query.data?.name} />}>
      <OfflineNotice />
      <QueryState query={query}>
        {(room) => (
          <>
            <Gutter>
              {room.myStanding === 'owner' && (
                <SegmentedControl label="People" options={LISTS} value={list} onChange={setList} />
              )}
              <SearchField label="Search by name" {...field} />
            </Gutter>
            {list === 'members' ? (
              <MemberList room={room} search={search} />
            ) : (
              <RemovedList roomId={room.id} search={search} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

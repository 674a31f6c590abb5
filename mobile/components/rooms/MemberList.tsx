import type { Room, RoomMember } from '@zagaye/contract';
import { useState } from 'react';
import { PagedList, PersonAvatar } from '@/components/shell';
import { EmptyState, ListRow, Pill } from '@/components/ui';
import { useMe } from '@/hooks';
import { useListRoomMembersInfiniteQuery } from '@/store/rooms';
import { formatDay } from '@/utils/dates';
import { STANDING_PILLS } from '@/utils/rooms';
import { MemberActions } from './MemberActions';

export function MemberList({ room, search }: { room: Room; search?: string }) {
  const me = useMe();
  const members = useListRoomMembersInfiniteQuery({ id: room.id, search });
  const [chosen, setChosen] = useState<RoomMember | null>(null);
  const paidMark = (member: RoomMember) =>
    member.paymentId && [room.ownerId, member.userId].includes(me.id) ? ' · Paid' : '';
  return (
    <>
      <PagedList
        query={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member }) => (
          <ListRow
            leading={<PersonAvatar person={member.person} />}
            title={member.userId === me.id ? 'You' : member.person.displayName}
            subtitle={`Joined ${formatDay(member.joinedAt)}${paidMark(member)}`}
            trailing={member.role !== 'member' && <Pill {...STANDING_PILLS[member.role]} />}
            onPress={member.userId === me.id ? undefined : () => setChosen(member)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title="Nobody by that name"
            message="Check the spelling, or try part of it."
          />
        }
      />
      {chosen && <MemberActions room={room} member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

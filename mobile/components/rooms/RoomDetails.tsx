import { formatNaira, isRoomMember, type Room } from '@zagaye/contract';
import { ActionGroup, ActionRow, useConfirm } from '@/components/shared';
import { Card, DetailRow, Divider, Pill, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useAttempt } from '@/hooks/market';
import { useRemoveRoomMemberMutation } from '@/store/rooms';
import { feeLabel, roomSummary, STANDING_PILLS } from '@/utils/rooms';
import { RoomAvatar } from './RoomAvatar';

export function RoomDetails({ room }: { room: Room }) {
  return (
    <>
      <Stack align="center" gap="sm">
        <RoomAvatar room={room} size="xxl" />
        <Row>
          <Stack fill>
            <Text variant="title" align="center">
              {room.name}
            </Text>
            <Text variant="subhead" tone="secondary" align="center">
              {roomSummary(room)}
            </Text>
          </Stack>
        </Row>
        <Row>{room.myStanding && <Pill {...STANDING_PILLS[room.myStanding]} />}</Row>
      </Stack>
      <Card>
        {room.description ? (
          <>
            <Text>{room.description}</Text>
            <Divider />
          </>
        ) : null}
        <DetailRow label="Joining fee" value={feeLabel(room)} />
        <DetailRow label="Run by" value={room.owner.displayName} />
      </Card>
      {isRoomMember(room.myStanding) && <MemberMenu room={room} />}
    </>
  );
}

function MemberMenu({ room }: { room: Room }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [removeMember] = useRemoveRoomMemberMutation();

  async function askToLeave() {
    const agreed = await confirm({
      title: `Leave ${room.name}?`,
      message:
        room.feeKobo > 0
          ? `No fee is refunded, and joining again costs ${formatNaira(room.feeKobo)}.`
          : 'You will no longer see its messages.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (agreed) await attempt(removeMember({ id: room.id, userId: me.id }), 'You left the room');
  }

  return (
    <ActionGroup>
      <ActionRow
        label="Members"
        icon="people-outline"
        chevron
        onPress={() => navigation.navigate('RoomMembers', { roomId: room.id })}
      />
      {room.myStanding === 'owner' ? (
        <ActionRow
          label="Edit room"
          icon="create-outline"
          chevron
          onPress={() => navigation.navigate('RoomEditor', { room })}
        />
      ) : (
        <ActionRow label="Leave room" icon="exit-outline" destructive onPress={askToLeave} />
      )}
    </ActionGroup>
  );
}

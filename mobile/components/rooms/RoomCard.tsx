import type { Room } from '@zagaye/contract';
import { Card, Pill, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { feeLabel, roomSummary, STANDING_PILLS } from '@/utils/rooms';
import { RoomAvatar } from './RoomAvatar';

export function RoomCard({ room }: { room: Room }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Room', { roomId: room.id })}>
      <Row gap="md">
        <RoomAvatar room={room} size="lg" />
        <Stack fill>
          <Text variant="headline" numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="footnote" tone="secondary">
            {roomSummary(room)}
          </Text>
        </Stack>
      </Row>
      {room.description ? (
        <Text variant="subhead" tone="secondary" numberOfLines={2}>
          {room.description}
        </Text>
      ) : null}
      <Row justify="space-between">
        <Text variant="subhead" weight="semibold">
          {feeLabel(room)} to join
        </Text>
        {room.myStanding && <Pill {...STANDING_PILLS[room.myStanding]} />}
      </Row>
    </Card>
  );
}

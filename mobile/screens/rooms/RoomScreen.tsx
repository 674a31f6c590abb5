import { RoomDetails, RoomDoor } from '@/components/rooms';
import { OfflineNotice } from '@/components/shell';
import { Header, IconButton, QueryState, Screen } from '@/components/ui';
import { useRefresh } from '@/hooks';
import { useShareLink } from '@/hooks/market';
import type { ScreenProps } from '@/navigation/types';
import { useGetRoomQuery } from '@/store/rooms';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const query = useGetRoomQuery({ id: route.params.roomId });
  const room = query.currentData;
  const shareLink = useShareLink();
  const share = room && (
    <IconButton
      icon="share-social-outline"
      label="Share room"
      onPress={() => shareLink(`rooms/${room.id}`, `Join ${room.name} on Zagaye`)}
    />
  );
  return (
    <Screen
      scroll
      header={
        <>
          <Header title="Room" actions={share} />
          <OfflineNotice query={query} />
        </>
      }
      footer={room && <RoomDoor room={room} />}
      {...useRefresh(query)}
    >
      <QueryState query={query}>{(loaded) => <RoomDetails room={loaded} />}</QueryState>
    </Screen>
  );
}

import type { Room } from '@zagaye/contract';
import { Avatar } from '@/components/ui';
import { useMediaSource } from '@/hooks';

export function RoomAvatar({ room, size }: { room: Room; size: 'lg' | 'xxl' }) {
  return (
    <Avatar square name={room.name} size={size} source={useMediaSource(room.photoUrl, 'thumb')} />
  );
}

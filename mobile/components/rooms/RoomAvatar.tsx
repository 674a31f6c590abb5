import type { Room } from '@zagaye/contract';
import { Avatar } from '@/components/ui';
import { useThumbnailSource } from '@/hooks';
import { useTheme } from '@/theme';

export function RoomAvatar({ room, size }: { room: Room; size: 'lg' | 'xxl' }) {
  const source = useThumbnailSource(room.photoUrl, useTheme().sizes.avatar[size]);
  return <Avatar square name={room.name} size={size} source={source} />;
}

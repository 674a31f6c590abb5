import type { Person } from '@zagaye/contract';
import type { ComponentProps } from 'react';
import { Avatar } from '@/components/ui';
import { useMediaSource } from '@/hooks';

interface PersonAvatarProps {
  /** Shown by photo, or by initials without one. */
  person: Pick<Person, 'displayName' | 'photoUrl'>;
  size?: ComponentProps<typeof Avatar>['size'];
}

export function PersonAvatar({ person, size }: PersonAvatarProps) {
  const source = useMediaSource(person.photoUrl, 'thumb');
  return <Avatar name={person.displayName} size={size} source={source} />;
}

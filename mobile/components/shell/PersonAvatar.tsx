import type { Person } from '@zagaye/contract';
import type { ComponentProps } from 'react';
import { Avatar } from '@/components/ui';
import { useThumbnailSource } from '@/hooks';
import { useTheme } from '@/theme';

interface PersonAvatarProps {
  /** Shown by photo, or by initials without one. */
  person: Pick<Person, 'displayName' | 'photoUrl'>;
  size?: ComponentProps<typeof Avatar>['size'];
}

export function PersonAvatar({ person, size = 'md' }: PersonAvatarProps) {
  const source = useThumbnailSource(person.photoUrl, useTheme().sizes.avatar[size]);
  return <Avatar name={person.displayName} size={size} source={source} />;
}

import type { User } from '@zagaye/contract';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

/** The signed-in user. */
export function useMe(): User {
  const user = useAppSelector(selectUser);
  if (!user) throw new Error('useMe is only for screens behind the sign-in.');
  return user;
}

import { SECOND_MS } from '@zagaye/contract';
import { useNow } from '@/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import type { Failure } from '@/utils/errors';

const LOCK_CHECK_MS = 5 * SECOND_MS;

/** When the PIN's lock ends, for as long as it is locked. The last refusal is the freshest word. */
export function usePinLock(lastFailure: Failure | undefined): string | undefined {
  const now = useNow(LOCK_CHECK_MS);
  const known = useAppSelector(selectUser)?.pinLockedUntil;
  const until = lastFailure?.code === 'pin_locked' ? lastFailure.until : known;
  return until && new Date(until) > now ? until : undefined;
}

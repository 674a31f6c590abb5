import type { User } from '@zagaye/contract';
import { SLICES_VERSION } from '../../../mobile/store/persistence/versions';

export const TOKEN_KEY = 'zagaye.token';

/** What the app leaves in AsyncStorage after this user signs in. */
export const storedSession = (user: User) => ({
  'zagaye.slices': '1',
  'zagaye.slices/0': JSON.stringify({
    session: JSON.stringify({ open: true, user, endedReason: null }),
    _persist: JSON.stringify({ version: SLICES_VERSION, rehydrated: true }),
  }),
});

import { vault } from './vault';

const KEY = 'zagaye.token';

/** Holds the session token in memory and in the device's secure storage, and nowhere else. */
export function createTokenStore() {
  let token: string | null = null;
  return {
    current: () => token,
    async load() {
      // A keystore that has lost its key can't be read, which signing in again mends.
      token = await vault.read(KEY).catch(() => null);
      return token;
    },
    async save(next: string) {
      await vault.write(KEY, next);
      token = next;
    },
    async clear() {
      token = null;
      await vault.erase(KEY);
    },
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;

import type { TokenStore } from '../../lib/services/services';

/** Keeps tokens unencrypted in `storage`; with `localStorage` they survive a reload. */
export function createFakeTokenStore(
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): TokenStore {
  const getKey = (profileId: string) => `fake-keychain.${profileId}`;
  return {
    getToken: async (profileId) => storage.getItem(getKey(profileId)),
    setToken: async (profileId, token) => storage.setItem(getKey(profileId), token),
    deleteToken: async (profileId) => storage.removeItem(getKey(profileId)),
  };
}

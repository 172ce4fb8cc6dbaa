import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './services';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keyed by the random `profileId`, because the iOS keychain outlives an uninstall. */
function getTokenKey(profileId: string): string {
  return `token.${profileId}`;
}

export const secureTokenStore: TokenStore = {
  getToken: (profileId) => SecureStore.getItemAsync(getTokenKey(profileId), OPTIONS),
  setToken: (profileId, token) => SecureStore.setItemAsync(getTokenKey(profileId), token, OPTIONS),
  deleteToken: (profileId) => SecureStore.deleteItemAsync(getTokenKey(profileId), OPTIONS),
};

import { randomUUID } from 'node:crypto';
import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { secureTokenStore } from '../../lib/services/secureTokenStore';

// Only the native module is replaced, so the library's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => void values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => void values.delete(key),
  };
});

it('stores a token under a profile id', async () => {
  const profileId = randomUUID();
  await secureTokenStore.setToken(profileId, 'token/with+symbols=');
  expect(await secureTokenStore.getToken(profileId)).toBe('token/with+symbols=');
});

it('returns null for a deleted token', async () => {
  const profileId = randomUUID();
  await secureTokenStore.setToken(profileId, 'token');
  await secureTokenStore.deleteToken(profileId);
  expect(await secureTokenStore.getToken(profileId)).toBeNull();
});

it('restricts a token to this device, after its first unlock', async () => {
  await secureTokenStore.setToken(randomUUID(), 'token');
  expect(NativeSecureStore.setValueWithKeyAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: NativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

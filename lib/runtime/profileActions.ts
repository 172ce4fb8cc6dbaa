import { randomUUID } from 'expo-crypto';
import { omitKey, removeById, upsertById } from '../domain/lists';
import { DEFAULT_MATCH_FORMAT } from '../domain/matchFormat';
import { getAdvertisedName, type Profile, type ServerTarget } from '../domain/profiles';
import { selectProfileId } from '../stores/sessionStore';
import type { RuntimeCore } from './runtimeCore';

export type ProfileActions = ReturnType<typeof createProfileActions>;

export function createProfileActions({ stores, services, reportStorageProblem }: RuntimeCore) {
  const { tokenStore } = services;

  function findProfile(profileId: string | null): Profile | undefined {
    return stores.profiles.getState().profiles.find(({ id }) => id === profileId);
  }

  function saveProfile(profile: Profile) {
    stores.profiles.setState(({ profiles }) => ({ profiles: upsertById(profiles, profile) }));
  }

  function reportTokenWriteFailure() {
    reportStorageProblem({ storeName: 'tokens', fault: 'writeFailed' });
  }

  function deleteToken(profileId: string) {
    tokenStore.deleteToken(profileId).catch(reportTokenWriteFailure);
  }

  return {
    getActiveProfile: () => findProfile(selectProfileId(stores.session.getState())),

    /** Creates or updates the profile of a server that has just accepted the connection. */
    recordConnection(target: ServerTarget, version: string, token?: string | null): Profile {
      const existing = findProfile(target.profileId);
      const profile: Profile = {
        id: existing?.id ?? randomUUID(),
        name: existing?.name ?? target.name,
        advertisedName: getAdvertisedName(target, stores.discovery.getState().servers),
        host: target.host,
        port: target.port,
        version,
        lastUsedAt: new Date().toISOString(),
        matchFormat: existing?.matchFormat ?? DEFAULT_MATCH_FORMAT,
      };
      saveProfile(profile);
      if (token) tokenStore.setToken(profile.id, token).catch(reportTokenWriteFailure);
      return profile;
    },

    updateProfile(profileId: string, changes: Partial<Omit<Profile, 'id'>>) {
      const profile = findProfile(profileId);
      if (profile) saveProfile({ ...profile, ...changes });
    },

    /** Deletes the profile with its token, shortcuts and snapshot. */
    deleteProfile(profileId: string) {
      deleteToken(profileId);
      stores.profiles.setState(({ profiles }) => ({ profiles: removeById(profiles, profileId) }));
      stores.shortcuts.setState(({ cardsByProfileId }) => ({
        cardsByProfileId: omitKey(cardsByProfileId, profileId),
      }));
      stores.snapshots.setState(({ matchesByProfileId }) => ({
        matchesByProfileId: omitKey(matchesByProfileId, profileId),
      }));
    },

    /** A failed read counts as no token, and leaves the stored one in place. */
    readToken: (profileId: string) => tokenStore.getToken(profileId).catch(() => null),
    deleteToken,
  };
}

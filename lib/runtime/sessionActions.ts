import type { Connection } from '../connection/connection';
import { isSameAddress, type Address } from '../domain/address';
import { getLockoutEnd } from '../domain/pinLockout';
import {
  createAddressTarget,
  getAdvertisedName,
  type Profile,
  type ServerTarget,
} from '../domain/profiles';
import { IDLE_SESSION, selectProfileId } from '../stores/sessionStore';
import { APP_VERSION } from './appInfo';
import type { BroadcastReceiver } from './broadcastReceiver';
import type { ProfileActions } from './profileActions';
import type { RuntimeCore } from './runtimeCore';

export function createSessionActions(
  { stores, prompts }: RuntimeCore,
  connection: Connection,
  profiles: ProfileActions,
  receiver: BroadcastReceiver,
) {
  const { session } = stores;

  function isActiveProfile(profileId: string): boolean {
    return selectProfileId(session.getState()) === profileId;
  }

  /** Also cancels a pairing or an attempt in progress. */
  function disconnect() {
    connection.disconnect();
    session.setState(IDLE_SESSION);
    receiver.reset();
    stores.view.setState({ mediaPlaylistId: null, musicPlaylistId: null });
  }

  function confirmRenamedServer(profileName: string, advertisedName: string | null) {
    return prompts.requestConfirmation({
      title: 'Is this the same scoreboard?',
      message: `“${advertisedName}” is now at the address of “${profileName}”. Connect only if it was renamed.`,
      confirmLabel: 'It was renamed',
      isDestructive: false,
    });
  }

  /** Connects with the stored token, or opens the PIN screen when there is none. */
  async function selectServer(target: ServerTarget) {
    const advertisedName = getAdvertisedName(target, stores.discovery.getState().servers);
    const isOtherServer =
      target.advertisedName !== null && advertisedName !== target.advertisedName;
    if (isOtherServer && !(await confirmRenamedServer(target.name, advertisedName))) return;

    connection.disconnect();
    session.setState({ ...IDLE_SESSION, status: 'authenticating', target });
    const token = target.profileId ? await profiles.readToken(target.profileId) : null;
    // The user may have cancelled or selected another server while the token was being read.
    if (session.getState().target !== target) return;

    if (token) connection.connect(target, { token, deviceId: stores.device.getState().deviceId });
    else session.setState({ stage: 'pin', status: 'idle' });
  }

  /** Reconnects the open Remote at another address. The profile follows once that succeeds. */
  function moveToAddress({ host, port }: Address) {
    const { target } = session.getState();
    if (!target) return;
    session.setState({ target: { ...target, host, port } });
    connection.reconnect({ host, port });
  }

  return {
    disconnect,
    selectServer,
    moveToAddress,
    retryNow: () => connection.reconnect(),
    setLocked: (isLocked: boolean) => session.setState({ isLocked }),

    selectAddress(address: Address) {
      const { servers } = stores.discovery.getState();
      return selectServer(
        createAddressTarget(address, stores.profiles.getState().profiles, servers),
      );
    },

    submitPin(pin: string) {
      const { target, status } = session.getState();
      const { deviceId, pinLockout } = stores.device.getState();
      const isLockedOut = getLockoutEnd(pinLockout, Date.now()) !== null;
      if (!target || status === 'authenticating' || isLockedOut) return;
      session.setState({ status: 'authenticating', failure: null });
      connection.connect(target, { pin, deviceId, appVersion: APP_VERSION });
    },

    editProfile(profile: Profile, name: string, address: Address) {
      profiles.updateProfile(profile.id, { name, ...address });
      if (!isActiveProfile(profile.id)) return;
      if (session.getState().stage !== 'remote') disconnect();
      else if (!isSameAddress(profile, address)) moveToAddress(address);
    },

    /** Asks first. Resolves to true when the profile was deleted. */
    async deleteProfile({ id, name }: Profile): Promise<boolean> {
      const isConfirmed = await prompts.confirmDeletion(
        name,
        'Its shortcuts are deleted too, and you will need the PIN to connect again.',
      );
      if (!isConfirmed) return false;
      if (isActiveProfile(id)) disconnect();
      profiles.deleteProfile(id);
      return true;
    },
  };
}

import type { ConnectionListener } from '../connection/connection';
import { NO_PIN_LOCKOUT, recordFailedAttempt } from '../domain/pinLockout';
import { createProfileTarget } from '../domain/profiles';
import type { BroadcastReceiver } from './broadcastReceiver';
import type { ProfileActions } from './profileActions';
import type { RuntimeCore } from './runtimeCore';

/** Turns the connection's events into session state. */
export function createConnectionListener(
  { stores, haptics, log }: RuntimeCore,
  profiles: ProfileActions,
  receiver: BroadcastReceiver,
): ConnectionListener {
  let disconnectedAt = performance.now();

  stores.session.subscribe(({ status }, previous) => {
    const hasStartedConnecting = status === 'authenticating' || status === 'reconnecting';
    if (hasStartedConnecting && status !== previous.status) disconnectedAt = performance.now();
  });

  return {
    onState: receiver.receiveState,
    onTick: receiver.receiveTick,

    onReady({ serverVersion, token }, statePayload) {
      const { target, stage } = stores.session.getState();
      if (!target) return;
      if (stage === 'pin') stores.device.setState({ pinLockout: NO_PIN_LOCKOUT });
      const profile = profiles.recordConnection(target, serverVersion, token);
      log.addEntry('connection.established', performance.now() - disconnectedAt);
      // The state is stored first, so that no control is enabled over stale data.
      receiver.receiveFirstState(statePayload);
      stores.session.setState({
        stage: 'remote',
        status: 'connected',
        target: createProfileTarget(profile),
        failure: null,
        retry: null,
      });
    },

    onReconnecting(retry) {
      if (stores.session.getState().status === 'connected') log.addEntry('connection.interrupted');
      stores.session.setState({ status: 'reconnecting', retry });
    },

    onFailure(failure) {
      const { target, stage } = stores.session.getState();
      const isUnauthorized = failure.reason === 'unauthorized';
      if (isUnauthorized && target?.profileId) profiles.deleteToken(target.profileId);
      if (failure.reason === 'badPin' && stage === 'pin') {
        stores.device.setState(({ pinLockout }) => ({
          pinLockout: recordFailedAttempt(pinLockout, Date.now()),
        }));
      }
      log.addEntry(`connection.${failure.reason}`);
      haptics.playRefusal();
      const needsPin = stage === 'pin' || isUnauthorized || failure.reason === 'badPin';
      stores.session.setState({
        stage: needsPin ? 'pin' : 'connect',
        status: 'failed',
        failure,
        retry: null,
      });
    },
  };
}

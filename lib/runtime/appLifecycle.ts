import { AppState } from 'react-native';
import type { Connection } from '../connection/connection';
import type { Unsubscribe } from '../services/services';
import type { RuntimeCore } from './runtimeCore';

/**
 * Closes the socket in the background, where Android stops timers and iOS drops sockets, and opens
 * a new one on return. `inactive` (a system prompt or the app switcher) changes nothing.
 */
export function watchAppLifecycle({ stores }: RuntimeCore, connection: Connection): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      stores.session.setState({ isForeground: false });
      connection.suspend();
    } else if (appState === 'active' && !stores.session.getState().isForeground) {
      stores.session.setState({ isForeground: true });
      connection.reconnect();
    }
  });
  return () => subscription.remove();
}

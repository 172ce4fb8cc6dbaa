import type { CommandResult, ConnectionFailure } from '../connection/results';
import type { CommandType } from '../protocol/commands';
import type { SectionName } from '../protocol/stateParser';
import type { Stores } from '../stores/stores';
import { APP_BUILD } from './appInfo';

const MAX_LOG_ENTRY_COUNT = 500;

/** A closed set of codes, so that no name, address, secret or server text can enter the log. */
type LogCode =
  | `connection.${'established' | 'interrupted' | ConnectionFailure['reason']}`
  | `${CommandType}.${CommandResult['status']}`
  | `state.${SectionName}.unusable`
  | 'tick.invalid'
  | 'screen.renderError';

export function createDiagnosticsLog({ stores }: { stores: Stores }) {
  return {
    addEntry(code: LogCode, durationMs?: number) {
      const entry = {
        code,
        time: new Date().toISOString(),
        durationMs: durationMs === undefined ? null : Math.round(durationMs),
        build: APP_BUILD,
      };
      stores.log.setState(({ entries, unsentCount }) => ({
        entries: [...entries, entry].slice(-MAX_LOG_ENTRY_COUNT),
        unsentCount: Math.min(unsentCount + 1, MAX_LOG_ENTRY_COUNT),
      }));
    },

    clear: () => void stores.log.setState({ entries: [], unsentCount: 0 }),
  };
}

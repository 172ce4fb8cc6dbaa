import { compareVersions, validate } from 'compare-versions';
import {
  ackSchema,
  AUTH_ERROR_CODES,
  authErrorSchema,
  MIN_SERVER_VERSION,
} from '../protocol/events';

export type ConnectionFailure =
  | { reason: 'unreachable' | 'invalidAddress' | 'invalidReply' | 'badPin' | 'unauthorized' }
  | { reason: 'version'; minVersion: string };

/**
 * `timeout` means that the outcome is unknown and the server may have applied the command.
 * `offline` means that nothing was sent. `message` is text for the operator.
 */
export type CommandResult =
  { status: 'ok' } | { status: 'rejected' | 'timeout' | 'offline'; message: string };

const MAX_ERROR_LENGTH = 300;

export const TIMEOUT_RESULT: CommandResult = {
  status: 'timeout',
  message: 'No answer from the scoreboard. Check it before you tap again.',
};

export const OFFLINE_RESULT = {
  status: 'offline',
  message: 'Not connected to the scoreboard.',
} satisfies CommandResult;

export function parseAck(payload: unknown): CommandResult {
  const ack = ackSchema.safeParse(payload).data;
  if (!ack) {
    const message = 'The scoreboard’s answer could not be read. Check it before you tap again.';
    return { status: 'timeout', message };
  }
  if (ack.ok) return { status: 'ok' };
  const message = ack.error?.slice(0, MAX_ERROR_LENGTH).trim() || 'The scoreboard refused that.';
  return { status: 'rejected', message };
}

export function parseAuthError(payload: unknown): ConnectionFailure {
  const error = authErrorSchema.safeParse(payload).data;
  switch (error?.code) {
    case AUTH_ERROR_CODES.badPin:
      return { reason: 'badPin' };
    case AUTH_ERROR_CODES.unauthorized:
      return { reason: 'unauthorized' };
    case AUTH_ERROR_CODES.version:
      return { reason: 'version', minVersion: error.minVersion ?? MIN_SERVER_VERSION };
    default:
      return { reason: 'invalidReply' };
  }
}

/** Returns null when the app supports `serverVersion`. */
export function checkServerVersion(serverVersion: string): ConnectionFailure | null {
  if (!validate(serverVersion)) return { reason: 'invalidReply' };
  const isSupported = compareVersions(serverVersion, MIN_SERVER_VERSION) >= 0;
  return isSupported ? null : { reason: 'version', minVersion: MIN_SERVER_VERSION };
}

import { createHash } from 'node:crypto';
import { checkServerVersion } from '../../lib/connection/results';
import { AUTH_ERROR_CODES, credentialsSchema, MIN_SERVER_VERSION } from '../../lib/protocol/events';
import { TEST_PIN } from './identity';

type AuthOutcome =
  | { ok: true; reply: { token: string; serverVersion: string } }
  | { ok: false; reply: { code: string; minVersion?: string } };

/**
 * A token is derived from the device id, so it stays valid across a restart. Changing
 * `tokenGeneration` revokes every token.
 */
export function authenticateDevice(
  handshakeAuth: unknown,
  serverVersion: string,
  tokenGeneration: number,
): AuthOutcome {
  if (checkServerVersion(serverVersion)) {
    return { ok: false, reply: { code: AUTH_ERROR_CODES.version, minVersion: MIN_SERVER_VERSION } };
  }
  const credentials = credentialsSchema.safeParse(handshakeAuth).data;
  if (!credentials) return { ok: false, reply: { code: AUTH_ERROR_CODES.unauthorized } };

  const token = createHash('sha256')
    .update(`${TEST_PIN}:${tokenGeneration}:${credentials.deviceId}`)
    .digest('hex');
  if ('pin' in credentials && credentials.pin !== TEST_PIN) {
    return { ok: false, reply: { code: AUTH_ERROR_CODES.badPin } };
  }
  if ('token' in credentials && credentials.token !== token) {
    return { ok: false, reply: { code: AUTH_ERROR_CODES.unauthorized } };
  }
  return { ok: true, reply: { token, serverVersion } };
}

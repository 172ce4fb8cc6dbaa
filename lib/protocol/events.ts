import * as z from 'zod';

export const EVENTS = {
  authOk: 'auth:ok',
  authError: 'auth:error',
  state: 'state',
  tick: 'tick',
  command: 'cmd',
} as const;

export const PIN_LENGTH = 6;
export const MIN_SERVER_VERSION = '1.0.0';

export const AUTH_ERROR_CODES = {
  badPin: 'bad_pin',
  version: 'version',
  unauthorized: '401',
} as const;

export const credentialsSchema = z.union([
  z.object({ pin: z.string(), deviceId: z.string(), appVersion: z.string() }),
  z.object({ token: z.string(), deviceId: z.string() }),
]);
export type Credentials = z.infer<typeof credentialsSchema>;

const versionSchema = z.string().max(40);

export const authOkSchema = z.object({
  token: z.string().nullish(),
  serverVersion: versionSchema,
});
export type AuthOk = z.infer<typeof authOkSchema>;

export const authErrorSchema = z.object({
  code: z.union([z.string(), z.number()]).transform(String),
  minVersion: versionSchema.nullish(),
});

export const ackSchema = z.object({
  ok: z.boolean(),
  error: z.string().optional().catch(undefined),
});
export type Ack = z.infer<typeof ackSchema>;

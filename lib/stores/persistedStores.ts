import * as z from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { NO_PIN_LOCKOUT, pinLockoutSchema } from '../domain/pinLockout';
import { profileSchema } from '../domain/profiles';
import { restoreOfferSchema } from '../domain/restoreOffer';
import { INITIAL_SEQUENCES, storedSequenceSchema } from '../domain/sequences';
import { snapshotSchema } from '../domain/snapshot';
import { logEntrySchema } from '../protocol/commands';
import { cardSchema } from '../shortcuts/cards';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { createValidatedStorage, type StorageFault } from './validatedStorage';

const FORMAT_VERSION = 1;

export type PersistedStoreName =
  'device' | 'profiles' | 'settings' | 'shortcuts' | 'sequences' | 'snapshots' | 'log';

/** Each store has its own key, so an unreadable one leaves the others intact. */
export function createPersistedStores(
  onFault: (storeName: PersistedStoreName, fault: StorageFault) => void,
) {
  function createPersistedStore<State>(
    name: PersistedStoreName,
    schema: z.ZodType<State>,
    initialState: NoInfer<State>,
  ) {
    return createStore<State>()(
      persist(() => initialState, {
        name: `touchline.${name}`,
        version: FORMAT_VERSION,
        storage: createValidatedStorage(schema, FORMAT_VERSION, (fault) => onFault(name, fault)),
        skipHydration: true,
      }),
    );
  }

  return {
    device: createPersistedStore(
      'device',
      z.object({ deviceId: z.string(), pinLockout: pinLockoutSchema }),
      { deviceId: '', pinLockout: NO_PIN_LOCKOUT },
    ),
    profiles: createPersistedStore('profiles', z.object({ profiles: z.array(profileSchema) }), {
      profiles: [],
    }),
    settings: createPersistedStore('settings', settingsSchema, DEFAULT_SETTINGS),
    shortcuts: createPersistedStore(
      'shortcuts',
      z.object({ cardsByProfileId: z.record(z.string(), z.array(cardSchema)) }),
      { cardsByProfileId: {} },
    ),
    sequences: createPersistedStore(
      'sequences',
      z.object({ sequences: z.array(storedSequenceSchema) }),
      { sequences: INITIAL_SEQUENCES },
    ),
    snapshots: createPersistedStore(
      'snapshots',
      z.object({
        matchesByProfileId: z.record(
          z.string(),
          z.object({ snapshot: snapshotSchema, restoreOffer: restoreOfferSchema.nullable() }),
        ),
      }),
      { matchesByProfileId: {} },
    ),
    log: createPersistedStore(
      'log',
      z.object({ entries: z.array(logEntrySchema), unsentCount: z.int().min(0) }),
      { entries: [], unsentCount: 0 },
    ),
  };
}

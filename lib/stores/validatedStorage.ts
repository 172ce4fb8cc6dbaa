import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

export type StorageFault = 'corrupt' | 'newerVersion' | 'readFailed' | 'writeFailed';

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

function parseStoredValue<State>(
  text: string,
  schema: z.ZodType<State>,
  version: number,
): StorageValue<State> | 'corrupt' | 'newerVersion' {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > version) return 'newerVersion';
    return { version, state: schema.parse(envelope.state) };
  } catch {
    return 'corrupt';
  }
}

/**
 * Storage for zustand's `persist`, which by itself overwrites a value that it could not read.
 *
 * An unreadable value stays under its key, and the store moves to `<key>.1`, `<key>.2` and so on.
 * The fault is reported on every launch until the store has saved under the new key. After a read
 * that throws, the key's content is unknown, so nothing is written until the next launch.
 */
export function createValidatedStorage<State>(
  schema: z.ZodType<State>,
  version: number,
  onFault: (fault: StorageFault) => void,
): PersistStorage<State> {
  let writableKey: string | null = null;

  async function readFirstUsableKey(baseKey: string): Promise<StorageValue<State> | null> {
    let fault: StorageFault | null = null;
    for (let index = 0; ; index += 1) {
      const key = index === 0 ? baseKey : `${baseKey}.${index}`;
      const text = await AsyncStorage.getItem(key);
      const value = text === null ? null : parseStoredValue(text, schema, version);
      if (typeof value === 'string') {
        fault = value;
        continue;
      }
      if (fault && value === null) onFault(fault);
      writableKey = key;
      return value;
    }
  }

  return {
    getItem: (baseKey) =>
      readFirstUsableKey(baseKey).catch(() => {
        onFault('readFailed');
        return null;
      }),
    setItem: async (_baseKey, value) => {
      if (writableKey === null) return;
      await AsyncStorage.setItem(writableKey, JSON.stringify(value)).catch(() =>
        onFault('writeFailed'),
      );
    },
    removeItem: async () => {
      if (writableKey !== null) await AsyncStorage.removeItem(writableKey);
    },
  };
}

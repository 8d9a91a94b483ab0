import { z } from 'zod';

import { NewerDataError } from '../services/platform/NewerDataError';
import type { RemovableValue } from '../services/platform/settingsStorage';
import type { KeyValueStore } from './keyValueStore';

interface ValueFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

/** Stores `{ version, value }` as JSON under `key`, checking `schema` on both read and write. */
export function createVersionedValue<Value>(
  keyValueStore: KeyValueStore,
  { key, version, schema }: ValueFormat<Value>,
): RemovableValue<Value> {
  return {
    async read() {
      const json = await keyValueStore.getItem(key);
      if (json === null) return undefined;
      const envelope = envelopeSchema.parse(JSON.parse(json));
      if (envelope.version > version) {
        throw new NewerDataError(`The value of "${key}"`, envelope.version, version);
      }
      return schema.parse(envelope.value);
    },
    async write(value) {
      await keyValueStore.setItem(key, JSON.stringify({ version, value: schema.parse(value) }));
    },
    remove: () => keyValueStore.removeItem(key),
  };
}

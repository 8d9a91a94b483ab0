import { z } from 'zod';

import type { StoredValue } from '../services/platform/settingsStorage';
import { settingsSchema, type Settings } from '../services/records/settings';
import { createVersionedValue } from './createVersionedValue';
import type { KeyValueStore } from './keyValueStore';

const SIGNATURE_KEYS = ['signature.a', 'signature.b'] as const;
type SignatureKey = (typeof SIGNATURE_KEYS)[number];

const recordSchema = settingsSchema
  .omit({ signatureDataUri: true })
  .extend({ signatureKey: z.enum(SIGNATURE_KEYS).optional() });

/**
 * The signature is large, so it has its own key, which the settings record names. AsyncStorage
 * cannot write two keys atomically. A new signature therefore goes to the key that is not in use,
 * and takes effect only when the record is written.
 */
export function createStoredSettings(keyValueStore: KeyValueStore): StoredValue<Settings> {
  const storedRecord = createVersionedValue(keyValueStore, {
    key: 'settings',
    version: 1,
    schema: recordSchema,
  });

  async function readSignature(key: SignatureKey | undefined): Promise<string | undefined> {
    return key && ((await keyValueStore.getItem(key)) ?? undefined);
  }

  /** Resolves the key that holds `dataUri`. Never overwrites `activeKey`. */
  async function storeSignature(dataUri: string, activeKey: SignatureKey | undefined) {
    if (dataUri === (await readSignature(activeKey))) return activeKey;
    const inactiveKey = activeKey === 'signature.a' ? 'signature.b' : 'signature.a';
    await keyValueStore.setItem(inactiveKey, dataUri);
    return inactiveKey;
  }

  /** Never rejects: the record has already decided the outcome, and the next write tries again. */
  async function removeInactiveSignatures(activeKey: SignatureKey | undefined): Promise<void> {
    const inactiveKeys = SIGNATURE_KEYS.filter((key) => key !== activeKey);
    await Promise.allSettled(inactiveKeys.map((key) => keyValueStore.removeItem(key)));
  }

  return {
    async read() {
      const record = await storedRecord.read();
      if (!record) return undefined;
      const { signatureKey, ...settings } = record;
      return { ...settings, signatureDataUri: await readSignature(signatureKey) };
    },
    async write({ signatureDataUri, ...settings }) {
      let activeKey = (await storedRecord.read())?.signatureKey;
      try {
        const signatureKey = signatureDataUri
          ? await storeSignature(signatureDataUri, activeKey)
          : undefined;
        await storedRecord.write({ ...settings, signatureKey });
        activeKey = signatureKey;
      } finally {
        await removeInactiveSignatures(activeKey);
      }
    },
  };
}

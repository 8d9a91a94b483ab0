import { z } from 'zod';

import { NewerDataError } from '../services/platform/NewerDataError';
import type { SqlDriver } from './driver';

const versionRowsSchema = z.tuple([z.object({ user_version: z.int().nonnegative() })]);

/** Applies the pending `migrations` in one transaction, so a failure changes nothing. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = versionRowsSchema.parse(
    await driver.queryRows('PRAGMA user_version'),
  );
  if (storedVersion > migrations.length) {
    throw new NewerDataError('The database', storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;
  try {
    await driver.executeScript(`
      BEGIN;
      ${migrations.slice(storedVersion).join('\n')}
      PRAGMA user_version = ${migrations.length};
      COMMIT;
    `);
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this failure would hide the cause.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

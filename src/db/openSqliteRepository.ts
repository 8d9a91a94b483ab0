import { openDatabaseAsync } from 'expo-sqlite';

import type { Repository } from '../services/platform/repository';
import { createSqliteRepository } from './createSqliteRepository';

const DATABASE_NAME = 'solalvo.db';

export async function openSqliteRepository(): Promise<Repository> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return createSqliteRepository({
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  });
}

import type { Repository } from '../services/platform/repository';
import { createRecommendationQueries } from './createRecommendationQueries';
import { createReportQueries } from './createReportQueries';
import { createSampleQueries } from './createSampleQueries';
import type { SqlDriver } from './driver';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

// Both last for one connection. secure_delete overwrites deleted customer data with zeros.
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

/**
 * Migrates the database and returns its repository, or closes `driver` and rejects. Every write
 * is a single statement, so it is atomic without a transaction.
 */
export async function createSqliteRepository(driver: SqlDriver): Promise<Repository> {
  try {
    await driver.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(driver, MIGRATIONS);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return {
    ...createSampleQueries(driver),
    ...createRecommendationQueries(driver),
    ...createReportQueries(driver),
  };
}

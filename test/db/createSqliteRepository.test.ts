import { createSqliteRepository } from '../../src/db/createSqliteRepository';
import { MIGRATIONS } from '../../src/db/migrations';
import { NewerDataError } from '../../src/services/platform/NewerDataError';
import type { Repository } from '../../src/services/platform/repository';
import { buildLimingRecommendation, buildReport } from '../fixtures/history';
import { buildSample } from '../fixtures/samples';
import { openTestDatabase } from './openTestDatabase';

const PAGE_BYTES = 4096;
/** Storing it needs new database pages. */
const LONG_TEXT = 'x'.repeat(10 * PAGE_BYTES);
const sample = buildSample();

async function openSeededDatabase() {
  const database = await openTestDatabase();
  const repository = await createSqliteRepository(database.driver);
  await repository.saveSample(sample);
  await repository.insertRecommendation(buildLimingRecommendation(sample));
  await repository.insertReport(buildReport());
  return { ...database, repository };
}

describe('a full disk', () => {
  const largeSample = buildSample({ location: LONG_TEXT });
  const WRITES: Record<string, (repository: Repository) => Promise<void>> = {
    'a new sample': (repository) => repository.saveSample({ ...largeSample, id: 'new' }),
    'an edited sample': (repository) => repository.saveSample(largeSample),
    'a recommendation': (repository) =>
      repository.insertRecommendation(buildLimingRecommendation(largeSample, { id: 'new' })),
    'a report': (repository) =>
      repository.insertReport(buildReport({ id: 'new', html: LONG_TEXT })),
  };

  async function openFullDatabase() {
    const database = await openSeededDatabase();
    // SQLite raises the limit to the current page count.
    await database.driver.executeScript('PRAGMA max_page_count = 1');
    return database;
  }

  test.each(Object.entries(WRITES))('refuses %s and changes nothing', async (_name, write) => {
    const expectedFile = (await openSeededDatabase()).exportFile();
    const { repository, exportFile } = await openFullDatabase();
    await expect(write(repository)).rejects.toThrow('database or disk is full');
    expect(exportFile().equals(expectedFile)).toBe(true);
  });

  test('accepts the same write once there is space', async () => {
    const { repository, driver } = await openFullDatabase();
    await expect(repository.saveSample(largeSample)).rejects.toThrow();
    await driver.executeScript('PRAGMA max_page_count = 1000');
    await repository.saveSample(largeSample);
    expect(await repository.listSamples()).toEqual([largeSample]);
  });
});

describe('deleting a sample', () => {
  test.each([sample.customerName, 'Farm A', 'Tech B'])(
    'erases "%s" from the file',
    async (text) => {
      const { repository, exportFile } = await openSeededDatabase();
      await repository.deleteSample(sample.id);
      expect(exportFile().includes(text)).toBe(false);
    },
  );

  test('returns its space to the file system', async () => {
    const initialByteCount = (await openSeededDatabase()).exportFile().length;
    const { repository, exportFile } = await openSeededDatabase();
    await repository.insertReport(buildReport({ id: 'large', html: LONG_TEXT }));
    await repository.deleteSample(sample.id);
    expect(exportFile().length).toBeLessThanOrEqual(initialByteCount);
  });
});

describe('unreadable data', () => {
  test('refuses a newer database and leaves it untouched', async () => {
    const { driver, exportFile } = await openSeededDatabase();
    await driver.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const newerFile = exportFile();
    await expect(createSqliteRepository(driver)).rejects.toThrow(NewerDataError);
    expect(exportFile().equals(newerFile)).toBe(true);
  });

  test('refuses a file that is not a database, and closes it', async () => {
    const { driver } = await openTestDatabase(Buffer.from(LONG_TEXT));
    const close = jest.spyOn(driver, 'close');
    await expect(createSqliteRepository(driver)).rejects.toThrow('not a database');
    expect(close).toHaveBeenCalled();
  });

  test('reports corrupt pages and leaves them untouched', async () => {
    const corruptFile = (await openSeededDatabase()).exportFile().fill(0xff, 2 * PAGE_BYTES);
    const { driver, exportFile } = await openTestDatabase(corruptFile);
    const repository = await createSqliteRepository(driver);
    await expect(repository.listSamples()).rejects.toThrow('malformed');
    expect(exportFile().equals(corruptFile)).toBe(true);
  });

  test('reports a row that does not match its schema', async () => {
    const { repository, driver } = await openSeededDatabase();
    await driver.executeScript(`UPDATE samples SET record = json_remove(record, '$.analysis')`);
    await expect(repository.listSamples()).rejects.toThrow('analysis');
  });
});

describe('a long history', () => {
  const READS: Record<string, (repository: Repository) => Promise<unknown>> = {
    findCurrentLiming: (repository) => repository.findCurrentLiming(sample),
    listHistory: (repository) => repository.listHistory(sample.id, { offset: 0, limit: 3 }),
    countHistory: (repository) => repository.countHistory(sample.id),
    listReports: (repository) => repository.listReports(sample.id),
  };

  test.each(Object.entries(READS))('%s scans no whole table', async (_name, read) => {
    const { repository, driver } = await openSeededDatabase();
    const queryRows = jest.spyOn(driver, 'queryRows');
    await read(repository);
    const plans = await Promise.all(
      [...queryRows.mock.calls].map(([sql]) => driver.queryRows(`EXPLAIN QUERY PLAN ${sql}`)),
    );
    expect(JSON.stringify(plans)).not.toMatch(/SCAN (recommendations|reports)/);
  });

  test.each(Object.entries(READS))('%s selects no signature or HTML', async (_name, read) => {
    const { repository, driver } = await openSeededDatabase();
    const queryRows = jest.spyOn(driver, 'queryRows');
    await read(repository);
    expect(queryRows.mock.calls.join()).not.toMatch(/signature|html|SELECT \*/);
  });
});

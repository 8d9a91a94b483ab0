// Every later release must pass these tests on the same fixture: it is what users' phones hold.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSettingsStorage } from '../../src/db/createSettingsStorage';
import { createSqliteRepository } from '../../src/db/createSqliteRepository';
import { getAllSteps } from '../../src/services/records/getAllSteps';
import { formatSteps } from '../../src/services/text/formatSteps';
import { getLocale } from '../../src/utils/i18n/locale';
import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';
import storedItems from '../fixtures/version1/asyncStorage.json';
import { openTestDatabase } from './openTestDatabase';

const DATABASE_FILE = readFileSync(path.join(__dirname, '../fixtures/version1/solalvo.db'));
const SIGNATURE = storedItems['signature.a'];

async function openRepository() {
  return createSqliteRepository((await openTestDatabase(DATABASE_FILE)).driver);
}

/** Reads the JSON records of `table` as stored, newest first, with no migration or schema. */
async function readStoredRecords(table: string) {
  const { driver } = await openTestDatabase(DATABASE_FILE);
  const rows = await driver.queryRows(`SELECT record FROM ${table} ORDER BY created_at DESC`);
  return (rows as { record: string }[]).map(({ record }) => JSON.parse(record));
}

async function listRecommendations() {
  const history = await (await openRepository()).listHistory('sample-1', { offset: 0, limit: 10 });
  return history.map(({ recommendation }) => recommendation);
}

describe('a version 1 database', () => {
  test('keeps every property of its samples', async () => {
    const samples = await (await openRepository()).listSamples();
    expect(samples).toMatchObject(await readStoredRecords('samples'));
  });

  test('keeps every property of its recommendations', async () => {
    expect(await listRecommendations()).toMatchObject(await readStoredRecords('recommendations'));
  });

  test('keeps the doses of its gypsum, mixed and single-limestone recommendations', async () => {
    expect(await listRecommendations()).toMatchObject([
      { kind: 'gypsum', need: { needTha: expect.closeTo(1.17) } },
      { need: { needTha: expect.closeTo(4.06) }, quantity: { dose: expect.closeTo(130, 0) } },
      { quantity: { limestoneShares: [expect.anything(), expect.anything()] } },
    ]);
  });

  test('has a name for each of its calculation steps', async () => {
    const steps = (await listRecommendations()).flatMap(getAllSteps);
    const names = formatSteps(steps, getLocale('en')).map(({ name }) => name);
    // i18next returns the key of a missing text.
    expect(names.join()).not.toContain('calculation.');
  });

  test('keeps its signed report', async () => {
    const [summary] = await readStoredRecords('reports');
    expect(await (await openRepository()).findReport('report-1')).toMatchObject({
      ...summary,
      signatureDataUri: SIGNATURE,
      html: expect.stringContaining('4,06'),
    });
  });

  test('still matches its sample with the current liming', async () => {
    const [sample] = await readStoredRecords('samples');
    const liming = await (await openRepository()).findCurrentLiming(sample);
    expect(liming?.id).toBe('liming-1');
  });

  test('migrates to the schema of a fresh install', async () => {
    const [migratedSchema, freshSchema] = await Promise.all(
      [DATABASE_FILE, undefined].map(async (fileBytes) => {
        const { driver } = await openTestDatabase(fileBytes);
        await createSqliteRepository(driver);
        return driver.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
      }),
    );
    expect(migratedSchema).toEqual(freshSchema);
  });
});

describe('version 1 AsyncStorage content', () => {
  const storage = createSettingsStorage(createMemoryKeyValueStore(storedItems));

  test('keeps the settings and the signature', async () => {
    const { signatureKey, ...settings } = JSON.parse(storedItems.settings).value;
    expect(await storage.settings.read()).toMatchObject({
      ...settings,
      signatureDataUri: SIGNATURE,
    });
  });

  test.each(['preferences', 'editorDraft'] as const)('keeps every property of %s', async (key) => {
    expect(await storage[key].read()).toMatchObject(JSON.parse(storedItems[key]).value);
  });
});

import { migrateDatabase } from '../../src/db/migrateDatabase';
import { openTestDatabase } from './openTestDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT);';
const INSERT_ROW = `INSERT INTO items VALUES ('first');`;

test('applies each migration once', async () => {
  const { driver } = await openTestDatabase();
  await migrateDatabase(driver, [CREATE_TABLE]);
  await migrateDatabase(driver, [CREATE_TABLE, INSERT_ROW]);
  await migrateDatabase(driver, [CREATE_TABLE, INSERT_ROW]);
  expect(await driver.queryRows('SELECT name FROM items')).toEqual([{ name: 'first' }]);
});

test('a failed migration leaves the database as it was', async () => {
  const { driver, exportFile } = await openTestDatabase();
  await migrateDatabase(driver, [CREATE_TABLE]);
  const originalFile = exportFile();
  await expect(migrateDatabase(driver, [CREATE_TABLE, INSERT_ROW, 'INVALID;'])).rejects.toThrow();
  expect(exportFile().equals(originalFile)).toBe(true);
});

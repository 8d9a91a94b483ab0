import { sampleSchema, type Sample } from '../services/records/sample';
import type { SqlDriver } from './driver';
import { parseRecord, serializeRecord } from './recordColumn';

export function createSampleQueries(driver: SqlDriver) {
  async function listSamples(): Promise<Sample[]> {
    const rows = await driver.queryRows(
      'SELECT record FROM samples ORDER BY created_at DESC, rowid DESC',
    );
    return rows.map((row) => parseRecord(sampleSchema, row));
  }

  async function saveSample(sample: Sample): Promise<void> {
    // INSERT OR REPLACE would delete the old row, and its history with it.
    await driver.runStatement(
      `INSERT INTO samples (id, created_at, record) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET created_at = excluded.created_at, record = excluded.record`,
      [sample.id, sample.createdAt, serializeRecord(sampleSchema, sample)],
    );
  }

  function deleteSample(sampleId: string): Promise<void> {
    return driver.runStatement('DELETE FROM samples WHERE id = ?', [sampleId]);
  }

  return { listSamples, saveSample, deleteSample };
}

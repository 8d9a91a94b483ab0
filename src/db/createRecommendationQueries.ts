import { z } from 'zod';

import type { HistoryCounts, HistoryEntry } from '../services/platform/repository';
import { getAnalysisFingerprint } from '../services/records/getAnalysisFingerprint';
import {
  recommendationSchema,
  type LimingRecommendation,
  type Recommendation,
} from '../services/records/recommendation';
import type { Sample } from '../services/records/sample';
import { parseReportSummary } from './createReportQueries';
import type { SqlDriver } from './driver';
import { parseRecord, serializeRecord } from './recordColumn';

const countRowsSchema = z.tuple([z.object({ recommendationCount: z.int(), reportCount: z.int() })]);

export function createRecommendationQueries(driver: SqlDriver) {
  async function insertRecommendation(recommendation: Recommendation): Promise<void> {
    const { id, sampleId, kind, inputs, createdAt } = recommendation;
    await driver.runStatement(
      `INSERT INTO recommendations (id, sample_id, kind, analysis_fingerprint, created_at, record)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        id,
        sampleId,
        kind,
        getAnalysisFingerprint(inputs.sample, kind),
        createdAt,
        serializeRecord(recommendationSchema, recommendation),
      ],
    );
  }

  async function findCurrentLiming(sample: Sample): Promise<LimingRecommendation | undefined> {
    const rows = await driver.queryRows(
      `SELECT record FROM recommendations
       WHERE sample_id = ? AND kind = 'liming' AND analysis_fingerprint = ?
       ORDER BY created_at DESC, rowid DESC LIMIT 1`,
      [sample.id, getAnalysisFingerprint(sample, 'liming')],
    );
    return rows
      .map((row) => parseRecord(recommendationSchema, row))
      .find((recommendation) => recommendation.kind === 'liming');
  }

  /** Reads the reports of all `recommendationRows` in one query. */
  async function readHistoryEntries(recommendationRows: unknown[]): Promise<HistoryEntry[]> {
    const recommendations = recommendationRows.map((row) => parseRecord(recommendationSchema, row));
    const reportRows = await driver.queryRows(
      `SELECT record FROM reports WHERE recommendation_id IN (SELECT value FROM json_each(?))
       ORDER BY created_at DESC, rowid DESC`,
      [JSON.stringify(recommendations.map(({ id }) => id))],
    );
    const reports = reportRows.map(parseReportSummary);
    return recommendations.map((recommendation) => ({
      recommendation,
      reports: reports.filter((report) => report.recommendationId === recommendation.id),
    }));
  }

  async function findHistoryEntry(recommendationId: string): Promise<HistoryEntry | undefined> {
    const rows = await driver.queryRows('SELECT record FROM recommendations WHERE id = ?', [
      recommendationId,
    ]);
    const [entry] = await readHistoryEntries(rows);
    return entry;
  }

  async function listHistory(
    sampleId: string,
    { offset, limit }: { offset: number; limit: number },
  ): Promise<HistoryEntry[]> {
    const rows = await driver.queryRows(
      `SELECT record FROM recommendations WHERE sample_id = ?
       ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
      [sampleId, limit, offset],
    );
    return readHistoryEntries(rows);
  }

  async function countHistory(sampleId: string): Promise<HistoryCounts> {
    const rows = await driver.queryRows(
      `SELECT
         (SELECT count(*) FROM recommendations WHERE sample_id = ?) AS recommendationCount,
         (SELECT count(*) FROM reports WHERE recommendation_id IN
           (SELECT id FROM recommendations WHERE sample_id = ?)) AS reportCount`,
      [sampleId, sampleId],
    );
    const [counts] = countRowsSchema.parse(rows);
    return counts;
  }

  return { insertRecommendation, findCurrentLiming, findHistoryEntry, listHistory, countHistory };
}

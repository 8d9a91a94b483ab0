import { z } from 'zod';

import { reportSummarySchema, type Report, type ReportSummary } from '../services/records/report';
import type { SqlDriver } from './driver';
import { parseRecord, serializeRecord } from './recordColumn';

const contentRowSchema = z.object({ signature_data_uri: z.string().nullable(), html: z.string() });

export function parseReportSummary(row: unknown): ReportSummary {
  return parseRecord(reportSummarySchema, row);
}

export function createReportQueries(driver: SqlDriver) {
  async function insertReport({ signatureDataUri, html, ...summary }: Report): Promise<void> {
    await driver.runStatement(
      `INSERT INTO reports (id, recommendation_id, created_at, record, signature_data_uri, html)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        summary.id,
        summary.recommendationId,
        summary.createdAt,
        serializeRecord(reportSummarySchema, summary),
        signatureDataUri ?? null,
        html,
      ],
    );
  }

  async function findReport(reportId: string): Promise<Report | undefined> {
    const [row] = await driver.queryRows(
      'SELECT record, signature_data_uri, html FROM reports WHERE id = ?',
      [reportId],
    );
    if (!row) return undefined;
    const { signature_data_uri: signatureDataUri, html } = contentRowSchema.parse(row);
    return { ...parseReportSummary(row), signatureDataUri: signatureDataUri ?? undefined, html };
  }

  async function listReports(sampleId: string): Promise<ReportSummary[]> {
    const rows = await driver.queryRows(
      `SELECT record FROM reports
       WHERE recommendation_id IN (SELECT id FROM recommendations WHERE sample_id = ?)
       ORDER BY created_at DESC, rowid DESC`,
      [sampleId],
    );
    return rows.map(parseReportSummary);
  }

  return { insertReport, findReport, listReports };
}

import type { LimingRecommendation, Recommendation } from '../records/recommendation';
import type { Report, ReportSummary } from '../records/report';
import type { Sample } from '../records/sample';

export interface HistoryEntry {
  recommendation: Recommendation;
  /** Newest first. */
  reports: ReportSummary[];
}

export interface HistoryCounts {
  recommendationCount: number;
  reportCount: number;
}

/** Stores samples, recommendations and reports. A rejected write changes nothing. */
export interface Repository {
  /** Newest first, by `createdAt`. */
  listSamples(): Promise<Sample[]>;
  /** Inserts or updates. Rejects an insert beyond `MAX_SAMPLE_COUNT`. */
  saveSample(sample: Sample): Promise<void>;
  /** Also deletes the sample's recommendations and reports, but not their files. */
  deleteSample(sampleId: string): Promise<void>;

  insertRecommendation(recommendation: Recommendation): Promise<void>;
  /** The newest liming recommendation that was made from the sample's current values. */
  findCurrentLiming(sample: Sample): Promise<LimingRecommendation | undefined>;
  findHistoryEntry(recommendationId: string): Promise<HistoryEntry | undefined>;
  /** Newest first. */
  listHistory(sampleId: string, page: { offset: number; limit: number }): Promise<HistoryEntry[]>;
  countHistory(sampleId: string): Promise<HistoryCounts>;

  insertReport(report: Report): Promise<void>;
  findReport(reportId: string): Promise<Report | undefined>;
  listReports(sampleId: string): Promise<ReportSummary[]>;
}

import type { HistoryEntry, Repository } from '../../src/services/platform/repository';
import { isBasedOnEarlierValues } from '../../src/services/records/getAnalysisFingerprint';
import {
  recommendationSchema,
  type Recommendation,
} from '../../src/services/records/recommendation';
import type { Report, ReportSummary } from '../../src/services/records/report';
import { MAX_SAMPLE_COUNT, sampleSchema, type Sample } from '../../src/services/records/sample';

/** Records with equal timestamps come in reverse order of insertion, as they do from SQLite. */
function listNewestFirst<Value extends { createdAt: string }>(records: Map<string, Value>) {
  return [...records.values()]
    .reverse()
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

function toSummary({ signatureDataUri, html, ...summary }: Report): ReportSummary {
  return summary;
}

export function createMemoryRepository(): Repository {
  const samples = new Map<string, Sample>();
  const recommendations = new Map<string, Recommendation>();
  const reports = new Map<string, Report>();

  function getRecommendations(sampleId: string): Recommendation[] {
    return listNewestFirst(recommendations).filter((record) => record.sampleId === sampleId);
  }

  function getReports(parents: Recommendation[]): ReportSummary[] {
    return listNewestFirst(reports)
      .filter((report) => parents.some(({ id }) => id === report.recommendationId))
      .map(toSummary);
  }

  function toHistoryEntry(recommendation: Recommendation): HistoryEntry {
    return { recommendation, reports: getReports([recommendation]) };
  }

  return {
    // Like SQLite, every read returns new objects.
    listSamples: async () => listNewestFirst(samples).map((sample) => sampleSchema.parse(sample)),
    async saveSample(sample) {
      if (!samples.has(sample.id) && samples.size >= MAX_SAMPLE_COUNT) {
        throw new Error(`The repository holds at most ${MAX_SAMPLE_COUNT} samples.`);
      }
      samples.set(sample.id, sampleSchema.parse(sample));
    },
    async deleteSample(sampleId) {
      const deletedRecommendations = getRecommendations(sampleId);
      for (const { id } of getReports(deletedRecommendations)) reports.delete(id);
      for (const { id } of deletedRecommendations) recommendations.delete(id);
      samples.delete(sampleId);
    },

    async insertRecommendation(recommendation) {
      const { id, sampleId } = recommendation;
      if (!samples.has(sampleId)) throw new Error(`No sample has id "${sampleId}".`);
      if (recommendations.has(id)) throw new Error(`Recommendation id "${id}" is in use.`);
      recommendations.set(id, recommendationSchema.parse(recommendation));
    },
    findCurrentLiming: async (sample) =>
      getRecommendations(sample.id)
        .filter((recommendation) => recommendation.kind === 'liming')
        .find((recommendation) => !isBasedOnEarlierValues(recommendation, sample)),
    async findHistoryEntry(recommendationId) {
      const recommendation = recommendations.get(recommendationId);
      return recommendation && toHistoryEntry(recommendation);
    },
    listHistory: async (sampleId, { offset, limit }) =>
      getRecommendations(sampleId)
        .slice(offset, offset + limit)
        .map(toHistoryEntry),
    countHistory: async (sampleId) => ({
      recommendationCount: getRecommendations(sampleId).length,
      reportCount: getReports(getRecommendations(sampleId)).length,
    }),

    async insertReport(report) {
      const { id, recommendationId } = report;
      if (!recommendations.has(recommendationId)) {
        throw new Error(`No recommendation has id "${recommendationId}".`);
      }
      if (reports.has(id)) throw new Error(`Report id "${id}" is in use.`);
      reports.set(id, { ...report });
    },
    findReport: async (reportId) => reports.get(reportId),
    listReports: async (sampleId) => getReports(getRecommendations(sampleId)),
  };
}

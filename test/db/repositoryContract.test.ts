import { createSqliteRepository } from '../../src/db/createSqliteRepository';
import type { Repository } from '../../src/services/platform/repository';
import { MAX_SAMPLE_COUNT } from '../../src/services/records/sample';
import { createMemoryRepository } from '../fakes/createMemoryRepository';
import {
  buildGypsumRecommendation,
  buildLimingRecommendation,
  buildReport,
} from '../fixtures/history';
import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';
import { openTestDatabase } from './openTestDatabase';

const IMPLEMENTATIONS = {
  SQLite: async () => createSqliteRepository((await openTestDatabase()).driver),
  'in-memory': async () => createMemoryRepository(),
};

const LATER = '2027-02-01T00:00:00.000Z';
const FIRST_PAGE = { offset: 0, limit: 20 };
const sample = buildSample();
const liming = buildLimingRecommendation(sample);
const getIds = (records: { id: string }[]) => records.map(({ id }) => id);

describe.each(Object.entries(IMPLEMENTATIONS))('the %s repository', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await createRepository();
    await repository.saveSample(sample);
  });

  function saveSamplesConcurrently(count: number) {
    const samples = Array.from({ length: count }, (_, index) => buildSample({ id: `${index}` }));
    return Promise.allSettled(samples.map(repository.saveSample));
  }

  describe('samples', () => {
    test('returns a sample at full precision', async () => {
      const preciseSample = buildSample({ analysis: { Ca: 1 / 3, Al: 0 }, subsoil: { K: 1e-7 } });
      await repository.saveSample(preciseSample);
      expect(await repository.listSamples()).toEqual([preciseSample]);
    });

    test('lists the newest sample first', async () => {
      await repository.saveSample(buildSample({ id: 'newer', createdAt: LATER }));
      await repository.saveSample(buildSample({ id: 'older', createdAt: '2026-01-01T00:00:00Z' }));
      expect(getIds(await repository.listSamples())).toEqual(['newer', sample.id, 'older']);
    });

    test.each([`'); DROP TABLE samples; --`, '"%_?1\\', 'ação 🌱', 'a\0b'])(
      'keeps %j as text',
      async (code) => {
        await repository.saveSample({ ...sample, code });
        expect(await repository.listSamples()).toMatchObject([{ code }]);
      },
    );

    test('treats SQL in an id as text', async () => {
      await repository.deleteSample(`' OR '1' = '1`);
      expect(await repository.listSamples()).toEqual([sample]);
    });

    test('refuses a value that could not be read back', async () => {
      await expect(repository.saveSample({ ...sample, depthCm: NaN })).rejects.toThrow();
      expect(await repository.listSamples()).toEqual([sample]);
    });

    test('refuses an 11th sample', async () => {
      await saveSamplesConcurrently(MAX_SAMPLE_COUNT - 1);
      await expect(repository.saveSample(buildSample({ id: 'extra' }))).rejects.toThrow(/most 10/);
    });

    test('keeps the limit under concurrent saves', async () => {
      await saveSamplesConcurrently(25);
      expect(await repository.listSamples()).toHaveLength(MAX_SAMPLE_COUNT);
    });

    test('updates a sample while the bank is full', async () => {
      await saveSamplesConcurrently(MAX_SAMPLE_COUNT - 1);
      await repository.saveSample({ ...sample, code: 'Edited' });
      expect(await repository.listSamples()).toContainEqual({ ...sample, code: 'Edited' });
    });

    test('accepts a sample again after a deletion from a full bank', async () => {
      await saveSamplesConcurrently(MAX_SAMPLE_COUNT - 1);
      await repository.deleteSample(sample.id);
      await repository.saveSample(buildSample({ id: 'extra' }));
      expect(getIds(await repository.listSamples())).toContain('extra');
    });
  });

  describe('history', () => {
    beforeEach(() => repository.insertRecommendation(liming));

    test('keeps a recommendation unchanged when its sample is edited', async () => {
      await repository.saveSample(buildSample({ analysis: { Ca: 9 } }));
      const entry = await repository.findHistoryEntry(liming.id);
      expect(entry).toEqual({ recommendation: liming, reports: [] });
    });

    test('refuses a recommendation of an unknown sample', async () => {
      const orphan = { ...liming, id: 'orphan', sampleId: 'unknown' };
      await expect(repository.insertRecommendation(orphan)).rejects.toThrow();
    });

    test('refuses a report of an unknown recommendation', async () => {
      const orphan = buildReport({ recommendationId: 'unknown' });
      await expect(repository.insertReport(orphan)).rejects.toThrow();
    });

    test('never replaces a report', async () => {
      await repository.insertReport(buildReport());
      await expect(repository.insertReport(buildReport({ html: 'Other' }))).rejects.toThrow();
    });

    test.each([undefined, 'data:image/jpeg;base64,AAAA'])(
      'returns a whole report with signature %s',
      async (signatureDataUri) => {
        const report = buildReport({ signatureDataUri, html: `<p>'ação' 🌱</p>` });
        await repository.insertReport(report);
        expect(await repository.findReport(report.id)).toEqual(report);
      },
    );

    test('lists reports without their signature and HTML', async () => {
      const { html, ...summary } = buildReport();
      await repository.insertReport({ ...summary, html, signatureDataUri: 'data:,' });
      expect(await repository.listReports(sample.id)).toEqual([summary]);
    });

    test('lists each recommendation with its own reports, newest first', async () => {
      await repository.insertRecommendation(
        buildGypsumRecommendation(sample, { createdAt: LATER }),
      );
      await repository.insertReport(buildReport({ id: 'newer', createdAt: LATER }));
      await repository.insertReport(buildReport({ id: 'older' }));
      expect(await repository.listHistory(sample.id, FIRST_PAGE)).toMatchObject([
        { recommendation: { kind: 'gypsum' }, reports: [] },
        { recommendation: { kind: 'liming' }, reports: [{ id: 'newer' }, { id: 'older' }] },
      ]);
    });

    test('pages through equal timestamps in reverse order of insertion', async () => {
      for (const id of ['c', 'a', 'b']) await repository.insertRecommendation({ ...liming, id });
      const page = await repository.listHistory(sample.id, { offset: 1, limit: 2 });
      expect(page.map(({ recommendation }) => recommendation.id)).toEqual(['a', 'c']);
    });

    test('counts recommendations and reports', async () => {
      await repository.insertReport(buildReport({ id: 'first' }));
      await repository.insertReport(buildReport({ id: 'second' }));
      const counts = await repository.countHistory(sample.id);
      expect(counts).toEqual({ recommendationCount: 1, reportCount: 2 });
    });

    test('deletes the recommendations and reports of a deleted sample', async () => {
      await repository.insertReport(buildReport());
      await repository.deleteSample(sample.id);
      expect(await repository.findHistoryEntry(liming.id)).toBeUndefined();
      expect(await repository.findReport('report-1')).toBeUndefined();
    });

    test('keeps the history when another sample is deleted', async () => {
      await repository.saveSample(buildSample({ id: 'other' }));
      await repository.deleteSample('other');
      expect(await repository.listHistory(sample.id, FIRST_PAGE)).toHaveLength(1);
    });

    test('finds the newest liming made from the current values', async () => {
      const editedSample = buildSample({ analysis: { ...ACID_ANALYSIS, Ca: 2 } });
      await repository.insertRecommendation({ ...liming, id: 'current', createdAt: LATER });
      await repository.insertRecommendation(
        buildLimingRecommendation(editedSample, { id: 'edited', createdAt: LATER }),
      );
      await repository.insertRecommendation(
        buildGypsumRecommendation(sample, { createdAt: LATER }),
      );
      expect(await repository.findCurrentLiming(sample)).toMatchObject({ id: 'current' });
    });

    test('finds no current liming after a value changes', async () => {
      const editedSample = buildSample({ analysis: { ...ACID_ANALYSIS, Ca: 2 } });
      expect(await repository.findCurrentLiming(editedSample)).toBeUndefined();
    });

    test('still finds the current liming after a label changes', async () => {
      expect(await repository.findCurrentLiming({ ...sample, code: 'Renamed' })).toEqual(liming);
    });
  });
});

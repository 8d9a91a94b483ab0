/**
 * `MIGRATIONS[n]` takes the database from `user_version` n to n + 1. The list is append-only: a
 * released script never changes, and so never interpolates a constant that could.
 *
 * `record` holds a row's JSON. The other columns exist for keys, lookups and ordering.
 */
export const MIGRATIONS: readonly string[] = [
  `
  -- Returns the pages of deleted rows to the file system. It must precede the first table.
  PRAGMA auto_vacuum = FULL;

  CREATE TABLE samples (
    id TEXT NOT NULL PRIMARY KEY,
    created_at TEXT NOT NULL,
    record TEXT NOT NULL
  ) STRICT;

  -- An upsert that updates an existing row does not fire AFTER INSERT.
  CREATE TRIGGER limit_sample_count AFTER INSERT ON samples
  WHEN (SELECT count(*) FROM samples) > 10
  BEGIN
    SELECT RAISE(ABORT, 'The samples table holds at most 10 rows.');
  END;

  CREATE TABLE recommendations (
    id TEXT NOT NULL PRIMARY KEY,
    sample_id TEXT NOT NULL REFERENCES samples (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    analysis_fingerprint TEXT NOT NULL,
    created_at TEXT NOT NULL,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recommendations_by_sample ON recommendations (sample_id, created_at);
  CREATE INDEX recommendations_by_analysis
    ON recommendations (sample_id, kind, analysis_fingerprint, created_at);

  -- SQLite reads a row only up to the last column selected, so the large columns come last.
  CREATE TABLE reports (
    id TEXT NOT NULL PRIMARY KEY,
    recommendation_id TEXT NOT NULL REFERENCES recommendations (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    record TEXT NOT NULL,
    signature_data_uri TEXT,
    html TEXT NOT NULL
  ) STRICT;
  CREATE INDEX reports_by_recommendation ON reports (recommendation_id, created_at);
  `,
];

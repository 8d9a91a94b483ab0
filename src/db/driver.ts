type SqlValue = string | number | null;

/** One connection to a SQLite database. */
export interface SqlDriver {
  /** Runs several statements, without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Resolves one object per row, keyed by column name. */
  queryRows(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

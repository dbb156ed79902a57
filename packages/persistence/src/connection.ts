export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests and benchmarks. */
export type Connection = {
  /** Runs statements that take no values. */
  readonly exec: (sql: string) => Promise<void>;
  readonly run: (sql: string, values: ReadonlyArray<SqlValue>) => Promise<void>;
  /** Each row is its columns in order. */
  readonly rows: (sql: string, values: ReadonlyArray<SqlValue>) => Promise<Array<Array<SqlValue>>>;
  readonly close: () => Promise<void>;
};

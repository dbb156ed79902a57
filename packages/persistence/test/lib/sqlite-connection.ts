import Database from "better-sqlite3";

import type { Connection, SqlValue } from "../../src/connection";
import { openDatabase } from "../../src/open-database";
import { faults } from "./faults";

type Statement = { sql: string; values: ReadonlyArray<SqlValue> };

/** A connection whose statements can be watched and made to fail. A Buffer is opened in memory. */
export const sqliteConnection = (
  file: string | Buffer = ":memory:",
  { pass, failAt, mend } = faults(),
) => {
  const database = new Database(file);
  let log: Array<Statement> | undefined;

  const admit = (sql: string, values: ReadonlyArray<SqlValue>) => {
    log?.push({ sql, values });
    pass();
    return sql;
  };

  // The app's connection also keeps its prepared statements.
  const preparedStatements = new Map<string, Database.Statement>();
  const prepareStatement = (sql: string) => {
    const statement = preparedStatements.get(sql) ?? database.prepare(sql);
    preparedStatements.set(sql, statement);
    return statement;
  };

  const connection: Connection = {
    exec: async (sql) => void database.exec(admit(sql, [])),
    run: async (sql, values) => void prepareStatement(admit(sql, values)).run(values),
    rows: async (sql, values) =>
      prepareStatement(admit(sql, values)).raw().all(values) as Array<Array<SqlValue>>,
    close: async () => void database.close(),
  };

  const statementsOf = async (work: () => Promise<unknown>) => {
    const statements: Array<Statement> = [];
    log = statements;
    await work();
    log = undefined;
    return statements;
  };

  /** SQLite's plan for each statement that the work runs, one step to a line. */
  const planOf = async (work: () => Promise<unknown>) =>
    (await statementsOf(work))
      .flatMap(({ sql, values }) => database.prepare(`explain query plan ${sql}`).all(values))
      .map((step) => (step as { detail: string }).detail)
      .join("\n");

  return {
    ...connection,
    database,
    failAt,
    mend,
    statementsOf,
    planOf,
  };
};

const openAndMigrate = async (file: string | Buffer) => {
  const connection = sqliteConnection(file);
  const result = await openDatabase(async () => connection, { saveCopy: async () => {} });
  if (result.status !== "open") throw new Error("The database did not open", { cause: result });
  return { connection, repository: result.database.repository, read: result.database.read };
};

let emptyDatabase: Promise<Buffer> | undefined;

/** The bytes of a migrated database with no records. Migrating costs more than most tests do. */
export const getEmptyDatabase = () =>
  (emptyDatabase ??= openAndMigrate(":memory:").then(({ connection }) =>
    connection.database.serialize(),
  ));

/** Without `file`, opens an in-memory copy of the empty database, and runs no migration. */
export const openSqlite = async (file?: string) =>
  openAndMigrate(file ?? (await getEmptyDatabase()));

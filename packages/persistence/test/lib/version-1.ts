import { MIGRATIONS } from "@panetally/db/migrations";
import Database from "better-sqlite3";

/** Creates a database of `version` at `targetPath`, with the rows of the one at `sourcePath`. */
export function copyToVersion(version: number, sourcePath: string, targetPath: string) {
  const database = new Database(targetPath);
  database.exec("PRAGMA page_size = 16384; PRAGMA foreign_keys = OFF");
  database.exec(
    `BEGIN; ${MIGRATIONS.slice(0, version).join(";")}; PRAGMA user_version = ${version}; COMMIT`,
  );
  database.prepare("ATTACH ? AS source").run(sourcePath);
  database.exec("BEGIN");
  const listNames = (sql: string) => database.prepare(sql).pluck().all();
  for (const table of listNames("SELECT name FROM main.sqlite_schema WHERE type = 'table'")) {
    const columns = listNames(`SELECT name FROM pragma_table_info('${table}', 'main')`).join();
    database.exec(`INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM source.${table}`);
  }
  database.exec("COMMIT").close();
}

export const copyToVersion1 = (sourcePath: string, targetPath: string) =>
  copyToVersion(1, sourcePath, targetPath);

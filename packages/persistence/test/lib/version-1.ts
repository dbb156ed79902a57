import { MIGRATIONS } from "@panetally/db/migrations";
import Database from "better-sqlite3";

/** Creates a database of version 1 at `targetPath`, with the rows of the one at `sourcePath`. */
export function copyToVersion1(sourcePath: string, targetPath: string) {
  const database = new Database(targetPath);
  database.exec("PRAGMA page_size = 16384; PRAGMA foreign_keys = OFF");
  database.prepare("ATTACH ? AS source").run(sourcePath);
  database.exec(`BEGIN; ${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  const listNames = (sql: string) => database.prepare(sql).pluck().all();
  for (const table of listNames("SELECT name FROM main.sqlite_schema WHERE type = 'table'")) {
    const columns = listNames(`SELECT name FROM pragma_table_info('${table}', 'main')`).join();
    database.exec(`INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM source.${table}`);
  }
  database.exec("COMMIT").close();
}

// Migrates a database to the current version, and kills its own process just before the given statement.
import { MIGRATIONS } from "@panetally/persistence/migrations/migration-list";
import { faults } from "@panetally/persistence/test/faults";
import { sqliteConnection } from "@panetally/persistence/test/sqlite-connection";

import { migrateDatabase } from "./rebuild-migration";

const [databasePath, fatalStatement] = process.argv.slice(2);

let statementCount = 0;
const connection = sqliteConnection(databasePath, {
  ...faults(),
  pass: () => {
    if (++statementCount === Number(fatalStatement)) process.kill(process.pid, "SIGKILL");
  },
});
// A tiny cache makes SQLite write uncommitted pages to disk, as it does for a large database.
await migrateDatabase(connection, `${databasePath}.copy`, [
  ["PRAGMA cache_size = 1", ...MIGRATIONS[1]!],
  ...MIGRATIONS.slice(2),
]);

import { rmSync } from "node:fs";
import { join } from "node:path";

import { faults } from "./faults";
import { sqliteConnection } from "./sqlite-connection";

const disableFsync = (sql: string) =>
  sql.replace("PRAGMA synchronous = FULL", "PRAGMA synchronous = OFF");

/**
 * `DatabaseFiles` in `directory`. All its connections share one injected fault. Without `isDurable`
 * a commit does not wait for the disk, which only a power loss could reveal.
 */
export function createDatabaseDirectory(directory: string, { isDurable = true } = {}) {
  const sharedFaults = faults();
  const connections: Array<ReturnType<typeof sqliteConnection>> = [];
  const getPath = (name: string) => join(directory, name);
  const findOpenConnection = (name: string) =>
    connections.find(({ database }) => database.open && database.name === getPath(name));

  return {
    ...sharedFaults,
    maxFileCount: Infinity,
    getPath,
    findOpenConnection,
    async connect(name: string) {
      const connection = sqliteConnection(getPath(name), sharedFaults);
      connections.push(connection);
      if (isDurable) return connection;
      return { ...connection, exec: (sql: string) => connection.exec(disableFsync(sql)) };
    },
    /** Like expo-sqlite, it rejects an open database and leaves a journal. */
    async remove(name: string) {
      sharedFaults.pass();
      if (findOpenConnection(name)) throw new Error(`Database ${name} is open`);
      rmSync(getPath(name), { force: true });
    },
    closeAll() {
      for (const { database } of connections.splice(0)) database.close();
    },
  };
}

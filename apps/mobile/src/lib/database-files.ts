import type { Connection, SqlValue } from "@panetally/persistence/connection";
import type { DatabaseFiles } from "@panetally/persistence/database-files";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { createStatementCache } from "@/lib/statement-cache";

// In a browser, expo-sqlite has a fixed pool of files.
const BROWSER_FILE_COUNT = 6;

async function connect(name: string): Promise<Connection> {
  // By default a second open shares the first connection, and Android closes it with either holder.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const withStatement = createStatementCache(database);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => {
      await withStatement(sql, (statement) => statement.executeAsync([...values]));
    },
    rows: (sql, values) =>
      withStatement(sql, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...values,
        ]);
        return result.getAllAsync();
      }),
    close: () => database.closeAsync(),
  };
}

export const databaseFiles: DatabaseFiles["Service"] = {
  connect,
  remove: (name) =>
    deleteDatabaseAsync(name).catch((error: unknown) => {
      // The error has the same code on iOS as that for a database which is still open.
      if (!String(error).includes("not found")) throw error;
    }),
  maxFileCount: Platform.OS === "web" ? BROWSER_FILE_COUNT : Infinity,
};

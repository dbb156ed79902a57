import type { Connection, SqlValue } from "@panetally/persistence/connection";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { createStatementCache } from "@/lib/statement-cache";

export async function connect(name: string): Promise<Connection> {
  // Android would share a connection opened twice, and close it when either holder is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: Platform.OS === "android" });
  const withStatement = createStatementCache(database);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => {
      await database.runAsync(sql, [...values]);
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

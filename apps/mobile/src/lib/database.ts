import type { Connection, SqlValue } from "@panetally/persistence/connection";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

export async function connect(name: string): Promise<Connection> {
  // Android would share a connection opened twice, and close it when either holder is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: Platform.OS === "android" });
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => {
      await database.runAsync(sql, [...values]);
    },
    rows: async (sql, values) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...values,
        ]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

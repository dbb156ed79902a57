import type { Connection, SqlValue } from "@panetally/persistence/connection";
import { openDatabaseAsync } from "expo-sqlite";

export async function connect(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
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

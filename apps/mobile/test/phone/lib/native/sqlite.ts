import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Database from "better-sqlite3";

import { isAndroid } from "../platform";

// iOS binds every number as a double, as better-sqlite3 does. Android binds a whole one as an integer.
const bound = (value: unknown) =>
  isAndroid && Number.isInteger(value) ? BigInt(value as number) : value;

/** expo-sqlite's native half, on real files. */
export function sqliteStandIn() {
  const folder = mkdtempSync(join(tmpdir(), "panetally-"));
  const connections: Database.Database[] = [];
  const unfinalized = new Set<NativeStatement>();

  class NativeDatabase {
    readonly connection;
    constructor(path: string) {
      this.connection = new Database(path);
      connections.push(this.connection);
    }
    async initAsync() {}
    async execAsync(sql: string) {
      this.connection.exec(sql);
    }
    async prepareAsync(native: NativeStatement, sql: string) {
      native.statement = this.connection.prepare(sql);
      unfinalized.add(native);
    }
    async closeAsync() {
      this.connection.close();
    }
  }

  /** A run gives the first row, and leaves the rest to be fetched. */
  class NativeStatement {
    statement?: Database.Statement;
    private rows: unknown[] = [];
    async runAsync(_: NativeDatabase, parameters: Record<number, unknown>) {
      const values = Object.values(parameters).map(bound);
      if (!this.statement!.reader) return { ...this.statement!.run(values), firstRowValues: [] };
      this.rows = this.statement!.raw().all(values);
      return { changes: 0, firstRowValues: this.rows.shift() ?? [] };
    }
    async getAllAsync() {
      return this.rows.splice(0);
    }
    async getColumnNamesAsync() {
      return this.statement!.columns().map(({ name }) => name);
    }
    async finalizeAsync() {
      unfinalized.delete(this);
    }
  }

  return {
    folder,
    unfinalized,
    countRows: (table: string) =>
      connections
        .find(({ open }) => open)!
        .prepare(`SELECT count(*) FROM ${table}`)
        .pluck()
        .get(),
    closeAll: () => {
      for (const connection of connections.splice(0)) connection.close();
      unfinalized.clear();
    },
    erase: () => rmSync(folder, { recursive: true }),
    modules: {
      ExpoSQLite: {
        defaultDatabaseDirectory: folder,
        ensureDatabasePathExistsAsync: async () => {},
        deleteDatabaseAsync: async (path: string) => {
          if (connections.some(({ name, open }) => open && name === path)) {
            throw new Error(`Unable to delete database '${path}' that is currently open`);
          }
          if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
          rmSync(path);
        },
        NativeDatabase,
        NativeStatement,
      },
    },
  };
}

import { isCorruptionError } from "@panetally/contracts/error-causes";

import type { Connection } from "../connection";

export const CACHE_KIB = 16_384;

// The check looks up each row in each index, so a small cache would read most pages many times.
const CHECK_CACHE_KIB = 65_536;

/** Reads every page, and compares each index with its table. Resolves to whether the file is intact. */
export async function checkIntegrity(connection: Connection): Promise<boolean> {
  const setCacheSize = (kibibytes: number) => connection.exec(`PRAGMA cache_size = -${kibibytes}`);
  try {
    await setCacheSize(CHECK_CACHE_KIB);
    const rows = await connection
      .rows("PRAGMA integrity_check(1)", [])
      .finally(() => setCacheSize(CACHE_KIB));
    return rows[0]?.[0] === "ok";
  } catch (error) {
    if (isCorruptionError(error)) return false;
    throw error;
  }
}

/** Creates the file `name` beside the database. An interrupted copy leaves it incomplete. */
export async function copyDatabase(connection: Connection, name: string): Promise<void> {
  const [sourcePath] = (
    await connection.rows("SELECT file FROM pragma_database_list WHERE name = 'main'", [])
  ).flat();
  await connection.run("VACUUM INTO ?", [String(sourcePath).replace(/[^/\\]+$/, name)]);
}

export async function readSizeBytes(connection: Connection): Promise<number> {
  const sql = "SELECT page_count * page_size FROM pragma_page_count, pragma_page_size";
  return Number((await connection.rows(sql, []))[0]?.[0]);
}

export const usesWriteAheadLog = async (connection: Connection): Promise<boolean> =>
  (await connection.rows("PRAGMA journal_mode", []))[0]?.[0] === "wal";

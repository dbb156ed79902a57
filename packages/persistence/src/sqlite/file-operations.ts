import { isCorruptionError } from "@panetally/contracts/error-causes";

import type { Connection } from "../connection";

/** Reads every page. Resolves to whether the file is intact. */
export async function checkIntegrity(connection: Connection): Promise<boolean> {
  try {
    return (await connection.rows("PRAGMA quick_check(1)", []))[0]?.[0] === "ok";
  } catch (error) {
    if (isCorruptionError(error)) return false;
    throw error;
  }
}

/** `path` must not exist. An interrupted copy leaves an incomplete file there. */
export const copyDatabase = (connection: Connection, path: string): Promise<void> =>
  connection.run("VACUUM INTO ?", [path]);

export async function readSizeBytes(connection: Connection): Promise<number> {
  const sql = "SELECT page_count * page_size FROM pragma_page_count, pragma_page_size";
  return Number((await connection.rows(sql, []))[0]?.[0]);
}

export const usesWriteAheadLog = async (connection: Connection): Promise<boolean> =>
  (await connection.rows("PRAGMA journal_mode", []))[0]?.[0] === "wal";

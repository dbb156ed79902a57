import { FIRST_VERSION_WITH_CORRECTION_KINDS } from "@panetally/contracts/backup/format";

import type { Connection } from "../connection";
import { LEGACY_COST_STEPS } from "../migrations/legacy-costs";

/**
 * A restore appends a correction to a history that does not add up, dated 1 ms before the rest of it.
 * History is in the order of `seq`, so negating that correction's `seq` puts it first.
 */
export const PREPEND_BALANCING_CORRECTIONS = `
  WITH earliest AS (SELECT material_id, min(created_at) AS created_at, seq, reason FROM stock_adjustments GROUP BY material_id)
  UPDATE stock_adjustments SET seq = -seq WHERE seq IN (
    SELECT seq FROM earliest WHERE reason = 'correction' AND strftime('%Y-%m-%dT%H:%M:%fZ', created_at, '+0.001 seconds') =
      (SELECT min(created_at) FROM stock_adjustments WHERE material_id = earliest.material_id AND seq < earliest.seq)
  )`;

/** For a database that has just been filled from a backup of `schemaVersion`. */
export async function reconcileRestoredStock(
  connection: Connection,
  schemaVersion: number,
): Promise<void> {
  await connection.exec(PREPEND_BALANCING_CORRECTIONS);
  if (schemaVersion < FIRST_VERSION_WITH_CORRECTION_KINDS)
    await connection.exec(LEGACY_COST_STEPS.join(";"));
}

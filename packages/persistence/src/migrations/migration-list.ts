import { isTimestamp, localDay } from "@panetally/contracts/days";
import { MIGRATIONS as SQL_MIGRATIONS } from "@panetally/db/migrations";

import type { Connection } from "../connection";
import { refreshAllJobSummaries } from "../sqlite/job-summaries";
import { fillPaymentGroups } from "../sqlite/payment-groups";
import { reconcileBilling } from "../sqlite/reconcile-billing";
import { ADD_MISSING_FITTINGS } from "../sqlite/reconcile-fittings";
import { PREPEND_BALANCING_CORRECTIONS } from "../sqlite/reconcile-stock";
import { updateRowsBySeq } from "../sqlite/update-rows";
import { fillInvoiceTaxes } from "./invoice-taxes";
import { convertLegacyBilling } from "./legacy-billing";
import { LEGACY_COST_STEPS } from "./legacy-costs";
import { refillSearchColumns } from "./refill-search-columns";
import { upgradeRevisionContents } from "./revision-contents";
import type { Migration } from "./run-migrations";

/** Version 1 stores only when the first change since the backup was, so the count is a lower bound. */
async function estimateChangeCount(
  connection: Connection,
  { isIntact }: { isIntact: boolean },
): Promise<void> {
  const counts = [
    "clients WHERE updated_at >= changed_since",
    "jobs WHERE updated_at >= changed_since",
    "job_photos WHERE taken_at >= changed_since",
    "stock_adjustments WHERE created_at >= changed_since",
    "expenses WHERE date > changed_since",
    "quotes WHERE issue_date > changed_since",
    "invoices WHERE issue_date > changed_since OR paid_at > changed_since",
  ].map((rows) => `(SELECT count(*) FROM ${rows})`);
  await connection.exec(
    `UPDATE device_state SET change_count = max(1, ${isIntact ? counts.join(" + ") : 0}) WHERE changed_since IS NOT NULL`,
  );
}

async function fillCompletedDays(connection: Connection): Promise<void> {
  const rows = await connection.rows(
    "SELECT seq, coalesce(completed_at, updated_at) FROM jobs WHERE status = 'completed'",
    [],
  );
  await updateRowsBySeq(
    connection,
    "jobs",
    rows.map(([seq, completedAt]) => ({
      seq,
      completed_day: isTimestamp(String(completedAt))
        ? localDay(new Date(String(completedAt)))
        : null,
    })),
  );
}

const FILL_ORDER_MATERIAL_IDS = `UPDATE orders SET material_ids = (
  SELECT json_group_array(DISTINCT value ->> 'materialId')
  FROM (SELECT value FROM json_each(glass) UNION ALL SELECT value FROM json_each(stock))
  WHERE value ->> 'materialId' IS NOT NULL)`;

/**
 * By version: the steps that follow its generated SQL. They use plain SQL, because the Drizzle
 * tables describe the latest version.
 */
const DATA_STEPS: Readonly<Record<number, Migration>> = {
  2: [estimateChangeCount],
  3: [
    "UPDATE invoices SET paid_amount = iif(status = 'paid', total, 0), balance = iif(status = 'paid', 0, total)",
    convertLegacyBilling,
    reconcileBilling,
  ],
  4: [
    "UPDATE jobs SET cost = coalesce(actual_cost, estimated_cost)",
    `UPDATE credit_notes SET tax = amount - (SELECT coalesce(sum(value ->> 'base'), 0) FROM json_each("groups"))`,
    fillCompletedDays,
    fillInvoiceTaxes,
    fillPaymentGroups,
    PREPEND_BALANCING_CORRECTIONS,
    ...LEGACY_COST_STEPS,
  ],
  // `refillSearchColumns` and `refreshAllJobSummaries` apply today's rules. When one needs a later column, move it to that version.
  5: [ADD_MISSING_FITTINGS, refillSearchColumns],
  6: [upgradeRevisionContents],

  9: [FILL_ORDER_MATERIAL_IDS, refreshAllJobSummaries],
};

export const MIGRATIONS: ReadonlyArray<Migration> = SQL_MIGRATIONS.map((sql, index) => [
  sql,
  ...(DATA_STEPS[index + 1] ?? []),
]);

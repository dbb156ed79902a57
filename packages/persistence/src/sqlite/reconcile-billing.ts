import { FIRST_VERSION_WITH_PAYMENTS } from "@panetally/contracts/backup/format";
import type { QuoteStatus } from "@panetally/contracts/billing/records";
import { calculateBillingState } from "@panetally/contracts/jobs/billing-state";
import type { JobStatus } from "@panetally/contracts/jobs/status";

import type { Connection } from "../connection";
import { convertLegacyBilling } from "../migrations/legacy-billing";
import { fillPaymentGroups } from "./payment-groups";

const SETTLE_PAID_INVOICES = `
  UPDATE invoices SET paid_amount = paid_amount + balance, balance = 0 WHERE status = 'paid' AND balance > 0`;

/** The payment takes its invoice's id, so that a database and its backup convert to equal records. */
const ADD_MISSING_PAYMENTS = `
  INSERT INTO payments (id, invoice_id, client_id, kind, paid_at, amount, revenue, method, created_at)
  WITH differences AS MATERIALIZED (
    SELECT id, client_id, coalesce(paid_at, issue_date) AS day,
      paid_amount - (SELECT coalesce(sum(revenue), 0) FROM payments WHERE invoice_id = invoices.id) AS difference
    FROM invoices WHERE status <> 'draft' ORDER BY seq
  )
  SELECT id, id, client_id, iif(difference > 0, 'payment', 'refund'), day, abs(difference), difference, 'other', day || 'T00:00:00.000Z'
  FROM differences WHERE difference <> 0
  ON CONFLICT (id) DO NOTHING`;

// A job with an active final invoice and neither flag is already correct, as most jobs are.
const LIST_JOBS_TO_CHECK = `
  SELECT id, status, is_no_charge, (SELECT status FROM quotes WHERE job_id = jobs.id),
    (SELECT json_group_array(json_array(is_deposit, is_final, is_cancelled)) FROM invoices WHERE job_id = jobs.id)
  FROM jobs WHERE is_no_charge OR needs_invoice OR (
    status = 'completed' AND NOT EXISTS (SELECT 1 FROM invoices WHERE job_id = jobs.id AND is_final AND NOT is_cancelled)
  )`;

const SET_BILLING_STATES = `
  UPDATE jobs SET is_no_charge = state.value ->> 'isNoCharge', needs_invoice = state.value ->> 'needsInvoice'
  FROM json_each(?) AS state WHERE jobs.id = state.value ->> 'id'`;

async function recalculateBillingStates(connection: Connection): Promise<void> {
  const rows = await connection.rows(LIST_JOBS_TO_CHECK, []);
  const states = rows.map(([id, status, isNoCharge, quoteStatus, invoicesJson]) => {
    const invoiceFlags: ReadonlyArray<ReadonlyArray<number>> = JSON.parse(String(invoicesJson));
    const documents = {
      quote: quoteStatus === null ? null : { status: quoteStatus as QuoteStatus },
      invoices: invoiceFlags.map(([isDeposit, isFinal, isCancelled]) => ({
        isDeposit: isDeposit === 1,
        isFinal: isFinal === 1,
        isCancelled: isCancelled === 1,
      })),
    };
    return {
      id,
      ...calculateBillingState(
        { status: status as JobStatus, isNoCharge: isNoCharge === 1 },
        documents,
      ),
    };
  });
  await connection.run(SET_BILLING_STATES, [JSON.stringify(states)]);
}

/** Makes each invoice's payments add up to what it says was paid, and each job's state match its documents. */
export async function reconcileBilling(connection: Connection): Promise<void> {
  await connection.exec(SETTLE_PAID_INVOICES);
  await connection.exec(ADD_MISSING_PAYMENTS);
  await recalculateBillingStates(connection);
}

// A damaged database is salvaged into the current format even if its conversion failed.
const HAS_UNCONVERTED_INVOICES = `
  SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM payments) AND EXISTS (SELECT 1 FROM invoices WHERE status = 'paid' AND balance > 0)`;

/** For a database that has just been filled from a backup of `schemaVersion`. */
export async function reconcileRestoredBilling(
  connection: Connection,
  schemaVersion: number,
): Promise<void> {
  const isLegacy =
    schemaVersion < FIRST_VERSION_WITH_PAYMENTS ||
    (await connection.rows(HAS_UNCONVERTED_INVOICES, [])).length > 0;
  if (isLegacy) await convertLegacyBilling(connection);
  await reconcileBilling(connection);
  await fillPaymentGroups(connection);
}

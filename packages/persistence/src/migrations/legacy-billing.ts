import type { Connection } from "../connection";

/**
 * Before database version 3, every invoice on a job counted against its quote. The latest one becomes
 * the final invoice if, deposits aside, they cover at least 3/4 of what the deposits left. On an open
 * job only invoices made from the quote count: those with one of its lines, or a line with its number.
 */
const MARK_FINAL_INVOICES = `
  UPDATE invoices SET is_final = 1, is_balance_only = billed.deposits > 0
  FROM (
    SELECT max(invoice.seq) AS seq, sum(invoice.taxable) AS amount, quote.taxable AS quoted,
      (SELECT total(taxable) FROM invoices WHERE job_id = quote.job_id AND is_deposit) AS deposits
    FROM quotes AS quote
    JOIN jobs AS job ON job.id = quote.job_id
    JOIN invoices AS invoice ON invoice.job_id = quote.job_id AND NOT invoice.is_deposit
    WHERE quote.status <> 'declined' AND (
      job.status = 'completed' OR EXISTS (
        SELECT 1 FROM invoice_lines WHERE document_id = invoice.id AND (
          instr(description, quote.number) OR
          description IN (SELECT description FROM quote_lines WHERE document_id = quote.id)
        )
      )
    )
    GROUP BY quote.seq
  ) AS billed
  WHERE invoices.seq = billed.seq AND billed.amount >= (billed.quoted - billed.deposits) * 0.75`;

/** These jobs did not count as "not invoiced" before, and can still take a final invoice. */
const CLOSE_PARTLY_BILLED_JOBS = `
  UPDATE jobs SET is_no_charge = 1
  WHERE status = 'completed'
    AND id IN (SELECT job_id FROM invoices WHERE NOT is_deposit GROUP BY job_id HAVING max(is_final) = 0)
    AND EXISTS (SELECT 1 FROM quotes WHERE job_id = jobs.id AND status <> 'declined')`;

const SETTLE_ZERO_INVOICES = `
  UPDATE invoices SET status = 'paid', paid_at = issue_date WHERE status IN ('sent', 'overdue') AND total = 0`;

/** Converts invoices from before payments were records. Call `reconcileBilling` afterwards. */
export async function convertLegacyBilling(connection: Connection): Promise<void> {
  for (const statement of [SETTLE_ZERO_INVOICES, MARK_FINAL_INVOICES, CLOSE_PARTLY_BILLED_JOBS]) {
    await connection.exec(statement);
  }
}

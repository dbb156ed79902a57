import { groupBy } from "effect/Array";

import type { Connection, SqlValue } from "../connection";
import { classifyLegacyJob, type LegacyJob } from "./classify-legacy-job";

const SETTLE_ZERO_INVOICES = `
  UPDATE invoices SET status = 'paid', paid_at = issue_date WHERE status IN ('sent', 'overdue') AND total = 0`;

const LIST_QUOTED_INVOICES = `
  SELECT invoice.seq, invoice.taxable, invoice.is_deposit,
    EXISTS (SELECT 1 FROM invoice_lines WHERE document_id = invoice.id AND instr(description, quote.number)),
    (SELECT count(*) FROM quote_lines WHERE document_id = quote.id
      AND description IN (SELECT description FROM invoice_lines WHERE document_id = invoice.id)),
    job.id, job.status, quote.taxable, (SELECT count(*) FROM quote_lines WHERE document_id = quote.id)
  FROM invoices AS invoice
  JOIN quotes AS quote ON quote.job_id = invoice.job_id
  JOIN jobs AS job ON job.id = invoice.job_id
  WHERE quote.status <> 'declined' ORDER BY invoice.seq`;

async function listLegacyJobs(connection: Connection): Promise<ReadonlyArray<LegacyJob>> {
  const rows = (await connection.rows(LIST_QUOTED_INVOICES, [])).map(
    ([seq, taxable, isDeposit, hasBalanceLine, quoteLineCount, id, status, quoted, lineCount]) => ({
      invoice: {
        seq: Number(seq),
        taxable: Number(taxable),
        isDeposit: isDeposit === 1,
        hasBalanceLine: hasBalanceLine === 1,
        quoteLineCount: Number(quoteLineCount),
      },
      job: {
        id: String(id),
        isCompleted: status === "completed",
        quoteTaxable: Number(quoted),
        quoteLineCount: Number(lineCount),
      },
    }),
  );
  return Object.values(groupBy(rows, ({ job }) => job.id)).map((jobRows) => ({
    ...jobRows[0].job,
    invoices: jobRows.map(({ invoice }) => invoice),
  }));
}

/** Converts invoices from before payments were records. Call `reconcileBilling` afterwards. */
export async function convertLegacyBilling(connection: Connection): Promise<void> {
  await connection.exec(SETTLE_ZERO_INVOICES);
  const jobs = (await listLegacyJobs(connection)).map((job) => ({
    id: job.id,
    ...classifyLegacyJob(job),
  }));
  const updateRows = (statement: string, keys: ReadonlyArray<SqlValue>) =>
    connection.run(`${statement} IN (SELECT value FROM json_each(?))`, [JSON.stringify(keys)]);
  await updateRows(
    "UPDATE invoices SET is_final = 1 WHERE seq",
    jobs.map(({ finalSeq }) => finalSeq),
  );
  await updateRows(
    "UPDATE invoices SET is_quote_share = 1 WHERE seq",
    jobs.flatMap(({ shareSeqs }) => shareSeqs),
  );
  await updateRows(
    "UPDATE jobs SET is_no_charge = 1 WHERE id",
    jobs.filter(({ isClosed }) => isClosed).map(({ id }) => id),
  );
}

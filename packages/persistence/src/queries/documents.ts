import { isDeductible } from "@panetally/contracts/billing/deductions";
import {
  isDeductedOnIssued,
  type InvoiceContext,
} from "@panetally/contracts/billing/invoice-locks";
import type { Invoice } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Letterhead } from "@panetally/contracts/documents/letterhead";
import type { Job } from "@panetally/contracts/jobs/records";
import { invoiceLines, invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { and, eq, isNull } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { linesOf } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";
import { jobDetail, type JobDetail } from "./job-detail";
import { findLetterhead } from "./letterheads";
import { selectLedger } from "./payments";

/** The client and the job are as they are now. */
export type InvoiceDetail = InvoiceContext & {
  readonly client: Client;
  readonly job: Job | null;
  readonly letterhead: Letterhead | null;
};

async function findDeductingNumber(
  db: Sql,
  invoice: Omit<Invoice, "lines">,
): Promise<string | null> {
  if (!isDeductible(invoice)) return null;
  const { number, status, isFinal, isCancelled, isQuoteShare, deductions, jobId, clientId } =
    invoices;
  const isSibling =
    invoice.jobId === null
      ? and(isNull(jobId), eq(clientId, invoice.clientId))
      : eq(jobId, invoice.jobId);
  const finals = await db
    .select({ number, status, isFinal, isCancelled, isQuoteShare, deductions })
    .from(invoices)
    .where(and(isSibling, eq(isFinal, true)));
  return finals.find((final) => isDeductedOnIssued(final, invoice))?.number ?? null;
}

export const invoiceDetail: Query<{ readonly id: string }, InvoiceDetail | null> = {
  reads: ["invoice", "payment", "creditNote", "client", "job"],
  run: async (db, { id }) => {
    const [found] = await db
      .select({
        invoice: getRecordColumns("invoice"),
        client: getRecordColumns("client"),
        job: getRecordColumns("job"),
      })
      .from(invoices)
      .innerJoin(clients, eq(clients.id, invoices.clientId))
      .leftJoin(jobs, eq(jobs.id, invoices.jobId))
      .where(hasId(invoices.id, id));
    if (found === undefined) return null;
    const { invoice } = found;
    return {
      ...found,
      invoice: { ...invoice, lines: await linesOf(db, invoiceLines, invoice.id) },
      letterhead: await findLetterhead(db, invoice.letterheadId),
      ledger: await selectLedger(db, [invoice.id]),
      deductedBy: await findDeductingNumber(db, invoice),
    };
  },
};

/** `letterhead` is the quote's. */
export type QuoteDetail = JobDetail & { readonly letterhead: Letterhead | null };

/** `id` is the job's. */
export const quoteDetail: Query<{ readonly id: string }, QuoteDetail | null> = {
  reads: jobDetail.reads,
  run: async (db, args) => {
    const detail = await jobDetail.run(db, args);
    return (
      detail && {
        ...detail,
        letterhead: await findLetterhead(db, detail.quote?.letterheadId ?? null),
      }
    );
  },
};

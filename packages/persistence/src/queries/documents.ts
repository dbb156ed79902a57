import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Settings } from "@panetally/contracts/settings/records";
import { invoiceLines, invoices, quoteLines, quotes } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { settings } from "@panetally/db/tables/settings";
import { eq } from "drizzle-orm";

import type { Query } from "../query";
import { linesOf } from "../sqlite/lines";
import { recordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";

const CONTEXT = {
  client: recordColumns(clients),
  job: recordColumns(jobs),
  settings: recordColumns(settings),
};

/** The records around a document, as they are now. */
type Context = { readonly client: Client; readonly settings: Settings };

export type InvoiceDetail = Context & {
  readonly invoice: Invoice;
  readonly job: Job | null;
};

export const invoiceDetail: Query<{ readonly id: string }, InvoiceDetail | null> = {
  reads: ["invoice", "client", "job", "settings"],
  run: async (db, { id }) => {
    const [found] = await db
      .select({ head: recordColumns(invoices), ...CONTEXT })
      .from(invoices)
      .innerJoin(clients, eq(clients.id, invoices.clientId))
      .leftJoin(jobs, eq(jobs.id, invoices.jobId))
      .crossJoin(settings)
      .where(hasId(invoices.id, id));
    if (found === undefined) return null;
    const { head, ...context } = found;
    return { ...context, invoice: { ...head, lines: await linesOf(db, invoiceLines, head.id) } };
  },
};

export type QuoteDetail = Context & {
  readonly quote: Quote;
  readonly job: Job;
};

export const quoteDetail: Query<{ readonly jobId: string }, QuoteDetail | null> = {
  reads: ["quote", "client", "job", "settings"],
  run: async (db, { jobId }) => {
    const [found] = await db
      .select({ head: recordColumns(quotes), ...CONTEXT })
      .from(quotes)
      .innerJoin(jobs, eq(jobs.id, quotes.jobId))
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .crossJoin(settings)
      .where(hasId(quotes.jobId, jobId));
    if (found === undefined) return null;
    const { head, ...context } = found;
    return { ...context, quote: { ...head, lines: await linesOf(db, quoteLines, head.id) } };
  },
};

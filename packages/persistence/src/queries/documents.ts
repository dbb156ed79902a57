import type { Invoice } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import { invoiceLines, invoices } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { eq } from "drizzle-orm";

import type { Query } from "../query";
import { linesOf } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";

/** The client and the job are as they are now. */
export type InvoiceDetail = {
  readonly client: Client;
  readonly invoice: Invoice;
  readonly job: Job | null;
};

export const invoiceDetail: Query<{ readonly id: string }, InvoiceDetail | null> = {
  reads: ["invoice", "client", "job"],
  run: async (db, { id }) => {
    const [found] = await db
      .select({
        head: getRecordColumns("invoice"),
        client: getRecordColumns("client"),
        job: getRecordColumns("job"),
      })
      .from(invoices)
      .innerJoin(clients, eq(clients.id, invoices.clientId))
      .leftJoin(jobs, eq(jobs.id, invoices.jobId))
      .where(hasId(invoices.id, id));
    if (found === undefined) return null;
    const { head, ...context } = found;
    return { ...context, invoice: { ...head, lines: await linesOf(db, invoiceLines, head.id) } };
  },
};

import { createDepositPricing } from "@panetally/contracts/billing/deposits";
import type { InvoiceInput, InvoiceRef, QuoteInput } from "@panetally/contracts/billing/inputs";
import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { aLine } from "@panetally/persistence/test/builders";

import { markInvoiceSent } from "../../src/billing/invoice-transitions";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { withJob } from "./billing";
import { sqliteBooks } from "./books";

export const createLines = (...unitPrices: number[]) =>
  unitPrices.map((unitPrice) => aLine({ unitPrice }));

/** One job on SQLite, with the steps that its screens take. */
export async function openJobBilling() {
  const database = await withJob(sqliteBooks());
  const { run, read, job, newQuote, newInvoice } = database;
  const readJob = async () => (await read(jobDetail, { id: job.id }))!;

  const draftDeposit = async (amount: number) =>
    run(
      newInvoice({
        ...createDepositPricing((await readJob()).quote!, amount, "Deposit"),
        isDeposit: true,
      }),
    );
  const draftFinal = async (fields?: Partial<InvoiceInput>) =>
    run(newInvoice({ ...getInvoicePricing((await readJob()).quote!), isFinal: true, ...fields }));
  return {
    ...database,
    readJob,
    draftDeposit,
    draftFinal,
    readInvoice: async ({ id }: InvoiceRef) =>
      (await readJob()).invoices.find((invoice) => invoice.id === id)!,
    readDashboard: () => read(dashboardFigures, { today: "2026-03-10" }),
    writeQuote: (unitPrice: number, fields?: Partial<QuoteInput>) =>
      run(newQuote({ lines: createLines(unitPrice), ...fields })),
    sendDeposit: async (amount: number) => run(markInvoiceSent(await draftDeposit(amount))),
    sendFinal: async (fields?: Partial<InvoiceInput>) =>
      run(markInvoiceSent(await draftFinal(fields))),
    sendSeparate: async (unitPrice: number, fields?: Partial<InvoiceInput>) =>
      run(markInvoiceSent(await run(newInvoice({ lines: createLines(unitPrice), ...fields })))),
    completeJob: () => run(setJobStatus({ id: job.id, status: "completed" })),
  };
}

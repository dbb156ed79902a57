import type { InvoiceInput, QuoteInput } from "@panetally/contracts/billing/inputs";
import { aClient, aJob, anInvoice, aQuote } from "@panetally/persistence/test/builders";

import { saveInvoice } from "../../src/billing/invoices";
import { saveQuote } from "../../src/billing/quotes";
import type { Books } from "./books";

/** Adds a client with one job, and gives the actions that write its quote and a new invoice. */
export const withJob = async <Opened extends Books>(opening: Promise<Opened>) => {
  const books = await opening;
  const client = await books.put("client", aClient({ address: "1 Old Road" }));
  const job = await books.put("job", aJob({ clientId: client.id }));
  return {
    ...books,
    client,
    job,
    newQuote: (fields?: Partial<QuoteInput>) =>
      saveQuote({ ...aQuote({ jobId: job.id }), ...fields }),
    newInvoice: (fields?: Partial<InvoiceInput>) =>
      saveInvoice({ ...anInvoice({ clientId: client.id, jobId: job.id }), id: null, ...fields }),
  };
};

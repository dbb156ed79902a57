import { expect, test } from "vitest";

import { invoiceDetail, quoteDetail } from "../../src/queries/documents";
import { currentSettings } from "../../src/queries/settings";
import { aClient, aJob, aLine, anInvoice, aQuote } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("a document comes with its lines in order, its client, its job and the settings", async () => {
  const { put, read, settings } = await queryable();
  const client = await put("client", aClient());
  const job = await put("job", aJob({ clientId: client.id }));
  expect(await read(quoteDetail, { jobId: job.id })).toBeNull();
  expect(await read(invoiceDetail, { id: "nothing" })).toBeNull();

  const lines = [aLine(), aLine(), aLine()];
  const quote = await put("quote", aQuote({ jobId: job.id, lines }));
  const invoice = await put("invoice", anInvoice({ clientId: client.id, jobId: job.id }));
  const loose = await put("invoice", anInvoice({ clientId: client.id }));
  expect(await read(quoteDetail, { jobId: job.id })).toEqual({ quote, client, job, settings });
  expect(await read(invoiceDetail, { id: invoice.id })).toEqual({ invoice, client, job, settings });
  expect(await read(invoiceDetail, { id: loose.id })).toMatchObject({ invoice: loose, job: null });
  expect(await read(currentSettings, {})).toEqual(settings);
});

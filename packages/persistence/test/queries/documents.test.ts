import { expect, test } from "vitest";

import { invoiceDetail } from "../../src/queries/documents";
import { currentSettings } from "../../src/queries/settings";
import { aClient, aJob, aLine, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("an invoice comes with its lines in order, its client and its job", async () => {
  const { put, read, settings } = await queryable();
  const client = await put("client", aClient());
  const job = await put("job", aJob({ clientId: client.id }));
  expect(await read(invoiceDetail, { id: "nothing" })).toBeNull();

  const lines = [aLine(), aLine(), aLine()];
  const invoice = await put("invoice", anInvoice({ clientId: client.id, jobId: job.id, lines }));
  const loose = await put("invoice", anInvoice({ clientId: client.id }));
  expect(await read(invoiceDetail, { id: invoice.id })).toEqual({
    invoice,
    client,
    job,
    ledger: { payments: [], creditNotes: [] },
    deductedBy: null,
    letterhead: null,
  });
  expect(await read(invoiceDetail, { id: loose.id })).toMatchObject({ invoice: loose, job: null });
  expect(await read(currentSettings, {})).toEqual(settings);
});

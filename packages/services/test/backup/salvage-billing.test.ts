import type { Invoice } from "@panetally/contracts/billing/records";
import { createStatement } from "@panetally/contracts/payments/statement";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { clientAccount } from "@panetally/persistence/queries/payments";
import { aJob, anInvoice, aQuote } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import type { SalvageReport } from "../../src/backup/salvage/salvage-snapshot";
import { saveInvoice } from "../../src/billing/invoices";
import { saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { addClient, backUp, restoreOnNewDevice } from "../lib/backups";
import { damagePage } from "../lib/damage";
import { startDevice } from "../lib/device";
import { createLines } from "../lib/job-billing";
import { creditAmount, payAmount, payBalance } from "../lib/payments";

/** A revised quote, a paid deposit of 30.00, and a final invoice of 70.00 with 20.00 paid and 10.00 credited. */
async function salvageAfterDamage(tableName: string) {
  const device = await startDevice();
  const { id: clientId } = await addClient(device);
  const { id: jobId } = await device.records.put("job", aJob({ clientId }));
  const quote = await device.run(saveQuote(aQuote({ jobId })));
  await device.run(setQuoteStatus({ id: quote.id, status: "sent" }));
  await device.run(saveQuote({ ...quote, note: "Revised" }));
  const addJobInvoice = (fields: Partial<Invoice>) =>
    device.run(saveInvoice({ ...anInvoice({ clientId, jobId, ...fields }), id: null }));
  await device.run(payBalance(await addJobInvoice({ isDeposit: true, lines: createLines(30_00) })));
  const final = await device.run(payAmount(await addJobInvoice({ isFinal: true }), 20_00));
  await device.run(creditAmount(final, 10_00));

  const reports: SalvageReport[] = [];
  const { zip } = await backUp(await damagePage(device, tableName), {
    confirmSalvage: async (report) => reports.push(report) > 0,
  });
  const { read } = (await restoreOnNewDevice(zip)).database;
  const { revenue, owed, toRefund } = (await read(clientDetail, { id: clientId }))!;
  const { closingBalance } = createStatement(await read(clientAccount, { clientId }), null);
  return { revenue, balance: owed - toRefund, closingBalance, damaged: reports[0]!.damaged };
}

test.each(["quotes", "payments", "invoice_lines"])(
  "revenue and balance survive damage in %s",
  async (tableName) => {
    expect(await salvageAfterDamage(tableName)).toMatchObject({
      revenue: 50_00,
      balance: 40_00,
      closingBalance: 40_00,
    });
  },
);

test.each(["credit_notes", "invoices"])(
  "the statement agrees with the balance after damage in %s",
  async (tableName) => {
    const { balance, closingBalance } = await salvageAfterDamage(tableName);
    expect(closingBalance).toBe(balance);
  },
);

test("an intact final invoice is not reported as damaged", async () => {
  expect(await salvageAfterDamage("payments")).toMatchObject({ damaged: [] });
});

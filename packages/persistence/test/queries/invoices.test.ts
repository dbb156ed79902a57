import type { Invoice } from "@panetally/contracts/billing/records";
import { expect, test } from "vitest";

import { invoiceList, invoicesTotal } from "../../src/queries/invoices";
import { aClient, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("invoices are listed newest first, and the total owed follows the filter", async () => {
  const { put, putInvoices, read, column } = await queryable();
  const { id: ana } = await put("client", aClient());
  const { id: bo } = await put("client", aClient({ name: "Bo" }));
  const invoices: Array<Partial<Invoice>> = [
    { number: "1", status: "paid", paidAt: "2026-03-31" },
    { number: "2", status: "paid", paidAt: "2026-03-01" },
    { number: "3", status: "paid", paidAt: "2026-04-01" },
    { number: "4", status: "sent", clientId: bo },
    { number: "5", status: "overdue", issueDate: "2026-01-01" },
    { number: "6", status: "draft" },
  ];
  await putInvoices(...invoices.map((fields) => anInvoice({ clientId: ana, ...fields })));

  for (const [filter, numbers] of [
    [{}, "643215"],
    [{ status: "unpaid" }, "45"],
    [{ status: "overdue" }, "5"],
    [{ status: "draft" }, "6"],
    [{ paidMonth: "2026-03" }, "12"],
    [{ clientId: bo }, "4"],
    [{ search: "ana 5" }, "5"],
  ] as const) {
    expect(await column("number", invoiceList, filter)).toEqual(numbers.split(""));
  }
  expect(await read(invoicesTotal, { status: "unpaid" })).toBe(20_000);
  expect(await read(invoicesTotal, { paidMonth: "2026-04" })).toBe(10_000);
  expect(await column("number", invoiceList, { limit: 2, offset: 4 })).toEqual(["1", "5"]);
});

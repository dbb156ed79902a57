import type { Client } from "@panetally/contracts/clients/records";
import { addDays } from "@panetally/contracts/days";
import { expect, test } from "vitest";

import { debtReport } from "../../src/queries/debts";
import { aClient, aLine, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

const today = "2026-06-30";
const { put, putInvoices, read } = await queryable();
const ana = await put("client", aClient());
const sam = await put("client", aClient({ name: "Sam Test" }));
const createDebt = ({ id: clientId }: Client, daysLate: number, unitPrice: number) =>
  anInvoice({
    clientId,
    status: "sent",
    issueDate: "2026-01-01",
    dueDate: addDays(today, -daysLate),
    lines: [aLine({ unitPrice })],
  });
await putInvoices(
  ...[0, 1, 30, 31, 60, 61, 90].map((daysLate, index) => createDebt(ana, daysLate, 2 ** index)),
  createDebt(sam, 91, 1000),
  anInvoice({ clientId: ana.id }),
);

test("each debt has exactly one age, by the days since its due date", async () => {
  const { ages } = await read(debtReport, { today });
  expect(Object.fromEntries(ages.map(({ age, amount }) => [age, amount]))).toEqual({
    notDue: 1,
    upTo30: 2 + 4,
    upTo60: 8 + 16,
    upTo90: 32 + 64,
    over90: 1000,
  });
});

test("the client who owes most is first", async () => {
  expect((await read(debtReport, { today })).debtors).toMatchObject([
    { name: "Sam Test", amount: 1000 },
    { name: "Ana Test", amount: 127, earliestDueDate: "2026-04-01" },
  ]);
});

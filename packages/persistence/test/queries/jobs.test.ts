import { expect, test } from "vitest";

import { jobDetail } from "../../src/queries/job-detail";
import { jobList } from "../../src/queries/jobs";
import { aCategory, aClient, aJob, anExpense, anInvoice, aQuote } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("jobs are listed newest first, and the filters and the search combine", async () => {
  const { put, column } = await queryable();
  const { id: ana } = await put("client", aClient());
  const { id: bo } = await put("client", aClient({ name: "Bo" }));
  await put(
    "job",
    aJob({ clientId: ana, title: "Porch", type: "door", createdAt: "2026-04-01T00:00:00.000Z" }),
    aJob({ clientId: ana, title: "Attic", status: "completed" }),
    aJob({ clientId: bo, title: "Shop", type: "door", status: "completed" }),
  );
  for (const [filter, titles] of [
    [{ status: null }, ["Porch", "Shop", "Attic"]],
    [{ limit: 1, offset: 1 }, ["Shop"]],
    [{ status: "completed" }, ["Shop", "Attic"]],
    [{ status: "completed", type: "door" }, ["Shop"]],
    [{ clientId: ana }, ["Porch", "Attic"]],
    [{ search: "ana por" }, ["Porch"]],
  ] as const) {
    expect(await column("title", jobList, filter)).toEqual(titles);
  }
});

test("a job's detail has what belongs to it and nothing of another's", async () => {
  const { put, read } = await queryable();
  const client = await put("client", aClient());
  const bare = await put("job", aJob({ clientId: client.id }));
  const { id: jobId } = await put("job", aJob({ clientId: client.id }));
  const { id: categoryId } = await put("expenseCategory", aCategory());
  const quote = await put("quote", aQuote({ jobId, taxPercent: 8000 }));
  const invoice = await put("invoice", anInvoice({ clientId: client.id, jobId, taxPercent: 5000 }));
  await put(
    "expense",
    anExpense({ categoryId, jobId }),
    anExpense({ categoryId, jobId }),
    anExpense({ categoryId }),
  );

  expect(await read(jobDetail, { id: jobId })).toMatchObject({
    quote: { ...quote, total: 10_800 },
    invoices: [{ id: invoice.id, isDeposit: false, taxable: 10_000, total: 10_500 }],
    expensesTotal: 2000,
  });
  const nothing = {
    awaitedOrderId: null,
    quote: null,
    invoices: [],
    expensesTotal: 0,
    expensesTax: 0,
  };
  expect(await read(jobDetail, { id: bare.id })).toEqual({
    job: bare,
    client,
    stage: "notQuoted",
    ...nothing,
  });
  expect(await read(jobDetail, { id: "nothing" })).toBeNull();
});

import {
  depositPlanOf,
  depositRules,
  invoicePlanOf,
  type InvoicePlan,
} from "@panetally/contracts/billing/invoice-plan";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { marginOf } from "@panetally/contracts/jobs/margin";
import { getNextStep } from "@panetally/contracts/jobs/next-step";
import { check } from "@panetally/contracts/validation";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { aCategory, aLine, anExpense } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import {
  markInvoicePaid,
  markInvoiceSent,
  revertInvoice,
} from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { deleteQuote, setQuoteStatus } from "../../src/billing/quotes";
import { refreshOverdue } from "../../src/billing/refresh-overdue";
import { deleteClient, saveClient } from "../../src/clients/clients";
import { saveJob } from "../../src/jobs/save-job";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { updateCurrency } from "../../src/settings/update-settings";
import { withJob } from "../lib/billing";
import { sqliteBooks } from "../lib/books";
import { expectAllOrNothing } from "../lib/suites";

const paidAt = "2026-03-10";

/** A quote of 1,000.00 with 10% off and 20% tax. */
const quoted = async () => {
  const books = await withJob(sqliteBooks());
  const { run, read, job, newQuote, newInvoice } = books;
  const terms = { discountType: "percent", discountValue: 10_000, taxPercent: 20_000 } as const;
  const quote = await run(newQuote({ lines: [aLine({ unitPrice: 100_000 })], ...terms }));
  const bill = (plan: InvoicePlan) => {
    const share = "amount" in plan && { lines: [aLine({ unitPrice: plan.amount })] };
    return run(newInvoice({ ...plan, ...share, isDeposit: plan.kind === "deposit" }));
  };
  return { ...books, quote, bill, detail: async () => (await read(jobDetail, { id: job.id }))! };
};

test("a quote becomes an invoice for the same total, and then nothing is left to bill", async () => {
  const { quote, bill, detail } = await quoted();
  const invoice = await bill(invoicePlanOf(await detail()));
  expect(calculateTotals(invoice)).toEqual(calculateTotals(quote));
  expect(invoice.lines[0]!.id).not.toBe(quote.lines[0]!.id);
  expect(invoicePlanOf(await detail())).toEqual({
    kind: "title",
    title: "Kitchen window",
    costHint: 0,
  });
});

test("a deposit of half is 540.00, and so is the balance", async () => {
  const { run, job, quote, bill, detail } = await quoted();
  const deposit = await bill(depositPlanOf(quote, 50_000));
  await run(markInvoicePaid({ id: deposit.id, paidAt }));
  await run(setJobStatus({ id: job.id, status: "completed" }));
  expect(getNextStep(await detail())).toEqual({ step: "createInvoice" });

  const plan = invoicePlanOf(await detail());
  expect(plan).toMatchObject({
    kind: "balance",
    quoteNumber: "QUO-0001",
    invoiceNumbers: ["INV-0001"],
  });
  await run(markInvoicePaid({ id: (await bill(plan)).id, paidAt }));
  expect((await detail()).invoices).toMatchObject([{ total: 54_000 }, { total: 54_000 }]);
  expect(getNextStep(await detail())).toBeNull();
});

test("the balance allows for several deposits, an edited one among them", async () => {
  const { run, quote, bill, detail } = await quoted();
  const first = await bill(depositPlanOf(quote, 30_000));
  await bill(depositPlanOf(quote, 20_000));
  await run(saveInvoice({ ...first, discountType: "fixed", discountValue: 2000 }));
  await bill(invoicePlanOf(await detail()));
  expect((await detail()).invoices.map(({ total }) => total)).toEqual([30_000, 21_600, 56_400]);
});

test("a deposit must leave a balance", async () => {
  const { quote, bill, detail } = await quoted();
  const ask = async (percent: number) =>
    check(depositRules(quote, (await detail()).invoices), { percent });
  expect(await ask(0)).toMatchObject({
    validationIssues: [{ path: "percent", code: "notPositive" }],
  });
  expect(await ask(100_000)).toMatchObject({ validationIssues: [{ code: "under", limit: 100 }] });
  await bill(depositPlanOf(quote, 60_000));
  expect(await ask(40_000)).toMatchObject({ validationIssues: [{ code: "under", limit: 40 }] });
  expect(await ask(39_999)).toMatchObject({ ok: true });
});

test("the margin counts paid invoices, and takes an actual cost of 0 over the estimate", async () => {
  const { run, put, job, bill, detail } = await quoted();
  const { id: categoryId } = await put("expenseCategory", aCategory());
  await put("expense", anExpense({ categoryId, jobId: job.id, amount: 5000 }));
  const estimated = await run(saveJob({ ...job, estimatedCost: 40_000 }));
  const { id } = await bill(invoicePlanOf(await detail()));
  expect(marginOf(await detail())).toEqual({
    revenue: 0,
    cost: 40_000,
    expenses: 5000,
    margin: -45_000,
    isFinal: false,
    quotedMargin: 63_000,
  });

  await run(saveJob({ ...estimated, actualCost: 0 }));
  await run(markInvoicePaid({ id, paidAt }));
  expect(marginOf(await detail())).toEqual({
    revenue: 108_000,
    cost: 0,
    expenses: 5000,
    margin: 103_000,
    isFinal: true,
    quotedMargin: null,
  });
});

test("each write on the way changes nothing when any one of its statements fails", async () => {
  const books = await withJob(sqliteBooks());
  const { client, job } = books;
  const quote = await expectAllOrNothing(books, books.newQuote());
  const invoice = await expectAllOrNothing(books, books.newInvoice());
  const stranger = await expectAllOrNothing(books, saveClient({ ...client, id: null }));
  await expectAllOrNothing(books, markInvoiceSent(invoice));
  books.setClock("2026-04-01T12:00");
  for (const action of [
    refreshOverdue(),
    saveJob({ ...job, actualCost: 100 }),
    setJobStatus({ id: job.id, status: "completed" }),
    setQuoteStatus({ id: quote.id, status: "declined" }),
    saveInvoice({ ...invoice, lines: [aLine(), aLine()] }),
    markInvoicePaid({ id: invoice.id, paidAt }),
    updateCurrency({ currencySymbol: "¥", currencyDecimals: 0 }),
    revertInvoice(invoice),
    deleteInvoice(invoice),
    deleteQuote(quote),
    deleteClient(stranger),
  ]) {
    await expectAllOrNothing<unknown>(books, action);
  }
});

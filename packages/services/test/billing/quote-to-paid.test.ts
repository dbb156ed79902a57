import { calculateMargin } from "@panetally/contracts/jobs/margin";
import { expect, test } from "vitest";

import { aCategory, aLine, anExpense } from "../../../persistence/test/lib/builders";
import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { deleteQuote, setQuoteStatus } from "../../src/billing/quotes";
import { refreshOverdue } from "../../src/billing/refresh-overdue";
import { deleteClient, saveClient } from "../../src/clients/clients";
import { saveJob } from "../../src/jobs/save-job";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { updateCurrency } from "../../src/settings/update-settings";
import { withJob } from "../lib/billing";
import { sqliteBooks } from "../lib/books";
import { openJobBilling } from "../lib/job-billing";
import { payBalance } from "../lib/payments";
import { expectAllOrNothing } from "../lib/suites";

const paidAt = "2026-03-10";

test("the margin counts payments, and takes an actual cost of 0 over the estimate", async () => {
  const { run, put, job, writeQuote, draftFinal, readJob } = await openJobBilling();
  await writeQuote(900_00, { taxPercent: 20_000 });
  const { id: categoryId } = await put("expenseCategory", aCategory());
  await put("expense", anExpense({ categoryId, jobId: job.id, amount: 5000 }));
  const estimated = await run(saveJob({ ...job, estimatedCost: 40_000 }));
  const { id } = await draftFinal();
  expect(calculateMargin(await readJob())).toMatchObject({
    revenue: 0,
    cost: 40_000,
    expenses: 5000,
    margin: -45_000,
    isFinal: false,
    expectedProfit: 45_000,
  });

  await run(saveJob({ ...estimated, actualCost: 0 }));
  await run(payBalance({ id }, paidAt));
  expect(calculateMargin(await readJob())).toMatchObject({
    revenue: 108_000,
    cost: 0,
    expenses: 5000,
    margin: 103_000,
    isFinal: true,
    expectedProfit: null,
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
    payBalance(invoice, paidAt),
    updateCurrency({ currencySymbol: "¥", currencyCode: null, currencyDecimals: 0 }),
    revertInvoice(invoice),
    deleteInvoice(invoice),
    deleteQuote(quote),
    deleteClient(stranger),
  ]) {
    await expectAllOrNothing<unknown>(books, action);
  }
});

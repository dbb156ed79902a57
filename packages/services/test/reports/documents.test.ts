import { invoicedTotal } from "@panetally/persistence/queries/invoices";
import { workReport } from "@panetally/persistence/queries/work-report";
import { expect, test } from "vitest";

import { setQuoteStatus } from "../../src/billing/quotes";
import { YEAR_2026 } from "../lib/exports";
import { openJobBilling } from "../lib/job-billing";
import { creditAmount } from "../lib/payments";

test("a quote that is invoiced without a recorded answer is won", async () => {
  const { read, writeQuote, sendFinal } = await openJobBilling();
  await writeQuote(1000_00);
  await sendFinal();
  expect((await read(workReport, YEAR_2026)).quotesByStatus).toEqual([
    { status: "accepted", count: 1, total: 1000_00 },
  ]);
});

test("a quote whose deposit is unpaid is not won yet", async () => {
  const { read, run, writeQuote, sendDeposit } = await openJobBilling();
  await run(setQuoteStatus({ id: (await writeQuote(1000_00)).id, status: "sent" }));
  await sendDeposit(300_00);
  expect((await read(workReport, YEAR_2026)).quotesByStatus).toMatchObject([{ status: "sent" }]);
});

test("a cancelled invoice adds nothing to what a period has invoiced", async () => {
  const { run, read, sendSeparate } = await openJobBilling();
  await run(creditAmount(await sendSeparate(1000_00), 1000_00, { reason: "cancellation" }));
  await sendSeparate(900_00);
  expect(await read(invoicedTotal, { period: YEAR_2026 })).toBe(900_00);
});

import type { Language } from "@panetally/contracts/languages";
import * as Struct from "effect/Struct";

import { sampleBusiness } from "../../../../../dev/sample/business";
import { LOCALES } from "../locales";

export const TODAY = "2027-09-28";

// Cents become rupiah, so that a month's revenue runs to billions.
const INFLATION = 1000;
const COST_LISTS = [
  "job",
  "material",
  "materialUsage",
  "stockAdjustment",
  "expense",
  "product",
  "order",
] as const;
const MONEY_FIELDS = new Set(["unitCost", "unitCostAtUse", "amount", "tax", "actualCost"]);

export type Books = ReturnType<typeof largeBooks>;

/** A sample business with long amounts, and the records that show each state of a screen. */
export function largeBooks(language: Language) {
  const region = new Intl.Locale(LOCALES[language]).region!;
  const overrides = {
    language,
    region,
    currencySymbol: "Rp",
    currencyDecimals: 0,
    currencyCode: "IDR",
  } as const;
  const sample = sampleBusiness({
    jobs: 100,
    years: 1,
    today: TODAY,
    priceFactor: INFLATION,
    overrides,
  });
  const costLists = JSON.parse(
    JSON.stringify(Struct.pick(sample.lists, COST_LISTS)),
    (key, value) => (MONEY_FIELDS.has(key) && value !== null ? value * INFLATION : value),
  );
  const lists: typeof sample.lists = { ...sample.lists, ...costLists };
  const { settings } = sample;
  const invoice = (status: string) =>
    `/more/invoices/${lists.invoice.find((each) => each.status === status)!.id}`;

  const job = lists.job.find(
    ({ id, status }) =>
      status === "inProgress" &&
      [lists.quote, lists.materialUsage, lists.jobPhoto].every((list) =>
        list.some(({ jobId }) => jobId === id),
      ),
  )!;
  // Its materials have passed this cost.
  Object.assign(job, { actualCost: 1000 });

  return {
    business: { settings, lists },
    busyJob: `/jobs/${job.id}`,
    client: `/clients/${job.clientId}`,
    quotedJob: `/jobs/${lists.quote.find(({ status }) => status === "sent")!.jobId}`,
    glass: lists.material.find(({ unit }) => unit === "m2")!,
    invoice,
    partPaidInvoice: lists.invoice.find(
      ({ status, paidAmount }) => status !== "paid" && paidAmount > 0,
    )!,
    receiptExpense: `/more/expenses/${lists.expense.find(({ receiptFileName }) => receiptFileName)!.id}`,
    creditedInvoice: `/more/invoices/${lists.creditNote.at(-1)!.invoiceId}`,
  };
}

import type { Language } from "@panetally/contracts/languages";

import { sampleBusiness } from "../../../../../dev/sample/business";

export const TODAY = "2027-09-28";

// Cents become rupiah, so that a month's revenue runs to billions.
const INFLATION = 1000;
const MONEY_FIELDS = new Set([
  "estimatedCost",
  "actualCost",
  "unitCost",
  "unitCostAtUse",
  "unitPrice",
  "amount",
]);

/** A sample business with long amounts, and the records that show each state of a screen. */
export function largeBooks(language: Language) {
  const sample = sampleBusiness({ jobs: 100, years: 1, today: TODAY });
  const lists: typeof sample.lists = JSON.parse(JSON.stringify(sample.lists), (key, value) =>
    MONEY_FIELDS.has(key) && value !== null ? value * INFLATION : value,
  );
  const settings = {
    ...sample.settings,
    language,
    currencySymbol: "Rp",
    currencyDecimals: 0 as const,
  };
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
  };
}

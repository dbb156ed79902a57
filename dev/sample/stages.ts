import type { InvoiceStatus, QuoteStatus } from "@panetally/contracts/billing/records";
import type { Line } from "@panetally/contracts/billing/records";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import { sumOf } from "@panetally/contracts/numbers";

import { nth } from "./chance";
import type { Settlement } from "./payments";

export type SurveyedProduct = "sealedUnit" | "casement" | "mirror";

/** How far a job has come. An invoice that is `sent` and late is stored as overdue. */
export type Stage = {
  readonly status: JobStatus;
  readonly quote?: QuoteStatus;
  readonly deposit?: InvoiceStatus;
  readonly invoice?: InvoiceStatus;
  /** How `invoice` is settled, if not in one payment. */
  readonly settlement?: Settlement;
  /** The state of the quote's optional line, if it has one. */
  readonly option?: Line["option"];
  readonly isRevised?: boolean;
  /** Whether the glazier goes back to the job today. */
  readonly hasCallBack?: boolean;
  /** The job's openings, if it has any. */
  readonly survey?: { readonly product: SurveyedProduct; readonly openingCount: number };
  /** Days since the job was entered. */
  readonly age: number;
  /** Days from then to the work. */
  readonly lead?: number;
};

type UndatedStage = Omit<Stage, "age">;

const QUOTED = { status: "completed", quote: "accepted", invoice: "paid", lead: 9 } as const;
const MADE_TO_SIZE = { ...QUOTED, lead: 16 } as const;
const WITH_DEPOSIT = { ...MADE_TO_SIZE, deposit: "paid" } as const;
const REPAIR = { status: "completed", invoice: "paid", lead: 0 } as const;
const LOST = { status: "cancelled", quote: "declined" } as const;
const ACCEPTED = { status: "pending", quote: "accepted" } as const;

/** Of every 20 jobs, 7 are surveyed: 4 order their glass, 1 is cut in the workshop and 2 are lost. */
const FINISHED: ReadonlyArray<readonly [UndatedStage, SurveyedProduct?]> = [
  [MADE_TO_SIZE, "sealedUnit"],
  [REPAIR],
  [QUOTED],
  [QUOTED],
  [LOST, "casement"],
  [MADE_TO_SIZE, "mirror"],
  [REPAIR],
  [{ ...QUOTED, settlement: "instalments" }],
  [MADE_TO_SIZE, "sealedUnit"],
  [QUOTED],
  [REPAIR],
  [QUOTED],
  [MADE_TO_SIZE, "casement"],
  [{ ...QUOTED, option: "chosen" }],
  [LOST, "sealedUnit"],
  [QUOTED],
  [REPAIR],
  [MADE_TO_SIZE, "sealedUnit"],
  [{ ...QUOTED, settlement: "instalments" }],
  [QUOTED],
];

/** No length shares a factor with that of `FINISHED`, so each count comes up equally often. */
const OPENING_COUNTS: Readonly<Record<SurveyedProduct, ReadonlyArray<number>>> = {
  sealedUnit: [6, 2, 4, 12, 1, 3, 8, 2, 5, 4, 7],
  casement: [3, 2, 4],
  mirror: [2, 1, 3],
};

const SEALED_UNITS = { product: "sealedUnit", openingCount: 6 } as const;
const CASEMENTS = { product: "casement", openingCount: 6 } as const;

/** However long the books are, the latest work is this. */
const RECENT: ReadonlyArray<Stage> = [
  { age: 85, ...MADE_TO_SIZE, settlement: "writeOff", survey: { ...CASEMENTS, openingCount: 3 } },
  { age: 66, ...MADE_TO_SIZE, settlement: "refund", survey: { ...CASEMENTS, openingCount: 2 } },
  { age: 58, ...QUOTED, invoice: "sent" },
  { age: 44, ...WITH_DEPOSIT, invoice: "sent", settlement: "partPaid" },
  { age: 36, status: "pending", quote: "sent", option: "offered", isRevised: true },
  { age: 27, ...QUOTED, invoice: "sent", hasCallBack: true },
  { age: 24, ...WITH_DEPOSIT, invoice: "sent" },
  { age: 20, ...ACCEPTED, lead: 17, survey: SEALED_UNITS },
  { age: 18, ...QUOTED, settlement: "paidToday" },
  { age: 17, ...QUOTED, invoice: "sent", settlement: "partPaid" },
  { age: 15, status: "inProgress", quote: "accepted", deposit: "paid", lead: 15 },
  { age: 13, ...QUOTED, invoice: "draft" },
  { age: 12, status: "completed", quote: "accepted", lead: 10 },
  { age: 11, status: "inProgress", quote: "accepted", lead: 11 },
  { age: 9, ...ACCEPTED, deposit: "paid", lead: 13, survey: CASEMENTS },
  { age: 7, ...ACCEPTED, deposit: "sent", lead: 14 },
  { age: 6, ...ACCEPTED, deposit: "paid", survey: { ...SEALED_UNITS, openingCount: 4 } },
  { age: 5, ...REPAIR },
  { age: 4, status: "pending", quote: "sent", survey: SEALED_UNITS },
  { age: 2, status: "pending", quote: "draft", survey: { ...CASEMENTS, openingCount: 10 } },
  { age: 1, status: "pending" },
];

/** `RECENT` replaces this many of the latest finished jobs, so that the last month is no busier than others. */
const REPLACED_JOB_COUNT = 9;

const countInvoices = ({ deposit, invoice }: UndatedStage): number =>
  Number(deposit !== undefined) + Number(invoice !== undefined);

function getFinishedStage(index: number, age: number, missingInvoiceCount: number): UndatedStage {
  if (age <= QUOTED.lead) return REPAIR;
  if (age <= MADE_TO_SIZE.lead) return QUOTED;
  const [stage, product] = nth(FINISHED, index);
  // A deposit makes up for a job with no invoice, so there are as many invoices as jobs.
  const hasDeposit = missingInvoiceCount > 0 && stage.quote === "accepted";
  return {
    ...stage,
    ...(hasDeposit && { deposit: "paid" }),
    ...(product && { survey: { product, openingCount: nth(OPENING_COUNTS[product], index) } }),
  };
}

/** Oldest first. The oldest is `dayCount` days old. */
export function listStages(jobCount: number, dayCount: number): ReadonlyArray<Stage> {
  const recent = RECENT.slice(0, jobCount);
  const finishedCount = jobCount - recent.length;
  const daysPerJob = dayCount / (finishedCount + REPLACED_JOB_COUNT);
  let missingInvoiceCount = recent.length - sumOf(recent.map(countInvoices));
  const finished: Array<Stage> = [];
  for (let index = finishedCount - 1; index >= 0; index--) {
    const age = Math.ceil(dayCount - index * daysPerJob);
    const stage = getFinishedStage(index, age, missingInvoiceCount);
    missingInvoiceCount += 1 - countInvoices(stage);
    finished.push({ ...stage, age });
  }
  return [...finished.reverse(), ...recent].sort((left, right) => right.age - left.age);
}

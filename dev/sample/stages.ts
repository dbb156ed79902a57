import type { InvoiceStatus, QuoteStatus } from "@panetally/contracts/billing/records";
import type { Line } from "@panetally/contracts/billing/records";
import type { JobStatus } from "@panetally/contracts/jobs/status";

import { nth } from "./chance";
import type { Settlement } from "./payments";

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
  /** The product of the job's openings, if it has any. */
  readonly surveyedProduct?: "sealedUnit" | "casement";
  /** Days since the job was entered. */
  readonly age: number;
  /** Days from then to the work. */
  readonly lead?: number;
};

const QUOTED = { status: "completed", quote: "accepted", invoice: "paid", lead: 9 } as const;
const WITH_DEPOSIT = { ...QUOTED, deposit: "paid", lead: 16 } as const;
const REPAIR = { status: "completed", invoice: "paid", lead: 0 } as const;
const LOST = { status: "cancelled", quote: "declined" } as const;

const FINISHED = [
  QUOTED,
  REPAIR,
  QUOTED,
  QUOTED,
  LOST,
  { ...QUOTED, settlement: "instalments" },
  QUOTED,
  REPAIR,
  { ...QUOTED, option: "chosen" },
] as const;

/** However long the books are, the latest work is this. */
const RECENT: ReadonlyArray<Stage> = [
  { age: 75, ...QUOTED, settlement: "writeOff" },
  { age: 66, ...QUOTED, settlement: "refund" },
  { age: 58, ...QUOTED, invoice: "sent" },
  { age: 44, ...WITH_DEPOSIT, invoice: "sent", settlement: "partPaid" },
  { age: 36, status: "pending", quote: "sent", option: "offered", isRevised: true },
  { age: 27, ...QUOTED, invoice: "sent" },
  { age: 24, ...WITH_DEPOSIT, invoice: "sent" },
  { age: 20, status: "pending", quote: "accepted", lead: 17, surveyedProduct: "sealedUnit" },
  { age: 17, ...QUOTED, invoice: "sent" },
  { age: 15, status: "inProgress", quote: "accepted", deposit: "paid", lead: 15 },
  { age: 13, ...QUOTED, invoice: "draft" },
  { age: 12, status: "completed", quote: "accepted", lead: 10 },
  { age: 11, status: "inProgress", quote: "accepted", lead: 10 },
  {
    age: 9,
    status: "pending",
    quote: "accepted",
    deposit: "paid",
    lead: 10,
    surveyedProduct: "casement",
  },
  { age: 8, status: "pending", quote: "accepted", deposit: "paid", surveyedProduct: "sealedUnit" },
  { age: 6, status: "pending", quote: "accepted", deposit: "sent", lead: 14 },
  { age: 4, status: "pending", quote: "sent", surveyedProduct: "sealedUnit" },
  { age: 2, status: "pending", quote: "draft", surveyedProduct: "casement" },
  { age: 1, status: "pending", lead: 3 },
];

const invoicesAt = ({ deposit, invoice }: Omit<Stage, "age">): number =>
  Number(deposit !== undefined) + Number(invoice !== undefined);

const finishedStage = (index: number, age: number, invoicesShort: number): Omit<Stage, "age"> => {
  if (age <= QUOTED.lead) return REPAIR;
  if (age <= WITH_DEPOSIT.lead) return QUOTED;
  // A deposit makes up for a job with no invoice, so there are as many invoices as jobs.
  return invoicesShort > 0 ? WITH_DEPOSIT : nth(FINISHED, index);
};

/** Oldest first. */
export const stagesOf = (jobs: number, days: number): ReadonlyArray<Stage> => {
  const recent = RECENT.slice(0, jobs);
  const count = jobs - recent.length;
  let invoicesShort = recent.reduce((short, stage) => short + 1 - invoicesAt(stage), 0);
  const finished = Array.from({ length: count }, (_, index) => {
    const age = 1 + Math.floor((days * index) / count);
    const stage = finishedStage(count - 1 - index, age, invoicesShort);
    invoicesShort += 1 - invoicesAt(stage);
    return { ...stage, age };
  });
  return [...finished, ...recent].sort((one, other) => other.age - one.age);
};

import { isWorkBilled } from "./billing-state";
import { getNextStep, isPaidUp, type JobStanding, type Step } from "./next-step";

const STAGES = ["quote", "work", "invoice", "paid"] as const;
export type Stage = (typeof STAGES)[number];

/** A job skips the quote if it goes ahead with no active one, and the invoice if it is free of charge. */
export type StageState = "done" | "current" | "ahead" | "skipped";

const STAGE_OF: Readonly<Record<Step, Stage>> = {
  writeQuote: "quote",
  sendQuote: "quote",
  recordAnswer: "quote",
  reviseQuote: "quote",
  receiveOrder: "work",
  startWork: "work",
  completeJob: "work",
  createInvoice: "invoice",
  reviewInvoice: "invoice",
  sendInvoice: "invoice",
  markPaid: "paid",
  recordRefund: "paid",
};

const quoteState = ({ job, quote, invoices }: JobStanding): StageState => {
  if (quote?.status === "accepted") return "done";
  const wentAhead =
    job.status === "inProgress" || job.status === "completed" || invoices.length > 0;
  if (!wentAhead) return "ahead";
  return quote === null || quote.status === "declined" ? "skipped" : "done";
};

const doneIf = (done: boolean): StageState => (done ? "done" : "ahead");

/** The strip on a job: Quote, Work, Invoice, Paid. The current stage is that of the next step. */
export const stagesOf = (
  standing: JobStanding,
): ReadonlyArray<{ readonly stage: Stage; readonly state: StageState }> => {
  const { job, invoices } = standing;
  const states: Record<Stage, StageState> = {
    quote: quoteState(standing),
    work: doneIf(job.status === "completed"),
    invoice: job.isNoCharge ? "skipped" : doneIf(isWorkBilled(standing)),
    paid: job.isNoCharge && invoices.length === 0 ? "skipped" : doneIf(isPaidUp(standing)),
  };
  const next = getNextStep(standing);
  if (next !== null) states[STAGE_OF[next.step]] = "current";
  return STAGES.map((stage) => ({ stage, state: states[stage] }));
};

import * as Schema from "effect/Schema";

import { QUOTE_RESULTS } from "../billing/quote-status";
import { Day } from "../day-schemas";
import { ClientId, ExpenseCategoryId } from "../ids";
import { JOB_TYPES } from "../jobs/records";
import { TaxPart } from "../tax/records";
import { rule } from "../validation";
import { DEBT_AGES } from "./debt-ages";
import { isPeriodDay, REPORT_BASES } from "./periods";

export const PeriodDay = Day.check(rule("distantYear", isPeriodDay));

export const PeriodInput = Schema.Struct({ from: PeriodDay, to: PeriodDay }).check(
  rule("beforeFirstDay", ({ from, to }) => from <= to, { at: "to" }),
);

const REPORT_FIGURES = [
  "revenue",
  "spending",
  "sales",
  "expenses",
  "profit",
  "taxCollected",
  "taxPaid",
  "taxDue",
  "owed",
  "quotes",
  "jobs",
  "jobProfit",
] as const;
export type ReportFigure = (typeof REPORT_FIGURES)[number];

/** Names one figure of a report. Each optional field narrows the figures that it applies to. */
const FigureRefSchema = Schema.Struct({
  figure: Schema.Literals(REPORT_FIGURES),
  from: Day,
  to: Day,
  basis: Schema.Literals(REPORT_BASES),
  categoryId: Schema.optionalKey(ExpenseCategoryId),
  rate: Schema.optionalKey(TaxPart),
  age: Schema.optionalKey(Schema.Literals(DEBT_AGES)),
  clientId: Schema.optionalKey(ClientId),
  status: Schema.optionalKey(Schema.Literals(QUOTE_RESULTS)),
  type: Schema.optionalKey(Schema.Literals(JOB_TYPES)),
});
export type FigureRef = typeof FigureRefSchema.Type;

export const FigureRefJson = Schema.fromJsonString(FigureRefSchema);

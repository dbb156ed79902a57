import type { Invoice, Quote } from "./billing/records";
import type { Client } from "./clients/records";
import type { Expense, ExpenseCategory } from "./expenses/records";
import type { Job } from "./jobs/records";
import type { JobPhoto } from "./photos/records";
import type { DeviceState, Settings } from "./settings/records";
import type { Material, MaterialUsage, StockAdjustment } from "./stock/records";

/** A quote or an invoice is one record, with its lines inside it. */
export type Records = {
  readonly settings: Settings;
  readonly deviceState: DeviceState;
  readonly client: Client;
  readonly job: Job;
  readonly jobPhoto: JobPhoto;
  readonly material: Material;
  readonly materialUsage: MaterialUsage;
  readonly stockAdjustment: StockAdjustment;
  readonly expenseCategory: ExpenseCategory;
  readonly expense: Expense;
  readonly quote: Quote;
  readonly invoice: Invoice;
};
export type Entity = keyof Records;

/** Each entity stands after those that it refers to. */
export const ENTITIES: ReadonlyArray<Entity> = [
  "settings",
  "deviceState",
  "client",
  "job",
  "jobPhoto",
  "material",
  "materialUsage",
  "stockAdjustment",
  "expenseCategory",
  "expense",
  "quote",
  "invoice",
];

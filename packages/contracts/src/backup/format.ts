import type { Day } from "../days";
import type { Entity, Records } from "../entities";
import type { Settings } from "../settings/records";

export const SCHEMA_VERSION = 1;
export const DATA_ENTRY = "data.json";
export const photoEntry = (fileName: string): string => `photos/${fileName}`;
export const backupName = (day: Day): string => `panetally-${day}.zip`;

const MIB = 2 ** 20;

// jszip writes no ZIP64, so a size has 32 bits and the count of entries 16.
export const MAX_ZIP_BYTES: number = 4096 * MIB;
export const MAX_ENTRIES = 65_000;
export const MAX_DATA_BYTES: number = 256 * MIB;
export const MAX_PHOTO_BYTES: number = 50 * MIB;

export type Listed = Exclude<Entity, "settings" | "deviceState">;

/** Each entity's list in the file. An entity stands after those that it refers to. */
export const LIST_KEYS: Readonly<Record<Listed, string>> = {
  client: "clients",
  job: "jobs",
  jobPhoto: "jobPhotos",
  material: "materials",
  materialUsage: "materialUsages",
  stockAdjustment: "stockAdjustments",
  expenseCategory: "expenseCategories",
  expense: "expenses",
  quote: "quotes",
  invoice: "invoices",
};
export const LISTED = Object.keys(LIST_KEYS) as ReadonlyArray<Listed>;

/** In the file, lines are a list of their own, and each names its document. */
export const LINE_LISTS = {
  quote: { key: "quoteLines", owner: "quoteId" },
  invoice: { key: "invoiceLines", owner: "invoiceId" },
} as const;

export type Lists = { readonly [Kind in Listed]: ReadonlyArray<Records[Kind]> };

export const recordsIn = (lists: Lists): number =>
  LISTED.reduce((count, entity) => count + lists[entity].length, 0);

/** Every record that a backup holds. */
export type BusinessRecords = { readonly settings: Settings; readonly lists: Lists };

export const COUNTED = [
  "client",
  "job",
  "quote",
  "invoice",
  "material",
  "expense",
  "jobPhoto",
] as const;

/** What the installer compares before a restore. */
export type RecordCounts = Readonly<Record<(typeof COUNTED)[number], number>>;

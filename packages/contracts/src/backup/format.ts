import type { Day, Timestamp } from "../days";
import type { ListEntity, Records } from "../entities";
import type { Settings } from "../settings/records";

export const SCHEMA_VERSION = 10;

/** Earlier formats have neither payments nor final invoices. */
export const FIRST_VERSION_WITH_PAYMENTS = 3;

/** Earlier formats do not tell opening stock from another correction. */
export const FIRST_VERSION_WITH_CORRECTION_KINDS = 4;

export const DATA_ENTRY = "data.json";
export const getPhotoEntryPath = (fileName: string): string => `photos/${fileName}`;

/** Part 1 holds every record. Any part may hold photos. */
export type BackupPart = { readonly number: number; readonly count: number };

/** Identifies one file of a backup. All its parts have the same `exportedAt`. */
export type BackupHeader = { readonly exportedAt: Timestamp; readonly part: BackupPart };

export const getBackupNamePrefix = (day: Day): string => `panetally-${day}`;

export function getBackupName(
  day: Day,
  { number, count }: BackupPart,
  isRecordsOnly: boolean,
): string {
  const partSuffix = count === 1 ? "" : `-part-${number}-of-${count}`;
  return `${getBackupNamePrefix(day)}${isRecordsOnly ? "-records" : partSuffix}.zip`;
}

const MIB = 2 ** 20;

/** The limit for writing. */
export const MAX_PART_BYTES = 1_000_000_000;

/** The limit for reading, since a format 1 backup is one file. */
export const MAX_ZIP_BYTES: number = 4096 * MIB;

// jszip writes no ZIP64, so the count of entries has 16 bits.
export const MAX_ENTRIES = 65_000;
export const MAX_DATA_BYTES: number = 512 * MIB;
export const MAX_PHOTO_BYTES: number = 50 * MIB;

export type Lists = { readonly [Kind in ListEntity]: ReadonlyArray<Records[Kind]> };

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

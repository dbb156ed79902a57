import { BackupFaulty, type BackupError, type Fault } from "@panetally/contracts/backup/errors";
import type { Fields } from "@panetally/contracts/backup/fields";
import { LIST_KEYS, LISTED, type Listed, type Lists } from "@panetally/contracts/backup/format";
import { withinLimits } from "@panetally/persistence/rows";
import * as Effect from "effect/Effect";

import { RECORDS_PER_STEP, type Pace } from "./pace";

const UNIQUE: Readonly<Partial<Record<Listed, ReadonlyArray<string>>>> = {
  jobPhoto: ["fileName"],
  quote: ["number", "jobId"],
  invoice: ["number"],
};

const REFERENCES: Readonly<Record<string, Listed>> = {
  clientId: "client",
  jobId: "job",
  materialId: "material",
  categoryId: "expenseCategory",
};

const requireEach = (
  key: string,
  records: ReadonlyArray<Fields>,
  field: string,
  fault: Fault,
  holds: (value: string) => boolean,
): Effect.Effect<void, BackupFaulty> => {
  const index = records.findIndex(
    ({ [field]: value }) => typeof value === "string" && !holds(value),
  );
  return index < 0
    ? Effect.void
    : Effect.fail(new BackupFaulty({ fault, place: `${key}[${index}].${field}` }));
};

export const requireUnique = (
  key: string,
  records: ReadonlyArray<Fields>,
  field: string,
): Effect.Effect<void, BackupFaulty> => {
  const seen = new Set<string>();
  // To an iPhone, the two ways of writing an accent name the same file.
  const identity = (value: string) => (field === "fileName" ? value.normalize("NFC") : value);
  const isNew = (value: string) => seen.size < seen.add(identity(value)).size;
  return requireEach(key, records, field, "repeated", isNew);
};

const requireLimits = Effect.fnUntraced(function* <Kind extends Listed>(
  entity: Kind,
  records: Lists[Kind],
  pace: Pace,
) {
  for (const [index, record] of records.entries()) {
    if (!withinLimits(entity, record)) {
      yield* new BackupFaulty({ fault: "outOfRange", place: `${LIST_KEYS[entity]}[${index}]` });
    }
    if (index % RECORDS_PER_STEP === 0) yield* pace.reach(index / records.length);
  }
});

/** What no record's own fields show: repeats, references, and worked-out amounts past the limit. */
export const checkLists = (lists: Lists, pace: Pace): Effect.Effect<void, BackupError> =>
  Effect.gen(function* () {
    const targets = Object.entries(REFERENCES).map(([field, entity]) => ({
      field,
      ids: new Set<string>(lists[entity].map(({ id }) => id)),
    }));
    for (const [index, entity] of LISTED.entries()) {
      const key = LIST_KEYS[entity];
      const records = lists[entity];
      for (const field of ["id", ...(UNIQUE[entity] ?? [])]) {
        yield* requireUnique(key, records, field);
      }
      for (const { field, ids } of targets) {
        yield* requireEach(key, records, field, "brokenReference", (id) => ids.has(id));
      }
      const stage = pace.stage(index / LISTED.length, (index + 1) / LISTED.length);
      yield* requireLimits(entity, records, stage);
    }
  });

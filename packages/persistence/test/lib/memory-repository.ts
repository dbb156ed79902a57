import { ENTITIES, type Entity, type Records } from "@panetally/contracts/entities";
import { ClientInUse, storageFailed } from "@panetally/contracts/errors";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import type { Transaction } from "../../src/repository";
import { documentsAmong, requireOwnNumbers, rowsOf } from "../../src/rows";
import { createRepository } from "../../src/transactions";

const REFERENCES = Object.entries<Entity>({
  clientId: "client",
  jobId: "job",
  materialId: "material",
  categoryId: "expenseCategory",
});
const UNIQUE: Partial<Record<Entity, string>> = { quote: "jobId", jobPhoto: "fileName" };

const matches = (record: object, match: object) =>
  Object.entries(match).every(([field, value]) => {
    const held = Reflect.get(record, field);
    if (value?.before) return held < value.before;
    return value?.from ? held >= value.from : held === value;
  });

const hasNegative = (record: object) =>
  Object.entries(record).some(
    ([field, value]) => field !== "delta" && typeof value === "number" && value < 0,
  );

const broken = (constraint: string) => storageFailed(new Error(`${constraint} constraint failed`));

/** The Repository over maps, with the rules that SQLite's constraints enforce. */
export const memoryRepository = () => {
  // A write replaces its entity's map, so a rollback only has to go back to the earlier maps.
  let tables = new Map<Entity, ReadonlyMap<string, unknown>>();
  let committed = tables;

  const table = <Kind extends Entity>(entity: Kind) =>
    (tables.get(entity) ?? new Map()) as ReadonlyMap<string, Records[Kind]>;
  const all = <Kind extends Entity>(entity: Kind) => [...table(entity).values()];

  const dangles = (record: object) =>
    REFERENCES.some(([field, parent]) => {
      const id = Reflect.get(record, field);
      return typeof id === "string" && !table(parent).has(id);
    });

  const records: Transaction = {
    list: (entity, match, slice) =>
      Effect.sync(() => {
        const stored = all(entity);
        const start = stored.findIndex(({ id }) => id === slice?.after) + 1;
        if (slice?.after !== undefined && start === 0) return [];
        const found = stored.slice(start).filter((record) => matches(record, match));
        return structuredClone(found.slice(0, slice?.limit));
      }),
    get: (entity, id) => Effect.sync(() => structuredClone(table(entity).get(id))),
    save: (entity, saved) =>
      Effect.gen(function* () {
        yield* rowsOf(entity, saved);
        yield* requireOwnNumbers(documentsAmong([...all(entity), ...saved]));
        if (saved.some(dangles)) yield* broken("FOREIGN KEY");
        if (saved.some(hasNegative)) yield* broken("CHECK");
        const next = new Map(table(entity));
        for (const record of saved) next.set(record.id, structuredClone(record));
        const unique = UNIQUE[entity];
        if (unique !== undefined) {
          const values = new Set([...next.values()].map((record) => Reflect.get(record, unique)));
          if (values.size < next.size) yield* broken("UNIQUE");
        }
        tables.set(entity, next);
      }),
    delete: (entity, match) =>
      Effect.gen(function* () {
        const before = table(entity);
        tables.set(entity, new Map([...before].filter(([, record]) => !matches(record, match))));
        const isParent = REFERENCES.some(([, parent]) => parent === entity);
        if (isParent && ENTITIES.some((child) => all(child).some(dangles))) {
          tables.set(entity, before);
          yield* entity === "client" ? new ClientInUse() : broken("FOREIGN KEY");
        }
      }),
    setUnpaidStatus: (match, status) =>
      Effect.sync(() => {
        const matched = all("invoice").filter((invoice) => matches(invoice, match));
        const next = new Map(table("invoice"));
        for (const invoice of matched) next.set(invoice.id, { ...invoice, status });
        tables.set("invoice", next);
        return matched.length;
      }),
  };

  return createRepository({
    records,
    begin: Effect.sync(() => void (tables = new Map(committed))),
    commit: Effect.sync(() => void (committed = tables)),
    rollback: Effect.sync(() => void (tables = committed)),
    turn: Semaphore.makeUnsafe(1),
  });
};

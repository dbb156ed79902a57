import {
  ENTITIES,
  ENTITY_DEFINITIONS,
  type Entity,
  type Records,
} from "@panetally/contracts/entities";
import { ClientInUse, storageFailed } from "@panetally/contracts/errors";
import { getLeafValues, listReferences } from "@panetally/contracts/field-types";
import { isMatch } from "@panetally/contracts/match";
import { listMaterialIds } from "@panetally/contracts/orders/items";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import { filterDocuments, requireStorable, requireUniqueNumbers } from "../../src/constraints";
import type { RecordOperations } from "../../src/repository";
import { createRepository } from "../../src/transactions";

const hasNegative = (record: object) =>
  Object.entries(record).some(
    ([field, value]) => field !== "delta" && typeof value === "number" && value < 0,
  );

const broken = (constraint: string) => storageFailed(new Error(`${constraint} constraint failed`));

/** The Repository over maps, with the rules that SQLite's constraints enforce. */
export const memoryRepository = () => {
  // A write replaces its entity's map, so a rollback only has to go back to the earlier maps.
  let tables = new Map<Entity, ReadonlyMap<string, unknown>>();
  const savepoints: Array<typeof tables> = [];

  const table = <Kind extends Entity>(entity: Kind) =>
    (tables.get(entity) ?? new Map()) as ReadonlyMap<string, Records[Kind]>;
  const all = <Kind extends Entity>(entity: Kind) => [...table(entity).values()];

  const hasBrokenReference = (entity: Entity, records: ReadonlyArray<object>) =>
    listReferences(ENTITY_DEFINITIONS[entity].leafFields).some(({ path, entity: target }) =>
      getLeafValues(records, path).some((id) => !table(target as Entity).has(String(id))),
    );

  const operations: RecordOperations = {
    list: (entity, match, slice) =>
      Effect.sync(() => {
        const stored = all(entity);
        const start = stored.findIndex(({ id }) => id === slice?.after) + 1;
        if (slice?.after !== undefined && start === 0) return [];
        const found = stored.slice(start).filter((record) => isMatch(record, match));
        return structuredClone(found.slice(0, slice?.limit));
      }),
    get: (entity, id) => Effect.sync(() => structuredClone(table(entity).get(id))),
    listOrdersOfMaterial: (materialId) =>
      Effect.sync(() =>
        structuredClone(
          all("order").filter((order) => listMaterialIds(order).includes(materialId)),
        ),
      ),
    save: (entity, saved) =>
      Effect.gen(function* () {
        yield* requireStorable(entity, saved);
        yield* requireUniqueNumbers(filterDocuments([...all(entity), ...saved]));
        if (hasBrokenReference(entity, saved)) yield* broken("FOREIGN KEY");
        if (saved.some(hasNegative)) yield* broken("CHECK");
        const next = new Map(table(entity));
        for (const record of saved) next.set(record.id, structuredClone(record));
        for (const field of ENTITY_DEFINITIONS[entity].uniqueFields ?? []) {
          const values = getLeafValues([...next.values()], [field]);
          if (new Set(values).size < values.length) yield* broken("UNIQUE");
        }
        tables.set(entity, next);
      }),
    delete: (entity, match) =>
      Effect.gen(function* () {
        const before = table(entity);
        tables.set(entity, new Map([...before].filter(([, record]) => !isMatch(record, match))));
        if (ENTITIES.some((child) => hasBrokenReference(child, all(child)))) {
          tables.set(entity, before);
          yield* entity === "client" ? new ClientInUse() : broken("FOREIGN KEY");
        }
      }),
    setBillingState: (id, { isNoCharge, needsInvoice }) =>
      Effect.sync(() => {
        const job = { ...table("job").get(id)!, isNoCharge, needsInvoice };
        tables.set("job", new Map(table("job")).set(id, job));
      }),
    setSequences: (settings) =>
      Effect.andThen(
        requireStorable("settings", [settings]),
        Effect.sync(() => void tables.set("settings", new Map([[settings.id, settings]]))),
      ),

    setUnpaidStatus: (match, status) =>
      Effect.sync(() => {
        const matched = all("invoice").filter((invoice) => isMatch(invoice, match));
        const next = new Map(table("invoice"));
        for (const invoice of matched) next.set(invoice.id, { ...invoice, status });
        tables.set("invoice", next);
        return matched.length;
      }),
  };

  const semaphore = Semaphore.makeUnsafe(1);
  return createRepository({
    operations,
    begin: (depth) => Effect.sync(() => void (savepoints[depth] = new Map(tables))),
    commit: () => Effect.void,
    rollback: (depth) => Effect.sync(() => void (tables = savepoints[depth]!)),
    withLock: (effect) => semaphore.withPermit(effect),
  });
};

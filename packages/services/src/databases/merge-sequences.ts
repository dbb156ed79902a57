import { recordUsedRanges, SERIES } from "@panetally/contracts/billing/numbering";
import { isRangeUsed, listUsedRanges } from "@panetally/contracts/billing/used-numbers";
import { ENTITY_DEFINITIONS, LIST_ENTITIES, type Entity } from "@panetally/contracts/entities";
import { listReferences } from "@panetally/contracts/field-types";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { readSingleton, updateSingleton } from "../singletons";

const listIds = ({ repository }: SqliteDatabase, entity: Entity) =>
  Effect.map(
    repository.transact(({ list }) => list(entity, {})),
    (records) => records.map(({ id }) => id),
  );

/** Every other record references one of the root entities, so only those are compared. */
const haveCommonRecord = Effect.fnUntraced(function* (left: SqliteDatabase, right: SqliteDatabase) {
  const rootEntities = LIST_ENTITIES.filter(
    (entity) => listReferences(ENTITY_DEFINITIONS[entity].leafFields).length === 0,
  );
  for (const entity of rootEntities) {
    const leftIds = new Set(yield* listIds(left, entity));
    if ((yield* listIds(right, entity)).some((id) => leftIds.has(id))) return true;
  }
  return false;
});

/** If both hold the same business, `incoming` continues after the numbers that `outgoing` has issued. */
export const mergeSequences = (outgoing: SqliteDatabase, incoming: SqliteDatabase): DeviceAction =>
  Effect.gen(function* () {
    // `outgoing` may be damaged. Skipping numbers is safer than issuing one twice.
    const outgoingSettings = yield* Effect.orElseSucceed(
      readSingleton(outgoing, "settings"),
      () => null,
    );
    if (outgoingSettings === null) return;
    const usedRanges = listUsedRanges(outgoingSettings);
    const settings = { ...(yield* readSingleton(incoming, "settings")) };
    if (usedRanges.every((range) => isRangeUsed(settings, range))) return;
    if (!(yield* Effect.orElseSucceed(haveCommonRecord(outgoing, incoming), () => true))) return;
    for (const { prefix, next } of Object.values(SERIES)) {
      if (settings[prefix] === outgoingSettings[prefix])
        settings[next] = Math.max(settings[next], outgoingSettings[next]);
    }
    yield* updateSingleton(incoming, "settings", () => recordUsedRanges(settings, usedRanges));
  });

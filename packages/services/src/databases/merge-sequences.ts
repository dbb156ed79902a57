import { advanceSequences } from "@panetally/contracts/backup/sequences";
import { highestUnder } from "@panetally/contracts/billing/numbering";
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
    const { highestSeq } = yield* Effect.orElseSucceed(readSingleton(outgoing, "settings"), () => ({
      highestSeq: [],
    }));
    const settings = yield* readSingleton(incoming, "settings");
    if (
      highestSeq.every(
        ({ prefix, sequence }) => sequence <= highestUnder(settings.highestSeq, prefix),
      )
    )
      return;
    if (!(yield* Effect.orElseSucceed(haveCommonRecord(outgoing, incoming), () => true))) return;
    yield* updateSingleton(incoming, "settings", () => advanceSequences(settings, [], highestSeq));
  });

import {
  LISTED,
  recordsIn,
  type BusinessRecords,
  type Listed,
} from "@panetally/contracts/backup/format";
import { pastGivenNumbers } from "@panetally/contracts/backup/sequences";
import type { Records } from "@panetally/contracts/entities";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import { chunksOf } from "effect/Array";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { RECORDS_PER_STEP, type Pace } from "./pace";

/** Puts these records in the place of all that are stored. No number is ever given again. */
export const replaceRecords = (
  transaction: Transaction,
  records: BusinessRecords,
  pace: Pace,
): Action =>
  Effect.gen(function* () {
    const { highestSeq } = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    yield* transaction.save("settings", [pastGivenNumbers(records, highestSeq)]);
    for (const entity of [...LISTED].reverse()) {
      yield* transaction.delete(entity, {});
      yield* pace.reach(0);
    }

    const total = recordsIn(records.lists);
    let done = 0;
    const saveList = Effect.fnUntraced(function* <Kind extends Listed>(entity: Kind) {
      const list: ReadonlyArray<Records[Kind]> = records.lists[entity];
      for (const page of chunksOf(list, RECORDS_PER_STEP)) {
        yield* transaction.save(entity, page);
        done += page.length;
        yield* pace.reach(done / total);
      }
    });
    for (const entity of LISTED) yield* saveList(entity);
  });

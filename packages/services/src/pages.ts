import type { Entity, Records } from "@panetally/contracts/entities";
import type { StorageFailed } from "@panetally/contracts/errors";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

const PAGE_SIZE = 250;

/** Goes through every record of a kind, and never holds more than a page of them. */
export const forEachPage = <Kind extends Entity, Failure, Needs>(
  transaction: Transaction,
  entity: Kind,
  work: (page: ReadonlyArray<Records[Kind]>) => Effect.Effect<void, Failure, Needs>,
): Effect.Effect<void, Failure | StorageFailed, Needs> =>
  Effect.gen(function* () {
    let page: ReadonlyArray<Records[Kind]> = [];
    do {
      page = yield* transaction.list(entity, {}, { limit: PAGE_SIZE, after: page.at(-1)?.id });
      yield* work(page);
    } while (page.length === PAGE_SIZE);
  });

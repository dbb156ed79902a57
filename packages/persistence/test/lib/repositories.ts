import { ENTITIES, type Entity, type Records } from "@panetally/contracts/entities";
import * as Effect from "effect/Effect";

import type { Match, Repository } from "../../src/repository";
import { memoryRepository } from "./memory-repository";
import { openSqlite } from "./sqlite-connection";

const OPENERS = {
  sqlite: async () => (await openSqlite()).repository,
  memory: async () => memoryRepository(),
};

const chosen = process.env.TEST_REPOSITORY;

/** Both repositories, unless TEST_REPOSITORY is `sqlite` or `memory`. */
export const REPOSITORIES = Object.entries(OPENERS).filter(([name]) => !chosen || name === chosen);
if (REPOSITORIES.length === 0) throw new Error("TEST_REPOSITORY takes sqlite or memory");

/** Reads and writes records directly, past the services. */
export const recordsIn = ({ transact }: Repository["Service"]) => {
  const list = <Kind extends Entity>(entity: Kind, match: Match<Kind> = {}) =>
    Effect.runPromise(transact((transaction) => transaction.list(entity, match)));
  return {
    list,
    get: <Kind extends Entity>(entity: Kind, id: Records[Kind]["id"]) =>
      Effect.runPromise(transact((transaction) => transaction.get(entity, id))),
    /** Saves the records and returns the first. */
    put: async <Kind extends Entity>(entity: Kind, ...records: Array<Records[Kind]>) => {
      await Effect.runPromise(transact((transaction) => transaction.save(entity, records)));
      return records[0]!;
    },
    /** Every record of every entity. */
    snapshot: async () =>
      Object.fromEntries(
        await Promise.all(ENTITIES.map(async (entity) => [entity, await list(entity)])),
      ) as { [Kind in Entity]: ReadonlyArray<Records[Kind]> },
  };
};

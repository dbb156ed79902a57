import type { Records } from "@panetally/contracts/entities";
import type { Failure } from "@panetally/contracts/errors";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import { getRecordOrFail } from "./action";

type Singleton = "settings" | "deviceState";

export const readSingleton = <Kind extends Singleton>(
  { repository }: SqliteDatabase,
  entity: Kind,
): Effect.Effect<Records[Kind], Failure> =>
  repository.transact((transaction) => getRecordOrFail(transaction, entity, SINGLETON_ID));

export const updateSingleton = <Kind extends Singleton>(
  database: SqliteDatabase,
  entity: Kind,
  getChanges: (record: Records[Kind]) => Partial<Records[Kind]>,
): Effect.Effect<void, Failure> =>
  database.repository.transact((transaction) =>
    Effect.flatMap(getRecordOrFail(transaction, entity, SINGLETON_ID), (record) =>
      transaction.save(entity, [{ ...record, ...getChanges(record) }]),
    ),
  );

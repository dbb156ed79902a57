import type { Entity, Records } from "@panetally/contracts/entities";
import {
  InvalidInput,
  RecordMissing,
  type Failure,
  type StorageFailed,
} from "@panetally/contracts/errors";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { check, type ValidationIssue, type InputSchema } from "@panetally/contracts/validation";
import type { DatabaseFiles } from "@panetally/persistence/database-files";
import type { FileStore } from "@panetally/persistence/file-store";
import { Repository, type Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { now, type Environment } from "./environment";

type Needs = Repository | FileStore | Environment;

/** One thing that the installer does. */
export type Action<Value = void> = Effect.Effect<Value, Failure, Needs>;

export type DeviceDependencies = DatabaseFiles | FileStore | Environment;

/** Work on whole databases, which is also possible when the current one does not open. */
export type DeviceAction<Value = void> = Effect.Effect<Value, Failure, DeviceDependencies>;

export const decode = <Value>(
  schema: InputSchema<Value>,
  input: unknown,
): Effect.Effect<Value, InvalidInput> =>
  Effect.suspend(() => {
    const checked = check(schema, input);
    return checked.ok
      ? Effect.succeed(checked.value)
      : Effect.fail(new InvalidInput({ validationIssues: checked.validationIssues }));
  });

/** Refuses one field, for a rule that needs the stored records or the clock. */
export const failValidation = (issue: ValidationIssue): Effect.Effect<never, InvalidInput> =>
  Effect.fail(new InvalidInput({ validationIssues: [issue] }));

export const getRecordOrFail = <Kind extends Entity>(
  transaction: Transaction,
  entity: Kind,
  id: Records[Kind]["id"],
): Effect.Effect<Records[Kind], RecordMissing | StorageFailed> =>
  Effect.flatMap(transaction.get(entity, id), (record) =>
    record === undefined ? Effect.fail(new RecordMissing({ entity, id })) : Effect.succeed(record),
  );

/** A transaction that is no reason to back up: reading, housekeeping, a choice of theme. */
export const transact = <Value>(work: (transaction: Transaction) => Action<Value>): Action<Value> =>
  Repository.use((repository) => repository.transact(work));

/** A transaction that counts as one change which no backup holds. */
export const changeRecords = <Value>(
  work: (transaction: Transaction) => Action<Value>,
): Action<Value> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const value = yield* work(transaction);
      const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
      const currentTime = yield* now;
      // `changedSince` is in the future if the clock was once ahead.
      const changedSince =
        device.changedSince !== null && device.changedSince < currentTime
          ? device.changedSince
          : currentTime;
      yield* transaction.save("deviceState", [
        { ...device, changedSince, changeCount: device.changeCount + 1 },
      ]);
      return value;
    }),
  );

export type Service<Input, Value = void> = (input: Input) => Action<Value>;

/** The usual service: decode the input, then change the records in one transaction. Services nest. */
export const service =
  <Input, Value>(
    schema: InputSchema<Input>,
    work: (input: Input, transaction: Transaction) => Generator<Action<unknown>, Value, never>,
  ): Service<Input, Value> =>
  (input) =>
    Effect.flatMap(decode(schema, input), (decoded) =>
      changeRecords((transaction) => Effect.gen(() => work(decoded, transaction))),
    );

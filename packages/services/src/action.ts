import type { Entity, Records } from "@panetally/contracts/entities";
import {
  InvalidInput,
  RecordMissing,
  type Failure,
  type StorageFailed,
} from "@panetally/contracts/errors";
import { check, type Problem, type Rules } from "@panetally/contracts/problems";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { FileStore } from "@panetally/persistence/file-store";
import { Repository, type Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { now, type Environment } from "./environment";

export type Needs = Repository | FileStore | Environment;

/** One thing that the installer does. */
export type Action<Value = void> = Effect.Effect<Value, Failure, Needs>;

export const decode = <Value>(
  rules: Rules<Value>,
  input: unknown,
): Effect.Effect<Value, InvalidInput> =>
  Effect.suspend(() => {
    const checked = check(rules, input);
    return checked.ok
      ? Effect.succeed(checked.value)
      : Effect.fail(new InvalidInput({ problems: checked.problems }));
  });

/** Refuses one field, for a rule that needs the stored records or the clock. */
export const refuse = (problem: Problem): Effect.Effect<never, InvalidInput> =>
  Effect.fail(new InvalidInput({ problems: [problem] }));

export const existing = <Kind extends Entity>(
  transaction: Transaction,
  entity: Kind,
  id: Records[Kind]["id"],
): Effect.Effect<Records[Kind], RecordMissing | StorageFailed> =>
  Effect.flatMap(transaction.get(entity, id), (record) =>
    record === undefined ? Effect.fail(new RecordMissing({ entity })) : Effect.succeed(record),
  );

/** A transaction that is no reason to back up: reading, housekeeping, a choice of theme. */
export const transact = <Value>(work: (transaction: Transaction) => Action<Value>): Action<Value> =>
  Repository.use((repository) => repository.transact(work));

/** A transaction that changes the books, and so starts the count towards the backup reminder. */
export const changeBooks = <Value>(
  work: (transaction: Transaction) => Action<Value>,
): Action<Value> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const value = yield* work(transaction);
      const device = yield* existing(transaction, "deviceState", SINGLETON_ID);
      if (device.changedSince === null) {
        yield* transaction.save("deviceState", [{ ...device, changedSince: yield* now }]);
      }
      return value;
    }),
  );

export type Service<Input, Value = void> = (input: Input) => Action<Value>;

/** The usual service: decode the input, then change the books in one transaction. */
export const service =
  <Input, Value>(
    rules: Rules<Input>,
    work: (input: Input, transaction: Transaction) => Generator<Action<unknown>, Value, never>,
  ): Service<Input, Value> =>
  (input) =>
    Effect.flatMap(decode(rules, input), (decoded) =>
      changeBooks((transaction) => Effect.gen(() => work(decoded, transaction))),
    );

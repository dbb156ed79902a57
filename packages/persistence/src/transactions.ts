import type { Entity } from "@panetally/contracts/entities";
import type { StorageFailed } from "@panetally/contracts/errors";
import * as Effect from "effect/Effect";
import type * as Semaphore from "effect/Semaphore";

import type { CommitListener, Repository, Transaction } from "./repository";

type Step = Effect.Effect<void, StorageFailed>;

type Storage = {
  readonly records: Transaction;
  readonly begin: Step;
  readonly commit: Step;
  readonly rollback: Step;
  /** One permit, which a transaction holds from its beginning to its end. */
  readonly turn: Semaphore.Semaphore;
};

const noting = (records: Transaction, changed: Set<Entity>): Transaction => {
  const note = (entity: Entity) => Effect.sync(() => changed.add(entity));
  return {
    ...records,
    save: (entity, saved) =>
      saved.length === 0 ? Effect.void : Effect.andThen(note(entity), records.save(entity, saved)),
    delete: (entity, match) => Effect.andThen(note(entity), records.delete(entity, match)),
    setUnpaidStatus: (match, status) =>
      Effect.tap(records.setUnpaidStatus(match, status), (updatedCount) =>
        updatedCount === 0 ? Effect.void : note("invoice"),
      ),
  };
};

export const createRepository = ({
  records,
  begin,
  commit,
  rollback,
  turn,
}: Storage): Repository["Service"] => {
  const listeners = new Set<CommitListener>();

  // A listener's fault must not make a committed write look failed.
  const announce = (changed: ReadonlySet<Entity>) =>
    Effect.forEach([...listeners], (listener) =>
      Effect.ignoreCause(
        Effect.sync(() => listener(changed)),
        { log: true },
      ),
    );

  return {
    transact: (work) =>
      Effect.gen(function* () {
        const changed = new Set<Entity>();
        yield* begin;
        const value = yield* work(noting(records, changed));
        yield* commit;
        if (changed.size > 0) yield* announce(changed);
        return value;
      }).pipe(
        // After a full disk SQLite may have rolled back by itself, and then refuses to do so again.
        Effect.onError(() => Effect.ignore(rollback)),
        Effect.uninterruptible,
        turn.withPermits(1),
      ),
    onCommit: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

import type { Entity } from "@panetally/contracts/entities";
import type { StorageFailed } from "@panetally/contracts/errors";
import * as Context from "effect/Context";
import * as Effect from "effect/Effect";
import * as Semaphore from "effect/Semaphore";

import type { CommitListener, RecordOperations, Repository, Transaction } from "./repository";

/** `depth` is 0 for the outermost transaction. */
type TransactionStep = (depth: number) => Effect.Effect<void, StorageFailed>;

type Storage = {
  readonly operations: RecordOperations;
  readonly begin: TransactionStep;
  readonly commit: TransactionStep;
  readonly rollback: TransactionStep;
  /** Runs `effect` with exclusive use of the storage. */
  readonly withLock: <Value, Failure, Needs>(
    effect: Effect.Effect<Value, Failure, Needs>,
  ) => Effect.Effect<Value, Failure | StorageFailed, Needs>;
};

/** The state of one open transaction. */
type Frame = {
  readonly depth: number;
  /** Serializes its nested transactions, because savepoints cannot interleave. */
  readonly childLock: Semaphore.Semaphore;
  readonly changedEntities: Set<Entity>;
  readonly commitHooks: Array<Effect.Effect<void>>;
  readonly rollbackHooks: Array<Effect.Effect<void>>;
};

const createFrame = (depth: number): Frame => ({
  depth,
  childLock: Semaphore.makeUnsafe(1),
  changedEntities: new Set(),
  commitHooks: [],
  rollbackHooks: [],
});

function createTransaction(operations: RecordOperations, frame: Frame): Transaction {
  const markChanged = (entity: Entity) => Effect.sync(() => frame.changedEntities.add(entity));
  const addHook = <Needs>(
    hooks: Array<Effect.Effect<void>>,
    hook: Effect.Effect<void, never, Needs>,
  ) =>
    Effect.map(
      Effect.context<Needs>(),
      (context) => void hooks.push(Effect.provideContext(hook, context)),
    );
  return {
    ...operations,
    save: (entity, records) =>
      records.length === 0
        ? Effect.void
        : Effect.andThen(markChanged(entity), operations.save(entity, records)),
    delete: (entity, match) =>
      Effect.andThen(markChanged(entity), operations.delete(entity, match)),
    setBillingState: (id, state) =>
      Effect.andThen(markChanged("job"), operations.setBillingState(id, state)),
    setSequences: (settings) =>
      Effect.andThen(markChanged("settings"), operations.setSequences(settings)),
    setUnpaidStatus: (match, status) =>
      Effect.tap(operations.setUnpaidStatus(match, status), (updatedCount) =>
        updatedCount === 0 ? Effect.void : markChanged("invoice"),
      ),
    afterCommit: (hook) => addHook(frame.commitHooks, hook),
    afterRollback: (hook) => addHook(frame.rollbackHooks, hook),
  };
}

function mergeFrame(parent: Frame, child: Frame): void {
  child.changedEntities.forEach((entity) => parent.changedEntities.add(entity));
  parent.commitHooks.push(...child.commitHooks);
  parent.rollbackHooks.push(...child.rollbackHooks);
}

// A defect in a callback must not make a committed write look failed.
const runCallbacks = (callbacks: ReadonlyArray<Effect.Effect<void>>) =>
  Effect.forEach(callbacks, (callback) => Effect.ignoreCause(callback, { log: true }), {
    discard: true,
  });

let repositoryCount = 0;

export function createRepository({
  operations,
  begin,
  commit,
  rollback,
  withLock,
}: Storage): Repository["Service"] {
  const listeners = new Set<CommitListener>();
  // The key is unique, because a restore has two repositories open in one fiber.
  const CurrentFrame = Context.Reference<Frame | null>(`TransactionFrame/${repositoryCount++}`, {
    defaultValue: () => null,
  });

  const publishCommit = ({ changedEntities, commitHooks }: Frame) => {
    const notifiedListeners = changedEntities.size === 0 ? [] : [...listeners];
    return runCallbacks([
      ...notifiedListeners.map((listener) => Effect.sync(() => listener(changedEntities))),
      ...commitHooks,
    ]);
  };

  return {
    transact: Effect.fnUntraced(function* (work) {
      const parent = yield* CurrentFrame;
      const frame = createFrame(parent === null ? 0 : parent.depth + 1);
      const runFrame = begin(frame.depth).pipe(
        Effect.andThen(() => work(createTransaction(operations, frame))),
        Effect.provideService(CurrentFrame, frame),
        Effect.tap(commit(frame.depth)),
        // After a full disk SQLite may have rolled back by itself, and then refuses to do so again.
        Effect.onError(() =>
          Effect.andThen(Effect.ignore(rollback(frame.depth)), runCallbacks(frame.rollbackHooks)),
        ),
        Effect.tap(() =>
          parent === null ? publishCommit(frame) : Effect.sync(() => mergeFrame(parent, frame)),
        ),
        Effect.uninterruptible,
      );
      return yield* parent === null ? withLock(runFrame) : parent.childLock.withPermit(runFrame);
    }),
    onCommit: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

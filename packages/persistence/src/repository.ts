import type { Entity, Records } from "@panetally/contracts/entities";
import type {
  ClientInUse,
  NumberTaken,
  OverLimit,
  StorageFailed,
} from "@panetally/contracts/errors";
import type { JobId, MaterialId } from "@panetally/contracts/ids";
import type { BillingState } from "@panetally/contracts/jobs/billing-state";
import type { FieldMatch } from "@panetally/contracts/match";
import type { Settings } from "@panetally/contracts/settings/records";
import * as Context from "effect/Context";
import type * as Effect from "effect/Effect";

type UnpaidStatus = "sent" | "overdue";

export type Match<Kind extends Entity> = FieldMatch<Records[Kind]>;

/** The records that were first written after the one with the id `after`. */
export type Slice<Kind extends Entity> = {
  readonly limit: number;
  readonly after?: Records[Kind]["id"];
};

export type RecordOperations = {
  /** In the order in which the records were first written. */
  readonly list: <Kind extends Entity>(
    entity: Kind,
    match: Match<Kind>,
    slice?: Slice<Kind>,
  ) => Effect.Effect<ReadonlyArray<Records[Kind]>, StorageFailed>;
  readonly get: <Kind extends Entity>(
    entity: Kind,
    id: Records[Kind]["id"],
  ) => Effect.Effect<Records[Kind] | undefined, StorageFailed>;
  /** The orders with an item of that material, in the order of `list`. */
  readonly listOrdersOfMaterial: (
    materialId: MaterialId,
  ) => Effect.Effect<ReadonlyArray<Records["order"]>, StorageFailed>;
  /** Inserts or replaces, by id. */
  readonly save: <Kind extends Entity>(
    entity: Kind,
    records: ReadonlyArray<Records[Kind]>,
  ) => Effect.Effect<void, StorageFailed | NumberTaken | OverLimit>;
  readonly delete: <Kind extends Entity>(
    entity: Kind,
    match: Match<Kind>,
  ) => Effect.Effect<void, StorageFailed | ClientInUse>;
  /** Updates only these two fields. A `save` would rewrite the job in every index. */
  readonly setBillingState: (id: JobId, state: BillingState) => Effect.Effect<void, StorageFailed>;
  /** Updates only the settings that giving a number changes. A `save` would rewrite the terms and the titles too. */
  readonly setSequences: (settings: Settings) => Effect.Effect<void, StorageFailed | OverLimit>;
  /**
   * Updates the status of the matching invoices without loading them, and returns their count.
   * No derived column depends on these two statuses.
   */
  readonly setUnpaidStatus: (
    match: Match<"invoice"> & { readonly status: UnpaidStatus },
    status: UnpaidStatus,
  ) => Effect.Effect<number, StorageFailed>;
};

type AddHook = <Needs>(
  hook: Effect.Effect<void, never, Needs>,
) => Effect.Effect<void, never, Needs>;

/** The hooks are for files, which a rollback does not restore. They must not use the repository. */
export type Transaction = RecordOperations & {
  /** Runs `hook` once the outermost transaction has committed. */
  readonly afterCommit: AddHook;
  /** Runs `hook` if this transaction or an enclosing one is rolled back. */
  readonly afterRollback: AddHook;
};

export type CommitListener = (changed: ReadonlySet<Entity>) => void;

export class Repository extends Context.Service<
  Repository,
  {
    /**
     * Commits when `work` succeeds. Otherwise nothing changes. Transactions never overlap, except that
     * one started inside `work` is nested in this one, and commits only with it.
     */
    readonly transact: <Value, Failure, Needs>(
      work: (transaction: Transaction) => Effect.Effect<Value, Failure, Needs>,
    ) => Effect.Effect<Value, Failure | StorageFailed, Needs>;
    /** Calls back after each commit that wrote something. Returns the way to stop. */
    readonly onCommit: (listener: CommitListener) => () => void;
  }
>()("Repository") {}

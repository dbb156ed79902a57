import { LIST_ENTITIES, type ListEntity } from "@panetally/contracts/entities";
import type { LocalDefaults } from "@panetally/contracts/settings/defaults";
import { Settings } from "@panetally/contracts/settings/records";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { chunksOf } from "effect/Array";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import { readDailyCopySettings } from "../../databases/daily-copy";
import { Environment, now } from "../../environment";
import type { ProgressReporter } from "../../progress";
import { createCountrySettings } from "../../settings/country-defaults";
import { createSnapshotBuilder, type Snapshot } from "../write/snapshot-builder";
import { createRecordSalvager, type DamagedRecord } from "./record-salvager";
import { createRecordRepairer, type RepairContext } from "./repair-record";

const ROWS_PER_BATCH = 250;

export type SalvageOptions = Pick<RepairContext, "placeholderText"> & {
  /** For settings that neither the database nor its daily copy yields. */
  readonly localDefaults: LocalDefaults;
};

export type SalvageReport = {
  /** Rows that could not be read at all. `count` is null if it is unknown. */
  readonly unreadable: ReadonlyArray<{
    readonly entity: ListEntity;
    readonly count: number | null;
  }>;
  readonly damaged: ReadonlyArray<DamagedRecord>;
};

const salvageSettings = Effect.fnUntraced(function* (
  database: SqliteDatabase,
  localDefaults: LocalDefaults,
  context: RepairContext,
) {
  const [row = {}] = (yield* database.salvageRows("settings")).rows;
  const fallback =
    (yield* Effect.orElseSucceed(readDailyCopySettings, () => null)) ??
    createCountrySettings(localDefaults);
  return (
    createRecordRepairer(Settings, context)(row, fallback) ?? { record: fallback, isRepaired: true }
  );
});

/** Builds a snapshot from every row that can still be read, and reports what was lost or changed. */
export const salvageSnapshot = (
  database: SqliteDatabase,
  { placeholderText, localDefaults }: SalvageOptions,
  progress: ProgressReporter,
): DeviceAction<{ readonly snapshot: Snapshot; readonly report: SalvageReport }> =>
  Effect.gen(function* () {
    const context = {
      placeholderText,
      currentTime: yield* now,
      createId: (yield* Environment).uuid,
    };
    const builder = createSnapshotBuilder();
    const salvager = createRecordSalvager(builder, context);
    const unreadable: Array<SalvageReport["unreadable"][number]> = [];
    const damaged: Array<DamagedRecord> = [];

    const settings = yield* salvageSettings(database, localDefaults, context);
    if (settings.isRepaired) damaged.push({ entity: "settings", label: null, isOmitted: false });
    for (const [index, entity] of LIST_ENTITIES.entries()) {
      const { rows, unreadableCount } = yield* database.salvageRows(entity);
      if (unreadableCount !== 0) unreadable.push({ entity, count: unreadableCount });
      for (const batch of chunksOf(rows, ROWS_PER_BATCH)) {
        damaged.push(...salvager.addRows(entity, batch));
        yield* progress.report(index / LIST_ENTITIES.length);
      }
    }
    return { snapshot: builder.build(settings.record), report: { unreadable, damaged } };
  });

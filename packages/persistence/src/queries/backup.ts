import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import type { DeviceState } from "@panetally/contracts/settings/records";
import { deviceState } from "@panetally/db/tables/settings";
import { sql } from "drizzle-orm";

import type { Query } from "../query";
import { TABLES } from "../sqlite/tables";
import { onlyRow } from "./fragments";

export const backupState: Query<null, Pick<DeviceState, "lastBackupAt" | "changedSince">> = {
  reads: ["deviceState"],
  run: (db) => {
    const { lastBackupAt, changedSince } = deviceState;
    return onlyRow(db.select({ lastBackupAt, changedSince }).from(deviceState));
  },
};

export const recordCounts: Query<null, RecordCounts> = {
  reads: COUNTED,
  run: async (db) => {
    const columns = Object.fromEntries(
      COUNTED.map((entity) => [entity, db.$count(TABLES[entity])]),
    );
    const [counts] = await db.select(columns).from(deviceState);
    return counts as RecordCounts;
  },
};

/** Reads every page of the file, so it is only asked before a restore. */
export const isSound: Query<null, boolean> = {
  reads: [],
  run: async (db) => (await db.values(sql`pragma quick_check(1)`))[0]?.[0] === "ok",
};

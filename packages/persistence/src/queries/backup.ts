import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import type { DeviceState } from "@panetally/contracts/settings/records";
import { deviceState } from "@panetally/db/tables/settings";

import type { Query } from "../query";
import { TABLES } from "../sqlite/tables";

export const backupState: Query<null, Pick<DeviceState, "lastBackupAt" | "changedSince">> = {
  reads: ["deviceState"],
  run: async (db) => {
    const { lastBackupAt, changedSince } = deviceState;
    const [state] = await db.select({ lastBackupAt, changedSince }).from(deviceState);
    return state ?? { lastBackupAt: null, changedSince: null };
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

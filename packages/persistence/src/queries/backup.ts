import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import type { DeviceState } from "@panetally/contracts/settings/records";
import { deviceState } from "@panetally/db/tables/settings";

import type { Query } from "../query";
import { getRecordColumns, getTable } from "../sqlite/tables";
import { onlyRow } from "./fragments";

export const backupState: Query<null, DeviceState> = {
  reads: ["deviceState"],
  run: (db) => onlyRow(db.select(getRecordColumns("deviceState")).from(deviceState)),
};

export const recordCounts: Query<null, RecordCounts> = {
  reads: COUNTED,
  run: async (db) => {
    const columns = Object.fromEntries(
      COUNTED.map((entity) => [entity, db.$count(getTable(entity))]),
    );
    return (await onlyRow(db.select(columns).from(deviceState))) as RecordCounts;
  },
};

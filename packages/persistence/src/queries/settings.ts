import type { Settings } from "@panetally/contracts/settings/records";
import { settings } from "@panetally/db/tables/settings";

import type { Query } from "../query";
import { recordColumns } from "../sqlite/tables";
import { onlyRow } from "./fragments";

export const currentSettings: Query<unknown, Settings> = {
  reads: ["settings"],
  run: (db) => onlyRow(db.select(recordColumns(settings)).from(settings)),
};

import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { settings } from "@panetally/db/tables/settings";
import { eq } from "drizzle-orm";

import type { Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { onlyRow } from "./fragments";

/** Empty in a database that has not been initialized. */
export const storedSettings: Query<unknown, ReadonlyArray<Settings>> = {
  reads: ["settings"],
  run: (db) =>
    db.select(getRecordColumns("settings")).from(settings).where(eq(settings.id, SINGLETON_ID)),
};

export const currentSettings: Query<unknown, Settings> = {
  reads: ["settings"],
  run: (db) => onlyRow(storedSettings.run(db, null)),
};

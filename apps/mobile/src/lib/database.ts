import type { Entity } from "@panetally/contracts/entities";
import type { Failure } from "@panetally/contracts/errors";
import type { Settings } from "@panetally/contracts/settings/records";
import { currentSettings } from "@panetally/persistence/queries/settings";
import type { Read } from "@panetally/persistence/query";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { loadSettings } from "@panetally/services/databases/load-settings";
import { openDatabaseFile } from "@panetally/services/databases/open-database-file";
import { createActionRunner, type RunAction } from "@panetally/services/run-action";

import { environment, getLocalDefaults, runDeviceAction } from "@/lib/device";
import { fileStore } from "@/lib/files";
import { createStore, type Store } from "@/lib/store";

export type Database = SqliteDatabase & {
  readonly runAction: RunAction;
  readonly settings: Store<Settings>;
  /** How many commits have touched each entity since the start. */
  readonly commits: Store<Partial<Record<Entity, number>>>;
  readonly isDamaged: Store<boolean>;
};

export type OpenResult =
  | { readonly ok: true; readonly database: Database }
  /** `file` is the database if it opened, but its settings could not be loaded. */
  | { readonly ok: false; readonly failure: Failure; readonly file: SqliteDatabase | null };

function createDatabase(file: SqliteDatabase, initialSettings: Settings): Database {
  const { repository } = file;
  const read: Read = (query, args) =>
    file.read(query, args).catch((error: unknown) => {
      environment.logError("query", error);
      throw error;
    });

  const settings = createStore(initialSettings);
  const commits: Database["commits"] = createStore({});
  repository.onCommit(async (changed) => {
    if (changed.has("settings")) settings.set(await read(currentSettings, null));
    const counts = { ...commits.get() };
    for (const entity of changed) counts[entity] = (counts[entity] ?? 0) + 1;
    commits.set(counts);
  });

  const isDamaged = createStore(false);
  void file.damageFound.then(() => isDamaged.set(true));
  const runAction = createActionRunner({ repository, files: fileStore, environment });
  return { ...file, read, runAction, settings, commits, isDamaged };
}

export async function openAppDatabase(
  number: number,
  onUpgradeProgress: (percent: number) => void,
): Promise<OpenResult> {
  const file = await runDeviceAction(openDatabaseFile(number, onUpgradeProgress));
  if (!file.ok) return { ...file, file: null };
  const settings = await runDeviceAction(loadSettings(file.value, getLocalDefaults));
  if (!settings.ok) return { ...settings, file: file.value };
  return { ok: true, database: createDatabase(file.value, settings.value) };
}

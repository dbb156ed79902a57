import type { Entity } from "@panetally/contracts/entities";
import type { Settings } from "@panetally/contracts/settings/records";
import { deviceLanguage, deviceRegion } from "@panetally/i18n/device-locale";
import { regionCurrency } from "@panetally/i18n/regions";
import { openDatabase } from "@panetally/persistence/open-database";
import { currentSettings } from "@panetally/persistence/queries/settings";
import type { Read } from "@panetally/persistence/query";
import { createActionRunner, type RunAction } from "@panetally/services/run-action";
import { initializeDatabase } from "@panetally/services/settings/initialize-database";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { connect } from "@/lib/database-files";
import { databaseName, FIRST_DATABASE, markInUse } from "@/lib/database-number";
import { fileStore } from "@/lib/files";
import { createStore, type Store } from "@/lib/store";

export type Database = {
  readonly read: Read;
  readonly runAction: RunAction;
  readonly settings: Store<Settings>;
  /** How many commits have touched each entity since the start. */
  readonly commits: Store<Partial<Record<Entity, number>>>;
};

export type Opened =
  | { readonly status: "open"; readonly books: Database }
  | { readonly status: "newer" | "unreadable" };

/** Writes the first launch's records. Returns null if the write fails. */
async function createSettings(runAction: RunAction): Promise<Settings | null> {
  const locales = getLocales();
  const outcome = await runAction(
    initializeDatabase({
      language: deviceLanguage(locales),
      currency: regionCurrency(deviceRegion(locales)),
    }),
  );
  return outcome.ok ? outcome.value : null;
}

export async function openNumbered(
  number: number,
  { mayBeNew }: { readonly mayBeNew: boolean },
): Promise<Opened> {
  const opened = await openDatabase(await connect(databaseName(number)));
  if (opened.status !== "open") return opened;
  const { repository, read } = opened;
  const environment = { clock: () => new Date(), uuid: () => randomUUID() };
  const runAction = createActionRunner({ repository, files: fileStore, environment });
  const storedSettings = await read(currentSettings, null).catch(() => null);
  // SQLite takes an emptied or missing file for a new one, which would hide the loss.
  const initialSettings = storedSettings ?? (mayBeNew ? await createSettings(runAction) : null);
  if (initialSettings === null) return { status: "unreadable" };

  const settings = createStore(initialSettings);
  const commits: Database["commits"] = createStore({});
  repository.onCommit(async (changed) => {
    if (changed.has("settings")) settings.set(await read(currentSettings, null));
    const counts = { ...commits.get() };
    for (const entity of changed) counts[entity] = (counts[entity] ?? 0) + 1;
    commits.set(counts);
  });
  return { status: "open", books: { read, runAction, settings, commits } };
}

/** `inUse` is the number of the current database, or null at the first launch. */
export async function openBooks(inUse: number | null): Promise<Opened> {
  const opened = await openNumbered(inUse ?? FIRST_DATABASE, { mayBeNew: inUse === null });
  if (opened.status !== "open") return opened;
  if (inUse === null) await markInUse(FIRST_DATABASE);
  return opened;
}

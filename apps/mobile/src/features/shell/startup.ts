import type { Failure } from "@panetally/contracts/errors";
import { getSettingsCurrency } from "@panetally/contracts/settings/currency";
import type { Settings } from "@panetally/contracts/settings/records";
import { dashboard } from "@panetally/persistence/queries/dashboard";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { readManifest } from "@panetally/services/databases/manifest";
import { getValueOrThrow } from "@panetally/services/run-action";
import { loadAsync } from "expo-font";

import { prefetchDashboard } from "@/features/dashboard/prefetch-dashboard";
import type { LookOptions } from "@/features/shell/look-provider";
import { recallAppearance } from "@/lib/appearance";
import { openAppDatabase, type Database } from "@/lib/database";
import { runDeviceAction } from "@/lib/device";
import { errorLog } from "@/lib/error-log";
import { preloadModule } from "@/lib/preload-module";
import { claimSoleUse, restartIfDatabaseLocked } from "@/lib/sole-use";
import { createStore, type Store } from "@/lib/store";
import { FONT_FILES } from "@/theme/typography";

export type StartupFailure = {
  readonly status: "newer" | "damaged" | "diskFull" | "unreadable" | "elsewhere";
  /** The database, if it opened far enough for its records to be salvaged. */
  readonly file: SqliteDatabase | null;
};

export type StartupState =
  | { readonly status: "upgrading"; readonly percent: number }
  | { readonly status: "open"; readonly database: Database }
  | StartupFailure;

type StartupStores = {
  /** Null while the database opens. */
  readonly stateStore: Store<StartupState | null>;
  /** Null at first, then the saved appearance, then the database's settings. */
  readonly lookStore: Store<LookOptions | null>;
};

const getLookOptions = (settings: Settings): LookOptions => ({
  language: settings.language,
  theme: settings.theme,
  region: settings.region,
  currency: getSettingsCurrency(settings),
});

// The system's font stands in for one that fails to load.
const loadFonts = (): Promise<void> => loadAsync(FONT_FILES).catch(() => {});

function classifyFailure(failure: Failure): StartupFailure["status"] {
  if (failure._tag === "NewerDatabaseError") return "newer";
  if (failure._tag !== "StorageFailed") return "unreadable";
  if (failure.damaged) return "damaged";
  return failure.diskFull ? "diskFull" : "unreadable";
}

/** Opens the database once, outside React, so that a screen's crash never opens it twice. */
function startApp(): StartupStores {
  const stateStore = createStore<StartupState | null>(null);
  const lookStore = createStore<LookOptions | null>(null);

  async function applySavedAppearance(): Promise<void> {
    const appearance = await recallAppearance();
    if (lookStore.get() === null) lookStore.set(appearance);
  }

  async function showFailure(failure: StartupFailure): Promise<void> {
    await Promise.all([applySavedAppearance(), loadFonts()]);
    if (stateStore.get()?.status !== "open") stateStore.set(failure);
  }

  function showUpgradeProgress(percent: number): void {
    stateStore.set({ status: "upgrading", percent });
  }

  async function openApp(): Promise<void> {
    await claimSoleUse(() => void showFailure({ status: "elsewhere", file: null }));
    const manifest = getValueOrThrow(await runDeviceAction(readManifest));
    const opening = openAppDatabase(manifest.current.number, showUpgradeProgress);
    // SQLite starts on another thread. Meanwhile, load the tables and mount the providers.
    void preloadModule(() => dashboard)
      .then(applySavedAppearance)
      .then(loadFonts);
    const result = await opening;
    if (!result.ok) {
      if (restartIfDatabaseLocked(result.failure)) return;
      return showFailure({ status: classifyFailure(result.failure), file: result.file });
    }

    const { database } = result;
    await Promise.all([prefetchDashboard(database), loadFonts()]);
    const applySettings = (): void => lookStore.set(getLookOptions(database.settings.get()));
    database.settings.subscribe(applySettings);
    applySettings();
    stateStore.set({ status: "open", database });
  }

  openApp().catch((error: unknown) => {
    errorLog.logError("startup", error);
    void showFailure({ status: "unreadable", file: null });
  });
  return { stateStore, lookStore };
}

export const startup: StartupStores = startApp();

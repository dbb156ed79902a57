import type { Settings } from "@panetally/contracts/settings/records";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { sweepLeftovers } from "@panetally/services/backup/folders";
import { loadAsync } from "expo-font";

import { prefetchDashboard } from "@/features/dashboard/prefetch-dashboard";
import type { LookOptions } from "@/features/shell/look-provider";
import { recallAppearance } from "@/lib/appearance";
import { openBooks, type Database } from "@/lib/database";
import { databaseInUse } from "@/lib/database-number";
import { preloadModule } from "@/lib/preload-module";
import { claimSoleUse, restartIfDatabaseLocked } from "@/lib/sole-use";
import { createStore, type Store } from "@/lib/store";
import { FONT_FILES } from "@/theme/typography";

export type Obstacle = "newer" | "unreadable" | "elsewhere";

export type StartupState =
  | { readonly status: "open"; readonly books: Database }
  | { readonly status: Obstacle };

type StartupStores = {
  /** Null while the database opens. */
  readonly stateStore: Store<StartupState | null>;
  /** Null at first, then the saved appearance, then the database's settings. */
  readonly lookStore: Store<LookOptions | null>;
};

const getLookOptions = (settings: Settings): LookOptions => ({
  language: settings.language,
  theme: settings.theme,
  currency: { symbol: settings.currencySymbol, decimals: settings.currencyDecimals },
});

// The system's font stands in for one that fails to load.
const loadFonts = (): Promise<void> => loadAsync(FONT_FILES).catch(() => {});

/** Opens the database once, outside React, so that a screen's crash never opens it twice. */
function startApp(): StartupStores {
  const stateStore = createStore<StartupState | null>(null);
  const lookStore = createStore<LookOptions | null>(null);

  async function applySavedAppearance(): Promise<void> {
    const appearance = await recallAppearance();
    if (lookStore.get() === null) lookStore.set(appearance);
  }

  async function showObstacle(status: Obstacle): Promise<void> {
    await Promise.all([applySavedAppearance(), loadFonts()]);
    if (stateStore.get()?.status !== "open") stateStore.set({ status });
  }

  async function openApp(): Promise<void> {
    await claimSoleUse(() => void showObstacle("elsewhere"));
    const opening = openBooks(await databaseInUse());
    // SQLite starts on another thread. Meanwhile, load the tables and mount the providers.
    void preloadModule(() => dashboardFigures)
      .then(applySavedAppearance)
      .then(loadFonts);
    const opened = await opening;
    if (opened.status !== "open") return showObstacle(opened.status);

    await Promise.all([prefetchDashboard(opened.books), loadFonts()]);
    const { settings } = opened.books;
    const applySettings = (): void => lookStore.set(getLookOptions(settings.get()));
    settings.subscribe(applySettings);
    applySettings();
    stateStore.set(opened);
    void opened.books.runAction(sweepLeftovers);
  }

  openApp().catch((error: unknown) => {
    if (!restartIfDatabaseLocked(error)) void showObstacle("unreadable");
  });
  return { stateStore, lookStore };
}

export const startup: StartupStores = startApp();

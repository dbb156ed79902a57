import { reloadAppAsync } from "expo";

/** Starts the app afresh, at its first screen. */
export const restartApp = (): Promise<void> => reloadAppAsync();

import { getCauseChain } from "@panetally/contracts/error-causes";

import type * as Phone from "./sole-use";

// A reloaded page waits a moment for the old one's lock, which is not worth a message.
const NOTICE_DELAY_MS = 1000;
const RELOAD_DELAY_MS = 500;

export const claimSoleUse: typeof Phone.claimSoleUse = (onWaiting) =>
  new Promise((claimed, failed) => {
    const notice = setTimeout(onWaiting, NOTICE_DELAY_MS);
    navigator.locks
      .request("panetally-database", () => {
        clearTimeout(notice);
        void navigator.storage.persist();
        claimed();
        // Held until the tab closes.
        return new Promise(() => {});
      })
      .catch(failed);
  });

// An unloaded page releases its lock at once, but its SQLite worker, if busy, keeps the files open
// a little longer. expo-sqlite cannot repeat a failed initialization, so retrying takes a reload.
export const restartIfDatabaseLocked: typeof Phone.restartIfDatabaseLocked = (openError) => {
  const isLocked = getCauseChain(openError).join().includes("NoModificationAllowedError");
  if (isLocked) setTimeout(() => location.reload(), RELOAD_DELAY_MS);
  return isLocked;
};

import type * as Phone from "./sole-use";

// A reloaded page waits a moment for the old one's lock, which is not worth a message.
const PATIENCE_MS = 1000;

export const claimSoleUse: typeof Phone.claimSoleUse = (onWaiting) =>
  new Promise((claimed, failed) => {
    const notice = setTimeout(onWaiting, PATIENCE_MS);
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

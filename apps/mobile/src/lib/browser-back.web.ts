import type * as Phone from "./browser-back";

/** The router follows the browser's Back button without asking the screen that it removes. */
export const holdBrowserBack: typeof Phone.holdBrowserBack = (ask) => {
  const held = new AbortController();
  const release = (): void => held.abort();
  const formEntryKey = window.navigation?.currentEntry?.key;
  function hold(event: NavigateEvent): void {
    if (event.navigationType !== "traverse" || !event.cancelable) return;
    // A notification can open another screen on top of the form.
    if (window.navigation.currentEntry?.key !== formEntryKey) return;
    event.preventDefault();
    const { key } = event.destination;
    ask(() => {
      release();
      window.navigation.traverseTo(key);
    });
  }
  window.navigation?.addEventListener("navigate", hold, { signal: held.signal });
  // Before a reload or a closed tab, the browser asks in its own words.
  window.addEventListener("beforeunload", (event) => event.preventDefault(), {
    signal: held.signal,
  });
  return release;
};

import type * as Phone from "./browser-back";

/** The router follows the browser's Back button without asking the screen that it removes. */
export const holdBrowserBack: typeof Phone.holdBrowserBack = (ask) => {
  const release = (): void => window.navigation?.removeEventListener("navigate", hold);
  function hold(event: NavigateEvent): void {
    if (event.navigationType !== "traverse" || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    ask(() => {
      release();
      window.navigation.traverseTo(key);
    });
  }
  window.navigation?.addEventListener("navigate", hold);
  return release;
};

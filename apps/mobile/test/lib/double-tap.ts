import type { Locator } from "playwright-core";

import type { App } from "./app";

const TAP_INTERVAL_SECONDS = 0.15;

/**
 * Taps the center of `element` twice, and lets the page re-render between the taps. The events carry
 * explicit timestamps, so the interval does not depend on machine load.
 */
export async function doubleTapElement(app: App, element: Locator) {
  const center = await app.prepareTap(element);
  const devTools = await app.context.newCDPSession(app.page);
  const firstTimestamp = Date.now() / 1000;
  for (const timestamp of [firstTimestamp, firstTimestamp + TAP_INTERVAL_SECONDS]) {
    const event = { ...center, timestamp, button: "left", clickCount: 1 } as const;
    await devTools.send("Input.dispatchMouseEvent", { type: "mousePressed", ...event });
    await devTools.send("Input.dispatchMouseEvent", { type: "mouseReleased", ...event });
    await app.settle();
  }
}

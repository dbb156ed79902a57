import type { Locator } from "playwright-core";

import type { App } from "./app";

const TAP_INTERVAL_SECONDS = 0.15;

/**
 * Taps the center of `element` twice, and lets the page re-render between the taps. The events carry
 * explicit timestamps, so the interval does not depend on machine load.
 */
export async function doubleTapElement(app: App, element: Locator) {
  await app.waitForIdle();
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await app.context.newCDPSession(app.page);
  const firstTimestamp = Date.now() / 1000;
  const taps = [
    { clickCount: 1, timestamp: firstTimestamp },
    { clickCount: 2, timestamp: firstTimestamp + TAP_INTERVAL_SECONDS },
  ];
  for (const tap of taps) {
    const event = { ...center, ...tap, button: "left" } as const;
    await devTools.send("Input.dispatchMouseEvent", { type: "mousePressed", ...event });
    await devTools.send("Input.dispatchMouseEvent", { type: "mouseReleased", ...event });
    await app.waitForIdle();
  }
}

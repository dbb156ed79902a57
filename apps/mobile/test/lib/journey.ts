/**
 * A test that drives the browser build (`npm run build`) from a fresh install:
 *
 *   journey("keeps a client", { locale: "fr-FR" }, async ({ app }) => {
 *     await app.open("/clients");
 *     await app.tap("add");
 *     await app.fill("field-name", "Élodie");
 *     await app.tap("save");
 *     await app.sees("Élodie");
 *   });
 *
 * The options (`Device`, and `timeout`) may be left out. `tap`, `fill` and `pick` take whole test
 * ids and act on the last match, as a sheet lies over its screen; `tap("row", "Élodie")` narrows by
 * text. `expectText` wants an element's whole text, and `sees` any part. All of them wait. Call
 * `waitForIdle` before an assertion that the previous state of the screen would also pass. A toast
 * stays at least until the next tap, or until `waitForToastToClose`.
 *
 * Records that a journey only needs to exist come from `seed.ts`, before the first `open`.
 *
 * A console error, an uncaught error or a request to another server fails the journey. Screenshots,
 * and one of each failure, go to `.cache/screenshots`. `PANETALLY_URL` names a running app to test.
 */
import { expect, inject, test } from "vitest";

import { launchJourneyChromium } from "../../../../test/lib/chromium";
import { App, type Device } from "./app";
import { deferLongTimers } from "./long-timers";

type Options = Device & { readonly timeout?: number; readonly concurrent?: boolean };
type Steps = (context: { readonly app: App }) => Promise<void>;

// oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
const browserTest = test.extend("browser", { scope: "worker" }, async ({}, { onCleanup }) => {
  const browser = await launchJourneyChromium();
  onCleanup(() => browser.close());
  return browser;
});

export function journey(name: string, ...rest: [Steps] | [Options, Steps]) {
  const [options, steps]: [Options, Steps] = rest.length === 1 ? [{}, ...rest] : rest;
  browserTest(
    name,
    { timeout: options.timeout, concurrent: options.concurrent },
    async ({ browser, onTestFinished }) => {
      const app = await App.install(browser, inject("address"), options);
      onTestFinished(async ({ task }) => {
        if (task.result?.state === "fail") {
          const picture = await app.screenshot(`failed/${name}`).catch(String);
          console.error([`At ${app.page.url()}: ${picture}`, ...app.problems].join("\n"));
        }
        await app.context.close();
      });
      // In this order, so that the tracker's own timeout is not deferred.
      await app.enableIdleTracking();
      await app.context.addInitScript(deferLongTimers);
      await steps({ app });
      expect(app.problems).toEqual([]);
    },
  );
}

import { execFileSync } from "node:child_process";
import { join } from "node:path";

import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { localDay } from "@panetally/contracts/days";

import { App, type Device } from "../../apps/mobile/test/lib/app";
import { restoreBackup, sampleZip } from "../../apps/mobile/test/lib/backup";
import { serveBuild } from "../../bin/server.js";
import { launchChromium } from "../../test/lib/chromium";

/** A fresh install with the business restored into it, at its Dashboard. */
export type Install = (business: BusinessRecords, device?: Device) => Promise<App>;

/** Makes the browser build, and serves it to Chromium for as long as the work takes. */
export const inBrowser = async (work: (install: Install) => Promise<void>): Promise<void> => {
  execFileSync(process.execPath, [join(import.meta.dirname, "../../scripts/build.js")], {
    stdio: "pipe",
  });
  const server = await serveBuild(0);
  const browser = await launchChromium();
  try {
    await work(async (business, device) => {
      const app = await App.install(browser, server.address, device);
      await restoreBackup(app, await sampleZip(business, localDay(new Date())));
      return app;
    });
  } finally {
    await browser.close();
    server.close();
  }
};

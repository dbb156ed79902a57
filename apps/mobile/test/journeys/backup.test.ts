import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "vitest";

import type { App } from "../lib/app";
import { chooseBackup, restoreBackup, restoreSample } from "../lib/backup";
import { journey } from "../lib/journey";

const SMALL_BUSINESS = join(
  import.meta.dirname,
  "../../../../packages/services/test/cases/small-business.zip",
);
const DEVICE = { clock: "2026-12-15T15:00:00Z", viewport: { width: 320, height: 640 } };

async function backUp(app: App, button = "action-backup") {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap(button)]);
  await app.expectText("toast", "Backup made");
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

async function expectSmallBusiness(app: App) {
  await app.expectText("figure-revenueThisMonth", "$4,081.11");
  await app.expectText("figure-owed", "$6,259.24");
  await app.expectText("figure-completed", "35");
  await app.expectText("figure-lowStockCount", "2");
}

journey("a first run restores a backup, and backs it up again", DEVICE, async ({ app }) => {
  await app.open();
  await app.id("action-restore").waitFor();
  await restoreBackup(app, SMALL_BUSINESS);
  await expectSmallBusiness(app);
  await app.open("/more/settings");
  const { name, bytes } = await backUp(app);
  expect(name).toBe("panetally-2026-12-15.zip");
  await restoreSample(app, { jobs: 100, years: 1, today: "2026-12-15" });
  await restoreBackup(app, bytes);
  await expectSmallBusiness(app);
  await app.open("/more/settings");
  await chooseBackup(app, bytes.subarray(0, 9000));
  await app.expectText("error", /its end is missing/);
});

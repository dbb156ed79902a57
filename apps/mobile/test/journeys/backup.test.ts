import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "vitest";

import { sampleBusiness } from "../../../../dev/sample/business";
import type { App } from "../lib/app";
import {
  chooseBackup,
  downloadFile,
  expectSmallBusiness,
  pauseInvoiceInsert,
  restoreBackup,
  sampleZip,
  SMALL_BUSINESS,
  SMALL_BUSINESS_DAY,
} from "../lib/backup";
import { journey } from "../lib/journey";
import { addClient, addClientAndJob, addInvoice, markPaid } from "../lib/steps";
import { clearAppData } from "../lib/storage";

const PICTURE = join(import.meta.dirname, "../../assets/icon.png");

async function backUp(app: App, button: string) {
  const file = await downloadFile(app, button);
  await app.expectText("toast", "Backup made");
  return file;
}

journey(
  "records and photos return after app data is cleared",
  SMALL_BUSINESS_DAY,
  async ({ app }) => {
    const notes = 'Gate code 12\n"ring twice" 🪟';
    const job = await addClientAndJob(app, "Kitchen window", { notes });
    await app.tap("action-addPhoto");
    const [gallery] = await Promise.all([
      app.page.waitForEvent("filechooser"),
      app.tap("option-gallery"),
    ]);
    await gallery.setFiles(PICTURE);
    await app.id("photo").waitFor();
    await addInvoice(app, "250");
    await markPaid(app);

    await app.navigate("/more/settings");
    await app.sees("No backup yet");
    const { name, bytes } = await backUp(app, "action-backup");
    expect(name).toBe("panetally-2026-12-15.zip");
    await app.sees("Last backup: Dec 15, 2026");
    await app.screenshot("backup/made");

    await clearAppData(app);
    await app.open();
    await app.expectText("figure-revenueThisMonth", "$0.00");
    await app.screenshot("backup/first-run");
    await restoreBackup(app, bytes);
    await app.expectText("figure-revenueThisMonth", "$250.00");
    await app.restart(job);
    for (const text of ["Ana Test", "INV-0001", notes]) await app.sees(text);
    const photo = app.id("photo").locator("img").first();
    await photo.scrollIntoViewIfNeeded();
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBe(1024);
  },
);

journey("a corrupted file is refused and the data stays", SMALL_BUSINESS_DAY, async ({ app }) => {
  await restoreBackup(app, SMALL_BUSINESS);
  await app.navigate("/more/settings");
  const zip = readFileSync(SMALL_BUSINESS);
  await chooseBackup(app, Buffer.from("Dear client"));
  await app.expectText("error", /not a ZIP file/);
  await chooseBackup(app, zip.subarray(0, 9000));
  await app.expectText("error", /its end is missing/);
  await chooseBackup(app, Buffer.from(zip.with(20_000, zip[20_000]! ^ 1)));
  await app.expectText("error", /records in this backup are damaged/);
  await app.screenshot("backup/refused");
  await app.restart();
  await expectSmallBusiness(app);
});

journey(
  "a restore can be declined, or cancelled halfway",
  { ...SMALL_BUSINESS_DAY, colorScheme: "dark" },
  async ({ app }) => {
    const today = "2026-12-01";
    const zip = await sampleZip(sampleBusiness({ jobs: 1000, years: 1, today }), today);
    await restoreBackup(app, SMALL_BUSINESS);
    await app.navigate("/more/settings");
    await chooseBackup(app, zip);
    await app.sees("Made on Dec 1, 2026");
    await app.expectText("onDevice-job", "40");
    await app.expectText("inBackup-job", "1,000");
    await app.screenshot("backup/confirmation");
    await app.tap("cancel");

    const pausedInsert = await app.page.evaluateHandle(pauseInvoiceInsert);
    await chooseBackup(app, zip);
    const bar = app.page.getByRole("progressbar", { name: "Checking the backup" });
    await pausedInsert.evaluate(({ paused }) => paused);
    await expect
      .poll(async () => Number(await bar.getAttribute("aria-valuenow")))
      .toBeGreaterThan(40);
    // `tap` would wait for the paused request.
    await app.id("cancel").click();
    await pausedInsert.evaluate(({ resume }) => resume());
    await bar.waitFor({ state: "detached" });
    await app.restart();
    await expectSmallBusiness(app);
  },
);

journey(
  "the Dashboard reminds after 14 days without a backup",
  SMALL_BUSINESS_DAY,
  async ({ app }) => {
    const countRemindersOn = async (day: string) => {
      await app.context.clock.setSystemTime(`${day}T08:00:00Z`);
      await app.restart();
      await app.sees("Nothing on today");
      await app.waitForIdle();
      return app.id("backup-reminder").count();
    };
    await addClient(app, "Ana Test");
    expect(await countRemindersOn("2026-12-28")).toBe(0);
    expect(await countRemindersOn("2026-12-29")).toBe(1);
    await app.sees("since Dec 15, 2026");
    await app.screenshot("backup/reminder");
    await backUp(app, "backup-reminder");
    await app.doesNotSee("not backed up");
  },
);

import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { BusinessRecords } from "@panetally/contracts/backup/format";

import { writeSampleBackup } from "../../../../dev/sample/write-backup";
import type { App } from "./app";

const LONG_WORK_MS = 240_000;

/** Taps `buttonId`, and picks a file by its path, or files by their bytes. */
export async function chooseBackup(
  app: App,
  files: string | Buffer | Buffer[],
  buttonId = "action-restore",
) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(buttonId)]);
  await chooser.setFiles(
    typeof files === "string"
      ? files
      : [files].flat().map((buffer) => ({ name: "copy", mimeType: "text/plain", buffer })),
  );
}

/** Taps `buttonId`, and returns the file that the browser then downloads. */
export async function downloadFile(app: App, buttonId: string) {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap(buttonId)]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Confirms a dialog that replaces the database, and ends on the Dashboard. */
export async function confirmRestore(app: App) {
  await app.id("confirm").waitFor({ timeout: LONG_WORK_MS });
  await Promise.all([app.page.waitForEvent("load", { timeout: LONG_WORK_MS }), app.tap("confirm")]);
  await app.id("figure-owed").waitFor();
}

/** Restores from a screen that offers it, or else from Settings. It ends on the Dashboard. */
export async function restoreBackup(app: App, file: string | Buffer) {
  if ((await app.id("action-restore").count()) === 0) await app.open("/more/settings");
  await chooseBackup(app, file);
  await confirmRestore(app);
}

export async function sampleZip(business: BusinessRecords, today: string) {
  const folder = mkdtempSync(join(tmpdir(), "panetally-"));
  try {
    await writeSampleBackup(business, join(folder, "sample.zip"), new Date(today));
    return readFileSync(join(folder, "sample.zip"));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const SMALL_BUSINESS = join(
  import.meta.dirname,
  "../../../../packages/services/test/cases/small-business.zip",
);

/** A small phone on the day that the small business's figures are for. */
export const SMALL_BUSINESS_DAY = {
  clock: "2026-12-15T15:00:00Z",
  viewport: { width: 320, height: 640 },
};

export async function expectSmallBusiness(app: App) {
  await app.expectText("figure-revenueThisMonth", "$4,081.11");
  await app.expectText("figure-owed", "$6,259.24");
  await app.expectText("figure-completed", "35");
  await app.expectText("figure-overdueCount", "1");
  await app.expectText("figure-lowStockCount", "2");
}

/** Runs in the page. A restore reaches this request after it has staged most records. */
export function pauseInvoiceInsert() {
  let pause!: () => void;
  let resume!: () => void;
  const paused = new Promise<void>((resolve) => (pause = resolve));
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = async function (request) {
    if (request.data.source?.startsWith('insert into "invoices"')) {
      pause();
      await resumed;
    }
    postMessage.call(this, request);
  };
  return { paused, resume };
}

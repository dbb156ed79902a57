import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { BusinessRecords } from "@panetally/contracts/backup/format";

import { writeSampleBackup } from "../../../../dev/sample/write-backup";
import type { App } from "./app";

const LONG_WORK_MS = 240_000;

/** Picks a file, by its path or its bytes, on a screen that offers a restore. */
export async function chooseBackup(app: App, file: string | Buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("action-restore"),
  ]);
  await chooser.setFiles(
    typeof file === "string" ? file : { name: "copy", mimeType: "text/plain", buffer: file },
  );
}

/** Restores from a screen that offers it, or else from Settings. It ends on the Dashboard. */
export async function restoreBackup(app: App, file: string | Buffer) {
  if ((await app.id("action-restore").count()) === 0) await app.open("/more/settings");
  await chooseBackup(app, file);
  await app.id("confirm").waitFor({ timeout: LONG_WORK_MS });
  await Promise.all([app.page.waitForEvent("load", { timeout: LONG_WORK_MS }), app.tap("confirm")]);
  await app.id("figure-owed").waitFor();
}

export async function sampleBackup(size: SampleSize) {
  const business = sampleBusiness(size);
  const folder = mkdtempSync(join(tmpdir(), "panetally-"));
  const path = join(folder, "sample.zip");
  await writeSampleBackup(business, path, new Date(size.today));
  const zip = readFileSync(path);
  rmSync(folder, { recursive: true });
  return { business, zip };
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

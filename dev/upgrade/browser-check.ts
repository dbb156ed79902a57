import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { DATA_ENTRY } from "@panetally/contracts/backup/format";
import type { Page } from "playwright-core";

import { serveBuild } from "../../bin/server.js";
import { unzip } from "../../packages/services/test/lib/zip";
import { launchChromiumProfile } from "../../test/lib/chromium";
import { buildBaseline } from "../bench/baseline-build";
import { buildCheckout } from "../lib/browser";
import { openDiskDatabase } from "../lib/disk-database";
import type { Release1Business } from "./release-1";

const TIMEOUT_MS = 600_000;
const FIGURE_NAMES = [
  "revenueThisMonth",
  "owed",
  "pending",
  "inProgress",
  "completed",
  "cancelled",
];
const KILL_PERCENTS = [10, 30, 50, 70, 90];

// These follow the device's region, or the moment of the backup.
const DEVICE_FIELDS = ["settings", "letterheads", "exportedAt"];

/** Starts a browser on the profile, and closes it when `work` ends, whatever the page is doing. */
async function runOnProfile<Result>(
  profileDirectory: string,
  address: string,
  work: (page: Page) => Promise<Result>,
): Promise<Result> {
  const context = await launchChromiumProfile(profileDirectory, {
    baseURL: address,
    viewport: { width: 390, height: 844 },
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  try {
    const page = await context.newPage();
    await page.goto("/");
    return await work(page);
  } finally {
    await context.close();
  }
}

const readFigureTexts = (page: Page): Promise<Array<string | null>> =>
  Promise.all(FIGURE_NAMES.map((name) => page.getByTestId(`figure-${name}`).textContent()));

async function restoreBackup(page: Page, backupPath: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByTestId("action-restore").click(),
  ]);
  await chooser.setFiles(backupPath);
  await Promise.all([page.waitForEvent("load"), page.getByTestId("confirm").click()]);
}

async function waitForProgress(page: Page, percent: number): Promise<void> {
  await page.waitForFunction(
    (minimum) => Number(document.querySelector("[role=progressbar]")?.ariaValueNow) >= minimum,
    percent,
  );
}

async function downloadBackup(page: Page): Promise<Buffer> {
  await page.goto("/more/settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByTestId("action-backup").click(),
  ]);
  return readFileSync(await download.path());
}

/** Each photo's bytes, and each list of records. */
const readBackupContents = (zip: Buffer): unknown =>
  unzip(zip).map(({ name, content }) =>
    name === DATA_ENTRY
      ? Object.entries(JSON.parse(String(content))).filter(([key]) => !DEVICE_FIELDS.includes(key))
      : content,
  );

/** Fills a profile with release 1, and opens it with this build at the same address. It must end with the records of `upgradedDirectory`. */
export async function checkBrowserUpgrade(
  business: Release1Business,
  upgradedDirectory: string,
  temporaryDirectory: string,
): Promise<void> {
  buildCheckout(join(import.meta.dirname, "../.."));
  const profileDirectory = join(temporaryDirectory, "profile");
  const oldServer = await serveBuild(0, buildBaseline(temporaryDirectory));
  const { address } = oldServer;
  const expectedTexts = await runOnProfile(profileDirectory, address, async (page) => {
    await restoreBackup(page, business.backupPath);
    return readFigureTexts(page);
  }).finally(oldServer.close);

  const server = await serveBuild(Number(new URL(address).port));
  try {
    for (const percent of KILL_PERCENTS)
      await runOnProfile(profileDirectory, address, (page) => waitForProgress(page, percent));
    const backup = await runOnProfile(profileDirectory, address, async (page) => {
      assert.deepEqual(await readFigureTexts(page), expectedTexts);
      return downloadBackup(page);
    });

    const expectedPath = join(temporaryDirectory, "upgraded.zip");
    const { backUp, database } = await openDiskDatabase(upgradedDirectory);
    await backUp(expectedPath);
    database.close();
    assert.deepEqual(readBackupContents(backup), readBackupContents(readFileSync(expectedPath)));
  } finally {
    server.close();
  }
  console.log(
    `In a browser that was closed at ${KILL_PERCENTS.join(", ")}%: the same records, photos and figures`,
  );
}

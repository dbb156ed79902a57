import { expect } from "vitest";

import type { App } from "../app";
import {
  chooseBackup,
  confirmRestore,
  pauseInvoiceInsert,
  sampleZip,
  SMALL_BUSINESS,
} from "../backup";
import { breakFormatter, BROKEN, takeOtherProblems } from "../crashes";
import { seedRecords } from "../seed";
import { firstDatabase, NEWER_DATABASE_VERSION, setDatabaseVersion } from "../storage";
import { TODAY, type Books } from "./large-books";
import type { Tour } from "./tour";

const ZEROED_SECTOR = Array<number>(4096).fill(0);

/** Returns the file offset of the `clients` table. */
export const installEmptyDatabase = (app: App) =>
  seedRecords(
    app,
    async (_, sqlite) =>
      sqlite.prepare("SELECT pgoffset FROM dbstat WHERE name = 'clients'").pluck().get() as number,
  );

export async function inspectDamagedDatabase({ app, see }: Tour, tableOffset: number) {
  await app.navigate("/clients/new");
  await app.fill("field-name", "Ana");
  await app.tap("save");
  await app.id("action-addJob").waitFor();
  await see("client-without-jobs");
  await firstDatabase(app, { at: tableOffset, bytes: ZEROED_SECTOR });
  await app.open("/clients");
  await app.id("confirm").waitFor();
  await see("damage-prompt");
  await see("damaged-recovery", "confirm");
  await app.tap("action-backup");
  await app.id("confirm").waitFor();
  await see("salvage");
  await app.tap("cancel");
}

/** Runs in the page. An upgrade begins with this check, so it stops before it has written anything. */
function blockIntegrityCheck() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    if (!request.data.source?.startsWith("PRAGMA integrity_check")) postMessage.call(this, request);
  };
}

/** Leaves the database marked as a newer version's. */
export async function inspectBlockedStartup({ app, see }: Tour) {
  await setDatabaseVersion(app, 1);
  const initScript = await app.page.addInitScript(blockIntegrityCheck);
  await app.open();
  await app.page.getByRole("progressbar").waitFor();
  await see("upgrade");
  await initScript.dispose();

  await setDatabaseVersion(app, NEWER_DATABASE_VERSION);
  const otherPage = await app.context.newPage();
  await otherPage.goto("/");
  const newerVersionText = await otherPage.getByTestId("error").textContent();
  await app.open();
  await see("other-tab");
  expect(await app.id("error").textContent()).not.toBe(newerVersionText);
  await otherPage.close();
  await app.expectText("error", newerVersionText!);
  await see("newer-version");
}

/** Ends on the Dashboard, with `business` restored. */
export async function inspectStartupFailure({ app, see, inspect }: Tour, { business }: Books) {
  await firstDatabase(app, { at: 0, bytes: ZEROED_SECTOR });
  await app.open();
  await app.id("action-restore").waitFor();
  await see("startup-failure");

  const pausedInsert = await app.page.evaluateHandle(pauseInvoiceInsert);
  await chooseBackup(app, await sampleZip(business, TODAY));
  await pausedInsert.evaluate(({ paused }) => paused);
  await app.page.getByRole("progressbar").waitFor();
  await inspect("progress");
  await pausedInsert.evaluate(({ resume }) => resume());
  await app.id("confirm").waitFor();
  await see("rescue-confirmation");
  await confirmRestore(app);
}

export async function inspectBackups({ app, see, inspectOverlay }: Tour) {
  await app.navigate("/more/settings");
  await inspectOverlay("start-again", "action-startAgain");
  await inspectOverlay("undo-restore", "action-undoRestore");
  await inspectOverlay("free-space", "action-freeSpace");

  await chooseBackup(app, Buffer.from("Not a ZIP file"));
  await app.id("error").waitFor();
  await see("restore-refused");
  await chooseBackup(app, SMALL_BUSINESS);
  await app.id("confirm").waitFor();
  await see("restore-confirmation");
  await app.tap("cancel");

  // This fits the compressed records, and not the photos.
  await app.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 300_000, usage: 0 });
  });
  await app.tap("action-backup");
  await app.id("confirm").waitFor();
  await see("backup-without-photos");
  await app.tap("cancel");
  await app.page.evaluate(() => Reflect.deleteProperty(navigator.storage, "estimate"));
}

/** No screen can format a number afterwards, so this comes last. */
export async function inspectCrash({ app, see }: Tour) {
  await app.navigate("/more/settings");
  await app.tap("open-currency");
  await app.page.evaluate(breakFormatter, ["NumberFormat", BROKEN] as const);
  await app.fill("field-currencySymbol", "€");
  await app.id("error").waitFor();
  await see("crash");
  expect(takeOtherProblems(app)).toEqual([]);
}

import { expect } from "vitest";

import {
  chooseBackup,
  expectSmallBusiness,
  restoreBackup,
  SMALL_BUSINESS,
  SMALL_BUSINESS_DAY,
} from "../lib/backup";
import { journey } from "../lib/journey";
import { startOnJob } from "../lib/seeded-starts";
import { addClient } from "../lib/steps";
import {
  firstDatabase,
  lockDatabaseFiles,
  NEWER_DATABASE_VERSION,
  setDatabaseVersion,
} from "../lib/storage";

const UNREADABLE = "Your records could not be opened";

const noise = (length: number) => Array<number>(length).fill(0x5a);

journey(
  "an unreadable database is kept, and a restore takes its place",
  SMALL_BUSINESS_DAY,
  async ({ app }) => {
    await addClient(app, "Ana Test");
    const damaged = await firstDatabase(app, { at: 0, bytes: noise(200) });
    await app.open();
    await app.sees(UNREADABLE);
    await app.screenshot("startup/unreadable");

    await chooseBackup(app, SMALL_BUSINESS);
    await app.sees("are kept on this device");
    await app.screenshot("startup/rescue");
    await app.tap("cancel");
    await app.restart();
    await app.sees(UNREADABLE);

    await restoreBackup(app, SMALL_BUSINESS);
    await app.restart();
    await expectSmallBusiness(app);
    expect(await firstDatabase(app)).toBe(damaged);
  },
);

journey(
  "a database that opens but is damaged is also kept by a restore",
  SMALL_BUSINESS_DAY,
  async ({ app }) => {
    const freePagesAt = 32;
    await addClient(app, "Ana Test");
    const damaged = await firstDatabase(app, { at: freePagesAt, bytes: noise(8) });
    await app.open();
    await app.tap("confirm", "Recover");
    await app.id("action-restore").waitFor();
    await restoreBackup(app, SMALL_BUSINESS);
    await expectSmallBusiness(app);
    expect(await firstDatabase(app)).toBe(damaged);
  },
);

journey("an emptied database is not taken for a first run", async ({ app }) => {
  await addClient(app, "Ana Test");
  await firstDatabase(app, "empty");
  await app.open();
  await app.sees(UNREADABLE);
  await app.restart();
  await app.sees(UNREADABLE);
});

journey("a newer version's database is left alone", SMALL_BUSINESS_DAY, async ({ app }) => {
  await addClient(app, "Ana Test");
  const newer = await setDatabaseVersion(app, NEWER_DATABASE_VERSION);
  await app.open();
  await app.sees("Update Panetally");
  await app.screenshot("startup/newer");
  expect(await app.id("action-restore").count()).toBe(0);
  expect(await firstDatabase(app)).toBe(newer);
});

journey("a second tab waits until the first is closed", SMALL_BUSINESS_DAY, async ({ app }) => {
  await addClient(app, "Ana Test");
  const first = app.page;
  app.page = await app.context.newPage();
  await app.open("/clients");
  await app.sees("open in another tab");
  await app.screenshot("startup/elsewhere");
  await first.close();
  await app.sees("Ana Test");
});

journey("start-up waits for database files that the previous page still holds", async ({ app }) => {
  const jobPath = await startOnJob(app);
  const unlockFiles = await lockDatabaseFiles(app);
  app.page = await app.context.newPage();
  await app.page.goto(jobPath, { waitUntil: "commit" });
  await app.page.waitForRequest((request) => request.isNavigationRequest());

  await unlockFiles();

  await app.sees("Kitchen window");
});

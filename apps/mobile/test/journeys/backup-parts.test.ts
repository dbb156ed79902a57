import { expect } from "vitest";

import { backUp, startDeviceWithPhotos } from "../../../../packages/services/test/lib/backups";
import { chooseBackup, confirmRestore, downloadFile, SMALL_BUSINESS_DAY } from "../lib/backup";
import { journey } from "../lib/journey";

const { parts } = await backUp(await startDeviceWithPhotos(6, 20_000), { maxPartBytes: 50_000 });
const [first, second, third] = parts.map((part) => Buffer.from(part)) as [Buffer, Buffer, Buffer];

journey("a part that was not picked is added later", SMALL_BUSINESS_DAY, async ({ app }) => {
  await app.open();
  await chooseBackup(app, [third, first]);
  await app.sees("still to add: part 2");
  await confirmRestore(app);
  await app.id("action-addParts").waitFor();
  await app.screenshot("backup/pending-parts");

  await chooseBackup(app, second, "action-addParts");
  await app.expectText("toast", "2 photos added");
  await app.doesNotSee("still to add");
});

journey("a backup names the job whose photos are missing", SMALL_BUSINESS_DAY, async ({ app }) => {
  await app.open();
  await chooseBackup(app, first);
  await confirmRestore(app);
  await app.navigate("/more/settings");
  await downloadFile(app, "action-backup");
  await app.expectText("missing-photos", /4 photos are missing.*Jobs: Kitchen window/);
  await app.screenshot("backup/missing-photos");
});

journey("a nearly full device offers records only", SMALL_BUSINESS_DAY, async ({ app }) => {
  await app.open();
  await chooseBackup(app, [first, second, third]);
  await confirmRestore(app);
  await app.navigate("/more/settings");
  await app.page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 50_000, usage: 0 });
  });
  await app.tap("action-backup");
  await app.sees("Not enough space for the photos");
  expect((await downloadFile(app, "confirm")).name).toBe("panetally-2026-12-15-records.zip");
});

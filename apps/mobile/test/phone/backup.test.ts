import { cachedIn } from "./lib/native/files";
import { phoneTest } from "./lib/phone-test";
import { isAndroid } from "./lib/platform";
import { noLayerIsOpen, openSettings, restore, SMALL_BUSINESS } from "./lib/steps";

phoneTest("a picked backup is restored, and the app's own restores too", async (app, device) => {
  await app.launch();
  await restore(app, device, SMALL_BUSINESS);
  // Android's picker gives the user's own file, and that of iOS a copy.
  expect(cachedIn("Picked")).toHaveLength(isAndroid ? 1 : 0);

  await openSettings(app);
  await app.tap("action-backup");
  await app.tap("cancel", "Not yet");
  await noLayerIsOpen(app);
  await app.sees(/Last backup: Dec 1[56], 2026/);
  await app.tap("action-backup");
  await app.tap("confirm", "Yes, saved");
  await app.id("toast", "Backup made");
  const backup = device.files.shared[0]!;
  expect(backup.name).toMatch(/^panetally-[\d-]+\.zip$/);
  expect(backup.mimeType).toBe("application/zip");
  await restore(app, device, backup.bytes);
});

phoneTest(
  "a cancelled pick says nothing, and a wrong file says why",
  async (app, { files, system }) => {
    await app.launch();
    await app.tap("action-restore");
    await noLayerIsOpen(app);
    expect(files.pick).toHaveBeenCalledTimes(1);
    expect(app.views(({ props }) => props.testID === "error").length).toBe(0);

    files.willPick("Measure twice.");
    await app.tap("action-restore");
    await app.id("error", /ZIP/);

    // Android copies nothing from a provider that streams its file.
    files.willPick("");
    await app.tap("action-restore");
    await app.id("error", /Save a copy on this device/);
    expect(system.reload).not.toHaveBeenCalled();
  },
);

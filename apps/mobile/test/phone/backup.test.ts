import { eventually } from "./lib/app";
import { cachedIn } from "./lib/native/files";
import { phoneTest } from "./lib/phone-test";
import { isAndroid } from "./lib/platform";
import { noLayerIsOpen, openSettings, restore, SMALL_BUSINESS } from "./lib/steps";

phoneTest(
  "a backup streamed with size 0 is restored, and the app's own restores too",
  async (app, device) => {
    await app.launch();
    await restore(app, device, SMALL_BUSINESS);
    // The app copies the file to the cache on Android, and the picker does on iOS.
    expect(cachedIn(isAndroid ? "" : "Picked")).toEqual([]);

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
  },
);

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

    files.willPick("");
    await app.tap("action-restore");
    await app.id("error", /This file is empty/);
    expect(system.reload).not.toHaveBeenCalled();
  },
);

phoneTest(
  "the screen stays on while a backup shows its progress",
  async (app, { files, system }) => {
    let finishSharing = () => {};
    files.share.mockImplementationOnce(() => new Promise((resolve) => (finishSharing = resolve)));
    await app.launch();
    await openSettings(app);
    system.keepAwake.mockClear();

    await app.tap("action-backupRecords");
    await eventually(() => expect(files.share).toHaveBeenCalled());
    await app.sees("100%");
    const [tag] = system.keepAwake.mock.lastCall;
    expect(system.allowSleep).not.toHaveBeenCalledWith(tag);

    finishSharing();
    await eventually(() => expect(system.allowSleep).toHaveBeenCalledWith(tag));
  },
);

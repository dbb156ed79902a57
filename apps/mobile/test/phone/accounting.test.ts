import { eventually } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import {
  addPhotos,
  expectEmptyPickerCache,
  expectGrid,
  SHOT,
  STORED_SHOT,
} from "./lib/photo-steps";
import { restore, SMALL_BUSINESS } from "./lib/steps";

phoneTest("an export goes to the share sheet as a workbook", async (app, device) => {
  await app.launch();
  await restore(app, device, SMALL_BUSINESS);
  await app.openTab("More");
  await app.tap("open-reports");
  await app.tap("action-export");
  await app.tap("option-xlsx");
  await eventually(() =>
    expect(device.files.shared).toMatchObject([
      { name: expect.stringMatching(/^export-.*\.xlsx$/) },
    ]),
  );
});

phoneTest(
  "a receipt's full-size copy is deleted once its expense is saved",
  async (app, device) => {
    await app.launch();
    await restore(app, device, SMALL_BUSINESS);
    await app.openTab("More");
    await app.tap("open-expenses");
    await app.tap("row");
    await app.tap("action-more");
    await addPhotos(app, device.photos, "camera", [SHOT]);
    await app.id("photo");
    await app.tap("save");
    await app.id("add");
    await expectEmptyPickerCache();
    await app.tap("row", "Receipt");
    await expectGrid(app, [STORED_SHOT]);
  },
);

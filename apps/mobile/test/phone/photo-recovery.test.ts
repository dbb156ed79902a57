import { eventually } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import {
  addPhotos,
  expectEmptyPickerCache,
  expectGrid,
  openPicker,
  SHOT,
  STORED_SHOT,
} from "./lib/photo-steps";
import { isAndroid } from "./lib/platform";
import { addClientAndJob } from "./lib/steps";

phoneTest("a gallery choice lost in a kill is reported, with its job", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await openPicker(app, photos, "gallery");
  await app.kill();
  photos.finishAfterProcessKill(SHOT);

  await app.launch();
  await app.sees("Photos were not saved");
  await app.tap("confirm", "Open job");
  await app.id("action-addPhoto");
});

phoneTest("an import that a kill interrupted resumes at launch", async (app, { photos }) => {
  const small = { width: 400, height: 300 };
  await app.launch();
  await addClientAndJob(app);
  photos.onRender.mockImplementation(async ({ width }) => {
    if (width === SHOT.width) await new Promise(() => {});
  });
  await addPhotos(app, photos, "gallery", [small, SHOT]);
  await eventually(() =>
    expect(photos.onRender).toHaveBeenCalledWith(expect.objectContaining(SHOT)),
  );
  await expectGrid(app, [small]);
  await app.kill();
  photos.onRender.mockReset();

  await app.launch();
  await app.id("toast", "1 photo added");
  await app.openTab("Jobs");
  await app.tap("row", "Kitchen window");
  await expectGrid(app, [STORED_SHOT, small]);
});

if (isAndroid) {
  phoneTest("a photo taken after a process kill reaches its job", async (app, { photos }) => {
    await app.launch();
    await addClientAndJob(app);
    await openPicker(app, photos, "camera");
    await app.kill();
    photos.finishAfterProcessKill(SHOT);

    await app.launch();
    await expectGrid(app, [STORED_SHOT]);
    await expectEmptyPickerCache();
    await app.back();
    await app.id("figure-owed");
  });

  for (const source of ["camera", "gallery"] as const) {
    phoneTest(`a ${source} photo outlives a destroyed activity`, async (app, { photos }) => {
      await app.launch();
      await addClientAndJob(app);
      await openPicker(app, photos, source);
      await app.kill();
      photos.finishAfterActivityDestroy(SHOT);

      await app.launch();
      await expectGrid(app, [STORED_SHOT]);
    });
  }
}

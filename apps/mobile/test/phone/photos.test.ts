import type { App } from "./lib/app";
import { cachedIn, cacheFile, fileAt } from "./lib/native/files";
import { phoneTest } from "./lib/phone-test";
import {
  addPhotos,
  expectEmptyPickerCache,
  expectGrid,
  SHOT,
  STORED_SHOT,
} from "./lib/photo-steps";
import { addClientAndJob, noLayerIsOpen } from "./lib/steps";

const SMALL = { width: 400, height: 300 };
const LANDSCAPE = { width: 1180, height: 820 };

function setWindowSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  require("react-native").Dimensions.set({ window: metrics, screen: metrics });
}

const countModals = (app: App) => app.views(({ type }) => type === "Modal").length;

phoneTest("photos are re-encoded, viewed, captioned and deleted", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "camera", [SHOT]);
  await expectGrid(app, [STORED_SHOT]);

  await addPhotos(app, photos, "gallery", ["Not a picture", SMALL]);
  await app.id("error", "1 file could not be read");
  await expectGrid(app, [SMALL, STORED_SHOT]);
  expect(photos.unreleased.size).toBe(0);
  expect(cachedIn("ImageManipulator")).toEqual([]);

  await app.tap("photo");
  await app.tap("action-edit");
  await app.fill({ caption: "Before" });
  expect(countModals(app)).toBe(0);
  await app.tap("save");
  await app.id("caption", "Before");
  app.send(await app.native("Modal"), "onRequestClose");
  await app.doesNotSee("Before");

  await app.tap("photo");
  await app.id("caption", "Before");
  await app.tap("action-delete");
  await app.tap("confirm");
  await expectGrid(app, [SMALL]);
});

phoneTest("a cancelled, broken or refused picker adds nothing", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  for (const source of ["camera", "gallery"] as const) {
    await addPhotos(app, photos, source, []);
    await noLayerIsOpen(app);
  }
  expect(app.views(({ props }) => props.testID === "error").length).toBe(0);

  photos.gallery.mockRejectedValue(new Error("No gallery"));
  await app.tap("action-addPhoto");
  await app.tap("option-gallery");
  await app.id("error");

  photos.permission.mockResolvedValue({ granted: false });
  await app.tap("action-addPhoto");
  await app.tap("option-camera");
  await app.tap("confirm", /settings/i);
  expect(require("react-native").Linking.openSettings).toHaveBeenCalled();
  expect(photos.camera).toHaveBeenCalledTimes(1);
  await expectGrid(app, []);
});

phoneTest("the picker's copies are deleted, stored or not", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "gallery", ["Not a picture", SMALL]);
  await expectGrid(app, [SMALL]);
  await expectEmptyPickerCache();
});

phoneTest("a launch deletes the picker's leftovers and no other cached file", async (app) => {
  cacheFile("ImagePicker", "jpeg", JSON.stringify(SHOT));
  const backupUri = cacheFile("DocumentPicker", "zip", "A backup");
  await app.launch();
  await expectEmptyPickerCache();
  expect(fileAt(backupUri).exists).toBe(true);
});

phoneTest("a transparent PNG is stored on white", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "gallery", [{ ...SMALL, extension: "png", color: [0, 0, 255, 51] }]);
  await expectGrid(app, [{ ...SMALL, format: "jpeg", color: [204, 204, 255, 255] }]);
  expect(photos.unreleased.size).toBe(0);
  expect(cachedIn("ImageManipulator")).toEqual([]);
});

phoneTest("only a thumbnail of an opaque PNG is decoded in JavaScript", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "gallery", [{ ...SHOT, extension: "png" }, SHOT]);
  await expectGrid(app, [STORED_SHOT, STORED_SHOT]);
  expect(photos.savedPngSizes).toEqual([{ width: 150, height: 200 }]);
});

phoneTest("a gallery photo is dated by its EXIF data", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  const exif = { DateTimeOriginal: "2019:03:07 14:05:09" };
  await addPhotos(app, photos, "gallery", [{ ...SMALL, exif }]);
  await app.tap("photo");
  await app.sees(/Mar 7, 2019.+2:05\sPM/);
});

phoneTest("the viewer follows the window's size and keeps its photo", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "gallery", [
    { ...SMALL, exif: { DateTimeOriginal: "2020:01:01 12:00:00" } },
    { ...SHOT, exif: { DateTimeOriginal: "2019:01:01 12:00:00" } },
  ]);
  await expectGrid(app, [SMALL, STORED_SHOT]);
  await app.tap("photo");
  await app.sees("2019");

  setWindowSize(LANDSCAPE);
  app.send(await app.id("photo-gallery"), "onLayout", { layout: LANDSCAPE });

  await app.view("landscape page", ({ props }) => props.style?.width === LANDSCAPE.width);
  await app.sees("2019");
});

phoneTest(
  "the viewer keeps its photo when an import inserts one before it",
  async (app, { photos }) => {
    const createPhoto = (year: number, size = SMALL) => ({
      ...size,
      exif: { DateTimeOriginal: `${year}:01:01 12:00:00` },
    });
    await app.launch();
    await addClientAndJob(app);
    let resumeImport = () => {};
    const importResumed = new Promise<void>((resolve) => (resumeImport = resolve));
    photos.onRender.mockImplementation(async ({ width }) => {
      if (width === SHOT.width) await importResumed;
    });
    const files = [createPhoto(2021), createPhoto(2019), createPhoto(2020, SHOT)];
    await addPhotos(app, photos, "gallery", files);
    await expectGrid(app, [SMALL, SMALL]);
    await app.tap("photo");
    await app.sees("2019");

    resumeImport();

    await app.view("pager at index 2", ({ props }) => props.initialScrollIndex === 2);
    await app.sees("2019");
  },
);

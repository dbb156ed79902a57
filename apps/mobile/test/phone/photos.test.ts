import { eventually, type App } from "./lib/app";
import { cachedIn, fileAt } from "./lib/native/files";
import { picked } from "./lib/native/photos";
import { phoneTest } from "./lib/phone-test";
import { isAndroid } from "./lib/platform";
import { addClientAndJob, noLayerIsOpen } from "./lib/steps";

const SHOT = { width: 3000, height: 4000 };
const STORED_SHOT = { format: "jpeg", width: 1200, height: 1600 };

async function addFrom(app: App, source: "camera" | "gallery") {
  await app.tap("action-addPhoto");
  await app.tap(`option-${source}`);
}

const expectGrid = (app: App, files: ReadonlyArray<object>) =>
  eventually(() => {
    const images = app.views(({ type }) => /ExpoImage/.test(String(type)));
    const drawn = images.map(({ props }) => JSON.parse(fileAt(props.source[0].uri).textSync()));
    expect(drawn).toEqual(files);
  });

phoneTest("photos are re-encoded, viewed, captioned and deleted", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  photos.camera.mockResolvedValue(picked(SHOT));
  await addFrom(app, "camera");
  await expectGrid(app, [STORED_SHOT]);

  const small = { format: "jpeg", width: 400, height: 300 };
  photos.gallery.mockResolvedValue(picked("Not a picture", small));
  await addFrom(app, "gallery");
  await app.id("error", "1 file could not be read");
  await expectGrid(app, [small, STORED_SHOT]);
  expect(photos.unreleased.size).toBe(0);
  expect(cachedIn("ImageManipulator")).toEqual([]);

  await app.tap("photo");
  await app.tap("action-edit");
  await app.fill({ caption: "Before" });
  expect(app.views(({ type }) => type === "Modal").length).toBe(0);
  await app.tap("save");
  await app.id("caption", "Before");
  app.send(await app.native("Modal"), "onRequestClose");
  await app.doesNotSee("Before");

  await app.tap("photo");
  await app.id("caption", "Before");
  await app.tap("action-delete");
  await app.tap("confirm");
  await expectGrid(app, [small]);
});

phoneTest("a cancelled, broken or refused picker adds nothing", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  for (const source of ["camera", "gallery"] as const) {
    await addFrom(app, source);
    await noLayerIsOpen(app);
    expect(photos[source]).toHaveBeenCalledTimes(1);
  }
  expect(app.views(({ props }) => props.testID === "error").length).toBe(0);

  photos.gallery.mockRejectedValue(new Error("No gallery"));
  await addFrom(app, "gallery");
  await app.id("error");

  photos.permission.mockResolvedValue({ granted: false });
  await addFrom(app, "camera");
  await app.tap("confirm", /settings/i);
  expect(require("react-native").Linking.openSettings).toHaveBeenCalled();
  expect(photos.camera).toHaveBeenCalledTimes(1);
  await expectGrid(app, []);
});

if (isAndroid) {
  phoneTest("a photo taken while the app was killed reaches its job", async (app, { photos }) => {
    await app.launch();
    await addClientAndJob(app);
    photos.camera.mockReturnValue(new Promise(() => {}));
    await addFrom(app, "camera");
    await eventually(() => expect(photos.camera).toHaveBeenCalled());

    photos.pending.mockResolvedValueOnce(picked(SHOT));
    await app.launch();
    await expectGrid(app, [STORED_SHOT]);
    await app.back();
    await app.id("figure-owed");
  });
}

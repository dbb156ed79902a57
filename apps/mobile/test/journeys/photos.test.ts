import { expect } from "vitest";

import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { aCameraShot, addPhotos, aPicture, storedPhotos } from "../lib/photos";
import { seedRecords } from "../lib/seed";
import { startOnJob } from "../lib/seeded-starts";

/** The grid's photos, known by their widths, which an image has only once it is loaded. */
const expectGrid = (app: App, widths: ReadonlyArray<number>) =>
  expect
    .poll(() =>
      app
        .id("photo")
        .locator("img")
        .evaluateAll((all: HTMLImageElement[]) => all.map((image) => image.naturalWidth)),
    )
    .toEqual(widths);

journey("a camera's photo is kept upright, small and without its GPS data", async ({ app }) => {
  const job = await startOnJob(app);
  await addPhotos(app, "camera", [await aCameraShot(app)]);
  await app.sees("1 photo added");

  await app.restart(job);
  await expectGrid(app, [1200]);
  const corners = ["red", "red", "blue", "blue"];
  await expect
    .poll(() => storedPhotos(app))
    .toEqual([{ width: 1200, height: 1600, corners, isJpeg: true, hasExif: false }]);
});

journey("several photos are added at once, viewed, captioned and deleted", async ({ app }) => {
  const job = await startOnJob(app);
  await addPhotos(app, "gallery", [await aPicture(app, 400, 300), await aPicture(app, 2000, 500)]);
  await app.sees("2 photos added");
  await expectGrid(app, [1600, 400]);

  await app.tap("photo");
  await app.tap("action-edit");
  await app.fill("field-caption", "<b>Before</b> {{y}}");
  await app.tap("save");
  await app.expectText("caption", "<b>Before</b> {{y}}");

  await app.restart(job);
  await app.tapElement(app.page.getByRole("button", { name: "<b>Before</b> {{y}}" }));
  await app.tap("action-previousPhoto");
  await app.sees("Add caption");
  await app.tap("action-delete");
  await app.sees("Delete this photo?");
  await app.tap("confirm");
  await expectGrid(app, [400]);
  await app.sees("Photo deleted");
  await expect
    .poll(() => storedPhotos(app))
    .toMatchObject([{ width: 400, height: 300, isJpeg: true }]);
});

journey("a file that is no photo gets an error, and good ones are kept", async ({ app }) => {
  await startOnJob(app);
  const buffer = Buffer.from("Measure twice.");
  await addPhotos(app, "gallery", [{ name: "notes.txt", mimeType: "text/plain", buffer }]);
  await app.expectText("error", /could not be opened as a photo/);

  const renamed = { name: "notes.jpg", mimeType: "image/jpeg", buffer };
  await addPhotos(app, "gallery", [renamed, await aPicture(app, 400, 300)]);
  await app.expectText("error", "1 file could not be read as a photo, and was not added.");
  await expectGrid(app, [400]);
  await expect.poll(() => storedPhotos(app)).toHaveLength(1);
});

journey("a job's photo files go with it, and another job's stay", async ({ app }) => {
  const [keptJob, deletedJob] = await seedRecords(app, async (seed) => {
    const client = await seed.addClient();
    return [await seed.addJob(client), await seed.addJob(client)] as const;
  });
  await app.open(`/jobs/${keptJob.id}`);
  await addPhotos(app, "gallery", [await aPicture(app, 400, 300)]);
  await expectGrid(app, [400]);
  await app.navigate(`/jobs/${deletedJob.id}`);
  await addPhotos(app, "gallery", [await aPicture(app, 500, 300)]);
  await expectGrid(app, [500]);

  await app.tap("action-delete");
  await app.tap("confirm");
  await app.sees("Job deleted");
  await expect.poll(() => storedPhotos(app)).toMatchObject([{ width: 400 }]);
});

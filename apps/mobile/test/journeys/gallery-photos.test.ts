import { encode } from "fast-png";
import { expect } from "vitest";

import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { addPhotos, aPicture, storedPhotos, type PickedFile } from "../lib/photos";
import { startOnJob } from "../lib/seeded-starts";

/** A JPEG whose EXIF segment holds only DateTimeOriginal. `dateTime` has 19 characters. */
async function createDatedJpeg(app: App, dateTime: string): Promise<PickedFile> {
  const header = [
    "ffe1 0048 457869660000 4d4d002a 00000008",
    // IFD0, with the offset of the EXIF directory.
    "0001 8769 0004 00000001 0000001a 00000000",
    // The EXIF directory, with the length and offset of DateTimeOriginal.
    "0001 9003 0002 00000014 0000002c 00000000",
  ];
  const segment = [
    Buffer.from(header.join("").replaceAll(" ", ""), "hex"),
    Buffer.from(`${dateTime}\0`),
  ];
  const { buffer, ...file } = await aPicture(app, 400, 300, "image/jpeg");
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), ...segment, buffer.subarray(2)]),
  };
}

/** 64 pixels square: transparent black, with an opaque black top half. */
function createDrawing(): PickedFile {
  const data = new Uint8Array(64 * 64 * 4);
  for (let alphaOffset = 3; alphaOffset < data.length / 2; alphaOffset += 4)
    data[alphaOffset] = 255;
  const buffer = Buffer.from(encode({ width: 64, height: 64, data }));
  return { name: "drawing.png", mimeType: "image/png", buffer };
}

journey("a drawing with a transparent background is stored on white", async ({ app }) => {
  await startOnJob(app);
  await addPhotos(app, "gallery", [createDrawing()]);

  const pixels = await app
    .id("photo")
    .locator("img")
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(64, 64).getContext("2d")!;
      context.drawImage(image, 0, 0);
      return [8, 56].map((y) => [...context.getImageData(32, y, 1, 1).data]);
    });
  expect(pixels).toEqual([
    [0, 0, 0, 255],
    [255, 255, 255, 255],
  ]);
});

journey(
  "a gallery photo is dated by its EXIF data",
  { timeZone: "Asia/Tokyo" },
  async ({ app }) => {
    await startOnJob(app);
    await addPhotos(app, "gallery", [await createDatedJpeg(app, "2019:03:07 23:30:00")]);
    await app.tap("photo");
    await app.sees(/Mar 7, 2019.+11:30\sPM/);
    expect(await storedPhotos(app)).toMatchObject([{ hasExif: false }]);
  },
);

journey("a gallery photo with a malformed date is still added", async ({ app }) => {
  await startOnJob(app);
  await addPhotos(app, "gallery", [await createDatedJpeg(app, "0000:00:00 00:00:00")]);
  await app.sees("1 photo added");
});

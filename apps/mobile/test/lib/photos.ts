import type { App } from "./app";

export type PickedFile = { name: string; mimeType: string; buffer: Buffer };

/** An EXIF segment: turn a quarter clockwise to view, taken at 45° 45′ north, 4° 50′ east. */
const EXIF = Buffer.from(
  [
    "ffe1 0094 457869660000 4d4d002a 00000008",
    // The orientation, and where the GPS directory starts.
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    // N, the latitude's place, E, the longitude's place.
    "0004 0001 0002 00000002 4e000000 0002 0005 00000003 0000005c",
    "0003 0002 00000002 45000000 0004 0005 00000003 00000074 00000000",
    // Degrees, minutes and seconds, as fractions.
    "0000002d00000001 0000002d00000001 0000000000000001",
    "0000000400000001 0000003200000001 0000000000000001",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** A picture whose left half is red and whose right half is blue. */
export async function aPicture(app: App, width: number, height: number, mimeType = "image/png") {
  const address = await app.page.evaluate(
    ({ size, type }) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const pen = canvas.getContext("2d")!;
      for (const [half, colour] of ["red", "blue"].entries()) {
        pen.fillStyle = colour;
        pen.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
      }
      return canvas.toDataURL(type);
    },
    { size: { width, height }, type: mimeType },
  );
  const buffer = Buffer.from(address.split(",")[1]!, "base64");
  return { name: mimeType.replace("/", "."), mimeType, buffer };
}

/** Twelve megapixels as a phone held upright saves them: on their side, with the place. Red is up. */
export async function aCameraShot(app: App) {
  const { buffer, ...file } = await aPicture(app, 4032, 3024, "image/jpeg");
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), EXIF, buffer.subarray(2)]) };
}

/** Starts on a job's screen. */
export async function addPhotos(app: App, source: "camera" | "gallery", files: PickedFile[]) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.pick("action-addPhoto", source);
  await (await chooser).setFiles(files);
}

/** The files in a fresh install's photo folder. `corners` reads across the top, then the bottom. */
export const storedPhotos = (app: App) =>
  app.page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle("files");
    const folder = await files.getDirectoryHandle("photos");
    const found = [];
    for await (const name of folder.keys()) {
      const file = await (await folder.getFileHandle(name)).getFile();
      const bitmap = await createImageBitmap(file);
      const pen = new OffscreenCanvas(2, 2).getContext("2d")!;
      pen.drawImage(bitmap, 0, 0, 2, 2);
      const { data } = pen.getImageData(0, 0, 2, 2);
      const text = await file.text();
      found.push({
        width: bitmap.width,
        height: bitmap.height,
        corners: [0, 4, 8, 12].map((at) => (data[at]! > data[at + 2]! ? "red" : "blue")),
        isJpeg: text.includes("JFIF\0"),
        hasExif: text.includes("Exif\0"),
      });
    }
    return found;
  });

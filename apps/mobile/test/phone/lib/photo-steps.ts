import { eventually, type App } from "./app";
import type { Device } from "./device";
import { cachedIn, fileAt } from "./native/files";
import type { PickedFile } from "./native/photos";

type Source = "camera" | "gallery";

export const SHOT = { width: 3000, height: 4000 };
export const STORED_SHOT = { format: "jpeg", width: 1200, height: 1600 };

/** Starts on a job's screen, and leaves the picker open. */
export async function openPicker(app: App, photos: Device["photos"], source: Source) {
  const expectedCount = photos.openPickers.length + 1;
  await app.tap("action-addPhoto");
  await app.tap(`option-${source}`);
  await eventually(() => expect(photos.openPickers).toHaveLength(expectedCount));
}

export async function addPhotos(
  app: App,
  photos: Device["photos"],
  source: Source,
  files: PickedFile[],
) {
  await openPicker(app, photos, source);
  photos.finishPicker(...files);
}

/** Compares the content of each file in the job's grid, in order. */
export const expectGrid = (app: App, expected: ReadonlyArray<object>) =>
  eventually(() => {
    const images = app.views(({ type }) => /ExpoImage/.test(String(type)));
    const drawn = images.map(({ props }) => JSON.parse(fileAt(props.source[0].uri).textSync()));
    expect(drawn).toMatchObject(expected);
  });

export const expectEmptyPickerCache = () =>
  eventually(() => expect(cachedIn("ImagePicker")).toEqual([]));

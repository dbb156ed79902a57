import { parseExifDateTime } from "@panetally/contracts/photos/exif-date";

import type * as Phone from "./read-taken-at";

// The browser's picker returns no EXIF data.
export const readTakenAt: typeof Phone.readTakenAt = async ({ file }) => {
  if (file === undefined) return null;
  try {
    // A separate chunk keeps 200 kB out of the script that each start parses.
    const { load } = await import("exifreader");
    const tags = load(await file.arrayBuffer(), { includeTags: { exif: ["DateTimeOriginal"] } });
    return parseExifDateTime(tags.DateTimeOriginal?.description);
  } catch {
    // `load` throws for a format that it does not know and for a file without metadata.
    return null;
  }
};

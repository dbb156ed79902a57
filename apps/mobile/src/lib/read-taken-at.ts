import type { Timestamp } from "@panetally/contracts/days";
import { parseExifDateTime } from "@panetally/contracts/photos/exif-date";
import type { ImagePickerAsset } from "expo-image-picker";

/** When the photo was taken, or null. The picker must have been launched with `exif: true`. */
export const readTakenAt = async ({ exif }: ImagePickerAsset): Promise<Timestamp | null> =>
  parseExifDateTime(exif?.["DateTimeOriginal"]);

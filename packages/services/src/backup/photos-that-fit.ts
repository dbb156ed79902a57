import { MAX_ENTRIES, MAX_PHOTO_BYTES } from "@panetally/contracts/backup/format";
import type { StoredFile } from "@panetally/persistence/file-store";

// An entry has two headers, and each may hold its name twice, at three bytes a character.
const costInZip = ({ name, size }: StoredFile): number => size + 200 + name.length * 12;

/** Takes photos in the order given, for as long as they fit in `room` bytes of a ZIP. */
export const photosThatFit = (
  photos: ReadonlyArray<StoredFile>,
  room: number,
): ReadonlyArray<StoredFile> => {
  let left = room;
  return photos
    .filter(({ size }) => size <= MAX_PHOTO_BYTES)
    .slice(0, MAX_ENTRIES - 1)
    .filter((photo) => (left -= costInZip(photo)) >= 0);
};

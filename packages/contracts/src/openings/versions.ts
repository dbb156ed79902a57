import * as Crc32 from "effect/encoding/Crc32";

import type { OpeningVersion } from "../stock/records";
import type { Opening } from "./records";

export const calculateChecksum = (values: ReadonlyArray<unknown>): number =>
  Crc32.compute(new TextEncoder().encode(JSON.stringify(values)));

/** The label and the note are left out, because nothing is priced or made from them. */
export const getOpeningVersion = (opening: Opening): OpeningVersion => ({
  id: opening.id,
  checksum: calculateChecksum([opening.measure, opening.width, opening.height, opening.style]),
  pieces: opening.pieces,
  productId: opening.productId,
});

/** Whether a piece that was made for `copy` serves `current`. Naming the product later, or deleting it, changes nothing. */
export const isSamePiece = (copy: OpeningVersion, current: OpeningVersion): boolean =>
  copy.checksum === current.checksum &&
  (copy.productId === null || current.productId === null || copy.productId === current.productId);

/** Those of `copies` whose opening has since been changed or deleted. `openings` are all of the job's. */
export function listOutdatedVersions(
  copies: ReadonlyArray<OpeningVersion>,
  openings: ReadonlyArray<Opening>,
): ReadonlyArray<OpeningVersion> {
  const versionsById = new Map(
    openings.map((opening) => [String(opening.id), getOpeningVersion(opening)]),
  );
  return copies.filter((copy) => {
    const current = versionsById.get(copy.id);
    return current === undefined || current.pieces !== copy.pieces || !isSamePiece(copy, current);
  });
}

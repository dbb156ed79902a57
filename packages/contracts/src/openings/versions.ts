import * as Crc32 from "effect/encoding/Crc32";

import type { OpeningVersion } from "../stock/records";
import type { Opening } from "./records";

export const calculateChecksum = (values: ReadonlyArray<unknown>): number =>
  Crc32.compute(new TextEncoder().encode(JSON.stringify(values)));

/** The label and the note are left out, because nothing is priced or made from them. */
export const getOpeningVersion = (opening: Opening): OpeningVersion => ({
  id: opening.id,
  checksum: calculateChecksum([
    opening.measure,
    opening.width,
    opening.height,
    opening.pieces,
    opening.style,
    opening.productId,
  ]),
});

/** Those of `copies` whose opening has since been changed or deleted. `openings` are all of the job's. */
export function listOutdatedVersions(
  copies: ReadonlyArray<OpeningVersion>,
  openings: ReadonlyArray<Opening>,
): ReadonlyArray<OpeningVersion> {
  const checksums = new Map(
    openings.map(getOpeningVersion).map(({ id, checksum }) => [id, checksum]),
  );
  return copies.filter(({ id, checksum }) => checksums.get(id) !== checksum);
}

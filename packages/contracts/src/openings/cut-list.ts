import * as Arrays from "effect/Array";

import { sumOf } from "../numbers";
import { Sizes } from "../stock/records";
import { calculateQuantity, getSideCount, type MeasuredRow } from "../stock/sizes";
import { check } from "../validation";
import type { MaterialNeed } from "./needs";
import type { Piece } from "./pieces";

export type CutRow = MeasuredRow & { readonly partName: string | null };

/** Equal pieces of one part as one row, the longest first. */
export function listCutRows(pieces: ReadonlyArray<Piece>): ReadonlyArray<CutRow> {
  const groups = Arrays.groupBy(
    pieces,
    ({ measure, sides, part }) => `${measure} ${sides.join()} ${part?.name}`,
  );
  return Object.values(groups)
    .map((group) => {
      const [{ measure, sides, part }] = group;
      const pieceCount = sumOf(group.map((piece) => piece.pieces));
      return { measure, sides, pieces: pieceCount, partName: part?.name ?? null };
    })
    .sort((left, right) => Math.max(...right.sides) - Math.max(...left.sides));
}

/** The sizes for a usage of the remaining quantity. Null unless the need's pieces come to exactly that. */
export function getUsageSizes({ pieces, material, remainingQuantity }: MaterialNeed): Sizes | null {
  const cutRows = listCutRows(pieces);
  const measure = cutRows[0]?.measure;
  if (measure === undefined || getSideCount(material.unit) === null) return null;
  const sizes = { measure, rows: cutRows.map((row) => ({ sides: row.sides, pieces: row.pieces })) };
  return check(Sizes, sizes).ok && calculateQuantity(sizes, material.unit) === remainingQuantity
    ? sizes
    : null;
}

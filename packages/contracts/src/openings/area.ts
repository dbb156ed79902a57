import type { Quantity } from "../numbers";
import { getMeasuredUnit, sumRows } from "../stock/sizes";
import type { Opening } from "./records";

/** As measured, in the unit that goes with the first opening's measure. */
export function sumOpeningAreas(openings: ReadonlyArray<Opening>): {
  readonly quantity: Quantity;
  readonly unit: string;
} {
  const unit = getMeasuredUnit(openings[0]?.measure ?? "mm", 2);
  const rows = openings.map(({ width, height, pieces, measure }) => ({
    sides: [width, height],
    pieces,
    measure,
  }));
  return { quantity: sumRows(rows, unit), unit };
}

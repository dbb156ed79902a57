import * as Schema from "effect/Schema";

import type { InputSchema, IssueCode } from "../validation";
import { toMillimetres } from "./lengths";
import { Sizes, type Measure } from "./records";

const MIN_SIDE_MM = 10;
// In cm or inches, a row whose sides are all under these was typed in metres or feet.
const MIN_LONGEST_SIDE_MM = { cm: 50, in: 75 };
// In cm or inches, a side over these was typed in millimetres.
const MAX_LONGEST_SIDE_MM = 20_000;
const MAX_SHORTEST_PANE_SIDE_MM = 5000;

/** For each of a row's `sides`, the issue if it was surely typed in another measure. */
export function listSideIssues(
  sides: ReadonlyArray<number>,
  measure: Measure,
): ReadonlyArray<IssueCode | null> {
  const sidesMm = sides.map((side) => toMillimetres(side, measure));
  if (measure === "mm")
    return sidesMm.map((sideMm) => (sideMm < MIN_SIDE_MM ? "notMillimetres" : null));

  const isRowTooSmall = Math.max(...sidesMm) < MIN_LONGEST_SIDE_MM[measure];
  const isPaneTooLarge = sides.length === 2 && Math.min(...sidesMm) > MAX_SHORTEST_PANE_SIDE_MM;
  return sidesMm.map((sideMm) => {
    if (isRowTooSmall || sideMm < MIN_SIDE_MM) return "sideTooSmall";
    return isPaneTooLarge || sideMm > MAX_LONGEST_SIDE_MM ? "sideTooLarge" : null;
  });
}

/** Nothing is cut to 2.4 mm or to 1200 × 900 cm: such sides were typed in another measure. */
export const SizesInput: InputSchema<Sizes> = Sizes.check(
  Schema.makeFilter<Sizes>(({ measure, rows }) =>
    rows.flatMap(({ sides }, rowIndex) =>
      listSideIssues(sides, measure).flatMap((issue, sideIndex) =>
        issue === null ? [] : [{ path: ["rows", rowIndex, "sides", sideIndex], issue }],
      ),
    ),
  ),
);

import * as Equal from "effect/Equal";

import type { LineInput } from "../billing/inputs";
import { isCountedLine } from "../billing/totals";
import type { ProductId } from "../ids";
import type { SizeRow, Sizes } from "../stock/records";
import type { Opening } from "./records";
import { getOpeningVersion } from "./versions";

export type QuotedLine = Pick<LineInput, "sizes" | "option">;

type QuotedRow = { readonly row: SizeRow; readonly sizes: Sizes; readonly isCounted: boolean };

/** By opening id: its row on the first counted line that has it, or else on the first optional one. */
function findLeadingRows(lines: ReadonlyArray<QuotedLine>): ReadonlyMap<string, QuotedRow> {
  const rowsById = new Map<string, QuotedRow>();
  for (const line of lines) {
    const { sizes } = line;
    const isCounted = isCountedLine(line);
    for (const row of sizes?.rows ?? []) {
      if (sizes === null || row.opening === undefined) continue;
      const earlier = rowsById.get(row.opening.id);
      if (earlier === undefined || (isCounted && !earlier.isCounted))
        rowsById.set(row.opening.id, { row, sizes, isCounted });
    }
  }
  return rowsById;
}

/** Only a row that was copied from the opening as it is now can differ from it by the user's choice. */
function applyRow(opening: Opening, { row, sizes, isCounted }: QuotedRow): Opening {
  const [width = opening.width, height = opening.height] = row.sides;
  const isCurrent =
    sizes.measure === opening.measure && Equal.equals(row.opening, getOpeningVersion(opening));
  const choices = {
    width,
    height,
    pieces: row.pieces,
    productId: (sizes.productId ?? null) as ProductId | null,
  };
  return { ...opening, ...(isCurrent && choices), isLeftOut: !isCounted };
}

/**
 * The openings as `lines` sell them, so that the order and the materials follow what the client gets.
 * `removedIds` are the openings that the user has taken off the quote.
 */
export function applyQuoteChoices(
  openings: ReadonlyArray<Opening>,
  lines: ReadonlyArray<QuotedLine>,
  removedIds: ReadonlyArray<string>,
): ReadonlyArray<Opening> {
  const rowsById = findLeadingRows(lines);
  // Without any row, the quote no longer says anything about the openings.
  if (rowsById.size === 0) return openings.map((opening) => ({ ...opening, isLeftOut: false }));
  const removed = new Set(removedIds);
  return openings.map((opening) => {
    const quotedRow = rowsById.get(opening.id);
    if (quotedRow !== undefined) return applyRow(opening, quotedRow);
    return removed.has(opening.id) ? { ...opening, isLeftOut: true } : opening;
  });
}

/** Marks each row that agrees with its opening in `changedOpenings` as a copy of that version. */
export function updateRowVersions<Line extends QuotedLine>(
  line: Line,
  changedOpenings: ReadonlyMap<string, Opening>,
): Line {
  const updateRow = (row: SizeRow): SizeRow => {
    const opening = row.opening && changedOpenings.get(row.opening.id);
    if (opening === undefined) return row;
    const agrees =
      row.style === opening.style &&
      Equal.equals([...row.sides, row.pieces], [opening.width, opening.height, opening.pieces]);
    return agrees ? { ...row, opening: getOpeningVersion(opening) } : row;
  };
  return { ...line, sizes: line.sizes && { ...line.sizes, rows: line.sizes.rows.map(updateRow) } };
}

export const listQuotedOpeningIds = (
  lines: ReadonlyArray<Pick<QuotedLine, "sizes">>,
): ReadonlyArray<string> =>
  lines.flatMap(({ sizes }) => sizes?.rows.flatMap(({ opening }) => opening?.id ?? []) ?? []);

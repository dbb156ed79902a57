import * as Arrays from "effect/Array";
import * as Equal from "effect/Equal";
import * as Struct from "effect/Struct";

import type { LineInput } from "../billing/inputs";
import { createProductLine, getCharging, type PriceTerms } from "../products/lines";
import type { Product } from "../products/records";
import type { SizeRow, Sizes } from "../stock/records";
import { calculateQuantity, getMeasuredUnit } from "../stock/sizes";
import type { Opening } from "./records";
import { getOpeningVersion } from "./versions";

export type Survey = {
  /** In the order in which they were measured. */
  readonly openings: ReadonlyArray<Opening>;
  /** Those that the openings have. */
  readonly products: ReadonlyArray<Product>;
};

type SizedLine = Pick<LineInput, "sizes">;

/** The openings of one product, or of none, that no line holds yet. */
export type SurveyGroup = { readonly product: Product | null; readonly sizes: Sizes };

type SurveyChanges = {
  /** For each line: its own `sizes` if they are up to date, new ones, or null if no row is left. */
  readonly lineSizes: ReadonlyArray<Sizes | null>;
  readonly newGroups: ReadonlyArray<SurveyGroup>;
};

const toSizeRow = (opening: Opening): SizeRow => ({
  sides: [opening.width, opening.height],
  pieces: opening.pieces,
  ...(opening.label !== null && { label: opening.label }),
  style: opening.style,
  opening: getOpeningVersion(opening),
});

const hasOpeningRows = (sizes: Sizes | null): sizes is Sizes =>
  sizes?.rows.some(({ opening }) => opening !== undefined) ?? false;

export const hasQuotedOpenings = (lines: ReadonlyArray<SizedLine>): boolean =>
  lines.some(({ sizes }) => hasOpeningRows(sizes));

const belongsOnLine = (opening: Opening, sizes: Sizes): boolean =>
  opening.productId === (sizes.productId ?? null) && opening.measure === sizes.measure;

/** Copies each row from its opening again. A row whose opening is deleted or has another product is dropped. */
function refreshRows(sizes: Sizes, openingsById: ReadonlyMap<string, Opening>): Sizes {
  const findOpening = ({ opening }: SizeRow) => opening && openingsById.get(opening.id);
  // A survey changes its measure as a whole, and the line follows unless it has rows of its own.
  const [firstOpening] = sizes.rows.flatMap((row) => findOpening(row) ?? []);
  const hasOwnRows = sizes.rows.some(({ opening }) => opening === undefined);
  const remeasured =
    firstOpening === undefined || hasOwnRows ? sizes : { ...sizes, measure: firstOpening.measure };
  const rows = sizes.rows.flatMap((row) => {
    if (row.opening === undefined) return [row];
    const opening = findOpening(row);
    return opening && belongsOnLine(opening, remeasured) ? [toSizeRow(opening)] : [];
  });
  return { ...remeasured, rows };
}

function createGroup(openings: Arrays.NonEmptyReadonlyArray<Opening>, survey: Survey): SurveyGroup {
  const [{ productId, measure }] = openings;
  const product = survey.products.find(({ id }) => id === productId) ?? null;
  const charging = product && getCharging(product);
  const sizes = {
    measure,
    rows: openings.map(toSizeRow),
    ...(charging && { charging }),
    ...(product && { productId: product.id }),
  };
  return { product, sizes };
}

/** An opening stays on the lines that have it. A new one joins the first line of its product. */
export function planSurveyChanges(lines: ReadonlyArray<SizedLine>, survey: Survey): SurveyChanges {
  const openingsById = new Map(survey.openings.map((opening) => [opening.id, opening]));
  const refreshed = lines.map(({ sizes }) =>
    hasOpeningRows(sizes) ? refreshRows(sizes, openingsById) : null,
  );
  const quotedIds = new Set(
    refreshed.flatMap((sizes) => sizes?.rows.map(({ opening }) => opening?.id) ?? []),
  );
  const unquoted = survey.openings.filter(({ id }) => !quotedIds.has(id));
  const findLineSizes = (opening: Opening) =>
    refreshed.find((sizes) => sizes !== null && belongsOnLine(opening, sizes));

  const lineSizes = lines.map(({ sizes: storedSizes }, index) => {
    const sizes = refreshed[index] ?? null;
    if (sizes === null) return storedSizes;
    const addedRows = unquoted.filter((opening) => findLineSizes(opening) === sizes).map(toSizeRow);
    const updated = { ...sizes, rows: [...sizes.rows, ...addedRows] };
    if (updated.rows.length === 0) return null;
    return Equal.equals(updated, storedSizes) ? storedSizes : updated;
  });
  const groups = Arrays.groupBy(
    unquoted.filter((opening) => findLineSizes(opening) === undefined),
    ({ productId, measure }): string => `${productId} ${measure}`,
  );
  return { lineSizes, newGroups: Object.values(groups).map((group) => createGroup(group, survey)) };
}

/** Whether `lines` hold each opening as it is now, and no other. */
export function isSurveyQuoted(lines: ReadonlyArray<SizedLine>, survey: Survey): boolean {
  const { lineSizes, newGroups } = planSurveyChanges(lines, survey);
  return newGroups.length === 0 && lines.every(({ sizes }, index) => sizes === lineSizes[index]);
}

/** A quote that was not written from the openings is never out of date. */
export const isQuoteOutdated = (lines: ReadonlyArray<SizedLine>, survey: Survey): boolean =>
  hasQuotedOpenings(lines) && !isSurveyQuoted(lines, survey);

/** A line that may still wait for its price. */
export type SurveyLine = Partial<LineInput> & Pick<LineInput, "description" | "unit" | "sizes">;

/** Openings without a product are priced by area, under `defaultDescription`. */
export function createSurveyLine(
  { product, sizes }: SurveyGroup,
  terms: PriceTerms,
  defaultDescription: string,
): SurveyLine {
  const line =
    product === null
      ? { description: defaultDescription, unit: getMeasuredUnit(sizes.measure, 2) }
      : createProductLine(product, terms);
  return { ...line, sizes, quantity: calculateQuantity(sizes, line.unit) ?? undefined };
}

/** For a copy on another job. The rows keep their labels and drawings. */
export const detachOpenings = <Line extends SizedLine>(line: Line): Line => ({
  ...line,
  sizes: line.sizes && {
    ...Struct.omit(line.sizes, ["productId"]),
    rows: line.sizes.rows.map((row) => Struct.omit(row, ["opening"])),
  },
});

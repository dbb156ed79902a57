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

const listRowIds = (rows: Sizes["rows"]) => rows.flatMap(({ opening }) => opening?.id ?? []);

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
    if (opening === undefined || !belongsOnLine(opening, remeasured)) return [];
    const copy = toSizeRow(opening);
    // A row of a current opening may differ from it on purpose, as on a second line for its fitting.
    const isCurrent = Equal.equals(row.opening, copy.opening) && sizes.measure === opening.measure;
    return [isCurrent ? { ...copy, sides: row.sides, pieces: row.pieces } : copy];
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

/** An opening stays on the lines that have it. A new one joins the fullest lines of its product: a duplicate too. */
export function planSurveyChanges(lines: ReadonlyArray<SizedLine>, survey: Survey): SurveyChanges {
  const openingsById = new Map(survey.openings.map((opening) => [opening.id, opening]));
  const refreshed = lines.map(({ sizes }) =>
    hasOpeningRows(sizes) ? refreshRows(sizes, openingsById) : null,
  );
  const quotedIds = new Set(refreshed.flatMap((sizes) => listRowIds(sizes?.rows ?? [])));
  const unquoted = survey.openings.filter(({ id, isLeftOut }) => !isLeftOut && !quotedIds.has(id));
  function listTargets(opening: Opening): ReadonlyArray<Sizes> {
    const candidates = refreshed
      .filter((sizes) => sizes !== null)
      .filter((sizes) => belongsOnLine(opening, sizes));
    const [fullest] = [...candidates].sort((left, right) => right.rows.length - left.rows.length);
    return candidates.filter(({ rows }) =>
      Equal.equals(listRowIds(rows), listRowIds(fullest?.rows ?? [])),
    );
  }
  const additions = unquoted.map((opening) => ({ opening, targets: listTargets(opening) }));

  const lineSizes = lines.map(({ sizes: storedSizes }, index) => {
    const sizes = refreshed[index] ?? null;
    if (sizes === null) return storedSizes;
    const addedRows = additions
      .filter(({ targets }) => targets.includes(sizes))
      .map(({ opening }) => toSizeRow(opening));
    const updated = { ...sizes, rows: [...sizes.rows, ...addedRows] };
    if (updated.rows.length === 0) return null;
    return Equal.equals(updated, storedSizes) ? storedSizes : updated;
  });
  const groups = Arrays.groupBy(
    additions.filter(({ targets }) => targets.length === 0).map(({ opening }) => opening),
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

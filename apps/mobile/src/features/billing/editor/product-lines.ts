import { listQuotedOpeningIds } from "@panetally/contracts/openings/quote-choices";
import {
  createSurveyLine,
  planSurveyChanges,
  type Survey,
} from "@panetally/contracts/openings/quote-lines";
import {
  createProductLine,
  getCharging,
  toListPrice,
  type PriceTerms,
} from "@panetally/contracts/products/lines";
import type { Product } from "@panetally/contracts/products/records";
import type { Settings } from "@panetally/contracts/settings/records";
import type { Charging, Sizes } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";
import type { NumberFields } from "@panetally/i18n/number-fields";
import * as Struct from "effect/Struct";

import {
  createLineValues,
  isUntouched,
  type DocumentValues,
  type LineValues,
} from "@/features/billing/editor/document-values";
import { parseLine } from "@/features/billing/editor/live-totals";

export function getPriceTerms(
  values: DocumentValues,
  settings: Settings,
  numbers: NumberFields,
): PriceTerms {
  const typedPercent = numbers.parse(values.taxPercent, "percent");
  const taxPercent = (typedPercent.ok && typedPercent.value) || 0;
  return { settings, document: { ...values, taxPercent } };
}

/** Calculates the quantity from `sizes`, which are dropped if they do not fit the line's unit. */
export function setLineSizes(
  line: LineValues,
  sizes: Sizes | null,
  numbers: NumberFields,
): LineValues {
  const quantity = sizes && calculateQuantity(sizes, line.unit);
  return quantity === null
    ? { ...line, sizes: null }
    : { ...line, sizes, quantity: numbers.toField(quantity, "quantity") };
}

/** A minimum is in the unit of the price, so it does not apply under another unit. */
export const getLineCharging = ({ unit, productTerms }: LineValues): Charging | undefined =>
  productTerms?.unit === unit ? productTerms.charging : undefined;

function applyCharging(line: LineValues, numbers: NumberFields): LineValues {
  const charging = getLineCharging(line);
  const sizes = line.sizes && {
    ...Struct.omit(line.sizes, ["charging"]),
    ...(charging && { charging }),
  };
  return setLineSizes(line, sizes, numbers);
}

export const setLineUnit = (
  line: LineValues,
  unit: string | null,
  numbers: NumberFields,
): LineValues => (unit === line.unit ? line : applyCharging({ ...line, unit }, numbers));

/**
 * Returns `lines` with `product` on the one at `index`, which keeps its sizes or its typed quantity. If that is
 * the first line with its openings, they take the product too once the quote is saved.
 */
export function setLineProduct(
  lines: ReadonlyArray<LineValues>,
  index: number,
  product: Product,
  terms: PriceTerms,
  numbers: NumberFields,
): ReadonlyArray<LineValues> {
  const openingIds = new Set(listQuotedOpeningIds(lines.slice(index, index + 1)));
  const sharesOpenings = (line: LineValues) =>
    listQuotedOpeningIds([line]).some((id) => openingIds.has(id));
  const isFirstLine = lines.findIndex(sharesOpenings) === index;
  return lines.map((line, lineIndex) => {
    const sizes =
      line.sizes && isFirstLine && sharesOpenings(line)
        ? { ...line.sizes, productId: product.id }
        : line.sizes;
    if (lineIndex !== index) return { ...line, sizes };
    const values = createLineValues(createProductLine(product, terms), line.key, numbers);
    const productTerms = { unit: product.unit, charging: getCharging(product) };
    return applyCharging(
      { ...values, quantity: line.quantity, option: line.option, sizes, productTerms },
      numbers,
    );
  });
}

/** For the price list, whose prices include tax only if the settings say so. */
export function toProductFields(
  line: LineValues,
  terms: PriceTerms,
  numbers: NumberFields,
): Partial<Product> {
  const priced = parseLine(line, numbers);
  const taxParts = priced?.taxParts ?? null;
  return {
    name: line.description.trim().replace(/\s+/g, " "),
    code: line.code?.trim() || null,
    taxParts,
    ...getLineCharging(line),
    ...(line.unit !== null && { unit: line.unit }),
    ...(priced &&
      line.unitPrice !== "" && { unitPrice: toListPrice({ ...priced, taxParts }, terms) }),
  };
}

type SurveyContext = {
  readonly settings: Settings;
  readonly numbers: NumberFields;
  /** For the line of openings that have no product. */
  readonly defaultDescription: string;
};

/** Lines keep their descriptions and prices. A typed quantity stays unless the sizes now come to another. */
export function applySurvey(
  values: DocumentValues,
  survey: Survey,
  { settings, numbers, defaultDescription }: SurveyContext,
): ReadonlyArray<LineValues> {
  const { lineSizes, newGroups } = planSurveyChanges(values.lines, survey);
  const keptLines = values.lines.flatMap((line, index) => {
    const sizes = lineSizes[index] ?? null;
    if (sizes === line.sizes) return isUntouched(line) && newGroups.length > 0 ? [] : [line];
    if (sizes === null || line.sizes === null) return [];
    const isSameQuantity =
      calculateQuantity(sizes, line.unit) === calculateQuantity(line.sizes, line.unit);
    return [isSameQuantity ? { ...line, sizes } : setLineSizes(line, sizes, numbers)];
  });
  const terms = getPriceTerms(values, settings, numbers);
  const firstKey = Math.max(0, ...values.lines.map(({ key }) => key)) + 1;
  const newLines = newGroups.map((group, index) =>
    createLineValues(createSurveyLine(group, terms, defaultDescription), firstKey + index, numbers),
  );
  return [...keptLines, ...newLines];
}

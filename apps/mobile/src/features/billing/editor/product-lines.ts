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

function setLineCharging(
  line: LineValues,
  charging: Charging | undefined,
  numbers: NumberFields,
): LineValues {
  const sizes = line.sizes && {
    ...Struct.omit(line.sizes, ["charging"]),
    ...(charging && { charging }),
  };
  return setLineSizes({ ...line, charging }, sizes, numbers);
}

/** A minimum is in the unit of the price, so another unit ends the product's charging. */
export const setLineUnit = (
  line: LineValues,
  unit: string | null,
  numbers: NumberFields,
): LineValues =>
  unit === line.unit ? line : setLineCharging({ ...line, unit }, undefined, numbers);

/** The line keeps its sizes, and a quantity that was typed. */
export function setLineProduct(
  line: LineValues,
  product: Product,
  terms: PriceTerms,
  numbers: NumberFields,
): LineValues {
  const values = createLineValues(createProductLine(product, terms), line.key, numbers);
  const { quantity, sizes, option } = line;
  return setLineCharging({ ...values, quantity, sizes, option }, getCharging(product), numbers);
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
    ...line.charging,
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

/** Lines keep their descriptions and prices. One whose sizes change gets its quantity calculated again. */
export function applySurvey(
  values: DocumentValues,
  survey: Survey,
  { settings, numbers, defaultDescription }: SurveyContext,
): ReadonlyArray<LineValues> {
  const { lineSizes, newGroups } = planSurveyChanges(values.lines, survey);
  const keptLines = values.lines.flatMap((line, index) => {
    const sizes = lineSizes[index] ?? null;
    if (sizes === line.sizes) return isUntouched(line) && newGroups.length > 0 ? [] : [line];
    return sizes === null ? [] : [setLineSizes(line, sizes, numbers)];
  });
  const terms = getPriceTerms(values, settings, numbers);
  const firstKey = Math.max(0, ...values.lines.map(({ key }) => key)) + 1;
  const newLines = newGroups.map((group, index) =>
    createLineValues(createSurveyLine(group, terms, defaultDescription), firstKey + index, numbers),
  );
  return [...keptLines, ...newLines];
}

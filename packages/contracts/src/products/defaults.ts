import type { Measure } from "../stock/records";
import { getMeasuredUnit } from "../stock/sizes";
import { getSideCount } from "../stock/sizes";
import type { ProductInput } from "./inputs";
import type { Product } from "./records";

export const PRODUCT_UNITS = ["m2", "ft2", "m", "ft", "piece", "hour", "day"] as const;

/** The usual unit for pieces with `lengthCount` lengths in `measure`. */
export function getCutUnit(lengthCount: number, measure: Measure): string {
  return lengthCount === 1 || lengthCount === 2 ? getMeasuredUnit(measure, lengthCount) : "piece";
}

export const createBlankProduct = (measure: Measure): ProductInput => ({
  id: null,
  name: "",
  code: null,
  unit: getCutUnit(2, measure),
  unitPrice: 0,
  taxParts: null,
  unitCost: null,
  measure,
  step: null,
  minimum: 0,
  style: null,
  recipe: [],
});

/** A step and a minimum apply only to an area or a length. */
export const isChargedBySize = (unit: string): boolean => getSideCount(unit) !== null;

/** Clears what the form hides for the product's unit and recipe. */
export const clearUnusedFields = (product: Product): Product => ({
  ...product,
  ...(isChargedBySize(product.unit) ? {} : { step: null, minimum: 0 }),
  unitCost: product.recipe.length === 0 ? product.unitCost : null,
});

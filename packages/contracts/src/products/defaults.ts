import type { Measure } from "../stock/records";
import { getSideCount } from "../stock/sizes";
import type { ProductInput } from "./inputs";
import type { Product } from "./records";

export const PRODUCT_UNITS = ["m2", "ft2", "m", "ft", "piece", "hour", "day"] as const;

export const createBlankProduct = (measure: Measure): ProductInput => ({
  id: null,
  name: "",
  code: null,
  unit: measure === "in" ? "ft2" : "m2",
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

export const clearUnusedCharging = (product: Product): Product =>
  isChargedBySize(product.unit) ? product : { ...product, step: null, minimum: 0 };

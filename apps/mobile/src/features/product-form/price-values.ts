import { isChargedBySize } from "@panetally/contracts/products/defaults";
import type { ProductInput } from "@panetally/contracts/products/inputs";
import type { ProductPricing } from "@panetally/contracts/products/samples";
import type { Measure } from "@panetally/contracts/stock/records";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { ReadNumber } from "@/components/form/use-form";
import { createPreviewReader } from "@/features/product-form/preview-reader";

/** The fields that the short form and the editor share. */
export type PriceValues = {
  readonly name: string;
  readonly unit: string;
  readonly unitPrice: string;
  readonly measure: Measure;
  readonly step: string;
  readonly minimum: string;
};

export const toPriceValues = (product: ProductInput, numbers: NumberFields): PriceValues => ({
  name: product.name,
  unit: product.unit,
  unitPrice:
    product.id === null && product.unitPrice === 0
      ? ""
      : numbers.toField(product.unitPrice, "money"),
  measure: product.measure,
  step: numbers.sideToField(product.step, product.measure),
  minimum: numbers.toField(product.minimum || null, "quantity"),
});

/** `unitPrice` is null while its field is blank, which the schema reports as required. */
export function parsePriceValues(
  { name, unit, measure }: PriceValues,
  number: ReadNumber,
): Omit<ProductPricing, "unitPrice"> & {
  readonly name: string;
  readonly unitPrice: number | null;
} {
  const hasCharging = isChargedBySize(unit);
  return {
    name,
    unit,
    unitPrice: number("unitPrice", "money"),
    measure,
    // A step of 0 means no rounding.
    step: (hasCharging && number("step", { side: measure })) || null,
    minimum: (hasCharging && number("minimum", "quantity")) || 0,
  };
}

/** The pricing as it is typed. A field that cannot be read counts as blank. */
export function previewPricing(values: PriceValues, numbers: NumberFields): ProductPricing {
  const pricing = parsePriceValues(values, createPreviewReader(values, numbers));
  return { ...pricing, unitPrice: pricing.unitPrice ?? 0 };
}

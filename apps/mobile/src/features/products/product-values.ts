import type { ProductInput } from "@panetally/contracts/products/inputs";
import { getTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { ReadNumber } from "@/components/form/use-form";
import {
  parsePriceValues,
  toPriceValues,
  type PriceValues,
} from "@/features/product-form/price-values";
import { parsePartValues, toPartValues, type PartValues } from "@/features/products/part-values";

export type ProductValues = PriceValues & {
  readonly recipe: ReadonlyArray<PartValues>;
  readonly unitCost: string;
  readonly style: ProductInput["style"];
  readonly code: string;
  /** Blank for the document's tax. */
  readonly taxPercent: string;
  readonly taxParts: Tax | null;
};

export function toProductValues(product: ProductInput, numbers: NumberFields): ProductValues {
  const tax = product.taxParts && getTaxFields(product.taxParts);
  return {
    ...toPriceValues(product, numbers),
    recipe: product.recipe.map((part) => toPartValues(part, product.measure, numbers)),
    unitCost: numbers.toField(product.unitCost, "money"),
    style: product.style,
    code: product.code ?? "",
    taxPercent: numbers.toField(tax?.taxPercent ?? null, "percent"),
    taxParts: tax?.taxParts ?? null,
  };
}

export function parseProductValues(
  values: ProductValues,
  number: ReadNumber,
): Record<Exclude<keyof ProductInput, "id">, unknown> {
  const taxPercent = number("taxPercent", "percent");
  return {
    ...parsePriceValues(values, number),
    recipe: values.recipe.map((part, index) =>
      parsePartValues(part, values.measure, (path, kind) =>
        number(`recipe.${index}.${path}`, kind),
      ),
    ),
    unitCost: values.recipe.length === 0 ? number("unitCost", "money") : null,
    style: values.style,
    code: values.code,
    taxParts: taxPercent === null ? null : getTax({ taxPercent, taxParts: values.taxParts }),
  };
}

/** A typed percent is validated as the one part of its tax. */
export const getProductFieldPath = (inputPath: string): string =>
  inputPath.replace(/^taxParts\b.*$/, "taxPercent");

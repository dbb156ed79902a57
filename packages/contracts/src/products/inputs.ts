import * as Schema from "effect/Schema";

import { ProductId } from "../ids";
import { Money, PositiveQuantity } from "../number-schemas";
import { THOUSANDTHS } from "../numbers";
import { rule } from "../validation";
import { PRICE_DIRECTIONS } from "./price-changes";
import { Product } from "./records";

export const ProductRef = Schema.Struct({ id: ProductId });
export type ProductRef = typeof ProductRef.Type;

/** `id` is null for a new product. */
export const ProductInput = Schema.Struct({ ...Product.fields, id: Schema.NullOr(ProductId) });
export type ProductInput = typeof ProductInput.Type;

const MAX_REDUCTION_PERCENT = 99;

export const PriceChange = Schema.Struct({
  productIds: Schema.Array(ProductId),
  direction: Schema.Literals(PRICE_DIRECTIONS),
  percent: PositiveQuantity,
}).check(
  rule(
    "atMost",
    ({ direction, percent }) =>
      direction === "raise" || percent <= MAX_REDUCTION_PERCENT * THOUSANDTHS,
    { limit: MAX_REDUCTION_PERCENT, at: "percent" },
  ),
);
export type PriceChange = typeof PriceChange.Type;

/** A row of an imported price list. Null stands for an empty cell. */
export const ProductRow = Schema.Struct({
  name: Product.fields.name,
  code: Product.fields.code,
  unit: Schema.NullOr(Product.fields.unit),
  unitPrice: Schema.NullOr(Money),
  unitCost: Product.fields.unitCost,
});
export type ProductRow = typeof ProductRow.Type;

import * as Schema from "effect/Schema";

import { Line } from "../billing/records";
import { withKind } from "../field-kinds";
import { MaterialId, ProductId } from "../ids";
import { Money, PositiveQuantity, wholeNumber } from "../number-schemas";
import { THOUSANDTHS } from "../numbers";
import { OPENING_STYLES } from "../openings/styles";
import { Charging, MAX_LABEL_LENGTH, MAX_UNIT, SIDE_SCALE } from "../stock/records";
import { optionalText, requiredText } from "../text";
import { rule, withinCount } from "../validation";

export const MAX_RECIPE_PARTS = 50;
const MAX_DIVISOR = 20;
const MAX_ALLOWANCE = 10_000;
const MAX_PART_COUNT = 1000;

/** In the product's measure, and negative for a deduction. */
const Allowance = withKind(Schema.Number, { kind: "quantity", scale: SIDE_SCALE }).check(
  rule("invalid", Number.isInteger),
  rule("atMost", (allowance) => Math.abs(allowance) <= MAX_ALLOWANCE * SIDE_SCALE, {
    limit: MAX_ALLOWANCE,
  }),
);

/** The opening's `side` ÷ `divisor` + `allowance`. */
export const PartLength = Schema.Struct({
  side: Schema.Literals(["width", "height"]),
  divisor: wholeNumber(1, MAX_DIVISOR),
  allowance: Allowance,
});
export type PartLength = typeof PartLength.Type;

export const RecipePart = Schema.Struct({
  name: optionalText(MAX_LABEL_LENGTH),
  materialId: MaterialId,
  /** For one piece of an opening: the number of cuts or, without `lengths`, a quantity in the material's unit. */
  count: PositiveQuantity.check(
    rule("atMost", (count) => count <= MAX_PART_COUNT * THOUSANDTHS, { limit: MAX_PART_COUNT }),
  ),
  /** One for a bar, and two for a pane. */
  lengths: Schema.Array(PartLength).check(withinCount(2)),
}).check(
  rule("notWhole", ({ count, lengths }) => lengths.length === 0 || count % THOUSANDTHS === 0, {
    at: "count",
  }),
);
export type RecipePart = typeof RecipePart.Type;

/** An entry of the price list. */
export const Product = Schema.Struct({
  id: ProductId,
  name: requiredText(200),
  code: Line.fields.code,
  unit: requiredText(MAX_UNIT),
  /** With tax if the settings' prices include it. */
  unitPrice: Money,
  /** Null for the document's tax. */
  taxParts: Line.fields.taxParts,
  /** What a supplier charges for one unit, without tax. It applies only while `recipe` is empty. */
  unitCost: Schema.NullOr(Money),
  ...Charging.fields,
  /** The style that an opening takes when it is given this product. */
  style: Schema.NullOr(Schema.Literals(OPENING_STYLES)),
  recipe: Schema.Array(RecipePart).check(withinCount(MAX_RECIPE_PARTS)),
});
export type Product = typeof Product.Type;

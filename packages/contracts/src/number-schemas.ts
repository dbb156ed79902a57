import * as Schema from "effect/Schema";

import { withKind, type NumberKind } from "./field-kinds";
import { HUNDRED_PERCENT, MAX_MONEY, MAX_QUANTITY, THOUSANDTHS } from "./numbers";
import { rule } from "./validation";

const whole = rule<number>("invalid", Number.isInteger);
const positive = rule<number>("notPositive", (value) => value > 0);
const withinQuantity = rule<number>("atMost", (value) => Math.abs(value) <= MAX_QUANTITY, {
  limit: MAX_QUANTITY / THOUSANDTHS,
});
const Natural = Schema.Number.check(
  whole,
  rule("negative", (value) => value >= 0),
);

export const THOUSANDTHS_KIND: NumberKind = { kind: "quantity", scale: THOUSANDTHS };

export const Money = withKind(Natural, { kind: "money" }).check(
  rule("tooLarge", (value) => value <= MAX_MONEY),
);
export const PositiveMoney = Money.check(positive);
export const SignedMoney = withKind(Schema.Number, { kind: "money" }).check(
  whole,
  rule("tooLarge", (value) => Math.abs(value) <= MAX_MONEY),
);

export const Quantity = withKind(Natural, THOUSANDTHS_KIND).check(withinQuantity);
export const PositiveQuantity = Quantity.check(positive);
export const SignedQuantity = withKind(Schema.Number, THOUSANDTHS_KIND).check(
  whole,
  withinQuantity,
);

export const Percent = withKind(Natural, THOUSANDTHS_KIND).check(
  rule("atMost", (value) => value <= HUNDRED_PERCENT, { limit: 100 }),
);
export type Percent = typeof Percent.Type;

export const wholeNumber = (least: number, most: number): Schema.Number =>
  withKind(Schema.Number, { kind: "integer" }).check(
    whole,
    rule("atLeast", (value) => value >= least, { limit: least }),
    rule("atMost", (value) => value <= most, { limit: most }),
  );

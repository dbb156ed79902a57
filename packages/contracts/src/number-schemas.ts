import * as Schema from "effect/Schema";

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

export const Money = Natural.check(rule("tooLarge", (value) => value <= MAX_MONEY));
export const PositiveMoney = Money.check(positive);

export const Quantity = Natural.check(withinQuantity);
export const PositiveQuantity = Quantity.check(positive);
export const SignedQuantity = Schema.Number.check(whole, withinQuantity);

export const Percent = Natural.check(
  rule("atMost", (value) => value <= HUNDRED_PERCENT, { limit: 100 }),
);
export type Percent = typeof Percent.Type;

export const wholeNumber = (least: number, most: number): Schema.Number =>
  Schema.Number.check(
    whole,
    rule("atLeast", (value) => value >= least, { limit: least }),
    rule("atMost", (value) => value <= most, { limit: most }),
  );

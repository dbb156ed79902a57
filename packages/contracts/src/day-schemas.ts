import * as Schema from "effect/Schema";

import { isDay } from "./days";
import { rule } from "./validation";

export const Day = Schema.String.check(rule("notADay", isDay));
export type Day = typeof Day.Type;

export const Timestamp = Schema.String.check(
  rule(
    "notADay",
    (text) => isDay(text.slice(0, 10)) && /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/.test(text),
  ),
);
export type Timestamp = typeof Timestamp.Type;

import * as Schema from "effect/Schema";

import { isDay, isTimestamp } from "./days";
import { withKind } from "./field-kinds";
import { rule } from "./validation";

export const Day = withKind(Schema.String.check(rule("notADay", isDay)), { kind: "day" });
export type Day = typeof Day.Type;

export const Timestamp = withKind(Schema.String.check(rule("notADay", isTimestamp)), {
  kind: "timestamp",
});
export type Timestamp = typeof Timestamp.Type;

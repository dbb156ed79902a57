import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { requiredText, Text } from "../text";
import { rule } from "../validation";

/** The coordinate space of `Signature.path`. */
export const SIGNATURE_BOX = { width: 600, height: 260 } as const;
export const SIGNATURE_STROKE_WIDTH = 4;
export const MAX_SIGNATURE_PATH_LENGTH = 40_000;

export const Signature = Schema.Struct({
  name: requiredText(100),
  day: Day,
  /** SVG path data: an `M` for each stroke, an `L` for each further point, and whole coordinates. */
  path: Text.check(
    rule("invalid", (path) => path.length <= MAX_SIGNATURE_PATH_LENGTH && /^[ML\d ]*$/.test(path)),
  ),
});
export type Signature = typeof Signature.Type;

// A tap or a slip of the finger spans less than this.
const MIN_EXTENT = 30;

function isLargeEnough(path: string): boolean {
  const coordinates = (path.match(/\d+/g) ?? []).map(Number);
  return [0, 1].some((axis) => {
    const values = coordinates.filter((_, index) => index % 2 === axis);
    return Math.max(...values) - Math.min(...values) >= MIN_EXTENT;
  });
}

/** The service adds the day. */
export const SignatureInput = Schema.Struct({
  name: Signature.fields.name,
  path: Signature.fields.path.check(rule("notSigned", isLargeEnough)),
});
export type SignatureInput = typeof SignatureInput.Type;

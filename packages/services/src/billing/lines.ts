import type { LineInput } from "@panetally/contracts/billing/inputs";
import type { Invoice, Line, Quote } from "@panetally/contracts/billing/records";
import { NoLines } from "@panetally/contracts/errors";
import type { LineId } from "@panetally/contracts/ids";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { newId } from "../environment";

export const withLineIds = (lines: ReadonlyArray<LineInput>): Action<ReadonlyArray<Line>> =>
  Effect.forEach(lines, (line) => Effect.map(newId<LineId>(), (id) => ({ ...line, id })));

/** Only a draft may be empty, or a quote that was turned down before it was written. */
export const requireLines = ({ status, lines }: Quote | Invoice): Action =>
  lines.length > 0 || status === "draft" || status === "declined"
    ? Effect.void
    : Effect.fail(new NoLines());

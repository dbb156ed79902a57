import * as Schema from "effect/Schema";

import { JobId, OpeningId, ProductId } from "../ids";
import { MAX_LABEL_LENGTH, Measure, Side, SizeRow } from "../stock/records";
import { Note, optionalText } from "../text";
import { OPENING_STYLES } from "./styles";

/** For one job. */
export const MAX_OPENINGS = 500;

export const Opening = Schema.Struct({
  id: OpeningId,
  jobId: JobId,
  label: optionalText(MAX_LABEL_LENGTH),
  measure: Measure,
  width: Side,
  height: Side,
  pieces: SizeRow.fields.pieces,
  style: Schema.Literals(OPENING_STYLES),
  productId: Schema.NullOr(ProductId),
  note: Note,
  /** The user has taken it off the quote, or it is only on options that are not chosen. Nothing is made for it. */
  isLeftOut: Schema.Boolean,
});
export type Opening = typeof Opening.Type;

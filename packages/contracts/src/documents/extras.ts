import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { FileName } from "../photos/records";
import { Note, optionalText, requiredText } from "../text";
import { withinCount } from "../validation";
import { MAX_DOCUMENT_PHOTOS, MAX_EXTRA_FIELDS, MAX_LABEL_LENGTH } from "./constants";

const MAX_VALUE_LENGTH = 200;

/** Shares its file with the job's photo, and keeps it if that photo is deleted. */
export const DocumentPhoto = Schema.Struct({ fileName: FileName, caption: Note });
export type DocumentPhoto = typeof DocumentPhoto.Type;

/** The optional parts of a quote or an invoice. */
export const DocumentExtras = Schema.Struct({
  workDate: Schema.NullOr(Day),
  /** The client's own, such as an order number. */
  reference: optionalText(MAX_VALUE_LENGTH),
  /** A field without a value is not printed. */
  extraFields: Schema.Array(
    Schema.Struct({ label: requiredText(MAX_LABEL_LENGTH), value: optionalText(MAX_VALUE_LENGTH) }),
  ).check(withinCount(MAX_EXTRA_FIELDS)),
  photos: Schema.Array(DocumentPhoto).check(withinCount(MAX_DOCUMENT_PHOTOS)),
});
export type DocumentExtras = typeof DocumentExtras.Type;

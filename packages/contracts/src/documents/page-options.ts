import * as Schema from "effect/Schema";

import { Language } from "../languages";
import { Note, optionalText, requiredText } from "../text";
import { withinCount } from "../validation";
import { MAX_EXTRA_FIELDS, MAX_LABEL_LENGTH, PAPERS, TITLE_KINDS } from "./constants";

/** Replaces the catalogue's title on documents in `language`. */
export const Title = Schema.Struct({
  language: Language,
  kind: Schema.Literals(TITLE_KINDS),
  text: requiredText(MAX_LABEL_LENGTH),
});
export type Title = typeof Title.Type;

export const PageOptions = Schema.Struct({
  paper: Schema.Literals(PAPERS),
  titles: Schema.Array(Title),
  terms: Schema.Struct({ quote: Note, invoice: Note, receipt: Note, creditNote: Note }),
  /** The labels of the extra fields that each new document offers. */
  fieldLabels: Schema.Array(requiredText(MAX_LABEL_LENGTH)).check(withinCount(MAX_EXTRA_FIELDS)),
  /** With a label, the editor offers a code on every line. */
  lineCodeLabel: optionalText(MAX_LABEL_LENGTH),
  isWorkDateShown: Schema.Boolean,
  isAmountInWordsShown: Schema.Boolean,
  isTaxBaseShown: Schema.Boolean,
  isSignatureBoxShown: Schema.Boolean,
  isSealBesideName: Schema.Boolean,
});
export type PageOptions = typeof PageOptions.Type;

/** A title without text is the catalogue's. */
export const PageOptionsInput = Schema.Struct({
  ...PageOptions.fields,
  titles: Schema.Array(Schema.Struct({ ...Title.fields, text: optionalText(MAX_LABEL_LENGTH) })),
});
export type PageOptionsInput = typeof PageOptionsInput.Type;

export const toPageOptions = (input: PageOptionsInput): PageOptions => ({
  ...input,
  titles: input.titles.flatMap(({ text, ...title }) => (text === null ? [] : [{ ...title, text }])),
});

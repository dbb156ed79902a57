import * as Schema from "effect/Schema";

import { withKind } from "../field-kinds";
import { LetterheadId } from "../ids";
import { Language } from "../languages";
import { Region, Settings } from "../settings/records";
import { Text } from "../text";
import { Branding } from "./branding";
import { PageOptions } from "./page-options";

/** How pages looked at some time. It never changes, and the documents issued with it share it. */
export const Letterhead = Schema.Struct({
  id: LetterheadId,
  language: Language,
  region: Schema.NullOr(Region),
  /** The region whose order of day and month is used. */
  dateRegion: Schema.NullOr(Region),
  moneyDecimalMark: Schema.Literals([".", ","]),
  currency: Schema.Struct({
    symbol: Settings.fields.currencySymbol,
    decimals: Settings.fields.currencyDecimals,
    code: Settings.fields.currencyCode,
  }),
  branding: Branding,
  pageOptions: PageOptions,
  /** The catalogue's texts that a page prints, so that a later translation changes no issued page. */
  labels: withKind(Schema.Array(Schema.Struct({ key: Text, text: Text })), {
    kind: "dictionary",
    keyField: "key",
    valueField: "text",
  }),
});
export type Letterhead = typeof Letterhead.Type;

export type LetterheadContent = Omit<Letterhead, "id">;

import type { Language } from "@panetally/contracts/languages";
import { THOUSANDTHS, type Quantity } from "@panetally/contracts/numbers";
import {
  BUILT_IN_UNITS,
  type BuiltInUnit,
  type Measure,
  type SizeRow,
} from "@panetally/contracts/stock/records";

import { createDateFormats, type DateFormats } from "./date-formats";
import type { Notation, NumberFormats } from "./number-formats";
import { writeSide } from "./sides";
import type { Translate } from "./translator";

export type Formats = NumberFormats &
  DateFormats & {
    readonly unit: (unit: string) => string;
    readonly quantityOf: (thousandths: Quantity, unit: string | null) => string;
    readonly sizeRow: (row: SizeRow, measure: Measure) => string;
    readonly list: (items: ReadonlyArray<string>) => string;
  };

type FormatSources = {
  readonly language: Language;
  readonly notation: Notation;
  readonly dateLocale: string;
  readonly numeric: NumberFormats;
  readonly t: Translate;
};

const isBuiltIn = (unit: string): unit is BuiltInUnit =>
  BUILT_IN_UNITS.some((builtIn) => builtIn === unit);

export const createFormats = ({
  language,
  notation,
  dateLocale,
  numeric,
  t,
}: FormatSources): Formats => ({
  ...numeric,
  ...createDateFormats(dateLocale),
  unit: (unit) => (isBuiltIn(unit) ? t(`units.name.${unit}`) : unit),
  quantityOf: (thousandths, unit) => {
    const quantity = numeric.quantity(thousandths);
    if (unit === null) return quantity;
    const text = isBuiltIn(unit)
      ? t(`units.quantity.${unit}`, { quantity, count: Math.abs(thousandths) / THOUSANDTHS })
      : t("units.typedUnit", { quantity, unit });
    // A line never ends between a number and its unit.
    return text.replace(" ", "\u00A0");
  },
  sizeRow: ({ sides, pieces }, measure) =>
    t("units.sizeRow", {
      sides: sides.map((side) => writeSide(side, measure, notation.decimalMark)).join(" × "),
      measure: t(`units.measure.${measure}`),
      pieces: numeric.count(pieces),
    }),
  // Hermes has no Intl.ListFormat.
  list: (items) => items.join(language === "zh" || language === "ja" ? "、" : ", "),
});

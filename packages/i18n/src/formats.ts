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
    /** Without its measure: "47 1/2". */
    readonly side: (side: number, measure: Measure) => string;
    /** "1200 × 900 mm" */
    readonly sides: (sides: ReadonlyArray<number>, measure: Measure) => string;
    readonly sizeRow: (row: Pick<SizeRow, "sides" | "pieces">, measure: Measure) => string;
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

const joinSides = (sides: ReadonlyArray<number>, measure: Measure, { decimalMark }: Notation) =>
  sides.map((side) => writeSide(side, measure, decimalMark)).join(" × ");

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
  side: (side, measure) => writeSide(side, measure, notation.decimalMark),
  sides: (sides, measure) =>
    t("units.typedUnit", {
      quantity: joinSides(sides, measure, notation),
      unit: t(`units.measure.${measure}`),
    }),
  sizeRow: ({ sides, pieces }, measure) =>
    t("units.sizeRow", {
      sides: joinSides(sides, measure, notation),
      measure: t(`units.measure.${measure}`),
      pieces: numeric.count(pieces),
    }),
  // Hermes has no Intl.ListFormat.
  list: (items) => items.join(language === "zh" || language === "ja" ? "、" : ", "),
});

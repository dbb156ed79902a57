import type { StockSizeInput } from "@panetally/contracts/cutting/inputs";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { getCuttingDefaults } from "@panetally/contracts/stock/cutting-defaults";
import type { Material, Measure, StockSize } from "@panetally/contracts/stock/records";
import { getSideCount } from "@panetally/contracts/stock/sizes";
import {
  getStockShape,
  getUnitShape,
  isWholeUnit,
  type StockShape,
} from "@panetally/contracts/stock/whole-stock";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { ReadNumber } from "@/components/form/use-form";

export type StockSizeValues = {
  readonly shape: StockShape;
  readonly measure: Measure;
  /** These two always have two texts, of which a bar uses the first. */
  readonly sides: ReadonlyArray<string>;
  readonly wholeQuantity: string;
  readonly kerf: string;
  readonly trim: string;
  readonly minimumOffcut: ReadonlyArray<string>;
  readonly minimumStrip: string;
  readonly canRotate: boolean;
};

/** Whether the user has to say how much one sheet or bar is. */
export const needsWholeQuantity = (unit: string): boolean =>
  getSideCount(unit) === null && !isWholeUnit(unit);

function createDefaultValues(
  { shape, measure }: Pick<StockSizeValues, "shape" | "measure">,
  numbers: NumberFields,
): Pick<StockSizeValues, "kerf" | "minimumOffcut" | "minimumStrip"> {
  const { kerf, minimumOffcut, minimumStrip } = getCuttingDefaults(shape, measure);
  const toText = (length: number) => numbers.sideToField(length || null, measure);
  return {
    kerf: toText(kerf),
    minimumOffcut: [toText(minimumOffcut), toText(minimumOffcut)],
    minimumStrip: toText(minimumStrip),
  };
}

/** After a change of shape or measure from `previous`. What the user has typed stays. */
export function updateDefaults(
  values: StockSizeValues,
  previous: Pick<StockSizeValues, "shape" | "measure">,
  numbers: NumberFields,
): StockSizeValues {
  const before = createDefaultValues(previous, numbers);
  const after = createDefaultValues(values, numbers);
  const update = <Name extends keyof typeof before>(name: Name) =>
    String(values[name]) === String(before[name]) ? after[name] : values[name];
  return {
    ...values,
    kerf: update("kerf"),
    minimumOffcut: update("minimumOffcut"),
    minimumStrip: update("minimumStrip"),
  };
}

function toStockSizeValues(stockSize: StockSize, numbers: NumberFields): StockSizeValues {
  const { measure, canRotate } = stockSize;
  const toText = (length?: number) => numbers.sideToField(length || null, measure);
  const toTexts = ([first, second]: ReadonlyArray<number>) => [toText(first), toText(second)];
  return {
    shape: getStockShape(stockSize),
    measure,
    sides: toTexts(stockSize.sides),
    wholeQuantity: numbers.toField(stockSize.wholeQuantity, "quantity"),
    kerf: toText(stockSize.kerf),
    trim: toText(stockSize.trim),
    minimumOffcut: toTexts(stockSize.minimumOffcut),
    minimumStrip: toText(stockSize.minimumStrip),
    canRotate,
  };
}

export function createStockSizeValues(
  { unit, stockSize }: Material,
  measure: Measure,
  numbers: NumberFields,
): StockSizeValues {
  if (stockSize !== null) return toStockSizeValues(stockSize, numbers);
  const shape = getUnitShape(unit) ?? "sheet";
  const { kerf, minimumOffcut, minimumStrip } = createDefaultValues({ shape, measure }, numbers);
  return {
    shape,
    measure,
    sides: ["", ""],
    wholeQuantity: "",
    kerf,
    trim: "",
    minimumOffcut,
    minimumStrip,
    canRotate: true,
  };
}

export function parseStockSizeValues(
  { id, unit }: Material,
  { shape, measure, canRotate }: StockSizeValues,
  readNumber: ReadNumber,
): Record<keyof StockSizeInput, unknown> {
  const readLength = (path: string) => readNumber(path, { side: measure });
  const readSides = (name: string) =>
    (shape === "sheet" ? [0, 1] : [0]).map((index) => readLength(`${name}.${index}`));
  return {
    materialId: id,
    measure,
    sides: readSides("sides"),
    wholeQuantity: needsWholeQuantity(unit) ? readNumber("wholeQuantity", "quantity") : THOUSANDTHS,
    kerf: readLength("kerf") ?? 0,
    trim: readLength("trim") ?? 0,
    minimumOffcut: readSides("minimumOffcut"),
    minimumStrip: shape === "sheet" ? (readLength("minimumStrip") ?? 0) : 0,
    canRotate,
  };
}

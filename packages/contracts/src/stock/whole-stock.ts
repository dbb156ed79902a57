import { divideHalfUp, type Money, type Quantity, THOUSANDTHS } from "../numbers";
import { toBaseLength } from "./lengths";
import type { Material, StockSize, WholeStock } from "./records";
import { getMeasuredUnit, getSideCount, getUnitExtent, type MeasuredRow, sumRows } from "./sizes";

export type CutMaterial = Material & { readonly stockSize: StockSize };

export const isCutMaterial = <Item extends Material>(
  material: Item,
): material is Item & CutMaterial => material.stockSize !== null;

export type StockShape = "sheet" | "bar";

/** It is also the unit in which whole stock is counted. */
export const getStockShape = ({ sides }: Pick<StockSize, "sides">): StockShape =>
  sides.length === 2 ? "sheet" : "bar";

/** Whether one whole sheet or bar is one of `unit`. */
export const isWholeUnit = (unit: string): boolean => ["sheet", "bar", "piece"].includes(unit);

/** The shape that `unit` implies, or null if it allows both. */
export function getUnitShape(unit: string): StockShape | null {
  if (unit === "sheet" || getSideCount(unit) === 2) return "sheet";
  return unit === "bar" || getSideCount(unit) === 1 ? "bar" : null;
}

export const canHaveStockSize = (unit: string, stockSize: Pick<StockSize, "sides">): boolean =>
  [null, getStockShape(stockSize)].includes(getUnitShape(unit));

/** Whether `stockSize` still holds for a material that gets `unit`. For a unit such as kg, it lacks the quantity of one sheet or bar. */
export const canKeepStockSize = (unit: string, stockSize: StockSize): boolean =>
  (isWholeUnit(unit) || getSideCount(unit) !== null) && canHaveStockSize(unit, stockSize);

export const getWholeStock = ({
  unit,
  stockSize: { measure, sides, wholeQuantity },
}: Pick<CutMaterial, "unit" | "stockSize">): WholeStock => ({
  unit,
  measure,
  sides,
  wholeQuantity: isWholeUnit(unit) ? THOUSANDTHS : wholeQuantity,
});

/** The unit in which sizes of the material's pieces add up. */
export const getSizesUnit = ({ unit, stockSize }: CutMaterial): string =>
  getSideCount(unit) === null
    ? getMeasuredUnit(stockSize.measure, getStockShape(stockSize) === "sheet" ? 2 : 1)
    : unit;

/** The area or the length of one piece, in base lengths. */
export const calculateExtent = ({ sides, measure }: Omit<MeasuredRow, "pieces">): bigint =>
  sides.reduce((extent, side) => extent * toBaseLength(side, measure), 1n);

export const sumExtents = (rows: ReadonlyArray<MeasuredRow>): bigint =>
  rows.reduce((sum, row) => sum + calculateExtent(row) * BigInt(row.pieces), 0n);

/** An exact quantity in thousandths of a material's unit. */
export type Fraction = { readonly numerator: bigint; readonly denominator: bigint };

export const toExactQuantity = (
  stock: WholeStock,
  extent: bigint = calculateExtent(stock),
): Fraction =>
  getSideCount(stock.unit) === null
    ? { numerator: extent * BigInt(stock.wholeQuantity), denominator: calculateExtent(stock) }
    : { numerator: extent * BigInt(THOUSANDTHS), denominator: getUnitExtent(stock.unit) };

function convertExtent(stock: WholeStock, extent: bigint): Quantity {
  const { numerator, denominator } = toExactQuantity(stock, extent);
  return divideHalfUp(numerator, denominator);
}

/** The quantity that `rows` take of `material`. With a stock size, a cut is its share of a sheet or bar in any unit. */
export const sumMaterialRows = (rows: ReadonlyArray<MeasuredRow>, material: Material): Quantity =>
  isCutMaterial(material)
    ? convertExtent(getWholeStock(material), sumExtents(rows))
    : sumRows(rows, material.unit);

/** Converts thousandths of a sheet or bar to the material's unit, rounding once. */
export function convertWholeQuantity(stock: WholeStock, wholeQuantity: Quantity): Quantity {
  const { numerator, denominator } = toExactQuantity(stock);
  return divideHalfUp(numerator * BigInt(wholeQuantity), denominator * BigInt(THOUSANDTHS));
}

export const convertWholeCount = (stock: WholeStock, wholeCount: number): Quantity =>
  convertWholeQuantity(stock, wholeCount * THOUSANDTHS);

/** The fewest whole sheets or bars that `convertWholeCount` takes to `quantity` or more. */
export function countWholeToCover(stock: WholeStock, quantity: Quantity): number {
  if (quantity <= 0) return 0;
  const { numerator, denominator } = toExactQuantity(stock);
  const divisor = 2n * numerator;
  return Number(((2n * BigInt(quantity) - 1n) * denominator + divisor - 1n) / divisor);
}

/** The price of one unit of the material, from that of a sheet or bar. */
export function toUnitCost(stock: WholeStock, wholePrice: Money): Money {
  const { numerator, denominator } = toExactQuantity(stock);
  return divideHalfUp(BigInt(wholePrice) * BigInt(THOUSANDTHS) * denominator, numerator);
}

const ROUND_PRICE_STEPS = [1000, 100, 10];

/** The roundest price of a sheet or bar that gives `unitCost`, so that a price of 100.00 does not come back as 100.03. */
export function toWholePrice(stock: WholeStock, unitCost: Money): Money {
  const { numerator, denominator } = toExactQuantity(stock);
  const price = divideHalfUp(BigInt(unitCost) * numerator, BigInt(THOUSANDTHS) * denominator);
  const roundPrices = ROUND_PRICE_STEPS.map((step) => Math.round(price / step) * step);
  return roundPrices.find((roundPrice) => toUnitCost(stock, roundPrice) === unitCost) ?? price;
}

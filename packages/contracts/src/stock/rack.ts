import type { Quantity } from "../numbers";
import type { WholeStock } from "./records";
import { convertWholeCount, type CutMaterial, getWholeStock, toExactQuantity } from "./whole-stock";

export type OffcutTotals = { readonly offcutCount: number; readonly offcutQuantity: Quantity };

/** How the quantity of a material with a stock size divides up. */
export type Rack = OffcutTotals & {
  readonly stock: WholeStock;
  readonly wholeCount: number;
  /** Neither whole stock nor an offcut: what a usage without a plan leaves of a sheet. */
  readonly looseQuantity: Quantity;
  /** What rounding has added to the whole stock, or below 0, taken from it. */
  readonly roundingError: number;
};

/** A quantity that is typed with two decimals is off by up to this many thousandths. */
const TYPED_ROUNDING = 5;

/** Each sheet can add a rounded thousandth, unless its quantity is exact. It never passes 1% of a sheet. */
export function getTolerance(stock: WholeStock, wholeCount: number): Quantity {
  const { numerator, denominator } = toExactQuantity(stock);
  if (numerator % denominator === 0n) return 0;
  return Math.min(TYPED_ROUNDING + wholeCount, Math.ceil(convertWholeCount(stock, 1) / 100));
}

export function calculateRack(
  material: Pick<CutMaterial, "unit" | "stockSize" | "quantity">,
  { offcutCount, offcutQuantity }: OffcutTotals,
): Rack {
  const stock = getWholeStock(material);
  const { numerator, denominator } = toExactQuantity(stock);
  const countWhole = (quantity: Quantity) => Number((BigInt(quantity) * denominator) / numerator);
  const quantity = Math.max(0, material.quantity - offcutQuantity);
  const tolerance = getTolerance(stock, countWhole(quantity));
  const wholeCount = quantity === 0 ? 0 : countWhole(quantity + tolerance);
  const remainder = quantity - convertWholeCount(stock, wholeCount);
  const looseQuantity = wholeCount === 0 || remainder > tolerance ? remainder : 0;
  const roundingError = remainder - looseQuantity;
  return { stock, offcutCount, offcutQuantity, wholeCount, looseQuantity, roundingError };
}

/** The quantity that leaves with `count` whole sheets or bars. It takes the rounding error along, so that none builds up. */
export function calculateWholeRemoval(
  { stock, wholeCount, roundingError }: Rack,
  count: number,
): Quantity {
  if (count === 0 || count > wholeCount) return convertWholeCount(stock, count);
  return (
    convertWholeCount(stock, wholeCount) +
    roundingError -
    convertWholeCount(stock, wholeCount - count)
  );
}

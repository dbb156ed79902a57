import { divideHalfUp, HUNDRED_PERCENT, type Money } from "../numbers";

export const PRICE_DIRECTIONS = ["raise", "lower"] as const;

export type PriceAdjustment = {
  readonly direction: (typeof PRICE_DIRECTIONS)[number];
  /** Thousandths of a percent. A raise may pass 100%. */
  readonly percent: number;
};

/** Rounds the new price, half away from zero. */
export function adjustPrice(price: Money, { direction, percent }: PriceAdjustment): Money {
  const factor = HUNDRED_PERCENT + (direction === "raise" ? percent : -percent);
  return divideHalfUp(BigInt(price) * BigInt(factor), BigInt(HUNDRED_PERCENT));
}

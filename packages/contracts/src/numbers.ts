/** Quantities and percentages are integers of thousandths. */
export const THOUSANDTHS = 1000;
export const QUANTITY_DECIMALS = 3;
export const MAX_MONEY: number = 10 ** 14;
export const MAX_QUANTITY: number = 10 ** 9 * THOUSANDTHS;
export const HUNDRED_PERCENT: number = 100 * THOUSANDTHS;

/** Minor units. */
export type Money = number;

/** Thousandths. */
export type Quantity = number;

/** Thousandths of a percent, from 0 to 100. */
export type Percent = number;

/** Rounds half up. The dividend is at least zero. */
export const divideHalfUp = (dividend: bigint, divisor: bigint): number =>
  Number((dividend * 2n + divisor) / (divisor * 2n));

export const priceOf = (quantity: Quantity, unitPrice: Money): Money =>
  divideHalfUp(BigInt(quantity) * BigInt(unitPrice), BigInt(THOUSANDTHS));

export const percentOf = (amount: Money, percent: Percent): Money =>
  divideHalfUp(BigInt(amount) * BigInt(percent), BigInt(HUNDRED_PERCENT));

/** A sum past 2^53 is no longer exact, but is far over the limit that every write checks. */
export const sumOf = (amounts: ReadonlyArray<number>): number =>
  Number(amounts.reduce((sum, amount) => sum + BigInt(amount), 0n));

/** For a sum that is shown and never stored: it fails rather than give a rounded figure. */
export const exactly = (sum: number): number => {
  if (!Number.isSafeInteger(sum)) throw new RangeError("A sum is too large to be exact");
  return sum;
};

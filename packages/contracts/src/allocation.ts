import { divideHalfUp, sumOf, type Money } from "./numbers";

/** `amount` × `part` ÷ `whole`, rounded half away from zero. `part` is at least 0, and `whole` above 0. */
export function prorateAmount(amount: Money, part: number, whole: number): Money {
  const magnitude = divideHalfUp(BigInt(Math.abs(amount)) * BigInt(part), BigInt(whole));
  return amount < 0 ? 0 - magnitude : magnitude;
}

/**
 * Splits `amount` in proportion to `weights` by largest remainder. A tie goes to the lower index.
 * A weight may be negative. If their sum is not positive, the first share is the whole amount.
 */
export function allocateAmount(
  amount: Money,
  weights: ReadonlyArray<number>,
): ReadonlyArray<Money> {
  const totalWeight = BigInt(sumOf(weights));
  if (weights.length === 1 || totalWeight <= 0n)
    return weights.map((_, index) => (index === 0 ? amount : 0));

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    const remainder = ((product % totalWeight) + totalWeight) % totalWeight;
    return { index, remainder, floor: Number((product - remainder) / totalWeight) };
  });
  const unallocated = amount - sumOf(shares.map(({ floor }) => floor));
  const roundedUp = new Set(
    [...shares]
      .sort((left, right) => Number(right.remainder - left.remainder) || left.index - right.index)
      .slice(0, unallocated),
  );
  return shares.map((share) => share.floor + (roundedUp.has(share) ? 1 : 0));
}

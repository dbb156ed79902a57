import type { Quantity } from "../numbers";
import { calculateRack, type OffcutTotals } from "../stock/rack";
import type { CutMaterial } from "../stock/whole-stock";

/** An unfinished plan's claim on its material. */
export type PlanClaim = {
  readonly wholeCount: number;
  /** From the usages that finishing it replaces. */
  readonly returnedQuantity: Quantity;
};

/** Where a plan's whole sheets or bars come from. */
export type Supply = {
  readonly rackCount: number;
  readonly buyCount: number;
  /** The part of `buyCount` that no order holds yet. */
  readonly orderCount: number;
  /** On the rack, and promised to earlier plans. */
  readonly reservedCount: number;
};

export type SupplySources = {
  readonly material: CutMaterial;
  readonly offcutTotals: OffcutTotals;
  /** In drafts and in orders that are not received. */
  readonly incomingQuantity: Quantity;
  /** They are served first, so that two plans never count on the same sheet. */
  readonly earlierClaims: ReadonlyArray<PlanClaim>;
};

export function calculateSupply(
  { wholeCount, returnedQuantity }: PlanClaim,
  { material, offcutTotals, incomingQuantity, earlierClaims }: SupplySources,
): Supply {
  const claimedCount = earlierClaims.reduce((count, claim) => count + claim.wholeCount, 0);
  const quantity = earlierClaims.reduce(
    (sum, claim) => sum + claim.returnedQuantity,
    material.quantity + returnedQuantity,
  );
  const countWhole = (addedQuantity: Quantity) =>
    calculateRack({ ...material, quantity: quantity + addedQuantity }, offcutTotals).wholeCount;
  const countMissing = (addedQuantity: Quantity) =>
    Math.max(0, wholeCount - Math.max(0, countWhole(addedQuantity) - claimedCount));
  const buyCount = countMissing(0);
  return {
    rackCount: wholeCount - buyCount,
    buyCount,
    orderCount: countMissing(incomingQuantity),
    reservedCount: Math.min(claimedCount, countWhole(0)),
  };
}

import type { JobId } from "../ids";
import { type Quantity, sumOf } from "../numbers";
import { calculateRack, type OffcutTotals } from "../stock/rack";
import type { CutMaterial } from "../stock/whole-stock";
import { sumOffcuts } from "./offcuts";
import { getReturnedQuantity, type Replacement } from "./replacements";

/** An unfinished plan's claim on its material. */
export type PlanClaim = {
  readonly wholeCount: number;
  readonly jobIds: ReadonlyArray<JobId>;
  /** False once all its jobs are closed. It then holds no stock back from other plans. */
  readonly isActive: boolean;
  readonly replacements: ReadonlyArray<Replacement>;
};

/** Where a plan's whole sheets or bars come from. */
export type Supply = {
  readonly rackCount: number;
  readonly buyCount: number;
  /** The part of `buyCount` that no order holds yet. */
  readonly orderCount: number;
  /** On the rack, and promised to earlier plans. */
  readonly reservedCount: number;
  /** From the usages that finishing it replaces, less what earlier plans return of them. */
  readonly returnedQuantity: Quantity;
};

/** What a draft, or an order that is not received, still holds of the material. */
export type IncomingStock = { readonly jobId: JobId | null; readonly quantity: Quantity };

/** Two plans of one job can replace the same usage, which returns to stock only once. */
function sumReturnedQuantities(claims: ReadonlyArray<PlanClaim>): Quantity {
  const quantitiesByUsage = new Map<string, Quantity>();
  for (const replacement of claims.flatMap(({ replacements }) => replacements)) {
    const { id, quantity } = replacement.usage;
    const sum = (quantitiesByUsage.get(id) ?? 0) + getReturnedQuantity(replacement);
    quantitiesByUsage.set(id, Math.min(quantity, sum));
  }
  return sumOf([...quantitiesByUsage.values()]);
}

function calculateRackSupply(
  claim: PlanClaim,
  earlierClaims: ReadonlyArray<PlanClaim>,
  material: CutMaterial & OffcutTotals,
): Supply {
  const claimedCount = sumOf(earlierClaims.map(({ wholeCount }) => wholeCount));
  const returnedQuantity = sumReturnedQuantities([...earlierClaims, claim]);
  const quantity = material.quantity + returnedQuantity;
  const { wholeCount } = calculateRack({ ...material, quantity }, material);
  const reservedCount = Math.min(claimedCount, wholeCount);
  const rackCount = Math.min(claim.wholeCount, wholeCount - reservedCount);
  const buyCount = claim.wholeCount - rackCount;
  return {
    rackCount,
    buyCount,
    orderCount: buyCount,
    reservedCount,
    returnedQuantity: returnedQuantity - sumReturnedQuantities(earlierClaims),
  };
}

/** The order that is made from a plan for several jobs has no job. */
const isOrderedFor = ({ jobIds }: PlanClaim, jobId: JobId | null): boolean =>
  jobId === null ? jobIds.length > 1 : jobIds.includes(jobId);

/**
 * Serves `claims` in their order, so that two plans never count on the same sheet. An order serves the plan that it
 * was made for first, and then any active one.
 */
export function calculateSupplies<Claim extends PlanClaim>(
  claims: ReadonlyArray<Claim>,
  material: CutMaterial & OffcutTotals,
  incoming: ReadonlyArray<IncomingStock>,
): ReadonlyArray<Claim & Supply> {
  const supplies = claims.map((claim, index) => {
    const earlierClaims = claims.slice(0, index).filter(({ isActive }) => isActive);
    return { ...claim, ...calculateRackSupply(claim, earlierClaims, material) };
  });
  const orders = incoming.map(({ jobId, quantity }) => ({
    jobId,
    wholeCount: calculateRack({ ...material, quantity }, sumOffcuts([])).wholeCount,
  }));
  const assignOrders = (canServe: typeof isOrderedFor): void => {
    for (const supply of supplies) {
      for (const order of orders.filter(({ jobId }) => canServe(supply, jobId))) {
        const count = Math.min(supply.orderCount, order.wholeCount);
        order.wholeCount -= count;
        Object.assign(supply, { orderCount: supply.orderCount - count });
      }
    }
  };
  assignOrders(isOrderedFor);
  assignOrders(({ isActive }) => isActive);
  return supplies;
}

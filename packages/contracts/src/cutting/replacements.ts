import { type Quantity, sumOf } from "../numbers";
import type { JobNeeds } from "../openings/needs";
import type { MaterialUsage, Sizes } from "../stock/records";
import { calculateQuantity } from "../stock/sizes";
import { type CutMaterial, sumMaterialRows } from "../stock/whole-stock";
import { listCuttableOpenings } from "./pieces";
import { countPieces, getSizeKey, groupBySize, toBaseSize } from "./problem";
import type { CutList, ReplacedUsage } from "./records";

/** What is left of `usage` once a plan has taken its pieces over. A `quantity` of 0 deletes it. */
export type Replacement = {
  readonly usage: MaterialUsage;
  readonly quantity: Quantity;
  readonly sizes: Sizes | null;
};

export type ReplacementSources = {
  readonly material: CutMaterial;
  readonly cutList: Pick<CutList, "pieces">;
  /** Of the list's job, in the order in which they were logged. */
  readonly usages: ReadonlyArray<MaterialUsage>;
  /** Of the list's job, with the list's pieces already left out. */
  readonly needs: JobNeeds | null;
};

/** What the job needs of the material outside any plan. If the list cuts whole openings, the job's others count too. */
function calculateUnplannedQuantity({ material, cutList, needs }: ReplacementSources): Quantity {
  const need = needs?.materials.find((each) => each.material.id === material.id);
  const openings = cutList.pieces.some(({ isWholeOpening }) => isWholeOpening)
    ? listCuttableOpenings(needs)
    : [];
  return (need?.unplannedQuantity ?? 0) + sumMaterialRows(openings, material);
}

/** Takes the rows of `sizes` that `counts` has out of both. Null if no row is left. */
function subtractRows(
  sizes: Sizes,
  counts: Map<string, number>,
  material: CutMaterial,
): Sizes | null {
  const rows = sizes.rows.flatMap((row) => {
    const size = toBaseSize({ sides: row.sides, measure: sizes.measure });
    const key = getSizeKey(size, material.stockSize);
    const count = Math.min(row.pieces, counts.get(key) ?? 0);
    counts.set(key, (counts.get(key) ?? 0) - count);
    return count === row.pieces ? [] : [{ ...row, pieces: row.pieces - count }];
  });
  return rows.length === 0 ? null : { ...sizes, rows };
}

/**
 * The usages that were logged for the pieces of a cut list. One with typed sizes loses the sizes that the list has.
 * Any other counts towards the job's needs, so a list for openings replaces it, except for what is still unplanned.
 */
export function listReplacements(sources: ReplacementSources): ReadonlyArray<Replacement> {
  const { material, cutList } = sources;
  const counts = new Map(
    Object.entries(groupBySize(cutList.pieces, material.stockSize)).map(([key, group]) => [
      key,
      countPieces(group),
    ]),
  );
  const usages = sources.usages.filter(
    ({ materialId, cutPlanId }) => materialId === material.id && cutPlanId === null,
  );
  const sized = usages.flatMap((usage): ReadonlyArray<Replacement> => {
    if (usage.sizes === null || usage.needChecksum !== null) return [];
    const sizes = subtractRows(usage.sizes, counts, material);
    return [{ usage, sizes, quantity: (sizes && calculateQuantity(sizes, material.unit)) ?? 0 }];
  });
  const isForOpenings = cutList.pieces.some(({ opening }) => opening !== null);
  // What stays of the typed sizes counts towards the needs too.
  let unloggedQuantity = Math.max(
    0,
    calculateUnplannedQuantity(sources) - sumOf(sized.map(({ quantity }) => quantity)),
  );
  const unsized = usages
    .filter((usage) => isForOpenings && !sized.some((other) => other.usage === usage))
    .map((usage): Replacement => {
      const quantity = Math.min(usage.quantity, unloggedQuantity);
      unloggedQuantity -= quantity;
      return { usage, sizes: null, quantity };
    });
  return [...sized, ...unsized].filter(({ usage, quantity }) => quantity < usage.quantity);
}

/** Adds what a plan took back to `stored`, which the user or another plan may have changed or deleted since. */
export function restoreUsage(
  { keptQuantity, ...usage }: ReplacedUsage,
  stored: MaterialUsage | null,
): MaterialUsage {
  const quantity = (stored?.quantity ?? 0) + usage.quantity - keptQuantity;
  return {
    ...(stored ?? usage),
    quantity,
    sizes: quantity === usage.quantity ? usage.sizes : null,
  };
}

/** What goes back into stock. */
export const getReturnedQuantity = ({ usage, quantity }: Replacement): Quantity =>
  usage.quantity - quantity;

import type { JobId, MaterialId } from "@panetally/contracts/ids";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { saveOffcut } from "@panetally/services/cutting/offcuts";
import { createCutPlan } from "@panetally/services/cutting/plans";
import { saveStockSize } from "@panetally/services/cutting/stock-size";

import type { Seed } from "./seed";

const toSides = (sidesMm: ReadonlyArray<number>) => sidesMm.map((side) => side * SIDE_SCALE);

/** With no kerf, trim or narrowest strip. It keeps offcuts from 300 mm. */
export const addStockSize = (seed: Seed, materialId: MaterialId, sidesMm: ReadonlyArray<number>) =>
  seed.run(
    saveStockSize({
      materialId,
      measure: "mm",
      sides: toSides(sidesMm),
      wholeQuantity: 1000,
      kerf: 0,
      trim: 0,
      minimumOffcut: toSides(sidesMm.map(() => 300)),
      minimumStrip: 0,
      canRotate: true,
    }),
  );

/** Four sheets of 3210 × 2250 mm, kept in m². */
export async function addSheets(seed: Seed) {
  const material = await seed.addMaterial({ quantity: 28_890, lowStockThreshold: 0 });
  await addStockSize(seed, material.id, [3210, 2250]);
  return material;
}

export const addOffcut = async (
  seed: Seed,
  materialId: MaterialId,
  sidesMm: ReadonlyArray<number>,
) =>
  (await seed.run(saveOffcut({ id: null, materialId, measure: "mm", sides: toSides(sidesMm) })))
    .offcut;

/** Each row has its sides in mm, and then its pieces. */
export function addPlan(
  seed: Seed,
  jobId: JobId,
  materialId: MaterialId,
  rows: ReadonlyArray<ReadonlyArray<number>>,
  label: string | null = null,
) {
  const pieces = rows.map((row) => ({
    opening: null,
    isWholeOpening: false,
    label,
    partName: null,
    measure: "mm" as const,
    sides: toSides(row.slice(0, -1)),
    pieces: row.at(-1)!,
  }));
  return seed.run(createCutPlan({ materialId, lists: [{ jobId, pieces }], mergedPlanIds: [] }));
}

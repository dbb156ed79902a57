import type { Material, MaterialUsage } from "@panetally/contracts/stock/records";

import { nth, type Chance } from "./chance";
import type { Work } from "./jobs";
import { SHELVES } from "./materials";

/** A usage before it has left stock, so it has no cost yet. */
export type Demand = Omit<MaterialUsage, "id" | "unitCostAtUse" | "note">;

const [GLASS, PROFILE, SEALANT, GASKET, HARDWARE] = [0, 1, 2, 3, 4];

/** Indexes of `SHELVES`, in the order in which a job uses them. A surveyed job orders its glass. */
const UNSURVEYED_SHELVES = [SEALANT, GLASS, PROFILE, GASKET, HARDWARE];
const SURVEYED_SHELVES = [SEALANT, GASKET, PROFILE];

function createDemand(
  chance: Chance,
  { job, survey }: Work,
  materials: ReadonlyArray<Material>,
  shelfIndex: number,
): Demand {
  const lastRow = Math.floor((materials.length - 1 - shelfIndex) / SHELVES.length);
  const material = nth(materials, shelfIndex + chance.between(0, lastRow) * SHELVES.length);
  return {
    jobId: job.id,
    materialId: material.id,
    ...nth(SHELVES, shelfIndex).needed(survey, chance),
    usedAt: job.updatedAt,
    needChecksum: null,
    cutPlanId: null,
  };
}

/** Adds to `recipeDemands` until there are `totalCount`, spread over the other jobs that have begun. Oldest first. */
export function listDemands(
  chance: Chance,
  works: ReadonlyArray<Work>,
  materials: ReadonlyArray<Material>,
  recipeDemands: ReadonlyArray<Demand>,
  totalCount: number,
): ReadonlyArray<Demand> {
  const recipeJobIds = new Set(recipeDemands.map(({ jobId }) => jobId));
  const otherWorks = works.filter(
    ({ job, workedOn }) => workedOn !== null && !recipeJobIds.has(job.id),
  );
  const demandsPerWork = (totalCount - recipeDemands.length) / otherWorks.length;
  const otherDemands = otherWorks.flatMap((work, workIndex) => {
    const length =
      Math.round((workIndex + 1) * demandsPerWork) - Math.round(workIndex * demandsPerWork);
    const shelfIndexes = work.stage.survey === undefined ? UNSURVEYED_SHELVES : SURVEYED_SHELVES;
    return Array.from({ length }, (_, index) =>
      createDemand(chance, work, materials, nth(shelfIndexes, index)),
    );
  });
  return [...recipeDemands, ...otherDemands].sort((left, right) =>
    left.usedAt.localeCompare(right.usedAt),
  );
}

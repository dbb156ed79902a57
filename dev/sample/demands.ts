import type { JobType } from "@panetally/contracts/jobs/records";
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

/** Indexes of the glass shelf's names, which repeat down its rows. */
const [FLOAT, TEMPERED, LAMINATED, LOW_E] = [0, 1, 2, 3];
const GLASS_KIND_COUNT = 4;
const GLASS_KINDS: Readonly<Record<JobType, number>> = {
  window: LOW_E,
  mirror: FLOAT,
  facade: TEMPERED,
  glassPartition: TEMPERED,
  slidingDoor: TEMPERED,
  showerEnclosure: TEMPERED,
  door: LAMINATED,
  railing: LAMINATED,
  awning: LAMINATED,
  skylight: LAMINATED,
};

/** Any material of the shelf, but glass is of the job's kind if the business has it. */
function pickMaterial(
  chance: Chance,
  materials: ReadonlyArray<Material>,
  shelfIndex: number,
  jobType: JobType,
): Material {
  const lastRow = Math.floor((materials.length - 1 - shelfIndex) / SHELVES.length);
  const anyRow = chance.between(0, lastRow);
  const kindRow = anyRow - (anyRow % GLASS_KIND_COUNT) + GLASS_KINDS[jobType];
  const row = shelfIndex === GLASS && kindRow <= lastRow ? kindRow : anyRow;
  return nth(materials, shelfIndex + row * SHELVES.length);
}

function createDemand(
  chance: Chance,
  { job, survey }: Work,
  materials: ReadonlyArray<Material>,
  shelfIndex: number,
): Demand {
  return {
    jobId: job.id,
    materialId: pickMaterial(chance, materials, shelfIndex, job.type).id,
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

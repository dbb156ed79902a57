import type { Lists } from "@panetally/contracts/backup/format";
import { listCuttablePieces, listPlannedPieces } from "@panetally/contracts/cutting/pieces";
import type { Day } from "@panetally/contracts/days";
import { getUsageSizes } from "@panetally/contracts/openings/cut-list";
import { listStockNeeds } from "@panetally/contracts/openings/needs";
import type { Product } from "@panetally/contracts/products/records";
import type { Material } from "@panetally/contracts/stock/records";
import { type CutMaterial, isCutMaterial } from "@panetally/contracts/stock/whole-stock";

import { getWorkingDay } from "./calendar";
import { nth, type Chance } from "./chance";
import { createFinishedPlan, createUnfinishedPlan, type SamplePlan } from "./cut-plans";
import type { Demand } from "./demands";
import { SHELVES } from "./materials";
import { createSampleOffcuts } from "./stock-sizes";
import { calculateWorkNeeds, type SurveyedWork } from "./surveys";

type CuttingContext = {
  readonly chance: Chance;
  /** The first of each shelf are those of the casement's recipe. */
  readonly materials: ReadonlyArray<Material>;
  readonly casement: Product;
  readonly today: Day;
};

type SampleCutting = Pick<Lists, "offcut" | "cutPlan" | "cutList"> & {
  /** Everything that the completed casement jobs took from stock. */
  readonly demands: ReadonlyArray<Demand>;
};

const getNeedSources = ({ casement, materials }: CuttingContext) => ({
  products: [casement],
  materials: materials.slice(0, SHELVES.length),
});

/** Cuts the job's pieces of `material` by a plan, and logs its other needs. The plan's offcuts have since been used up. */
function cutCompletedWork(
  context: CuttingContext,
  work: SurveyedWork,
  material: CutMaterial,
): SamplePlan & Pick<SampleCutting, "demands"> {
  const { id: jobId, updatedAt: usedAt } = work.job;
  const sources = getNeedSources(context);
  const { plan, cutList, usedQuantity } = createFinishedPlan(context.chance, {
    material,
    jobId,
    pieces: listCuttablePieces(calculateWorkNeeds(work, sources), material.id),
    createdAt: usedAt,
  });
  const needs = calculateWorkNeeds(work, {
    ...sources,
    plannedPieces: listPlannedPieces([cutList]),
  });
  const demands = [
    {
      jobId,
      usedAt,
      materialId: material.id,
      quantity: usedQuantity,
      sizes: null,
      needChecksum: null,
      cutPlanId: plan.id,
    },
    ...listStockNeeds(needs).map((need) => ({
      jobId,
      usedAt,
      materialId: need.material.id,
      quantity: need.remainingQuantity,
      sizes: getUsageSizes(need),
      needChecksum: need.checksum,
      cutPlanId: null,
    })),
  ];
  return { plan, cutList, demands };
}

/**
 * Each accepted casement job has one plan. The completed ones cut glass and profile in turn, and an
 * open one plans its glass and leaves its profile unplanned.
 */
export function createSampleCutting(
  context: CuttingContext,
  works: ReadonlyArray<SurveyedWork>,
): SampleCutting {
  const { chance, materials, today } = context;
  const glassAndProfile = materials.filter(isCutMaterial).slice(0, 2);
  const glass = nth(glassAndProfile, 0);
  const offcuts = createSampleOffcuts(chance, glassAndProfile);
  const casementWorks = works.filter(
    ({ stage }) => stage.quote === "accepted" && stage.survey?.product === "casement",
  );

  const finishedPlans = casementWorks
    .filter(({ workedOn }) => workedOn !== null)
    .map((work, index) => cutCompletedWork(context, work, nth(glassAndProfile, index)));
  const unfinishedPlans = casementWorks
    .filter(({ workedOn }) => workedOn === null)
    .map((work) =>
      createUnfinishedPlan(chance, {
        material: glass,
        offcuts: offcuts.filter(({ materialId }) => materialId === glass.id),
        jobId: work.job.id,
        pieces: listCuttablePieces(calculateWorkNeeds(work, getNeedSources(context)), glass.id),
        createdAt: chance.momentOn(getWorkingDay(today, -1)),
      }),
    );
  const plans = [...finishedPlans, ...unfinishedPlans];
  return {
    offcut: offcuts,
    cutPlan: plans.map(({ plan }) => plan),
    cutList: plans.map(({ cutList }) => cutList),
    demands: finishedPlans.flatMap(({ demands }) => demands),
  };
}

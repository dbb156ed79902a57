import type { Lists } from "@panetally/contracts/backup/format";
import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import { listCuttablePieces } from "@panetally/contracts/cutting/pieces";
import type { Offcut } from "@panetally/contracts/cutting/records";
import { addDays } from "@panetally/contracts/days";
import type { MaterialId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import { calculateNeeds } from "@panetally/contracts/openings/needs";
import type { Product } from "@panetally/contracts/products/records";
import { calculateRack } from "@panetally/contracts/stock/rack";
import type { StockAdjustment } from "@panetally/contracts/stock/records";
import {
  convertWholeCount,
  type CutMaterial,
  isCutMaterial,
} from "@panetally/contracts/stock/whole-stock";

import { nth, type Chance } from "./chance";
import {
  createFinishedPlan,
  createUnfinishedPlan,
  type FinishedPlan,
  type SamplePlan,
  type SizedUsage,
} from "./cut-plans";
import type { SampleProducts } from "./products";
import { addStockSize, createSampleOffcuts } from "./stock-sizes";
import type { SurveyedWork } from "./surveys";

type StockLists = Pick<Lists, "material" | "materialUsage" | "stockAdjustment">;
type CuttingLists = Pick<Lists, "offcut" | "cutPlan" | "cutList">;

const JOBS_PER_PLAN = 20;

/** Spreads the plans evenly over the paid jobs. Their offcuts have since been used up. */
function createFinishedPlans(
  chance: Chance,
  materials: ReadonlyArray<CutMaterial>,
  usages: Lists["materialUsage"],
  works: ReadonlyArray<SurveyedWork>,
): ReadonlyArray<FinishedPlan> {
  const materialsById = new Map(materials.map((material) => [material.id, material]));
  const paidJobIds = new Set(
    works.filter(({ stage }) => stage.invoice === "paid").map(({ job }) => job.id),
  );
  const candidates = usages
    .filter((usage): usage is SizedUsage => usage.sizes !== null && paidJobIds.has(usage.jobId))
    .flatMap((usage) => {
      const material = materialsById.get(usage.materialId);
      return material === undefined ? [] : [{ material, usage }];
    });
  const planCount = Math.min(candidates.length, Math.floor(works.length / JOBS_PER_PLAN));
  return Array.from({ length: planCount }, (_, index) => {
    const { material, usage } = nth(
      candidates,
      Math.floor((index * candidates.length) / planCount),
    );
    return createFinishedPlan(chance, material, usage);
  });
}

/** Plans the panes of each accepted job of `casement`, and leaves its profile unplanned. */
function createPanePlans(
  chance: Chance,
  glass: CutMaterial,
  offcuts: ReadonlyArray<Offcut>,
  works: ReadonlyArray<SurveyedWork>,
  casement: Product,
): ReadonlyArray<SamplePlan> {
  return works
    .filter(({ stage }) => stage.quote === "accepted" && stage.surveyedProduct === "casement")
    .map(({ job, stage, openings, enteredOn }) => {
      const needs = calculateNeeds({
        openings,
        products: [casement],
        materials: [glass],
        usages: [],
        orderedPieces: [],
        plannedPieces: [],
      });
      return createUnfinishedPlan(chance, {
        material: glass,
        offcuts: offcuts.filter(({ materialId }) => materialId === glass.id),
        jobId: job.id,
        pieces: listCuttablePieces(needs, glass.id),
        createdAt: chance.momentOn(addDays(enteredOn, stage.age - 1)),
      });
    });
}

/** Gives each plan's usage its new quantity, after the purchase for it. */
function applyFinishedPlans(
  { materialUsage, stockAdjustment }: StockLists,
  finishedPlans: ReadonlyArray<FinishedPlan>,
): Omit<StockLists, "material"> {
  const plansByUsageId = new Map(finishedPlans.map((finished) => [finished.usage.id, finished]));
  // The usages and their adjustments are in the same order.
  const plansByAdjustmentId = new Map(
    stockAdjustment
      .filter(({ reason }) => reason === "usage")
      .map(({ id }, index) => [id, plansByUsageId.get(nth(materialUsage, index).id)]),
  );
  return {
    materialUsage: materialUsage.map((usage) => plansByUsageId.get(usage.id)?.usage ?? usage),
    stockAdjustment: stockAdjustment.flatMap((adjustment) => {
      const finished = plansByAdjustmentId.get(adjustment.id);
      return finished === undefined
        ? [adjustment]
        : [finished.purchase, { ...adjustment, delta: -finished.usage.quantity }];
    }),
  };
}

/** The material's offcuts, and as many whole sheets or bars as leave it low on stock. */
function calculateLowQuantity(material: CutMaterial, offcuts: ReadonlyArray<Offcut>): Quantity {
  const totals = sumOffcuts(offcuts.filter(({ materialId }) => materialId === material.id));
  const rack = calculateRack({ ...material, quantity: material.lowStockThreshold }, totals);
  return convertWholeCount(rack.stock, rack.wholeCount) + totals.offcutQuantity;
}

/** Makes the recount of each material in `countedQuantities` arrive at that quantity. Returns each final balance too. */
function applyRecounts(
  adjustments: ReadonlyArray<StockAdjustment>,
  countedQuantities: ReadonlyMap<MaterialId, Quantity>,
) {
  const balances = new Map<MaterialId, Quantity>();
  const stockAdjustment = adjustments.map((adjustment) => {
    const { materialId, kind } = adjustment;
    const balance = balances.get(materialId) ?? 0;
    const counted = kind === "recount" ? countedQuantities.get(materialId) : undefined;
    const delta = counted === undefined ? adjustment.delta : counted - balance;
    balances.set(materialId, balance + delta);
    return { ...adjustment, delta };
  });
  return { stockAdjustment, balances };
}

/** Returns `stock` with stock sizes and cut plans. The casement's glass and profile also get offcuts. */
export function addSampleCutting(
  chance: Chance,
  stock: StockLists,
  works: ReadonlyArray<SurveyedWork>,
  { casement }: SampleProducts,
): StockLists & CuttingLists {
  const materials = stock.material.map(addStockSize);
  const cutMaterials = materials.filter(isCutMaterial);
  const [glass, profile] = [nth(cutMaterials, 0), nth(cutMaterials, 1)];
  const offcuts = createSampleOffcuts(chance, [glass, profile]);
  const unfinishedPlans = createPanePlans(chance, glass, offcuts, works, casement);
  const finishedPlans = createFinishedPlans(chance, cutMaterials, stock.materialUsage, works);
  const plans = [...finishedPlans, ...unfinishedPlans];

  const planned = applyFinishedPlans(stock, finishedPlans);
  const { stockAdjustment, balances } = applyRecounts(
    planned.stockAdjustment,
    new Map([glass, profile].map((each) => [each.id, calculateLowQuantity(each, offcuts)])),
  );
  return {
    material: materials.map((each) => ({ ...each, quantity: balances.get(each.id) ?? 0 })),
    materialUsage: planned.materialUsage,
    stockAdjustment,
    offcut: offcuts,
    cutPlan: plans.map(({ plan }) => plan),
    cutList: plans.map(({ cutList }) => cutList),
  };
}

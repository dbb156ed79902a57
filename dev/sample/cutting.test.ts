import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import {
  countWholeStock,
  findPlanDefect,
  listKeptRemnants,
  listUsedOffcuts,
} from "@panetally/contracts/cutting/plans";
import { sumOf } from "@panetally/contracts/numbers";
import { calculateRack } from "@panetally/contracts/stock/rack";
import {
  convertWholeCount,
  getWholeStock,
  isCutMaterial,
} from "@panetally/contracts/stock/whole-stock";
import { cutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { expect, test } from "vitest";

import { sampleZip } from "../../apps/mobile/test/lib/backup";
import { restoreOnNewDevice } from "../../packages/services/test/lib/backups";
import { createFormat1Zip } from "../lib/format-1-sample";
import { sampleBusiness } from "./business";
import { nth } from "./chance";

const today = "2026-03-01";
const business = sampleBusiness({ jobs: 300, years: 1, today });
const { lists } = business;
const cutMaterials = lists.material.filter(isCutMaterial);
const finishedPlans = lists.cutPlan.filter(({ finishedAt }) => finishedAt !== null);
const unfinishedPlans = lists.cutPlan.filter(({ finishedAt }) => finishedAt === null);

test("the casement's glass and profile are whole stock and offcuts, with nothing loose", () => {
  const racks = cutMaterials.slice(0, 2).map((material) => {
    const offcuts = lists.offcut.filter(({ materialId }) => materialId === material.id);
    return calculateRack(material, sumOffcuts(offcuts));
  });
  expect(racks).toMatchObject([
    { wholeCount: 1, offcutCount: 4, looseQuantity: 0 },
    { wholeCount: 3, offcutCount: 4, looseQuantity: 0 },
  ]);
});

test("tempered glass has no stock size", () => {
  expect(cutMaterials.filter(({ name }) => name.startsWith("Tempered"))).toEqual([]);
});

test("each material's quantity is the sum of its adjustments", () => {
  for (const { id, quantity } of lists.material) {
    const adjustments = lists.stockAdjustment.filter(({ materialId }) => materialId === id);
    expect(sumOf(adjustments.map(({ delta }) => delta))).toBe(quantity);
  }
});

test("each usage has an adjustment of its quantity", () => {
  const adjustments = lists.stockAdjustment.filter(({ reason }) => reason === "usage");
  expect(adjustments.map(({ jobId, materialId, delta }) => [jobId, materialId, -delta])).toEqual(
    lists.materialUsage.map(({ jobId, materialId, quantity }) => [jobId, materialId, quantity]),
  );
});

test("each plan yields exactly the pieces of its cut list", () => {
  for (const plan of lists.cutPlan) {
    const cutLists = lists.cutList.filter(({ cutPlanId }) => cutPlanId === plan.id);
    const { stockSize } = plan;
    expect(findPlanDefect({ plan, cutLists, stockSize, offcuts: lists.offcut })).toBeNull();
  }
});

test("a finished plan has one usage, for the stock opened less the offcuts kept", () => {
  for (const plan of finishedPlans) {
    const material = nth(
      cutMaterials.filter(({ id }) => id === plan.materialId),
      0,
    );
    const openedQuantity = convertWholeCount(getWholeStock(material), countWholeStock(plan));
    expect(lists.materialUsage.filter(({ cutPlanId }) => cutPlanId === plan.id)).toMatchObject([
      {
        jobId: lists.cutList.find(({ cutPlanId }) => cutPlanId === plan.id)?.jobId,
        materialId: material.id,
        quantity: openedQuantity - sumOffcuts(plan.newOffcuts).offcutQuantity,
      },
    ]);
  }
});

test("a finished plan has an offcut for each kept remnant", () => {
  for (const plan of finishedPlans)
    expect(plan.newOffcuts).toHaveLength(listKeptRemnants(plan).length);
});

test("one plan is unfinished, and it uses an offcut", () => {
  expect(unfinishedPlans.map((plan) => listUsedOffcuts(plan).length > 0)).toEqual([true]);
});

test("the unfinished plan is up to date, and the rack has its stock", async () => {
  const device = await restoreOnNewDevice(await sampleZip(business, today));
  expect(await device.database.read(cutPlanDetail, nth(unfinishedPlans, 0))).toMatchObject({
    defect: null,
    isOutdated: false,
    supply: { buyCount: 0, isActive: true },
  });
});

test("the format 1 sample restores with no cutting records", async () => {
  const device = await restoreOnNewDevice(await createFormat1Zip(business));
  expect(await device.records.snapshot()).toMatchObject({
    offcut: [],
    cutPlan: [],
    cutList: [],
    material: lists.material.map(({ quantity }) => ({ quantity, stockSize: null })),
    materialUsage: lists.materialUsage.map(() => ({ cutPlanId: null })),
  });
});

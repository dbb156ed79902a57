import { expect, test } from "vitest";

import { createCutPlan, replanCutting } from "../../src/cutting/plans";
import { removeStockSize } from "../../src/cutting/stock-size";
import { deleteJob } from "../../src/jobs/delete-job";
import { deleteProduct } from "../../src/products/products";
import { archiveMaterial, deleteMaterial, updateMaterial } from "../../src/stock/materials";
import { createFinish, createPieces, openWorkshop } from "../lib/workshop";

/** A finished plan with its offcut, and an unfinished one. */
async function openWithPlans() {
  const workshop = await openWorkshop();
  const finishedPlan = await workshop.cutPieces(createPieces([2000, 2000]));
  await workshop.run(workshop.createTypedPlan(createPieces([500, 500])));
  return { ...workshop, finishedPlan };
}

test("archiving a material writes off its offcuts, and keeps only its finished plans", async () => {
  const { run, snapshot, materialId, finishedPlan } = await openWithPlans();
  await run(archiveMaterial({ id: materialId }));
  expect(await snapshot()).toMatchObject({
    material: [{ quantity: 0 }],
    offcut: [],
    cutPlan: [finishedPlan],
  });
});

test("removing the stock size keeps the quantity and the finished plans", async () => {
  const { run, snapshot, materialId, finishedPlan } = await openWithPlans();
  await run(removeStockSize({ id: materialId }));
  expect(await snapshot()).toMatchObject({
    material: [{ quantity: 8000, stockSize: null }],
    offcut: [],
    cutPlan: [finishedPlan],
  });
});

test("the stock size stays while a recipe needs it to count its cuts", async () => {
  const { refusal, materialId } = await openWorkshop({ unit: "sheet" });
  expect((await refusal(removeStockSize({ id: materialId })))._tag).toBe("MaterialInRecipeError");
});

test("deleting a material deletes its offcuts and plans", async () => {
  const { run, snapshot, materialId, product, addOffcut, createTypedPlan } = await openWorkshop();
  await addOffcut(1000, 1000);
  await run(createTypedPlan(createPieces([500, 500])));
  await run(deleteProduct(product));
  await run(deleteMaterial({ id: materialId }));
  expect(await snapshot()).toMatchObject({ material: [], offcut: [], cutPlan: [], cutList: [] });
});

test.each([
  ["ft2", true],
  ["sheet", true],
  ["m", false],
  ["kg", false],
])("after a change of unit from m2 to %s, keeping the sheet's size is %s", async (unit, isKept) => {
  const { run, list, product, readStock, stockSize } = await openWorkshop({ wholeCount: 0 });
  await run(deleteProduct(product));
  await run(updateMaterial({ ...(await readStock()).material, unit, quantity: null }));
  expect(await list("material")).toMatchObject([{ unit, stockSize: isKept ? stockSize : null }]);
});

test("deleting a job without returning its materials keeps its offcuts", async () => {
  const { run, snapshot, job, finishedPlan } = await openWithPlans();
  await run(deleteJob({ id: job.id, returnMaterials: false }));
  expect(await snapshot()).toMatchObject({
    material: [{ quantity: 8000 }],
    offcut: finishedPlan.newOffcuts,
    cutPlan: [],
    cutList: [],
  });
});

test("returning a deleted job's materials makes its sheet whole, through a chain of plans", async () => {
  const { run, job, addOffcut, cutPieces, readStock } = await openWorkshop();
  const offcut = await addOffcut(400, 400);
  for (const sides of [
    [400, 400],
    [2000, 2000],
    [1000, 1000],
  ])
    await cutPieces(createPieces(sides));
  await run(deleteJob({ id: job.id, returnMaterials: true }));
  expect(await readStock()).toMatchObject({
    rack: { wholeCount: 2, looseQuantity: 0 },
    offcuts: [offcut],
  });
});

test("a sheet whose offcut another job has used does not become whole", async () => {
  const { run, job, addJob, cutPieces, readCounts } = await openWorkshop();
  await cutPieces(createPieces([2000, 2000]));
  await cutPieces(createPieces([1000, 1000]), await addJob());
  await run(deleteJob({ id: job.id, returnMaterials: true }));
  expect(await readCounts()).toEqual({ quantity: 11_000, whole: 1, offcuts: 1 });
});

/** An unfinished plan with 2 m² for each of two jobs. */
async function openWithSharedPlan() {
  const workshop = await openWorkshop();
  const { run, job, materialId } = workshop;
  const otherJob = await workshop.addJob();
  const lists = [job, otherJob].map(({ id }) => ({
    jobId: id,
    pieces: createPieces([1000, 2000]),
  }));
  const plan = await run(createCutPlan({ materialId, lists, mergedPlanIds: [] }));
  return { ...workshop, otherJob, plan };
}

test("a shared plan is planned again for the job that is left", async () => {
  const { run, job, readPlan, plan } = await openWithSharedPlan();
  await run(deleteJob({ id: job.id, returnMaterials: false }));
  expect((await readPlan(plan)).defect).toEqual({ reason: "piecesChanged" });
  expect((await run(replanCutting(plan))).layouts).toMatchObject([{ placements: [{}] }]);
});

test("a job that shared a finished plan returns only its share", async () => {
  const { run, job, readCounts, listUsedQuantities, plan } = await openWithSharedPlan();
  await run(createFinish(plan));
  await run(deleteJob({ id: job.id, returnMaterials: true }));
  expect(await listUsedQuantities()).toEqual([2000]);
  expect(await readCounts()).toEqual({ quantity: 10_000, whole: 1, offcuts: 1 });
});

test("a shared sheet becomes whole once all its jobs have returned their shares", async () => {
  const { run, job, otherJob, readCounts, plan } = await openWithSharedPlan();
  await run(createFinish(plan));
  for (const { id } of [job, otherJob]) await run(deleteJob({ id, returnMaterials: true }));
  expect(await readCounts()).toEqual({ quantity: 12_000, whole: 2, offcuts: 0 });
});

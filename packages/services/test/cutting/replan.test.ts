import { countWholeStock, listPlanPieces } from "@panetally/contracts/cutting/plans";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import { jobCutting } from "@panetally/persistence/queries/job-cutting";
import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { replanCutting, saveLayouts, tickCut } from "../../src/cutting/plans";
import { saveStockSize } from "../../src/cutting/stock-size";
import { deleteOpening, saveOpening } from "../../src/openings/openings";
import { saveProduct } from "../../src/products/products";
import { toSides } from "../lib/surveys";
import { createFinish, createPieces, openWorkshop, type Workshop } from "../lib/workshop";

const listSides = async ({ readPlan }: Workshop, plan: CutPlan) =>
  listPlanPieces((await readPlan(plan)).cutLists).map(({ sides }) => sides);

/** A plan for the only offcut, which another job has then used up. */
async function openWithUsedOffcut() {
  const workshop = await openWorkshop();
  const { code } = await workshop.addOffcut(1000, 1000);
  const plan = await workshop.run(workshop.createTypedPlan(createPieces([900, 900])));
  await workshop.cutPieces(createPieces([1000, 1000]), await workshop.addJob());
  return { ...workshop, plan, defect: { reason: "offcutGone", codes: [code] } };
}

test("a plan whose offcut was used elsewhere says so, and is not finished", async () => {
  const { refusal, readPlan, plan, defect } = await openWithUsedOffcut();
  expect(await readPlan(plan)).toMatchObject({ defect });
  expect(await refusal(createFinish(plan))).toMatchObject({ defect });
});

test("a plan whose offcut was used elsewhere is planned again from a sheet", async () => {
  const { run, readPlan, plan } = await openWithUsedOffcut();
  expect(countWholeStock(await run(replanCutting(plan)))).toBe(1);
  expect((await readPlan(plan)).defect).toBeNull();
});

test("a changed stock size is reported until the plan is planned again", async () => {
  const { run, materialId, stockSize, createTypedPlan, readPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000], 6)));
  await run(saveStockSize({ ...stockSize, materialId, sides: scaleSides(2000, 1000) }));
  expect((await readPlan(plan)).defect).toEqual({ reason: "stockSizeChanged" });
  expect(countWholeStock(await run(replanCutting(plan)))).toBe(3);
});

test("saving the same stock size again leaves a plan as it is", async () => {
  const { run, materialId, stockSize, createTypedPlan, readPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000])));
  await run(saveStockSize({ ...stockSize, materialId }));
  expect((await readPlan(plan)).defect).toBeNull();
});

/** A plan for two windows, of which the first has then been measured again. */
async function openWithChangedWindow() {
  const workshop = await openWorkshop();
  const opening = await workshop.addWindow(1000, 1000);
  await workshop.addWindow(600, 400);
  const plan = await workshop.planNeeds();
  await workshop.run(saveOpening({ ...opening, ...toSides(1010, 1000) }));
  return { ...workshop, plan };
}
const CHANGED_SIDES = [scaleSides(600, 400), scaleSides(1010, 1000)];

test("a plan is out of date once an opening has changed", async () => {
  const { read, job, readPlan, plan } = await openWithChangedWindow();
  expect((await readPlan(plan)).isOutdated).toBe(true);
  expect((await read(jobCutting, { jobId: job.id })).plans).toMatchObject([{ isOutdated: true }]);
});

test("planning again takes a changed opening's new size in place of the old", async () => {
  const workshop = await openWithChangedWindow();
  await workshop.run(replanCutting(workshop.plan));
  expect(await listSides(workshop, workshop.plan)).toEqual(CHANGED_SIDES);
});

test("a new plan that takes in an outdated one does not cut both sizes of an opening", async () => {
  const workshop = await openWithChangedWindow();
  expect(await listSides(workshop, await workshop.planNeeds())).toEqual(CHANGED_SIDES);
});

test("planning again drops a deleted opening and keeps typed sizes", async () => {
  const workshop = await openWorkshop();
  const opening = await workshop.addWindow(1000, 1000);
  await workshop.run(workshop.createTypedPlan(createPieces([600, 400])));
  const plan = await workshop.planNeeds();
  await workshop.run(deleteOpening(opening));
  await workshop.run(replanCutting(plan));
  expect(await listSides(workshop, plan)).toEqual([scaleSides(600, 400)]);
});

test("planning again follows a changed recipe", async () => {
  const workshop = await openWorkshop();
  const { run, product } = workshop;
  await workshop.addWindow(1000, 1000);
  const plan = await workshop.planNeeds();
  const recipe = product.recipe.map((part) => ({
    ...part,
    lengths: part.lengths.map((length) => ({ ...length, allowance: scaleSides(-6)[0]! })),
  }));
  await run(saveProduct({ ...product, recipe }));
  await run(replanCutting(plan));
  expect(await listSides(workshop, plan)).toEqual([scaleSides(994, 994)]);
});

test("merging another job's plan leaves one plan, on one sheet", async () => {
  const { run, list, job, addJob, addWindow, createTypedPlan, planNeeds } = await openWorkshop();
  const otherJob = await addJob();
  await run(createTypedPlan(createPieces([1000, 1000]), otherJob));
  await addWindow(1000, 1000);
  const plan = await planNeeds({ isIncluded: () => true });
  expect((await list("cutPlan")).map(countWholeStock)).toEqual([1]);
  expect(await list("cutList")).toMatchObject([
    { cutPlanId: plan.id, jobId: job.id },
    { cutPlanId: plan.id, jobId: otherJob.id },
  ]);
});

test("a plan with a ticked cut is not offered for merging", async () => {
  const { run, createTypedPlan, selectPieces } = await openWorkshop();
  const { id } = await run(createTypedPlan(createPieces([1000, 1000])));
  await run(tickCut({ id, cutIndex: 0, isTicked: true }));
  expect((await selectPieces({ isIncluded: () => true })).input.mergedPlanIds).toEqual([]);
});

test("layouts for other pieces are not saved", async () => {
  const { run, refusal, createTypedPlan } = await openWorkshop();
  const { id } = await run(createTypedPlan(createPieces([1000, 1000], 2)));
  const { stockSize, layouts } = await run(createTypedPlan(createPieces([1000, 1000])));
  expect(await refusal(saveLayouts({ id, stockSize, layouts }))).toMatchObject({
    defect: { reason: "piecesChanged" },
  });
});

test("layouts that a search found for an earlier stock size are not saved", async () => {
  const { run, refusal, materialId, stockSize, createTypedPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000], 2)));
  await run(saveStockSize({ materialId, ...stockSize, sides: scaleSides(1500, 1200) }));
  await run(replanCutting(plan));
  expect(await refusal(saveLayouts(plan))).toMatchObject({
    defect: { reason: "stockSizeChanged" },
  });
});

test.each([
  [{ minimumOffcut: scaleSides(250, 250) }, null],
  [{ sides: scaleSides(3210, 2250) }, { reason: "stockSizeChanged" }],
])("once a cut is ticked, changing %o gives the defect %o", async (changes, defect) => {
  const { run, materialId, stockSize, createTypedPlan, readPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000])));
  await run(tickCut({ id: plan.id, cutIndex: 0, isTicked: true }));
  await run(saveStockSize({ materialId, ...stockSize, ...changes }));
  expect((await readPlan(plan)).defect).toEqual(defect);
});

test("planning again can leave out a piece that no longer fits", async () => {
  const workshop = await openWorkshop();
  await workshop.addWindow(600, 400);
  const window = await workshop.addWindow(1000, 1000);
  const plan = await workshop.planNeeds();
  await workshop.run(saveOpening({ ...window, ...toSides(3600, 1000) }));
  await workshop.run(replanCutting({ id: plan.id, dropsUncuttable: true }));
  expect(await listSides(workshop, plan)).toEqual([scaleSides(600, 400)]);
});

test("a job lists its plan whose offcut was used elsewhere as out of date", async () => {
  const { read, job } = await openWithUsedOffcut();
  expect((await read(jobCutting, { jobId: job.id })).plans).toMatchObject([{ isOutdated: true }]);
});

test("two unfinished plans that use one offcut each name it", async () => {
  const { run, addOffcut, addJob, createTypedPlan, readPlan } = await openWorkshop();
  const { code } = await addOffcut(1000, 800);
  const first = await run(createTypedPlan(createPieces([900, 700])));
  const second = await run(createTypedPlan(createPieces([950, 750]), await addJob()));
  for (const plan of [first, second])
    expect((await readPlan(plan)).sharedOffcutCodes).toEqual([code]);
});

import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import { toRecutPiece } from "@panetally/contracts/cutting/pieces";
import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { createCutPlan, deleteCutPlan, replanCutting, tickCut } from "../../src/cutting/plans";
import { logNeeds } from "../../src/openings/log-needs";
import { expectAllOrNothing } from "../lib/suites";
import { BAR, createFinish, createPieces, openWorkshop } from "../lib/workshop";

test("the job gets one usage for the stock opened less the offcuts kept", async () => {
  const stockSize = { ...BAR, kerf: scaleSides(4)[0] };
  const { cutPieces, list, job } = await openWorkshop({ unit: "m", stockSize });
  const { id: cutPlanId } = await cutPieces(createPieces([3500], 2));
  const offcut = { sides: scaleSides(2496), quantity: 2496 };
  expect(await list("offcut")).toMatchObject([offcut, offcut]);
  expect(await list("materialUsage")).toMatchObject([{ jobId: job.id, cutPlanId, quantity: 7008 }]);
});

test("the job bears a remnant that is too small to keep", async () => {
  const { cutPieces, list, readCounts } = await openWorkshop();
  await cutPieces(createPieces([2900, 2000]));
  expect(await readCounts()).toEqual({ quantity: 6000, whole: 1, offcuts: 0 });
  expect(await list("job")).toMatchObject([{ actualCost: 60_00 }]);
});

test("a second job is cut from the first one's offcut", async () => {
  const { cutPieces, addJob, readStock, listUsedQuantities } = await openWorkshop();
  await cutPieces(createPieces([2000, 2000]));
  await cutPieces(createPieces([1000, 1200]), await addJob());
  expect(await listUsedQuantities()).toEqual([4000, 1200]);
  expect(await readStock()).toMatchObject({
    rack: { wholeCount: 1 },
    offcuts: [{ quantity: 800 }],
  });
});

test.each([
  ["area", "m2", {}, [2100, 2000], [700, 2000]],
  ["length", "m", BAR, [4350], [1450]],
])("jobs share a plan's stock and waste by %s", async (_name, unit, stockSize, ...sides) => {
  const { run, list, job, addJob, materialId } = await openWorkshop({ unit, stockSize });
  const lists = [job, await addJob()].map(({ id }, index) => ({
    jobId: id,
    pieces: createPieces(sides[index]!),
  }));
  await run(createFinish(await run(createCutPlan({ materialId, lists, mergedPlanIds: [] }))));
  expect(await list("materialUsage")).toMatchObject([
    { jobId: lists[0]!.jobId, quantity: 4500 },
    { jobId: lists[1]!.jobId, quantity: 1500 },
  ]);
});

test.each(["m2", "ft2", "sheet", "kg"])(
  "in %s, the usage and the offcuts add up to the sheet, and the other sheet stays whole",
  async (unit) => {
    const stockSize = { sides: scaleSides(3210, 2250), wholeQuantity: 72_225 };
    const workshop = await openWorkshop({ unit, stockSize });
    const before = await workshop.readCounts();
    const { newOffcuts } = await workshop.cutPieces(createPieces([777, 1013], 3));
    const [usedQuantity] = await workshop.listUsedQuantities();
    const { material, rack } = await workshop.readStock();
    expect(material.quantity + usedQuantity!).toBe(before.quantity);
    expect(rack).toMatchObject({ wholeCount: 1, looseQuantity: 0, ...sumOffcuts(newOffcuts) });
  },
);

test("finishing is one transaction", async () => {
  const { books, run, job, addWindow, addOffcut, planNeeds } = await openWorkshop();
  await addOffcut(1000, 1000);
  await addWindow(1000, 500);
  await addWindow(2000, 2000);
  await run(logNeeds({ jobId: job.id }));
  await expectAllOrNothing(books, createFinish(await planNeeds()));
});

test("a finish that lacks a sheet leaves the usages that it would replace", async () => {
  const { run, refusal, snapshot, job, addWindow, planNeeds } = await openWorkshop();
  await addWindow(1800, 1800, { pieces: 3 });
  await run(logNeeds({ jobId: job.id }));
  const plan = await planNeeds();
  const before = await snapshot();
  expect(await refusal(createFinish(plan))).toMatchObject({ missingCount: 1 });
  expect(await snapshot()).toEqual(before);
});

test("a finished plan cannot be finished, planned, ticked or deleted again", async () => {
  const { refusal, cutPieces } = await openWorkshop();
  const plan = await cutPieces(createPieces([1000, 1000]));
  const tick = tickCut({ id: plan.id, cutIndex: 0, isTicked: true });
  for (const action of [createFinish(plan), replanCutting(plan), tick, deleteCutPlan(plan)])
    expect(await refusal(action)).toMatchObject({ reason: "finished" });
});

test("finishing reports a material that has run low", async () => {
  const { run, createTypedPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([3000, 2000], 2)));
  expect(await run(createFinish(plan))).toMatchObject({ ranLow: { quantity: 0 } });
});

test("a pane that is cut again is a second usage, and the job needs nothing more", async () => {
  const workshop = await openWorkshop();
  await workshop.addWindow(1000, 2000);
  const plan = await workshop.planNeeds();
  await workshop.run(createFinish(plan));
  await workshop.cutPieces((await workshop.readPlan(plan)).cutLists[0]!.pieces.map(toRecutPiece));
  expect(await workshop.listUsedQuantities()).toEqual([2000, 2000]);
  expect(await workshop.readNeed()).toMatchObject({ plannedQuantity: 2000, remainingQuantity: 0 });
});

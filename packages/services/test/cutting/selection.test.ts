import { listPlanPieces } from "@panetally/contracts/cutting/plans";
import { newOrderData } from "@panetally/persistence/queries/order-editor";
import { expect, test } from "vitest";

import { addOpening, toSides } from "../lib/surveys";
import { createFinish, createPieces, openWorkshop } from "../lib/workshop";

test.each([
  ["recipes", ["Window"]],
  ["openings", ["Door"]],
  ["typed", []],
] as const)("a plan for the subject %s starts with the pieces %j", async (subject, labels) => {
  const { addWindow, selectPieces } = await openWorkshop();
  await addWindow(600, 400, { label: "Window" });
  await addWindow(800, 1900, { label: "Door", productId: null });
  const { input } = await selectPieces({ subject });
  expect(listPlanPieces(input.lists).map(({ label }) => label)).toEqual(labels);
});

test("another job's openings without a recipe can be cut together with this job's", async () => {
  const { run, job, addJob, addWindow, selectPieces } = await openWorkshop();
  const otherJob = await addJob();
  await addWindow(600, 400, { productId: null });
  await addOpening(run, otherJob.id, toSides(700, 500));
  const { input } = await selectPieces({ subject: "openings", isIncluded: () => true });
  expect(input.lists.map(({ jobId }) => jobId)).toEqual([job.id, otherJob.id]);
});

test("what was logged for another opening without a recipe is not replaced", async () => {
  const { run, list, addWindow, createUsage, planOneNeed } = await openWorkshop();
  await addWindow(1000, 1000, { productId: null });
  await addWindow(600, 400, { productId: null });
  await run(createUsage(1000));
  await run(createFinish(await planOneNeed(600, 400)));
  expect(await list("materialUsage", { cutPlanId: null })).toMatchObject([{ quantity: 1000 }]);
});

test("an order for a job's plans holds no opening that is still to be planned", async () => {
  const { run, read, job, addWindow, createTypedPlan } = await openWorkshop({ wholeCount: 0 });
  await addWindow(600, 400, { productId: null });
  await run(createTypedPlan(createPieces([1000, 1000])));
  const { proposal } = await read(newOrderData, { cuttingJobId: job.id });
  expect(proposal).toMatchObject({ glass: [], stock: [{ unit: "sheet", quantity: 1000 }] });
});

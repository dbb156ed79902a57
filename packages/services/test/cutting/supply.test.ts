import type { CutPlan } from "@panetally/contracts/cutting/records";
import { createStockItem } from "@panetally/contracts/orders/items";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { newOrderData } from "@panetally/persistence/queries/order-editor";
import { orderProposal } from "@panetally/persistence/queries/order-proposal";
import { reorderList } from "@panetally/persistence/queries/stock";
import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { createCutPlan, deleteCutPlan } from "../../src/cutting/plans";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { logNeeds } from "../../src/openings/log-needs";
import { setBoughtToOrder } from "../../src/stock/materials";
import { createFinish, createPieces, openWorkshop, type Workshop } from "../lib/workshop";

/** No two fit on one sheet. */
const createLargePanes = (count: number) => createPieces([1800, 1800], count);

/** Places the order that the plan's button starts. */
async function orderForPlan({ read, placeStockOrder }: Workshop, plan: CutPlan) {
  const { proposal, job } = await read(newOrderData, { cutPlanId: plan.id });
  return placeStockOrder(proposal.stock, job);
}

const readQuantityToBuy = async ({ read }: Workshop) =>
  (await read(reorderList, null))[0]?.quantityToBuy ?? 0;

test("planned pieces are neither needed nor short", async () => {
  const { addWindow, planNeeds, readNeed } = await openWorkshop({ wholeCount: 0 });
  await addWindow(1000, 1000);
  await planNeeds();
  expect(await readNeed()).toMatchObject({ pieces: [], remainingQuantity: 0, shortage: 0 });
});

test("the pieces of a deleted plan are needed again", async () => {
  const { run, addWindow, planNeeds, readNeed } = await openWorkshop();
  await addWindow(1000, 1000);
  await run(deleteCutPlan(await planNeeds()));
  expect((await readNeed()).remainingQuantity).toBe(1000);
});

test.each([
  ["before", [500, 2000]],
  ["after", [2000, 500]],
])("logging the needs %s the cutting takes only the unplanned pieces", async (moment, expected) => {
  const { run, job, addWindow, planOneNeed, listUsedQuantities } = await openWorkshop();
  await addWindow(1000, 2000);
  await addWindow(1000, 500);
  const actions = [logNeeds({ jobId: job.id }), createFinish(await planOneNeed(1000, 2000))];
  for (const action of moment === "before" ? actions : actions.reverse()) await run(action);
  expect(await listUsedQuantities()).toEqual(expected);
});

test("the same pieces cannot go into a second plan", async () => {
  const { run, refusal, addWindow, selectPieces } = await openWorkshop();
  await addWindow(1000, 1000);
  const { input } = await selectPieces();
  await run(createCutPlan(input));
  expect(await refusal(createCutPlan(input))).toMatchObject({
    defect: { reason: "piecesChanged" },
  });
});

test("an opening without a recipe that is planned is not ordered to size", async () => {
  const { read, job, addWindow, planNeeds } = await openWorkshop();
  await addWindow(1000, 1000, { productId: null });
  await planNeeds({ subject: "openings" });
  expect((await read(jobNeeds, { jobId: job.id }))!.piecesToOrder).toEqual([]);
});

test("a job's order proposes the sheets that its plan lacks, once", async () => {
  const { read, job, addWindow, planNeeds } = await openWorkshop({ wholeCount: 1 });
  await addWindow(1800, 1800, { pieces: 3 });
  await planNeeds();
  expect((await read(orderProposal, { jobId: job.id }))!.stock).toMatchObject([
    { unit: "sheet", quantity: 2000 },
  ]);
});

test("sheets that are on order for a plan are proposed nowhere again", async () => {
  const workshop = await openWorkshop({ wholeCount: 0 });
  const { run, read, job, materialId } = workshop;
  await run(setBoughtToOrder({ id: materialId, isBoughtToOrder: true }));
  await workshop.addWindow(1800, 1800, { pieces: 2 });
  const plan = await workshop.planNeeds();
  expect(await readQuantityToBuy(workshop)).toBe(12_000);
  await orderForPlan(workshop, plan);
  expect((await workshop.readPlan(plan)).supply).toMatchObject({ buyCount: 2, orderCount: 0 });
  expect(await read(orderProposal, { jobId: job.id })).toMatchObject({ glass: [], stock: [] });
  expect(await readQuantityToBuy(workshop)).toBe(0);
});

test("the reorder list buys a plan's sheet, though offcuts cover its area", async () => {
  const workshop = await openWorkshop({ wholeCount: 0 });
  for (const _ of [1, 2, 3]) await workshop.addOffcut(3000, 1000);
  await workshop.run(workshop.createTypedPlan(createLargePanes(1)));
  expect(await readQuantityToBuy(workshop)).toBe(6000);
});

test("the reorder list buys no sheet for a rounded thousandth", async () => {
  const workshop = await openWorkshop({ stockSize: { sides: scaleSides(3210, 2250) } });
  const { run, materialId, createTypedPlan } = workshop;
  await run(setBoughtToOrder({ id: materialId, isBoughtToOrder: true }));
  for (const _ of [1, 2]) await run(createTypedPlan(createLargePanes(1)));
  expect(await readQuantityToBuy(workshop)).toBe(0);
});

test("two plans do not count on one sheet", async () => {
  const { run, addJob, createTypedPlan, readPlan } = await openWorkshop({ wholeCount: 1 });
  const firstPlan = await run(createTypedPlan(createLargePanes(1)));
  const secondPlan = await run(createTypedPlan(createLargePanes(1), await addJob()));
  expect((await readPlan(firstPlan)).supply).toMatchObject({ rackCount: 1, buyCount: 0 });
  expect((await readPlan(secondPlan)).supply).toMatchObject({ buyCount: 1, reservedCount: 1 });
});

test("a cancelled job's plan holds no sheet back", async () => {
  const { run, job, addJob, createTypedPlan, readPlan } = await openWorkshop({ wholeCount: 1 });
  await run(createTypedPlan(createLargePanes(1)));
  await run(setJobStatus({ id: job.id, status: "cancelled" }));
  const plan = await run(createTypedPlan(createLargePanes(1), await addJob()));
  expect((await readPlan(plan)).supply).toMatchObject({ rackCount: 1, buyCount: 0 });
});

test("a plan counts on the sheet that its job has already logged", async () => {
  const { run, job, addWindow, planNeeds, readPlan } = await openWorkshop({ wholeCount: 1 });
  await addWindow(1800, 1800);
  await run(logNeeds({ jobId: job.id }));
  expect((await readPlan(await planNeeds())).supply).toMatchObject({ rackCount: 1, buyCount: 0 });
});

test("two plans of one job do not both count on its logged sheet", async () => {
  const { run, addWindow, createUsage, planOneNeed, readPlan } = await openWorkshop({
    wholeCount: 1,
  });
  await addWindow(1800, 1800, { pieces: 2 });
  await run(createUsage(6000));
  await planOneNeed(1800, 1800);
  expect((await readPlan(await planOneNeed(1800, 1800))).supply).toMatchObject({ buyCount: 1 });
});

test.each([1, 2])(
  "an order from a plan for %i jobs serves that plan, though an earlier one lacks sheets too",
  async (jobCount) => {
    const workshop = await openWorkshop({ wholeCount: 0 });
    const { run, materialId, addJob, createTypedPlan, readPlan } = workshop;
    const firstPlan = await run(createTypedPlan(createLargePanes(3)));
    const lists = [await addJob(), await addJob()]
      .slice(0, jobCount)
      .map(({ id }) => ({ jobId: id, pieces: createLargePanes(1) }));
    const secondPlan = await run(createCutPlan({ materialId, lists, mergedPlanIds: [] }));
    await orderForPlan(workshop, secondPlan);
    expect((await readPlan(secondPlan)).supply).toMatchObject({ orderCount: 0 });
    expect((await readPlan(firstPlan)).supply).toMatchObject({ orderCount: 3 });
  },
);

test("the spare sheets of an order serve another job's plan", async () => {
  const workshop = await openWorkshop({ wholeCount: 0 });
  const { run, job, addJob, createTypedPlan } = workshop;
  await run(createTypedPlan(createLargePanes(1)));
  const plan = await run(createTypedPlan(createLargePanes(3), await addJob()));
  await workshop.placeStockOrder(
    [createStockItem((await workshop.readStock()).material, 18_000)],
    job,
  );
  expect((await workshop.readPlan(plan)).supply).toMatchObject({ buyCount: 3, orderCount: 1 });
});

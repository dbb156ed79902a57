import { describe, expect, test } from "vitest";

import { undoCutPlan } from "../../src/cutting/undo-plan";
import { logNeeds } from "../../src/openings/log-needs";
import { deleteUsage, updateUsage } from "../../src/stock/usages";
import {
  createFinish,
  createPieces,
  createSizes,
  openWorkshop,
  type Workshop,
} from "../lib/workshop";

/** Windows of 3 m² and 1 m². Cutting either leaves no waste. */
async function openWithWindows() {
  const workshop = await openWorkshop();
  await workshop.addWindow(1500, 2000);
  await workshop.addWindow(500, 2000);
  return workshop;
}

describe.each([
  ["from the needs", ({ job }: Workshop) => logNeeds({ jobId: job.id })],
  ["by sizes", ({ createUsage }: Workshop) => createUsage(createSizes([2000, 1500], [500, 2000]))],
  ["by quantity", ({ createUsage }: Workshop) => createUsage(4000)],
])("a usage that was logged %s", (_name, createUsage) => {
  async function openLogged() {
    const workshop = await openWithWindows();
    await workshop.run(createUsage(workshop));
    return { ...workshop, usage: (await workshop.list("materialUsage"))[0]! };
  }

  test("is replaced by a plan for its pieces", async () => {
    const { run, list, planNeeds, readCounts } = await openLogged();
    const plan = await planNeeds();
    await run(createFinish(plan));
    expect(await list("materialUsage")).toMatchObject([{ cutPlanId: plan.id, quantity: 4000 }]);
    expect(await readCounts()).toMatchObject({ quantity: 8000, whole: 1 });
  });

  test("keeps the part that a plan does not cut", async () => {
    const { run, planOneNeed, listUsedQuantities } = await openLogged();
    await run(createFinish(await planOneNeed(1500, 2000)));
    expect(await listUsedQuantities()).toEqual([1000, 3000]);
  });

  test("stays if the user says that it was for something else", async () => {
    const { run, list, planNeeds, usage } = await openLogged();
    await run(createFinish(await planNeeds(), [usage.id]));
    expect(await list("materialUsage")).toMatchObject([usage, { quantity: 4000 }]);
  });

  test("comes back when the plan is undone", async () => {
    const { run, list, planNeeds, usage } = await openLogged();
    const plan = await planNeeds();
    await run(createFinish(plan));
    await run(undoCutPlan(plan));
    expect(await list("materialUsage")).toEqual([usage]);
  });

  test("gets back from an undone plan only what that plan took", async () => {
    const { run, planOneNeed, listUsedQuantities } = await openLogged();
    const firstPlan = await planOneNeed(1500, 2000);
    await run(createFinish(firstPlan));
    const secondPlan = await planOneNeed(500, 2000);
    await run(createFinish(secondPlan));
    await run(undoCutPlan(secondPlan));
    expect(await listUsedQuantities()).toEqual([3000, 1000]);
  });
});

/** Logs both windows, and then cuts the large one by a plan, which leaves a usage of 1 m². */
async function openPartlyReplaced() {
  const workshop = await openWithWindows();
  await workshop.run(workshop.createUsage(4000));
  const plan = await workshop.planOneNeed(1500, 2000);
  await workshop.run(createFinish(plan));
  return { ...workshop, plan, usage: (await workshop.list("materialUsage"))[0]! };
}

test("an undo keeps what the user has changed in a reduced usage", async () => {
  const { run, list, plan, usage } = await openPartlyReplaced();
  await run(updateUsage({ ...usage, quantity: 1500, note: "One cracked" }));
  await run(undoCutPlan(plan));
  expect(await list("materialUsage")).toMatchObject([{ quantity: 4500, note: "One cracked" }]);
});

test("an undo does not bring back the part of a usage that the user has deleted", async () => {
  const { run, listUsedQuantities, plan, usage } = await openPartlyReplaced();
  await run(deleteUsage(usage));
  await run(undoCutPlan(plan));
  expect(await listUsedQuantities()).toEqual([3000]);
});

test("two plans that each took a part of a usage can be undone in the order of finishing", async () => {
  const workshop = await openWorkshop();
  const { run, addWindow, planOneNeed } = workshop;
  await addWindow(3000, 2000, { pieces: 2 });
  await run(workshop.createUsage(12_000));
  const plans = [];
  for (const _ of [1, 2]) {
    plans.push(await planOneNeed(3000, 2000));
    await run(createFinish(plans.at(-1)!));
  }
  for (const plan of plans) await run(undoCutPlan(plan));
  expect(await workshop.listUsedQuantities()).toEqual([12_000]);
});

test("a usage from the needs is replaced though the unplanned window was logged by its size", async () => {
  const { run, job, createUsage, planOneNeed, listUsedQuantities } = await openWithWindows();
  await run(createUsage(createSizes([500, 2000])));
  await run(logNeeds({ jobId: job.id }));
  await run(createFinish(await planOneNeed(1500, 2000)));
  expect(await listUsedQuantities()).toEqual([1000, 3000]);
});

test("a plan for typed sizes leaves the usages of other pieces alone", async () => {
  const { run, createUsage, cutPieces, listUsedQuantities } = await openWorkshop();
  await run(createUsage(700));
  await run(createUsage(createSizes([600, 500])));
  await cutPieces(createPieces([1000, 2000]));
  expect(await listUsedQuantities()).toEqual([700, 300, 2000]);
});

test("a plan leaves another job's usage alone", async () => {
  const { run, addJob, createUsage, planNeeds, listUsedQuantities } = await openWithWindows();
  await run(createUsage(createSizes([500, 2000]), await addJob()));
  await run(createFinish(await planNeeds()));
  expect(await listUsedQuantities()).toEqual([1000, 4000]);
});

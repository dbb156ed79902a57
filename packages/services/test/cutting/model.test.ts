import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import { sumOf } from "@panetally/contracts/numbers";
import { sumUsageCosts } from "@panetally/contracts/stock/usage";
import { planSupplies } from "@panetally/persistence/queries/plan-supplies";
import { scaleSides } from "@panetally/persistence/test/builders";
import fc from "fast-check";
import { expect, test } from "vitest";

import type { Action } from "../../src/action";
import { discardOffcut, saveOffcut } from "../../src/cutting/offcuts";
import { createCutPlan, deleteCutPlan, replanCutting } from "../../src/cutting/plans";
import { undoCutPlan } from "../../src/cutting/undo-plan";
import { deleteJob } from "../../src/jobs/delete-job";
import { logNeeds } from "../../src/openings/log-needs";
import { saveOpening } from "../../src/openings/openings";
import { recountStock } from "../../src/stock/adjust-stock";
import { runWithoutOffcuts } from "../../src/stock/offcut-guard";
import { deleteUsage, updateUsage } from "../../src/stock/usages";
import { addOpening, toSides } from "../lib/surveys";
import { BAR, createFinish, createPieces, openWorkshop, type Workshop } from "../lib/workshop";

const WEIGHTS = {
  planTyped: 3,
  planNeeds: 4,
  finish: 8,
  undo: 4,
  replan: 2,
  deletePlan: 1,
  saveOpening: 3,
  logNeeds: 2,
  logUsage: 2,
  editUsage: 1,
  deleteUsage: 1,
  buy: 3,
  recount: 1,
  saveOffcut: 2,
  discardOffcut: 1,
  deleteJob: 1,
};
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
  Array.from({ length: weight }, () => kind as keyof typeof WEIGHTS),
);

const STEP = fc.record({
  kind: fc.constantFrom(...KINDS),
  choice: fc.nat(1000),
  width: fc.integer({ min: 300, max: 2200 }),
  height: fc.integer({ min: 300, max: 2200 }),
  count: fc.integer({ min: 1, max: 3 }),
  flag: fc.boolean(),
});
type Step = typeof STEP extends fc.Arbitrary<infer Value> ? Value : never;
type Snapshot = Awaited<ReturnType<Workshop["snapshot"]>>;

/** Undefined if the step has no record to act on. */
async function createAction(
  workshop: Workshop,
  { kind, choice, width, height, count, flag }: Step,
  stored: Snapshot,
): Promise<Action<unknown> | undefined> {
  const { materialId, stockSize } = workshop;
  const pick = <Item>(items: ReadonlyArray<Item>): Item | undefined => items[choice % items.length];
  const job = pick(stored.job)!;
  const usage = pick(stored.materialUsage);
  const offcut = pick(stored.offcut);
  const openPlan = pick(stored.cutPlan.filter(({ finishedAt }) => finishedAt === null));
  const finishedPlan = pick(stored.cutPlan.filter(({ finishedAt }) => finishedAt !== null));
  const sides = [width, height].slice(0, stockSize.sides.length);
  switch (kind) {
    case "planTyped":
      return workshop.createTypedPlan(createPieces(sides, count), job);
    case "planNeeds": {
      const isIncluded = flag ? () => true : undefined;
      return createCutPlan((await workshop.selectPieces({ job, isIncluded })).input);
    }
    case "finish":
      return openPlan && createFinish(openPlan, usage && count === 1 ? [usage.id] : []);
    case "undo":
      return finishedPlan && undoCutPlan(finishedPlan);
    case "replan":
      return openPlan && replanCutting(openPlan);
    case "deletePlan":
      return openPlan && deleteCutPlan(openPlan);
    case "saveOpening": {
      const opening = pick(stored.opening);
      return opening && saveOpening({ ...opening, ...toSides(width, height), pieces: count });
    }
    case "logNeeds":
      return logNeeds({ jobId: job.id });
    case "logUsage":
      return workshop.createUsage(width * count, job);
    case "editUsage":
      return usage && updateUsage({ ...usage, quantity: width * count, sizes: null });
    case "deleteUsage":
      return usage && deleteUsage(usage);
    case "buy":
      return workshop.createPurchase(count, { unitCost: width * 10 });
    case "recount": {
      const quantity = flag ? count * 1000 : width;
      return recountStock({ materialId, quantity, isByWhole: flag, note: null });
    }
    case "saveOffcut": {
      const id = flag && offcut ? offcut.id : null;
      return saveOffcut({ id, materialId, measure: "mm", sides: scaleSides(...sides) });
    }
    case "discardOffcut":
      return offcut && discardOffcut(offcut);
    case "deleteJob":
      return deleteJob({ id: job.id, returnMaterials: flag });
  }
}

const getQuantity = ({ material }: Snapshot) => material[0]!.quantity;

const sumUsages = (usages: Snapshot["materialUsage"]) =>
  sumOf(usages.map(({ quantity }) => quantity));

function expectConsistent(stored: Snapshot) {
  const quantity = getQuantity(stored);
  expect(sumOf(stored.stockAdjustment.map(({ delta }) => delta))).toBe(quantity);
  expect(quantity).toBeGreaterThanOrEqual(sumOffcuts(stored.offcut).offcutQuantity);
  expect(new Set(stored.offcut.map(({ code }) => code)).size).toBe(stored.offcut.length);
  expect(new Set(stored.cutList.map(({ cutPlanId }) => cutPlanId)).size).toBe(
    stored.cutPlan.length,
  );
  for (const { id, actualCost } of stored.job) {
    const usages = stored.materialUsage.filter(({ jobId }) => jobId === id);
    const adjustments = stored.stockAdjustment.filter(({ jobId }) => jobId === id);
    expect(sumUsages(usages) + sumOf(adjustments.map(({ delta }) => delta))).toBe(0);
    expect(actualCost ?? 0).toBe(sumUsageCosts(usages));
  }
}

/** Keeps two jobs with two windows each in play. */
async function replenishJobs({ run, list, addJob, product }: Workshop) {
  while ((await list("job")).length < 2) await addJob();
  for (const { id: jobId } of await list("job")) {
    while ((await list("opening", { jobId })).length < 2)
      await addOpening(run, jobId, { productId: product.id });
  }
}

/** Answers the question about offcuts as a user does, and returns "ok" or the failure's tag. */
async function runStep(workshop: Workshop, action: Action<unknown>, before: Snapshot) {
  const outcome = await workshop.runAction(action);
  if (outcome.ok) return "ok";
  expect(await workshop.snapshot()).toEqual(before);
  const { failure } = outcome;
  if (failure._tag === "OffcutsExceedStockError")
    await workshop.run(
      runWithoutOffcuts(
        failure.offcuts.map(({ id }) => id),
        action,
      ),
    );
  return failure._tag;
}

const FREQUENT_RESULTS = [
  "ok",
  "WholeShortageError",
  "OffcutsExceedStockError",
  "OffcutUsedError",
  "CutPlanDefectError",
];
// Whether these occur depends on the optimiser's layouts.
const RARE_RESULTS = ["NotEnoughStock", "ShortageError", "CutPlanStateError"];

const STEPS_THAT_KEEP_WHOLE_COUNT = ["saveOffcut", "discardOffcut"];

const MATERIALS = fc.constantFrom(
  { unit: "m2", stockSize: { sides: scaleSides(3210, 2250) } },
  { unit: "sheet", stockSize: { sides: scaleSides(3210, 2250), trim: scaleSides(10)[0] } },
  { unit: "ft", stockSize: { ...BAR, kerf: scaleSides(4)[0] } },
  { unit: "kg", stockSize: { ...BAR, wholeQuantity: 4321 } },
);

test("stock stays consistent through plans, undoing, recounts, offcuts and deleted jobs", async () => {
  const results = new Set<string>();
  const history = fc.array(STEP, { minLength: 60, maxLength: 80 });
  const property = fc.asyncProperty(MATERIALS, history, async (options, steps) => {
    const workshop = await openWorkshop(options);
    for (const step of steps) {
      await replenishJobs(workshop);
      const before = await workshop.snapshot();
      const action = await createAction(workshop, step, before);
      if (action === undefined) continue;
      const { whole } = await workshop.readCounts();
      const supplies = await workshop.read(planSupplies, {});
      const result = await runStep(workshop, action, before);
      const after = await workshop.snapshot();
      results.add(result);

      expectConsistent(after);
      if (STEPS_THAT_KEEP_WHOLE_COUNT.includes(step.kind))
        expect((await workshop.readCounts()).whole).toBe(whole);
      if (supplies.every(({ returnedQuantity }) => returnedQuantity === 0))
        expect(sumOf(supplies.map(({ rackCount }) => rackCount))).toBeLessThanOrEqual(whole);
      if (step.kind === "finish" && result === "ok" && step.flag) {
        const plan = after.cutPlan.find(
          ({ finishedAt }, index) => finishedAt !== before.cutPlan[index]!.finishedAt,
        );
        await workshop.run(undoCutPlan(plan!));
        const undone = await workshop.snapshot();
        expect(getQuantity(undone)).toBe(getQuantity(before));
        expect(new Set(undone.offcut)).toEqual(new Set(before.offcut));
        expect(new Set(undone.materialUsage)).toEqual(new Set(before.materialUsage));
      }
    }
  });
  await fc.assert(property, { seed: 20_260_310, numRuns: 12, endOnFailure: true });

  for (const result of RARE_RESULTS) results.delete(result);
  expect(results).toEqual(new Set(FREQUENT_RESULTS));
});

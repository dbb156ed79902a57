import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { discardOffcut, saveOffcut } from "../../src/cutting/offcuts";
import { tickCut } from "../../src/cutting/plans";
import { undoCutPlan } from "../../src/cutting/undo-plan";
import { deleteUsage } from "../../src/stock/usages";
import { expectAllOrNothing } from "../lib/suites";
import { createFinish, createPieces, openWorkshop } from "../lib/workshop";

/** A finished plan that has used an offcut and a sheet, and kept a remnant of each. */
async function openFinished() {
  const workshop = await openWorkshop({ wholeCount: 1 });
  const offcut = await workshop.addOffcut(1100, 1100);
  const plan = await workshop.cutPieces([
    ...createPieces([2500, 2000]),
    ...createPieces([1100, 700]),
  ]);
  return { ...workshop, offcut, plan };
}

test("an undo puts the sheet and the old offcut back, and removes the usage", async () => {
  const { run, snapshot, offcut, plan } = await openFinished();
  await run(undoCutPlan(plan));
  expect(await snapshot()).toMatchObject({
    material: [{ quantity: 7210 }],
    offcut: [offcut],
    materialUsage: [],
    job: [{ actualCost: 0 }],
    cutPlan: [{ finishedAt: null, newOffcuts: [] }],
  });
});

test("an undo is one transaction", async () => {
  const { books, plan } = await openFinished();
  await expectAllOrNothing(books, undoCutPlan(plan));
});

test("an undone plan can be finished again", async () => {
  const { run, readCounts, plan } = await openFinished();
  const expected = await readCounts();
  await run(undoCutPlan(plan));
  await run(createFinish(plan));
  expect(await readCounts()).toEqual(expected);
});

test("an undone plan keeps its ticks", async () => {
  const { run, createTypedPlan, readPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000])));
  await run(tickCut({ id: plan.id, cutIndex: 1, isTicked: true }));
  await run(createFinish(plan));
  await run(undoCutPlan(plan));
  expect((await readPlan(plan)).plan.tickedCuts).toEqual([1]);
});

test("a plan that is not finished cannot be undone", async () => {
  const { run, refusal, createTypedPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([1000, 1000])));
  expect(await refusal(undoCutPlan(plan))).toMatchObject({ reason: "notFinished" });
});

test.each(["cut", "discarded", "measured again"])(
  "an undo is refused once a new offcut has been %s",
  async (change) => {
    const { run, refusal, cutPieces } = await openWorkshop();
    const plan = await cutPieces(createPieces([2000, 2000]));
    const offcut = plan.newOffcuts[0]!;
    if (change === "cut") await cutPieces(createPieces([500, 500]));
    else if (change === "discarded") await run(discardOffcut(offcut));
    else await run(saveOffcut({ ...offcut, sides: scaleSides(900, 900) }));
    expect(await refusal(undoCutPlan(plan))).toMatchObject({ codes: [offcut.code] });
  },
);

test("a plan can be undone after the plan that used its offcut", async () => {
  const { run, cutPieces, readCounts } = await openWorkshop();
  const firstPlan = await cutPieces(createPieces([2000, 2000]));
  await run(undoCutPlan(await cutPieces(createPieces([500, 500]))));
  await run(undoCutPlan(firstPlan));
  expect(await readCounts()).toEqual({ quantity: 12_000, whole: 2, offcuts: 0 });
});

test("an undo after the plan's usage was deleted returns the stock only once", async () => {
  const { run, list, readCounts, plan } = await openFinished();
  await run(deleteUsage((await list("materialUsage"))[0]!));
  await run(undoCutPlan(plan));
  expect(await readCounts()).toEqual({ quantity: 7210, whole: 1, offcuts: 1 });
});

test("an offcut that comes back gets another code if its own has been given again", async () => {
  const { run, put, list, addOffcut, offcut, plan } = await openFinished();
  await put("offcut", { ...(await addOffcut(400, 400)), code: offcut.code });
  await run(undoCutPlan(plan));
  expect(new Set((await list("offcut")).map(({ code }) => code)).size).toBe(2);
});

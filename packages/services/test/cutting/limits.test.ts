import { scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { createCutPlan } from "../../src/cutting/plans";
import { BAR, createPieces, createSizes, openWorkshop } from "../lib/workshop";

test("a piece that fits no stock is named before planning, and the others are planned", async () => {
  const { addWindow, selectPieces } = await openWorkshop();
  await addWindow(3100, 1000, { label: "Shop front" });
  await addWindow(1000, 3000);
  expect(await selectPieces()).toMatchObject({
    pieceCount: 1,
    uncuttablePieces: [{ label: "Shop front", partName: "Pane" }],
  });
});

test.each([
  ["is too long", {}, [3001, 500]],
  ["would have to be turned", { canRotate: false }, [1000, 2500]],
  ["fits only without the trim", { trim: scaleSides(10)[0] }, [3000, 1000]],
  ["has two sides, for a bar", BAR, [1000, 1000]],
])("a plan is refused with the piece that %s", async (_name, stockSize, sides) => {
  const { refusal, createTypedPlan } = await openWorkshop({ unit: "piece", stockSize });
  const pieces = createPieces(sides, 1, { label: "Hall" });
  expect(await refusal(createTypedPlan(pieces))).toMatchObject({
    _tag: "UncuttablePiecesError",
    pieces,
  });
});

test("a piece that only an offcut can yield is planned from it", async () => {
  const { run, addOffcut, createTypedPlan } = await openWorkshop();
  const offcut = await addOffcut(3210, 600);
  const plan = await run(createTypedPlan(createPieces([3100, 500])));
  expect(plan.layouts).toMatchObject([{ offcut }]);
});

test("a pane of less than a thousandth of a sheet is offered for planning", async () => {
  const { addWindow, selectPieces } = await openWorkshop({ unit: "sheet" });
  await addWindow(50, 50);
  expect((await selectPieces()).pieceCount).toBe(1);
});

test("a plan without pieces is refused", async () => {
  const { refusal, createTypedPlan } = await openWorkshop();
  expect(await refusal(createTypedPlan([]))).toMatchObject({ reason: "noPieces" });
});

test("2,000 pieces are planned", async () => {
  const { run, createTypedPlan, readPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([500, 500], 2000)));
  expect((await readPlan(plan)).defect).toBeNull();
});

test.each([2001, 100_000])("a typed row of %i pieces is refused", async (pieces) => {
  const { refusal, selectPieces } = await openWorkshop();
  const { measure, rows } = createSizes([500, 500]);
  const { input } = await selectPieces({
    typedSizes: { measure, rows: [{ ...rows[0]!, pieces }] },
  });
  expect(await refusal(createCutPlan(input))).toMatchObject({
    _tag: "PieceLimitError",
    limit: 2000,
  });
});

test("the pieces of a merged plan count towards the limit, and a refusal keeps that plan", async () => {
  const { run, refusal, list, materialId, job, createTypedPlan } = await openWorkshop();
  const plan = await run(createTypedPlan(createPieces([500, 500])));
  const lists = [{ jobId: job.id, pieces: createPieces([500, 500], 2000) }];
  const failure = await refusal(createCutPlan({ materialId, lists, mergedPlanIds: [plan.id] }));
  expect(failure._tag).toBe("PieceLimitError");
  expect(await list("cutPlan")).toEqual([plan]);
});

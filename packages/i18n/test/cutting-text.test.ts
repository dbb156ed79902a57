import { getPlanMeasure, labelLayouts } from "@panetally/contracts/cutting/labelled-layouts";
import { createProblem, toCutLayouts } from "@panetally/contracts/cutting/problem";
import type { CutPiece } from "@panetally/contracts/cutting/records";
import type { JobId } from "@panetally/contracts/ids";
import type { Measure, StockSize } from "@panetally/contracts/stock/records";
import { expect, test } from "vitest";

import { searchPlans } from "../../optimiser/src/search";
import { createCutPiece, createStockSize, scaleSides } from "../../persistence/test/lib/builders";
import {
  describeCut,
  describeStockCount,
  describeUncuttable,
  listLegendLines,
} from "../src/cutting-text";
import { localizerFor, plainSpaces } from "./lib/localizer";

const localizer = localizerFor("en-US");

const createPiece = (measure: Measure, ...sides: number[]) =>
  createCutPiece({ measure, sides: scaleSides(...sides) });

const createBar = (measure: Measure, length: number, kerf: number) =>
  createStockSize({
    measure,
    sides: scaleSides(length),
    kerf: scaleSides(kerf)[0],
    minimumOffcut: scaleSides(12),
    canRotate: false,
  });

/** The texts of the first layout. They are sorted, since the order of the pieces is the optimiser's choice. */
function describePlan(stockSize: StockSize, pieces: CutPiece[]) {
  const [state] = searchPlans(createProblem(stockSize, [], pieces), "default");
  const plan = { stockSize, layouts: toCutLayouts(state!.plan, []), newOffcuts: [] };
  const layout = labelLayouts(plan, [{ jobId: "job" as JobId, pieces }])[0]!;
  const context = { stockSize, measure: getPlanMeasure(plan, pieces), localizer };
  const cuts = layout.cuts.map((cut) => describeCut(cut, layout, null, context));
  return {
    cuts,
    instructions: cuts.map(({ instruction }) => plainSpaces(instruction)).sort(),
    sizes: listLegendLines(layout, null, context)
      .map((line) => plainSpaces(line).split(" · ")[1])
      .sort(),
  };
}

test.each([
  [35.375, "35 3/8"],
  [35.0625, "35 1/16"],
  [35.015_625, "35 1/64"],
  [35.3, "35.3"],
])("a cut of %d in is given as %s", (length, expected) => {
  const { instructions } = describePlan(createBar("in", 240, 0.1875), [createPiece("in", length)]);
  expect(instructions).toEqual([`Cut ${expected} in`]);
});

test("a piece in inches is cut in inches from a bar in millimetres", () => {
  const { instructions } = describePlan(createBar("mm", 6000, 4), [createPiece("in", 35.375)]);
  expect(instructions).toEqual(["Cut 35 3/8 in"]);
});

test("pieces in mixed measures are cut in the stock's to a tenth, and listed in their own", () => {
  const pieces = [createPiece("in", 35.375), createPiece("cm", 120)];
  const instruction = expect.stringMatching(/^Cut \d+(\.5)? mm$/);
  expect(describePlan(createBar("mm", 6000, 4), pieces)).toMatchObject({
    instructions: [instruction, instruction],
    sizes: ["120 cm × 1", "35 3/8 in × 1"],
  });
});

test("a sheet in millimetres is described to the nearest 64th for a pane in inches", () => {
  const stockSize = createStockSize({ canRotate: false });
  const { cuts } = describePlan(stockSize, [createPiece("in", 35.375, 20.5)]);
  expect(plainSpaces(cuts[0]!.region!)).toBe("On the 126 3/8 × 88 37/64 in");
});

test("a cut names the pieces on both of its sides", () => {
  const pieces = [{ ...createPiece("mm", 2998), label: "Hall", pieces: 2 }];
  expect(describePlan(createBar("mm", 6000, 4), pieces).cuts).toMatchObject([
    { result: "Gives A · Hall + A · Hall" },
  ]);
});

test.each([
  [3, 4, "3 sheets and 4 offcuts"],
  [1, 0, "1 sheet"],
  [0, 1, "1 offcut"],
  [0, 0, "0 sheets"],
])("%i sheets and %i offcuts read %j", (wholeCount, offcutCount, expected) => {
  const rack = { stock: createStockSize(), wholeCount, offcutCount };
  expect(plainSpaces(describeStockCount(rack, localizer))).toBe(expected);
});

test("an uncuttable piece is named with its opening, part and size", () => {
  const piece = { ...createPiece("in", 130.5, 40), label: "Shop front", partName: "Pane" };
  expect(plainSpaces(describeUncuttable([piece], localizer))).toContain(
    "Shop front · Pane · 130 1/2 × 40 in",
  );
});

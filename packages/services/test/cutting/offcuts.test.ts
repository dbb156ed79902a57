import { createCodeSequence } from "@panetally/contracts/cutting/offcuts";
import { listFittingOffcuts } from "@panetally/contracts/cutting/problem";
import { createOffcut, scaleSides } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { discardOffcut, saveOffcut } from "../../src/cutting/offcuts";
import { saveStockSize } from "../../src/cutting/stock-size";
import { createPieces, openWorkshop } from "../lib/workshop";

test("an added offcut adds to the quantity, and not to the sheets", async () => {
  const { addOffcut, readCounts } = await openWorkshop();
  await addOffcut(3000, 2000);
  expect(await readCounts()).toEqual({ quantity: 18_000, whole: 2, offcuts: 1 });
});

test("listing what a usage left of a sheet does not add it to stock again", async () => {
  const { run, createUsage, addOffcut, readCounts } = await openWorkshop();
  await run(createUsage(4000));
  await addOffcut(1000, 2000);
  expect(await readCounts()).toEqual({ quantity: 8000, whole: 1, offcuts: 1 });
});

test.each([
  [800, 12_400],
  [1200, 12_600],
])(
  "an offcut that is measured again at %i mm keeps its code, and the sheets",
  async (width, quantity) => {
    const { run, addOffcut, readCounts } = await openWorkshop();
    const offcut = await addOffcut(1000, 500);
    const saved = await run(saveOffcut({ ...offcut, sides: scaleSides(width, 500) }));
    expect(saved.offcut.code).toBe(offcut.code);
    expect(await readCounts()).toEqual({ quantity, whole: 2, offcuts: 1 });
  },
);

test("a discarded offcut is written off under its code", async () => {
  const { run, list, addOffcut, readCounts } = await openWorkshop();
  const offcut = await addOffcut(1000, 500);
  await run(discardOffcut(offcut));
  expect(await readCounts()).toEqual({ quantity: 12_000, whole: 2, offcuts: 0 });
  expect(await list("stockAdjustment", { kind: "writeOff" })).toMatchObject([
    { delta: -500, note: offcut.code },
  ]);
});

test("an offcut of a sheet needs two sides", async () => {
  const { refusal, materialId } = await openWorkshop();
  const input = { id: null, materialId, measure: "mm", sides: scaleSides(900) } as const;
  expect((await refusal(saveOffcut(input)))._tag).toBe("InvalidInput");
});

test("a smaller stock size leaves as many sheets, where they are counted as sheets", async () => {
  const { run, materialId, stockSize, addOffcut, readCounts } = await openWorkshop({
    unit: "sheet",
  });
  await addOffcut(1500, 1000);
  await run(saveStockSize({ ...stockSize, materialId, sides: scaleSides(2000, 1500) }));
  expect(await readCounts()).toEqual({ quantity: 2500, whole: 2, offcuts: 1 });
});

test("the offcuts that give a piece are listed from the smallest, turned if need be", async () => {
  const { stockSize, addOffcut } = await openWorkshop();
  const offcuts = [await addOffcut(900, 900), await addOffcut(590, 590), await addOffcut(400, 700)];
  const size = { measure: "mm", sides: scaleSides(600, 400) } as const;
  expect(listFittingOffcuts(stockSize, offcuts, size)).toEqual([offcuts[2], offcuts[0]]);
});

test("each offcut of identical sheets has its own code", async () => {
  const { cutPieces } = await openWorkshop({ wholeCount: 100 });
  const { newOffcuts } = await cutPieces(createPieces([2600, 2000], 100));
  expect(new Set(newOffcuts.map(({ code }) => code)).size).toBe(100);
});

test("codes stay unique once the short ones are all taken", async () => {
  const { materialId } = await openWorkshop();
  const codes = Array.from({ length: 2000 }, createCodeSequence([], 0));
  const offcuts = codes.map((code) => createOffcut({ materialId, code }));
  const laterCodes = Array.from({ length: 2000 }, createCodeSequence(offcuts, 1234));
  expect(new Set([...codes, ...laterCodes]).size).toBe(4000);
});

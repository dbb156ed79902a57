import { listCuttablePieces } from "@panetally/contracts/cutting/pieces";
import { toCutLayouts, createProblem } from "@panetally/contracts/cutting/problem";
import type { Language } from "@panetally/contracts/languages";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { findBestPlan } from "@panetally/optimiser/search";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { expect, test } from "vitest";

import { aClient, aJob } from "../../../persistence/test/lib/builders";
import { saveClient } from "../../src/clients/clients";
import { loadCutPlanPage } from "../../src/cutting/plan-page";
import { createCutPlan, saveLayouts } from "../../src/cutting/plans";
import { saveStockSize } from "../../src/cutting/stock-size";
import { saveJob } from "../../src/jobs/save-job";
import { sqliteBooks } from "../lib/books";
import { getLocalizer } from "../lib/localizer";
import { createPrinter } from "../lib/pdf";
import { addOpening, addSlidingWindow, toSides } from "../lib/surveys";

const printer = createPrinter();

const WINDOWS = [
  ["Hall", 1200, 900, 4],
  ["Bedroom", 1500, 1200, 6],
  ["Bath", 600, 450, 2],
] as const;

const STOCK_SIDES_MM = { glass: [3210, 2250], profile: [6000] };

/** Twelve sliding windows have 24 panes and 72 lengths of profile. */
async function printPlan(part: "glass" | "profile", language: Language = "en") {
  const { run, read } = await sqliteBooks();
  const client = await run(saveClient({ ...aClient(), id: null }));
  const job = await run(saveJob({ ...aJob({ clientId: client.id }), id: null }));
  const { product, [part]: material } = await addSlidingWindow(run);
  for (const [label, width, height, pieces] of WINDOWS)
    await addOpening(run, job.id, {
      label,
      pieces,
      productId: product.id,
      ...toSides(width, height),
    });
  const sides = STOCK_SIDES_MM[part].map((side) => side * SIDE_SCALE);
  await run(
    saveStockSize({
      materialId: material.id,
      measure: "mm",
      sides,
      wholeQuantity: 1000,
      kerf: part === "glass" ? 0 : 4 * SIDE_SCALE,
      trim: 10 * SIDE_SCALE,
      minimumOffcut: sides.map(() => 300 * SIDE_SCALE),
      minimumStrip: 0,
      canRotate: true,
    }),
  );
  const pieces = listCuttablePieces(await read(jobNeeds, { jobId: job.id }), material.id);
  const { id, stockSize } = await run(
    createCutPlan({
      materialId: material.id,
      lists: [{ jobId: job.id, pieces }],
      mergedPlanIds: [],
    }),
  );
  const layouts = toCutLayouts(findBestPlan(createProblem(stockSize, [], pieces), "default"), []);
  await run(saveLayouts({ id, stockSize, layouts }));
  const { pages } = await printer.print(
    await run(loadCutPlanPage(id, getLocalizer(language))),
    `cut-plan-${part}-${language}`,
  );
  return pages;
}

test.each([
  ["glass", /690 × 1090\smm Kitchen window/g, 12],
  ["profile", /1165\smm Kitchen window/g, 24],
] as const)(
  "the printed %s plan has a whole label for each piece",
  async (part, label, expectedCount) => {
    const pages = await printPlan(part);
    expect(pages.flatMap((page) => page.match(label) ?? [])).toHaveLength(expectedCount);
  },
);

test("the first diagram is on the first page", async () => {
  expect((await printPlan("glass", "ja"))[0]).toMatch(/3210 × 2250.*A · /);
});

test("nothing is wider than the page", async () => {
  await printPlan("glass", "fr");
  expect(await printer.page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(
    0,
  );
});

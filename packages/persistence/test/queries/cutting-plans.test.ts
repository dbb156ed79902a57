import { expect, test } from "vitest";

import { cutPlanDetail } from "../../src/queries/cut-plans";
import { cuttingSummary, jobCutting } from "../../src/queries/job-cutting";
import { materialOffcuts } from "../../src/queries/offcuts";
import { planChoices } from "../../src/queries/plan-choices";
import { planSupplies } from "../../src/queries/plan-supplies";
import { materialDetail, materialList } from "../../src/queries/stock";
import type { Query } from "../../src/query";
import {
  aClient,
  aJob,
  aMaterial,
  anOpening,
  aProduct,
  aUsage,
  createCutList,
  createCutPlanRecord,
  createOffcut,
  createStockSize,
} from "../lib/builders";
import { queryable } from "../lib/queryable";

const { put, list, read, connection } = await queryable();
const { id: clientId } = await put("client", aClient());
const { id: jobId } = await put("job", aJob({ clientId }));
const { id: otherJobId } = await put("job", aJob({ clientId }));
const { id: materialId } = await put("material", aMaterial({ stockSize: createStockSize() }));
const recipe = [{ name: null, materialId, count: 1000, lengths: [] }];
const { id: productId } = await put("product", aProduct({ recipe }));
await put("opening", anOpening({ jobId, productId }), anOpening({ jobId: otherJobId, productId }));
await put("offcut", createOffcut({ materialId }));
await put("materialUsage", aUsage({ jobId, materialId }));
const { id: cutPlanId } = await put("cutPlan", createCutPlanRecord({ materialId }));
await put("cutList", createCutList({ cutPlanId, jobId, materialId }));

const getPlan = (query: Query<never, unknown>, args: object) =>
  connection.planOf(() => read(query, { limit: 50, offset: 0, ...args } as never));

// The price list is short, and these partial indexes hold only the rows in question.
const HISTORY_SCAN =
  /SCAN (?!json_each|products|.* INDEX (cut_plans_unfinished|materials_with_stock_size))|AUTOMATIC/;

test.each([
  ["a cut plan", cutPlanDetail, { id: cutPlanId }],
  ["a job's number of plans", cuttingSummary, { jobId }],
  ["a job's plans", jobCutting, { jobId }],
  ["what a new plan can take in", planChoices, { jobId, materialId, subject: "openings" }],
  ["the supplies of all plans", planSupplies, {}],
  ["a material's offcuts", materialOffcuts, { materialId }],
  ["a material", materialDetail, { id: materialId }],
] as const)("reading %s scans no table that grows with past jobs", async (_name, query, args) => {
  expect(await getPlan(query, args)).not.toMatch(HISTORY_SCAN);
});

test("the list of materials sums offcuts from an index alone", async () => {
  const steps = (await getPlan(materialList, {})).match(/.* offcuts .*/g);
  expect(new Set(steps)).toEqual(
    new Set(["SEARCH offcuts USING COVERING INDEX offcuts_by_material (material_id=?)"]),
  );
});

test("a plan's usages are found by an index", async () => {
  const plan = await connection.planOf(() => list("materialUsage", { cutPlanId }));
  expect(plan).toContain("INDEX usages_by_cut_plan");
});

import type { CutPlan } from "@panetally/contracts/cutting/records";
import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { expect, test } from "vitest";

import { loadCutPlanPage } from "../../src/cutting/plan-page";
import { createCutPlan } from "../../src/cutting/plans";
import { deleteJob } from "../../src/jobs/delete-job";
import { getLocalizer } from "../lib/localizer";
import { BAR, createFinish, createPieces, openWorkshop, type Workshop } from "../lib/workshop";

const loadHtml = async ({ run }: Workshop, { id }: CutPlan, language?: Language) =>
  (await run(loadCutPlanPage(id, getLocalizer(language)))).html;

const toText = (html: string) =>
  html
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ")
    .trim();

const listLabels = (html: string) =>
  (html.split('<section class="labels">')[1]!.match(/<figure.*?<\/figure>/gs) ?? []).map(toText);

test("each piece has a label with its opening, size, job and material", async () => {
  const workshop = await openWorkshop();
  await workshop.addWindow(900, 600, { label: "Hall", pieces: 2 });
  await workshop.addWindow(600, 900, { label: "Stairs" });
  expect(listLabels(await loadHtml(workshop, await workshop.planNeeds()))).toEqual([
    "A · Hall · Pane 900 × 600 mm Kitchen Float 4 mm",
    "A · Hall · Pane 900 × 600 mm Kitchen Float 4 mm",
    "A · Stairs · Pane 600 × 900 mm Kitchen Float 4 mm",
  ]);
});

test("identical layouts are drawn once with their count, and each of their pieces has a label", async () => {
  const workshop = await openWorkshop({ unit: "m", stockSize: BAR });
  const plan = await workshop.run(workshop.createTypedPlan(createPieces([3500], 3)));
  const html = await loadHtml(workshop, plan);
  expect(html.match(/<section class="layout">/g)).toHaveLength(1);
  expect(toText(html)).toContain("3 bars · 6000 mm");
  expect(listLabels(html)).toHaveLength(3);
});

test("a finished plan has a label for each new offcut", async () => {
  const workshop = await openWorkshop();
  const plan = await workshop.cutPieces(createPieces([2000, 2000]));
  expect(listLabels(await loadHtml(workshop, plan)).at(-1)).toBe(
    `Offcut ${plan.newOffcuts[0]!.code} 1000 × 2000 mm Float 4 mm`,
  );
});

test("what users typed stays text", async () => {
  const text = `<script>"&'$t(x){{y}}`;
  const workshop = await openWorkshop({ unit: "m", stockSize: BAR });
  await workshop.put("material", { ...(await workshop.readStock()).material, name: text });
  const pieces = createPieces([2000], 1, { label: text, partName: text });
  const html = await loadHtml(
    workshop,
    await workshop.cutPieces(pieces, await workshop.addJob(text)),
  );
  expect(html).not.toContain("<script");
  expect(html).toContain("Gives A · &lt;script&gt;&quot;&amp;'$t(x){{y}}");
});

test("a shared plan still prints after one of its jobs is deleted", async () => {
  const workshop = await openWorkshop();
  const { run, job, materialId } = workshop;
  const lists = [job, await workshop.addJob("Porch")].map(({ id }) => ({
    jobId: id,
    pieces: createPieces([1000, 1000]),
  }));
  const plan = await run(createCutPlan({ materialId, lists, mergedPlanIds: [] }));
  await run(createFinish(plan));
  await run(deleteJob({ id: job.id, returnMaterials: false }));
  expect(listLabels(await loadHtml(workshop, plan))[0]).toBe("A 1000 × 1000 mm Porch Float 4 mm");
});

test("a plan prints in every language without a missing value", async () => {
  const workshop = await openWorkshop({ stockSize: { trim: 10_000_000 } });
  await workshop.addOffcut(700, 700);
  const plan = await workshop.cutPieces([
    ...createPieces([600, 600]),
    ...createPieces([1500, 900], 3),
  ]);
  for (const language of LANGUAGES)
    expect(await loadHtml(workshop, plan, language)).not.toMatch(/\{\{|cutting\.|NaN|undefined/);
});

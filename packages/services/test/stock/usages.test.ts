import { forecastUsage, linesFromUsages } from "@panetally/contracts/stock/usage";
import { calculateUsageCost } from "@panetally/contracts/stock/value";
import { expect, test } from "vitest";

import { anId } from "../../../persistence/test/lib/builders";
import { deleteJob } from "../../src/jobs/delete-job";
import { takeUsagesAsActualCost } from "../../src/jobs/job-costs";
import { deleteUsage, updateUsage } from "../../src/stock/usages";
import { stockroom } from "../lib/stockroom";
import { onEachRepository } from "../lib/suites";

const TWO_PANES = { measure: "mm", rows: [{ sides: [1200e6, 900e6], pieces: 2 }] } as const;

onEachRepository("usages", (open) => {
  test("three tenths used one at a time leave exactly nothing", async () => {
    const { logged, stored } = await stockroom(await open(), { quantity: 300 });
    for (const tenth of [100, 100, 100]) await logged(tenth);
    expect((await stored()).quantity).toBe(0);
  });

  test("of two usages at the same moment, the one that does not fit is refused", async () => {
    const { books, usageOf, stored } = await stockroom(await open());
    expect(await Promise.all([usageOf(6000), usageOf(6000)].map(books.runAction))).toMatchObject([
      { ok: true },
      { failure: { _tag: "NotEnoughStock", unit: "m2", available: 4000, short: 2000 } },
    ]);
    expect((await stored()).quantity).toBe(4000);
    expect(await books.list("materialUsage")).toHaveLength(1);
  });

  test("an edit keeps the usage's unit cost and moves the difference, as forecast", async () => {
    const { books, logged, changeOf, stored, history } = await stockroom(await open());
    const usage = await logged(4000);
    await books.run(changeOf(1000, { unitCost: 1200 }));
    expect(forecastUsage(await stored(), 5000, usage)).toEqual({
      cost: 5000,
      delta: -1000,
      short: 0,
    });
    expect(forecastUsage(await stored(), 11_500, usage).short).toBe(500);

    await books.run(updateUsage({ ...usage, quantity: 5000 }));
    await books.run(updateUsage({ ...usage, quantity: 5000, note: "Top light" }));
    expect(calculateUsageCost((await books.get("materialUsage", usage.id))!)).toBe(5000);
    expect(await history()).toEqual([
      "correction 10000",
      "usage -4000",
      "purchase 1000",
      "usage -1000",
    ]);
  });

  test("deleting a usage returns it, on the job's account", async () => {
    const { books, job, logged, stored } = await stockroom(await open());
    await books.run(deleteUsage(await logged(4000)));
    expect((await stored()).quantity).toBe(10_000);
    expect(await books.list("stockAdjustment", { jobId: job.id })).toMatchObject([
      { delta: -4000 },
      { delta: 4000, reason: "usage" },
    ]);
  });

  test("deleting a job returns both usages of one material", async () => {
    const { books, job, logged, stored, history } = await stockroom(await open());
    await logged(4000);
    await logged(1500);
    await books.run(deleteJob({ id: job.id, returnMaterials: true }));
    expect((await stored()).quantity).toBe(10_000);
    expect((await history()).slice(3)).toEqual(["usage 4000", "usage 1500"]);
  });

  test("running low is reported once for each crossing, by a breakage too", async () => {
    const { books, usageOf, changeOf } = await stockroom(await open());
    const steps = [
      usageOf(7000),
      usageOf(1000),
      changeOf(10_000),
      usageOf(10_000),
      changeOf(5000),
      changeOf(5000, { reason: "correction", direction: "remove" }),
      changeOf(5000),
      changeOf(6000, { reason: "usage", direction: "remove" }),
    ];
    const reported = [];
    for (const step of steps) reported.push((await books.run(step)).ranLow?.quantity ?? null);
    expect(reported).toEqual([3000, null, null, 2000, null, 2000, null, 1000]);
  });

  test("sizes are kept, and must make the quantity", async () => {
    const { books, logged, usageOf } = await stockroom(await open());
    expect((await logged(2160, { sizes: TWO_PANES })).sizes).toEqual(TWO_PANES);
    expect(await books.refusal(usageOf(2000, { sizes: TWO_PANES }))).toMatchObject({
      validationIssues: [{ path: "quantity" }],
    });
  });

  test("a usage of nothing, or on a job that is gone, changes nothing", async () => {
    const { books, usageOf, history } = await stockroom(await open());
    expect(await books.refusal(usageOf(0))).toMatchObject({
      validationIssues: [{ code: "notPositive" }],
    });
    expect(await books.refusal(usageOf(1, { jobId: anId() }))).toMatchObject({
      _tag: "RecordMissing",
      entity: "job",
    });
    expect(await history()).toEqual(["correction 10000"]);
  });

  test("the actual cost becomes the sum of the rounded rows", async () => {
    const { books, job, logged } = await stockroom(await open(), { unitCost: 1001 });
    await logged(500);
    await logged(500);
    await books.run(takeUsagesAsActualCost({ jobId: job.id }));
    expect(await books.get("job", job.id)).toMatchObject({ actualCost: 1002 });
  });

  test("a usage is billed at its cost plus the markup, with its sizes", async () => {
    const { glass, logged } = await stockroom(await open(), { unitCost: 1004 });
    const usage = { ...glass, ...(await logged(2160, { sizes: TWO_PANES })) };
    expect(linesFromUsages([usage], 112_500)).toEqual([
      {
        description: "Float glass",
        quantity: 2160,
        unit: "m2",
        unitPrice: 2134,
        sizes: TWO_PANES,
        taxParts: null,
        option: null,
        code: null,
      },
    ]);
  });
});

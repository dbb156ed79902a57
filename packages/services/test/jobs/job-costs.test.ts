import { getJobCost, isEstimateUnconfirmed, type JobCosts } from "@panetally/contracts/jobs/costs";
import type { JobInput } from "@panetally/contracts/jobs/inputs";
import { anExpense } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { saveExpense } from "../../src/expenses/expenses";
import { takeUsagesAsActualCost } from "../../src/jobs/job-costs";
import { saveJob } from "../../src/jobs/save-job";
import { updateUsage } from "../../src/stock/usages";
import { stockroom } from "../lib/stockroom";
import { onEachRepository } from "../lib/suites";

onEachRepository("a job's actual cost", (open) => {
  /** The glass costs 10.00 a square metre, so a quantity in thousandths is also its cost in cents. */
  async function openJob(costs: Partial<JobCosts>) {
    const database = await open();
    const { job, logged } = await stockroom(database, { quantity: 1_000_000 });
    await database.put("job", { ...job, ...costs });
    const readJob = async () => (await database.get("job", job.id))!;
    const [category] = await database.list("expenseCategory");
    return {
      ...database,
      job,
      readJob,
      logCost: logged,
      readCost: async () => (await readJob()).actualCost,
      editJob: async (fields: Partial<JobInput>) =>
        database.run(saveJob({ ...(await readJob()), ...fields })),
      linkBill: (replacesEstimate: boolean) =>
        database.run(
          saveExpense({
            ...anExpense({ categoryId: category!.id, jobId: job.id, amount: 520_00 }),
            id: null,
            replacesEstimate,
          }),
        ),
    };
  }

  test("stays empty while the materials are below the estimate", async () => {
    const { logCost, readCost } = await openJob({ estimatedCost: 100_00 });
    await logCost(99_99);
    expect(await readCost()).toBeNull();
  });

  test("follows the materials from when they reach the estimate", async () => {
    const { logCost, readCost } = await openJob({ estimatedCost: 100_00 });
    await logCost(60_00);
    await logCost(40_00);
    expect(await readCost()).toBe(100_00);
  });

  test("follows the materials down again", async () => {
    const { run, job, logCost, readCost } = await openJob({ estimatedCost: 900_00 });
    const usage = await logCost(669_24);
    await run(takeUsagesAsActualCost({ jobId: job.id }));
    await run(updateUsage({ ...usage, quantity: 184_36 }));
    expect(await readCost()).toBe(184_36);
  });

  test("follows a usage's corrected unit cost", async () => {
    const { run, logCost, readCost } = await openJob({});
    await run(updateUsage({ ...(await logCost(20_00)), unitCostAtUse: 12_50 }));
    expect(await readCost()).toBe(25_00);
  });

  test("follows the materials once the estimate is lowered to them", async () => {
    const { logCost, editJob, readCost } = await openJob({ estimatedCost: 100_00 });
    await logCost(60_00);
    await editJob({ estimatedCost: 50_00 });
    expect(await readCost()).toBe(60_00);
  });

  test("gives way to a first estimate that is above the materials", async () => {
    const { logCost, editJob, readCost } = await openJob({});
    await logCost(5_00);
    await editJob({ estimatedCost: 520_00 });
    expect(await readCost()).toBeNull();
  });

  test("goes on following after an edit of the job's title", async () => {
    const { logCost, editJob, readCost } = await openJob({});
    await logCost(60_00);
    await editJob({ title: "Bay window" });
    await logCost(10_00);
    expect(await readCost()).toBe(70_00);
  });

  test("stops following once it is typed", async () => {
    const { logCost, editJob, readCost } = await openJob({});
    await logCost(60_00);
    await editJob({ actualCost: 65_00 });
    await logCost(10_00);
    expect(await readCost()).toBe(65_00);
  });

  test("starts from 0 when a supplier's bill replaces the estimate", async () => {
    const { linkBill, readJob } = await openJob({ estimatedCost: 520_00 });
    await linkBill(true);
    expect(await readJob()).toMatchObject({ actualCost: 0, costSource: "materials" });
  });

  test("is not asked about again once the estimate is kept", async () => {
    const { linkBill, editJob, readJob } = await openJob({ estimatedCost: 520_00 });
    await linkBill(false);
    await editJob({ title: "Bay window" });
    const job = await readJob();
    expect([getJobCost(job), isEstimateUnconfirmed(job)]).toEqual([520_00, false]);
  });
});

import { createStockItem } from "@panetally/contracts/orders/items";
import type { CurrencyDecimals } from "@panetally/contracts/settings/records";
import { MIGRATIONS } from "@panetally/db/migrations";
import { describe, expect, test } from "vitest";

import type { Action } from "../../src/action";
import { removeStockSize, saveStockSize } from "../../src/cutting/stock-size";
import { undoCutPlan } from "../../src/cutting/undo-plan";
import { deleteJob } from "../../src/jobs/delete-job";
import { logNeeds } from "../../src/openings/log-needs";
import { updateCurrency } from "../../src/settings/update-settings";
import { updateUsage } from "../../src/stock/usages";
import { backUp, dataIn, readUserData, restoreOnNewDevice } from "../lib/backups";
import { damagePage } from "../lib/damage";
import { startDevice } from "../lib/device";
import { copyToVersionDevice } from "../lib/legacy";
import { createFinish, createPieces, openWorkshop, seedWorkshop } from "../lib/workshop";
import { createZip } from "../lib/zip";

async function startWorkshopDevice() {
  const device = await startDevice();
  const run = <Value>(action: Action<Value>) => device.run(action);
  const workshop = await seedWorkshop({ ...device.records, run, read: device.database.read });
  await workshop.addWindow(1000, 2000, { label: "Hall" });
  return { ...workshop, device };
}

/** A finished plan that replaced a usage, an unfinished one on its offcut, and an order by the sheet. */
async function startDeviceWithPlans() {
  const workshop = await startWorkshopDevice();
  const { run, job } = workshop;
  await run(logNeeds({ jobId: job.id }));
  const finishedPlan = await workshop.planNeeds();
  await run(createFinish(finishedPlan));
  await run(workshop.createTypedPlan(createPieces([500, 500])));
  await workshop.placeStockOrder([createStockItem((await workshop.readStock()).material, 6000)]);
  return { ...workshop, finishedPlan };
}

test("a restore keeps stock sizes, offcuts, plans, replaced usages and orders by the sheet", async () => {
  const { device } = await startDeviceWithPlans();
  const expected = await readUserData(device);
  expect(expected).toMatchObject({
    offcut: [{}],
    cutList: [{ replacedUsages: [{}] }, {}],
    order: [{ stock: [{ wholeStock: {} }] }],
  });
  const restored = await restoreOnNewDevice((await backUp(device)).zip);
  expect(await readUserData(restored)).toEqual(expected);
});

test("a restored plan still knows how many sheets it opens", async () => {
  const { device } = await startDeviceWithPlans();
  const { sqlite } = await restoreOnNewDevice((await backUp(device)).zip);
  expect(sqlite.prepare("SELECT whole_count FROM cut_plans ORDER BY seq").pluck().all()).toEqual([
    1, 0,
  ]);
});

describe("the records from before cut plans", async () => {
  const workshop = await startWorkshopDevice();
  const { device, run, job, materialId } = workshop;
  await run(removeStockSize({ id: materialId }));
  await run(logNeeds({ jobId: job.id }));
  await workshop.receiveStock([createStockItem((await workshop.list("material"))[0]!, 2500)]);
  const expected = await readUserData(device);

  test("open whole from a database of version 7", async () => {
    const upgraded = await copyToVersionDevice(7, device).restart();
    expect(upgraded.sqlite.pragma("user_version", { simple: true })).toBe(MIGRATIONS.length);
    expect(await readUserData(upgraded)).toEqual(expected);
  });

  test("open whole from a backup of format 7", async () => {
    const addedKeys = ["offcuts", "cutPlans", "cutLists", "stockSize", "cutPlanId"];
    const content = JSON.stringify(
      { ...dataIn((await backUp(device)).zip), schemaVersion: 7 },
      (key, value) => (addedKeys.includes(key) ? undefined : value),
    );
    const restored = await restoreOnNewDevice(createZip([{ name: "data.json", content }]));
    expect(await readUserData(restored)).toEqual(expected);
  });
});

test.each([
  [3, 12_340],
  [0, 12],
] as const)(
  "a usage that an undo restores has its cost in the currency's %i decimals",
  async (currencyDecimals: CurrencyDecimals, expected) => {
    const { run, list, job, addWindow, planNeeds } = await openWorkshop();
    await addWindow(1000, 2000);
    await run(logNeeds({ jobId: job.id }));
    await run(updateUsage({ ...(await list("materialUsage"))[0]!, unitCostAtUse: 12_34 }));
    const plan = await planNeeds();
    await run(createFinish(plan));
    await run(updateCurrency({ currencySymbol: "$", currencyCode: null, currencyDecimals }));
    await run(undoCutPlan(plan));
    expect(await list("materialUsage")).toMatchObject([{ unitCostAtUse: expected }]);
  },
);

async function salvageWithout(tableName: string) {
  const workshop = await startDeviceWithPlans();
  const damaged = await damagePage(workshop.device, tableName);
  const { zip } = await backUp(damaged, { confirmSalvage: async () => true });
  return { ...workshop, restored: await restoreOnNewDevice(zip) };
}

test.each(["cut_plans", "cut_lists", "offcuts", "materials", "jobs"])(
  "after damage in %s is salvaged, the job has its usage and can be deleted",
  async (tableName) => {
    const { restored, job } = await salvageWithout(tableName);
    expect(await restored.records.list("materialUsage")).toMatchObject([{ quantity: 2000 }]);
    await restored.run(deleteJob({ id: job.id, returnMaterials: true }));
  },
);

test("a material that salvage had to replace starts without offcuts when it gets its size again", async () => {
  const { restored, materialId, stockSize } = await salvageWithout("materials");
  await restored.run(saveStockSize({ ...stockSize, materialId }));
  expect(await restored.records.snapshot()).toMatchObject({
    material: [{ quantity: 0 }],
    offcut: [],
  });
});

import { stockHistory } from "@panetally/persistence/queries/stock-history";
import {
  aJob,
  aMaterial,
  anAdjustment,
  anExpense,
  aUsage,
} from "@panetally/persistence/test/builders";
import { describe, expect, test } from "vitest";

import { logUsage } from "../../src/stock/usages";
import { addClient } from "../lib/backups";
import { startDevice } from "../lib/device";
import { copyToVersion1Device, restoreAsFormat } from "../lib/legacy";

const source = await startDevice();
const { put } = source.records;
const job = await put(
  "job",
  aJob({ clientId: (await addClient(source)).id, estimatedCost: 30_00 }),
);
const material = await put("material", aMaterial({ quantity: 6000, unitCost: 17_00 }));
const [jobId, materialId] = [job.id, material.id];
await put("materialUsage", aUsage({ jobId, materialId, quantity: 4000 }));
// Version 1.0.0 appends the correction that balances a restored history, and dates it before the rest.
await put(
  "stockAdjustment",
  anAdjustment({ materialId, delta: -4000, reason: "usage" }),
  anAdjustment({ materialId, delta: 10_000, createdAt: "2026-03-10T11:59:59.999Z" }),
);
const materialsCategory = await put("expenseCategory", {
  ...(await source.records.list("expenseCategory"))[0]!,
  name: "Glass",
});
const archived = await put("material", aMaterial({ archivedAt: material.updatedAt }));
await put(
  "stockAdjustment",
  ...[2000, -2000].map((delta) => anAdjustment({ materialId: archived.id, delta })),
);
const expense = await put("expense", anExpense({ categoryId: materialsCategory.id, jobId }));

describe.each([
  ["a version 1 database", () => copyToVersion1Device(source).restart()],
  ["a format 1 backup", () => restoreAsFormat(source, 1)],
])("from %s", async (_source, openDevice) => {
  const device = await openDevice();
  const { read } = device.database;
  const records = await device.records.snapshot();
  const history = await read(stockHistory, { materialId, limit: 30, offset: 0 });

  test("jobs, materials and expenses keep their figures", () => {
    expect(records).toMatchObject({
      job: [job],
      material: [material, archived],
      expense: [expense],
    });
  });

  test("a renamed Materials category is recognized", () => {
    expect(records.expenseCategory.filter(({ isForMaterials }) => isForMaterials)).toEqual([
      materialsCategory,
    ]);
  });

  test("history starts with the opening stock", () => {
    expect(history).toMatchObject([
      { kind: null, balance: 6000 },
      { kind: "opening", balance: 10_000 },
    ]);
  });

  test("an archived material's history ends with its write-off", () => {
    expect(records.stockAdjustment.at(-1)).toMatchObject({
      materialId: archived.id,
      kind: "writeOff",
    });
  });

  test("a job whose materials had passed its estimate keeps the estimate after another usage", async () => {
    await device.run(logUsage({ jobId, materialId, quantity: 1000, sizes: null, note: null }));
    expect(await device.records.get("job", jobId)).toEqual(job);
  });
});

test("a version 1 database with an invalid completion time opens", async () => {
  const device = await startDevice();
  await device.records.put("job", aJob({ clientId: (await addClient(device)).id }));
  device.sqlite.exec("UPDATE jobs SET status = 'completed', completed_at = 'invalid'");
  expect(await (await copyToVersion1Device(device).restart()).records.list("job")).toHaveLength(1);
});

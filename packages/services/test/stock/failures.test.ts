import { test } from "vitest";

import type { Action } from "../../src/action";
import { deleteJob } from "../../src/jobs/delete-job";
import { takeUsagesAsActualCost } from "../../src/jobs/job-costs";
import { recountStock } from "../../src/stock/adjust-stock";
import {
  archiveMaterial,
  bringBackMaterial,
  createMaterial,
  deleteMaterial,
  setBoughtToOrder,
  updateMaterial,
} from "../../src/stock/materials";
import { rememberMeasure } from "../../src/stock/remember-measure";
import { deleteUsage, updateUsage } from "../../src/stock/usages";
import { sqliteBooks } from "../lib/books";
import { GLASS, stockroom } from "../lib/stockroom";
import { expectAllOrNothing } from "../lib/suites";

test("a stock write that fails at any statement reports it and changes nothing", async () => {
  const { books, job, glass, logged, usageOf, changeOf } = await stockroom(await sqliteBooks());
  const usage = await logged(2000);
  const writes: ReadonlyArray<Action<unknown>> = [
    createMaterial(GLASS),
    usageOf(1000),
    updateUsage({ ...usage, quantity: 3000 }),
    changeOf(5000, { unitCost: 1200 }),
    changeOf(500, { reason: "usage", direction: "remove" }),
    updateMaterial({ ...glass, name: "Clear glass", quantity: 4000 }),
    updateMaterial({ ...glass, quantity: 9000 }),
    takeUsagesAsActualCost({ jobId: job.id }),
    recountStock({ materialId: glass.id, quantity: 8000, note: null }),
    setBoughtToOrder({ id: glass.id, isBoughtToOrder: true }),
    rememberMeasure("in"),
    archiveMaterial(glass),
    bringBackMaterial(glass),
    deleteUsage(usage),
    deleteJob({ id: job.id, returnMaterials: true }),
    deleteMaterial(glass),
  ];
  for (const write of writes) await expectAllOrNothing(books, write);
});

import { describe, expect, test } from "vitest";

import {
  materialChoices,
  materialDetail,
  materialList,
  reorderList,
  stockFigures,
} from "../../src/queries/stock";
import { stockHistory } from "../../src/queries/stock-history";
import { jobUsages } from "../../src/queries/usages";
import { aClient, aJob, aMaterial, anAdjustment, anId, aUsage } from "../lib/builders";
import { recordsIn } from "../lib/repositories";
import { openSqlite } from "../lib/sqlite-connection";

const PAGE = { limit: 50, offset: 0 };
const march = (day: number) => `2026-03-0${day}T09:00:00.000Z`;
const names = (rows: ReadonlyArray<{ name: string }>) => rows.map(({ name }) => name);

const workshop = async () => {
  const { repository, read, connection } = await openSqlite();
  const { put } = recordsIn(repository);
  const job = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const glass = aMaterial({ name: "Float glass", quantity: 2500, unitCost: 1001 });
  const bracket = aMaterial({
    name: "Équerre 50%",
    quantity: 500,
    unitCost: 3,
    lowStockThreshold: 500,
  });
  const sealant = aMaterial({ name: "sealant", unit: "tube" });
  const putty = aMaterial({ name: "Putty", archivedAt: march(1) });
  await put("material", sealant, glass, putty, bracket);
  await put(
    "materialUsage",
    aUsage({ jobId: job.id, materialId: sealant.id, usedAt: march(5) }),
    aUsage({ jobId: job.id, materialId: glass.id, usedAt: march(2) }),
  );
  const materialId = glass.id;
  await put(
    "stockAdjustment",
    anAdjustment({ materialId, delta: 5000, createdAt: march(9) }),
    anAdjustment({ materialId, delta: -1000, reason: "usage", jobId: job.id, createdAt: march(2) }),

    anAdjustment({ materialId, delta: 500, reason: "purchase", createdAt: march(3) }),
    anAdjustment({ materialId, delta: -2000, note: "Broken", createdAt: march(3) }),
  );
  return { read, connection, job, glass, bracket };
};

describe("materials", () => {
  test.each([
    [{}, ["Équerre 50%", "Float glass", "sealant"]],
    [{ filter: "low" }, ["Équerre 50%", "sealant"]],
    [{ filter: "archived" }, ["Putty"]],
    [{ search: "GLASS float" }, ["Float glass"]],
    [{ search: "%", filter: "low" }, ["Équerre 50%"]],
    [{ limit: 1, offset: 1 }, ["Float glass"]],
  ] as const)("the list for %j", async (args, expected) => {
    const { read } = await workshop();
    expect(names(await read(materialList, { ...PAGE, ...args }))).toEqual(expected);
  });

  test("the picker offers the last used first, and nothing archived", async () => {
    const { read } = await workshop();
    expect(names(await read(materialChoices, PAGE))).toEqual([
      "sealant",
      "Float glass",
      "Équerre 50%",
    ]);
    expect(names(await read(materialChoices, { ...PAGE, search: "equ" }))).toEqual(["Équerre 50%"]);
  });

  test("the inventory value is the sum of the rounded rows", async () => {
    const { read } = await workshop();
    expect(await read(stockFigures, null)).toEqual({
      inventoryValue: 2503 + 2,
      lowCount: 2,
    });
    expect(names(await read(reorderList, null))).toEqual(["Équerre 50%", "sealant"]);
  });

  test("a material tells whether a job has used it", async () => {
    const { read, glass, bracket } = await workshop();
    expect(await read(materialDetail, glass)).toMatchObject({
      ...glass,
      hasUsages: true,
      hasMovedStock: true,
    });
    expect(await read(materialDetail, bracket)).toMatchObject({
      ...bracket,
      hasUsages: false,
      hasMovedStock: false,
    });
    expect(await read(materialDetail, { id: anId() })).toBeNull();
  });

  test("a job's usages carry their material's name and unit", async () => {
    const { read, job } = await workshop();
    expect(await read(jobUsages, { jobId: job.id })).toMatchObject([
      { name: "sealant", unit: "tube", quantity: 1000 },
      { name: "Float glass", unit: "m2", quantity: 1000 },
    ]);
  });
});

describe("history", () => {
  test("runs back in the order written, with the same balances on any page", async () => {
    const { read, glass } = await workshop();
    const whole = await read(stockHistory, { materialId: glass.id, ...PAGE });
    expect(whole).toMatchObject([
      { delta: -2000, balance: 2500, note: "Broken", jobTitle: null },
      { delta: 500, balance: 4500 },
      { delta: -1000, balance: 4000, jobTitle: "Kitchen window" },
      { delta: 5000, balance: 5000 },
    ]);
    for (const offset of [1, 2, 3, 4]) {
      const page = await read(stockHistory, { materialId: glass.id, limit: 2, offset });
      expect(page).toEqual(whole.slice(offset, offset + 2));
    }
  });

  test("is read in the order of an index, with no sort", async () => {
    const { read, connection, glass } = await workshop();
    const [statement] = await connection.statementsOf(() =>
      read(stockHistory, { materialId: glass.id, ...PAGE }),
    );
    const plan = connection.database
      .prepare(`explain query plan ${statement!.sql}`)
      .all(statement!.values);
    expect(JSON.stringify(plan)).not.toMatch(/SCAN stock_adjustments|TEMP B-TREE/);
  });
});

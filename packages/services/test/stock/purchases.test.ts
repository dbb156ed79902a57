import { THOUSANDTHS } from "@panetally/contracts/numbers";
import type { StockChange } from "@panetally/contracts/stock/inputs";
import { calculateStockValue } from "@panetally/contracts/stock/value";
import { expect, test } from "vitest";

import { deleteCategory, saveCategory } from "../../src/expenses/categories";
import { saveExpense } from "../../src/expenses/expenses";
import { deleteMaterial } from "../../src/stock/materials";
import averageCostCases from "../cases/average-cost.json";
import { getLocalizer } from "../lib/localizer";
import { stockroom } from "../lib/stockroom";
import { onEachRepository } from "../lib/suites";

const BARS = { name: "Casement profile", unit: "bar", quantity: 4000, unitCost: 1450_00 };

onEachRepository("a purchase", (open) => {
  test.each(averageCostCases)(
    "of $bought at $price, on $quantity at $unitCost, averages to $expectUnitCost",
    async ({ quantity, unitCost, bought, price, expectUnitCost }) => {
      const {
        books: database,
        changeOf,
        stored,
      } = await stockroom(await open(), { quantity: quantity * THOUSANDTHS, unitCost });
      await database.run(changeOf(bought * THOUSANDTHS, { unitCost: price }));
      expect((await stored()).unitCost).toBe(expectUnitCost);
    },
  );

  async function buyBars(fields?: Partial<StockChange>) {
    const database = await open();
    const room = await stockroom(database, BARS);
    await database.run(room.changeOf(6000, { unitCost: 1700_00, ...fields }));
    return { ...room, ...database };
  }

  test("keeps its price and its supplier", async () => {
    const { list } = await buyBars({ supplier: " Example Extrusions " });
    expect((await list("stockAdjustment")).at(-1)).toMatchObject({
      unitCost: 1700_00,
      supplier: "Example Extrusions",
    });
  });

  test("makes a Materials expense, with its tax on top", async () => {
    const { list } = await buyBars({ taxPercent: 20_000 });
    const [category] = await list("expenseCategory", { name: "materials" });
    expect(await list("expense")).toMatchObject([
      {
        date: "2026-03-10",
        amount: 12_240_00,
        tax: 2040_00,
        categoryId: category!.id,
        jobId: null,
        note: BARS.name,
      },
    ]);
  });

  test("is costed without its tax", async () => {
    const { stored } = await buyBars({ taxPercent: 20_000 });
    expect(calculateStockValue(await stored())).toBe(16_000_00);
  });

  test.each([{ createsExpense: false }, { unitCost: 0 }, { unitCost: null }])(
    "with %j makes no expense",
    async (fields) => {
      expect(await (await buyBars(fields)).list("expense")).toEqual([]);
    },
  );

  test("without a price keeps the unit cost", async () => {
    expect(await (await buyBars({ unitCost: null })).stored()).toMatchObject({
      quantity: 10_000,
      unitCost: BARS.unitCost,
    });
  });

  test("has an expense that cannot be given a job", async () => {
    const { list, refusal, job } = await buyBars();
    const [expense] = await list("expense");
    expect(await refusal(saveExpense({ ...expense!, jobId: job.id }))).toMatchObject({
      validationIssues: [{ path: "jobId" }],
    });
  });

  test("leaves its expense behind when its material is deleted", async () => {
    const { list, run, glass } = await buyBars();
    await run(deleteMaterial(glass));
    expect(await list("expense")).toMatchObject([{ amount: 10_200_00, purchaseId: null }]);
  });

  test("finds a Materials category that was renamed", async () => {
    const {
      books: { run, list },
      changeOf,
    } = await stockroom(await open());
    const { id } = (await list("expenseCategory"))[0]!;
    await run(saveCategory({ id, name: "Glass and profiles" }, getLocalizer().t));
    await run(changeOf(1000, { unitCost: 5_00 }));
    expect(await list("expense")).toMatchObject([{ categoryId: id }]);
  });

  test("brings back a Materials category that was deleted", async () => {
    const {
      books: { run, list },
      changeOf,
    } = await stockroom(await open());
    await run(deleteCategory((await list("expenseCategory"))[0]!));
    await run(changeOf(1000, { unitCost: 5_00 }));
    const [category] = await list("expenseCategory", { name: "materials" });
    expect(await list("expense")).toMatchObject([{ categoryId: category!.id }]);
  });
});

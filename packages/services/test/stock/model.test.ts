import { getJobCost } from "@panetally/contracts/jobs/costs";
import { sumOf } from "@panetally/contracts/numbers";
import { calculateStockValue } from "@panetally/contracts/stock/value";
import { stockFigures } from "@panetally/persistence/queries/stock";
import { aClient, aJob } from "@panetally/persistence/test/builders";
import { REPOSITORIES } from "@panetally/persistence/test/repositories";
import fc from "fast-check";
import { expect, test } from "vitest";

import type { Action } from "../../src/action";
import { deleteJob } from "../../src/jobs/delete-job";
import type { Outcome } from "../../src/run-action";
import { adjustStock } from "../../src/stock/adjust-stock";
import * as materials from "../../src/stock/materials";
import type { StockMoveResult } from "../../src/stock/move-stock";
import { deleteUsage, logUsage, updateUsage } from "../../src/stock/usages";
import { booksOn, sqliteBooks, type Books, type SqliteBooks } from "../lib/books";
import { StockModel } from "../lib/stock-model";
import { aPurchase, GLASS } from "../lib/stockroom";

const WEIGHTS = {
  log: 8,
  editUsage: 4,
  deleteUsage: 2,
  buy: 5,
  takeOut: 2,
  edit: 2,
  archive: 1,
  bringBack: 1,
  remove: 1,
  deleteJob: 1,
};
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
  Array.from({ length: weight }, () => kind as keyof typeof WEIGHTS),
);

const aStep = fc.record({
  kind: fc.constantFrom(...KINDS),
  choice: fc.nat(1000),
  // Round figures often land exactly on zero or on the threshold.
  quantity: fc.oneof(fc.integer({ min: 1, max: 9000 }), fc.constantFrom(1000, 3000, 7000)),
  unitCost: fc.nat(50_000),
  flag: fc.boolean(),
});
type Step = typeof aStep extends fc.Arbitrary<infer Value> ? Value : never;

let notes = 0;

/** Applies the step to the model, and gives the real action with the answer that it should get. */
function plan(
  { kind, choice, quantity, unitCost, flag }: Step,
  model: StockModel,
  known: Awaited<ReturnType<Books["snapshot"]>>,
): readonly [Action<StockMoveResult | void>, string] {
  const among = <Item>(items: ReadonlyArray<Item>) => items[choice % items.length];
  const { id } = among(known.material)!;
  const jobId = among(known.job)!.id;
  const usage = among(known.materialUsage);

  if (usage && kind === "editUsage")
    return [updateUsage({ ...usage, quantity }), model.retake(usage.note, quantity)];
  if (usage && kind === "deleteUsage") return [deleteUsage(usage), model.retake(usage.note, 0)];
  switch (kind) {
    case "buy":
      return [
        adjustStock({
          ...aPurchase(id, quantity),
          unitCost,
          taxPercent: 20_000,
          createsExpense: flag,
        }),
        model.buy(id, quantity, unitCost, flag),
      ];
    case "takeOut": {
      const reason = flag ? "usage" : "correction";
      return [
        adjustStock({ ...aPurchase(id, quantity), reason, direction: "remove" }),
        model.move(id, -quantity),
      ];
    }
    case "edit": {
      const figures = { unitCost, lowStockThreshold: (choice % 5) * 1000 };
      const typed = flag ? quantity : null;
      return [
        materials.updateMaterial({ ...GLASS, ...figures, id, quantity: typed }),
        model.edit(id, typed, figures),
      ];
    }
    case "archive":
      return [materials.archiveMaterial({ id }), model.set(id, { quantity: 0, archived: true })];
    case "bringBack":
      return [materials.bringBackMaterial({ id }), model.set(id, { archived: false })];
    case "remove":
      return [materials.deleteMaterial({ id }), model.remove(id)];
    case "deleteJob":
      return [deleteJob({ id: jobId, returnMaterials: flag }), model.removeJob(jobId, flag)];
    default: {
      const note = String(++notes);
      return [
        logUsage({ jobId, materialId: id, quantity, note, sizes: null }),
        model.take(note, jobId, id, quantity),
      ];
    }
  }
}

const getOutcomeTag = (outcome: Outcome<StockMoveResult | void>) => {
  if (!outcome.ok) return outcome.failure._tag;
  return outcome.value?.ranLow ? "ranLow" : "ok";
};

/** Keeps three materials and two jobs in play. */
async function replenish(books: Books, model: StockModel) {
  while (model.shelves.size < 3) {
    const { id, quantity, unitCost, lowStockThreshold } = await books.run(
      materials.createMaterial(GLASS),
    );
    model.shelves.set(id, { quantity, unitCost, lowStockThreshold, archived: false });
  }
  while (model.jobs.size < 2) {
    const client = await books.put("client", aClient());
    model.jobs.add((await books.put("job", aJob({ clientId: client.id }))).id);
  }
}

async function expectAgreement(books: Books | SqliteBooks, model: StockModel) {
  const stored = await books.snapshot();
  for (const { id, quantity } of stored.material) {
    const changes = stored.stockAdjustment.filter(({ materialId }) => materialId === id);
    expect(quantity).toBeGreaterThanOrEqual(0);
    expect(sumOf(changes.map(({ delta }) => delta))).toBe(quantity);
  }
  const shelves = stored.material.map((material) => [
    material.id,
    { ...material, archived: material.archivedAt !== null },
  ]);
  expect(shelves).toMatchObject([...model.shelves]);
  expect(stored.materialUsage.map((usage) => [usage.note, usage])).toMatchObject([...model.usages]);
  expect(sumOf(stored.material.map(calculateStockValue))).toBe(model.value);
  const expenses = stored.expense.map(({ purchaseId, amount, tax }) => ({
    materialId: stored.stockAdjustment.find(({ id }) => id === purchaseId)?.materialId,
    amount,
    tax,
  }));
  expect(expenses).toEqual(
    model.expenses.map((expense) =>
      model.shelves.has(expense.materialId) ? expense : { ...expense, materialId: undefined },
    ),
  );
  expect(stored.job.map(getJobCost)).toEqual(stored.job.map(({ id }) => model.getJobCost(id)));
  if ("read" in books)
    expect((await books.read(stockFigures, null)).inventoryValue).toBe(model.value);
  return stored;
}

test.each(REPOSITORIES)(
  "stock follows its model through mixed operations (%s)",
  async (name, open) => {
    const answers = new Set<string>();
    // The steps of one moment are all started before any has finished.
    const aMoment = fc.array(aStep, { minLength: 1, maxLength: 4 });
    const history = fc.array(aMoment, { minLength: 50, maxLength: 80 });

    const holds = fc.asyncProperty(history, async (moments) => {
      const books = name === "sqlite" ? await sqliteBooks() : await booksOn(await open());
      const model = new StockModel();
      for (const steps of moments) {
        await replenish(books, model);
        const known = await expectAgreement(books, model);
        const planned = steps.map((step) => plan(step, model, known));
        const outcomes = await Promise.all(planned.map(([action]) => books.runAction(action)));
        expect(outcomes.map(getOutcomeTag)).toEqual(planned.map(([, answer]) => answer));
        for (const [, answer] of planned) answers.add(answer);
      }
      await expectAgreement(books, model);
    });
    await fc.assert(holds, { seed: 20_260_310, numRuns: 20, endOnFailure: true });

    expect(answers).toEqual(
      new Set([
        "ok",
        "ranLow",
        "NotEnoughStock",
        "MaterialArchived",
        "MaterialInUse",
        "RecordMissing",
      ]),
    );
  },
);

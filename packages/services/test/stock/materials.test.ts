import { MAX_MONEY, MAX_QUANTITY } from "@panetally/contracts/numbers";
import { expect, test } from "vitest";

import {
  archiveMaterial,
  bringBackMaterial,
  deleteMaterial,
  updateMaterial,
} from "../../src/stock/materials";
import { deleteUsage } from "../../src/stock/usages";
import { stockroom } from "../lib/stockroom";
import { onEachRepository } from "../lib/suites";

onEachRepository("materials", (open) => {
  test("a typed quantity is a correction, written only when it differs", async () => {
    const { books, glass, history } = await stockroom(await open(), { quantity: 0 });
    for (const quantity of [0, 4000, 4000, 2500])
      await books.run(updateMaterial({ ...glass, quantity }));
    expect(await history()).toEqual(["correction 4000", "correction -1500"]);
  });

  test("a form opened before a usage does not undo it", async () => {
    const { books, glass, logged, stored } = await stockroom(await open());
    await logged(3000);
    await books.run(updateMaterial({ ...glass, name: " Clear glass ", quantity: null }));
    expect(await stored()).toMatchObject({ name: "Clear glass", quantity: 7000 });
  });

  test("an unused material is deleted with its history", async () => {
    const { books, glass, history, stored } = await stockroom(await open());
    await books.run(deleteMaterial(glass));
    expect([await stored(), await history()]).toEqual([undefined, []]);
  });

  test("a used material keeps its unit and cannot be deleted", async () => {
    const { books, glass, logged } = await stockroom(await open());
    await logged(1000);
    for (const action of [deleteMaterial(glass), updateMaterial({ ...glass, unit: "ft2" })]) {
      expect((await books.refusal(action))._tag).toBe("MaterialInUse");
    }
  });

  test("archiving writes off what is left, and stops usage until it is brought back", async () => {
    const { books, glass, logged, usageOf, stored, history } = await stockroom(await open());
    await logged(1000);
    await books.run(archiveMaterial(glass));
    expect((await history()).at(-1)).toBe("correction -9000");
    expect((await books.refusal(usageOf(1)))._tag).toBe("MaterialArchived");
    await books.run(bringBackMaterial(glass));
    expect(await stored()).toMatchObject({ quantity: 0, archivedAt: null });
  });

  test("a return to its stock brings an archived material back", async () => {
    const { books, glass, logged, stored } = await stockroom(await open());
    const usage = await logged(1000);
    await books.run(archiveMaterial(glass));
    await books.run(deleteUsage(usage));
    expect(await stored()).toMatchObject({ quantity: 1000, archivedAt: null });
  });

  test.each([
    [{ direction: "remove" }, "direction"],
    [{ reason: "usage" }, "direction"],
    [{ reason: "correction", unitCost: 5 }, "unitCost"],
    [{ delta: 0 }, "delta"],
  ] as const)("an adjustment with %j is refused at %s", async (change, path) => {
    const { books, changeOf } = await stockroom(await open());
    expect(await books.refusal(changeOf(1000, change))).toMatchObject({
      validationIssues: [{ path }],
    });
  });

  test("the limits hold for a quantity and a value, but not for a step between", async () => {
    const { books, glass, changeOf, stored } = await stockroom(await open());
    for (const change of [changeOf(MAX_QUANTITY), changeOf(1000, { unitCost: MAX_MONEY })]) {
      expect((await books.refusal(change))._tag).toBe("OverLimit");
    }
    await books.run(updateMaterial({ ...glass, quantity: 1000, unitCost: MAX_MONEY }));
    await books.run(updateMaterial({ ...glass, quantity: MAX_QUANTITY, unitCost: 1 }));
    expect(await stored()).toMatchObject({ quantity: MAX_QUANTITY, unitCost: 1 });
  });
});

import type { NewMaterial } from "@panetally/contracts/stock/inputs";
import { materialDetail, stockFigures } from "@panetally/persistence/queries/stock";
import { stockHistory } from "@panetally/persistence/queries/stock-history";
import { expect, test } from "vitest";

import { updateCurrency } from "../../src/settings/update-settings";
import { recountStock } from "../../src/stock/adjust-stock";
import { archiveMaterial, setBoughtToOrder, updateMaterial } from "../../src/stock/materials";
import { sqliteBooks } from "../lib/books";
import { stockroom } from "../lib/stockroom";

async function openStock(fields?: Partial<NewMaterial>) {
  const database = await sqliteBooks();
  const room = await stockroom(database, fields);
  const materialId = room.glass.id;
  return {
    ...room,
    ...database,
    recount: (quantity: number) => database.run(recountStock({ materialId, quantity, note: null })),
    readHistory: async () =>
      (await database.read(stockHistory, { materialId, limit: 30, offset: 0 })).toReversed(),
  };
}

test("a recount of 30 with 34 in stock leaves 30", async () => {
  const { recount, stored } = await openStock({ quantity: 34_000 });
  await recount(30_000);
  expect((await stored()).quantity).toBe(30_000);
});

test("history names each kind, with its price", async () => {
  const { run, glass, changeOf, recount, readHistory } = await openStock();
  await run(changeOf(10_000, { unitCost: 20_00 }));
  await run(changeOf(1000, { reason: "correction", direction: "remove" }));
  await recount(19_000);
  await run(updateMaterial({ ...glass, quantity: null, unitCost: 18_00 }));
  await run(archiveMaterial(glass));
  expect(
    (await readHistory()).map(({ kind, reason, unitCost, balance }) => [
      kind ?? reason,
      unitCost,
      balance,
    ]),
  ).toEqual([
    ["opening", 10_00, 10_000],
    ["purchase", 20_00, 20_000],
    ["correction", 15_00, 19_000],
    ["recount", 15_00, 19_000],
    ["costChange", 18_00, 19_000],
    ["writeOff", 18_00, 0],
  ]);
});

test("history stays in the order written when the clock is set back", async () => {
  const { setClock, logged, readHistory } = await openStock();
  setClock("2025-01-01T12:00");
  await logged(4000);
  expect((await readHistory()).map(({ balance }) => balance)).toEqual([10_000, 6000]);
});

test("a material with recorded stock keeps its unit", async () => {
  const { refusal, glass } = await openStock({ quantity: 101_000 });
  expect(await refusal(updateMaterial({ ...glass, unit: "ft2" }))).toMatchObject({
    validationIssues: [{ path: "unit", code: "unitInUse" }],
  });
});

test("a material that never had stock can change its unit", async () => {
  const { run, glass, stored } = await openStock({ quantity: 0 });
  await run(updateMaterial({ ...glass, unitCost: 5_00 }));
  await run(updateMaterial({ ...glass, unit: "ft2" }));
  expect((await stored()).unit).toBe("ft2");
});

test("a recount across the threshold is reported", async () => {
  const { recount } = await openStock();
  expect((await recount(3000)).ranLow).toMatchObject({ quantity: 3000 });
});

test("a typed quantity across the threshold is reported", async () => {
  const { run, glass } = await openStock();
  expect((await run(updateMaterial({ ...glass, quantity: 1000 }))).ranLow).toMatchObject({
    quantity: 1000,
  });
});

test("a material that is bought to order is never low", async () => {
  const { run, read, glass, usageOf } = await openStock();
  await run(setBoughtToOrder({ id: glass.id, isBoughtToOrder: true }));
  expect(await run(usageOf(10_000))).toEqual({ ranLow: null });
  expect((await read(stockFigures, null)).lowCount).toBe(0);
});

test("a price in history is rounded when the currency loses its decimals", async () => {
  const { run, glass, readHistory } = await openStock({ unitCost: 7_99 });
  await run(updateMaterial({ ...glass, unitCost: 9_00 }));
  await run(updateCurrency({ currencySymbol: "¥", currencyCode: null, currencyDecimals: 0 }));
  expect((await readHistory()).map(({ unitCost }) => unitCost)).toEqual([8, 9]);
});

test("the next purchase is offered the last price, not the average", async () => {
  const { run, read, glass, changeOf } = await openStock();
  await run(changeOf(10_000, { unitCost: 20_00 }));
  expect(await read(materialDetail, glass)).toMatchObject({ unitCost: 15_00, lastPrice: 20_00 });
});

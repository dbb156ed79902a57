import { isOrderOutdated } from "@panetally/contracts/orders/outdated";
import { listGlassSizes } from "@panetally/contracts/orders/progress";
import type { RecipePart } from "@panetally/contracts/products/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { aMaterial } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { transact } from "../../src/action";
import { deleteJob } from "../../src/jobs/delete-job";
import {
  closeOrder,
  placeOrder,
  reopenOrder,
  revertOrderToDraft,
} from "../../src/orders/order-status";
import { deleteOrder, saveOrder } from "../../src/orders/orders";
import { refreshOrderSizes } from "../../src/orders/refresh-order";
import { updateCurrency, updateNumbering } from "../../src/settings/update-settings";
import { deleteMaterial, updateMaterial } from "../../src/stock/materials";
import { deleteSupplier, saveSupplier } from "../../src/suppliers/suppliers";
import type { Books } from "../lib/books";
import { createOrderInput, PART_OF_THE_GLASS, seedOrderRecords, TODAY } from "../lib/orders";
import { onEachRepository } from "../lib/suites";

const toSides = (...millimetres: number[]) => millimetres.map((side) => side * SIDE_SCALE);

/** Two panes of half the width plus `allowance`, by the height, of glass that is bought to order. */
async function seedPaneRecipe(books: Books, allowance = -60) {
  const records = await seedOrderRecords(books);
  const glass = await books.put(
    "material",
    aMaterial({
      name: "Toughened 6 mm",
      unit: "m2",
      quantity: 0,
      unitCost: 55_00,
      isBoughtToOrder: true,
    }),
  );
  const setAllowance = (millimetres: number) => {
    const lengths: RecipePart["lengths"] = [
      { side: "width", divisor: 2, allowance: millimetres * SIDE_SCALE },
      { side: "height", divisor: 1, allowance: 0 },
    ];
    return books.put("product", {
      ...records.product,
      recipe: [{ name: "Sash pane", materialId: glass.id, count: 2000, lengths }],
    });
  };
  await setAllowance(allowance);
  return { ...records, setAllowance };
}

onEachRepository("a draft order", (open) => {
  test("copies each opening's label, size and pieces, at the product's cost", async () => {
    const { draftGlass } = await seedOrderRecords(await open());
    expect((await draftGlass()).glass).toMatchObject([
      {
        name: "Sealed unit",
        unitCost: 40_00,
        sizes: [
          { label: "Kitchen", sides: toSides(1000, 1000), pieces: 1 },
          { label: "Hall", sides: toSides(1000, 500), pieces: 3 },
        ],
      },
    ]);
  });

  test("holds a recipe's made-to-size panes, at the material's cost", async () => {
    const { draftGlass } = await seedPaneRecipe(await open());
    expect((await draftGlass()).glass).toMatchObject([
      {
        name: "Toughened 6 mm",
        unitCost: 55_00,
        sizes: [{ partName: "Sash pane", sides: toSides(440, 1000), pieces: 2 }, { pieces: 6 }],
      },
    ]);
  });

  test("leaves the job to order only what it left out", async () => {
    const { draftGlass, run, readNeeds } = await seedOrderRecords(await open());
    const order = await draftGlass();
    const glass = order.glass.map((item) => ({ ...item, sizes: item.sizes.slice(0, 1) }));
    await run(saveOrder(createOrderInput({ ...order, glass })));
    expect((await readNeeds()).piecesToOrder).toMatchObject([
      { opening: { label: "Hall" }, pieces: 3 },
    ]);
  });

  test("is refused without items, and takes no number", async () => {
    const { refusal, draftGlass } = await seedOrderRecords(await open());
    expect(await refusal(saveOrder(createOrderInput({})))).toMatchObject({
      _tag: "EmptyOrderError",
    });
    expect((await draftGlass()).number).toBe("PO-0001");
  });

  test("does not get the number of a deleted order", async () => {
    const { draftGlass, run } = await seedOrderRecords(await open());
    await run(deleteOrder(await draftGlass()));
    expect((await draftGlass()).number).toBe("PO-0002");
  });

  test("follows the numbering in the settings", async () => {
    const { draftGlass, run, list } = await seedOrderRecords(await open());
    const [settings] = await list("settings");
    await run(updateNumbering({ ...settings!, orderPrefix: "G/", nextOrderSeq: 40 }));
    expect((await draftGlass()).number).toBe("G/0040");
  });

  test("creates a supplier that was only a name", async () => {
    const { draftBars, get } = await seedOrderRecords(await open());
    const { supplierId } = await draftBars(1000, 0, {
      supplierId: null,
      newSupplierName: "Alu Ltd",
    });
    expect(await get("supplier", supplierId!)).toMatchObject({ name: "Alu Ltd" });
  });
});

onEachRepository("an order that is out of date", (open) => {
  test("is one whose opening has changed", async () => {
    const { draftGlass, kitchen, hall } = await seedOrderRecords(await open());
    const order = await draftGlass();
    expect(isOrderOutdated(order, [kitchen, hall])).toBe(false);
    expect(isOrderOutdated(order, [kitchen, { ...hall, pieces: 2 }])).toBe(true);
  });

  test("is one whose opening is deleted", async () => {
    const { draftGlass, kitchen } = await seedOrderRecords(await open());
    expect(isOrderOutdated(await draftGlass(), [kitchen])).toBe(true);
  });

  test("is one whose recipe gives other sizes", async () => {
    const { draftGlass, kitchen, hall, setAllowance } = await seedPaneRecipe(await open());
    const order = await draftGlass();
    expect(isOrderOutdated(order, [kitchen, hall], [await setAllowance(-55)])).toBe(true);
  });

  test("takes the new size in the old one's position when it is updated", async () => {
    const { draftGlass, kitchen, put, run, getOrder } = await seedOrderRecords(await open());
    const order = await draftGlass();
    await put("opening", { ...kitchen, width: 990 * SIDE_SCALE });
    await run(refreshOrderSizes(order));
    expect(listGlassSizes(await getOrder(order))).toMatchObject([
      { label: "Kitchen", sides: toSides(990, 1000) },
      { label: "Hall" },
    ]);
  });

  test("drops a deleted opening when it is updated", async () => {
    const { draftGlass, kitchen, run, getOrder } = await seedOrderRecords(await open());
    const order = await draftGlass();
    await run(transact((transaction) => transaction.delete("opening", { id: kitchen.id })));
    await run(refreshOrderSizes(order));
    expect(listGlassSizes(await getOrder(order))).toMatchObject([{ label: "Hall" }]);
  });

  test("keeps the name and the cost that the user typed when it is updated", async () => {
    const { draftGlass, kitchen, hall, put, run, getOrder } = await seedOrderRecords(await open());
    await put("opening", { ...kitchen, productId: null }, { ...hall, productId: null });
    const order = await draftGlass();
    const typed = { name: "4/16/4 argon", unitCost: 52_00 };
    await run(saveOrder(createOrderInput({ ...order, glass: [{ ...order.glass[0]!, ...typed }] })));
    await put("opening", { ...kitchen, productId: null, pieces: 2 });
    await run(refreshOrderSizes(order));
    expect((await getOrder(order)).glass).toMatchObject([
      { ...typed, sizes: [{ pieces: 2 }, { pieces: 3 }] },
    ]);
  });

  test("is not updated to a side of 0 or less, and names the part", async () => {
    const { draftGlass, refusal, setAllowance } = await seedPaneRecipe(await open());
    const order = await draftGlass();
    await setAllowance(-500);
    expect(await refusal(refreshOrderSizes(order))).toMatchObject({
      _tag: "InvalidCutError",
      piece: { part: { name: "Sash pane" }, opening: { label: "Kitchen" } },
    });
  });
});

onEachRepository("a placed order", (open) => {
  test("is dated on the day that it was placed", async () => {
    const { draftGlass, setClock, markOrdered } = await seedOrderRecords(await open());
    const order = await draftGlass();
    setClock("2026-03-12T09:00");
    expect(await markOrdered(order)).toMatchObject({
      status: "ordered",
      date: "2026-03-12",
      expectedDay: "2026-03-17",
    });
  });

  test("keeps its date when its expected day changes", async () => {
    const { orderGlass, setClock, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    setClock("2026-03-18T09:00");
    await run(placeOrder({ ...order, expectedDay: "2026-03-20" }));
    expect(await getOrder(order)).toMatchObject({ date: TODAY, expectedDay: "2026-03-20" });
  });

  test.each([
    [
      "edited",
      (order: Parameters<typeof createOrderInput>[0]) => saveOrder(createOrderInput(order)),
    ],
    ["updated", refreshOrderSizes],
  ] as const)("cannot be %s", async (_name, createAction) => {
    const { orderGlass, refusal } = await seedOrderRecords(await open());
    expect(await refusal(createAction(await orderGlass()))).toMatchObject({ reason: "notDraft" });
  });

  test("goes back to draft", async () => {
    const { orderGlass, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await run(revertOrderToDraft(order));
    expect(await getOrder(order)).toMatchObject({ status: "draft", expectedDay: null });
  });

  test.each([
    ["go back to draft", revertOrderToDraft],
    ["be deleted", deleteOrder],
  ] as const)("cannot %s after a delivery", async (_name, createAction) => {
    const { orderGlass, receive, refusal } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    expect(await refusal(createAction(order))).toMatchObject({ reason: "hasDeliveries" });
  });

  test("that is closed leaves the job to order the rest again", async () => {
    const { orderGlass, receive, run, readNeeds } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    await run(closeOrder(order));
    expect((await readNeeds()).piecesToOrder).toMatchObject([
      { opening: { label: "Hall" }, pieces: 2 },
    ]);
  });

  test("that is closed can be reopened", async () => {
    const { orderGlass, receive, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await receive(order, PART_OF_THE_GLASS);
    await run(closeOrder(order));
    await run(reopenOrder(order));
    expect((await getOrder(order)).status).toBe("ordered");
  });
});

onEachRepository("an order's links", (open) => {
  test("a deleted job leaves the order without a job", async () => {
    const { orderGlass, job, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await run(deleteJob({ id: job.id, returnMaterials: false }));
    expect(await getOrder(order)).toEqual({ ...order, jobId: null });
  });

  test("a deleted supplier leaves the order without a supplier", async () => {
    const { orderGlass, supplier, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderGlass();
    await run(deleteSupplier(supplier));
    expect(await getOrder(order)).toEqual({ ...order, supplierId: null });
  });

  test("a supplier needs a name", async () => {
    const { supplier, refusal } = await seedOrderRecords(await open());
    expect(await refusal(saveSupplier({ ...supplier, name: " " }))).toMatchObject({
      validationIssues: [{ path: "name", code: "required" }],
    });
  });

  test("a material on an open order cannot be deleted", async () => {
    const { draftBars, bars, refusal } = await seedOrderRecords(await open());
    await draftBars();
    expect(await refusal(deleteMaterial(bars))).toMatchObject({
      _tag: "MaterialOnOrderError",
      number: "PO-0001",
    });
  });

  test("a material on an open order keeps its unit", async () => {
    const { draftBars, put, refusal } = await seedOrderRecords(await open());
    const sealant = await put(
      "material",
      aMaterial({ name: "Sealant", unit: "tube", quantity: 0 }),
    );
    const item = { ...sealant, materialId: sealant.id, quantity: 1000, receivedQuantity: 0 };
    await draftBars(1000, 0, { stock: [item] });
    expect(await refusal(updateMaterial({ ...sealant, unit: "box" }))).toMatchObject({
      _tag: "MaterialOnOrderError",
    });
  });

  test("a deleted material stays on a received order by its name", async () => {
    const { orderBars, receive, bars, run, getOrder } = await seedOrderRecords(await open());
    const order = await orderBars();
    await receive(order);
    await run(deleteMaterial(bars));
    expect((await getOrder(order)).stock).toMatchObject([
      { materialId: null, name: "Frame profile" },
    ]);
  });

  test("expected prices are rounded when the currency loses its decimals", async () => {
    const { draftBars, run, getOrder } = await seedOrderRecords(await open());
    const order = await draftBars(1000, 19_60);
    await run(updateCurrency({ currencySymbol: "$", currencyDecimals: 0, currencyCode: null }));
    expect((await getOrder(order)).stock).toMatchObject([{ unitCost: 20 }]);
  });
});

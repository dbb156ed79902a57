import { createStockItem } from "@panetally/contracts/orders/items";
import { describe, expect, test } from "vitest";

import type { Action } from "../../src/action";
import { logNeeds } from "../../src/openings/log-needs";
import { undoDelivery } from "../../src/orders/undo-delivery";
import { recountStock } from "../../src/stock/adjust-stock";
import { updateMaterial } from "../../src/stock/materials";
import { runWithoutOffcuts } from "../../src/stock/offcut-guard";
import { updateUsage } from "../../src/stock/usages";
import { openWorkshop, type Workshop } from "../lib/workshop";

/** Offcuts of 6 m² and 1 m², and nothing else. */
async function openWithOffcuts() {
  const workshop = await openWorkshop({ wholeCount: 0 });
  const offcuts = [await workshop.addOffcut(3000, 2000), await workshop.addOffcut(1000, 1000)];
  return { ...workshop, offcuts };
}

/** Each leaves the stock as it was, and returns a write that takes it down to 1 m². */
const WRITES: Record<string, (workshop: Workshop) => Promise<Action<unknown>>> = {
  "a usage": async ({ createUsage }) => createUsage(6000),
  "an edited usage": async ({ run, list, createPurchase, createUsage }) => {
    await run(createPurchase(1));
    await run(createUsage(6000));
    return updateUsage({ ...(await list("materialUsage"))[0]!, quantity: 12_000 });
  },
  "an adjustment": async ({ createPurchase }) =>
    createPurchase(6, { reason: "correction", direction: "remove", isByWhole: false }),
  "a recount": async ({ materialId }) => recountStock({ materialId, quantity: 1000, note: null }),
  "an edited material": async ({ readStock }) =>
    updateMaterial({ ...(await readStock()).material, quantity: 1000 }),
  "logging the needs": async ({ job, addWindow }) => {
    await addWindow(3000, 2000);
    return logNeeds({ jobId: job.id });
  },
  "an undone delivery": async ({ run, readStock, receiveStock, createUsage }) => {
    const delivery = await receiveStock([createStockItem((await readStock()).material, 6000)]);
    await run(createUsage(6000));
    return undoDelivery(delivery);
  },
};

describe.each(Object.entries(WRITES))("%s that takes stock below its offcuts", (_name, prepare) => {
  test("asks which are gone, and changes nothing", async () => {
    const workshop = await openWithOffcuts();
    const write = await prepare(workshop);
    const before = await workshop.snapshot();
    expect(await workshop.refusal(write)).toMatchObject({
      _tag: "OffcutsExceedStockError",
      quantity: 1000,
      offcuts: workshop.offcuts,
    });
    expect(await workshop.snapshot()).toEqual(before);
  });

  test("succeeds without those that are gone", async () => {
    const workshop = await openWithOffcuts();
    await workshop.run(runWithoutOffcuts([workshop.offcuts[0]!.id], await prepare(workshop)));
    expect(await workshop.readCounts()).toEqual({ quantity: 1000, whole: 0, offcuts: 1 });
  });
});

test("naming too few offcuts removes none", async () => {
  const { refusal, list, createUsage, offcuts } = await openWithOffcuts();
  await refusal(runWithoutOffcuts([offcuts[1]!.id], createUsage(6000)));
  expect(await list("offcut")).toEqual(offcuts);
});

test("a usage of more than all the stock is refused without a question", async () => {
  const { refusal, createUsage } = await openWithOffcuts();
  expect((await refusal(createUsage(7001)))._tag).toBe("NotEnoughStock");
});

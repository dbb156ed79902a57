import type { Lists } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import type { Quantity } from "@panetally/contracts/numbers";
import type { MaterialUsage, StockAdjustment } from "@panetally/contracts/stock/records";

import { nth, type Chance } from "./chance";
import type { Work } from "./jobs";
import { sampleMaterial, SHELVES } from "./materials";

type StockSize = { readonly materials: number; readonly usages: number };

const RUNNING_LOW = 3;

/** Plays the jobs in order, buying whatever would run low, so that no balance is ever below zero. */
export const sampleStock = (
  chance: Chance,
  works: ReadonlyArray<Work>,
  size: StockSize,
): Pick<Lists, "material" | "materialUsage" | "stockAdjustment"> => {
  const opened = nth(works, 0).job.createdAt;
  const material = Array.from({ length: size.materials }, (_, index) =>
    sampleMaterial(chance, index, opened),
  );
  const materialUsage: Array<MaterialUsage> = [];
  const stockAdjustment: Array<StockAdjustment> = [];

  const move = (
    index: number,
    delta: Quantity,
    createdAt: Timestamp,
    why: Pick<StockAdjustment, "reason"> & Partial<StockAdjustment>,
  ) => {
    const before = nth(material, index);
    material[index] = { ...before, quantity: before.quantity + delta, updatedAt: createdAt };
    const what = { materialId: before.id, delta, createdAt };
    stockAdjustment.push({ id: chance.id(), jobId: null, note: null, ...what, ...why });
  };
  const orderOf = (index: number) => nth(material, index).lowStockThreshold * 4;

  for (const index of material.keys())
    move(index, orderOf(index), opened, { reason: "correction" });

  const begun = works
    .filter(({ workedOn }) => workedOn !== null)
    .sort((one, other) => one.job.updatedAt.localeCompare(other.job.updatedAt));
  for (const [position, { job, survey }] of begun.entries()) {
    const due = Math.round((size.usages * (position + 1)) / begun.length);
    for (let turn = 0; materialUsage.length < due; turn++) {
      const shelf = turn % SHELVES.length;
      const last = Math.floor((size.materials - 1 - shelf) / SHELVES.length);
      const index = shelf + chance.between(0, last) * SHELVES.length;
      const { id: materialId, quantity, unitCost, lowStockThreshold } = nth(material, index);
      const needed = nth(SHELVES, shelf).needed(survey, chance);
      const usedAt = job.updatedAt;
      if (quantity - needed.quantity <= lowStockThreshold) {
        move(index, orderOf(index), usedAt, { reason: "purchase" });
      }
      move(index, -needed.quantity, usedAt, { reason: "usage", jobId: job.id });
      materialUsage.push({
        id: chance.id(),
        jobId: job.id,
        materialId,
        ...needed,
        unitCostAtUse: unitCost,
        note: null,
        usedAt,
      });
    }
  }

  const counted = stockAdjustment.at(-1)?.createdAt ?? opened;
  for (const [index, { quantity, lowStockThreshold }] of material.slice(0, RUNNING_LOW).entries()) {
    const delta = lowStockThreshold / 2 - quantity;
    move(index, delta, counted, { reason: "correction", note: "Stock count" });
  }
  return { material, materialUsage, stockAdjustment };
};

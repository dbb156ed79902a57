import type { Lists } from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import type { Money, Quantity } from "@panetally/contracts/numbers";
import type { MaterialUsage, StockAdjustment } from "@panetally/contracts/stock/records";
import { calculateAverageCost } from "@panetally/contracts/stock/value";

import { nth, type Chance } from "./chance";
import type { Work } from "./jobs";
import { sampleMaterial, SHELVES } from "./materials";

type StockSize = { readonly materials: number; readonly usages: number };

const RUNNING_LOW = 3;

/** One for each of `SHELVES`. */
export const SUPPLIERS: ReadonlyArray<string> = [
  "Sample Glassworks",
  "Example Extrusions",
  "Sample Sealants",
  "Sample Sealants",
  "Example Hardware",
];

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
    details: Pick<StockAdjustment, "reason"> & Partial<StockAdjustment> & { unitCost?: Money },
  ) => {
    const before = nth(material, index);
    const { unitCost = before.unitCost } = details;
    material[index] = {
      ...before,
      quantity: before.quantity + delta,
      unitCost:
        details.reason === "purchase"
          ? calculateAverageCost(before, { quantity: delta, unitCost })
          : unitCost,
      updatedAt: createdAt,
    };
    stockAdjustment.push({
      id: chance.id(),
      materialId: before.id,
      jobId: null,
      delta,
      kind: null,
      unitCost,
      supplier: null,
      note: null,
      createdAt,
      ...details,
    });
  };
  const orderOf = (index: number) => nth(material, index).lowStockThreshold * 4;

  for (const index of material.keys())
    move(index, orderOf(index), opened, { reason: "correction", kind: "opening" });

  const begun = works
    .filter(({ workedOn }) => workedOn !== null)
    .sort((one, other) => one.job.updatedAt.localeCompare(other.job.updatedAt));
  for (const [position, { job, survey }] of begun.entries()) {
    const due = Math.round((size.usages * (position + 1)) / begun.length);
    for (let turn = 0; materialUsage.length < due; turn++) {
      const shelf = turn % SHELVES.length;
      const last = Math.floor((size.materials - 1 - shelf) / SHELVES.length);
      const index = shelf + chance.between(0, last) * SHELVES.length;
      const { id: materialId, quantity, lowStockThreshold } = nth(material, index);
      const needed = nth(SHELVES, shelf).needed(survey, chance);
      const usedAt = job.updatedAt;
      if (quantity - needed.quantity <= lowStockThreshold) {
        const price = Math.round((nth(SHELVES, shelf).cost * (90 + (position % 21))) / 500) * 5;
        move(index, orderOf(index), usedAt, {
          reason: "purchase",
          unitCost: price,
          supplier: nth(SUPPLIERS, shelf),
        });
      }
      move(index, -needed.quantity, usedAt, { reason: "usage", jobId: job.id });
      materialUsage.push({
        id: chance.id(),
        jobId: job.id,
        materialId,
        ...needed,
        unitCostAtUse: nth(material, index).unitCost,
        note: null,
        usedAt,
        needChecksum: null,
        cutPlanId: null,
      });
    }
  }

  const counted = stockAdjustment.at(-1)?.createdAt ?? opened;
  for (const [index, { quantity, lowStockThreshold }] of material.slice(0, RUNNING_LOW).entries()) {
    const delta = lowStockThreshold / 2 - quantity;
    move(index, delta, counted, { reason: "correction", kind: "recount" });
  }
  return { material, materialUsage, stockAdjustment };
};

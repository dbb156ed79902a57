import type { Lists } from "@panetally/contracts/backup/format";
import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import type { Offcut } from "@panetally/contracts/cutting/records";
import type { Timestamp } from "@panetally/contracts/days";
import type { MaterialId } from "@panetally/contracts/ids";
import { sumOf, THOUSANDTHS, type Money, type Quantity } from "@panetally/contracts/numbers";
import { createStockItem, roundUpPurchase } from "@panetally/contracts/orders/items";
import { toMaterialQuantity } from "@panetally/contracts/orders/progress";
import type { StockItem } from "@panetally/contracts/orders/records";
import { calculateRack } from "@panetally/contracts/stock/rack";
import type { Material, MaterialUsage, StockAdjustment } from "@panetally/contracts/stock/records";
import { calculateAverageCost } from "@panetally/contracts/stock/value";
import {
  convertWholeCount,
  isCutMaterial,
  toUnitCost,
} from "@panetally/contracts/stock/whole-stock";
import * as Arrays from "effect/Array";

import { nth, type Chance } from "./chance";
import type { Demand } from "./demands";
import { SHELVES, type Shelf } from "./materials";

export type Purchase = {
  readonly adjustment: StockAdjustment;
  /** Null for a purchase over the counter. */
  readonly item: StockItem | null;
  readonly previousUnitCost: Money;
};

export type SampleStock = Pick<Lists, "material" | "materialUsage" | "stockAdjustment"> & {
  readonly purchases: ReadonlyArray<Purchase>;
};

const LOW_MATERIAL_COUNT = 3;

/** One material as its history is written. */
type Account = {
  material: Material;
  readonly shelf: Shelf;
  readonly listPrice: Money;
  /** For a material that ends low on stock, that quantity plus what jobs have yet to use. Otherwise `Infinity`. */
  maxUsefulQuantity: Quantity;
};

/** A cut material has its offcuts, and as many whole sheets or bars as leave it low on stock. */
function calculateLowQuantity(material: Material, offcuts: ReadonlyArray<Offcut>): Quantity {
  if (!isCutMaterial(material)) return material.lowStockThreshold / 2;
  const totals = sumOffcuts(offcuts.filter(({ materialId }) => materialId === material.id));
  const rack = calculateRack({ ...material, quantity: material.lowStockThreshold }, totals);
  return convertWholeCount(rack.stock, rack.wholeCount) + totals.offcutQuantity;
}

function openAccounts(
  materials: ReadonlyArray<Material>,
  demands: ReadonlyArray<Demand>,
  offcuts: ReadonlyArray<Offcut>,
): ReadonlyArray<Account> {
  const demandsByMaterialId = Arrays.groupBy(demands, ({ materialId }): string => materialId);
  const sumDemands = (id: MaterialId) =>
    sumOf((demandsByMaterialId[id] ?? []).map(({ quantity }) => quantity));
  return materials.map((material, index) => ({
    material,
    shelf: nth(SHELVES, index),
    listPrice: material.unitCost,
    maxUsefulQuantity:
      index < LOW_MATERIAL_COUNT
        ? calculateLowQuantity(material, offcuts) + sumDemands(material.id)
        : Infinity,
  }));
}

/** What to buy before `demand` leaves stock, or 0. */
function calculatePurchaseQuantity(account: Account, demand: Demand): Quantity {
  const { material, shelf, maxUsefulQuantity } = account;
  if (material.quantity - demand.quantity > material.lowStockThreshold) return 0;
  const lotQuantity = Math.max(shelf.lotSize * THOUSANDTHS, demand.quantity);
  return Math.max(0, Math.min(lotQuantity, maxUsefulQuantity - material.quantity));
}

/** Plays `demands` in order, buying whatever would run low, so that no balance is ever below zero. The first materials end low. */
export function createSampleStock(
  chance: Chance,
  materials: ReadonlyArray<Material>,
  demands: ReadonlyArray<Demand>,
  offcuts: ReadonlyArray<Offcut>,
): SampleStock {
  const accounts = openAccounts(materials, demands, offcuts);
  const accountsById = new Map(accounts.map((account) => [account.material.id, account]));
  const materialUsage: Array<MaterialUsage> = [];
  const stockAdjustment: Array<StockAdjustment> = [];
  const purchases: Array<Purchase> = [];

  function moveStock(
    account: Account,
    move: Pick<StockAdjustment, "delta" | "reason" | "createdAt"> & Partial<StockAdjustment>,
  ): StockAdjustment {
    const before = account.material;
    const unitCost = move.unitCost ?? before.unitCost;
    account.material = {
      ...before,
      quantity: before.quantity + move.delta,
      unitCost:
        move.reason === "purchase"
          ? calculateAverageCost(before, { quantity: move.delta, unitCost })
          : before.unitCost,
      updatedAt: move.createdAt,
    };
    const adjustment: StockAdjustment = {
      id: chance.id(),
      materialId: before.id,
      jobId: null,
      kind: null,
      supplier: null,
      note: null,
      unitCost,
      ...move,
    };
    stockAdjustment.push(adjustment);
    return adjustment;
  }

  function buyStock(account: Account, quantity: Quantity, createdAt: Timestamp): void {
    const { material, shelf, listPrice } = account;
    const price = Math.round((listPrice * chance.between(95, 105)) / 500) * 5;
    const item = createStockItem(
      { ...material, unitCost: price },
      roundUpPurchase(material, quantity),
    );
    const adjustment = moveStock(account, {
      delta: toMaterialQuantity(item, item.quantity),
      reason: "purchase",
      unitCost: item.wholeStock ? toUnitCost(item.wholeStock, item.unitCost ?? 0) : price,
      supplier: shelf.supplier,
      createdAt,
    });
    purchases.push({
      adjustment,
      item: shelf.isCollected ? null : item,
      previousUnitCost: material.unitCost,
    });
  }

  for (const account of accounts) {
    const { material, shelf } = account;
    const quantity = material.lowStockThreshold + chance.between(1, shelf.lotSize) * THOUSANDTHS;
    const delta = roundUpPurchase(material, quantity);
    moveStock(account, {
      delta,
      reason: "correction",
      kind: "opening",
      createdAt: material.updatedAt,
    });
  }

  for (const demand of demands) {
    const { materialId, jobId, quantity, usedAt } = demand;
    const account = accountsById.get(materialId);
    if (account === undefined) throw new Error(`materialId ${materialId} is not in materials`);
    const purchaseQuantity = calculatePurchaseQuantity(account, demand);
    if (purchaseQuantity > 0) buyStock(account, purchaseQuantity, usedAt);
    moveStock(account, { delta: -quantity, reason: "usage", jobId, createdAt: usedAt });
    account.maxUsefulQuantity -= quantity;
    materialUsage.push({
      ...demand,
      id: chance.id(),
      unitCostAtUse: account.material.unitCost,
      note: null,
    });
  }

  const { createdAt: countedAt } = nth(stockAdjustment, stockAdjustment.length - 1);
  for (const account of accounts.slice(0, LOW_MATERIAL_COUNT)) {
    const delta = account.maxUsefulQuantity - account.material.quantity;
    if (delta !== 0)
      moveStock(account, { delta, reason: "correction", kind: "recount", createdAt: countedAt });
  }
  return {
    material: accounts.map(({ material }) => material),
    materialUsage,
    stockAdjustment,
    purchases,
  };
}

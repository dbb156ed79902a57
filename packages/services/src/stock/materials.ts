import type { Timestamp } from "@panetally/contracts/days";
import { MaterialInRecipeError, MaterialInUse } from "@panetally/contracts/errors";
import type { MaterialId } from "@panetally/contracts/ids";
import {
  BoughtToOrderInput,
  MaterialEdit,
  MaterialRef,
  NewMaterial,
} from "@panetally/contracts/stock/inputs";
import type { CorrectionKind, Material } from "@panetally/contracts/stock/records";
import { hasCrossedThreshold } from "@panetally/contracts/stock/value";
import { canKeepStockSize, isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Action, type Service } from "../action";
import { removeOffcutsAndPlans } from "../cutting/plan-links";
import { removeStockSize } from "../cutting/stock-size";
import { newId, now } from "../environment";
import { unlinkMaterialFromOrders } from "../orders/order-links";
import { insertMaterials, moveStock, type StockMoveResult } from "./move-stock";

const addCorrection = (
  transaction: Transaction,
  materialId: MaterialId,
  kind: CorrectionKind,
  delta: number,
) => moveStock(transaction, { materialId, delta, reason: "correction", kind });

/** Another unit would relabel every quantity in the material's history. */
const requireNoMovedStock = Effect.fnUntraced(function* (
  transaction: Transaction,
  materialId: MaterialId,
) {
  const adjustments = yield* transaction.list("stockAdjustment", { materialId });
  if (adjustments.some(({ delta }) => delta !== 0))
    yield* failValidation({ path: "unit", code: "unitInUse" });
});

const requireUnused = Effect.fnUntraced(function* (transaction: Transaction, id: MaterialId) {
  const usages = yield* transaction.list("materialUsage", { materialId: id }, { limit: 1 });
  if (usages.length > 0) yield* new MaterialInUse();
  const products = yield* transaction.list("product", {});
  const product = products.find(({ recipe }) => recipe.some(({ materialId }) => materialId === id));
  if (product !== undefined) yield* new MaterialInRecipeError({ productName: product.name });
});

/** Changes anything but the quantity, which only `moveStock` does. */
const amendMaterial = (
  transaction: Transaction,
  id: MaterialId,
  details: Partial<Omit<Material, "id" | "quantity" | "updatedAt">>,
): Action =>
  Effect.gen(function* () {
    const material = yield* getRecordOrFail(transaction, "material", id);
    yield* transaction.save("material", [{ ...material, ...details, updatedAt: yield* now }]);
  });

export const buildMaterial = (
  input: NewMaterial,
  id: MaterialId,
  updatedAt: Timestamp,
): Material => ({
  ...input,
  id,
  isBoughtToOrder: false,
  stockSize: null,
  archivedAt: null,
  updatedAt,
});

export const createMaterial: Service<NewMaterial, Material> = service(
  NewMaterial,
  function* (input, transaction) {
    const material = buildMaterial(input, yield* newId<MaterialId>(), yield* now);
    yield* insertMaterials(transaction, [material]);
    return material;
  },
);

export const updateMaterial: Service<MaterialEdit, StockMoveResult> = service(
  MaterialEdit,
  function* ({ id, quantity, ...details }, transaction) {
    const material = yield* getRecordOrFail(transaction, "material", id);
    if (details.unit !== material.unit) {
      yield* requireUnused(transaction, id);
      yield* requireNoMovedStock(transaction, id);
      yield* unlinkMaterialFromOrders(transaction, id);
      if (isCutMaterial(material) && !canKeepStockSize(details.unit, material.stockSize))
        yield* removeStockSize({ id });
    }
    const delta = quantity === null ? 0 : quantity - material.quantity;
    // Stock goes down before the cost changes and up after it, so that no step between two values
    // that fit the limit is refused for passing it.
    if (delta < 0) yield* addCorrection(transaction, id, "recount", delta);
    yield* amendMaterial(transaction, id, details);
    if (details.unitCost !== material.unitCost)
      yield* addCorrection(transaction, id, "costChange", 0);
    if (delta > 0) yield* addCorrection(transaction, id, "recount", delta);

    const updated = yield* getRecordOrFail(transaction, "material", id);
    return { ranLow: delta < 0 && hasCrossedThreshold(material, updated) ? updated : null };
  },
);

export const deleteMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    yield* requireUnused(transaction, id);
    yield* unlinkMaterialFromOrders(transaction, id);
    // Each purchase's expense is kept, with `purchaseId` cleared.
    for (const purchase of yield* transaction.list("stockAdjustment", {
      materialId: id,
      reason: "purchase",
    })) {
      const expenses = yield* transaction.list("expense", { purchaseId: purchase.id });
      yield* transaction.save(
        "expense",
        expenses.map((expense) => ({ ...expense, purchaseId: null })),
      );
    }
    yield* removeOffcutsAndPlans(transaction, id, {});
    yield* transaction.delete("stockAdjustment", { materialId: id });
    yield* transaction.delete("material", { id });
  },
);

/** Writes off what is left, with its offcuts, and deletes its unfinished plans. */
export const archiveMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    const { quantity, archivedAt } = yield* getRecordOrFail(transaction, "material", id);
    yield* removeOffcutsAndPlans(transaction, id);
    if (quantity > 0) yield* addCorrection(transaction, id, "writeOff", -quantity);
    yield* amendMaterial(transaction, id, { archivedAt: archivedAt ?? (yield* now) });
  },
);

export const bringBackMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    yield* amendMaterial(transaction, id, { archivedAt: null });
  },
);

export const setBoughtToOrder: Service<BoughtToOrderInput> = service(
  BoughtToOrderInput,
  function* ({ id, isBoughtToOrder }, transaction) {
    yield* amendMaterial(transaction, id, { isBoughtToOrder });
  },
);

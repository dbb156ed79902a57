import { MaterialInUse } from "@panetally/contracts/errors";
import type { MaterialId } from "@panetally/contracts/ids";
import { MaterialEdit, MaterialRef, NewMaterial } from "@panetally/contracts/stock/inputs";
import type { Material } from "@panetally/contracts/stock/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, now } from "../environment";
import { moveStock } from "./move-stock";

const correct = (transaction: Transaction, materialId: MaterialId, delta: number) =>
  moveStock(transaction, { materialId, delta, reason: "correction", jobId: null, note: null });

const requireUnused = Effect.fnUntraced(function* (transaction: Transaction, id: MaterialId) {
  const usages = yield* transaction.list("materialUsage", { materialId: id }, { limit: 1 });
  if (usages.length > 0) yield* new MaterialInUse();
});

/** Changes anything but the quantity, which only `moveStock` does. */
export const amendMaterial = (
  transaction: Transaction,
  id: MaterialId,
  details: Partial<Omit<Material, "id" | "quantity" | "updatedAt">>,
): Action =>
  Effect.gen(function* () {
    const material = yield* getRecordOrFail(transaction, "material", id);
    yield* transaction.save("material", [{ ...material, ...details, updatedAt: yield* now }]);
  });

export const createMaterial: Service<NewMaterial, Material> = service(
  NewMaterial,
  function* (input, transaction) {
    const id = yield* newId<MaterialId>();
    const material = { ...input, id, archivedAt: null, updatedAt: yield* now };
    yield* transaction.save("material", [{ ...material, quantity: 0 }]);
    yield* correct(transaction, id, material.quantity);
    return material;
  },
);

export const updateMaterial: Service<MaterialEdit> = service(
  MaterialEdit,
  function* ({ id, quantity, ...details }, transaction) {
    const material = yield* getRecordOrFail(transaction, "material", id);
    if (details.unit !== material.unit) yield* requireUnused(transaction, id);
    const delta = quantity === null ? 0 : quantity - material.quantity;
    // Stock goes down before the cost changes and up after it, so that no step between two values
    // that fit the limit is refused for passing it.
    yield* correct(transaction, id, Math.min(delta, 0));
    yield* amendMaterial(transaction, id, details);
    yield* correct(transaction, id, Math.max(delta, 0));
  },
);

export const deleteMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    yield* requireUnused(transaction, id);
    yield* transaction.delete("stockAdjustment", { materialId: id });
    yield* transaction.delete("material", { id });
  },
);

/** Writes off what is left. */
export const archiveMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    const { quantity, archivedAt } = yield* getRecordOrFail(transaction, "material", id);
    yield* correct(transaction, id, -quantity);
    yield* amendMaterial(transaction, id, { archivedAt: archivedAt ?? (yield* now) });
  },
);

export const bringBackMaterial: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    yield* amendMaterial(transaction, id, { archivedAt: null });
  },
);

import { NotEnoughStock } from "@panetally/contracts/errors";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import type { Material, StockAdjustment } from "@panetally/contracts/stock/records";
import {
  applyStockDelta,
  calculateAverageCost,
  hasCrossedThreshold,
} from "@panetally/contracts/stock/value";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { Environment, newId, now } from "../environment";
import { requireOffcutsCovered } from "./offcut-guard";

/** Without `unitCost`, the stock moves at the material's own. */
type StockMove = Pick<StockAdjustment, "materialId" | "delta" | "reason"> &
  Partial<Omit<StockAdjustment, "createdAt">>;

/** `ranLow` is the material if the write has just taken it to its threshold or below. */
export type StockMoveResult = { readonly ranLow: Material | null };

const NO_DETAILS = { jobId: null, kind: null, supplier: null, note: null } as const;

/** The only way that a quantity changes, so that it always equals the sum of its adjustments. */
export const moveStock = (transaction: Transaction, move: StockMove): Action<StockMoveResult> =>
  Effect.gen(function* () {
    const before = yield* getRecordOrFail(transaction, "material", move.materialId);
    const { delta, reason, unitCost = before.unitCost } = move;
    const currentTime = yield* now;
    const after: Material = {
      ...applyStockDelta(before, delta),
      unitCost:
        reason === "purchase" && unitCost !== null
          ? calculateAverageCost(before, { quantity: delta, unitCost })
          : before.unitCost,
      updatedAt: currentTime,
    };
    if (after.quantity < 0) {
      const { unit, quantity: available } = before;
      return yield* new NotEnoughStock({ unit, available, short: -after.quantity });
    }

    yield* requireOffcutsCovered(transaction, before, after.quantity);

    const id = move.id ?? (yield* newId<StockAdjustmentId>());
    yield* transaction.save("material", [after]);
    yield* transaction.save("stockAdjustment", [
      {
        ...NO_DETAILS,
        ...move,
        id,
        unitCost,
        createdAt: currentTime,
      },
    ]);
    return { ranLow: hasCrossedThreshold(before, after) ? after : null };
  });

/** Saves new materials, each with the adjustment for its opening stock. */
export const insertMaterials = (
  transaction: Transaction,
  materials: ReadonlyArray<Material>,
): Action =>
  Effect.gen(function* () {
    const { uuid } = yield* Environment;
    const adjustments = materials
      .filter(({ quantity }) => quantity > 0)
      .map(({ id, quantity, unitCost, updatedAt }): StockAdjustment => ({
        ...NO_DETAILS,
        id: uuid() as StockAdjustmentId,
        materialId: id,
        delta: quantity,
        reason: "correction",
        kind: "opening",
        unitCost,
        createdAt: updatedAt,
      }));
    yield* transaction.save("material", materials);
    yield* transaction.save("stockAdjustment", adjustments);
  });

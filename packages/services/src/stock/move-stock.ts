import { NotEnoughStock } from "@panetally/contracts/errors";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import type { Material, StockAdjustment } from "@panetally/contracts/stock/records";
import { hasCrossedThreshold, applyStockDelta } from "@panetally/contracts/stock/value";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { newId, now } from "../environment";

type StockMove = Omit<StockAdjustment, "id" | "createdAt">;

/** `ranLow` is the material when a usage has just taken it to its threshold or below. */
export type StockMoveResult = { readonly ranLow: Material | null };

/** The only way that a quantity changes, so that it always equals the sum of its adjustments. */
export const moveStock = (transaction: Transaction, move: StockMove): Action<StockMoveResult> =>
  Effect.gen(function* () {
    if (move.delta === 0) return { ranLow: null };
    const before = yield* getRecordOrFail(transaction, "material", move.materialId);
    const moment = yield* now;
    const after = { ...applyStockDelta(before, move.delta), updatedAt: moment };
    if (after.quantity < 0) {
      const { unit, quantity: available } = before;
      return yield* new NotEnoughStock({ unit, available, short: -after.quantity });
    }
    const id = yield* newId<StockAdjustmentId>();
    yield* transaction.save("material", [after]);
    yield* transaction.save("stockAdjustment", [{ ...move, id, createdAt: moment }]);
    return { ranLow: move.reason === "usage" && hasCrossedThreshold(before, after) ? after : null };
  });

import { NotEnoughStock } from "@panetally/contracts/errors";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import type { Material, StockAdjustment } from "@panetally/contracts/stock/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { existing, type Action } from "../action";
import { newId, now } from "../environment";

export type StockMove = Omit<StockAdjustment, "id" | "createdAt">;

/**
 * The only way that a quantity changes, so that it always equals the sum of its adjustments.
 * Stock that comes in brings an archived material back.
 */
export const moveStock = (
  transaction: Transaction,
  move: StockMove,
): Action<{ readonly before: Material; readonly after: Material }> =>
  Effect.gen(function* () {
    const before = yield* existing(transaction, "material", move.materialId);
    const quantity = before.quantity + move.delta;
    if (quantity < 0) {
      return yield* new NotEnoughStock({
        unit: before.unit,
        available: before.quantity,
        short: -quantity,
      });
    }
    const moment = yield* now;
    const archivedAt = move.delta > 0 ? null : before.archivedAt;
    const after = { ...before, quantity, archivedAt, updatedAt: moment };
    const id = yield* newId<StockAdjustmentId>();
    yield* transaction.save("material", [after]);
    yield* transaction.save("stockAdjustment", [{ ...move, id, createdAt: moment }]);
    return { before, after };
  });

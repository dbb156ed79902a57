import { NotEnoughStock } from "@panetally/contracts/errors";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import type { Material, StockAdjustment } from "@panetally/contracts/stock/records";
import { crossedThreshold } from "@panetally/contracts/stock/value";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { existing, type Action } from "../action";
import { newId, now } from "../environment";

type StockMove = Omit<StockAdjustment, "id" | "createdAt">;

/** `ranLow` is the material when a usage has just taken it to its threshold or below. */
export type StockNews = { readonly ranLow: Material | null };

/**
 * The only way that a quantity changes, so that it always equals the sum of its adjustments.
 * Stock that comes in brings an archived material back.
 */
export const moveStock = (transaction: Transaction, move: StockMove): Action<StockNews> =>
  Effect.gen(function* () {
    if (move.delta === 0) return { ranLow: null };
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
    return { ranLow: move.reason === "usage" && crossedThreshold(before, after) ? after : null };
  });

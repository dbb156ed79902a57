import { BackupFaulty } from "@panetally/contracts/backup/errors";
import { LIST_KEYS, type Lists } from "@panetally/contracts/backup/format";
import type { StockAdjustmentId } from "@panetally/contracts/ids";
import { MAX_QUANTITY, sumOf } from "@panetally/contracts/numbers";
import type { StockAdjustment } from "@panetally/contracts/stock/records";
import * as Arrays from "effect/Array";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { newId } from "../environment";

/** Where a material's adjustments do not sum to its quantity, a correction opens its history. */
export const openingCorrections = (lists: Lists): Action<ReadonlyArray<StockAdjustment>> =>
  Effect.gen(function* () {
    const histories = Arrays.groupBy(lists.stockAdjustment, ({ materialId }): string => materialId);
    const corrections: Array<StockAdjustment> = [];
    for (const [index, material] of lists.material.entries()) {
      const history: ReadonlyArray<StockAdjustment> = histories[material.id] ?? [];
      const delta = material.quantity - sumOf(history.map((adjustment) => adjustment.delta));
      if (delta === 0) continue;
      if (Math.abs(delta) > MAX_QUANTITY) {
        const place = `${LIST_KEYS.material}[${index}].quantity`;
        return yield* new BackupFaulty({ fault: "outOfRange", place });
      }
      corrections.push({
        id: yield* newId<StockAdjustmentId>(),
        materialId: material.id,
        jobId: null,
        delta,
        reason: "correction",
        note: null,
        createdAt: history.reduce(
          (first, { createdAt }) => (createdAt < first ? createdAt : first),
          material.updatedAt,
        ),
      });
    }
    return corrections;
  });

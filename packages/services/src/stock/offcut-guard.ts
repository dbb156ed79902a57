import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import { OffcutsExceedStockError } from "@panetally/contracts/errors";
import type { OffcutId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import type { Material } from "@panetally/contracts/stock/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { type Action, transact } from "../action";

/** Call before `material` goes down to `quantity`, which must still include its offcuts. */
export const requireOffcutsCovered = (
  transaction: Transaction,
  material: Material,
  quantity: Quantity,
): Action =>
  material.stockSize === null || quantity >= material.quantity
    ? Effect.void
    : Effect.flatMap(transaction.list("offcut", { materialId: material.id }), (offcuts) =>
        sumOffcuts(offcuts).offcutQuantity > quantity
          ? Effect.fail(new OffcutsExceedStockError({ material, quantity, offcuts }))
          : Effect.void,
      );

/** The answer to an `OffcutsExceedStockError`: runs `action` again, in one transaction with the removal of the offcuts that are gone. */
export const runWithoutOffcuts = <Value>(
  goneIds: ReadonlyArray<OffcutId>,
  action: Action<Value>,
): Action<Value> =>
  transact((transaction) =>
    Effect.andThen(
      Effect.forEach(goneIds, (id) => transaction.delete("offcut", { id })),
      action,
    ),
  );

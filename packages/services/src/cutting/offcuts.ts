import { OffcutInput, OffcutRef } from "@panetally/contracts/cutting/inputs";
import { calculateOffcutQuantity, createCodeSequence } from "@panetally/contracts/cutting/offcuts";
import type { Offcut } from "@panetally/contracts/cutting/records";
import type { OffcutId } from "@panetally/contracts/ids";
import { calculateChecksum } from "@panetally/contracts/openings/versions";
import type { CorrectionKind } from "@panetally/contracts/stock/records";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { type Action, failValidation, getRecordOrFail, service, type Service } from "../action";
import { Environment } from "../environment";
import { moveStock, type StockMoveResult } from "../stock/move-stock";
import { readRack } from "../stock/read-rack";

type Remnant = Omit<Offcut, "id" | "code">;

/** Returns the function that gives a remnant an id, and a code that no offcut of any material has. It saves nothing. */
export const createOffcutFactory = (
  transaction: Transaction,
): Action<(remnant: Remnant) => Offcut> =>
  Effect.gen(function* () {
    const { uuid } = yield* Environment;
    const offcuts = yield* transaction.list("offcut", {});
    const takeCode = createCodeSequence(offcuts, calculateChecksum([uuid()]));
    return (remnant: Remnant) => ({ ...remnant, id: uuid() as OffcutId, code: takeCode() });
  });

/** It moves no stock. */
export const removeOffcuts = (
  transaction: Transaction,
  offcuts: ReadonlyArray<Pick<Offcut, "id">>,
): Action =>
  Effect.forEach(offcuts, ({ id }) => transaction.delete("offcut", { id }), { discard: true });

const correctStock = (
  transaction: Transaction,
  { materialId, code }: Offcut,
  kind: CorrectionKind,
  delta: number,
): Action<StockMoveResult> =>
  delta === 0
    ? Effect.succeed({ ranLow: null })
    : moveStock(transaction, { materialId, delta, reason: "correction", kind, note: code });

export type SavedOffcut = StockMoveResult & { readonly offcut: Offcut };

/**
 * Adds an offcut, or gives one a new size. The number of whole sheets stays: what the offcut gains comes from the
 * loose quantity first and is then added to stock, and what it loses is taken from stock.
 */
export const saveOffcut: Service<OffcutInput, SavedOffcut> = service(
  OffcutInput,
  function* ({ id, measure, sides, ...input }, transaction) {
    const stored = id === null ? null : yield* getRecordOrFail(transaction, "offcut", id);
    const { materialId } = stored ?? input;
    const { rack } = yield* readRack(transaction, materialId);
    if (sides.length !== rack.stock.sides.length)
      yield* failValidation({ path: "sides.0", code: "invalid" });

    const quantity = calculateOffcutQuantity(rack.stock, { measure, sides });
    const remnant = { materialId, measure, sides, quantity };
    const offcut = stored
      ? { ...stored, ...remnant }
      : (yield* createOffcutFactory(transaction))(remnant);
    yield* transaction.save("offcut", [offcut]);
    const growth = quantity - (stored?.quantity ?? 0);
    const delta = growth > 0 ? Math.max(0, growth - rack.looseQuantity) : growth;
    return { offcut, ...(yield* correctStock(transaction, offcut, "recount", delta)) };
  },
);

export const discardOffcut: Service<OffcutRef, StockMoveResult> = service(
  OffcutRef,
  function* ({ id }, transaction) {
    const offcut = yield* getRecordOrFail(transaction, "offcut", id);
    yield* transaction.delete("offcut", { id });
    return yield* correctStock(transaction, offcut, "writeOff", -offcut.quantity);
  },
);

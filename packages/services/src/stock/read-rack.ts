import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import type { Offcut } from "@panetally/contracts/cutting/records";
import { CutPlanStateError } from "@panetally/contracts/errors";
import type { MaterialId } from "@panetally/contracts/ids";
import { calculateRack, type Rack } from "@panetally/contracts/stock/rack";
import { type CutMaterial, isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { type Action, getRecordOrFail } from "../action";

export type MaterialRack = {
  readonly material: CutMaterial;
  readonly offcuts: ReadonlyArray<Offcut>;
  readonly rack: Rack;
};

/** Fails for a material without a stock size. */
export const readRack = (transaction: Transaction, materialId: MaterialId): Action<MaterialRack> =>
  Effect.gen(function* () {
    const material = yield* getRecordOrFail(transaction, "material", materialId);
    if (!isCutMaterial(material)) return yield* new CutPlanStateError({ reason: "noStockSize" });
    const offcuts = yield* transaction.list("offcut", { materialId });
    return { material, offcuts, rack: calculateRack(material, sumOffcuts(offcuts)) };
  });

import { InvalidCutError, ShortageError } from "@panetally/contracts/errors";
import { getUsageSizes } from "@panetally/contracts/openings/cut-list";
import { SurveyRef } from "@panetally/contracts/openings/inputs";
import { listStockNeeds } from "@panetally/contracts/openings/needs";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import type { StockMoveResult } from "../stock/move-stock";
import { addUsage } from "../stock/usages";
import { readJobNeeds } from "./read-needs";

/** Logs a usage for each material that the job still needs from stock, or none at all. */
export const logNeeds: Service<SurveyRef, ReadonlyArray<StockMoveResult>> = service(
  SurveyRef,
  function* ({ jobId }, transaction) {
    yield* getRecordOrFail(transaction, "job", jobId);
    const needs = yield* readJobNeeds(transaction, jobId);
    const [piece] = needs.invalidPieces;
    if (piece !== undefined)
      yield* new InvalidCutError({ piece, materialName: piece.materialName });
    const stockNeeds = listStockNeeds(needs);
    const shortNeed = stockNeeds.find(({ shortage }) => shortage > 0);
    if (shortNeed !== undefined)
      yield* new ShortageError({ material: shortNeed.material, shortage: shortNeed.shortage });

    return yield* Effect.forEach(stockNeeds, (need) =>
      addUsage(transaction, {
        jobId,
        materialId: need.material.id,
        quantity: need.remainingQuantity,
        sizes: getUsageSizes(need),
        note: null,
        needChecksum: need.checksum,
      }),
    );
  },
);

import { listPlannedPieces } from "@panetally/contracts/cutting/pieces";
import type { JobId } from "@panetally/contracts/ids";
import {
  calculateNeeds,
  type JobNeeds,
  type NeedSources,
} from "@panetally/contracts/openings/needs";
import { listOrderedPieces } from "@panetally/contracts/orders/progress";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";

export const readNeedSources = (transaction: Transaction, jobId: JobId): Action<NeedSources> =>
  Effect.gen(function* () {
    const openings = yield* transaction.list("opening", { jobId });
    const productIds = new Set(openings.flatMap(({ productId }) => productId ?? []));
    const products = yield* Effect.forEach(productIds, (id) =>
      getRecordOrFail(transaction, "product", id),
    );
    const usages = yield* transaction.list("materialUsage", { jobId });
    const materialIds = new Set(
      [...products.flatMap(({ recipe }) => recipe), ...usages].map(({ materialId }) => materialId),
    );
    const materials = yield* Effect.forEach(materialIds, (id) =>
      getRecordOrFail(transaction, "material", id),
    );
    const orderedPieces = listOrderedPieces(yield* transaction.list("order", { jobId }));
    const plannedPieces = listPlannedPieces(yield* transaction.list("cutList", { jobId }));
    return { openings, products, materials, usages, orderedPieces, plannedPieces };
  });

/** What the query `jobNeeds` shows, read inside `transaction`. */
export const readJobNeeds = (transaction: Transaction, jobId: JobId): Action<JobNeeds> =>
  Effect.map(readNeedSources(transaction, jobId), calculateNeeds);

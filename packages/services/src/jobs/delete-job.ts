import { isIssued } from "@panetally/contracts/billing/invoice-status";
import type { JobId } from "@panetally/contracts/ids";
import { JobDeletionInput } from "@panetally/contracts/jobs/inputs";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { findQuote } from "../billing/invoice-context";
import { removeQuote } from "../billing/quotes";
import { removeJobFromPlans } from "../cutting/plan-links";
import { revertJobOffcuts } from "../cutting/undo-plan";
import { listQuotePhotos, releasePhotoFiles } from "../photos/document-photos";
import { moveStock } from "../stock/move-stock";

const returnToStock = Effect.fnUntraced(function* (transaction: Transaction, jobId: JobId) {
  for (const { materialId, quantity } of yield* transaction.list("materialUsage", { jobId })) {
    yield* moveStock(transaction, { materialId, delta: quantity, reason: "usage" });
  }
});

export const deleteJob: Service<JobDeletionInput> = service(
  JobDeletionInput,
  function* ({ id, returnMaterials }, transaction) {
    const { clientId } = yield* getRecordOrFail(transaction, "job", id);

    const photos = [
      ...(yield* transaction.list("jobPhoto", { jobId: id })),
      ...(yield* listQuotePhotos(transaction, id)),
    ];
    if (returnMaterials) {
      yield* returnToStock(transaction, id);
      yield* revertJobOffcuts(transaction, id);
    }

    const invoices = yield* transaction.list("invoice", { jobId: id });
    yield* transaction.save(
      "invoice",
      invoices.map((invoice) => ({
        ...invoice,
        jobId: null,
        isQuoteChanged: false,
        photos: isIssued(invoice) ? invoice.photos : [],
      })),
    );
    for (const entity of ["expense", "stockAdjustment", "order"] as const) {
      const linked = yield* transaction.list(entity, { jobId: id });
      const unlinked = linked.map((record) => ({ ...record, jobId: null }));
      yield* transaction.save(entity, unlinked);
    }
    const quote = yield* findQuote(transaction, id);
    if (quote !== null) yield* removeQuote(transaction, quote.id);
    yield* transaction.delete("editorDraft", { ownerId: id });
    for (const entity of ["visit", "jobPhoto", "opening", "materialUsage"] as const) {
      yield* transaction.delete(entity, { jobId: id });
    }
    yield* removeJobFromPlans(transaction, id);
    yield* transaction.delete("job", { id });
    yield* releasePhotoFiles(transaction, { jobId: null, clientId }, photos);
  },
);

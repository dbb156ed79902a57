import type { Invoice } from "@panetally/contracts/billing/records";
import type { DocumentPhoto } from "@panetally/contracts/documents/extras";
import type { JobId } from "@panetally/contracts/ids";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { removePhotoFile } from "./photo-files";

type Photos = ReadonlyArray<DocumentPhoto>;

/** A photo is chosen from the document's job. An invoice whose job is deleted stays with its client. */
type PhotoOwner = { readonly jobId: JobId } | Pick<Invoice, "jobId" | "clientId">;

/** The photos of the job's quote, in all its revisions. */
export const listQuotePhotos = (transaction: Transaction, jobId: JobId): Action<Photos> =>
  Effect.gen(function* () {
    const [quote] = yield* transaction.list("quote", { jobId });
    if (quote === undefined) return [];
    const revisions = yield* transaction.list("quoteRevision", { quoteId: quote.id });
    return [quote, ...revisions.map(({ content }) => content)].flatMap(({ photos }) => photos);
  });

/** Call after `photos` were taken off a job or a document. It removes each file that nothing else shows. */
export const releasePhotoFiles = (
  transaction: Transaction,
  owner: PhotoOwner,
  photos: Photos,
): Action =>
  Effect.gen(function* () {
    if (photos.length === 0) return;
    const { jobId } = owner;
    const invoices = yield* transaction.list("invoice", {
      jobId,
      ...("clientId" in owner && { clientId: owner.clientId }),
    });
    const photosInUse = [
      ...invoices.flatMap((invoice) => invoice.photos),
      ...(jobId === null ? [] : yield* transaction.list("jobPhoto", { jobId })),
      ...(jobId === null ? [] : yield* listQuotePhotos(transaction, jobId)),
    ];
    const unusedNames = new Set(photos.map(({ fileName }) => fileName));
    for (const { fileName } of photosInUse) unusedNames.delete(fileName);
    for (const fileName of unusedNames) yield* removePhotoFile(transaction, fileName);
  });

/** Those of `chosen` that the document already has in `stored`, or that the job `jobId` has. */
export const resolveChosenPhotos = (
  transaction: Transaction,
  jobId: JobId | null,
  chosen: Photos,
  stored: Photos,
): Action<Photos> =>
  Effect.gen(function* () {
    if (chosen.length === 0) return [];
    const available = [
      ...stored,
      ...(jobId === null ? [] : yield* transaction.list("jobPhoto", { jobId })),
    ];
    return chosen.flatMap(({ fileName }) => {
      const photo = available.find((candidate) => candidate.fileName === fileName);
      return photo === undefined ? [] : [{ fileName, caption: photo.caption }];
    });
  });

/** Makes the job's drafts follow a change to its photo `fileName`. With null, they lose it. */
export const replaceDraftPhoto = (
  transaction: Transaction,
  jobId: JobId,
  fileName: string,
  replacement: DocumentPhoto | null,
): Action =>
  Effect.gen(function* () {
    for (const entity of ["quote", "invoice"] as const) {
      const drafts = yield* transaction.list(entity, { jobId, status: "draft" });
      yield* transaction.save(
        entity,
        drafts
          .filter(({ photos }) => photos.some((photo) => photo.fileName === fileName))
          .map((draft) => ({
            ...draft,
            photos: draft.photos.flatMap((photo) =>
              photo.fileName === fileName ? (replacement ?? []) : photo,
            ),
          })),
      );
    }
  });

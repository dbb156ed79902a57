import type { JobPhotoId } from "@panetally/contracts/ids";
import { CaptionInput, PhotoInput, PhotoRef } from "@panetally/contracts/photos/inputs";
import type { JobPhoto } from "@panetally/contracts/photos/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { FileLocation } from "@panetally/persistence/file-store";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Action, type Service } from "../action";
import { newId, now } from "../environment";
import { discardFile, writeFile } from "../files";

const getPhotoLocation = (transaction: Transaction, { fileName }: JobPhoto): Action<FileLocation> =>
  Effect.map(getRecordOrFail(transaction, "deviceState", SINGLETON_ID), ({ photoFolder }) => ({
    directory: photoFolder,
    name: fileName,
  }));

export const addPhoto: Service<PhotoInput, JobPhoto> = service(
  PhotoInput,
  function* ({ jobId, jpeg, ...options }, transaction) {
    yield* getRecordOrFail(transaction, "job", jobId);
    const id = options.id ?? (yield* newId<JobPhotoId>());
    const storedPhoto = yield* transaction.get("jobPhoto", id);
    if (storedPhoto !== undefined) return storedPhoto;
    const currentTime = yield* now;
    const takenAt =
      options.takenAt && options.takenAt < currentTime ? options.takenAt : currentTime;
    const photo = { id, jobId, fileName: `${id}.jpg`, caption: null, takenAt };
    const location = yield* getPhotoLocation(transaction, photo);
    yield* transaction.afterRollback(discardFile(location));
    yield* writeFile(location, (append) => append(jpeg));
    yield* transaction.save("jobPhoto", [photo]);
    return photo;
  },
);

export const captionPhoto: Service<CaptionInput> = service(
  CaptionInput,
  function* ({ id, caption }, transaction) {
    const photo = yield* getRecordOrFail(transaction, "jobPhoto", id);
    yield* transaction.save("jobPhoto", [{ ...photo, caption }]);
  },
);

export const deletePhoto: Service<PhotoRef> = service(PhotoRef, function* ({ id }, transaction) {
  const photo = yield* getRecordOrFail(transaction, "jobPhoto", id);
  yield* transaction.delete("jobPhoto", { id });
  yield* transaction.afterCommit(discardFile(yield* getPhotoLocation(transaction, photo)));
});

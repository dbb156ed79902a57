import type { JobPhotoId } from "@panetally/contracts/ids";
import { CaptionInput, PhotoInput, PhotoRef } from "@panetally/contracts/photos/inputs";
import type { JobPhoto } from "@panetally/contracts/photos/records";

import { getRecordOrFail, service, type Service } from "../action";
import { newId, now } from "../environment";
import { releasePhotoFiles, replaceDraftPhoto } from "./document-photos";
import { writePhotoFile } from "./photo-files";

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
    // A photo that is recovered after a restart may be for an opening that is gone.
    const opening = options.openingId
      ? yield* transaction.get("opening", options.openingId)
      : undefined;
    const openingId = opening?.jobId === jobId ? opening.id : null;
    const photo = { id, jobId, openingId, fileName: `${id}.jpg`, caption: null, takenAt };
    yield* writePhotoFile(transaction, photo.fileName, jpeg);
    yield* transaction.save("jobPhoto", [photo]);
    return photo;
  },
);

export const captionPhoto: Service<CaptionInput> = service(
  CaptionInput,
  function* ({ id, caption }, transaction) {
    const photo = yield* getRecordOrFail(transaction, "jobPhoto", id);
    yield* transaction.save("jobPhoto", [{ ...photo, caption }]);
    yield* replaceDraftPhoto(transaction, photo.jobId, photo.fileName, {
      fileName: photo.fileName,
      caption,
    });
  },
);

export const deletePhoto: Service<PhotoRef> = service(PhotoRef, function* ({ id }, transaction) {
  const photo = yield* getRecordOrFail(transaction, "jobPhoto", id);
  yield* transaction.delete("jobPhoto", { id });
  yield* replaceDraftPhoto(transaction, photo.jobId, photo.fileName, null);
  yield* releasePhotoFiles(transaction, { jobId: photo.jobId }, [photo]);
});

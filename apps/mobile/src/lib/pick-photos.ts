import { isDiskFullError } from "@panetally/contracts/error-causes";
import type { JobId, JobPhotoId } from "@panetally/contracts/ids";
import { randomUUID } from "expo-crypto";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

import {
  updatePhotoJournal,
  type PhotoSource,
  type PickerRequest,
  type QueuedPhoto,
} from "@/lib/photo-journal";
import { listPickerCache } from "@/lib/picker-cache";
import { readTakenAt } from "@/lib/read-taken-at";

// Up to Android 9 the camera asks for storage too, and fails with this code when that is refused.
const isRefusal = (error: unknown): boolean =>
  error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";

const listFileNames = (): ReadonlyArray<string> => listPickerCache().map(({ name }) => name);

export function createQueuedPhotos(
  jobId: JobId | null,
  { assets }: ImagePickerResult,
): Promise<ReadonlyArray<QueuedPhoto>> {
  return Promise.all(
    (assets ?? []).map(async (asset) => ({
      id: randomUUID() as JobPhotoId,
      jobId,
      uri: asset.uri,
      takenAt: await readTakenAt(asset),
      isResumed: false,
    })),
  );
}

async function runRequest(request: PickerRequest): Promise<ReadonlyArray<QueuedPhoto>> {
  await updatePhotoJournal(({ requests, queue }) => ({
    requests: [...requests, request],
    knownFileNames: listFileNames(),
    queue,
  }));
  let photos: ReadonlyArray<QueuedPhoto> = [];
  try {
    const result =
      request.source === "camera"
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({
            allowsMultipleSelection: request.jobId !== null,
            exif: true,
          });
    const { jobId, isForBusiness, openingId } = request;
    photos = (await createQueuedPhotos(jobId, result)).map((photo) => ({
      ...photo,
      isForBusiness,
      openingId,
    }));
    return photos;
  } finally {
    await updatePhotoJournal(({ requests, queue }) => ({
      requests: requests.filter(({ id }) => id !== request.id),
      knownFileNames: listFileNames(),
      queue: [...queue, ...photos],
    }));
  }
}

/**
 * Returns the photos that it added to the journal's queue: none if the picker was cancelled. The
 * gallery is the system's own picker, which needs no permission.
 */
export async function pickPhotos(
  source: PhotoSource,
  target: Pick<PickerRequest, "jobId" | "isForBusiness" | "openingId">,
): Promise<ReadonlyArray<QueuedPhoto> | "denied" | "diskFull" | "failed"> {
  try {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
    return await runRequest({ ...target, id: randomUUID(), source });
  } catch (error) {
    if (isDiskFullError(error)) return "diskFull";
    return isRefusal(error) ? "denied" : "failed";
  }
}

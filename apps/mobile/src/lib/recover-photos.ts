import type { JobId, JobPhotoId } from "@panetally/contracts/ids";
import { randomUUID } from "expo-crypto";
import { getPendingResultAsync } from "expo-image-picker";

import { updatePhotoJournal, type PhotoJournal, type QueuedPhoto } from "@/lib/photo-journal";
import { createQueuedPhotos } from "@/lib/pick-photos";
import { listPickerCache } from "@/lib/picker-cache";

export type PhotoRecovery = {
  /** The photos to import. They are in the journal's queue. */
  readonly photos: ReadonlyArray<QueuedPhoto>;
  /** The job whose picker the user has just left, if its result was recovered. */
  readonly pickerJobId: JobId | null;
  /** A job whose photos could not be recovered. */
  readonly lostJobId: JobId | null;
  /** Whether an expense form was lost while it held or awaited a receipt. */
  readonly isReceiptLost: boolean;
  readonly isBusinessImageLost: boolean;
};

type RequestResult = ReadonlyArray<QueuedPhoto> | "lost";

/**
 * Expo saves a request only when the activity is destroyed, which a process kill skips. The camera
 * app still fills the output file, which the picker created empty in its cache.
 */
function recoverCameraResult(jobId: JobId, knownFileNames: ReadonlyArray<string>): RequestResult {
  // A second new file is the picker's copy of the output, which may be incomplete.
  const [largestFile] = listPickerCache()
    .filter(({ name }) => !knownFileNames.includes(name))
    .sort((first, second) => second.size - first.size);
  if (largestFile === undefined) return "lost";
  const { uri, size, lastModified } = largestFile;
  if (size === 0) return [];
  const takenAt = lastModified === null ? null : new Date(lastModified).toISOString();
  return [{ id: randomUUID() as JobPhotoId, jobId, uri, takenAt, isResumed: false }];
}

/** After a process kill, a selection and a cancellation look the same, so both count as lost. */
async function recoverGalleryResult(jobId: JobId): Promise<RequestResult> {
  const result = await getPendingResultAsync().catch(() => null);
  return result === null || "code" in result ? "lost" : createQueuedPhotos(jobId, result);
}

async function recoverRequest({ requests, knownFileNames }: PhotoJournal): Promise<RequestResult> {
  const [request] = requests;
  if (request === undefined) return [];
  // A result does not identify its request, so it could be attached to the wrong job.
  if (requests.length > 1) return "lost";
  // The form that asked for the image is gone.
  if (request.jobId === null) return "lost";
  const { jobId, openingId, source } = request;
  const result =
    source === "camera"
      ? recoverCameraResult(jobId, knownFileNames)
      : await recoverGalleryResult(jobId);
  return result === "lost" ? result : result.map((photo) => ({ ...photo, openingId }));
}

// Android can recreate the activity in a live process, whose imports are still running.
let isNewProcess = true;

/** Collects what a killed process or a destroyed activity left unfinished. */
export async function recoverPhotos(): Promise<PhotoRecovery> {
  let recovery: PhotoRecovery = {
    photos: [],
    pickerJobId: null,
    lostJobId: null,
    isReceiptLost: false,
    isBusinessImageLost: false,
  };
  await updatePhotoJournal(async (journal) => {
    const jobQueue = journal.queue.filter(({ jobId }) => jobId !== null);
    const interrupted = isNewProcess ? jobQueue : [];
    const running = isNewProcess ? [] : jobQueue;
    isNewProcess = false;

    const result = await recoverRequest(journal);
    const picked = result === "lost" ? [] : result;
    const lostRequest = result === "lost" ? journal.requests.at(-1) : undefined;
    // An import is resumed once, so a photo that crashes the decoder cannot crash every launch.
    const abandonedPhoto = interrupted.find(({ isResumed }) => isResumed);
    const resumable = interrupted.filter(({ isResumed }) => !isResumed);
    const photos = [...resumable, ...picked].map((photo) => ({ ...photo, isResumed: true }));

    const formEntries = [...journal.requests, ...journal.queue].filter(
      ({ jobId }) => jobId === null,
    );
    recovery = {
      photos,
      pickerJobId: picked[0]?.jobId ?? null,
      lostJobId: lostRequest?.jobId ?? abandonedPhoto?.jobId ?? null,
      isReceiptLost: formEntries.some(({ isForBusiness }) => !isForBusiness),
      isBusinessImageLost: formEntries.some(({ isForBusiness }) => isForBusiness),
    };
    return { requests: [], knownFileNames: [], queue: [...running, ...photos] };
  });
  return recovery;
}

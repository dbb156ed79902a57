import type { Timestamp } from "@panetally/contracts/days";
import type { JobId, JobPhotoId, OpeningId } from "@panetally/contracts/ids";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { listPickerCache } from "@/lib/picker-cache";

export type PhotoSource = "camera" | "gallery";

export type PickerRequest = {
  readonly id: string;
  /** Null for an image that waits in a form. */
  readonly jobId: JobId | null;
  /** Whether that form is Business details, and not an expense. */
  readonly isForBusiness?: boolean;
  readonly openingId?: OpeningId;
  readonly source: PhotoSource;
};

export type QueuedPhoto = {
  /** Assigned before the import, so that repeating the import cannot add a second photo. */
  readonly id: JobPhotoId;
  /** Null for an image that waits in a form. */
  readonly jobId: JobId | null;
  /** Whether that form is Business details, and not an expense. */
  readonly isForBusiness?: boolean;
  readonly openingId?: OpeningId;
  readonly uri: string;
  readonly takenAt: Timestamp | null;
  /** Whether a launch has already resumed this photo's import. */
  readonly isResumed: boolean;
};

/** The photos on their way into a job or a form, persisted because the process can be killed at any step. */
export type PhotoJournal = {
  /** Pickers that have not returned. */
  readonly requests: ReadonlyArray<PickerRequest>;
  /** The picker's cache when `requests` last changed. None of these files is a request's result. */
  readonly knownFileNames: ReadonlyArray<string>;
  /** Photos that a picker has returned and that are not stored yet. */
  readonly queue: ReadonlyArray<QueuedPhoto>;
};

const STORAGE_KEY = "panetally.photoJournal";
const EMPTY_JOURNAL: PhotoJournal = { requests: [], knownFileNames: [], queue: [] };

function deleteUnusedFiles({ requests, queue }: PhotoJournal): void {
  // An open picker may be writing to the cache.
  if (requests.length > 0) return;
  for (const file of listPickerCache()) {
    // Names are compared because two native modules may spell one directory's URI differently.
    if (!queue.some(({ uri }) => uri.endsWith(`/${file.name}`))) file.delete();
  }
}

let previousUpdate: Promise<void> = Promise.resolve();

/**
 * Persists the result of `update`, then deletes the picker's files that it no longer needs. Updates
 * run one at a time.
 */
export function updatePhotoJournal(
  update: (journal: PhotoJournal) => PhotoJournal | Promise<PhotoJournal>,
): Promise<PhotoJournal> {
  const result = previousUpdate.then(async () => {
    const storedJson = (await AsyncStorage.getItem(STORAGE_KEY)) ?? JSON.stringify(EMPTY_JOURNAL);
    const journal = await update(JSON.parse(storedJson) as PhotoJournal);
    const json = JSON.stringify(journal);
    if (json !== storedJson) await AsyncStorage.setItem(STORAGE_KEY, json);
    return journal;
  });
  // The caller handles a failed update, and the next update repeats a failed deletion.
  previousUpdate = result.then(deleteUnusedFiles).catch(() => {});
  return result;
}

/** Never rejects: an entry that stays in the queue is handled at the next launch. */
export async function dequeuePhotos(photos: ReadonlyArray<QueuedPhoto>): Promise<void> {
  const ids = new Set(photos.map(({ id }) => id));
  await updatePhotoJournal((journal) => ({
    ...journal,
    queue: journal.queue.filter(({ id }) => !ids.has(id)),
  })).catch(() => {});
}

import type { JobId } from "@panetally/contracts/ids";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

export type PhotoSource = "camera" | "gallery";

/** A cancelled picker gives no addresses. */
export type PickedPhotos = { readonly jobId: JobId; readonly uris: ReadonlyArray<string> };

// Android may kill the app while a picker is open, and keeps its result but not what it was for.
const JOB_KEY = "panetally.photoJob";

// Up to Android 9 the camera asks for storage too, and fails with this code when that is refused.
const isRefusal = (error: unknown): boolean =>
  error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";

const picked = (jobId: JobId, { assets }: ImagePickerResult): PickedPhotos => ({
  jobId,
  uris: assets?.map(({ uri }) => uri) ?? [],
});

/** The gallery is the system's own picker, which needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  jobId: JobId,
): Promise<PickedPhotos | "denied" | "failed"> {
  try {
    await AsyncStorage.setItem(JOB_KEY, jobId);
    if (source === "gallery") {
      return picked(jobId, await launchImageLibraryAsync({ allowsMultipleSelection: true }));
    }
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? picked(jobId, await launchCameraAsync()) : "denied";
  } catch (error) {
    return isRefusal(error) ? "denied" : "failed";
  }
}

/** What a picker gave while the app was killed. It is handed over once. */
export async function interruptedPick(): Promise<PickedPhotos | null> {
  const result = await getPendingResultAsync();
  if (result === null) return null;
  if ("code" in result) throw new Error(result.message);
  const jobId = await AsyncStorage.getItem(JOB_KEY);
  return jobId === null ? null : picked(jobId as JobId, result);
}

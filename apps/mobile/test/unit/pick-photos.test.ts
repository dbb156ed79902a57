import type { JobId } from "@panetally/contracts/ids";
import { anId } from "@panetally/persistence/test/builders";
import { beforeEach, expect, test, vi } from "vitest";

import { interruptedPick, pickPhotos } from "../../src/lib/pick-photos";

// A browser never refuses the camera or kills the app, so stand-ins play the phone.
const picker = vi.hoisted(() => ({
  getPendingResultAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  requestCameraPermissionsAsync: vi.fn(),
}));
vi.mock("expo-image-picker", () => picker);
vi.mock("@react-native-async-storage/async-storage", () => {
  const items = new Map<string, string>();
  const setItem = async (key: string, value: string) => void items.set(key, value);
  return { default: { setItem, getItem: async (key: string) => items.get(key) ?? null } };
});

const jobId = anId<JobId>();

beforeEach(() => {
  vi.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("a refused camera is not opened, and the gallery still is", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhotos("camera", jobId)).toBe("denied");
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic" }] });
  expect(await pickPhotos("gallery", jobId)).toEqual({ jobId, uris: ["file:///a.heic"] });
});

test.each([
  ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "failed"],
])("a camera that throws %s counts as %s", async (code, outcome) => {
  picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await pickPhotos("camera", jobId)).toBe(outcome);
});

test("a cancelled picker gives no photos and no error", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos("camera", jobId)).toEqual({ jobId, uris: [] });
});

test("a photo taken while the app was killed comes back with its job", async () => {
  const waitingJob = anId<JobId>();
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  void pickPhotos("camera", waitingJob);
  await vi.waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  picker.getPendingResultAsync
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: "file:///b.jpg" }] })
    .mockResolvedValue(null);
  expect(await interruptedPick()).toEqual({ jobId: waitingJob, uris: ["file:///b.jpg"] });
  expect(await interruptedPick()).toBeNull();
});

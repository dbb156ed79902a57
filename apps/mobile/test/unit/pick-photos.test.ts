import type { JobId } from "@panetally/contracts/ids";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { anId } from "../../../../packages/persistence/test/lib/builders";

// A browser never refuses the camera or kills the app, so stand-ins play the phone.
const { picker, storage, storedItems, cachedFileSizes } = vi.hoisted(() => ({
  picker: {
    getPendingResultAsync: vi.fn(),
    launchCameraAsync: vi.fn(),
    launchImageLibraryAsync: vi.fn(),
    requestCameraPermissionsAsync: vi.fn(),
  },
  storage: { getItem: vi.fn(), setItem: vi.fn() },
  storedItems: new Map<string, string>(),
  cachedFileSizes: new Map<string, number>(),
}));
vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock("expo-image-picker", () => picker);
vi.mock("@react-native-async-storage/async-storage", () => ({ default: storage }));
vi.mock("@/lib/picker-cache", () => ({
  listPickerCache: () =>
    [...cachedFileSizes].map(([name, size]) => ({
      name,
      size,
      uri: getUri(name),
      lastModified: Date.parse(MODIFIED_AT),
      delete: () => cachedFileSizes.delete(name),
    })),
}));

const MODIFIED_AT = "2026-03-07T14:05:09.000Z";
const NOTHING_TO_RECOVER = {
  photos: [],
  pickerJobId: null,
  lostJobId: null,
  isReceiptLost: false,
  isBusinessImageLost: false,
};
const jobId = anId<JobId>();
const otherJobId = anId<JobId>();

const getUri = (name: string) => `file:///cache/ImagePicker/${name}`;
const listCache = () => [...cachedFileSizes.keys()];

/** Loads the modules again, so that only storage and the cache keep their state. */
async function startProcess() {
  vi.resetModules();
  return {
    ...(await import("../../src/lib/photo-journal")),
    ...(await import("../../src/lib/pick-photos")),
    ...(await import("../../src/lib/recover-photos")),
  };
}

let app: Awaited<ReturnType<typeof startProcess>>;

async function recoverAfterKill() {
  app = await startProcess();
  return app.recoverPhotos();
}

async function pickFromGallery(name: string, targetJobId: JobId | null = jobId) {
  picker.launchImageLibraryAsync.mockImplementationOnce(async () => {
    cachedFileSizes.set(name, 9000);
    return { assets: [{ uri: getUri(name) }] };
  });
  const photos = await app.pickPhotos("gallery", { jobId: targetJobId });
  if (typeof photos === "string") throw new Error(`pickPhotos returned "${photos}"`);
  return photos;
}

/** Resolves once the picker is open. The picker never returns. */
function openPicker(
  source: "camera" | "gallery",
  targetJobId: JobId | null = jobId,
  isForBusiness = false,
) {
  const launch = source === "camera" ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
  return new Promise<void>((resolve) => {
    launch.mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    void app.pickPhotos(source, { jobId: targetJobId, isForBusiness });
  });
}

beforeEach(async () => {
  vi.resetAllMocks();
  storedItems.clear();
  cachedFileSizes.clear();
  storage.getItem.mockImplementation(async (key) => storedItems.get(key) ?? null);
  storage.setItem.mockImplementation(async (key, value) => void storedItems.set(key, value));
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.getPendingResultAsync.mockResolvedValue(null);
  app = await startProcess();
  await app.recoverPhotos();
});

describe("pickPhotos", () => {
  test("does not open a refused camera", async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await app.pickPhotos("camera", { jobId })).toBe("denied");
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("opens the gallery without the camera permission", async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await pickFromGallery("a.heic")).toMatchObject([{ jobId, uri: getUri("a.heic") }]);
  });

  test.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
    ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "failed"],
  ])("maps the error code %s to %s", async (code, expected) => {
    picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await app.pickPhotos("camera", { jobId })).toBe(expected);
  });

  test("returns no photos for a cancelled picker", async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await app.pickPhotos("camera", { jobId })).toEqual([]);
  });
});

describe("the picker's cache", () => {
  test("loses the partial copies of a failed picker", async () => {
    picker.launchImageLibraryAsync.mockImplementation(async () => {
      cachedFileSizes.set("partial.jpeg", 10);
      throw new Error("copy failed");
    });
    await app.pickPhotos("gallery", { jobId });
    await expect.poll(listCache).toEqual([]);
  });

  test("keeps the files of an import that is still running", async () => {
    await pickFromGallery("queued.jpeg");
    await app.dequeuePhotos(await pickFromGallery("stored.jpeg"));
    await expect.poll(listCache).toEqual(["queued.jpeg"]);
  });

  test("keeps an open camera's output when another import ends", async () => {
    const photos = await pickFromGallery("stored.jpeg", otherJobId);
    await openPicker("camera");
    cachedFileSizes.set("output.jpeg", 5000);
    await app.dequeuePhotos(photos);
    expect((await recoverAfterKill()).photos).toMatchObject([{ uri: getUri("output.jpeg") }]);
  });
});

describe("recoverPhotos", () => {
  test("reports a receipt whose form was lost, and deletes its file", async () => {
    await pickFromGallery("receipt.jpeg", null);
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, isReceiptLost: true });
    await expect.poll(listCache).toEqual([]);
  });

  test("reports a receipt whose camera was open", async () => {
    await openPicker("camera", null);
    cachedFileSizes.set("output.jpeg", 5000);
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, isReceiptLost: true });
  });

  test("tells a lost logo from a lost receipt", async () => {
    await openPicker("gallery", null, true);
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, isBusinessImageLost: true });
  });

  test("writes nothing on an ordinary launch", async () => {
    expect(await recoverAfterKill()).toEqual(NOTHING_TO_RECOVER);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test("returns the camera's output with its job and modification time", async () => {
    await openPicker("camera");
    cachedFileSizes.set("output.jpeg", 5000);
    expect(await recoverAfterKill()).toMatchObject({
      photos: [{ jobId, uri: getUri("output.jpeg"), takenAt: MODIFIED_AT }],
      pickerJobId: jobId,
      lostJobId: null,
    });
  });

  test("prefers the camera's output to an incomplete copy of it", async () => {
    await openPicker("camera");
    cachedFileSizes.set("copy.jpeg", 100).set("output.jpeg", 5000);
    expect((await recoverAfterKill()).photos).toMatchObject([{ uri: getUri("output.jpeg") }]);
  });

  test("treats an empty output as a cancellation, even beside an older file", async () => {
    cachedFileSizes.set("stale.jpeg", 5000);
    await openPicker("camera");
    cachedFileSizes.set("output.jpeg", 0);
    expect(await recoverAfterKill()).toEqual(NOTHING_TO_RECOVER);
  });

  test("reports a loss when the camera's output is missing", async () => {
    await openPicker("camera");
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, lostJobId: jobId });
  });

  test("reports a loss when the pending gallery result cannot be read", async () => {
    await openPicker("gallery");
    picker.getPendingResultAsync.mockRejectedValue(new Error("permission revoked"));
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, lostJobId: jobId });
  });

  test("reports a loss only once", async () => {
    await openPicker("gallery");
    await recoverAfterKill();
    expect(await recoverAfterKill()).toEqual(NOTHING_TO_RECOVER);
  });

  test("does not guess the job of a file when two pickers were open", async () => {
    await openPicker("gallery", otherJobId);
    await openPicker("camera");
    cachedFileSizes.set("unknown.jpeg", 5000);
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, lostJobId: jobId });
  });

  test("keeps an interrupted import and the camera's output in their own jobs", async () => {
    await pickFromGallery("queued.jpeg", otherJobId);
    await openPicker("camera");
    cachedFileSizes.set("output.jpeg", 5000);
    expect((await recoverAfterKill()).photos).toMatchObject([
      { jobId: otherJobId, uri: getUri("queued.jpeg") },
      { jobId, uri: getUri("output.jpeg") },
    ]);
  });

  test("resumes an import under the photo's original id", async () => {
    const [photo] = await pickFromGallery("queued.jpeg");
    expect((await recoverAfterKill()).photos).toMatchObject([{ id: photo!.id }]);
  });

  test("reports a loss when a resumed import is interrupted again", async () => {
    await pickFromGallery("queued.jpeg");
    await recoverAfterKill();
    expect(await recoverAfterKill()).toEqual({ ...NOTHING_TO_RECOVER, lostJobId: jobId });
  });

  test("leaves a running import alone when the activity is recreated", async () => {
    await pickFromGallery("queued.jpeg");
    expect(await app.recoverPhotos()).toEqual(NOTHING_TO_RECOVER);
    expect(listCache()).toEqual(["queued.jpeg"]);
  });

  test("keeps the camera's output for the next launch when the journal write fails", async () => {
    await openPicker("camera");
    cachedFileSizes.set("output.jpeg", 5000);
    storage.setItem.mockRejectedValueOnce(new Error("disk full"));
    await expect(recoverAfterKill()).rejects.toThrow("disk full");
    expect((await recoverAfterKill()).photos).toMatchObject([{ uri: getUri("output.jpeg") }]);
  });
});

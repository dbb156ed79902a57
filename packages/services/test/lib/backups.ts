import { readFileSync } from "node:fs";

import { aClient, aJob, anInvoice, aPhoto } from "@panetally/persistence/test/builders";

import { makeBackup, type BackupRequest } from "../../src/backup/make-backup";
import { restoreBackup, type RestoreRequest } from "../../src/backup/restore-backup";
import { saveInvoice } from "../../src/billing/invoices";
import { saveClient } from "../../src/clients/clients";
import { LOCAL_DEFAULTS, startDevice, type TestDevice } from "./device";
import { unzip, createZip } from "./zip";

/** A format 1 backup. */
export const SMALL_BUSINESS = readFileSync(new URL("../cases/small-business.zip", import.meta.url));
export const ENTRIES = unzip(SMALL_BUSINESS);
export const PHOTO_ENTRIES = ENTRIES.filter(({ name }) => name !== "data.json");

export const dataIn = (zip: Uint8Array) =>
  JSON.parse(String(unzip(zip).find(({ name }) => name === "data.json")!.content));
export type Edit = (data: ReturnType<typeof dataIn>) => unknown;

export const listEntryNames = (zip: Uint8Array) => unzip(zip).map(({ name }) => name);

export const withData = (content: string | Uint8Array) =>
  createZip([{ name: "data.json", content }, ...PHOTO_ENTRIES]);

/** The small business, with a change to its `data.json`. */
export const edited = (edit: Edit) => {
  const data = dataIn(SMALL_BUSINESS);
  edit(data);
  return withData(JSON.stringify(data));
};

export const createFileReader = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (offset: number, length: number) =>
    new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const createRestore = (
  device: TestDevice,
  zips: Uint8Array | Uint8Array[],
  request?: Partial<RestoreRequest>,
) =>
  restoreBackup(device.database, {
    files: [zips].flat().map((zip) => async () => createFileReader(zip)),
    confirmRestore: async () => true,
    ...request,
  });

/** Restores `zips` and restarts the device. */
export async function restoreZips(...args: Parameters<typeof createRestore>) {
  const [device] = args;
  const result = await device.runOnDevice(createRestore(...args));
  await device.restart();
  return result;
}

export async function restoreOnNewDevice(zips: Uint8Array | Uint8Array[]) {
  const device = await startDevice();
  await restoreZips(device, zips);
  return device;
}

export const createBackup = (device: TestDevice, request?: Partial<BackupRequest>) =>
  makeBackup(device.database, {
    isRecordsOnly: false,
    localDefaults: LOCAL_DEFAULTS,
    placeholderText: "Unreadable",
    confirmSalvage: async () => false,
    confirmRecordsOnly: async () => false,
    sharePart: async () => true,
    ...request,
  });

/** Returns the backup's result with the bytes of each part. `zip` is part 1. */
export async function backUp(device: TestDevice, request?: Partial<BackupRequest>) {
  const parts: Uint8Array[] = [];
  const sharePart: BackupRequest["sharePart"] = async ({ directory, name }) => {
    parts.push(device.files.contents.get(`${directory}/${name}`)!);
    return true;
  };
  const result = await device.runOnDevice(createBackup(device, { sharePart, ...request }));
  return { ...result, parts, zip: parts[0]! };
}

/** Every record except the device's own state, and each photo's bytes by its name. */
export async function readUserData(device: TestDevice) {
  const { deviceState, editorDraft: _editorDrafts, ...records } = await device.records.snapshot();
  const photos = records.jobPhoto.map(({ fileName }) => {
    const bytes = device.files.contents.get(`${deviceState[0]!.photoFolder}/${fileName}`);
    return [fileName, bytes && Buffer.from(bytes).toString("base64")];
  });
  return { ...records, photos };
}

export const readDeviceState = async (device: TestDevice) =>
  (await device.records.list("deviceState"))[0]!;

export const addClient = (device: TestDevice, name = "Ana Test") =>
  device.run(saveClient({ ...aClient({ name }), id: null }));

export const addInvoice = async (device: TestDevice) =>
  device.run(saveInvoice({ ...anInvoice({ clientId: (await addClient(device)).id }), id: null }));

/** One change that no backup holds, and the job "Kitchen window" with the photos 1.jpg, 2.jpg and so on. */
export async function startDeviceWithPhotos(photoCount = 3, photoBytes = 100) {
  const device = await startDevice();
  const job = await device.records.put("job", aJob({ clientId: (await addClient(device)).id }));
  for (let number = 1; number <= photoCount; number++) {
    await device.records.put("jobPhoto", aPhoto({ jobId: job.id, fileName: `${number}.jpg` }));
    device.files.contents.set(`photos/${number}.jpg`, new Uint8Array(photoBytes).fill(number));
  }
  return device;
}

/** Progress options that cancel the work once it reaches `percent`. */
export function cancelAt(percent: number) {
  const controller = new AbortController();
  const onProgress = (reached: number) => reached >= percent && controller.abort();
  return { onProgress, signal: controller.signal };
}

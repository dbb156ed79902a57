import { readFileSync } from "node:fs";

import * as Effect from "effect/Effect";

import { inspectBackup } from "../../src/backup/inspect-backup";
import { makeBackup } from "../../src/backup/make-backup";
import type { Watch } from "../../src/backup/pace";
import { restoreBackup } from "../../src/backup/restore-backup";
import type { Books } from "./books";
import { unzip, zipOf } from "./zip";

export const SMALL_BUSINESS = readFileSync(new URL("../cases/small-business.zip", import.meta.url));
export const ENTRIES = unzip(SMALL_BUSINESS);
export const PHOTO_ENTRIES = ENTRIES.filter(({ name }) => name !== "data.json");

export const dataIn = (zip: Uint8Array) =>
  JSON.parse(String(unzip(zip).find(({ name }) => name === "data.json")!.content));
export type Edit = (data: ReturnType<typeof dataIn>) => unknown;

export const withData = (content: string | Uint8Array) =>
  zipOf([{ name: "data.json", content }, ...PHOTO_ENTRIES]);

/** The small business, with a change to its `data.json`. */
export const edited = (edit: Edit) => {
  const data = dataIn(SMALL_BUSINESS);
  edit(data);
  return withData(JSON.stringify(data));
};

export const sourceOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (offset: number, length: number) =>
    new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const restoring = (zip: Uint8Array, watch?: Watch) =>
  Effect.flatMap(inspectBackup(sourceOf(zip)), (checked) => restoreBackup(checked, watch));

type Request = Partial<Parameters<typeof makeBackup>[0]>;

export const backingUp = (request: Request = {}) =>
  makeBackup({ acceptFewerPhotos: async () => false, handOver: async () => true, ...request });

export const backupOf = async (books: Books, request: Request = {}) => {
  let path = "";
  await books.run(
    backingUp({
      ...request,
      handOver: async ({ directory, name }) => {
        path = `${directory}/${name}`;
        return true;
      },
    }),
  );
  return books.files.contents.get(path)!;
};

/** What the installer has: every record, and each photo's bytes by its name. */
export const belongings = async (books: Books) => {
  const { deviceState, ...records } = await books.snapshot();
  const photos = records.jobPhoto.map(({ fileName }) => {
    const bytes = books.files.contents.get(`${deviceState[0]!.photoFolder}/${fileName}`);
    return [fileName, bytes && Buffer.from(bytes).toString("base64")];
  });
  return { ...records, photos };
};

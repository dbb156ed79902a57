import { isCausedByFullDisk } from "@/lib/device";
import { encodePhoto, type EncodeOptions } from "@/lib/encode-photo";

/** Resolves to the JPEG of the picked file at `uri`, or to why there is none. */
export const tryEncodePhoto = (
  uri: string,
  options?: EncodeOptions,
): Promise<Uint8Array | "diskFull" | "unreadable"> =>
  encodePhoto(uri, options).catch(async (error: unknown) =>
    (await isCausedByFullDisk(error)) ? "diskFull" : "unreadable",
  );

import { isCausedByFullDisk } from "@/lib/device";
import { encodePhoto } from "@/lib/encode-photo";

/** Resolves to the JPEG of the picked file at `uri`, or to why there is none. */
export const tryEncodePhoto = (uri: string): Promise<Uint8Array | "diskFull" | "unreadable"> =>
  encodePhoto(uri).catch(async (error: unknown) =>
    (await isCausedByFullDisk(error)) ? "diskFull" : "unreadable",
  );

import { isCausedByFullDisk } from "@/lib/device";
import { encodePhoto, type EncodeOptions } from "@/lib/encode-photo";

const DEFAULT_QUALITY = 0.8;

/** Resolves to the JPEG of the picked file at `uri`, or to why there is none. */
export const tryEncodePhoto = (
  uri: string,
  { longestSide, quality = DEFAULT_QUALITY }: Partial<EncodeOptions> = {},
): Promise<Uint8Array | "diskFull" | "unreadable"> =>
  encodePhoto(uri, { longestSide, quality }).catch(async (error: unknown) =>
    (await isCausedByFullDisk(error)) ? "diskFull" : "unreadable",
  );

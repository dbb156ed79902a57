import type * as Phone from "./take-bytes";

export const takeBytes: typeof Phone.takeBytes = async (uri) => {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
};

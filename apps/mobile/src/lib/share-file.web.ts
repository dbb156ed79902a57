import { getFileAddress } from "@/lib/files";

import type * as Phone from "./share-file";

// The browser does not say when a download has begun, and needs the address until then.
const ADDRESS_LIFE_MS = 60_000;

export const shareFile: typeof Phone.shareFile = async (file) => {
  const { uri, release } = await getFileAddress(file);
  Object.assign(document.createElement("a"), { href: uri, download: file.name }).click();
  setTimeout(release, ADDRESS_LIFE_MS);
  return "downloaded";
};

import { addressOf } from "@/lib/files";

import type * as Phone from "./share-zip";

// The browser does not say when a download has begun, and needs the address until then.
const ADDRESS_LIFE_MS = 60_000;

export const shareZip: typeof Phone.shareZip = async (file) => {
  const { uri, release } = await addressOf(file);
  Object.assign(document.createElement("a"), { href: uri, download: file.name }).click();
  setTimeout(release, ADDRESS_LIFE_MS);
  return "downloaded";
};

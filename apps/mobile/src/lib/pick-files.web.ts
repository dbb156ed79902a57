import { sumOf } from "@panetally/contracts/numbers";
import { getDocumentAsync } from "expo-document-picker";

import { createBlobReader } from "./files.web";
import type * as Phone from "./pick-files";

export const pickFiles: typeof Phone.pickFiles = async ({ multiple = true } = {}) => {
  const { assets } = await getDocumentAsync({ type: "*/*", multiple, base64: false });
  if (assets === null || assets.length === 0) return null;
  return {
    openers: assets
      .flatMap(({ file }) => file ?? [])
      .map((file) => async () => createBlobReader(file)),
    reportedSize: sumOf(assets.map(({ size = 0 }) => size)),
    release: () => assets.forEach(({ uri }) => URL.revokeObjectURL(uri)),
  };
};

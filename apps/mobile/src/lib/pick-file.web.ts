import { getDocumentAsync } from "expo-document-picker";

import type * as Phone from "./pick-file";

export const pickFile: typeof Phone.pickFile = async () => {
  const asset = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0];
  if (asset?.file === undefined) return null;
  const { file, uri } = asset;
  return async () => ({
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  });
};

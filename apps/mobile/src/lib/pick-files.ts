import { sumOf } from "@panetally/contracts/numbers";
import type { FileReader } from "@panetally/persistence/file-store";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

import { createFileReader } from "@/lib/file-reader";

type PickedFiles = {
  /** Opening may take long, and ends the use of the file that was opened before. */
  readonly openers: ReadonlyArray<() => Promise<FileReader>>;
  readonly release: () => void;
};

type PickerResult = PickedFiles & {
  /** The total that the providers report, which is 0 for a streamed file. */
  readonly reportedSize: number;
};

function deleteCopy(copy: File): void {
  try {
    copy.delete();
  } catch {
    // The copy is in the cache, which the system clears, and a restore must not fail over it.
  }
}

/** The iOS picker has already copied each file to the cache. */
function wrapPickerCopies(uris: ReadonlyArray<string>): PickedFiles {
  const copies = uris.map((uri) => new File(uri));
  return {
    openers: copies.map((copy) => async () => createFileReader(copy)),
    release: () => copies.forEach(deleteCopy),
  };
}

/** Copies one `content://` URI at a time to the cache, because a provider's stream cannot seek. */
function wrapContentUris(uris: ReadonlyArray<string>): PickedFiles {
  const copy = new File(Paths.cache, "picked-backup");
  let copiedUri: string | null = null;
  async function openUri(uri: string): Promise<FileReader> {
    // `File.copy` transfers the size that the provider reports, which is 0 for a streamed file.
    if (uri !== copiedUri) await copyAsync({ from: uri, to: copy.uri });
    copiedUri = uri;
    return createFileReader(copy);
  }
  return { openers: uris.map((uri) => () => openUri(uri)), release: () => deleteCopy(copy) };
}

/** Any file can be picked, since it is judged by its content. Returns null if none was. */
export async function pickFiles({ multiple = true } = {}): Promise<PickerResult | null> {
  // Android's picker would copy on the main thread, and to a directory that Expo Go may not read.
  const isAndroid = Platform.OS === "android";
  const { assets } = await getDocumentAsync({
    type: "*/*",
    multiple,
    copyToCacheDirectory: !isAndroid,
  });
  if (assets === null || assets.length === 0) return null;
  const uris = assets.map(({ uri }) => uri);
  return {
    ...(isAndroid ? wrapContentUris(uris) : wrapPickerCopies(uris)),
    reportedSize: sumOf(assets.map(({ size = 0 }) => size)),
  };
}

import { File } from "expo-file-system";

/** Reads a temporary file, and deletes it. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

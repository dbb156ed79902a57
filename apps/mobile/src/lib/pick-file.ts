import type { BackupSource } from "@panetally/services/backup/source";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

type PickedFile = BackupSource & { readonly release: () => void };

/** Any file can be picked, since a backup is judged by its content. Null if none was. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })).assets?.[0];
  if (asset === undefined) return null;
  const copy = new File(asset.uri);
  return {
    size: copy.size,
    read: async (offset, length) => {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => {
      try {
        copy.delete();
      } catch {
        // The copy is in the cache, which the system clears, and a restore must not fail over it.
      }
    },
  };
}

import type { BackupSource } from "@panetally/services/backup/source";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

type PickedFile = BackupSource & { readonly release: () => void };

// Android's picker copies on the main thread, and to a folder that Expo Go may not read.
const PICKER_COPIES = Platform.OS !== "android";

async function openCopy(picked: File): Promise<PickedFile> {
  const copy = PICKER_COPIES ? picked : new File(Paths.cache, "picked-backup");
  if (!PICKER_COPIES) await picked.copy(copy, { overwrite: true });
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

/**
 * Any file can be picked, since a backup is judged by its content. Gives the way to open it, which
 * may take long, or null if none was picked.
 */
export async function pickFile(): Promise<(() => Promise<PickedFile>) | null> {
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: PICKER_COPIES });
  const asset = assets?.[0];
  return asset === undefined ? null : () => openCopy(new File(asset.uri));
}

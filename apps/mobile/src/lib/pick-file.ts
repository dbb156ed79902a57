import type { BackupSource } from "@panetally/services/backup/source";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

type PickedFile = BackupSource & { readonly release: () => void };

async function pickCopy(): Promise<File | null> {
  // Android's picker copies on the main thread, and to a folder that Expo Go may not read.
  const copyToCacheDirectory = Platform.OS !== "android";
  const asset = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory })).assets?.[0];
  if (asset === undefined) return null;
  const picked = new File(asset.uri);
  if (copyToCacheDirectory) return picked;

  const copy = new File(Paths.cache, "picked-backup");
  await picked.copy(copy, { overwrite: true });
  // A provider that streams its file gives no length, and then nothing is copied.
  if (copy.size === 0) copy.write(await picked.bytes());
  return copy;
}

/** Any file can be picked, since a backup is judged by its content. Null if none was. */
export async function pickFile(): Promise<PickedFile | null> {
  const copy = await pickCopy();
  if (copy === null) return null;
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

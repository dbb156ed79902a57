import type { FileReader } from "@panetally/persistence/file-store";
import { FileMode, type File } from "expo-file-system";

export const createFileReader = (file: File): FileReader => ({
  size: file.size,
  read: async (offset, length) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

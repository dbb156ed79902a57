import type { FilePlace } from "@panetally/persistence/file-store";
import { shareAsync } from "expo-sharing";

import { addressOf } from "@/lib/files";

export async function shareZip(file: FilePlace): Promise<void> {
  const { uri } = await addressOf(file);
  await shareAsync(uri, {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
    dialogTitle: file.name,
  });
}

import type { FileLocation } from "@panetally/persistence/file-store";
import { shareAsync } from "expo-sharing";

import { addressOf } from "@/lib/files";

/** A share sheet ends the same way whether the file was sent or the sheet was closed. */
export async function shareZip(file: FileLocation): Promise<"offered" | "downloaded"> {
  const { uri } = await addressOf(file);
  await shareAsync(uri, {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
    dialogTitle: file.name,
  });
  return "offered";
}

import type { FileLocation } from "@panetally/persistence/file-store";
import { shareAsync } from "expo-sharing";

import { getFileAddress } from "@/lib/files";

const FILE_TYPES = {
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
  calendar: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
  text: { mimeType: "text/plain", UTI: "public.plain-text" },
};

/** A share sheet ends the same way whether the file was sent or the sheet was closed. */
export async function shareFile(
  file: FileLocation,
  type: keyof typeof FILE_TYPES,
): Promise<"offered" | "downloaded"> {
  const { uri } = await getFileAddress(file);
  await shareAsync(uri, { ...FILE_TYPES[type], dialogTitle: file.name });
  return "offered";
}

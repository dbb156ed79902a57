import { Directory, File, Paths } from "expo-file-system";

export type CachedFile = Pick<File, "name" | "uri" | "size" | "lastModified" | "delete">;

/** expo-image-picker writes its copies and the camera's output here, and never deletes a copy. */
export function listPickerCache(): ReadonlyArray<CachedFile> {
  const directory = new Directory(Paths.cache, "ImagePicker");
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

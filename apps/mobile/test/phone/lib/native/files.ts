import { dirname, join } from "node:path";

import { isAndroid } from "../platform";

// The library ships an in-memory version of its native half, but does not export it.
const disk = require(
  join(dirname(require.resolve("expo-file-system/package.json")), "mocks/FileSystem"),
);

// In Expo Go on Android, printing and the document picker write outside the app's own folders.
const OUT_OF_REACH = "file:///host/cache";

// Like a cloud drive on Android, it has no size, and only a stream copy yields its content.
const PROVIDER_URI = "content://cloud.documents/document/1";

export const fileAt = (uri: string) => new disk.FileSystemFile(uri);

/** Where a native module leaves its result, under a random name. */
export function cacheFile(folder: string, extension: string, content: string | Uint8Array): string {
  const file = fileAt(`${disk.cacheDirectory}${folder}/${crypto.randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export const cachedIn = (folder: string): unknown[] =>
  new disk.FileSystemDirectory(disk.cacheDirectory + folder).listAsRecords();

/** The disk, and what reads or fills it. A printed "PDF" holds the page's HTML. */
export function filesStandIn() {
  disk.__resetMockFileSystem();
  const shared: Array<{ name: string; mimeType: string; bytes: Uint8Array; text: string }> = [];
  const print = jest.fn(async ({ html, base64 }) => ({
    uri: `${OUT_OF_REACH}/Print/random.pdf`,
    base64: base64 ? Buffer.from(html).toString("base64") : undefined,
  }));
  const share = jest.fn(async (uri: string, { mimeType }) => {
    const name = decodeURIComponent(uri.split("/").at(-1)!);
    const bytes = fileAt(uri).bytesSync();
    shared.push({ name, mimeType, bytes, text: Buffer.from(bytes).toString() });
  });
  const pick = jest.fn().mockResolvedValue({ canceled: true, assets: null });
  let providerContent: string | Uint8Array = "";
  const copyFromProvider = async ({ from, to }: { from: string; to: string }) => {
    if (from !== PROVIDER_URI) throw new Error(`Location '${from}' isn't readable`);
    fileAt(to).create({ overwrite: true });
    fileAt(to).write(providerContent);
  };

  return {
    shared,
    print,
    share,
    pick,
    willPick: (content: string | Uint8Array) =>
      pick.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
        providerContent = content;
        const androidUri = copyToCacheDirectory
          ? `${OUT_OF_REACH}/DocumentPicker/random.zip`
          : PROVIDER_URI;
        const uri = isAndroid ? androidUri : cacheFile("Picked", "zip", content);
        return { canceled: false, assets: [{ uri, size: 0 }] };
      }),
    modules: {
      ExponentFileSystem: { copyAsync: copyFromProvider },
      FileSystem: disk,
      ExpoDocumentPicker: { getDocumentAsync: pick },
      ExpoPrint: { printToFileAsync: print },
      ExpoSharing: { shareAsync: share },
    },
  };
}

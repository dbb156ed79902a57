import { dirname, join } from "node:path";

import { isAndroid } from "../platform";

// The library ships an in-memory version of its native half, but does not export it.
const disk = require(
  join(dirname(require.resolve("expo-file-system/package.json")), "mocks/FileSystem"),
);

// In Expo Go on Android, printing and the document picker write outside the app's own folders.
const OUT_OF_REACH = "file:///host/cache";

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

  return {
    shared,
    print,
    share,
    pick,
    willPick: (content: string | Uint8Array) =>
      pick.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
        const uri = cacheFile("Picked", "zip", content);
        const copy = isAndroid ? `${OUT_OF_REACH}/DocumentPicker/random.zip` : uri;
        return { canceled: false, assets: [{ uri: copyToCacheDirectory ? copy : uri }] };
      }),
    modules: {
      FileSystem: disk,
      ExpoDocumentPicker: { getDocumentAsync: pick },
      ExpoPrint: { printToFileAsync: print },
      ExpoSharing: { shareAsync: share },
    },
  };
}

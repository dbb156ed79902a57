/** What happens to the app's files while it is closed. */
import { gzipSync } from "node:zlib";

import { vi } from "vitest";

import type { App } from "./app";

// The browser's SQLite keeps each file under a random name, behind a header that holds its path.
const HEADER_BYTES = 4096;

// After the path come SQLite's open flags and a checksum. These are the values that the library writes.
const FLAGS_OFFSET = 512;
const DATABASE_HEADER = createHeader("/panetally.db", "0000010682ba804a8d51c56b");
const SPARE_FILE_HEADER = createHeader("", "00000000805fccfe37c0ceac");
// The library creates its files once, and assigns the spare ones to journals and later databases.
const SPARE_FILE_COUNT = 5;

// `user_version` is a big-endian integer at offset 60 of an SQLite file.
const USER_VERSION_LOW_BYTE_OFFSET = 63;
export const NEWER_DATABASE_VERSION = 255;

type Change = { readonly at: number; readonly bytes: ReadonlyArray<number> } | "empty";

function createHeader(path: string, flagsAndChecksumHex: string) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(path);
  header.write(flagsAndChecksumHex, FLAGS_OFFSET, "hex");
  return header;
}

/** Opens an empty page on the app's origin, from which its files are reachable. */
async function closeApp(app: App) {
  await app.page.route("/blank", (route) => route.fulfill({ contentType: "text/html" }), {
    times: 1,
  });
  await app.page.goto("/blank");
}

/** Installs `database`, the bytes of an SQLite file, on a profile that has not run the app yet. */
export async function writeDatabase(app: App, database: Buffer) {
  if (app.page.url() !== "about:blank") {
    throw new Error(`writeDatabase requires an unused profile, but ${app.page.url()} is open.`);
  }
  const files: Record<string, Buffer> = {
    "expo-sqlite/database": Buffer.concat([DATABASE_HEADER, database]),
    // With this marker the app reports a missing database instead of creating an empty one.
    "files/databases/1": Buffer.alloc(0),
  };
  for (let index = 0; index < SPARE_FILE_COUNT; index++) {
    files[`expo-sqlite/spare-${index}`] = SPARE_FILE_HEADER;
  }
  await closeApp(app);
  // Playwright would serialize a Buffer one byte at a time. A database is megabytes of mostly zeros.
  await app.page.evaluate(
    writeFiles,
    Object.entries(files).map(([path, bytes]) => ({
      path,
      gzipBase64: gzipSync(bytes, { level: 1 }).toString("base64"),
    })),
  );
}

/** Runs in the page. */
async function writeFiles(files: ReadonlyArray<{ path: string; gzipBase64: string }>) {
  for (const { path, gzipBase64 } of files) {
    const segments = path.split("/");
    let directory = await navigator.storage.getDirectory();
    for (const name of segments.slice(0, -1)) {
      directory = await directory.getDirectoryHandle(name, { create: true });
    }
    const file = await directory.getFileHandle(segments.at(-1)!, { create: true });
    const { body } = await fetch(`data:;base64,${gzipBase64}`);
    const bytes = await new Response(
      body!.pipeThrough(new DecompressionStream("gzip")),
    ).arrayBuffer();
    const writable = await file.createWritable();
    await writable.write(bytes);
    await writable.close();
  }
}

/** The files stay locked for a moment after the app's page has gone. */
const onceUnlocked = <Value>(work: () => Promise<Value>) => vi.waitFor(work, { timeout: 20_000 });

export async function clearAppData(app: App) {
  await closeApp(app);
  await onceUnlocked(() =>
    app.page.evaluate(async () => {
      localStorage.clear();
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    }),
  );
}

/** Closes the app and holds its SQLite files open. Returns the function that releases them. */
export async function lockDatabaseFiles(app: App) {
  await closeApp(app);
  const streams = await onceUnlocked(() =>
    app.page.evaluateHandle(async () => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle("expo-sqlite");
      const openStreams = [];
      for await (const name of directory.keys()) {
        const file = await directory.getFileHandle(name);
        openStreams.push(await file.createWritable({ keepExistingData: true }));
      }
      return openStreams;
    }),
  );
  return () => streams.evaluate((all) => Promise.all(all.map((stream) => stream.abort())));
}

/** Closes the app, makes the change to its first database, and gives that file's digest. */
export async function firstDatabase(app: App, change?: Change) {
  await closeApp(app);
  return onceUnlocked(() =>
    app.page.evaluate(
      async ([start, change]) => {
        const root = await navigator.storage.getDirectory();
        const folder = await root.getDirectoryHandle("expo-sqlite");
        for await (const name of folder.keys()) {
          const handle = await folder.getFileHandle(name);
          const path = await (await handle.getFile()).slice(0, 512).text();
          if (!path.includes("panetally.db\0")) continue;
          if (change) {
            const file = await handle.createWritable({ keepExistingData: true });
            if (change === "empty") await file.truncate(start);
            else
              await file.write({
                type: "write",
                position: start + change.at,
                data: Uint8Array.from(change.bytes),
              });
            await file.close();
          }
          const digest = await crypto.subtle.digest(
            "SHA-256",
            await (await handle.getFile()).arrayBuffer(),
          );
          return new Uint8Array(digest).join();
        }
        throw new Error("There is no database");
      },
      [HEADER_BYTES, change] as const,
    ),
  );
}

/** Closes the app, and writes `version` to the header of its first database. Returns that file's digest. */
export const setDatabaseVersion = (app: App, version: number) =>
  firstDatabase(app, { at: USER_VERSION_LOW_BYTE_OFFSET, bytes: [version] });

/** What happens to the app's files while it is closed. */
import { vi } from "vitest";

import type { App } from "./app";

// The browser's SQLite keeps each file under a random name, behind a header that holds its path.
const HEADER_BYTES = 4096;

type Change = { readonly at: number; readonly bytes: ReadonlyArray<number> } | "empty";

async function closeApp(app: App) {
  await app.page.goto("/metadata.json");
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

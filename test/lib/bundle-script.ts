import { join } from "node:path";

import { build } from "vite-plus";

/** Bundles `test/lib/<name>.ts`, so that a child process starts quickly. Returns the bundle's path. */
export async function bundleScript(name: string) {
  // Inside the checkout, where the bundle finds SQLite's native module.
  const outputDirectory = join(import.meta.dirname, "../../.cache", name);
  await build({
    configFile: false,
    logLevel: "error",
    ssr: { noExternal: true, external: ["better-sqlite3"] },
    build: { ssr: join(import.meta.dirname, `${name}.ts`), outDir: outputDirectory },
  });
  return join(outputDirectory, `${name}.js`);
}

import { exec } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { afterAll } from "vitest";

/** A folder outside the checkout, removed after the file's tests. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "panetally-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** What a command prints. Expo builds an app with no routes under Vitest's `NODE_ENV`. */
export async function outputOf(command: string, cwd: string) {
  const env = { ...process.env, NODE_ENV: undefined };
  const { stdout } = await promisify(exec)(command, { cwd, env, maxBuffer: Infinity });
  return stdout;
}

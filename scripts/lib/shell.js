import { spawnSync } from "node:child_process";
import { delimiter, join } from "node:path";

export const ROOT = join(import.meta.dirname, "../..");
export const MOBILE = join(ROOT, "apps/mobile");

Object.assign(process.env, {
  PATH: [join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter),
  DO_NOT_TRACK: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  TURBO_TELEMETRY_DISABLED: "1",
});

/**
 * Runs a command with the project's tools on the path and their telemetry off.
 * @param {string} command
 * @param {import("node:child_process").SpawnSyncOptions} [options]
 * @returns {boolean}
 */
export function succeeds(command, options) {
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: "inherit", ...options }).status === 0;
}

/**
 * Runs a command, and ends the script if it fails.
 * @param {string} command
 * @param {import("node:child_process").SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run(command, options) {
  if (succeeds(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}

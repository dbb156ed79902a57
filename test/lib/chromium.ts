import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
} from "playwright-core";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const DESKTOP_INSTALLS = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export const CHROMIUM_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-gpu",
  "--disable-quic",
  "--disable-sync",
  // Chromium calls its maker's services by itself, whatever the page does.
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];

// A journey's page closes before the top tier's code repays its compilation, and no core is spare for GC.
const SHORT_LIVED_PAGE_FLAGS = [
  "--no-opt",
  "--no-wasm-dynamic-tiering",
  "--no-wasm-tier-up",
  "--single-threaded-gc",
  "--min-semi-space-size=32",
];

function findOnPath(commands: ReadonlyArray<string>) {
  const directories = (process.env.PATH ?? "").split(delimiter);
  return commands
    .flatMap((command) => directories.map((directory) => join(directory, command)))
    .find(existsSync);
}

/** `CHROMIUM_PATH`, else the machine's Chromium or Chrome, else Playwright's own. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    findOnPath(COMMANDS) ||
    [...DESKTOP_INSTALLS, chromium.executablePath()].find(existsSync)
  );
}

export function requireChromium() {
  const executablePath = findChromium();
  if (executablePath) return executablePath;
  throw new Error("Chromium was not found. Run `npm test` to install it, or set CHROMIUM_PATH.");
}

/** The browser as users run it, for measurements and printing. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: requireChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
}

/** A browser on a profile in `profileDirectory`. An ordinary context is incognito, and reads each database page through another process. */
export function launchChromiumProfile(
  profileDirectory: string,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profileDirectory, {
    ...options,
    executablePath: requireChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
}

/** Prefers the headless shell: the same engine, without a browser window for each profile. */
export function launchJourneyChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH || findOnPath(["chromium-headless-shell"]) || requireChromium(),
    args: [
      ...CHROMIUM_ARGUMENTS,
      // The shell defaults to full hinting, which rounds glyph widths. This lays text out as the browser does.
      "--font-render-hinting=slight",
      `--js-flags=${SHORT_LIVED_PAGE_FLAGS.join(" ")}`,
    ],
  });
}

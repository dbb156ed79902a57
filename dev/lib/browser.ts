import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { BusinessRecords } from "@panetally/contracts/backup/format";
import type { BrowserContext, BrowserContextOptions } from "playwright-core";

import { App, type Device } from "../../apps/mobile/test/lib/app";
import { restoreBackup } from "../../apps/mobile/test/lib/backup";
import { serveBuild } from "../../bin/server.js";
import { launchChromiumProfile } from "../../test/lib/chromium";
import { writeSampleBackup } from "../sample/write-backup";
import { createFormat1Zip } from "./format-1-sample";

type InstallOptions = Device & {
  /** Defaults to this checkout's build. */
  readonly buildDirectory?: string;
  /** Runs before the app in every page, from the restore on. */
  readonly initScript?: string;
};

/** A fresh install with the business restored into it, at its Dashboard. */
export type Install = (business: BusinessRecords, options?: InstallOptions) => Promise<App>;

export function buildCheckout(checkoutDirectory: string): void {
  execFileSync(process.execPath, [join(checkoutDirectory, "scripts/build.js")], { stdio: "pipe" });
}

let isBuilt = false;

/** Makes the browser build once in a process, and serves it to Chromium for as long as the work takes. */
export const inBrowser = async (work: (install: Install) => Promise<void>): Promise<void> => {
  if (!isBuilt) buildCheckout(join(import.meta.dirname, "../.."));
  isBuilt = true;
  const servers: Array<Awaited<ReturnType<typeof serveBuild>>> = [];
  const contexts: Array<BrowserContext> = [];
  const directory = mkdtempSync(join(tmpdir(), "panetally-"));
  async function newContext(options?: BrowserContextOptions): Promise<BrowserContext> {
    const context = await launchChromiumProfile(join(directory, randomUUID()), options);
    contexts.push(context);
    return context;
  }
  try {
    await work(async (business, { buildDirectory, initScript, ...device } = {}) => {
      const server = await serveBuild(0, buildDirectory);
      servers.push(server);
      const app = await App.install({ newContext }, server.address, device);
      if (initScript !== undefined) await app.context.addInitScript(initScript);
      const backupPath = join(directory, `${randomUUID()}.zip`);
      // Another build may be of release 1, which reads only format 1.
      if (buildDirectory === undefined) await writeSampleBackup(business, backupPath);
      else writeFileSync(backupPath, await createFormat1Zip(business));
      await restoreBackup(app, backupPath);
      return app;
    });
  } finally {
    await Promise.all(contexts.map((context) => context.close()));
    rmSync(directory, { recursive: true });
    for (const server of servers) server.close();
  }
};

import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Language } from "@panetally/contracts/languages";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import { afterAll } from "vitest";

import { seededIds } from "../../../persistence/test/lib/builders";
import { createDatabaseDirectory } from "../../../persistence/test/lib/database-directory";
import { fakeFileStore } from "../../../persistence/test/lib/fake-file-store";
import { recordsIn } from "../../../persistence/test/lib/repositories";
import { getEmptyDatabase } from "../../../persistence/test/lib/sqlite-connection";
import type { Action, DeviceAction } from "../../src/action";
import { runDailyMaintenance } from "../../src/daily-maintenance";
import { loadSettings } from "../../src/databases/load-settings";
import { getDatabaseName, readManifest } from "../../src/databases/manifest";
import { openDatabaseFile } from "../../src/databases/open-database-file";
import {
  createActionRunner,
  createDeviceActionRunner,
  getValueOrThrow,
} from "../../src/run-action";

export const LOCAL_DEFAULTS = { language: "en", region: null } as const;

const devices: TestDevice[] = [];
afterAll(() => {
  for (const { databaseFiles, directory } of devices) {
    databaseFiles.closeAll();
    rmSync(directory, { recursive: true });
  }
});

/** A phone with real SQLite files and an in-memory file store, at local noon on 10 March 2026. */
export class TestDevice {
  readonly directory = mkdtempSync(join(tmpdir(), "panetally-device-"));
  readonly databaseFiles = createDatabaseDirectory(this.directory, { isDurable: false });
  readonly files = fakeFileStore();
  readonly loggedErrors: unknown[] = [];
  private time = new Date("2026-03-10T12:00");
  readonly environment = {
    clock: () => this.time,
    uuid: seededIds(devices.push(this)),
    logError: (_source: string, error: unknown) => void this.loggedErrors.push(error),
  };
  readonly tryDeviceAction = createDeviceActionRunner(this);
  language: Language = LOCAL_DEFAULTS.language;
  region: string | null = LOCAL_DEFAULTS.region;
  database!: SqliteDatabase;
  databaseName = "";

  /** Reads and writes the current database directly, past the services. */
  get records() {
    return recordsIn(this.database.repository);
  }

  get sqlite() {
    return this.databaseFiles.findOpenConnection(this.databaseName)!.database;
  }

  /** Takes an ISO time, which is local unless it names its zone. */
  setClock(time: string) {
    this.time = new Date(time);
  }

  /** Rejects with the action's failure. */
  async run<Value>(action: Action<Value>) {
    const { files, environment, database } = this;
    return getValueOrThrow(
      await createActionRunner({ files, environment, repository: database.repository })(action),
    );
  }

  /** Rejects with the action's failure. */
  async runOnDevice<Value>(action: DeviceAction<Value>) {
    return getValueOrThrow(await this.tryDeviceAction(action));
  }

  readManifest() {
    return this.runOnDevice(readManifest);
  }

  listDatabaseFiles() {
    return readdirSync(this.directory).filter((name) => name.endsWith(".db"));
  }

  listPaths(prefix: string) {
    return [...this.files.contents.keys()].filter((path) => path.startsWith(prefix));
  }

  /** Closes every connection, and opens the current database as the app does. */
  async restart() {
    this.databaseFiles.closeAll();
    const { number } = (await this.readManifest()).current;
    this.databaseName = getDatabaseName(number);
    this.database = await this.runOnDevice(openDatabaseFile(number));
    await this.runOnDevice(
      loadSettings(this.database, () => ({ language: this.language, region: this.region })),
    );
    return this;
  }

  /** Restarts at `time`, and runs the maintenance that follows a launch. */
  async launchAt(time: string) {
    this.setClock(time);
    await this.restart();
    await this.runOnDevice(runDailyMaintenance(this.database));
  }
}

/** Starts on a copy of the empty database. `new TestDevice().restart()` runs the migrations instead. */
export async function startDevice() {
  const device = new TestDevice();
  const { number } = (await device.readManifest()).current;
  writeFileSync(device.databaseFiles.getPath(getDatabaseName(number)), await getEmptyDatabase());
  return device.restart();
}

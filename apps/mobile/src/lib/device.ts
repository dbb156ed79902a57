import { storageFailed } from "@panetally/contracts/errors";
import type { LocalDefaults } from "@panetally/contracts/settings/defaults";
import { deviceLanguage, deviceRegion } from "@panetally/i18n/device-locale";
import type { Environment } from "@panetally/services/environment";
import {
  createDeviceActionRunner,
  type Outcome,
  type RunDeviceAction,
} from "@panetally/services/run-action";
import * as Effect from "effect/Effect";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { databaseFiles } from "@/lib/database-files";
import { errorLog } from "@/lib/error-log";
import { fileStore } from "@/lib/files";

export const environment: Environment["Service"] = {
  clock: () => new Date(),
  uuid: () => randomUUID(),
  logError: (source, error) => errorLog.logError(source, error),
};

export const runDeviceAction: RunDeviceAction = createDeviceActionRunner({
  databaseFiles,
  files: fileStore,
  environment,
});

export function getLocalDefaults(): LocalDefaults {
  const locales = getLocales();
  return { language: deviceLanguage(locales), region: deviceRegion(locales) };
}

/** Classifies and logs an error that a device API threw outside an action. */
export const reportDeviceError = (cause: unknown): Promise<Outcome<never>> =>
  runDeviceAction(Effect.fail(storageFailed(cause)));

/** Logs `cause`, and resolves to whether a lack of space explains it. */
export async function isCausedByFullDisk(cause: unknown): Promise<boolean> {
  const outcome = await reportDeviceError(cause);
  return !outcome.ok && outcome.failure._tag === "StorageFailed" && outcome.failure.diskFull;
}

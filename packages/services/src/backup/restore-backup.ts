import { BackupCancelled, BackupFileError } from "@panetally/contracts/backup/errors";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../action";
import { changeDatabaseFiles } from "../databases/file-lifecycle";
import { stageDatabase, switchDatabase } from "../databases/switch-database";
import { logFailure } from "../environment";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { readSingleton, updateSingleton } from "../singletons";
import { addPhotoParts } from "./restore/add-photo-parts";
import { openPart, type FileOpener } from "./restore/open-part";
import { stageBackup, type PickedBackup, type RestorePreview } from "./restore/stage-backup";

export type RestoreRequest = ProgressOptions & {
  /** Parts of one backup, in any order. */
  readonly files: ReadonlyArray<FileOpener>;
  /** Called when everything has been checked, and before anything changes. */
  readonly confirmRestore: (preview: RestorePreview) => Promise<boolean>;
};

type RestoreResult =
  /** Another database is now the current one, so the app must restart. */
  { readonly type: "restored" } | { readonly type: "photosAdded"; readonly addedCount: number };

const findFirstPart = Effect.fnUntraced(function* (
  files: ReadonlyArray<FileOpener>,
  progress: ProgressReporter,
) {
  for (const openFile of files) {
    const part = yield* openPart(openFile, progress);
    const { settings } = part.header;
    if (settings !== null)
      return { ...part, settings, otherParts: files.filter((file) => file !== openFile) };
  }
  return null;
});

const copyLastMeasure = Effect.fnUntraced(function* (
  source: SqliteDatabase,
  target: SqliteDatabase,
) {
  const { lastMeasure } = yield* readSingleton(source, "deviceState");
  yield* updateSingleton(target, "deviceState", () => ({ lastMeasure }));
}, logFailure("restore"));

const replaceDatabase = Effect.fnUntraced(function* (
  current: SqliteDatabase | null,
  backup: PickedBackup,
  { confirmRestore }: RestoreRequest,
  progress: ProgressReporter,
) {
  const staged = yield* stageDatabase;
  const preview = yield* stageBackup(backup, staged, progress);
  if (!(yield* Effect.promise(() => confirmRestore(preview)))) return yield* new BackupCancelled();

  if (current !== null) yield* copyLastMeasure(current, staged.database);
  const { photoFolder } = yield* readSingleton(staged.database, "deviceState");
  const generation = { number: staged.number, photoDirectories: [photoFolder] };
  yield* switchDatabase({
    outgoing: current,
    incoming: staged.database,
    generation,
    reason: "restore",
  });
});

/**
 * With part 1 among `request.files`, restores into a new database and retains `current`. Without it,
 * adds the photos of the picked parts to `current`. `current` is null if it could not be opened.
 */
export const restoreBackup = (
  current: SqliteDatabase | null,
  request: RestoreRequest,
): DeviceAction<RestoreResult> =>
  Effect.gen(function* () {
    const progress = createProgressReporter(request);
    const backup = yield* findFirstPart(request.files, progress);
    if (backup !== null) {
      yield* changeDatabaseFiles(replaceDatabase(current, backup, request, progress));
      return { type: "restored" } as const;
    }
    if (current === null) return yield* new BackupFileError({ reason: "firstPartMissing" });
    return {
      type: "photosAdded",
      addedCount: yield* addPhotoParts(current, request.files, progress),
    } as const;
  });

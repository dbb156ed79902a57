import { BackupFileError } from "@panetally/contracts/backup/errors";
import { isDiskFullError } from "@panetally/contracts/error-causes";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import type { ProgressReporter } from "../../progress";
import { openArchive, type BackupArchive } from "../read/archive";
import { readHeader, type DataHeader } from "../read/read-header";

/** Opens a file that the user picked. The reader is valid until the next file is opened. */
export type FileOpener = () => Promise<FileReader>;

export type OpenPart = { readonly archive: BackupArchive; readonly header: DataHeader };

export const openPart = (
  openFile: FileOpener,
  progress: ProgressReporter,
): DeviceAction<OpenPart> =>
  Effect.gen(function* () {
    const file = yield* Effect.tryPromise({
      try: () => openFile(),
      catch: (cause) =>
        new BackupFileError({ reason: isDiskFullError(cause) ? "noSpace" : "unreadable", cause }),
    });
    const archive = yield* openArchive(file);
    return { archive, header: yield* readHeader(archive.data, progress) };
  });

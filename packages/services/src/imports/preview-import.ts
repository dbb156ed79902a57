import type { ImportKind } from "@panetally/contracts/imports/columns";
import { ImportFileError } from "@panetally/contracts/imports/errors";
import type { Localizer } from "@panetally/i18n/localizer";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import type { FileOpener } from "../backup/restore/open-part";
import type { ProgressOptions } from "../progress";
import { planImport, type ImportPlan } from "./plan-import";
import { readImportFile, requireImportSize } from "./read-import-file";
import type { ImportTable } from "./table";

export type ImportPreview = { readonly table: ImportTable; readonly plan: ImportPlan };

export type ImportSource = {
  /** Known before a file is opened, which on Android copies it. It is 0 if the provider does not say. */
  readonly reportedSize: number;
  readonly open: FileOpener;
};

// Parsing is one step, so the dialog is drawn before it.
const FIRST_FRAME_MS = 20;

export const previewImport = (
  kind: ImportKind,
  source: ImportSource,
  localizer: Localizer,
  options?: ProgressOptions,
): Action<ImportPreview> =>
  Effect.gen(function* () {
    yield* requireImportSize(source.reportedSize);
    const file = yield* Effect.tryPromise({
      try: source.open,
      catch: (cause) => new ImportFileError({ reason: "unreadable", cause }),
    });
    yield* Effect.sleep(FIRST_FRAME_MS);
    const table = yield* readImportFile(kind, file);
    return { table, plan: yield* planImport(table, localizer, options) };
  });

import type { ImportKind } from "@panetally/contracts/imports/columns";
import { previewImport, type ImportPreview } from "@panetally/services/imports/preview-import";
import { router } from "expo-router";

import { useLongTask, type LongTask } from "@/features/backup/use-long-task";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { pickFiles } from "@/lib/pick-files";
import { createStore, type Store } from "@/lib/store";

import { IMPORT_LIST_ROUTES } from "./import-kinds";

/** The file that the preview screen shows. It is not kept across a restart. */
export const importPreviewStore: Store<ImportPreview | null> = createStore<ImportPreview | null>(
  null,
);

/** Picks and reads a file, and opens its preview. */
export function useImportPicker(kind: ImportKind): LongTask {
  const localizer = useLocalizer();
  const { runAction } = useDatabase();
  return useLongTask(async ({ showProgress }) => {
    const picked = await pickFiles({ multiple: false });
    const open = picked?.openers[0];
    if (picked === null || open === undefined) return null;
    const source = { reportedSize: picked.reportedSize, open };
    const outcome = await runAction(
      previewImport(kind, source, localizer, showProgress("reading")),
    ).finally(picked.release);
    if (outcome.ok) {
      importPreviewStore.set(outcome.value);
      router.navigate(`${IMPORT_LIST_ROUTES[kind]}/import`);
    }
    return outcome;
  });
}

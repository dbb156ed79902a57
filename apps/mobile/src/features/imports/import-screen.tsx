import { hasNameColumn, type ImportKind } from "@panetally/contracts/imports/columns";
import { commitImport } from "@panetally/services/imports/commit-import";
import { planImport } from "@panetally/services/imports/plan-import";
import type { ImportPreview } from "@panetally/services/imports/preview-import";
import type { ImportTable } from "@panetally/services/imports/table";
import { useEffect, useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Counts } from "@/components/ui/counts";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { useLongTask } from "@/features/backup/use-long-task";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useStoreValue } from "@/hooks/use-store";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

import { ColumnMatches } from "./column-matches";
import { PlanSections } from "./plan-sections";
import { SheetPicker } from "./sheet-picker";
import { IMPORT_LIST_ROUTES, importPreviewStore, useImportPicker } from "./use-import-picker";

// A smaller file is read again before a progress dialog could be seen.
const MIN_ROWS_FOR_PROGRESS = 1000;

function Preview({ table, plan }: ImportPreview): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { runAction } = useDatabase();
  const [isImported, setIsImported] = useState(false);
  const addedCount = plan.added.length;
  const listRoute = IMPORT_LIST_ROUTES[table.kind];

  // One task, so that the import cannot start while a new match is being read.
  const task = useLongTask<ImportTable | "import">(async ({ showProgress }, request) => {
    if (request !== "import") {
      const options = request.rows.length < MIN_ROWS_FOR_PROGRESS ? {} : showProgress("reading");
      const outcome = await runAction(planImport(request, localizer, options));
      if (outcome.ok) importPreviewStore.set({ table: request, plan: outcome.value });
      return outcome;
    }
    const outcome = await runAction(commitImport(plan, showProgress("importing")));
    if (outcome.ok) {
      setIsImported(true);
      toast(t("import.done", { total: format.count(addedCount) }));
      goBack(listRoute);
    }
    return outcome;
  });

  const hasName = hasNameColumn(table.roles);
  // The screen stays tappable while it slides away.
  const canImport = addedCount > 0 && !isImported;
  return (
    <Screen title={t(`import.titles.${table.kind}`)}>
      {hasName ? (
        <Column gap={12}>
          <Counts
            counts={(["added", "duplicates", "failed"] as const).map((name) => ({
              name,
              label: t(`import.${name}`),
              value: format.count(plan[name].length),
            }))}
          />
          {canImport ? (
            <Button
              label={t("import.action", { total: format.count(addedCount) })}
              onPress={() => task.start("import")}
              testID="confirm"
              variant="filled"
            />
          ) : null}
          {addedCount === 0 ? (
            <Banner message={t("import.nothingNew")} testID="nothing-new" />
          ) : null}
        </Column>
      ) : (
        <Banner message={t("import.chooseName")} testID="error" tone="warning" />
      )}
      {task.status}
      <SheetPicker onChange={task.start} table={table} />
      {hasName ? <PlanSections plan={plan} table={table} /> : null}
      {table.source === "spreadsheet" ? (
        <ColumnMatches onChange={task.start} table={table} />
      ) : null}
    </Screen>
  );
}

function ImportScreen({ kind }: { readonly kind: ImportKind }): ReactNode {
  const { t } = useLocalizer();
  const preview = useStoreValue(importPreviewStore);
  const picker = useImportPicker(kind);
  // A plan is right only for the records that it was made against.
  useEffect(() => () => importPreviewStore.set(null), []);

  if (preview?.table.kind === kind) return <Preview {...preview} />;
  return (
    <Screen title={t(`import.titles.${kind}`)}>
      {picker.status}
      <EmptyState
        action={{
          label: t("import.chooseFile"),
          onPress: () => picker.start(),
          testID: "action-import",
          variant: "filled",
        }}
        icon="import"
        message={t(`import.hints.${kind}`)}
        title={t("import.noFile")}
      />
    </Screen>
  );
}

export const ClientImportScreen = (): ReactNode => <ImportScreen kind="client" />;
export const MaterialImportScreen = (): ReactNode => <ImportScreen kind="material" />;

import {
  hasNameColumn,
  hasPriceColumn,
  type ImportKind,
} from "@panetally/contracts/imports/columns";
import type { Localizer } from "@panetally/i18n/localizer";
import { commitImport } from "@panetally/services/imports/commit-import";
import { planImport, type ImportPlan } from "@panetally/services/imports/plan-import";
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
import { IMPORT_HINT_KEYS, IMPORT_LIST_ROUTES, IMPORT_TITLE_KEYS } from "./import-kinds";
import { PlanSections } from "./plan-sections";
import { SheetPicker } from "./sheet-picker";
import { importPreviewStore, useImportPicker } from "./use-import-picker";

// A smaller file is read again before a progress dialog could be seen.
const MIN_ROWS_FOR_PROGRESS = 1000;

function getMissingColumnKey({ kind, roles }: ImportTable) {
  if (!hasNameColumn(roles)) return "import.chooseName";
  return kind === "product" && !hasPriceColumn(roles) ? "products.import.choosePrice" : null;
}

function listCounts(plan: ImportPlan, { t, format }: Localizer) {
  const updated =
    plan.kind === "product" && plan.updated.length > 0
      ? [{ name: "updated", label: t("products.import.updated"), rows: plan.updated }]
      : [];
  return [
    { name: "added", label: t("import.added"), rows: plan.added },
    ...updated,
    { name: "duplicates", label: t("import.duplicates"), rows: plan.duplicates },
    { name: "failed", label: t("import.failed"), rows: plan.failed },
  ].map(({ rows, ...count }) => ({ ...count, value: format.count(rows.length) }));
}

function Preview({ table, plan }: ImportPreview): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { runAction } = useDatabase();
  const [isImported, setIsImported] = useState(false);
  const writeCount = plan.added.length + (plan.kind === "product" ? plan.updated.length : 0);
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
      toast(t("import.done", { total: format.count(writeCount) }));
      goBack(listRoute);
    }
    return outcome;
  });

  const missingColumnKey = getMissingColumnKey(table);
  // The screen stays tappable while it slides away.
  const canImport = writeCount > 0 && !isImported;
  return (
    <Screen title={t(IMPORT_TITLE_KEYS[table.kind])}>
      {missingColumnKey === null ? (
        <Column gap={12}>
          <Counts counts={listCounts(plan, localizer)} />
          {canImport ? (
            <Button
              label={t("import.action", { total: format.count(writeCount) })}
              onPress={() => task.start("import")}
              testID="confirm"
              variant="filled"
            />
          ) : null}
          {writeCount === 0 ? (
            <Banner message={t("import.nothingNew")} testID="nothing-new" />
          ) : null}
        </Column>
      ) : (
        <Banner message={t(missingColumnKey)} testID="error" tone="warning" />
      )}
      {task.status}
      <SheetPicker onChange={task.start} table={table} />
      {missingColumnKey === null ? <PlanSections plan={plan} table={table} /> : null}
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
    <Screen title={t(IMPORT_TITLE_KEYS[kind])}>
      {picker.status}
      <EmptyState
        action={{
          label: t("import.chooseFile"),
          onPress: () => picker.start(),
          testID: "action-import",
          variant: "filled",
        }}
        icon="import"
        message={t(IMPORT_HINT_KEYS[kind])}
        title={t("import.noFile")}
      />
    </Screen>
  );
}

export const ClientImportScreen = (): ReactNode => <ImportScreen kind="client" />;
export const MaterialImportScreen = (): ReactNode => <ImportScreen kind="material" />;
export const ProductImportScreen = (): ReactNode => <ImportScreen kind="product" />;

import type { Period, ReportScope } from "@panetally/contracts/reports/periods";
import { describePeriod } from "@panetally/i18n/period-text";
import { periodReceipts } from "@panetally/persistence/queries/export";
import { exportPeriod, type ExportOptions } from "@panetally/services/export/export-period";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLongTask } from "@/features/backup/use-long-task";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { shareFile } from "@/lib/share-file";

type ExportSheetProps = {
  readonly scope: ReportScope;
  readonly onPick: (options: ExportOptions) => void;
  readonly onClose: () => void;
};

function ExportSheet({ scope, onPick, onClose }: ExportSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const period: Period = { from: scope.from, to: scope.to };
  const { data: receipts = [], current: isLoaded } = useQuery(periodReceipts, period);
  const [includesReceipts, setIncludesReceipts] = useState(false);
  if (!isLoaded) return null;

  return (
    <Sheet onClose={onClose} title={describePeriod(period, localizer)} variant="rows">
      {receipts.length === 0 ? null : (
        <>
          <SwitchRow
            details={[t("export.receiptsHint")]}
            icon="photo"
            onChange={setIncludesReceipts}
            testID="field-includesReceipts"
            title={t("export.includesReceipts")}
            value={includesReceipts}
          />
          <Divider />
        </>
      )}
      {(["xlsx", "csv"] as const).map((format) => (
        <Row
          icon="share"
          key={format}
          onPress={() => {
            onClose();
            onPick({ format, includesReceipts });
          }}
          testID={`option-${format}`}
          title={t(`export.formats.${format}`)}
          details={[
            t("common.labelled", {
              label: t("reports.basis"),
              value: t(`reports.bases.${scope.basis}`),
            }),
          ]}
          variant="action"
        />
      ))}
    </Sheet>
  );
}

export function ExportButton({ scope }: { readonly scope: ReportScope }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { read, runAction } = useDatabase();
  const [isChoosing, setIsChoosing] = useState(false);

  const { start, status } = useLongTask<ExportOptions>(
    async ({ showProgress, showBusy, showResult }, options) => {
      const outcome = await runAction(
        exportPeriod({ ...options, ...showProgress("exporting"), read, scope, localizer }),
      );
      if (!outcome.ok) return outcome;

      const { location, fileType, missingReceiptCount } = outcome.value;
      if (missingReceiptCount > 0)
        showResult(
          <Banner
            message={t("export.missingReceipts", { total: format.count(missingReceiptCount) })}
            tone="warning"
          />,
        );
      showBusy("exporting");
      await shareFile(location, fileType);
      return outcome;
    },
  );

  return (
    <>
      <Button
        icon="share"
        label={t("export.title")}
        onPress={() => setIsChoosing(true)}
        testID="action-export"
      />
      {status}
      {isChoosing ? (
        <ExportSheet onClose={() => setIsChoosing(false)} onPick={start} scope={scope} />
      ) : null}
    </>
  );
}

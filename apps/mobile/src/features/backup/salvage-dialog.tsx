import { describeRecord } from "@panetally/i18n/backup-failure-text";
import type { SalvageReport } from "@panetally/services/backup/salvage/salvage-snapshot";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Dialog } from "@/components/ui/dialog";
import type { Answers } from "@/features/backup/use-question";
import { useLocalizer } from "@/hooks/use-localizer";

const MAX_LISTED_RECORDS = 20;

export function SalvageDialog({
  report,
  ...answers
}: Answers & { readonly report: SalvageReport }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const unlistedCount = report.damaged.length - MAX_LISTED_RECORDS;
  const lines = [
    ...report.unreadable.map(({ entity, count }) => {
      const label =
        count === null
          ? t("backup.salvage.allUnreadable")
          : t("backup.salvage.unreadable", { count });
      return describeRecord({ entity, label }, localizer);
    }),
    ...report.damaged.slice(0, MAX_LISTED_RECORDS).map((damaged) => {
      const record = describeRecord(damaged, localizer);
      return damaged.isOmitted ? t("backup.salvage.omitted", { record }) : record;
    }),
    ...(unlistedCount > 0
      ? [t("backup.salvage.more", { total: format.count(unlistedCount) })]
      : []),
  ];
  return (
    <Dialog
      action={t("backup.salvage.action")}
      message={t("backup.salvage.message")}
      title={t("backup.salvage.title")}
      {...answers}
    >
      <Banner message={lines.join("\n")} testID="error" tone="danger" />
    </Dialog>
  );
}

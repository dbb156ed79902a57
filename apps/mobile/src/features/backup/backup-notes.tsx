import type { BackupResult } from "@panetally/services/backup/make-backup";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";

const MAX_LISTED_JOBS = 10;

/** What the user needs to know about a finished backup. Usually that is nothing. */
export function BackupNotes({
  partCount,
  missingPhotoCount,
  missingPhotoJobs,
}: BackupResult): ReactNode {
  const { t, format } = useLocalizer();
  const unlistedCount = missingPhotoJobs.length - MAX_LISTED_JOBS;
  const jobLines = [
    t("common.labelled", {
      label: t("backup.counted.job"),
      value: format.list(missingPhotoJobs.slice(0, MAX_LISTED_JOBS)),
    }),
    ...(unlistedCount > 0
      ? [t("backup.salvage.more", { total: format.count(unlistedCount) })]
      : []),
  ];
  return (
    <>
      {partCount > 1 ? (
        <Banner
          message={t("backup.madeInParts", { total: format.count(partCount) })}
          testID="backup-parts"
        />
      ) : null}
      {missingPhotoCount > 0 ? (
        <Banner
          detail={jobLines.join("\n")}
          message={t("backup.missingPhotos", { count: missingPhotoCount })}
          testID="missing-photos"
          tone="warning"
        />
      ) : null}
    </>
  );
}

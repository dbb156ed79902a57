import { formatVisitTiming, formatVisitTitle } from "@panetally/i18n/visit-text";
import { createVisitConfirmation } from "@panetally/services/documents/client-messages";
import { writeCalendarFile, type VisitSources } from "@panetally/services/visits/calendar-file";
import { deleteVisit } from "@panetally/services/visits/visits";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { confirm } from "@/components/ui/dialog";
import { MessageSheet } from "@/features/contact/message-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import { shareFile } from "@/lib/share-file";
import { toast } from "@/lib/toast-queue";

import { VisitSheet } from "./visit-sheet";

type VisitMenuProps = VisitSources & {
  /** Offered where the job is not on the screen. */
  readonly canOpenJob?: boolean;
  readonly onClose: () => void;
};

/** What can be done with one visit. It stays mounted while the sheet of its choice is open. */
export function VisitMenu({ canOpenJob = false, onClose, ...sources }: VisitMenuProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = useSettings();
  const write = useWrite();
  const [openSheet, setOpenSheet] = useState<"edit" | "message" | null>(null);
  const { visit, job, client } = sources;

  if (openSheet === "edit") return <VisitSheet job={job} onClose={onClose} visit={visit} />;
  if (openSheet === "message")
    return (
      <MessageSheet
        client={client}
        message={createVisitConfirmation({ ...sources, settings })}
        onClose={onClose}
      />
    );

  const shareCalendarFile = (): void =>
    write.run(writeCalendarFile(sources, localizer), {
      onDone: (location) =>
        void shareFile(location, "calendar").catch(() => toast(t("common.shareFailed"), "danger")),
    });

  const confirmDeletion = (): void =>
    confirm(
      {
        title: t("visits.deleteTitle"),
        message: `${formatVisitTitle(visit, job, localizer)}\n${formatVisitTiming(visit, localizer)}`,
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deleteVisit({ id: visit.id }), { done: t("visits.deleted") }),
    );

  return (
    <ActionSheet
      actions={[
        canOpenJob && {
          icon: "job",
          title: t("visits.openJob"),
          onPress: () => router.navigate(`/jobs/${job.id}`),
          testID: "open-job",
        },
        {
          icon: "edit",
          title: t("visits.edit"),
          onPress: () => setOpenSheet("edit"),
          opensSheet: true,
          testID: "action-edit",
        },
        {
          icon: "message",
          title: t("visits.confirm"),
          onPress: () => setOpenSheet("message"),
          opensSheet: true,
          testID: "action-confirmVisit",
        },
        {
          icon: "calendar",
          title: t("visits.addToCalendar"),
          onPress: shareCalendarFile,
          testID: "action-addToCalendar",
        },
        {
          icon: "delete",
          title: t("common.delete"),
          tone: "danger",
          onPress: confirmDeletion,
          testID: "action-delete",
        },
      ]}
      onClose={onClose}
      title={formatVisitTitle(visit, job, localizer)}
    />
  );
}

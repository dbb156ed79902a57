import type { Action } from "@panetally/services/action";

import { confirm } from "@/components/ui/dialog";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

type RecordDeletion = {
  readonly id: string;
  readonly title: string;
  readonly message: string;
  readonly action: Action;
  /** The toast after the deletion. */
  readonly done: string;
  readonly listRoute: string;
};

/** Returns the function that asks, deletes the record and leaves its screens. */
export function useRecordDeletion({
  id,
  title,
  message,
  action,
  done,
  listRoute,
}: RecordDeletion): () => void {
  const { t } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  return () =>
    confirm({ title, message, action: t("common.delete"), variant: "danger" }, () =>
      write.run(action, { done, onDone: () => leaveDeleted(matchRecordRoutes(id), listRoute) }),
    );
}

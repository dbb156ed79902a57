import type { Job } from "@panetally/contracts/jobs/records";
import { jobSurvey } from "@panetally/persistence/queries/openings";
import { jobOrders } from "@panetally/persistence/queries/orders";
import { jobUsages } from "@panetally/persistence/queries/usages";
import { deleteJob } from "@panetally/services/jobs/delete-job";
import { useState, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Figure } from "@/components/ui/text";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";
import { matchJobRoutes } from "@/lib/obsolete-routes";

export function DeleteJobDialog({
  job,
  onClose,
}: {
  readonly job: Job;
  readonly onClose: () => void;
}): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const { data: usages = [], current } = useQuery(jobUsages, { jobId: job.id });
  const openingCount = useQuery(jobSurvey, { jobId: job.id }).data?.openings.length ?? 0;
  const hasOrders = (useQuery(jobOrders, { jobId: job.id }).data?.length ?? 0) > 0;
  // The materials of a completed job have been fitted.
  const [returnMaterials, setReturnMaterials] = useState(job.status !== "completed");
  if (!current) return null;

  const messages = [
    t("jobs.deleteMessage"),
    openingCount > 0 && t("survey.deletedWithJob", { count: openingCount }),
    hasOrders && t("orders.keptWithoutJob"),
  ];
  const leave = (): void => {
    onClose();
    leaveDeleted(matchJobRoutes(job.id), "/jobs");
  };
  return (
    <Dialog
      action={t("common.delete")}
      message={messages.filter(Boolean).join("\n")}
      onClose={onClose}
      onConfirm={() =>
        write.run(deleteJob({ id: job.id, returnMaterials }), {
          done: t("jobs.deleted"),
          onDone: leave,
        })
      }
      title={t("jobs.deleteTitle", { title: job.title })}
      variant="danger"
    >
      {usages.length === 0 ? null : (
        <Rows>
          <SwitchRow
            onChange={setReturnMaterials}
            testID="field-returnMaterials"
            title={t("jobs.returnMaterials")}
            value={returnMaterials}
          />
          {usages.map(({ id, name, quantity, unit }) => (
            <Row
              end={<Figure tone="neutral">{format.quantityOf(quantity, unit)}</Figure>}
              key={id}
              title={name}
            />
          ))}
        </Rows>
      )}
    </Dialog>
  );
}

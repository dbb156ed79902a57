import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { useState, type ReactNode } from "react";

import { Column } from "@/components/ui/layout";
import { Found } from "@/components/ui/not-found";
import { Notes } from "@/components/ui/notes";
import { RecordActions } from "@/components/ui/record-actions";
import { Screen } from "@/components/ui/screen";
import { JobExpenses } from "@/features/expenses/job-expenses";
import { DeleteJobDialog } from "@/features/jobs/delete-job-dialog";
import { JobDocuments } from "@/features/jobs/job-documents";
import { JobFacts } from "@/features/jobs/job-facts";
import { JobMargin } from "@/features/jobs/job-margin";
import { NextStepButton } from "@/features/jobs/next-step-button";
import { StageStrip } from "@/features/jobs/stage-strip";
import { JobOrders } from "@/features/orders/job-orders";
import { JobPhotos } from "@/features/photos/job-photos";
import { JobOpenings } from "@/features/survey/job-openings";
import { JobMaterials } from "@/features/usage/job-materials";
import { JobVisits } from "@/features/visits/job-visits";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

function JobPage({ detail }: { readonly detail: JobDetail }): ReactNode {
  const { t } = useLocalizer();
  const [deleting, setDeleting] = useState(false);
  const { job, client } = detail;
  return (
    <Screen
      actions={
        <RecordActions
          deleteLabel={t("jobs.delete")}
          editLabel={t("jobs.edit")}
          editRoute={`/jobs/${job.id}/edit`}
          onDelete={() => setDeleting(true)}
        />
      }
      title={t("jobs.one")}
    >
      <JobFacts client={client} job={job} />
      <Column gap={16}>
        <StageStrip standing={detail} />
        <NextStepButton detail={detail} />
      </Column>
      <JobVisits detail={detail} />
      <JobOpenings job={job} quote={detail.quote} />
      <JobDocuments detail={detail} />
      <JobOrders jobId={job.id} />
      <JobMargin detail={detail} />
      <JobMaterials job={job} />
      <JobExpenses jobId={job.id} />
      <JobPhotos jobId={job.id} />
      <Notes text={job.notes} />
      {deleting ? <DeleteJobDialog job={job} onClose={() => setDeleting(false)} /> : null}
    </Screen>
  );
}

export function JobScreen(): ReactNode {
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => <JobPage detail={detail} />}
    </Found>
  );
}

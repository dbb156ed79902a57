import { clientDetail } from "@panetally/persistence/queries/clients";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { JobForm } from "@/features/jobs/job-form";
import { useRead } from "@/hooks/use-read";
import { useRouteId } from "@/hooks/use-route-id";

export function NewJobScreen(): ReactNode {
  const { clientId = "" } = useLocalSearchParams<{ clientId?: string }>();
  const reading = useRead(clientDetail, { id: clientId });
  return <Loaded reading={reading}>{(detail) => <JobForm client={detail?.client} />}</Loaded>;
}

export function EditJobScreen(): ReactNode {
  const reading = useRead(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" reading={reading}>
      {({ job, client, invoices }) => (
        <JobForm client={client} hasInvoices={invoices.length > 0} job={job} />
      )}
    </Found>
  );
}

import { clientDetail } from "@panetally/persistence/queries/clients";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { JobForm } from "@/features/job-form/job-form";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

export function NewJobScreen(): ReactNode {
  const { clientId = "" } = useLocalSearchParams<{ clientId?: string }>();
  const queryResult = useQuery(clientDetail, { id: clientId });
  return (
    <Loaded queryResult={queryResult}>{(detail) => <JobForm client={detail?.client} />}</Loaded>
  );
}

export function EditJobScreen(): ReactNode {
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {({ job, client, invoices }) => (
        <JobForm client={client} hasInvoices={invoices.length > 0} job={job} />
      )}
    </Found>
  );
}

import { clientDetail } from "@panetally/persistence/queries/clients";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { JobForm } from "@/features/job-form/job-form";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

type NewJobParams = {
  readonly clientId?: string;
  /** The job whose quote is copied. */
  readonly copyOf?: string;
  /** `quote` goes on to the quote's editor. */
  readonly next?: string;
};

function BlankJobForm({ clientId = "", next }: NewJobParams): ReactNode {
  const queryResult = useQuery(clientDetail, { id: clientId });
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => (
        <JobForm client={detail?.client} nextPath={next === "quote" ? "/quote/edit" : ""} />
      )}
    </Loaded>
  );
}

function CopiedJobForm({ copyOf = "" }: NewJobParams): ReactNode {
  const queryResult = useQuery(jobDetail, { id: copyOf });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {({ job: { title, type }, client, quote }) => (
        <JobForm client={client} job={{ title, type }} sourceQuoteId={quote?.id} />
      )}
    </Found>
  );
}

export function NewJobScreen(): ReactNode {
  const params = useLocalSearchParams<NewJobParams>();
  return params.copyOf === undefined ? <BlankJobForm {...params} /> : <CopiedJobForm {...params} />;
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

import type { ClientDetail } from "@panetally/persistence/queries/clients";
import { invoiceList } from "@panetally/persistence/queries/invoices";
import { jobList } from "@panetally/persistence/queries/jobs";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import { PagedRows } from "@/components/ui/paged-rows";
import { InvoiceListRow } from "@/features/billing/invoices/invoice-row";
import { JobListRow } from "@/features/jobs/job-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useToday } from "@/hooks/use-today";

const PAGE_SIZE = 10;

type ClientHistoryProps = { readonly detail: ClientDetail; readonly onOpen?: () => void };

export function ClientHistory({
  detail: { client, jobCount, invoiceCount },
  onOpen,
}: ClientHistoryProps): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const jobs = usePagedQuery(jobList, { clientId: client.id, today }, { pageSize: PAGE_SIZE });
  const invoices = usePagedQuery(invoiceList, { clientId: client.id }, { pageSize: PAGE_SIZE });
  return (
    <>
      {jobCount > 0 ? (
        <Section title={t("common.tabs.jobs")}>
          <PagedRows
            queryResult={jobs}
            renderRow={(job) => <JobListRow job={job} onOpen={onOpen} withClient={false} />}
          />
        </Section>
      ) : null}
      {invoiceCount > 0 ? (
        <Section title={t("common.more.invoices")}>
          <PagedRows
            queryResult={invoices}
            renderRow={(invoice) => (
              <InvoiceListRow invoice={invoice} onOpen={onOpen} withClient={false} />
            )}
          />
        </Section>
      ) : null}
    </>
  );
}

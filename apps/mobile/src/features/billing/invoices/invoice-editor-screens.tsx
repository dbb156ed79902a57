import {
  depositPlanOf,
  depositRules,
  invoicePlanOf,
  type InvoicePlan,
} from "@panetally/contracts/billing/invoice-plan";
import { check } from "@panetally/contracts/validation";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { wordedPlan } from "@panetally/services/documents/worded-plan";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { alreadyInvoiced } from "@/features/billing/already-invoiced";
import { InvoiceEditor } from "@/features/billing/invoices/invoice-editor";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";

/** `deposit` is a percent in thousandths. */
type Origin = { readonly jobId?: string; readonly clientId?: string; readonly deposit?: string };

function planFor(detail: JobDetail, deposit: string | undefined): InvoicePlan {
  const { quote, invoices } = detail;
  const asked = quote && check(depositRules(quote, invoices), { percent: Number(deposit) });
  return quote && asked?.ok ? depositPlanOf(quote, asked.value.percent) : invoicePlanOf(detail);
}

function InvoiceForJob({ jobId = "", deposit }: Origin): ReactNode {
  const { t, format, region } = useLocalizer();
  const settings = useSettings();
  const queryResult = useQuery(jobDetail, { id: jobId });
  const costHint = (cost: number): string | undefined =>
    cost > 0 ? t("billing.editor.costHint", { amount: format.money(cost) }) : undefined;
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => {
        const { client, job } = detail;
        const plan = planFor(detail, deposit);
        return (
          <InvoiceEditor
            client={client}
            job={job}
            priceHint={
              plan.kind === "title"
                ? (alreadyInvoiced(detail.invoices, { t, format }) ?? costHint(plan.costHint))
                : undefined
            }
            start={wordedPlan(plan, { client, settings, region })}
          />
        );
      }}
    </Found>
  );
}

function InvoiceForClient({ clientId = "" }: Origin): ReactNode {
  const queryResult = useQuery(clientDetail, { id: clientId });
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => <InvoiceEditor client={detail?.client} />}
    </Loaded>
  );
}

export function NewInvoiceScreen(): ReactNode {
  const origin = useLocalSearchParams<Origin>();
  return origin.jobId === undefined ? (
    <InvoiceForClient {...origin} />
  ) : (
    <InvoiceForJob {...origin} />
  );
}

export function EditInvoiceScreen(): ReactNode {
  const queryResult = useQuery(invoiceDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/invoices" queryResult={queryResult}>
      {({ invoice, client, job }) => <InvoiceEditor client={client} job={job} start={invoice} />}
    </Found>
  );
}

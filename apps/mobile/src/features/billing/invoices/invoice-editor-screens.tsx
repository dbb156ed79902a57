import {
  calculateDepositAmount,
  calculateQuoteRemainder,
  canTakeDeposit,
} from "@panetally/contracts/billing/deposits";
import { createDepositSchema, type DepositRequest } from "@panetally/contracts/billing/inputs";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Client } from "@panetally/contracts/clients/records";
import { isFinalInvoiceDue } from "@panetally/contracts/jobs/billing-state";
import { getJobCost } from "@panetally/contracts/jobs/costs";
import { Percent } from "@panetally/contracts/number-schemas";
import { percentOf } from "@panetally/contracts/numbers";
import { check } from "@panetally/contracts/validation";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { invoiceDetail, type InvoiceDetail } from "@panetally/persistence/queries/documents";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { hasOutdatedDetails } from "@panetally/services/documents/current-details";
import { composeDeposit } from "@panetally/services/documents/deposit-lines";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { describeInvoicedAmount } from "@/features/billing/already-invoiced";
import { DraftLoader } from "@/features/billing/editor/draft-loader";
import { InvoiceEditor } from "@/features/billing/invoices/invoice-editor";
import {
  createInvoiceExtras,
  createPrefill,
  getDefaultKind,
  getInvoiceKind,
  type InvoicePrefill,
} from "@/features/billing/invoices/invoice-values";
import {
  getNewInvoiceRoute,
  type NewInvoiceParams,
} from "@/features/billing/invoices/new-invoice-route";
import { IssuedSymbol } from "@/features/billing/issued-currency";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";

/** Null unless the route asks for a deposit that the job can take. */
function getDepositRequest(detail: JobDetail, params: NewInvoiceParams): DepositRequest | null {
  const { quote, invoices } = detail;
  if (quote === null || !canTakeDeposit(detail)) return null;
  const remainder = calculateQuoteRemainder(quote, invoices);
  const percent = check(Percent, Number(params.deposit));
  const amount = percent.ok
    ? calculateDepositAmount(quote, percent.value, remainder)
    : Number(params.depositAmount);
  const isPercentExact = percent.ok && percentOf(quote.total, percent.value) === amount;
  const request = check(createDepositSchema(remainder), {
    amount,
    percent: isPercentExact ? percent.value : null,
  });
  return request.ok ? request.value : null;
}

type NewInvoiceProps = {
  readonly params: NewInvoiceParams;
  readonly detail: JobDetail | null;
  readonly client: Client | null;
};

function NewInvoiceEditor({ params, detail, client }: NewInvoiceProps): ReactNode {
  const { t, format } = useLocalizer();
  const settings = useSettings();
  const today = useToday();
  const route = getNewInvoiceRoute(params);

  const getPrefill = (): InvoicePrefill => {
    const request = detail && getDepositRequest(detail, params);
    if (!detail?.quote || request === null)
      return createPrefill(detail, getDefaultKind(detail), settings, today);
    return {
      ...composeDeposit({ quote: detail.quote, client: detail.client, settings }, request),
      ...createInvoiceExtras(detail, "deposit", settings, today),
      kind: "deposit",
      note: detail.quote.note,
    };
  };
  const getPriceHint = (): string | undefined => {
    if (detail === null || (isActiveQuote(detail.quote) && isFinalInvoiceDue(detail)))
      return undefined;
    const cost = getJobCost(detail.job);
    return (
      describeInvoicedAmount(detail.invoices, { t, format }) ??
      (cost > 0 ? t("billing.editor.costHint", { amount: format.money(cost) }) : undefined)
    );
  };

  return (
    <DraftLoader id={route}>
      {(draftJson) => (
        <InvoiceEditor
          client={client}
          draftJson={draftJson}
          initialJob={detail}
          prefill={getPrefill()}
          priceHint={getPriceHint()}
          route={route}
          stored={null}
        />
      )}
    </DraftLoader>
  );
}

function InvoiceForJob({ params }: Pick<NewInvoiceProps, "params">): ReactNode {
  const queryResult = useQuery(jobDetail, { id: params.jobId ?? "" });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => <NewInvoiceEditor client={detail.client} detail={detail} params={params} />}
    </Found>
  );
}

function InvoiceForClient({ params }: Pick<NewInvoiceProps, "params">): ReactNode {
  const queryResult = useQuery(clientDetail, { id: params.clientId ?? "" });
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => (
        <NewInvoiceEditor client={detail?.client ?? null} detail={null} params={params} />
      )}
    </Loaded>
  );
}

export function NewInvoiceScreen(): ReactNode {
  const params = useLocalSearchParams<NewInvoiceParams>();
  return params.jobId === undefined ? (
    <InvoiceForClient params={params} />
  ) : (
    <InvoiceForJob params={params} />
  );
}

function StoredInvoiceEditor({ invoice, client, job, letterhead }: InvoiceDetail): ReactNode {
  const settings = useSettings();
  const isOutdated = hasOutdatedDetails({ invoice, client, job, letterhead, settings });
  const queryResult = useQuery(jobDetail, { id: invoice.jobId ?? "" });
  const route = `/more/invoices/${invoice.id}/edit`;
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => (
        <DraftLoader id={route}>
          {(draftJson) => (
            <InvoiceEditor
              client={client}
              draftJson={draftJson}
              initialJob={detail}
              hasOutdatedDetails={isOutdated}
              prefill={{ ...invoice, kind: getInvoiceKind(invoice) }}
              route={route}
              stored={invoice}
            />
          )}
        </DraftLoader>
      )}
    </Loaded>
  );
}

export function EditInvoiceScreen(): ReactNode {
  const queryResult = useQuery(invoiceDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/invoices" queryResult={queryResult}>
      {(detail) => (
        <IssuedSymbol letterhead={detail.letterhead}>
          <StoredInvoiceEditor {...detail} />
        </IssuedSymbol>
      )}
    </Found>
  );
}

import { QuoteInput } from "@panetally/contracts/billing/inputs";
import { offeredQuoteDates, validUntilFor } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { quoteDetail, type QuoteDetail } from "@panetally/persistence/queries/documents";
import { saveQuote } from "@panetally/services/billing/quotes";
import { hasOutdatedDetails } from "@panetally/services/documents/current-details";
import type { ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { dotted } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { DocumentEditor } from "@/features/billing/editor/document-editor";
import {
  createBlankPricing,
  createDocumentInput,
  createDocumentValues,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import { DraftLoader } from "@/features/billing/editor/draft-loader";
import { createBlankExtras } from "@/features/billing/editor/extras-values";
import { useDocumentForm } from "@/features/billing/editor/use-document-form";
import { IssuedSymbol } from "@/features/billing/issued-currency";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

type QuoteValues = DocumentValues & { readonly validUntil: Day | null };

type QuoteEditorProps = {
  readonly detail: QuoteDetail;
  readonly route: string;
  readonly draftJson: string | null;
};

function QuoteEditor({
  detail: { job, client, quote, letterhead },
  route,
  draftJson,
}: QuoteEditorProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const settings = useSettings();
  const { issueDate, validUntil } = offeredQuoteDates(quote, useToday());
  const showSaved = useShowSaved(quote !== null);
  // A date that was chosen for one revision does not bind the next.
  const isIssueDateFixed =
    quote?.status === "draft" && quote.issueDate === issueDate && quote.isIssueDateFixed;
  const form = useDocumentForm<QuoteValues, QuoteInput, Quote>({
    initial: {
      ...createDocumentValues(
        {
          ...createBlankPricing(settings),
          ...createBlankExtras(settings),
          note: null,
          ...quote,
          issueDate,
          isIssueDateFixed,
        },
        numbers,
      ),
      validUntil,
    },
    schema: QuoteInput,
    toInput: (values, readNumber) => ({
      ...createDocumentInput(values, readNumber),
      jobId: job.id,
      validUntil: values.validUntil,
    }),
    save: saveQuote,
    onSaved: () => showSaved(`/jobs/${job.id}/quote`),
    draftKey: { id: route, kind: "quote", ownerId: job.id },
    draftJson,
  });
  return (
    <DocumentEditor
      allowsOptions
      form={form}
      hasOutdatedDetails={
        quote !== null && hasOutdatedDetails({ quote, client, job, letterhead, settings })
      }
      jobId={job.id}
      lastDay={{
        field: form.at("validUntil"),
        label: t("document.validUntil"),
        after: validUntilFor,
      }}
      title={t(quote ? "jobs.steps.reviseQuote" : "billing.quotes.add")}
    >
      <Text tone="neutral">{dotted(job.title, client.name)}</Text>
    </DocumentEditor>
  );
}

export function QuoteEditorScreen(): ReactNode {
  const id = useRouteId();
  const queryResult = useQuery(quoteDetail, { id });
  const route = `/jobs/${id}/quote/edit`;
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => (
        <DraftLoader id={route}>
          {(draftJson) => (
            <IssuedSymbol letterhead={detail.letterhead}>
              <QuoteEditor detail={detail} draftJson={draftJson} route={route} />
            </IssuedSymbol>
          )}
        </DraftLoader>
      )}
    </Found>
  );
}

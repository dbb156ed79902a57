import { QuoteInput } from "@panetally/contracts/billing/inputs";
import { offeredQuoteDates, validUntilFor } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { listQuotedOpeningIds } from "@panetally/contracts/openings/quote-choices";
import { hasQuotedOpenings, isQuoteOutdated } from "@panetally/contracts/openings/quote-lines";
import {
  surveyedQuoteDetail,
  type SurveyedQuoteDetail,
} from "@panetally/persistence/queries/openings";
import { saveQuote } from "@panetally/services/billing/quotes";
import { hasOutdatedDetails } from "@panetally/services/documents/current-details";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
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
import { ExpectedProfit } from "@/features/billing/quotes/expected-profit";
import { OutdatedQuoteBanner } from "@/features/billing/quotes/outdated-quote-banner";
import { useSurveyLines } from "@/features/billing/quotes/use-survey-lines";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

type QuoteValues = DocumentValues & { readonly validUntil: Day | null };

type QuoteEditorProps = {
  readonly detail: SurveyedQuoteDetail;
  readonly route: string;
  readonly draftJson: string | null;
};

function QuoteEditor({
  detail: { job, client, quote, letterhead, survey },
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
  const { source } = useLocalSearchParams<{ source?: string }>();
  const quoteOpenings = useSurveyLines(job, survey);
  const storedValues = {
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
  };
  const storedLines = quote?.lines ?? [];
  const isPrefilled = quote === null || source === "survey";
  const [isUpdated, setIsUpdated] = useState(isPrefilled);
  /** An opening that the editor never had on a line is new, and not removed. */
  const listRemovedOpeningIds = ({ lines }: QuoteValues): ReadonlyArray<string> => {
    const keptIds = new Set(listQuotedOpeningIds(lines));
    const offeredIds = isUpdated
      ? survey.openings.map(({ id }) => id)
      : listQuotedOpeningIds(storedLines);
    return offeredIds.filter((id) => !keptIds.has(id));
  };
  const form = useDocumentForm<QuoteValues, QuoteInput, Quote>({
    initial: quote === null ? quoteOpenings(storedValues) : storedValues,
    prefill: isPrefilled ? quoteOpenings : undefined,
    schema: QuoteInput,
    toInput: (values, readNumber) => ({
      ...createDocumentInput(values, readNumber),
      jobId: job.id,
      validUntil: values.validUntil,
      removedOpeningIds: listRemovedOpeningIds(values),
    }),
    save: saveQuote,
    onSaved: () => showSaved(`/jobs/${job.id}/quote`),
    draftKey: { id: route, kind: "quote", ownerId: job.id },
    draftJson,
  });
  const isOutdated = !isUpdated && isQuoteOutdated(storedLines, survey);
  const isAppended =
    isPrefilled &&
    storedLines.length > 0 &&
    !hasQuotedOpenings(storedLines) &&
    survey.openings.length > 0;
  const updateLines = (): void => {
    form.set(quoteOpenings(form.get()));
    setIsUpdated(true);
  };
  return (
    <DocumentEditor
      afterTotals={
        survey.openings.length > 0 ? <ExpectedProfit form={form} jobId={job.id} /> : null
      }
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
      {isAppended ? (
        <Banner message={t("survey.appended")} testID="openings-appended" tone="info" />
      ) : null}
      {isOutdated ? <OutdatedQuoteBanner onUpdate={updateLines} /> : null}
    </DocumentEditor>
  );
}

export function QuoteEditorScreen(): ReactNode {
  const id = useRouteId();
  const queryResult = useQuery(surveyedQuoteDetail, { id });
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

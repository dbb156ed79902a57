import { QuoteInput } from "@panetally/contracts/billing/inputs";
import { offeredQuoteDates, validUntilFor } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { saveQuote } from "@panetally/services/billing/quotes";
import type { ReactNode } from "react";

import { useForm } from "@/components/form/use-form";
import { Found } from "@/components/ui/not-found";
import { dotted } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { DocumentEditor } from "@/features/billing/editor/document-editor";
import {
  documentInput,
  documentValues,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

type QuoteValues = DocumentValues & { readonly validUntil: Day | null };

function QuoteEditor({ job, client, quote }: JobDetail): ReactNode {
  const { t, numbers } = useLocalizer();
  const { defaultTaxPercent } = useSettings();
  const { issueDate, validUntil } = offeredQuoteDates(quote, useToday());
  const showSaved = useShowSaved(quote !== null);
  const form = useForm<QuoteValues, QuoteInput, Quote>({
    initial: {
      ...documentValues({ taxPercent: defaultTaxPercent, ...quote, issueDate }, numbers),
      validUntil,
    },
    schema: QuoteInput,
    toInput: (values, number) => ({
      ...documentInput(values, number),
      jobId: job.id,
      validUntil: values.validUntil,
    }),
    save: saveQuote,
    onSaved: () => showSaved(`/jobs/${job.id}/quote`),
  });
  return (
    <DocumentEditor
      form={form}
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
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => <QuoteEditor {...detail} />}
    </Found>
  );
}

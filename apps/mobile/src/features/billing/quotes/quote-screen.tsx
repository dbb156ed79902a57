import { takesDeposit } from "@panetally/contracts/billing/invoice-plan";
import type { Quote } from "@panetally/contracts/billing/records";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { deleteQuote, setQuoteStatus } from "@panetally/services/billing/quotes";
import { quoteView } from "@panetally/services/documents/view";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Shares } from "@/components/ui/layout";
import { Found, NotFound } from "@/components/ui/not-found";
import { DocumentScreen } from "@/features/billing/document-screen";
import { DepositSheet } from "@/features/billing/quotes/deposit-sheet";
import { useQuoteAnswers } from "@/features/billing/quotes/quote-answer";
import { QuoteBadge } from "@/features/billing/quotes/quote-badge";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import { matchQuoteRoutes } from "@/lib/obsolete-routes";

function QuotePage({
  quote,
  detail: { job, client, invoices },
}: {
  readonly quote: Quote;
  readonly detail: JobDetail;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = useSettings();
  const write = useWrite();
  const { accept, decline } = useQuoteAnswers({ quote, job });
  const [asking, setAsking] = useState(false);
  const { id, status } = quote;

  const share = (
    <SharePdfButton
      label={t(status === "draft" ? "jobs.steps.sendQuote" : "billing.sharePdf")}
      subject={{ quote, client, job }}
      testID="action-sharePdf"
      variant={status === "sent" ? "outline" : "filled"}
    />
  );
  return (
    <DocumentScreen
      changes={{
        editLabel: t("jobs.steps.reviseQuote"),
        editRoute: `/jobs/${job.id}/quote/edit`,
        deleteLabel: t("billing.quotes.delete"),
        deletion: deleteQuote({ id }),
        showsDocument: matchQuoteRoutes(job.id),
        afterDeletion: `/jobs/${job.id}`,
      }}
      client={client}
      job={job}
      status={<QuoteBadge quote={quote} />}
      view={quoteView({ quote, client, job, settings }, localizer)}
    >
      {status === "sent" ? <Button variant="filled" {...accept} /> : share}
      <Shares gap={8} least={160}>
        {status === "sent" ? share : null}
        {status === "draft" ? (
          <Button
            label={t("billing.markSent")}
            onPress={() =>
              write.run(setQuoteStatus({ id, status: "sent" }), { done: t("billing.markedSent") })
            }
            testID="action-markSent"
          />
        ) : null}
        {status === "draft" || status === "declined" ? <Button {...accept} /> : null}
        {status === "declined" ? null : <Button {...decline} />}
        {takesDeposit({ job, quote, invoices }) ? (
          <Button
            label={t("billing.deposit.ask")}
            onPress={() => setAsking(true)}
            testID="action-askDeposit"
          />
        ) : null}
      </Shares>
      {asking ? (
        <DepositSheet invoices={invoices} onClose={() => setAsking(false)} quote={quote} />
      ) : null}
    </DocumentScreen>
  );
}

export function QuoteScreen(): ReactNode {
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) =>
        detail.quote ? (
          <QuotePage detail={detail} quote={detail.quote} />
        ) : (
          <NotFound backTo="/jobs" />
        )
      }
    </Found>
  );
}

import { canTakeDeposit } from "@panetally/contracts/billing/deposits";
import type { Quote } from "@panetally/contracts/billing/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { isQuoteOutdated } from "@panetally/contracts/openings/quote-lines";
import {
  surveyedQuoteDetail,
  type SurveyedQuoteDetail,
} from "@panetally/persistence/queries/openings";
import { deleteQuote, keepQuoteDate, setQuoteStatus } from "@panetally/services/billing/quotes";
import { createQuoteReminder } from "@panetally/services/documents/client-messages";
import { createQuoteView } from "@panetally/services/documents/view";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Shares } from "@/components/ui/layout";
import { Found, NotFound } from "@/components/ui/not-found";
import { Row } from "@/components/ui/row";
import { DocumentScreen } from "@/features/billing/document-screen";
import { IssuedSymbol, useIssuedCurrency } from "@/features/billing/issued-currency";
import { DepositSheet } from "@/features/billing/quotes/deposit-sheet";
import { EarlierRevisions } from "@/features/billing/quotes/earlier-revisions";
import { AnswerSheet, useQuoteAnswers } from "@/features/billing/quotes/quote-answer";
import { QuoteBadge } from "@/features/billing/quotes/quote-badge";
import { SharePdfButton } from "@/features/billing/share-pdf-button";
import { StaleDateBanner } from "@/features/billing/stale-date-banner";
import { OrderGlassButton } from "@/features/orders/order-glass-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useShareText } from "@/hooks/use-share-text";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";
import { matchQuoteRoutes } from "@/lib/obsolete-routes";

import { listChosenLineIds } from "./option-switches";
import { OutdatedQuoteBanner } from "./outdated-quote-banner";
import { QuoteSigning } from "./quote-signing";
import { getQuoteOpeningsRoute } from "./survey-route";

type QuotePageProps = { readonly quote: Quote; readonly detail: SurveyedQuoteDetail };

function QuotePage({ quote, detail }: QuotePageProps): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const { sources, localizer } = useIssuedCurrency({ ...detail, quote });
  const today = useToday();
  const write = useWrite();
  const shareText = useShareText();
  const { job, client, invoices, survey } = detail;
  const { id, status } = quote;
  const isJobOpen = OPEN_STATUSES.includes(job.status);

  const answers = useQuoteAnswers({ quote, job });
  const [openSheet, setOpenSheet] = useState<"deposit" | "answer" | "signing" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const hasOptions = quote.lines.some(({ option }) => option !== null);
  const accept = hasOptions
    ? { ...answers.accept, onPress: () => setOpenSheet("answer") }
    : answers.accept;
  const sign = {
    label: t("signing.quoteAction"),
    onPress: () => setOpenSheet("signing"),
    testID: "action-signQuote",
  };
  const askDeposit = canTakeDeposit(detail) && {
    label: t("billing.deposit.ask"),
    onPress: () => setOpenSheet("deposit"),
    testID: "action-askDeposit",
  };
  const shareButton = (
    <SharePdfButton
      label={t(status === "draft" ? "jobs.steps.sendQuote" : "billing.sharePdf")}
      document={quote}
      testID="action-sharePdf"
      variant={status === "sent" ? "outline" : "filled"}
    />
  );
  const orderButton =
    isJobOpen && survey.openings.length > 0 ? <OrderGlassButton jobId={job.id} /> : null;
  const renderActionRow = ({ label, onPress, testID }: ButtonProps, icon: IconName): ReactNode => (
    <Row icon={icon} onPress={onPress} testID={testID} title={label} variant="action" />
  );

  return (
    <DocumentScreen
      client={client}
      document={quote}
      deletion={{
        label: t("billing.quotes.delete"),
        action: deleteQuote({ id }),
        showsDocument: matchQuoteRoutes(job.id),
        nextRoute: `/jobs/${job.id}`,
      }}
      edit={{ label: t("jobs.steps.reviseQuote"), route: `/jobs/${job.id}/quote/edit` }}
      footer={
        <>
          {status === "draft" || status === "sent" ? orderButton : null}
          {status === "declined" ? null : (
            <Rows>
              {status !== "accepted" && askDeposit ? renderActionRow(askDeposit, "percent") : null}
              {renderActionRow(answers.decline, "close")}
            </Rows>
          )}
          {quote.revision > 1 ? <EarlierRevisions quote={quote} /> : null}
        </>
      }
      job={job}
      moreActions={[
        (status === "declined" || (status === "accepted" && quote.signature === null)) && {
          icon: "signature",
          title: sign.label,
          onPress: sign.onPress,
          testID: sign.testID,
        },
        hasOptions &&
          status === "accepted" && {
            icon: "tag",
            title: t("billing.quotes.changeOptions"),
            onPress: () => setOpenSheet("answer"),
            testID: "action-changeOptions",
          },
        {
          icon: "copy",
          title: t("billing.quotes.copy"),
          onPress: () => router.navigate(`/jobs/new?copyOf=${job.id}`),
          testID: "action-copyQuote",
        },
      ]}
      status={<QuoteBadge quote={quote} />}
      view={createQuoteView(sources, localizer)}
    >
      {isJobOpen && isQuoteOutdated(quote.lines, survey) ? (
        <OutdatedQuoteBanner onUpdate={() => router.navigate(getQuoteOpeningsRoute(job.id))} />
      ) : null}
      <StaleDateBanner document={quote} keepDate={keepQuoteDate({ id })} />
      {status === "sent" ? <Button variant="filled" {...accept} /> : shareButton}
      <Shares gap={8} least={160}>
        {status === "sent" ? shareButton : null}
        {status === "sent" ? (
          <Button
            label={t("billing.invoices.remind")}
            onPress={() => shareText(createQuoteReminder({ ...detail, quote, settings }, today))}
            testID="action-remind"
          />
        ) : null}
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
        {status === "accepted" && askDeposit ? <Button {...askDeposit} /> : null}
      </Shares>
      {status === "draft" || status === "sent" ? (
        <Rows>{renderActionRow(sign, "signature")}</Rows>
      ) : null}
      {status === "accepted" ? orderButton : null}
      {openSheet === "deposit" ? (
        <DepositSheet invoices={invoices} onClose={closeSheet} quote={quote} />
      ) : null}
      {openSheet === "answer" ? <AnswerSheet job={job} onClose={closeSheet} quote={quote} /> : null}
      {openSheet === "signing" ? (
        <QuoteSigning
          initialLineIds={listChosenLineIds(quote)}
          onClose={closeSheet}
          onSigned={() => {
            closeSheet();
            answers.onSigned();
          }}
          quote={quote}
        />
      ) : null}
    </DocumentScreen>
  );
}

export function QuoteScreen(): ReactNode {
  const queryResult = useQuery(surveyedQuoteDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) =>
        detail.quote ? (
          <IssuedSymbol letterhead={detail.letterhead}>
            <QuotePage detail={detail} quote={detail.quote} />
          </IssuedSymbol>
        ) : (
          <NotFound backTo="/jobs" />
        )
      }
    </Found>
  );
}

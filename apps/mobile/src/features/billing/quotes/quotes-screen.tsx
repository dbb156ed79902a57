import { QUOTE_STATUSES, type QuoteStatus } from "@panetally/contracts/billing/records";
import {
  quoteList,
  unansweredQuotesTotal,
  type QuoteRow,
} from "@panetally/persistence/queries/quotes";
import { formatQuoteNumber } from "@panetally/services/documents/view";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { FilterChip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { dotted, Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Amount } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { QuoteBadge } from "@/features/billing/quotes/quote-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useLocalStore } from "@/hooks/use-store";

function QuoteListRow({ quote }: { readonly quote: QuoteRow }): ReactNode {
  const localizer = useLocalizer();
  return (
    <Row
      details={[dotted(quote.jobTitle, quote.clientName), localizer.format.day(quote.issueDate)]}
      end={
        <>
          <Amount value={quote.total} variant="strong" />
          <QuoteBadge quote={quote} />
        </>
      }
      mark={null}
      onPress={() => router.navigate(`/jobs/${quote.jobId}/quote`)}
      testID="row"
      title={formatQuoteNumber(quote, localizer)}
      variant="record"
    />
  );
}

export function QuotesScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const [status, setStatus] = useState<QuoteStatus | null>(null);
  const searchStore = useLocalStore("");
  const total = useQuery(unansweredQuotesTotal, null).data;
  const queryResult = usePagedQuery(quoteList, { status }, { searchStore });
  const showOnly = (newStatus: QuoteStatus | null): void => {
    searchStore.set("");
    setStatus(newStatus);
  };
  return (
    <ListScreen
      add={{
        label: t("billing.quotes.add"),
        onPress: () => router.navigate("/jobs/new?next=quote"),
      }}
      empty={{
        icon: "quote",
        title: t("billing.quotes.empty"),
        message: t("billing.quotes.emptyHint"),
      }}
      header={
        <>
          {total === undefined ? null : (
            <Tiles
              tiles={[
                {
                  name: "unanswered",
                  label: t("billing.quotes.unanswered"),
                  value: format.money(total),
                  onPress: () => showOnly("sent"),
                },
              ]}
            />
          )}
          <SearchField label={t("billing.quotes.search")} store={searchStore} />
          <Inline>
            <FilterChip
              choices={QUOTE_STATUSES.map((value) => ({
                value,
                label: t(`billing.quotes.statuses.${value}`),
              }))}
              label={t("jobs.status")}
              onChange={setStatus}
              testID="filter-status"
              value={status}
            />
          </Inline>
        </>
      }
      onShowAll={
        queryResult.loadedSearch === "" && status === null ? undefined : () => showOnly(null)
      }
      queryResult={queryResult}
      renderRow={(quote) => <QuoteListRow quote={quote} />}
      title={t("common.more.quotes")}
    />
  );
}

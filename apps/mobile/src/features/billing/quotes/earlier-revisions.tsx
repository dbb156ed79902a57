import { calculateTotals } from "@panetally/contracts/billing/totals";
import { earlierRevisions } from "@panetally/persistence/queries/quotes";
import { renderQuote } from "@panetally/services/documents/printable";
import type { QuoteSources } from "@panetally/services/documents/sources";
import { formatQuoteNumber } from "@panetally/services/documents/view";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { dotted, Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useSharePdf } from "@/features/billing/use-share-pdf";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

/** Each row shares the PDF of a revision as it stood. */
export function EarlierRevisions({
  quote,
  client,
  job,
}: Omit<QuoteSources, "settings">): ReactNode {
  const localizer = useLocalizer();
  const { t, format, region } = localizer;
  const { data: revisions = [] } = useQuery(earlierRevisions, { quoteId: quote.id });
  const { share, businessSheet } = useSharePdf();
  if (revisions.length === 0) return null;
  return (
    <Section title={t("billing.quotes.earlierRevisions")}>
      <Rows>
        {revisions.map(({ id, content }) => {
          const revision = { ...quote, ...content };
          return (
            <Row
              details={[
                dotted(
                  format.day(revision.issueDate),
                  t(`billing.quotes.statuses.${revision.status}`),
                ),
              ]}
              end={<Amount value={calculateTotals(revision).total} />}
              key={id}
              mark={<Icon name="share" size={16} tone="neutral" />}
              onPress={() =>
                share({
                  render: (settings) =>
                    renderQuote({ quote: revision, client, job, settings, region }),
                })
              }
              testID="revision"
              title={formatQuoteNumber(revision, localizer)}
            />
          );
        })}
      </Rows>
      {businessSheet}
    </Section>
  );
}

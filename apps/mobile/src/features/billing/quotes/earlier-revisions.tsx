import type { Quote } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { earlierRevisions } from "@panetally/persistence/queries/quotes";
import { loadQuotePage } from "@panetally/services/documents/load-printable";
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
export function EarlierRevisions({ quote }: { readonly quote: Quote }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { data: revisions = [] } = useQuery(earlierRevisions, { quoteId: quote.id });
  const { share, overlays } = useSharePdf();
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
                revision.signature &&
                  t("document.signedBy", {
                    name: revision.signature.name,
                    date: format.day(revision.signature.day),
                  }),
              ]}
              end={<Amount value={calculateTotals(revision).total} />}
              key={id}
              mark={<Icon name="share" size={16} tone="neutral" />}
              onPress={() => share({ loadPage: () => loadQuotePage(quote.id, id) })}
              testID="revision"
              title={formatQuoteNumber(revision, localizer)}
            />
          );
        })}
      </Rows>
      {overlays}
    </Section>
  );
}

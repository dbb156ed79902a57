import { redateQuote } from "@panetally/contracts/billing/issue-date";
import { chooseOptions } from "@panetally/contracts/billing/quote-pricing";
import type { Quote } from "@panetally/contracts/billing/records";
import type { LineId } from "@panetally/contracts/ids";
import { quoteDetail, type QuoteDetail } from "@panetally/persistence/queries/documents";
import { signQuote } from "@panetally/services/billing/quotes";
import { createPageLocalizer } from "@panetally/services/documents/printable";
import { createQuoteView } from "@panetally/services/documents/view";
import { useState, type ReactNode } from "react";

import { DocumentPage } from "@/features/billing/document-page";
import { useIssuedCurrency } from "@/features/billing/issued-currency";
import { SigningOverlay } from "@/features/billing/signing/signing-overlay";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

import { OptionSwitches } from "./option-switches";

type QuoteSigningProps = {
  readonly quote: Quote;
  /** The options that are ticked to start with. */
  readonly initialLineIds: ReadonlyArray<LineId>;
  readonly onSigned: () => void;
  readonly onClose: () => void;
};

function LoadedQuoteSigning({
  detail,
  quote: stored,
  initialLineIds,
  onSigned,
  onClose,
}: QuoteSigningProps & { readonly detail: QuoteDetail }): ReactNode {
  const [chosenLineIds, setChosenLineIds] = useState(initialLineIds);
  const { sources } = useIssuedCurrency({ ...detail, quote: redateQuote(stored, useToday()) });
  const { quote } = sources;
  const localizer = createPageLocalizer(sources);
  const { t } = localizer;
  const view = createQuoteView(
    { ...sources, quote: { ...quote, lines: chooseOptions(quote.lines, chosenLineIds) } },
    localizer,
  );
  return (
    <SigningOverlay
      client={detail.client}
      localizer={localizer}
      onClose={onClose}
      onSaved={onSigned}
      save={(signature) => signQuote({ id: quote.id, chosenLineIds, signature })}
      saveLabel={t("signing.accept")}
      statement={t("signing.quoteStatement", { number: view.number, amount: view.total.value })}
      title={view.name}
    >
      <OptionSwitches
        chosenLineIds={chosenLineIds}
        onChange={setChosenLineIds}
        quote={quote}
        title={t("signing.options")}
      />
      <DocumentPage view={view} />
    </SigningOverlay>
  );
}

/** The client reads the quote, ticks its options and signs, which accepts it. */
export function QuoteSigning(props: QuoteSigningProps): ReactNode {
  const detail = useQuery(quoteDetail, { id: props.quote.jobId }).data;
  return detail ? <LoadedQuoteSigning detail={detail} {...props} /> : null;
}

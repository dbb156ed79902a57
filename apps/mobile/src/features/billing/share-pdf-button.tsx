import { redateInvoice, redateQuote } from "@panetally/contracts/billing/issue-date";
import type { Settings } from "@panetally/contracts/settings/records";
import {
  checkInvoiceSendable,
  markInvoiceSent,
} from "@panetally/services/billing/invoice-transitions";
import { checkQuoteSendable, setQuoteStatus } from "@panetally/services/billing/quotes";
import {
  renderInvoice,
  renderQuote,
  type Printable,
} from "@panetally/services/documents/printable";
import type { InvoiceSources, QuoteSources } from "@panetally/services/documents/sources";
import { formatQuoteNumber } from "@panetally/services/documents/view";
import type { ReactNode } from "react";

import { Button, type ButtonLook } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { useSharePdf } from "@/features/billing/use-share-pdf";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";

type SharePdfButtonProps = ButtonLook & {
  readonly subject: Omit<QuoteSources, "settings"> | Omit<InvoiceSources, "settings">;
};

export function SharePdfButton({ subject, ...look }: SharePdfButtonProps): ReactNode {
  const localizer = useLocalizer();
  const { t, region } = localizer;
  const today = useToday();
  const write = useWrite();
  const { share, isPending, businessSheet } = useSharePdf();
  const isQuote = "quote" in subject;

  const render = (settings: Settings): Printable =>
    isQuote
      ? renderQuote({ ...subject, quote: redateQuote(subject.quote, today), settings, region })
      : renderInvoice({
          ...subject,
          invoice: redateInvoice(subject.invoice, today),
          settings,
          region,
        });

  // A share sheet does not report whether anything was sent.
  const offerMarkSent = (): void =>
    confirm(
      {
        title: t("billing.sentTitle", {
          number: isQuote ? formatQuoteNumber(subject.quote, localizer) : subject.invoice.number,
        }),
        message: t("billing.sentHint"),
        action: t("billing.markSent"),
        dismiss: t("common.notNow"),
      },
      () =>
        write.run<unknown>(
          isQuote
            ? setQuoteStatus({ id: subject.quote.id, status: "sent" })
            : markInvoiceSent({ id: subject.invoice.id }),
          { done: t("billing.markedSent") },
        ),
    );

  const startSharing = (): void => {
    const { status } = isQuote ? subject.quote : subject.invoice;
    if (status !== "draft") return share({ render });
    write.run(isQuote ? checkQuoteSendable(subject.quote) : checkInvoiceSendable(subject.invoice), {
      onDone: () => share({ render, onShared: offerMarkSent }),
    });
  };

  return (
    <>
      <Button onPress={startSharing} pending={isPending} {...look} />
      {businessSheet}
    </>
  );
}

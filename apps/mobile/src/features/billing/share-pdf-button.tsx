import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Action } from "@panetally/services/action";
import {
  checkInvoiceSendable,
  markInvoiceSent,
} from "@panetally/services/billing/invoice-transitions";
import { checkQuoteSendable, setQuoteStatus } from "@panetally/services/billing/quotes";
import { loadInvoicePage, loadQuotePage } from "@panetally/services/documents/load-printable";
import { formatQuoteNumber } from "@panetally/services/documents/view";
import type { ReactNode } from "react";

import { Button, type ButtonLook } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { Spinner } from "@/components/ui/spinner";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

import { useSharePdf, type ShareRequest } from "./use-share-pdf";

type DocumentProps = { readonly document: Quote | Invoice };

function useShareRequest(document: Quote | Invoice): ShareRequest {
  const localizer = useLocalizer();
  const { t } = localizer;
  const write = useWrite();
  const isQuote = "validUntil" in document;
  const loadPage = () => (isQuote ? loadQuotePage(document.id) : loadInvoicePage(document.id));
  if (document.status !== "draft") return { loadPage };

  const markSent = (): Action<unknown> =>
    isQuote
      ? setQuoteStatus({ id: document.id, status: "sent" })
      : markInvoiceSent({ id: document.id });
  return {
    loadPage,
    precondition: isQuote ? checkQuoteSendable(document) : checkInvoiceSendable(document),
    // A share sheet does not report whether anything was sent.
    onShared: () =>
      confirm(
        {
          title: t("billing.sentTitle", {
            number: isQuote ? formatQuoteNumber(document, localizer) : document.number,
          }),
          message: t("billing.sentHint"),
          action: t("billing.markSent"),
          dismiss: t("common.notNow"),
        },
        () => write.run(markSent(), { done: t("billing.markedSent") }),
      ),
  };
}

export function SharePdfButton({ document, ...look }: DocumentProps & ButtonLook): ReactNode {
  const request = useShareRequest(document);
  const { share, isPending, overlays } = useSharePdf();
  return (
    <>
      <Button onPress={() => share(request)} pending={isPending} {...look} />
      {overlays}
    </>
  );
}

export function PreviewRow({ document }: DocumentProps): ReactNode {
  const { t } = useLocalizer();
  const request = useShareRequest(document);
  const { preview, isPending, overlays } = useSharePdf();
  return (
    <>
      <Rows>
        <Row
          icon="preview"
          mark={isPending ? <Spinner /> : undefined}
          onPress={() => preview(request)}
          testID="action-preview"
          title={t("billing.previewAction")}
        />
      </Rows>
      {overlays}
    </>
  );
}

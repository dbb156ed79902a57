import type { Settings } from "@panetally/contracts/settings/records";
import { markInvoiceSent } from "@panetally/services/billing/invoice-transitions";
import { setQuoteStatus } from "@panetally/services/billing/quotes";
import { printableInvoice, printableQuote } from "@panetally/services/documents/printable";
import type { InvoiceSources, QuoteSources } from "@panetally/services/documents/sources";
import { useState, type ReactNode } from "react";

import { Button, type ButtonLook } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { BusinessSheet } from "@/features/billing/business-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import { isCausedByFullDisk } from "@/lib/device";
import { sharePdf } from "@/lib/print";
import { toast } from "@/lib/toast-queue";

type SharePdfButtonProps = ButtonLook & {
  readonly subject: Omit<QuoteSources, "settings"> | Omit<InvoiceSources, "settings">;
};

export function SharePdfButton({ subject, ...look }: SharePdfButtonProps): ReactNode {
  const { t, region } = useLocalizer();
  const current = useSettings();
  const write = useWrite();
  const [phase, setPhase] = useState<"resting" | "naming" | "sharing">("resting");
  const isQuote = "quote" in subject;
  const { number, status } = isQuote ? subject.quote : subject.invoice;

  // A share sheet does not report whether anything was sent.
  const offerMarkSent = (): void =>
    confirm(
      {
        title: t("billing.sentTitle", { number }),
        message: t("billing.sentHint"),
        action: t("billing.markSent"),
        dismiss: t("common.notNow"),
      },
      () =>
        write.run<unknown>(
          isQuote
            ? setQuoteStatus({ id: subject.quote.id, status: "sent" })
            : markInvoiceSent({ id: subject.invoice.id }),
          {
            done: t("billing.markedSent"),
          },
        ),
    );

  const share = (settings: Settings): void => {
    setPhase("sharing");
    void sharePdf(
      isQuote
        ? printableQuote({ ...subject, settings, region })
        : printableInvoice({ ...subject, settings, region }),
    )
      .then(status === "draft" ? offerMarkSent : null, async (error: unknown) =>
        toast(
          t((await isCausedByFullDisk(error)) ? "errors.diskFull" : "common.shareFailed"),
          "danger",
        ),
      )
      .finally(() => setPhase("resting"));
  };

  const start = (): void => {
    if (phase !== "resting") return;
    if (current.business.name === null) setPhase("naming");
    else share(current);
  };

  return (
    <>
      <Button onPress={start} pending={phase === "sharing"} {...look} />
      {phase === "naming" ? (
        <BusinessSheet onClose={() => setPhase("resting")} onSaved={share} />
      ) : null}
    </>
  );
}

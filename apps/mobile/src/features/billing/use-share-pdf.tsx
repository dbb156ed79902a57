import type { Settings } from "@panetally/contracts/settings/records";
import type { Printable } from "@panetally/services/documents/printable";
import { useState, type ReactNode } from "react";

import { BusinessSheet } from "@/features/billing/business-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { isCausedByFullDisk } from "@/lib/device";
import { sharePdf } from "@/lib/print";
import { toast } from "@/lib/toast-queue";

type ShareRequest = {
  readonly render: (settings: Settings) => Printable | Promise<Printable>;
  readonly onShared?: () => void;
};

type PdfSharer = {
  readonly share: (request: ShareRequest) => void;
  readonly isPending: boolean;
  /** Must be rendered. It asks for the business's name before the first PDF. */
  readonly businessSheet: ReactNode;
};

export function useSharePdf(): PdfSharer {
  const { t } = useLocalizer();
  const currentSettings = useSettings();
  const [isPending, setIsPending] = useState(false);
  const [deferredRequest, setDeferredRequest] = useState<ShareRequest | null>(null);

  const renderAndShare = ({ render, onShared }: ShareRequest, settings: Settings): void => {
    setDeferredRequest(null);
    setIsPending(true);
    void Promise.resolve(settings)
      .then(render)
      .then(sharePdf)
      .then(onShared, async (error: unknown) =>
        toast(
          t((await isCausedByFullDisk(error)) ? "errors.diskFull" : "common.shareFailed"),
          "danger",
        ),
      )
      .finally(() => setIsPending(false));
  };

  return {
    share: (request) => {
      if (isPending) return;
      if (currentSettings.business.name === null) setDeferredRequest(request);
      else renderAndShare(request, currentSettings);
    },
    isPending,
    businessSheet: deferredRequest && (
      <BusinessSheet
        onClose={() => setDeferredRequest(null)}
        onSaved={(settings) => renderAndShare(deferredRequest, settings)}
      />
    ),
  };
}

import { describeFailure } from "@panetally/i18n/failure-text";
import type { Action } from "@panetally/services/action";
import type { Printable } from "@panetally/services/documents/printable";
import { useState, type ReactNode } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { isCausedByFullDisk } from "@/lib/device";
import { sharePdf } from "@/lib/print";
import { toast } from "@/lib/toast-queue";

import { BusinessSheet } from "./business-sheet";
import { PreviewOverlay } from "./preview-overlay";

export type ShareRequest = {
  readonly loadPage: () => Action<Printable> | Promise<Action<Printable>>;
  /** A failure of it is shown, and nothing is shared. */
  readonly precondition?: Action;
  readonly onShared?: () => void;
};

type PdfSharer = {
  readonly share: (request: ShareRequest) => void;
  /** Shows the page, with a button that shares it. */
  readonly preview: (request: ShareRequest) => void;
  readonly isPending: boolean;
  /** Must be rendered: the preview, and the sheet that asks for the business's name before the first PDF. */
  readonly overlays: ReactNode;
};

export function useSharePdf(): PdfSharer {
  const localizer = useLocalizer();
  const { runAction } = useDatabase();
  const { business } = useSettings();
  const [isPending, setIsPending] = useState(false);
  const [deferredRequest, setDeferredRequest] = useState<ShareRequest | null>(null);
  const [previewed, setPreviewed] = useState<{
    request: ShareRequest;
    printable: Printable;
  } | null>(null);

  const runThen = async <Value,>(
    action: Action<Value>,
    handleValue: (value: Value) => unknown,
  ): Promise<void> => {
    const outcome = await runAction(action);
    if (outcome.ok) await handleValue(outcome.value);
    else toast(describeFailure(outcome.failure, localizer), "danger");
  };

  const withPage = (
    { loadPage }: ShareRequest,
    handlePage: (printable: Printable) => unknown,
  ): void => {
    setIsPending(true);
    void Promise.resolve(loadPage())
      .then((action) => runThen(action, handlePage))
      .catch(async (error: unknown) =>
        toast(
          localizer.t((await isCausedByFullDisk(error)) ? "errors.diskFull" : "common.shareFailed"),
          "danger",
        ),
      )
      .finally(() => setIsPending(false));
  };

  const printAndShare = (request: ShareRequest): void => {
    setDeferredRequest(null);
    withPage(request, (printable) => sharePdf(printable).then(request.onShared));
  };

  const share = (request: ShareRequest): void => {
    if (isPending) return;
    setPreviewed(null);
    const proceed = (): void =>
      business.name === null ? setDeferredRequest(request) : printAndShare(request);
    if (request.precondition === undefined) proceed();
    else void runThen(request.precondition, proceed);
  };

  return {
    share,
    preview: (request) => {
      if (!isPending) withPage(request, (printable) => setPreviewed({ request, printable }));
    },
    isPending,
    overlays: (
      <>
        {deferredRequest && (
          <BusinessSheet
            onClose={() => setDeferredRequest(null)}
            onSaved={() => printAndShare(deferredRequest)}
          />
        )}
        {previewed && (
          <PreviewOverlay
            onClose={() => setPreviewed(null)}
            onShare={() => share(previewed.request)}
            printable={previewed.printable}
          />
        )}
      </>
    ),
  };
}

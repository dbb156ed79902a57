import { useLocalizer } from "@/hooks/use-localizer";
import { shareText } from "@/lib/share-text";
import { toast } from "@/lib/toast-queue";

export type Message = Parameters<typeof shareText>[0];

/** Hands a message to another app, and says so when it went to the clipboard instead. */
export function useShareText(): (message: Message | Promise<Message>) => void {
  const { t } = useLocalizer();
  return (message) =>
    void Promise.resolve(message)
      .then(shareText)
      .then(
        (how) => how === "copied" && toast(t("common.copied")),
        () => toast(t("common.shareFailed"), "danger"),
      );
}

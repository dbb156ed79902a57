import { toast } from "@/components/ui/toast";
import { useLocalizer } from "@/hooks/use-localizer";
import { shareText } from "@/lib/share-text";

/** Hands a message to another app, and says so when it went to the clipboard instead. */
export function useShareText(): (message: Parameters<typeof shareText>[0]) => void {
  const { t } = useLocalizer();
  return (message) =>
    void shareText(message).then(
      (how) => how === "copied" && toast(t("billing.copied")),
      () => toast(t("billing.shareFailed"), "danger"),
    );
}

import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";

export function OutdatedQuoteBanner({ onUpdate }: { readonly onUpdate: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Banner
      detail={t("survey.updateQuote")}
      message={t("survey.quoteOutdated")}
      onPress={onUpdate}
      testID="quote-outdated"
      tone="warning"
    />
  );
}

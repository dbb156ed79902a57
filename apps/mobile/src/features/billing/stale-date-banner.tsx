import { hasStaleIssueDate } from "@panetally/contracts/billing/issue-date";
import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Action } from "@panetally/services/action";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";

type StaleDateBannerProps = {
  readonly document: Quote | Invoice;
  readonly keepDate: Action<unknown>;
};

/** Says that a draft will go out dated today, and offers to keep its own date. */
export function StaleDateBanner({ document, keepDate }: StaleDateBannerProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const today = useToday();
  if (!hasStaleIssueDate(document, today)) return null;
  return (
    <Banner
      detail={t("billing.keepDate", { date: format.day(document.issueDate) })}
      icon="calendar"
      message={t("billing.staleDate")}
      onPress={() => write.run(keepDate, { done: t("common.saved") })}
      testID="action-keepDate"
      tone="info"
    />
  );
}

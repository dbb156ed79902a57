import { shownQuoteStatus, type ShownQuoteStatus } from "@panetally/contracts/billing/quote-status";
import type { Quote } from "@panetally/contracts/billing/records";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import type { Tone } from "@/theme/tokens";

const TONES: Record<ShownQuoteStatus, Tone> = {
  draft: "neutral",
  sent: "info",
  accepted: "success",
  declined: "danger",
  expired: "warning",
};

export function QuoteBadge({
  quote,
}: {
  readonly quote: Pick<Quote, "status" | "validUntil">;
}): ReactNode {
  const { t } = useLocalizer();
  const status = shownQuoteStatus(quote, useToday());
  return <Badge label={t(`billing.quotes.statuses.${status}`)} tone={TONES[status]} />;
}

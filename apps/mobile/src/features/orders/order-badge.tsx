import { isOrderLate, type OrderProgress } from "@panetally/contracts/orders/progress";
import type { Order } from "@panetally/contracts/orders/records";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import type { Tone } from "@/theme/tokens";

const TONES: Readonly<Record<OrderProgress | "late", Tone>> = {
  draft: "neutral",
  ordered: "info",
  partReceived: "info",
  late: "warning",
  received: "success",
  closed: "neutral",
};

type OrderBadgeProps = {
  readonly order: Pick<Order, "status" | "expectedDay"> & { readonly progress: OrderProgress };
};

export function OrderBadge({ order }: OrderBadgeProps): ReactNode {
  const { t } = useLocalizer();
  const state = isOrderLate(order, useToday()) ? "late" : order.progress;
  return <Badge label={t(`orders.states.${state}`)} testID="order-status" tone={TONES[state]} />;
}

import type { Material } from "@panetally/contracts/stock/records";
import { isLow } from "@panetally/contracts/stock/value";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useLocalizer } from "@/hooks/use-localizer";

export function StockBadge({ material }: { readonly material: Material }): ReactNode {
  const { t } = useLocalizer();
  if (material.archivedAt !== null) return <Badge label={t("inventory.filter.archived")} />;
  return isLow(material) ? (
    <Badge label={t("inventory.filter.low")} testID="low-badge" tone="warning" />
  ) : null;
}

import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";

import { openLowStock } from "./material-filter";

export function LowStockBanner({ count }: { readonly count: number }): ReactNode {
  const { t } = useLocalizer();
  return count === 0 ? null : (
    <Banner
      message={t("inventory.lowBanner", { count })}
      onPress={openLowStock}
      testID="low-banner"
      tone="warning"
    />
  );
}

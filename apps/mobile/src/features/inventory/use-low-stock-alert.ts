import type { StockMoveResult } from "@panetally/services/stock/move-stock";

import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { notify } from "@/lib/notify";

/** Takes the result of a committed stock write, and notifies if a material has just run low. */
export function useLowStockAlert(): (result: StockMoveResult) => void {
  const { t, format } = useLocalizer();
  const { notifyLowStock } = useSettings();
  return ({ ranLow }) => {
    if (!notifyLowStock || ranLow === null) return;
    const { id, name, quantity, unit } = ranLow;
    // The write is done and the banner shows, so a notification that fails is not worth an error.
    notify(
      { id: "low-stock", name: t("inventory.filter.low") },
      {
        id,
        title: t("inventory.notify.title", { name }),
        body: t("inventory.notify.body", { quantity: format.quantityOf(quantity, unit) }),
      },
    ).catch(() => undefined);
  };
}

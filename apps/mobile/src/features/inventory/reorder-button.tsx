import { groupBySupplier } from "@panetally/contracts/orders/reorder";
import { formatPurchase } from "@panetally/i18n/order-text";
import { reorderList, type ReorderItem } from "@panetally/persistence/queries/stock";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShareText, type Message } from "@/hooks/use-share-text";
import { useToday } from "@/hooks/use-today";

/** Shares the reorder list as plain text. */
export function ReorderButton(): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { read } = useDatabase();
  const { business } = useSettings();
  const title = t("inventory.reorder.title", { date: format.day(useToday()) });

  const shareText = useShareText();

  const formatLine = (item: ReorderItem): string =>
    t("common.labelled", {
      label: t("inventory.reorder.line", {
        name: item.name,
        quantity: format.quantityOf(item.quantity, item.unit),
      }),
      value:
        item.quantityToBuy === 0
          ? t("orders.reorder.covered")
          : t("orders.reorder.buy", {
              quantity: formatPurchase(item, item.quantityToBuy, localizer),
            }),
    });

  const compose = async (): Promise<Message> => {
    const groups = groupBySupplier(await read(reorderList, null)).map(({ supplierName, items }) =>
      [supplierName, ...items.map(formatLine)].filter(Boolean).join("\n"),
    );
    return { title, text: [title, ...groups, business.name].filter(Boolean).join("\n\n") };
  };

  return (
    <Button
      icon="share"
      label={t("inventory.reorder.share")}
      onPress={() => shareText(compose())}
      testID="action-shareReorderList"
    />
  );
}

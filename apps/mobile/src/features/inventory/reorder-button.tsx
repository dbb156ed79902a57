import { reorderList } from "@panetally/persistence/queries/stock";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShareText, type Message } from "@/hooks/use-share-text";
import { useToday } from "@/hooks/use-today";

/** Shares every low material as plain text, for ordering from a supplier. */
export function ReorderButton(): ReactNode {
  const { t, format } = useLocalizer();
  const { read } = useDatabase();
  const { business } = useSettings();
  const title = t("inventory.reorder.title", { date: format.day(useToday()) });

  const shareText = useShareText();

  const compose = async (): Promise<Message> => {
    const lines = (await read(reorderList, null)).map(({ name, quantity, unit }) =>
      t("inventory.reorder.line", { name, quantity: format.quantityOf(quantity, unit) }),
    );
    const text = [title, lines.join("\n"), business.name].filter(Boolean).join("\n\n");
    return { title, text };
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

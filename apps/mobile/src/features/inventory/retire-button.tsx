import { calculateStockValue } from "@panetally/contracts/stock/value";
import { archiveMaterial, deleteMaterial } from "@panetally/services/stock/materials";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import type { MaterialProps } from "@/features/inventory/routed-material";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

/** Deletes a material that no job has used, and archives one that a job has. */
export function RetireButton({ material }: MaterialProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const { id, name, quantity, unit } = material;

  const askToDelete = (): void =>
    confirm(
      {
        title: t("inventory.deleteTitle", { name }),
        message: t("inventory.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () =>
        write.run(deleteMaterial({ id }), {
          done: t("inventory.deleted"),
          onDone: () => leaveDeleted(matchRecordRoutes(id), "/inventory"),
        }),
    );

  const askToArchive = (): void =>
    confirm(
      {
        title: t("inventory.archive.title", { name }),
        message:
          quantity === 0
            ? t("inventory.archive.message")
            : t("inventory.archive.writeOff", {
                quantity: format.quantityOf(quantity, unit),
                value: format.money(calculateStockValue(material)),
              }),
        action: t("inventory.archive.action"),
        variant: "danger",
      },
      () => write.run(archiveMaterial({ id })),
    );

  if (!material.hasUsages) {
    return (
      <IconButton
        icon="delete"
        label={t("common.delete")}
        onPress={askToDelete}
        testID="action-delete"
      />
    );
  }
  return material.archivedAt === null ? (
    <IconButton
      icon="archive"
      label={t("inventory.archive.action")}
      onPress={askToArchive}
      testID="action-archive"
    />
  ) : null;
}

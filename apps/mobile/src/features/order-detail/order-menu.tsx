import { getOrderProgress } from "@panetally/contracts/orders/progress";
import type { OrderDetail } from "@panetally/persistence/queries/order-detail";
import {
  closeOrder,
  reopenOrder,
  revertOrderToDraft,
} from "@panetally/services/orders/order-status";
import { deleteOrder } from "@panetally/services/orders/orders";
import type { ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { confirm } from "@/components/ui/dialog";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

type OrderMenuProps = {
  readonly detail: OrderDetail;
  /** It stays mounted while closed, since its writes finish after the menu has gone. */
  readonly isOpen: boolean;
  readonly onPreview: () => void;
  readonly onReschedule: () => void;
  readonly onClose: () => void;
};

export function OrderMenu({
  detail,
  isOpen,
  onPreview,
  onReschedule,
  onClose,
}: OrderMenuProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const { id, number, status } = detail.order;
  const hasDeliveries = detail.deliveries.length > 0;
  if (!isOpen) return null;

  const askToClose = (): void =>
    confirm(
      {
        title: t("orders.closeTitle", { number }),
        message: t("orders.closeMessage"),
        action: t("orders.close"),
      },
      () => write.run(closeOrder({ id })),
    );

  const askToDelete = (): void =>
    confirm(
      {
        title: t("orders.deleteTitle", { number }),
        message: t("orders.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () =>
        write.run(deleteOrder({ id }), {
          done: t("orders.deleted"),
          onDone: () => leaveDeleted(matchRecordRoutes(id), "/more/orders"),
        }),
    );

  return (
    <ActionSheet
      actions={[
        {
          icon: "preview",
          title: t("billing.previewAction"),
          onPress: onPreview,
          testID: "action-preview",
        },
        status === "ordered" && {
          icon: "calendar",
          title: t("orders.reschedule"),
          onPress: onReschedule,
          opensSheet: true,
          testID: "action-reschedule",
        },
        status === "ordered" &&
          !hasDeliveries && {
            icon: "undo",
            title: t("orders.revert"),
            onPress: () => write.run(revertOrderToDraft({ id })),
            testID: "action-revertOrder",
          },
        status === "ordered" &&
          hasDeliveries && {
            icon: "archive",
            title: t("orders.close"),
            onPress: askToClose,
            testID: "action-closeOrder",
          },
        getOrderProgress(detail.order) === "closed" && {
          icon: "undo",
          title: t("orders.reopen"),
          onPress: () => write.run(reopenOrder({ id })),
          testID: "action-reopenOrder",
        },
        !hasDeliveries && {
          icon: "delete",
          title: t("common.delete"),
          tone: "danger",
          onPress: askToDelete,
          testID: "action-delete",
        },
      ]}
      onClose={onClose}
      title={number}
    />
  );
}

import { hasItems } from "@panetally/contracts/orders/progress";
import { orderProposal } from "@panetally/persistence/queries/order-proposal";
import { jobOrders } from "@panetally/persistence/queries/orders";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type OrderGlassButtonProps = Pick<ButtonProps, "variant"> & { readonly jobId: string };

/** Opens a new order with all that the job still has to order. Renders nothing if there is none. */
export function OrderGlassButton({ jobId, variant }: OrderGlassButtonProps): ReactNode {
  const { t } = useLocalizer();
  const proposal = useQuery(orderProposal, { jobId }).data;
  const outdatedDraft = useQuery(jobOrders, { jobId }).data?.find(
    ({ status, isOutdated }) => status === "draft" && isOutdated,
  );
  // A second order for the new sizes would have the glass made twice.
  if (outdatedDraft !== undefined) {
    return (
      <Banner
        detail={outdatedDraft.number}
        message={t("orders.outdated.title")}
        onPress={() => router.navigate(`/more/orders/${outdatedDraft.id}`)}
        testID="open-outdatedOrder"
        tone="warning"
      />
    );
  }
  if (!proposal || !hasItems(proposal)) return null;
  return (
    <Button
      icon="order"
      label={t(proposal.glass.length > 0 ? "orders.orderGlass" : "orders.orderMaterials")}
      onPress={() => router.navigate(`/more/orders/new?jobId=${jobId}`)}
      testID="action-orderGlass"
      variant={variant}
    />
  );
}

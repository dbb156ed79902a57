import { hasItems } from "@panetally/contracts/orders/progress";
import { orderProposal } from "@panetally/persistence/queries/order-proposal";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type OrderGlassButtonProps = Pick<ButtonProps, "variant"> & { readonly jobId: string };

/** Opens a new order with all that the job still has to order. Renders nothing if there is none. */
export function OrderGlassButton({ jobId, variant }: OrderGlassButtonProps): ReactNode {
  const { t } = useLocalizer();
  const proposal = useQuery(orderProposal, { jobId }).data;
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

import type { OrderRow as OrderRowData } from "@panetally/persistence/queries/orders";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { LedgerRow } from "@/components/ui/ledger-row";
import { dotted } from "@/components/ui/row";
import { Amount, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

import { OrderBadge } from "./order-badge";

type OrderRowProps = {
  readonly order: OrderRowData & { readonly isOutdated?: boolean };
  /** What the screen around the row already names. */
  readonly omitted?: "job" | "supplier";
  readonly testID?: string;
};

export function OrderRow({ order, omitted, testID = "row" }: OrderRowProps): ReactNode {
  const { t, format } = useLocalizer();
  const { status, expectedDay } = order;
  function describeDate(): string {
    if (status === "draft") return format.day(order.date);
    return status === "ordered" && expectedDay !== null
      ? t("orders.expectedOn", { date: format.day(expectedDay) })
      : t("orders.orderedOn", { date: format.day(order.date) });
  }
  const parties = dotted(
    omitted !== "supplier" && order.supplierName,
    omitted !== "job" && order.jobTitle,
  );
  return (
    <LedgerRow
      detail={describeDate()}
      detailEnd={order.cost > 0 ? <Amount value={order.cost} /> : null}
      onPress={() => router.navigate(`/more/orders/${order.id}`)}
      testID={testID}
      title={order.number}
      titleEnd={<OrderBadge order={order} />}
    >
      {order.isOutdated ? (
        <Text testID="order-outdated" tone="warning" variant="label">
          {t("orders.outdated.title")}
        </Text>
      ) : null}
      {parties === "" ? null : (
        <Text tone="neutral" variant="small">
          {parties}
        </Text>
      )}
    </LedgerRow>
  );
}

import { jobOrders } from "@panetally/persistence/queries/orders";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

import { OrderRow } from "./order-row";

/** Renders nothing for a job without orders. */
export function JobOrders({ jobId }: { readonly jobId: string }): ReactNode {
  const { t } = useLocalizer();
  const orders = useQuery(jobOrders, { jobId }).data ?? [];
  if (orders.length === 0) return null;
  return (
    <Section title={t("orders.title")}>
      <GrowingRows
        initialCount={5}
        items={orders}
        renderRow={(order) => (
          <OrderRow key={order.id} omitted="job" order={order} testID="order-row" />
        )}
      />
    </Section>
  );
}

import { sumOf } from "@panetally/contracts/numbers";
import type { Order } from "@panetally/contracts/orders/records";
import type { DeliveryRow, OrderDetail } from "@panetally/persistence/queries/order-detail";
import { undoDelivery } from "@panetally/services/orders/undo-delivery";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Rows, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { dotted, Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

const MAX_NAMED_MATERIALS = 3;

function DeliveryItem({
  delivery,
  order,
}: {
  readonly delivery: DeliveryRow;
  readonly order: Order;
}): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, date, amount, glassExpenseId, stockExpenseId } = delivery;
  const count = sumOf(delivery.glass.map(({ pieces }) => pieces));
  const names = delivery.stock.flatMap(({ itemIndex }) => order.stock[itemIndex]?.name ?? []);
  const materials =
    format.list(names.slice(0, MAX_NAMED_MATERIALS)) +
    (names.length > MAX_NAMED_MATERIALS ? "…" : "");

  const askToUndo = (): void =>
    confirm(
      {
        title: t("orders.delivery.undoTitle", { date: format.day(date) }),
        message: t("orders.delivery.undoMessage"),
        action: t("orders.delivery.undo"),
        dismiss: t("common.notNow"),
        variant: "danger",
      },
      () => write.run(undoDelivery({ id }), { done: t("orders.delivery.undone") }),
    );

  return (
    <>
      <Row
        details={[dotted(count > 0 && t("orders.pieceCount", { count }), materials)]}
        end={amount > 0 ? <Amount value={amount} /> : null}
        onPress={() => setIsMenuOpen(true)}
        testID="delivery-row"
        title={format.day(date)}
      />
      {isMenuOpen ? (
        <ActionSheet
          actions={[
            glassExpenseId !== null && {
              icon: "expense",
              title: t("orders.delivery.glassExpense"),
              onPress: () => router.navigate(`/more/expenses/${glassExpenseId}`),
              testID: "action-glassExpense",
            },
            stockExpenseId !== null && {
              icon: "expense",
              title: t("orders.delivery.stockExpense"),
              onPress: () => router.navigate(`/more/expenses/${stockExpenseId}`),
              testID: "action-stockExpense",
            },
            {
              icon: "undo",
              title: t("orders.delivery.undo"),
              tone: "danger",
              onPress: askToUndo,
              testID: "action-undoDelivery",
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
          title={format.day(date)}
        />
      ) : null}
    </>
  );
}

export function DeliverySection({ detail }: { readonly detail: OrderDetail }): ReactNode {
  const { t } = useLocalizer();
  if (detail.deliveries.length === 0) return null;
  return (
    <Section title={t("backup.counted.delivery")}>
      <Rows>
        {detail.deliveries.map((delivery) => (
          <DeliveryItem delivery={delivery} key={delivery.id} order={detail.order} />
        ))}
      </Rows>
    </Section>
  );
}

import { groupBySupplier, type SupplierGroup } from "@panetally/contracts/orders/reorder";
import { formatPurchase } from "@panetally/i18n/order-text";
import { reorderList, type ReorderItem } from "@panetally/persistence/queries/stock";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Loaded } from "@/components/ui/loaded";
import { dotted, Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

import { ReorderButton } from "./reorder-button";

function ReorderRow({ item }: { readonly item: ReorderItem }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const describeQuantity = (name: "onHand" | "needed" | "onOrder" | "inDrafts", quantity: number) =>
    (name === "onHand" || quantity > 0) &&
    t("common.labelled", { label: t(`orders.stock.${name}`), value: format.quantity(quantity) });
  return (
    <Row
      details={[
        dotted(
          describeQuantity("onHand", item.quantity),
          describeQuantity("needed", item.neededQuantity),
        ),
        dotted(
          describeQuantity("onOrder", item.orderedQuantity),
          describeQuantity("inDrafts", item.draftQuantity),
        ),
      ]}
      end={
        item.quantityToBuy > 0 ? (
          <Figure testID="figure-toBuy" variant="strong">
            {formatPurchase(item, item.quantityToBuy, localizer)}
          </Figure>
        ) : null
      }
      onPress={() => router.navigate(`/inventory/${item.id}`)}
      testID="row"
      title={item.name}
      variant="record"
    />
  );
}

function SupplierSection({ supplierName, items }: SupplierGroup<ReorderItem>): ReactNode {
  const { t } = useLocalizer();
  const firstToBuy = items.find(({ quantityToBuy }) => quantityToBuy > 0);
  return (
    <Section title={supplierName ?? t("orders.noSupplier")}>
      <GrowingRows
        initialCount={10}
        items={items}
        renderRow={(item) => <ReorderRow item={item} key={item.id} />}
      />
      {firstToBuy ? (
        <Button
          icon="order"
          label={t("orders.reorder.order")}
          onPress={() => router.navigate(`/more/orders/new?materialId=${firstToBuy.id}`)}
          testID="action-orderGroup"
        />
      ) : null}
    </Section>
  );
}

export function ReorderScreen(): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(reorderList, null);
  return (
    <Screen title={t("orders.reorder.title")}>
      <Loaded queryResult={queryResult}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              action={{
                label: t("orders.add"),
                onPress: () => router.navigate("/more/orders/new"),
              }}
              icon="stock"
              message={t("orders.reorder.emptyHint")}
              title={t("orders.reorder.empty")}
            />
          ) : (
            <>
              <Text tone="neutral" variant="small">
                {t("orders.reorder.hint")}
              </Text>
              {groupBySupplier(items).map((group) => (
                <SupplierSection key={group.supplierName ?? ""} {...group} />
              ))}
              <ReorderButton />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

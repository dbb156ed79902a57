import { calculateStockValue, isLow } from "@panetally/contracts/stock/value";
import { stockHistory } from "@panetally/persistence/queries/stock-history";
import { materialOutlook } from "@panetally/persistence/queries/stock-outlook";
import { bringBackMaterial, setBoughtToOrder } from "@panetally/services/stock/materials";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { Column, Inline } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { Row } from "@/components/ui/row";
import { Header } from "@/components/ui/screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { Amount, Figure, Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { AdjustStockButton } from "@/features/inventory/adjust-stock";
import { HistoryRow } from "@/features/inventory/history-row";
import { RetireButton } from "@/features/inventory/retire-button";
import { RoutedMaterial, type MaterialProps } from "@/features/inventory/routed-material";
import { StockBadge } from "@/features/inventory/stock-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";
import { GUTTER } from "@/theme/tokens";

import { RackRows } from "./rack-rows";

function MaterialFigures({ material }: MaterialProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const { id, unit } = material;
  const outlook = useQuery(materialOutlook, { id }).data;
  return (
    <Column gap={12}>
      <Inline>
        <Text aria-level={2} role="heading" style={styles.name} variant="title">
          {material.name}
        </Text>
        <StockBadge material={material} />
      </Inline>
      <Column>
        <Tiles
          tiles={[
            {
              name: "quantity",
              label: t("inventory.inStock", { unit: format.unit(unit) }),
              value: format.quantity(material.quantity),
              tone: isLow(material) ? "warning" : "default",
            },
            {
              name: "value",
              label: t("inventory.value"),
              value: format.money(calculateStockValue(material)),
            },
          ]}
        />
        {material.archivedAt === null ? (
          <AdjustStockButton material={material} variant="filled" />
        ) : (
          <Button
            icon="undo"
            label={t("inventory.archive.bringBack")}
            onPress={() => write.run(bringBackMaterial({ id }))}
            testID="action-bringBack"
            variant="filled"
          />
        )}
        {material.stockSize ? <RackRows material={material} /> : null}
        <Rows>
          {outlook?.neededQuantity ? (
            <Row
              end={
                <Figure testID="figure-needed">
                  {format.quantityOf(outlook.neededQuantity, unit)}
                </Figure>
              }
              title={t("orders.stock.neededForJobs")}
            />
          ) : null}
          {outlook?.orderedQuantity ? (
            <Row
              end={
                <Figure testID="figure-onOrder">
                  {format.quantityOf(outlook.orderedQuantity, unit)}
                </Figure>
              }
              title={t("orders.stock.onOrder")}
            />
          ) : null}
          <Row
            end={<Amount testID="figure-unitCost" value={material.unitCost} />}
            title={t("inventory.unitCost")}
          />
          {material.isBoughtToOrder ? null : (
            <Row
              end={<Figure>{format.quantityOf(material.lowStockThreshold, unit)}</Figure>}
              title={t("inventory.threshold")}
            />
          )}
          <SwitchRow
            details={[t("inventory.boughtToOrderHint")]}
            onChange={(isBoughtToOrder) => write.run(setBoughtToOrder({ id, isBoughtToOrder }))}
            testID="field-isBoughtToOrder"
            title={t("inventory.boughtToOrder")}
            value={material.isBoughtToOrder}
          />
        </Rows>
        {material.stockSize === null && material.archivedAt === null ? (
          <RackRows material={material} />
        ) : null}
      </Column>
    </Column>
  );
}

function MaterialPage({ material }: MaterialProps): ReactNode {
  const { t } = useLocalizer();
  const history = usePagedQuery(stockHistory, { materialId: material.id });
  return (
    <>
      <Header
        actions={
          <>
            <IconButton
              icon="edit"
              label={t("common.edit")}
              onPress={() => router.push(`/inventory/${material.id}/edit`)}
              testID="action-edit"
            />
            <RetireButton material={material} />
          </>
        }
        title={t("inventory.material")}
      />
      <PagedList
        empty={{
          icon: "clock",
          title: t("inventory.noHistory"),
          message: t("inventory.noHistoryHint"),
        }}
        header={
          <Column gap={24} style={styles.head}>
            <MaterialFigures material={material} />
            <Section title={t("inventory.history")} />
          </Column>
        }
        queryResult={history}
        renderRow={(entry) => <HistoryRow entry={entry} unit={material.unit} />}
      />
    </>
  );
}

export function MaterialScreen(): ReactNode {
  return <RoutedMaterial page={MaterialPage} />;
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: GUTTER, paddingTop: 8 },
  name: { maxWidth: "100%" },
});

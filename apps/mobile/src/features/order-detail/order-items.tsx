import { sumOf } from "@panetally/contracts/numbers";
import { calculateOrderCost } from "@panetally/contracts/orders/costs";
import {
  getOrderProgress,
  getOutstandingPieces,
  getOutstandingQuantity,
} from "@panetally/contracts/orders/progress";
import type { GlassSize, StockItem } from "@panetally/contracts/orders/records";
import { getGlassName, getStockItemName } from "@panetally/i18n/order-text";
import type { OrderDetail } from "@panetally/persistence/queries/order-detail";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Row } from "@/components/ui/row";
import { SumLine } from "@/components/ui/sum-line";
import { Figure } from "@/components/ui/text";
import { getSizeRowTexts, GlassSizeFrame } from "@/features/orders/glass-size-frame";
import { useLocalizer } from "@/hooks/use-localizer";

type SizeRowProps = {
  readonly size: GlassSize;
  readonly isOutdated: boolean;
  readonly showsProgress: boolean;
};

function SizeRow({ size, isOutdated, showsProgress }: SizeRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const outstanding = getOutstandingPieces(size);
  const isMissing = showsProgress && outstanding > 0;
  return (
    <GlassSizeFrame size={size}>
      <Row
        end={
          isOutdated || isMissing ? (
            <>
              {isOutdated ? <Badge label={t("orders.outdated.badge")} tone="warning" /> : null}
              {isMissing ? (
                <Badge
                  label={t("orders.missing", { quantity: format.count(outstanding) })}
                  tone="info"
                />
              ) : null}
            </>
          ) : null
        }
        testID="order-size"
        {...getSizeRowTexts(size, localizer)}
      />
    </GlassSizeFrame>
  );
}

type StockRowProps = { readonly item: StockItem; readonly showsProgress: boolean };

function StockRow({ item, showsProgress }: StockRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { materialId, quantity, unit } = item;
  const outstanding = getOutstandingQuantity(item);
  return (
    <Row
      end={
        <>
          <Figure>{format.quantityOf(quantity, unit)}</Figure>
          {showsProgress && outstanding > 0 ? (
            <Badge
              label={t("orders.missing", { quantity: format.quantity(outstanding) })}
              tone="info"
            />
          ) : null}
        </>
      }
      onPress={materialId === null ? undefined : () => router.navigate(`/inventory/${materialId}`)}
      testID="order-stock"
      title={getStockItemName(item, localizer)}
    />
  );
}

export function OrderItems({ detail }: { readonly detail: OrderDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { order, outdatedOpeningIds } = detail;
  const showsProgress = ["partReceived", "closed"].includes(getOrderProgress(order));
  const cost = calculateOrderCost(order);
  return (
    <>
      {order.glass.map((item, itemIndex) => (
        <Section
          end={
            <Figure tone="neutral" variant="small">
              {t("orders.pieceCount", { count: sumOf(item.sizes.map(({ pieces }) => pieces)) })}
            </Figure>
          }
          key={itemIndex}
          title={getGlassName(item, localizer)}
        >
          <GrowingRows
            initialCount={12}
            items={[...item.sizes.entries()]}
            renderRow={([index, size]) => (
              <SizeRow
                isOutdated={outdatedOpeningIds.has(size.opening.id)}
                key={index}
                showsProgress={showsProgress}
                size={size}
              />
            )}
          />
        </Section>
      ))}
      {order.stock.length === 0 ? null : (
        <Section title={t("backup.counted.material")}>
          <GrowingRows
            initialCount={12}
            items={[...order.stock.entries()]}
            renderRow={([index, item]) => (
              <StockRow item={item} key={index} showsProgress={showsProgress} />
            )}
          />
        </Section>
      )}
      {cost === 0 ? null : (
        <SumLine
          label={t("orders.expectedCost")}
          name="total"
          note={t("orders.expectedCostHint")}
          value={format.money(cost)}
        />
      )}
    </>
  );
}

import { calculateRack } from "@panetally/contracts/stock/rack";
import { isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { describeStockCount } from "@panetally/i18n/cutting-text";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";

import type { MaterialProps } from "./routed-material";
import { StockSizeSheet } from "./stock-size-sheet";

/** The material's whole sheets or bars and its offcuts, or one row that gives it a stock size. */
export function RackRows({ material }: MaterialProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const [isEditing, setIsEditing] = useState(false);
  const rack = isCutMaterial(material) ? calculateRack(material, material) : null;
  return (
    <>
      <Rows>
        {rack ? (
          <Row
            details={[
              rack.looseQuantity > 0 &&
                t("cutting.loose", {
                  quantity: format.quantityOf(rack.looseQuantity, material.unit),
                }),
              t("cutting.offcuts.open"),
            ]}
            onPress={() => router.navigate(`/inventory/${material.id}/offcuts`)}
            testID="open-offcuts"
            title={describeStockCount(rack, localizer)}
            variant="record"
          />
        ) : null}
        <Row
          details={[rack && format.sides(rack.stock.sides, rack.stock.measure)]}
          onPress={() => setIsEditing(true)}
          testID="action-stockSize"
          title={t("cutting.stockSize.title")}
        />
      </Rows>
      {isEditing ? (
        <StockSizeSheet material={material} onClose={() => setIsEditing(false)} />
      ) : null}
    </>
  );
}

import {
  calculateWastePercent,
  countWholeStock,
  listKeptRemnants,
  listUsedOffcuts,
} from "@panetally/contracts/cutting/plans";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import type { Supply } from "@panetally/contracts/cutting/supply";
import { getStockShape } from "@panetally/contracts/stock/whole-stock";
import { describeOffcut, describeStockCount, formatWholeCount } from "@panetally/i18n/cutting-text";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type PlanFiguresProps = {
  readonly plan: CutPlan;
  /** Null shows only what the plan opens. */
  readonly supply: Supply | null;
};

export function PlanFigures({ plan, supply }: PlanFiguresProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { stockSize: stock } = plan;
  const formatCount = (count: number) => formatWholeCount(count, getStockShape(stock), localizer);
  const offcuts = listUsedOffcuts(plan);
  const wholeCount = supply?.rackCount ?? countWholeStock(plan);
  const keptCount = listKeptRemnants(plan).length;
  return (
    <Rows>
      <Row
        details={[
          supply?.buyCount && supply.reservedCount
            ? t("cutting.reserved", { stock: formatCount(supply.reservedCount) })
            : null,
        ]}
        end={
          <Figure testID="figure-fromRack" variant="strong">
            {describeStockCount({ stock, wholeCount, offcutCount: offcuts.length }, localizer)}
          </Figure>
        }
        title={t(supply ? "cutting.fromRack" : "cutting.uses")}
      />
      {offcuts.length > 0 ? (
        <Row
          details={offcuts.map((offcut) => describeOffcut(offcut, localizer))}
          testID="used-offcuts"
          title={t("backup.counted.offcut")}
        />
      ) : null}
      {supply?.buyCount ? (
        <Row
          details={[
            supply.orderCount < supply.buyCount &&
              t("common.labelled", {
                label: t("cutting.ordered"),
                value: formatCount(supply.buyCount - supply.orderCount),
              }),
          ]}
          end={
            <Figure testID="figure-toBuy" tone="warning" variant="strong">
              {formatCount(supply.buyCount)}
            </Figure>
          }
          title={t("cutting.toBuy")}
        />
      ) : null}
      <Row
        details={[
          keptCount > 0 &&
            t("cutting.keeps", { offcuts: t("cutting.offcuts.count", { count: keptCount }) }),
        ]}
        end={<Figure testID="figure-waste">{format.percent(calculateWastePercent(plan))}</Figure>}
        title={t("cutting.waste")}
      />
    </Rows>
  );
}

import { getPlanMeasure, labelLayouts } from "@panetally/contracts/cutting/labelled-layouts";
import { listPlanPieces } from "@panetally/contracts/cutting/plans";
import type { CutList, CutPlan } from "@panetally/contracts/cutting/records";
import { describeFailure } from "@panetally/i18n/failure-text";
import { tickCut } from "@panetally/services/cutting/plans";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

import type { Ticks } from "./cut-rows";
import { LayoutSection } from "./layout-section";

const LAYOUTS_PER_PAGE = 6;

type PlanLayoutsProps = {
  readonly plan: CutPlan;
  readonly cutLists: ReadonlyArray<CutList>;
  readonly showsCuts: boolean;
};

export function PlanLayouts({ plan, cutLists, showsCuts }: PlanLayoutsProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { runAction } = useDatabase();
  const [shownCount, setShownCount] = useState(LAYOUTS_PER_PAGE);
  const context = {
    stockSize: plan.stockSize,
    measure: getPlanMeasure(plan, listPlanPieces(cutLists)),
    localizer,
  };
  const layouts = labelLayouts(plan, cutLists);
  const ticks: Ticks = {
    tickedCuts: new Set(plan.tickedCuts),
    // `useWrite` would drop a tick that follows another before it is saved.
    onTick: (cutIndex, isTicked) =>
      void runAction(tickCut({ id: plan.id, cutIndex, isTicked })).then((outcome) => {
        if (!outcome.ok) toast(describeFailure(outcome.failure, localizer), "danger");
      }),
  };
  return (
    <>
      {layouts.slice(0, shownCount).map((layout, index) => (
        <LayoutSection
          context={context}
          key={index}
          layout={layout}
          ticks={showsCuts ? ticks : null}
        />
      ))}
      {layouts.length > shownCount ? (
        <Button
          icon="down"
          label={t("common.showMore")}
          onPress={() => setShownCount(shownCount + LAYOUTS_PER_PAGE)}
          testID="action-moreLayouts"
        />
      ) : null}
      <Text tone="neutral" variant="caption">
        {t("cutting.key")}
      </Text>
    </>
  );
}

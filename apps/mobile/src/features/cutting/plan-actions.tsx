import { listUsedOffcuts } from "@panetally/contracts/cutting/plans";
import { describeDefect } from "@panetally/i18n/cutting-text";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Column, Shares, Split } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

import { FinishButton } from "./finish-button";
import type { PlanSearch } from "./plan-search";
import type { PlanSearchControls } from "./use-plan-search";

function SearchProgress({
  search: { progress, stop },
}: {
  readonly search: PlanSearch;
}): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Column testID="plan-search">
      <Split
        end={<Figure tone="neutral">{format.percent(Math.floor(progress * 100) * 1000)}</Figure>}
      >
        <Text aria-live="polite" tone="neutral">
          {t("cutting.search.running")}
        </Text>
      </Split>
      <Button label={t("cutting.search.stop")} onPress={stop} testID="action-stop" />
    </Column>
  );
}

type PlanActionsProps = { readonly detail: CutPlanDetail; readonly controls: PlanSearchControls };

/** For a plan that is not finished. */
export function PlanActions({ detail, controls }: PlanActionsProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { plan, defect, isOutdated, supply, offcuts, sharedOffcutCodes } = detail;
  const { runningSearch, repairedDefect, replan, tryHarder } = controls;
  if (runningSearch) return <SearchProgress search={runningSearch} />;

  const hasTicks = plan.tickedCuts.length > 0;
  const needsOrder = defect === null && (supply?.orderCount ?? 0) > 0;
  const isShort = (supply?.buyCount ?? 0) > 0;
  const hasUnusedOffcuts = offcuts.length > listUsedOffcuts(plan).length;
  const askToReplan = (): void =>
    confirm(
      {
        title: t("cutting.replan"),
        message: t("cutting.replanMessage"),
        action: t("cutting.replan"),
      },
      replan,
    );
  return (
    <Column>
      {defect ? (
        <Banner message={describeDefect(defect, localizer)} testID="plan-defect" tone="warning" />
      ) : null}
      {repairedDefect && !defect ? (
        <Banner
          detail={t("cutting.replanned")}
          message={describeDefect(repairedDefect, localizer)}
          testID="plan-defect"
          tone="info"
        />
      ) : null}
      {sharedOffcutCodes.length > 0 && !defect ? (
        <Banner
          detail={t("cutting.sharedHint")}
          message={t("cutting.shared", { codes: format.list(sharedOffcutCodes) })}
          testID="shared-offcuts"
          tone="warning"
        />
      ) : null}
      {defect || isOutdated ? (
        <Button
          label={t("cutting.replan")}
          onPress={hasTicks ? askToReplan : replan}
          testID="action-replan"
          variant="filled"
        />
      ) : null}
      {needsOrder ? (
        <Button
          icon="order"
          label={t("orders.orderMaterials")}
          onPress={() => router.navigate(`/more/orders/new?cutPlanId=${plan.id}`)}
          testID="action-orderStock"
          variant={isOutdated ? "outline" : "filled"}
        />
      ) : null}
      {defect ? null : (
        <FinishButton detail={detail} variant={isShort || isOutdated ? "outline" : "filled"} />
      )}
      {defect || isOutdated || hasTicks ? null : (
        <Shares gap={8} least={160}>
          <Button
            label={t("cutting.search.tryHarder")}
            onPress={tryHarder}
            testID="action-tryHarder"
            variant="plain"
          />
          {hasUnusedOffcuts ? (
            <Button
              label={t("cutting.replan")}
              onPress={replan}
              testID="action-replan"
              variant="plain"
            />
          ) : null}
        </Shares>
      )}
    </Column>
  );
}

import { countWholeStock, type PlanDefect } from "@panetally/contracts/cutting/plans";
import type { CutLayout } from "@panetally/contracts/cutting/records";
import type { Failure } from "@panetally/contracts/errors";
import { getStockShape } from "@panetally/contracts/stock/whole-stock";
import { formatWholeCount } from "@panetally/i18n/cutting-text";
import { describeFailure } from "@panetally/i18n/failure-text";
import type { Effort } from "@panetally/optimiser/problem";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { replanCutting, saveLayouts } from "@panetally/services/cutting/plans";
import { useEffect, useEffectEvent, useState } from "react";

import { confirm } from "@/components/ui/dialog";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useIsScreenFocused } from "@/hooks/use-screen-focus";
import { useStoreValue } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

import { cancelPlanSearch, type PlanSearch, planSearchStore, runPlanSearch } from "./plan-search";

export type PlanSearchControls = {
  /** The best known, stored or not. */
  readonly layouts: ReadonlyArray<CutLayout>;
  readonly runningSearch: PlanSearch | null;
  /** What made the screen plan again by itself. */
  readonly repairedDefect: PlanDefect | null;
  readonly tryHarder: () => void;
  readonly replan: () => void;
};

/** Improves a plan's first layouts, and plans again if it can no longer be cut and nothing is ticked off. */
export function usePlanSearch(detail: CutPlanDetail): PlanSearchControls {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { runAction } = useDatabase();
  const write = useWrite();
  const { plan, defect } = detail;
  const [repairedDefect, setRepairedDefect] = useState<PlanDefect | null>(null);
  const latestSearch = useStoreValue(planSearchStore);
  const search = latestSearch?.plan.id === plan.id ? latestSearch : null;

  const announceResult = (layouts: ReadonlyArray<CutLayout>): void => {
    const savedCount = countWholeStock(plan) - countWholeStock({ layouts });
    const stock = formatWholeCount(savedCount, getStockShape(plan.stockSize), localizer);
    if (savedCount > 0) toast(t("cutting.search.saved", { stock }));
    else
      toast(t(layouts === plan.layouts ? "cutting.search.noneSaved" : "cutting.search.improved"));
  };

  const startSearch = (effort: Effort): void =>
    void runPlanSearch(detail, effort, async (layouts) => {
      const outcome = await runAction(
        saveLayouts({ id: plan.id, stockSize: plan.stockSize, layouts }),
      );
      if (outcome.ok && effort === "high") announceResult(layouts);
      // A plan that was deleted or overtaken during the search shows that by itself.
      if (!outcome.ok && !["RecordMissing", "CutPlanDefectError"].includes(outcome.failure._tag))
        toast(describeFailure(outcome.failure, localizer), "danger");
      return outcome.ok;
    });

  const runReplan = (dropsUncuttable: boolean, onFailure?: (failure: Failure) => void): void => {
    if (search) cancelPlanSearch();
    write.run(replanCutting({ id: plan.id, dropsUncuttable }), {
      onDone: () => setRepairedDefect(defect),
      onFailure,
    });
  };
  const replan = (): void =>
    runReplan(false, (failure) => {
      const message = describeFailure(failure, localizer);
      if (failure._tag !== "UncuttablePiecesError") return toast(message, "danger");
      confirm({ title: t("cutting.replan"), message, action: t("cutting.replanWithout") }, () =>
        runReplan(true),
      );
    });

  const isProvisional = useIsScreenFocused() && !plan.isOptimised && defect === null;
  const improvePlan = useEffectEvent(() => {
    if (!search?.isRunning) startSearch("default");
  });
  useEffect(() => {
    if (isProvisional) improvePlan();
  }, [isProvisional]);

  const needsRepair = defect !== null && plan.tickedCuts.length === 0;
  const repairPlan = useEffectEvent(replan);
  useEffect(() => {
    if (needsRepair) repairPlan();
  }, [needsRepair]);

  return {
    // A search that has ended stands in until the query has read what it saved.
    layouts: search && (search.isRunning || search.plan === plan) ? search.layouts : plan.layouts,
    runningSearch: search?.isRunning ? search : null,
    repairedDefect,
    tryHarder: () => startSearch("high"),
    replan,
  };
}

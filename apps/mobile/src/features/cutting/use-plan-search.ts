import { countWholeStock, type PlanDefect } from "@panetally/contracts/cutting/plans";
import type { CutLayout } from "@panetally/contracts/cutting/records";
import { getStockShape } from "@panetally/contracts/stock/whole-stock";
import { formatWholeCount } from "@panetally/i18n/cutting-text";
import { describeFailure } from "@panetally/i18n/failure-text";
import type { Effort } from "@panetally/optimiser/problem";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { replanCutting, saveLayouts } from "@panetally/services/cutting/plans";
import { useEffect, useEffectEvent, useState } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useStoreValue } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

import { type PlanSearch, planSearchStore, runPlanSearch } from "./plan-search";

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

  const startSearch = (effort: Effort): void =>
    void runPlanSearch(detail, effort, async (layouts) => {
      const outcome = await runAction(saveLayouts({ id: plan.id, layouts }));
      const savedCount = countWholeStock(plan) - countWholeStock({ layouts });
      if (!outcome.ok) {
        if (outcome.failure._tag !== "RecordMissing")
          toast(describeFailure(outcome.failure, localizer), "danger");
      } else if (effort === "high") {
        const stock = formatWholeCount(savedCount, getStockShape(plan.stockSize), localizer);
        toast(
          savedCount > 0 ? t("cutting.search.saved", { stock }) : t("cutting.search.noneSaved"),
        );
      }
      return outcome.ok;
    });

  const isProvisional = !plan.isOptimised && defect === null;
  const improvePlan = useEffectEvent(() => {
    if (!search?.isRunning) startSearch("default");
  });
  useEffect(() => {
    if (isProvisional) improvePlan();
  }, [isProvisional]);

  const needsRepair = defect !== null && plan.tickedCuts.length === 0;
  const repairPlan = useEffectEvent(() =>
    write.run(replanCutting(plan), { onDone: () => setRepairedDefect(defect) }),
  );
  useEffect(() => {
    if (needsRepair) repairPlan();
  }, [needsRepair]);

  return {
    // A search that has ended stands in until the query has read what it saved.
    layouts: search && (search.isRunning || search.plan === plan) ? search.layouts : plan.layouts,
    runningSearch: search?.isRunning ? search : null,
    repairedDefect,
    tryHarder: () => startSearch("high"),
    replan: () => write.run(replanCutting(plan)),
  };
}

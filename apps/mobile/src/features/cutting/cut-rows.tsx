import type { LabelledLayout } from "@panetally/contracts/cutting/labelled-layouts";
import { describeCut, type PlanContext } from "@panetally/i18n/cutting-text";
import { type ReactNode, useState } from "react";

import { Rows } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

export type Ticks = {
  readonly tickedCuts: ReadonlySet<number>;
  readonly onTick: (planCutIndex: number, isTicked: boolean) => void;
};

const getPlanCutIndex = (
  { firstCutIndex, cuts }: LabelledLayout,
  copyIndex: number,
  cutIndex: number,
): number => firstCutIndex + copyIndex * cuts.length + cutIndex;

/** The index of the first cut on that sheet or bar that is not ticked, or −1. */
export const findNextCut = (
  layout: LabelledLayout,
  copyIndex: number,
  { tickedCuts }: Ticks,
): number =>
  layout.cuts.findIndex((_, index) => !tickedCuts.has(getPlanCutIndex(layout, copyIndex, index)));

const WINDOW_SIZE = 5;

type CutRowsProps = {
  readonly layout: LabelledLayout;
  readonly copyIndex: number;
  readonly context: PlanContext;
  readonly ticks: Ticks;
};

/** Starts at the last cut that was ticked, so that the next one stays in sight together with the diagram. */
export function CutRows({ layout, copyIndex, context, ticks }: CutRowsProps): ReactNode {
  const { t, format } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const cuts = [...layout.cuts.entries()];
  const nextIndex = findNextCut(layout, copyIndex, ticks);
  const start = Math.max(0, (nextIndex < 0 ? cuts.length : nextIndex) - 1);
  const shownCuts =
    isExpanded || cuts.length <= WINDOW_SIZE + 1 ? cuts : cuts.slice(start, start + WINDOW_SIZE);
  return (
    <Rows>
      {shownCuts.map(([index, cut]) => {
        const { instruction, region, result } = describeCut(cut, layout, copyIndex, context);
        const planCutIndex = getPlanCutIndex(layout, copyIndex, index);
        const isTicked = ticks.tickedCuts.has(planCutIndex);
        return (
          <Row
            aria-checked={isTicked}
            details={[region, result]}
            key={index}
            mark={
              <Icon
                name={isTicked ? "ticked" : "unticked"}
                size={24}
                tone={isTicked ? "success" : "neutral"}
              />
            }
            onPress={() => ticks.onTick(planCutIndex, !isTicked)}
            repeatable
            role="checkbox"
            testID="cut"
            title={instruction}
            tone={isTicked ? "neutral" : undefined}
            variant="record"
          />
        );
      })}
      {shownCuts.length < cuts.length ? (
        <Row
          end={<Figure tone="neutral">{format.count(cuts.length)}</Figure>}
          icon="down"
          onPress={() => setIsExpanded(true)}
          testID="action-allCuts"
          title={t("cutting.cuts.all")}
          variant="action"
        />
      ) : null}
    </Rows>
  );
}

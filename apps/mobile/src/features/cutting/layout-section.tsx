import type { LabelledLayout } from "@panetally/contracts/cutting/labelled-layouts";
import {
  describeCut,
  describeSource,
  describeTrim,
  listLegendLines,
  type PlanContext,
} from "@panetally/i18n/cutting-text";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Icon } from "@/components/ui/icon";
import { Column, Split } from "@/components/ui/layout";
import { dotted, Row } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

import { CutDiagram } from "./cut-diagram";

export type Ticks = {
  readonly tickedCuts: ReadonlySet<number>;
  readonly onTick: (cutIndex: number, isTicked: boolean) => void;
};

type LayoutSectionProps = {
  readonly layout: LabelledLayout;
  readonly context: PlanContext;
  /** Null leaves the cuts out. */
  readonly ticks: Ticks | null;
};

type CopyStepperProps = {
  readonly copyIndex: number;
  readonly count: number;
  readonly onChange: (copyIndex: number) => void;
};

/** Identical sheets or bars share a diagram, and each has its own labels and ticks. */
function CopyStepper({ copyIndex, count, onChange }: CopyStepperProps): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <View style={styles.stepper}>
      <IconButton
        disabled={copyIndex === 0}
        icon="previous"
        label={t("cutting.previous")}
        onPress={() => onChange(copyIndex - 1)}
        repeatable
        testID="action-previousCopy"
      />
      <Figure testID="figure-copy">{`${format.count(copyIndex + 1)} / ${format.count(count)}`}</Figure>
      <IconButton
        disabled={copyIndex === count - 1}
        icon="forward"
        label={t("cutting.next")}
        onPress={() => onChange(copyIndex + 1)}
        repeatable
        testID="action-nextCopy"
      />
    </View>
  );
}

export function LayoutSection({ layout, context, ticks }: LayoutSectionProps): ReactNode {
  const { count, cuts, firstCutIndex } = layout;
  const getPlanIndex = (copy: number, cutIndex: number) =>
    firstCutIndex + copy * cuts.length + cutIndex;
  const findNextCut = (copy: number) =>
    cuts.findIndex((_, index) => !ticks?.tickedCuts.has(getPlanIndex(copy, index)));
  const [chosenCopy, setChosenCopy] = useState<number | null>(null);
  // Until the user steps, it follows the first sheet or bar that has a cut left.
  const uncutCopy = Array.from({ length: count }, (_, copy) => copy).find(
    (copy) => findNextCut(copy) >= 0,
  );
  const copyIndex = Math.min(chosenCopy ?? uncutCopy ?? count, count - 1);
  const trim = describeTrim(layout, context);

  return (
    <Column testID="cut-layout">
      <Split
        end={
          count > 1 && <CopyStepper copyIndex={copyIndex} count={count} onChange={setChosenCopy} />
        }
        least={160}
      >
        <Text aria-level={2} role="heading" variant="strong">
          {describeSource(layout, context)}
        </Text>
      </Split>
      <CutDiagram
        context={context}
        copyIndex={copyIndex}
        layout={layout}
        nextCutIndex={ticks ? findNextCut(copyIndex) : undefined}
      />
      <Text testID="cut-legend" variant="small">
        {listLegendLines(layout, copyIndex, context).join("\n")}
      </Text>
      {ticks && trim ? <Text variant="label">{trim}</Text> : null}
      {ticks && cuts.length > 0 ? (
        <GrowingRows
          initialCount={Math.max(8, findNextCut(copyIndex) + 4)}
          items={[...cuts.entries()]}
          renderRow={([index, cut]) => {
            const { instruction, region, result } = describeCut(cut, layout, copyIndex, context);
            const planIndex = getPlanIndex(copyIndex, index);
            const isTicked = ticks.tickedCuts.has(planIndex);
            return (
              <Row
                aria-checked={isTicked}
                details={[dotted(region, result)]}
                key={index}
                mark={
                  <Icon
                    name={isTicked ? "ticked" : "unticked"}
                    size={24}
                    tone={isTicked ? "success" : "neutral"}
                  />
                }
                onPress={() => ticks.onTick(planIndex, !isTicked)}
                repeatable
                role="checkbox"
                testID="cut"
                title={`${index + 1}. ${instruction}`}
                tone={isTicked ? "neutral" : undefined}
                variant="record"
              />
            );
          }}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ stepper: { alignItems: "center", flexDirection: "row" } });

import type { LabelledLayout } from "@panetally/contracts/cutting/labelled-layouts";
import {
  describeSource,
  describeTrim,
  listLegendLines,
  type PlanContext,
} from "@panetally/i18n/cutting-text";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Column, Split } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

import { CutDiagram } from "./cut-diagram";
import { CutRows, findNextCut, type Ticks } from "./cut-rows";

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
  const { count } = layout;
  const [chosenCopy, setChosenCopy] = useState<number | null>(null);
  // Until the user steps, it follows the first sheet or bar that has a cut left.
  const uncutCopy = Array.from({ length: count }, (_, copy) => copy).find(
    (copy) => ticks === null || findNextCut(layout, copy, ticks) >= 0,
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
        nextCutIndex={ticks ? findNextCut(layout, copyIndex, ticks) : undefined}
      />
      <Text testID="cut-legend" variant="small">
        {listLegendLines(layout, copyIndex, context).join("\n")}
      </Text>
      {ticks && trim ? <Text variant="label">{trim}</Text> : null}
      {ticks && layout.cuts.length > 0 ? (
        <CutRows context={context} copyIndex={copyIndex} layout={layout} ticks={ticks} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ stepper: { alignItems: "center", flexDirection: "row" } });

import { JOB_STAGES, type JobStage } from "@panetally/contracts/jobs/summary";
import { stageTotals, type StageTotal } from "@panetally/persistence/queries/jobs";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { Press } from "@/components/ui/press";
import { dotted } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { usePalette } from "@/theme/palette";
import { GUTTER, minimum, radii } from "@/theme/tokens";

import { resetJobFilter } from "./job-filter";

type StageCardProps = StageTotal & {
  readonly isSelected: boolean;
  readonly onLayout?: ViewProps["onLayout"];
};

function StageCard({ stage, jobCount, total, isSelected, onLayout }: StageCardProps): ReactNode {
  const { t, format } = useLocalizer();
  const { quiet, text } = usePalette();
  return (
    <View onLayout={onLayout}>
      <Press
        aria-checked={isSelected}
        onPress={() => resetJobFilter(isSelected ? {} : { stage })}
        role="switch"
        style={[
          styles.card,
          { backgroundColor: quiet, borderColor: isSelected ? text : "transparent" },
        ]}
        testID={`filter-stage-${stage}`}
      >
        <Text variant="label">{t(`jobs.stageNames.${stage}`)}</Text>
        <Figure testID={`figure-stage-${stage}`} tone="neutral" variant="small">
          {dotted(format.count(jobCount), total !== 0 && format.money(total))}
        </Figure>
      </Press>
    </View>
  );
}

/** Each stage that has jobs, with their count and value. A tap shows exactly those jobs. */
export function StageFilter({ selected }: { readonly selected: JobStage | null }): ReactNode {
  const { data: totals = [] } = useQuery(stageTotals, null);
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<JobStage, number>>>({});
  const selectedOffset = selected === null ? undefined : offsets[selected];

  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollView.current?.scrollTo({ x: selectedOffset - 2 * GUTTER, animated: false });
  }, [selectedOffset]);

  // The selected stage stays when its last job moves on, so that it can be switched off.
  const cards = JOB_STAGES.flatMap(
    (stage) =>
      totals.find((total) => total.stage === stage) ??
      (stage === selected ? { stage, jobCount: 0, total: 0 } : []),
  );
  // A single stage with no value would filter nothing and sum nothing.
  if (selected === null && cards.length < 2 && !cards[0]?.total) return null;
  return (
    <ScrollView
      contentContainerStyle={styles.cards}
      horizontal
      keyboardShouldPersistTaps="handled"
      ref={scrollView}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      testID="filter-stage"
    >
      {cards.map((card) => (
        <StageCard
          {...card}
          isSelected={card.stage === selected}
          key={card.stage}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [card.stage]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.control,
    borderWidth: 1,
    minWidth: minimum.touch,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  cards: { gap: 8, paddingHorizontal: GUTTER },
  strip: { marginHorizontal: -GUTTER },
});

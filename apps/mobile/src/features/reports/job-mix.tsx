import type { WorkReport } from "@panetally/persistence/queries/work-report";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Section } from "@/components/ui/card";
import { Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Figure, Text } from "@/components/ui/text";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { GUTTER, minimum, radii } from "@/theme/tokens";

export function JobMixSection({
  report: { jobsByType, scope },
}: {
  readonly report: WorkReport;
}): ReactNode {
  const { t, format } = useLocalizer();
  const { hairline, outline } = usePalette();
  if (jobsByType.length === 0) return null;
  const maxCount = Math.max(...jobsByType.map(({ count }) => count));
  return (
    <Section title={t("reports.figures.jobs")}>
      <Card style={styles.card}>
        {jobsByType.map(({ type, count }) => (
          <Press
            key={type}
            onPress={() => openFigure(scope, { figure: "jobs", type })}
            style={styles.item}
          >
            <Split end={<Figure testID={`figure-${type}`}>{format.count(count)}</Figure>}>
              <Text>{t(`jobs.types.${type}`)}</Text>
            </Split>
            <View style={[styles.line, { backgroundColor: hairline }]}>
              <View
                style={[
                  styles.line,
                  { backgroundColor: outline, width: `${(100 * count) / maxCount}%` },
                ]}
              />
            </View>
          </Press>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 8 },
  item: { gap: 4, minHeight: minimum.touch, paddingHorizontal: GUTTER, paddingVertical: 8 },
  line: { borderRadius: radii.round, height: 4 },
});

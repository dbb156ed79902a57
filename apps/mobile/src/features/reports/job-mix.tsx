import type { YearReport } from "@panetally/persistence/queries/reports";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Column, Split } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

export function JobMix({ jobsByType }: Pick<YearReport, "jobsByType">): ReactNode {
  const { t, format } = useLocalizer();
  const { hairline, outline } = usePalette();
  const most = Math.max(...jobsByType.map(({ count }) => count));
  return (
    <Card>
      {jobsByType.map(({ type, count }) => (
        <Column accessible gap={4} key={type}>
          <Split end={<Figure testID={`figure-${type}`}>{format.count(count)}</Figure>}>
            <Text>{t(`jobs.types.${type}`)}</Text>
          </Split>
          <View style={[styles.line, { backgroundColor: hairline }]}>
            <View
              style={[styles.line, { backgroundColor: outline, width: `${(100 * count) / most}%` }]}
            />
          </View>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { borderRadius: radii.round, height: 4 } });

import type { PeriodReport } from "@panetally/persistence/queries/reports";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Rows, Section } from "@/components/ui/card";
import { Press } from "@/components/ui/press";
import { FittedFigure, Text } from "@/components/ui/text";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import { GUTTER, minimum } from "@/theme/tokens";

/** A name opens the client, and its figure the payments behind it. */
export function TopClientsSection({
  report: { topClients, scope },
}: {
  readonly report: PeriodReport;
}): ReactNode {
  const { t, format } = useLocalizer();
  if (topClients.length === 0) return null;
  return (
    <Section title={t("reports.topClients")}>
      <Rows>
        {topClients.map(({ clientId, name, revenue }) => (
          <View key={clientId} style={styles.row} testID="row">
            <Press
              onPress={() => router.navigate(`/clients/${clientId}`)}
              style={[styles.part, { flexBasis: textRoom(128), flexGrow: 1 }]}
            >
              <Text style={styles.name} variant="strong">
                {name}
              </Text>
            </Press>
            <Press
              aria-label={t("common.labelled", { label: name, value: format.money(revenue) })}
              onPress={() => openFigure(scope, { figure: "revenue", clientId })}
              style={[styles.part, styles.figure]}
            >
              <FittedFigure testID="figure-topClient" variant="strong">
                {format.money(revenue)}
              </FittedFigure>
            </Press>
          </View>
        ))}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { marginStart: "auto" },
  name: { flex: 1 },
  part: {
    alignItems: "center",
    flexDirection: "row",
    maxWidth: "100%",
    minHeight: minimum.row,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  row: { flexDirection: "row", flexWrap: "wrap" },
});

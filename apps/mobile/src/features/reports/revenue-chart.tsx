import type { Money } from "@panetally/contracts/numbers";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FittedFigure, Text } from "@/components/ui/text";
import { MonthBar } from "@/features/reports/month-bar";
import { useLocalizer } from "@/hooks/use-localizer";
import { GUTTER } from "@/theme/tokens";

type RevenueChartProps = {
  readonly amounts: ReadonlyArray<Money>;
  /** Null in another year than this, which opens on its best month. */
  readonly thisMonth: number | null;
};

/** Twelve bars are each narrower than a thumb, so two full-size arrows reach every month too. */
export function RevenueChart({ amounts, thisMonth }: RevenueChartProps): ReactNode {
  const { t, format } = useLocalizer();
  const highest = Math.max(...amounts);
  const [month, setMonth] = useState(thisMonth ?? amounts.indexOf(highest) + 1);
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View accessible aria-live="polite" style={styles.readout}>
          <Text tone="neutral" variant="small">
            {format.monthName(month, "long")}
          </Text>
          <FittedFigure testID="figure-monthRevenue" variant="heading">
            {format.money(amounts[month - 1] ?? 0)}
          </FittedFigure>
        </View>
        <View style={styles.arrows}>
          <IconButton
            disabled={month === 1}
            icon="previous"
            label={t("reports.previousMonth")}
            onPress={() => setMonth(month - 1)}
            repeatable
            testID="action-previousMonth"
            tone="neutral"
          />
          <IconButton
            disabled={month === amounts.length}
            icon="forward"
            label={t("reports.nextMonth")}
            onPress={() => setMonth(month + 1)}
            repeatable
            testID="action-nextMonth"
            tone="neutral"
          />
        </View>
      </View>
      <View aria-label={t("reports.byMonth")} role="radiogroup" style={styles.bars}>
        {amounts.map((amount, index) => (
          <MonthBar
            amount={amount}
            chosen={index + 1 === month}
            highest={highest}
            key={index}
            month={index + 1}
            onPress={() => setMonth(index + 1)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: "row", marginStart: "auto" },
  bars: { flexDirection: "row", paddingHorizontal: 12 },
  card: { paddingHorizontal: 0, paddingVertical: 12 },
  head: { flexDirection: "row", flexWrap: "wrap", paddingEnd: 4, paddingStart: GUTTER },
  readout: { maxWidth: "100%" },
});

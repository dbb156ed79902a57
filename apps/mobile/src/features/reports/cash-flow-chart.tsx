import { monthOf, type Day } from "@panetally/contracts/days";
import { MONTHS_PER_YEAR } from "@panetally/contracts/reports/periods";
import type { MonthlyCashFlow, PeriodReport } from "@panetally/persistence/queries/reports";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Inline, Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { FittedFigure, Text } from "@/components/ui/text";
import { MonthBar } from "@/features/reports/month-bar";
import { openFigure } from "@/features/reports/open-figure";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { useInk } from "@/theme/palette";
import { GUTTER, minimum } from "@/theme/tokens";

// A tax year that starts within a month touches thirteen.
const MAX_BAR_COUNT = 13;

/** This month if the period has it, and otherwise the month with the most revenue. */
function findInitialIndex(months: ReadonlyArray<MonthlyCashFlow>, today: Day): number {
  const currentIndex = months.findIndex(({ from, to }) => from <= today && today <= to);
  const revenues = months.map(({ revenue }) => revenue);
  return currentIndex === -1 ? revenues.lastIndexOf(Math.max(...revenues)) : currentIndex;
}

/** A longer period shows twelve months at a time. */
function listVisibleMonths(
  months: ReadonlyArray<MonthlyCashFlow>,
  chosenIndex: number,
): ReadonlyArray<MonthlyCashFlow> {
  if (months.length <= MAX_BAR_COUNT) return months;
  const start = Math.min(
    chosenIndex - (chosenIndex % MONTHS_PER_YEAR),
    months.length - MONTHS_PER_YEAR,
  );
  return months.slice(start, start + MONTHS_PER_YEAR);
}

/** Twelve bars are each narrower than a thumb, so two full-size arrows reach every month too. */
export function CashFlowChart({
  report: { months, scope },
}: {
  readonly report: PeriodReport;
}): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const colors = { revenue: useInk("default"), spending: useInk("warning") };
  const [chosenIndex, setChosenIndex] = useState(() => findInitialIndex(months, today));
  const chosen = months[chosenIndex];
  if (chosen === undefined) return null;

  const visibleMonths = listVisibleMonths(months, chosenIndex);
  const maxAmount = Math.max(
    ...visibleMonths.flatMap(({ revenue, spending }) => [revenue, spending]),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text aria-live="polite" style={styles.month} variant="strong">
          {format.month(monthOf(chosen.from))}
        </Text>
        <IconButton
          disabled={chosenIndex === 0}
          icon="previous"
          label={t("reports.previousMonth")}
          onPress={() => setChosenIndex(chosenIndex - 1)}
          repeatable
          testID="action-previousMonth"
          tone="neutral"
        />
        <IconButton
          disabled={chosenIndex === months.length - 1}
          icon="forward"
          label={t("reports.nextMonth")}
          onPress={() => setChosenIndex(chosenIndex + 1)}
          repeatable
          testID="action-nextMonth"
          tone="neutral"
        />
      </View>
      <View aria-label={t("reports.byMonth")} role="radiogroup" style={styles.bars}>
        {visibleMonths.map((month) => (
          <MonthBar
            isChosen={month === chosen}
            key={month.from}
            maxAmount={maxAmount}
            month={month}
            onPress={() => setChosenIndex(months.indexOf(month))}
          />
        ))}
      </View>
      <View>
        {(["revenue", "spending"] as const).map((figure) => (
          <Press
            key={figure}
            onPress={() => openFigure(scope, { figure, from: chosen.from, to: chosen.to })}
            style={styles.legend}
          >
            <Split
              end={
                <FittedFigure
                  testID={figure === "revenue" ? "figure-monthRevenue" : "figure-monthSpending"}
                  variant="strong"
                >
                  {format.money(chosen[figure])}
                </FittedFigure>
              }
            >
              <Inline>
                <View style={[styles.swatch, { backgroundColor: colors[figure] }]} />
                <Text>{t(`reports.figures.${figure}`)}</Text>
              </Inline>
            </Split>
          </Press>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", paddingHorizontal: 12 },
  card: { gap: 4, paddingHorizontal: 0, paddingVertical: 4 },
  head: { alignItems: "center", flexDirection: "row", paddingEnd: 4, paddingStart: GUTTER },
  legend: { justifyContent: "center", minHeight: minimum.touch, paddingHorizontal: GUTTER },
  month: { flex: 1 },
  swatch: { borderRadius: 3, height: 10, width: 10 },
});

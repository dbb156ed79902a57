import type { Money } from "@panetally/contracts/numbers";
import type { MonthlyCashFlow } from "@panetally/persistence/queries/reports";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useInk, usePalette } from "@/theme/palette";

type MonthBarProps = {
  readonly month: MonthlyCashFlow;
  readonly maxAmount: Money;
  readonly isChosen: boolean;
  readonly onPress: () => void;
};

const HEIGHT = 144;
// However small an amount is, it must not look like nothing.
const MIN_BAR_HEIGHT = 4;

/** An initial, or only the number where months are numbered: 12月 is wider than its bar. */
const shortenMonthName = (narrowName: string): string => /\d+/.exec(narrowName)?.[0] ?? narrowName;

/** A wide bar for the money in, and a narrow one for the money out. */
export function MonthBar({ month, maxAmount, isChosen, onPress }: MonthBarProps): ReactNode {
  const { t, format } = useLocalizer();
  const { text, outline } = usePalette();
  const spendingColor = useInk("warning");
  const monthNumber = Number(month.from.slice(5, 7));
  // A month whose refunds exceed its payments has no bar. Its figure shows the minus.
  const scaleAmount = (amount: Money) =>
    amount <= 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (HEIGHT * amount) / maxAmount);
  const revenueHeight = Math.max(1, scaleAmount(month.revenue));

  return (
    <Press
      aria-checked={isChosen}
      aria-label={format.list([
        t("common.labelled", {
          label: format.monthName(monthNumber, "long"),
          value: format.money(month.revenue),
        }),
        ...(month.spending === 0
          ? []
          : [
              t("common.labelled", {
                label: t("reports.figures.spending"),
                value: format.money(month.spending),
              }),
            ]),
      ])}
      onPress={onPress}
      repeatable
      role="radio"
      style={styles.column}
      testID={`bar-${monthNumber}`}
    >
      <Svg aria-hidden height={HEIGHT} pointerEvents="none" width="100%">
        <Rect
          fill={isChosen ? text : outline}
          height={revenueHeight}
          rx={Math.min(2, revenueHeight / 2)}
          width="46%"
          x="14%"
          y={HEIGHT - revenueHeight}
        />
        <Line
          stroke={spendingColor}
          strokeWidth={4}
          x1="74%"
          x2="74%"
          y1={HEIGHT}
          y2={HEIGHT - scaleAmount(month.spending)}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={styles.label}
        tone={isChosen ? "default" : "neutral"}
        variant={isChosen ? "captionStrong" : "caption"}
      >
        {shortenMonthName(format.monthName(monthNumber, "narrow"))}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 4, marginHorizontal: "auto", maxWidth: 48, minWidth: 0 },
  // Twelve labels have no room to grow. The chosen month's name above them does.
  label: { fontSize: 12, lineHeight: 18, textAlign: "center" },
});

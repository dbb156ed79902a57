import type { Money } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";

type MonthBarProps = {
  /** January is 1. */
  readonly month: number;
  readonly amount: Money;
  readonly highest: Money;
  readonly chosen: boolean;
  readonly onPress: () => void;
};

const HEIGHT = 144;
// However little was paid in a month, it must not look like nothing.
const LEAST = { empty: 1, paid: 4 };

/** An initial, or only the number where months are numbered: 12月 is wider than its bar. */
const shortest = (narrowName: string): string => /\d+/.exec(narrowName)?.[0] ?? narrowName;

export function MonthBar({ month, amount, highest, chosen, onPress }: MonthBarProps): ReactNode {
  const { t, format } = useLocalizer();
  const { text, outline } = usePalette();
  // A month whose refunds exceed its payments has no bar. Its figure shows the minus.
  const height = amount <= 0 ? LEAST.empty : Math.max(LEAST.paid, (HEIGHT * amount) / highest);
  return (
    <Press
      aria-checked={chosen}
      aria-label={t("common.labelled", {
        label: format.monthName(month, "long"),
        value: format.money(amount),
      })}
      onPress={onPress}
      repeatable
      role="radio"
      style={styles.column}
      testID={`bar-${month}`}
    >
      <Svg aria-hidden height={HEIGHT} pointerEvents="none" width="100%">
        <Rect
          fill={chosen ? text : outline}
          height={height}
          rx={Math.min(3, height / 2)}
          width="64%"
          x="18%"
          y={HEIGHT - height}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={styles.label}
        tone={chosen ? "default" : "neutral"}
        variant={chosen ? "captionStrong" : "caption"}
      >
        {shortest(format.monthName(month, "narrow"))}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 4, minWidth: 0 },
  // Twelve labels have no room to grow. The chosen month's name above them does.
  label: { fontSize: 12, lineHeight: 18, textAlign: "center" },
});

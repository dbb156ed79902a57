import type { Money } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import type { Ink } from "@/theme/palette";
import { GUTTER, minimum } from "@/theme/tokens";
import { useFittingVariant } from "@/theme/typography";

type AmountRowProps = {
  readonly title: string;
  /** It has a line of its own, because it may hold a long amount too. */
  readonly detail?: string | false;
  readonly onPress: () => void;
  /** The figure's test id is `figure-<name>`. */
  readonly name: string;
  readonly amount: Money;
  readonly isTotal?: boolean;
  readonly tone?: Ink;
};

// In a narrower window, or with larger text, a long amount needs the chevron's width.
const MIN_WIDTH_FOR_CHEVRON = 350;

export function AmountRow({
  name,
  amount,
  isTotal,
  tone,
  title,
  detail,
  onPress,
}: AmountRowProps): ReactNode {
  const text = useLocalizer().format.money(amount);
  const hasChevron = useWindowDimensions().width >= textRoom(MIN_WIDTH_FOR_CHEVRON);
  const fittingVariant = useFittingVariant("strong", text.length, 4 * GUTTER);
  const variant = fittingVariant === "strong" && !isTotal ? "body" : fittingVariant;
  return (
    <Press onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <Split
          end={
            <Figure testID={`figure-${name}`} tone={tone} variant={variant}>
              {text}
            </Figure>
          }
          least={120}
        >
          <Text variant={isTotal ? "strong" : "body"}>{title}</Text>
        </Split>
        {detail ? (
          <Text tone="neutral" variant="caption">
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="forward" size={16} tone="neutral" /> : null}
    </Press>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    minHeight: minimum.row,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});

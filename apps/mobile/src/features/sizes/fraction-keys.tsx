import { fractionOf, TAPE_FRACTIONS, withFraction } from "@panetally/contracts/stock/sizes";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Column } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { GUTTER, minimum, radii } from "@/theme/tokens";

type FractionKeysProps = { readonly label: string; readonly side: Field<string> };

/** A number pad has no slash. A key adds its fraction to the inches, and a second tap takes it off. */
export function FractionKeys({ label, side }: FractionKeysProps): ReactNode {
  const { numbers } = useLocalizer();
  const { quiet, text } = usePalette();
  const typed = numbers.parseSide(useValue(side), "in");
  const inches = typed.ok ? (typed.value ?? 0) : null;

  const setFraction = (fraction: number): void => {
    if (inches === null) side.validate();
    else side.set(numbers.sideToField(withFraction(inches, fraction) || null, "in"));
  };

  return (
    <Column aria-label={label} gap={4} role="group">
      <Text tone="neutral" variant="caption">
        {label}
      </Text>
      <ScrollView
        contentContainerStyle={styles.keys}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        {TAPE_FRACTIONS.map((fraction) => {
          const chosen = fractionOf(inches ?? 0) === fraction;
          const written = numbers.sideToField(fraction, "in");
          return (
            <Press
              aria-checked={chosen}
              key={fraction}
              onPress={() => setFraction(chosen ? 0 : fraction)}
              repeatable
              role="checkbox"
              style={[styles.key, { backgroundColor: quiet }, chosen && { borderColor: text }]}
              testID={`fraction-${written}`}
            >
              <Text variant="label">{written}</Text>
            </Press>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radii.control,
    borderWidth: 1,
    justifyContent: "center",
    minHeight: minimum.touch,
    minWidth: 52,
    paddingHorizontal: 8,
  },
  keys: { gap: 4, paddingHorizontal: GUTTER },
  strip: { marginHorizontal: -GUTTER },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Choice } from "@/components/ui/choice-sheet";
import { Pairs } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

type SegmentsProps<Value> = {
  readonly label: string;
  readonly choices: ReadonlyArray<Choice<Value>>;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly testID?: string;
};

/** Two to four short choices, all in sight. */
export function Segments<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  testID,
}: SegmentsProps<Value>): ReactNode {
  const { quiet, card, text } = usePalette();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, { backgroundColor: quiet }]}
      testID={testID}
    >
      <Pairs>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Press
              aria-checked={chosen}
              key={choice.value}
              onPress={() => onChange(choice.value)}
              repeatable
              role="radio"
              style={[styles.segment, chosen && { backgroundColor: card, borderColor: text }]}
              testID={`option-${choice.value}`}
            >
              <Text style={styles.label} tone={chosen ? "default" : "neutral"} variant="label">
                {choice.label}
              </Text>
            </Press>
          );
        })}
      </Pairs>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textAlign: "center" },
  segment: {
    borderColor: "transparent",
    borderRadius: radii.control,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: minimum.control,
    minWidth: minimum.touch,
    paddingHorizontal: 8,
  },
  track: { borderRadius: radii.control, flexDirection: "row", flexWrap: "wrap" },
});

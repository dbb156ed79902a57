import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { Inline } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

import { toAccentColor } from "./branding-values";

// These are stored and printed on white paper, so they do not follow the theme.
const SWATCHES = [
  ["blue", "#1d4ed8"],
  ["teal", "#0f766e"],
  ["green", "#15803d"],
  ["orange", "#c2410c"],
  ["red", "#b91c1c"],
  ["purple", "#6d28d9"],
] as const;

/** A swatch to tap, or the brand's own code to type. */
export function AccentColorField({ field }: { readonly field: Field<string> }): ReactNode {
  const { t } = useLocalizer();
  const { text } = usePalette();
  const chosenColor = toAccentColor(useValue(field));
  const label = t("settings.accent.title");
  return (
    <TextField
      autoCapitalize="none"
      below={
        <Inline aria-label={label} gap={4} role="radiogroup">
          {SWATCHES.map(([name, color]) => (
            <Press
              aria-checked={color === chosenColor}
              aria-label={t(`settings.accent.colors.${name}`)}
              key={name}
              onPress={() => field.set(color === chosenColor ? "" : color)}
              repeatable
              role="radio"
              style={[styles.ring, color === chosenColor && { borderColor: text }]}
              testID={`option-${name}`}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Press>
          ))}
        </Inline>
      }
      content="code"
      field={field}
      hint={t("settings.accent.hint")}
      label={label}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    borderColor: "transparent",
    borderRadius: radii.round,
    borderWidth: 2,
    height: minimum.touch,
    padding: 3,
    width: minimum.touch,
  },
  swatch: { borderRadius: radii.round, flex: 1 },
});

import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlFrame } from "@/components/ui/control-frame";
import { TextEntry, type TextEntryProps } from "@/components/ui/text-entry";
import { useStoreValue, type ReadableStore } from "@/hooks/use-store";
import { usePalette } from "@/theme/palette";
import { minimum } from "@/theme/tokens";
import { useTypeStyle } from "@/theme/typography";

export type InputProps = Omit<
  TextEntryProps,
  "style" | "onFocus" | "onBlur" | "maxLength" | "value"
> & {
  /**
   * A store instead of a `value` prop, which `Overlay` would deliver one commit late. `TextInput`
   * writes a stale value back to the native view, and that ends an IME composition.
   */
  readonly valueStore: ReadableStore<string>;
  readonly invalid?: boolean;
  /** For a cell of a table. */
  readonly isNarrow?: boolean;
  readonly start?: ReactNode;
  readonly end?: ReactNode;
  readonly onFocus?: () => void;
  readonly onBlur?: () => void;
};

export function Input({
  valueStore,
  invalid,
  isNarrow,
  start,
  end,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const value = useStoreValue(valueStore);
  const [focused, setFocused] = useState(false);
  const frame = useControlFrame(invalid, focused);
  const { text, ink } = usePalette();
  // A line height pushes single-line text off centre on iOS.
  const { lineHeight, ...type } = useTypeStyle("body");
  return (
    <View style={[frame, isNarrow && styles.narrow]}>
      {start}
      <TextEntry
        aria-invalid={invalid}
        cursorColor={text}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        placeholderTextColor={ink.neutral}
        style={[
          styles.entry,
          type,
          { color: text },
          props.multiline && { lineHeight, maxHeight: lineHeight * 9 },
        ]}
        value={value}
        {...props}
      />
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    minHeight: minimum.control - 2,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 11,
  },
  narrow: { paddingHorizontal: 6 },
});

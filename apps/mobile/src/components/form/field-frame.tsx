import { describeProblem } from "@panetally/i18n/problem-text";
import { createContext, use, useEffect, useRef, type Context, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useProblem, useSought, type FieldPlace } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

/** Scrolls the surrounding form to a field. */
export const RevealContext: Context<((view: View) => void) | null> = createContext<
  ((view: View) => void) | null
>(null);

export type Labelled = { readonly label: string; readonly hint?: string };

type FieldFrameProps = Partial<Labelled> & {
  readonly field: FieldPlace;
  /** Shows a button that empties an optional picker. */
  readonly onClear?: () => void;
  readonly children?: ReactNode;
  readonly below?: ReactNode;
};

/** A control with its label above, and its hint or error below. */
export function FieldFrame({
  field,
  label = "",
  hint,
  onClear,
  children,
  below,
}: FieldFrameProps): ReactNode {
  const localizer = useLocalizer();
  const problem = useProblem(field);
  const sought = useSought(field);
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (sought?.path === field.path && frame.current) reveal?.(frame.current);
  }, [sought, field.path, reveal]);

  return (
    <View ref={frame} style={styles.frame}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View style={styles.line}>
        <View style={styles.control}>{children}</View>
        {onClear ? (
          <IconButton
            icon="close"
            label={localizer.t("common.clearField", { label })}
            onPress={onClear}
            tone="neutral"
          />
        ) : null}
      </View>
      {problem ? (
        <Text aria-live="polite" role="alert" testID="error" tone="danger" variant="small">
          {describeProblem(problem, localizer)}
        </Text>
      ) : null}
      {hint && !problem ? (
        <Text tone="neutral" variant="caption">
          {hint}
        </Text>
      ) : null}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, minWidth: 0 },
  frame: { gap: 4 },
  line: { alignItems: "center", flexDirection: "row" },
});

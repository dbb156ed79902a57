import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Split } from "@/components/ui/layout";
import { Press, type PressProps } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { textRoom } from "@/theme/fonts";
import type { Ink } from "@/theme/palette";
import { GUTTER, minimum } from "@/theme/tokens";

export type RowProps = Pick<
  PressProps,
  "role" | "aria-checked" | "aria-label" | "repeatable" | "testID"
> & {
  readonly title: string;
  /** Lines of secondary text. Empty ones are left out. */
  readonly details?: ReadonlyArray<string | null | undefined | false>;
  readonly icon?: IconName;
  /** A figure or a badge; several stack. */
  readonly end?: ReactNode;
  /** `record` names a stored thing. `action` does something in place, so it has no chevron. */
  readonly variant?: "plain" | "record" | "action";
  /** Takes the chevron's place. */
  readonly mark?: ReactNode;
  /** The mark drops below the text sooner than leave it narrower than this, at the usual text size. */
  readonly minTextWidth?: number;
  readonly tone?: Ink;
  readonly onPress?: () => void;
};

export function Row({
  title,
  details = [],
  icon,
  end,
  variant = "plain",
  mark,
  minTextWidth,
  tone,
  onPress,
  ...props
}: RowProps): ReactNode {
  const opens = onPress !== undefined && variant !== "action" && mark === undefined;
  const labels = (
    <>
      <Text tone={tone} variant={variant === "plain" ? "body" : "strong"}>
        {title}
      </Text>
      {details.map((detail, index) =>
        detail ? (
          <Text key={index} tone="neutral" variant="small">
            {detail}
          </Text>
        ) : null,
      )}
    </>
  );
  const content = (
    <>
      {icon ? (
        <Icon name={icon} tone={tone ?? (variant === "action" ? "default" : "neutral")} />
      ) : null}
      {end ? (
        <Split end={end} least={112} style={styles.content}>
          {labels}
        </Split>
      ) : (
        <View
          style={[
            styles.content,
            minTextWidth !== undefined && { flexBasis: textRoom(minTextWidth) },
          ]}
        >
          {labels}
        </View>
      )}
      {opens ? <Icon name="forward" size={16} tone="neutral" /> : mark}
    </>
  );
  const style = [styles.row, minTextWidth !== undefined && styles.wrapping];
  return onPress ? (
    <Press onPress={onPress} style={style} {...props}>
      {content}
    </Press>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
}

/** Short facts on one line of a row. */
export const dotted = (...facts: ReadonlyArray<string | null | undefined | false>): string =>
  facts.filter(Boolean).join(" · ");

const styles = StyleSheet.create({
  content: { flexBasis: 0, flexGrow: 1, flexShrink: 1, minWidth: 0 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: minimum.row,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
});

import { use, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { SharedLineContext } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { usePalette, type Ink } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

export type ButtonProps = {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has one filled button. */
  readonly variant?: "filled" | "outline" | "plain" | "danger";
  readonly icon?: IconName;
  readonly pending?: boolean;
  readonly testID?: string;
};

/** For a button that brings its own behaviour. */
export type ButtonLook = Omit<ButtonProps, "onPress" | "pending">;

export function Button({
  label,
  variant = "outline",
  icon,
  pending,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const sharesLine = use(SharedLineContext);
  const { tone, ...paint } = (
    {
      filled: { tone: "inverse", backgroundColor: palette.text },
      outline: { tone: "default", backgroundColor: palette.quiet, borderColor: palette.hairline },
      plain: { tone: "default" },
      danger: { tone: "danger", backgroundColor: palette.tint.danger },
    } as const
  )[variant];
  return (
    <Press aria-busy={pending} style={[styles.button, sharesLine && styles.tall, paint]} {...props}>
      {icon ? <Icon name={icon} tone={tone} /> : null}
      <Text style={styles.label} tone={tone} variant="strong">
        {label}
      </Text>
      {pending ? <Spinner tone={tone} /> : null}
    </Press>
  );
}

type IconButtonProps = Pick<ButtonProps, "label" | "onPress" | "testID"> & {
  readonly icon: IconName;
  readonly tone?: Ink;
  readonly disabled?: boolean;
  readonly repeatable?: boolean;
};

export function IconButton({ icon, label, tone, ...props }: IconButtonProps): ReactNode {
  return (
    <Press aria-label={label} style={styles.iconButton} {...props}>
      <Icon name={icon} size={tone === "neutral" ? 20 : 24} tone={tone} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderColor: "transparent",
    borderCurve: "continuous",
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: "row",
    gap: 8,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: minimum.control,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  iconButton: {
    alignItems: "center",
    height: minimum.touch,
    justifyContent: "center",
    width: minimum.touch,
  },
  label: { flexShrink: 1, textAlign: "center" },
  tall: { flexGrow: 1 },
});

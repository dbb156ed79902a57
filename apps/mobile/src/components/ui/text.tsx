import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useLocalizer } from "@/hooks/use-localizer";
import { useInk, type Ink } from "@/theme/palette";
import { GUTTER } from "@/theme/tokens";
import {
  getTextStyle,
  useFittingVariant,
  type FittedVariant,
  type TextVariant,
} from "@/theme/typography";

export type TextProps = NativeTextProps & { readonly variant?: TextVariant; readonly tone?: Ink };

export function Text({
  variant = "body",
  tone = "default",
  style,
  ...props
}: TextProps): ReactNode {
  const { language } = useLocalizer();
  const color = useInk(tone);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[getTextStyle(language, variant, color), style]}
      {...props}
    />
  );
}

/** A number, in digits of equal width. It is never cut short. */
export function Figure({ style, ...props }: TextProps): ReactNode {
  return <Text style={[styles.figure, style]} {...props} />;
}

type FittedFigureProps = Omit<TextProps, "children" | "variant"> & {
  readonly children: string;
  readonly variant: FittedVariant;
  /** The width of what shares its line. */
  readonly beside?: number;
};

/** A prominent figure, made smaller where a card could not hold it on one line. */
export function FittedFigure({ variant, beside = 0, ...props }: FittedFigureProps): ReactNode {
  return (
    <Figure
      variant={useFittingVariant(variant, props.children.length, 4 * GUTTER + beside)}
      {...props}
    />
  );
}

export function Amount({ value, ...props }: TextProps & { readonly value: number }): ReactNode {
  const { format } = useLocalizer();
  return <Figure {...props}>{format.money(value)}</Figure>;
}

const styles = StyleSheet.create({ figure: { fontVariant: ["tabular-nums"], maxWidth: "100%" } });

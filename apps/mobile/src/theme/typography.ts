import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import type { Language } from "@panetally/contracts/languages";
import type { FontSource } from "expo-font";
import { StyleSheet, useWindowDimensions, type TextStyle } from "react-native";

import { useLocalizer } from "@/hooks/use-localizer";
import { fontFamily, fontSize, textRoom } from "@/theme/fonts";
import { COLUMN_WIDTH } from "@/theme/tokens";

export const FONT_FILES: Record<string, FontSource> = { Inter_400Regular, Inter_500Medium };

// Lines are about 1.5 high, which Devanagari needs.
const SCALE = {
  caption: { size: 12, line: 18, weight: "400" },
  captionStrong: { size: 12, line: 18, weight: "500" },
  small: { size: 14, line: 21, weight: "400" },
  label: { size: 14, line: 21, weight: "500" },
  body: { size: 16, line: 24, weight: "400" },
  strong: { size: 16, line: 24, weight: "500" },
  heading: { size: 18, line: 27, weight: "500" },
  title: { size: 24, line: 34, weight: "500" },
} as const;

export type TextVariant = keyof typeof SCALE;

export type TypeStyle = {
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly fontWeight: "400" | "500";
  readonly lineHeight: number;
};

function getTypeStyle(language: Language, variant: TextVariant): TypeStyle {
  const { size, line, weight } = SCALE[variant];
  return {
    fontFamily: fontFamily(weight === "400" ? "Inter_400Regular" : "Inter_500Medium", language),
    fontSize: fontSize(size),
    fontWeight: weight,
    lineHeight: fontSize(line),
  };
}

export function useTypeStyle(variant: TextVariant): TypeStyle {
  const { language } = useLocalizer();
  return getTypeStyle(language, variant);
}

const textStyleCache = new Map<string, TextStyle>();

/** Returns one shared style per combination, so that mounting a row builds no text styles. */
export function getTextStyle(language: Language, variant: TextVariant, color: string): TextStyle {
  const key = `${language} ${variant} ${color}`;
  const style =
    textStyleCache.get(key) ??
    StyleSheet.create({ text: { ...getTypeStyle(language, variant), color } }).text;
  textStyleCache.set(key, style);
  return style;
}

/** About the width of that many digits, at the usual text size. */
export const textWidth = (characters: number, variant: TextVariant): number =>
  characters * SCALE[variant].size * 0.6;

const LARGEST_FIRST = ["title", "heading", "strong", "label"] as const;
export type FittedVariant = (typeof LARGEST_FIRST)[number];

/** Steps down from `largest` until the text fits one line of the screen, less `margins`. */
export function useFittingVariant(
  largest: FittedVariant,
  characters: number,
  margins: number,
): TextVariant {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - margins;
  const fits = (variant: TextVariant): boolean => textRoom(textWidth(characters, variant)) <= room;
  return (
    LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(largest)).find(fits) ??
    (fits("label") ? "label" : "captionStrong")
  );
}

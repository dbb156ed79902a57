import type { Language } from "@panetally/contracts/languages";
import { PixelRatio, Platform } from "react-native";

// iOS picks Han glyph shapes by the device's language unless a family is named.
const IOS_FAMILIES: Partial<Record<Language, string>> = { ja: "Hiragino Sans", zh: "PingFang SC" };

export const fontFamily = (inter: string, language: Language): string =>
  (Platform.OS === "ios" ? IOS_FAMILIES[language] : undefined) ?? inter;

/** The phone applies the user's text size itself. */
export const fontSize = (points: number): number => points;

/** A width that holds text, and so grows with the user's text size. */
export const textRoom = (points: number): number => points * PixelRatio.getFontScale();

import { createContext, use, type Context } from "react";

import { palettes, type Palette, type Tone } from "@/theme/tokens";

export const PaletteContext: Context<Palette> = createContext(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);

/** `neutral` is secondary text. */
export type Ink = Tone | "default" | "inverse";

export function useInk(ink: Ink): string {
  const palette = usePalette();
  if (ink === "default") return palette.text;
  return ink === "inverse" ? palette.inverse : palette.ink[ink];
}

import type * as Phone from "./fonts";

const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The page's `lang` picks the glyph shapes that Inter lacks. */
export const fontFamily: typeof Phone.fontFamily = (inter) => `${inter}, sans-serif`;

export const fontSize: typeof Phone.fontSize = (points) => points * scale;

export const textRoom: typeof Phone.textRoom = fontSize;

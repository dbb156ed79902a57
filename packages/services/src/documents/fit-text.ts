import type { Rectangle } from "@panetally/optimiser/plan";

import { type Markup, markup } from "./markup";

const MIN_FONT_SIZE = 9.5;
const MAX_FONT_SIZE = 17;
const LINE_HEIGHT = 1.2;
const PADDING_SHARE = 0.06;

/** In ems. SVG cannot measure text, so it errs on the wide side. */
const estimateWidth = (text: string): number =>
  Array.from(text).reduce((width, character) => {
    if (" ·.,/".includes(character)) return width + 0.32;
    if (character >= "\u2E80") return width + 1;
    return width + (/[A-Zmw]/.test(character) ? 0.82 : 0.62);
  }, 0);

const fitFontSize = (lines: ReadonlyArray<string>, width: number, height: number): number =>
  Math.min(
    MAX_FONT_SIZE,
    (width * (1 - 2 * PADDING_SHARE)) / Math.max(...lines.map(estimateWidth)),
    (height * (1 - 2 * PADDING_SHARE)) / (lines.length * LINE_HEIGHT),
  );

/** Centres the first of `candidates` whose lines can be read inside `box`, turned if need be. Null if none can. */
export function renderFittedText(
  candidates: ReadonlyArray<ReadonlyArray<string>>,
  { x, y, width, height }: Rectangle,
): Markup | null {
  const fitted = candidates
    .flatMap((lines) => [
      { lines, angle: 0, fontSize: fitFontSize(lines, width, height) },
      { lines, angle: -90, fontSize: fitFontSize(lines, height, width) },
    ])
    .find(({ fontSize }) => fontSize >= MIN_FONT_SIZE);
  if (fitted === undefined) return null;

  const { lines, angle, fontSize } = fitted;
  const centre = `${(x + width / 2).toFixed(1)} ${(y + height / 2).toFixed(1)}`;
  const texts = lines.map((line, index) => {
    const baseline = fontSize * ((index - (lines.length - 1) / 2) * LINE_HEIGHT + 0.35);
    return markup`<text y="${baseline.toFixed(1)}" font-weight="${index === 0 ? "700" : "400"}">${line}</text>`;
  });
  return markup`<g transform="${`translate(${centre}) rotate(${angle})`}" font-size="${fontSize.toFixed(1)}">${texts}</g>`;
}

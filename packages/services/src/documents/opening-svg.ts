import {
  drawLine,
  drawOpening,
  fitOpening,
  type Size,
} from "@panetally/contracts/openings/drawing";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import type { Measure } from "@panetally/contracts/stock/records";
import type { Localizer } from "@panetally/i18n/localizer";

import { markup, type Markup } from "./markup";

type DrawingColors = {
  readonly frame: string;
  readonly glass: string;
  readonly dimension: string;
};

export const PRINT_COLORS: DrawingColors = {
  frame: "#3d4650",
  glass: "#dceefa",
  dimension: "#686868",
};

export type DrawnOpening = Size & {
  readonly style: OpeningStyle;
  /** Without them, there are no dimension lines. */
  readonly labels?: { readonly width: string; readonly height: string };
};

type Outline = ReturnType<typeof fitOpening>;

const EDGE_MARGIN = 1;
const DIMENSION_MARGIN = 14;
const DIMENSION_OFFSET = 4;
const TICK = 1.5;

/** Null for a row that has one side or no style. */
export function toDrawnOpening(
  row: { readonly sides: ReadonlyArray<number>; readonly style?: OpeningStyle | null },
  measure: Measure,
  { format }: Localizer,
): DrawnOpening | null {
  const [width, height] = row.sides;
  if (!row.style || width === undefined || height === undefined) return null;
  const labels = { width: format.side(width, measure), height: format.side(height, measure) };
  return { style: row.style, width, height, labels };
}

function renderDimensions(
  { x, y, width, height }: Outline,
  labels: NonNullable<DrawnOpening["labels"]>,
  color: string,
): Markup {
  const top = y - DIMENSION_OFFSET;
  const left = x - DIMENSION_OFFSET;
  const lines = [
    drawLine([x, top], [x + width, top]),
    drawLine([left, y], [left, y + height]),
    ...[x, x + width].map((tickX) => drawLine([tickX, top - TICK], [tickX, top + TICK])),
    ...[y, y + height].map((tickY) => drawLine([left - TICK, tickY], [left + TICK, tickY])),
  ];
  const widthOrigin = `${(x + width / 2).toFixed(1)} ${(top - 2.5).toFixed(1)}`;
  const heightOrigin = `${(left - 2.5).toFixed(1)} ${(y + height / 2).toFixed(1)}`;
  return markup`<path d="${lines.join("")}" fill="none" stroke="${color}" stroke-width="0.4"/><g fill="${color}" font-size="7" font-family="sans-serif" text-anchor="middle"><text transform="translate(${widthOrigin})">${labels.width}</text><text transform="translate(${heightOrigin}) rotate(-90)">${labels.height}</text></g>`;
}

/** The one drawing for screens and pages. `box` is the size of its view box. */
export function renderOpeningSvg(opening: DrawnOpening, box: Size, colors: DrawingColors): Markup {
  const margin = opening.labels ? DIMENSION_MARGIN : EDGE_MARGIN;
  const outline = fitOpening(opening, {
    x: margin,
    y: margin,
    width: box.width - margin - EDGE_MARGIN,
    height: box.height - margin - EDGE_MARGIN,
  });
  const { frame, glass, swing, marks } = drawOpening(opening.style, outline);
  const paths = [
    frame && markup`<path d="${frame}" fill="${colors.frame}"/>`,
    markup`<path d="${glass}" fill="${colors.glass}" stroke-width="0.6"/>`,
    swing && markup`<path d="${swing}" stroke-dasharray="2 1.5" stroke-width="0.6"/>`,
    marks && markup`<path d="${marks}" stroke-linecap="round" stroke-width="1"/>`,
  ];
  const dimensions = opening.labels
    ? renderDimensions(outline, opening.labels, colors.dimension)
    : null;
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${`0 0 ${box.width} ${box.height}`}"><g fill="none" stroke="${colors.frame}" stroke-width="0.6" stroke-linejoin="round">${paths}</g>${dimensions}</svg>`;
}

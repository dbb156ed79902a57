import { STYLE_GEOMETRIES, type Hinge, type OpeningStyle, type StyleGeometry } from "./styles";

export type Size = { readonly width: number; readonly height: number };
type Point = readonly [x: number, y: number];
type Rectangle = Size & { readonly x: number; readonly y: number };

/** The layers of a drawing in painting order, each as SVG path data. */
export type DrawingPaths = {
  readonly frame: string;
  readonly glass: string;
  /** Dashed lines that meet at the hinged side. */
  readonly swing: string;
  /** Hinges, a handle, sliding arrows and the cross of a fixed pane. */
  readonly marks: string;
};

// A sliver would vanish at its true scale.
const MIN_SIDE = 5;
const MAX_FRAME_WIDTH = 2.4;

/** By panel count, the way that each panel slides. */
const SLIDE_DIRECTIONS: Readonly<Record<number, ReadonlyArray<ReadonlyArray<-1 | 1>>>> = {
  2: [[1], [-1]],
  3: [[1], [-1, 1], [-1]],
  4: [[], [-1], [1], []],
};

export const drawLine = (...points: ReadonlyArray<Point>): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;

const drawRectangle = ({ x, y, width, height }: Rectangle): string =>
  `${drawLine([x, y], [x + width, y], [x + width, y + height], [x, y + height])}Z`;

/** `xRatio` and `yRatio` run from 0 to 1 across `rectangle`. */
const getPoint = ({ x, y, width, height }: Rectangle, xRatio: number, yRatio: number): Point => [
  x + width * xRatio,
  y + height * yRatio,
];

const insetRectangle = ({ x, y, width, height }: Rectangle, inset: number): Rectangle => ({
  x: x + inset,
  y: y + inset,
  width: width - 2 * inset,
  height: height - 2 * inset,
});

/** `along` runs along the hinged side, and `across` from it to the opposite side. */
function getHingePoint(pane: Rectangle, hinge: Hinge, along: number, across: number): Point {
  const distance = hinge === "left" || hinge === "top" ? across : 1 - across;
  return hinge === "left" || hinge === "right"
    ? getPoint(pane, distance, along)
    : getPoint(pane, along, distance);
}

function drawSwing(pane: Rectangle, hinge: Hinge): string {
  return drawLine(
    getHingePoint(pane, hinge, 0, 1),
    getHingePoint(pane, hinge, 0.5, 0),
    getHingePoint(pane, hinge, 1, 1),
  );
}

/** Countries differ on which side the swing lines point to, so the hinges are drawn too. */
function drawHardware(pane: Rectangle, hinge: Hinge, hasHandle: boolean): string {
  const drawBar = (start: number, end: number, across: number) =>
    drawLine(getHingePoint(pane, hinge, start, across), getHingePoint(pane, hinge, end, across));
  return (
    drawBar(0.14, 0.28, 0.04) +
    drawBar(0.72, 0.86, 0.04) +
    (hasHandle ? drawBar(0.42, 0.58, 0.86) : "")
  );
}

function drawArrow(pane: Rectangle, direction: -1 | 1): string {
  const [x, y] = getPoint(pane, 0.5, 0.5);
  const reach = direction * Math.min(pane.width * 0.32, 7);
  const head = Math.min(pane.width * 0.22, pane.height * 0.35, 2.5);
  const tip: Point = [x + reach, y];
  const headX = x + reach - direction * head;
  return drawLine([x - reach, y], tip) + drawLine([headX, y - head], tip, [headX, y + head]);
}

function drawCross(pane: Rectangle): string {
  const [x, y] = getPoint(pane, 0.5, 0.5);
  const arm = Math.min(pane.width * 0.25, pane.height * 0.25, 2.5);
  return drawLine([x - arm, y], [x + arm, y]) + drawLine([x, y - arm], [x, y + arm]);
}

function drawMarks(
  { kind, hinge, panelCount }: StyleGeometry,
  pane: Rectangle,
  index: number,
): string {
  if (hinge !== null) return drawHardware(pane, hinge, kind === "door");
  if (kind === "fixed") return drawCross(pane);
  if (kind !== "sliding") return "";
  const directions = SLIDE_DIRECTIONS[panelCount]?.[index] ?? [];
  return directions.map((direction) => drawArrow(pane, direction)).join("") || drawCross(pane);
}

/** `opening` to scale, in the middle of `box`. Only the ratio of its sides matters. */
export function fitOpening(opening: Size, box: Rectangle): Rectangle {
  const scale = Math.min(box.width / opening.width, box.height / opening.height);
  const width = Math.max(opening.width * scale, MIN_SIDE);
  const height = Math.max(opening.height * scale, MIN_SIDE);
  return {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}

export function drawOpening(style: OpeningStyle, outline: Rectangle): DrawingPaths {
  const geometry = STYLE_GEOMETRIES[style];
  const { kind, hinge, panelCount } = geometry;
  const isFramed = kind !== "pane" && kind !== "run";
  const frameWidth = isFramed
    ? Math.min(MAX_FRAME_WIDTH, outline.height / 8, outline.width / panelCount / 8)
    : 0;
  const inner = insetRectangle(outline, frameWidth / 2);
  const panelWidth = inner.width / panelCount;
  const panes = Array.from({ length: panelCount }, (_, index) => {
    const pane = insetRectangle(
      { ...inner, x: inner.x + index * panelWidth, width: panelWidth },
      frameWidth / 2,
    );
    // A door has a deep bottom rail.
    return kind === "door" ? { ...pane, height: pane.height * 0.92 } : pane;
  });
  return {
    frame: isFramed ? drawRectangle(outline) : "",
    glass: panes.map(drawRectangle).join(""),
    swing: hinge === null ? "" : panes.map((pane) => drawSwing(pane, hinge)).join(""),
    marks: panes.map((pane, index) => drawMarks(geometry, pane, index)).join(""),
  };
}

import type {
  KeptRemnant,
  LabelledLayout,
  PlacedPiece,
} from "@panetally/contracts/cutting/labelled-layouts";
import { measureRemnant } from "@panetally/contracts/cutting/offcuts";
import { getStockShape } from "@panetally/contracts/stock/whole-stock";
import { type PlanContext, selectPieces, toDisplaySides } from "@panetally/i18n/cutting-text";
import type { Rectangle } from "@panetally/optimiser/plan";
import type { Size } from "@panetally/optimiser/problem";

import { renderFittedText } from "./fit-text";
import { type Markup, markup } from "./markup";

type DiagramColors = Readonly<
  Record<"line" | "piece" | "offcut" | "hatch" | "cut" | "background", string>
>;

export type DiagramOptions = {
  /** The room that it may take, in the units of its view box. */
  readonly maxSize: Size;
  /** The sheet or bar whose labels it shows. Null shows those of all. */
  readonly copyIndex: number | null;
  /** The cut that is drawn bold. Everything outside its part in hand is faded. */
  readonly nextCutIndex?: number;
  readonly numbersCuts?: boolean;
  readonly colors: DiagramColors;
};

const BAR_HEIGHT = 52;
const HATCH_SPACING = 7;
/** Room for the outline and for a cut's number. */
const MARGIN = 2;
const NUMBER_RADIUS = 6.5;

const formatNumbers = (...numbers: ReadonlyArray<number>): string =>
  numbers.map((number) => number.toFixed(1)).join(" ");

const drawRectangle = ({ x, y, width, height }: Rectangle): string =>
  `M${formatNumbers(x, y)}h${formatNumbers(width)}v${formatNumbers(height)}H${formatNumbers(x)}z`;

/** Diagonals over the whole stock. The pieces and offcuts are painted over them. */
function drawHatch({ width, height }: Size): string {
  let path = "";
  for (let sum = HATCH_SPACING; sum < width + height; sum += HATCH_SPACING) {
    const x = Math.min(sum, width);
    const y = Math.min(sum, height);
    path += `M${formatNumbers(x, sum - x)}L${formatNumbers(sum - y, y)}`;
  }
  return path;
}

type Lines = ReadonlyArray<string>;

/** From the fullest caption to the shortest. */
function listCaptions(
  titles: ReadonlyArray<Lines>,
  sides: ReadonlyArray<string>,
): ReadonlyArray<Lines> {
  const stacked = sides.map((side, index) => (index === 0 ? side : `× ${side}`));
  const sizes = [[sides.join(" × ")], stacked];
  return [...titles.flatMap((title) => sizes.map((size) => [...title, ...size])), ...titles];
}

const SHORT_LABEL_LENGTH = 7;

function shortenLabel(label: string): string {
  const characters = Array.from(label);
  return characters.length > SHORT_LABEL_LENGTH
    ? `${characters.slice(0, SHORT_LABEL_LENGTH - 1).join("")}…`
    : label;
}

function listPieceCaptions(placement: PlacedPiece, copyIndex: number | null, context: PlanContext) {
  const { format } = context.localizer;
  const labels = new Set(selectPieces(placement, copyIndex).flatMap(({ label }) => label ?? []));
  const label = format.list([...labels]);
  const { mark } = placement;
  const labelTexts = label === "" ? [] : [label, shortenLabel(label)];
  const labelledTitles = labelTexts.flatMap((text) => [[`${mark} · ${text}`], [mark, text]]);
  return listCaptions(
    [...labelledTitles, [mark]],
    toDisplaySides(placement, context).map((side) => format.side(side, context.measure)),
  );
}

function listRemnantCaptions(remnant: KeptRemnant, copyIndex: number | null, context: PlanContext) {
  const { t, format } = context.localizer;
  const { sides, measure } = measureRemnant(remnant, context.stockSize);
  const codes = remnant.codes.filter((_, index) => (copyIndex ?? index) === index);
  const word = t("cutting.offcuts.one");
  return listCaptions(
    codes.length === 0 ? [[word]] : [[format.list(codes)], [word]],
    sides.map((side) =>
      measure === context.measure ? format.side(side, measure) : format.sides([side], measure),
    ),
  );
}

/** The one diagram for screens and pages: to scale, with the waste hatched and kept offcuts tinted and dashed. */
export function renderCutSvg(
  layout: LabelledLayout,
  context: PlanContext,
  { maxSize, copyIndex, nextCutIndex, numbersCuts, colors }: DiagramOptions,
): Markup {
  const { size, placements, keptRemnants, cuts } = layout;
  const isBar = getStockShape(context.stockSize) === "bar";
  const margin = numbersCuts ? NUMBER_RADIUS + 1 : MARGIN;
  const widthScale = (maxSize.width - 2 * margin) / size.width;
  const scaleX = isBar
    ? widthScale
    : Math.min(widthScale, (maxSize.height - 2 * margin) / size.height);
  const scaleY = isBar ? BAR_HEIGHT : scaleX;
  const toBox = ({ x, y, width, height }: Rectangle): Rectangle => ({
    x: x * scaleX,
    y: y * scaleY,
    width: width * scaleX,
    height: height * scaleY,
  });
  const drawAll = (rectangles: ReadonlyArray<Rectangle>) =>
    rectangles.map(toBox).map(drawRectangle).join("");
  const toLine = ({ region, axis, offset }: LabelledLayout["cuts"][number]): Rectangle =>
    toBox({ ...region, [axis]: region[axis] + offset, [axis === "x" ? "width" : "height"]: 0 });

  const stock = toBox({ x: 0, y: 0, ...size });
  const captions = [
    ...placements.map((each) =>
      renderFittedText(listPieceCaptions(each, copyIndex, context), toBox(each)),
    ),
    ...keptRemnants.map((each) =>
      renderFittedText(listRemnantCaptions(each, copyIndex, context), toBox(each)),
    ),
  ];
  const nextCut = nextCutIndex === undefined ? undefined : cuts[nextCutIndex];
  const highlight =
    nextCut &&
    markup`<path d="${drawRectangle(stock) + drawAll([nextCut.region])}" fill="${colors.background}" fill-opacity="0.7" fill-rule="evenodd"/><path d="${drawRectangle(toLine(nextCut))}" stroke="${colors.cut}" stroke-width="4"/>`;
  // A number stands a little way in from the start of its cut, where no other cut of that part begins.
  const numbers = (numbersCuts && !isBar ? cuts : [])
    .map(toLine)
    .map(({ x, y, width, height }, index) => {
      const centre = formatNumbers(x + Math.min(width / 2, 16), y + Math.min(height / 2, 16));
      return markup`<g transform="${`translate(${centre})`}"><circle r="${String(NUMBER_RADIUS)}"/><text y="3" font-size="8.5" fill="${colors.piece}">${String(index + 1)}</text></g>`;
    });

  const width = stock.width + 2 * margin;
  const height = stock.height + 2 * margin;
  return markup`<svg xmlns="http://www.w3.org/2000/svg" width="${formatNumbers(width)}" height="${formatNumbers(height)}" viewBox="${formatNumbers(-margin, -margin, width, height)}"><path d="${drawHatch(stock)}" stroke="${colors.hatch}" stroke-width="0.8"/><g stroke="${colors.line}" fill="none"><path d="${drawAll(keptRemnants)}" fill="${colors.offcut}" stroke-dasharray="5 3"/><path d="${cuts.map(toLine).map(drawRectangle).join("")}" stroke-width="0.5"/><path d="${drawAll(placements)}" fill="${colors.piece}" stroke-width="1.2"/><path d="${drawRectangle(stock)}" stroke-width="1.5"/></g>${highlight ?? null}<g fill="${colors.line}" font-family="sans-serif" text-anchor="middle">${captions}${numbers}</g></svg>`;
}

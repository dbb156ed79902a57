import {
  type LabelledLayout,
  listFreedPieces,
  type PlacedPiece,
  toDisplaySide,
} from "@panetally/contracts/cutting/labelled-layouts";
import type { PlanDefect } from "@panetally/contracts/cutting/plans";
import type { CutPiece, Offcut } from "@panetally/contracts/cutting/records";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { toBaseLength } from "@panetally/contracts/stock/lengths";
import type { Rack } from "@panetally/contracts/stock/rack";
import type { Measure, StockSize } from "@panetally/contracts/stock/records";
import { getStockShape, type StockShape } from "@panetally/contracts/stock/whole-stock";

import type { Localizer } from "./localizer";

const joinFacts = (...facts: ReadonlyArray<string | null | undefined>): string =>
  facts.filter(Boolean).join(" · ");

export const formatWholeCount = (count: number, shape: StockShape, { format }: Localizer): string =>
  format.quantityOf(count * THOUSANDTHS, shape);

/** "3 sheets and 4 offcuts" */
export function describeStockCount(
  {
    stock,
    wholeCount,
    offcutCount,
  }: Pick<Rack, "wholeCount" | "offcutCount"> & { readonly stock: Pick<StockSize, "sides"> },
  localizer: Localizer,
): string {
  const whole = formatWholeCount(wholeCount, getStockShape(stock), localizer);
  const offcuts = localizer.t("cutting.offcuts.count", { count: offcutCount });
  if (offcutCount === 0) return whole;
  return wholeCount === 0 ? offcuts : localizer.t("cutting.wholeAndOffcuts", { whole, offcuts });
}

export const describeOffcut = ({ code, sides, measure }: Offcut, { format }: Localizer): string =>
  joinFacts(code, format.sides(sides, measure));

export const getPieceName = ({ label, partName }: CutPiece): string => joinFacts(label, partName);

export const describePiece = (piece: CutPiece, { format }: Localizer): string =>
  joinFacts(getPieceName(piece), format.sides(piece.sides, piece.measure));

const MAX_NAMED_PIECES = 5;

export function describeUncuttable(pieces: ReadonlyArray<CutPiece>, localizer: Localizer): string {
  const { t, format } = localizer;
  const names = pieces.slice(0, MAX_NAMED_PIECES).map((piece) => describePiece(piece, localizer));
  if (pieces.length > names.length)
    names.push(t("survey.sizes.more", { number: format.count(pieces.length - names.length) }));
  return t("cutting.errors.uncuttable", { pieces: format.list(names) });
}

export const describeDefect = (defect: PlanDefect, { t, format }: Localizer): string =>
  defect.reason === "offcutGone"
    ? t("cutting.defects.offcutGone", { codes: format.list(defect.codes) })
    : t(`cutting.defects.${defect.reason}`);

/** What the texts of one plan's layouts depend on. */
export type PlanContext = {
  readonly stockSize: StockSize;
  readonly measure: Measure;
  readonly localizer: Localizer;
};

/** "2 sheets · 3210 × 2250 mm", or the offcut. */
export const describeSource = (
  { offcut, count }: LabelledLayout,
  { stockSize, localizer }: PlanContext,
): string =>
  offcut === null
    ? joinFacts(
        formatWholeCount(count, getStockShape(stockSize), localizer),
        localizer.format.sides(stockSize.sides, stockSize.measure),
      )
    : `${localizer.t("cutting.offcuts.one")} ${describeOffcut(offcut, localizer)}`;

/** Null if the layout is cut as it comes. */
export const describeTrim = (
  { offcut }: LabelledLayout,
  { stockSize, localizer }: PlanContext,
): string | null =>
  offcut !== null || stockSize.trim === 0
    ? null
    : localizer.t(`cutting.cuts.trim.${getStockShape(stockSize)}`, {
        length: localizer.format.sides([stockSize.trim], stockSize.measure),
      });

/** With `copyIndex`, the piece on that sheet or bar, and with null, those on all of them. */
export const selectPieces = (
  { pieces }: PlacedPiece,
  copyIndex: number | null,
): ReadonlyArray<CutPiece> =>
  pieces.flatMap((piece, index) =>
    piece !== null && (copyIndex ?? index) === index ? [piece] : [],
  );

const listNames = (pieces: ReadonlyArray<CutPiece>, { format }: Localizer): string =>
  format.list([...new Set(pieces.map(getPieceName).filter(Boolean))]);

type Extents = { readonly width: number; readonly height: number };

/** The sides that a bar or a sheet has, in the plan's measure. */
export const toDisplaySides = (
  { width, height }: Extents,
  { stockSize, measure }: PlanContext,
): ReadonlyArray<number> =>
  [width, height].slice(0, stockSize.sides.length).map((length) => toDisplaySide(length, measure));

/** One line for each size on a sheet or bar: its mark, its size, how many, and what they are for. */
export function listLegendLines(
  { placements }: LabelledLayout,
  copyIndex: number | null,
  context: PlanContext,
): ReadonlyArray<string> {
  const { localizer } = context;
  const groupsByMark = new Map<string, [PlacedPiece, ...Array<PlacedPiece>]>();
  for (const placement of placements) {
    const group = groupsByMark.get(placement.mark);
    if (group === undefined) groupsByMark.set(placement.mark, [placement]);
    else group.push(placement);
  }
  // Z comes before AA.
  const entries = [...groupsByMark].sort(
    ([left], [right]) => left.length - right.length || (left < right ? -1 : 1),
  );
  return entries.map(([, group]) => {
    const [placement] = group;
    const pieces = group.flatMap((each) => selectPieces(each, copyIndex));
    const { sides, measure } = pieces[0] ?? {
      ...context,
      sides: toDisplaySides(placement, context),
    };
    const size = localizer.format.sizeRow({ sides, pieces: group.length }, measure);
    return joinFacts(placement.mark, size, listNames(pieces, localizer));
  });
}

export type CutText = {
  readonly instruction: string;
  /** The size of the part in hand. Null for a bar. */
  readonly region: string | null;
  /** The pieces that come free, if any. */
  readonly result: string | null;
};

export function describeCut(
  cut: LabelledLayout["cuts"][number],
  layout: LabelledLayout,
  copyIndex: number | null,
  context: PlanContext,
): CutText {
  const { stockSize, measure, localizer } = context;
  const { t, format } = localizer;
  const isBar = getStockShape(stockSize) === "bar";
  const length = format.sides([toDisplaySide(cut.offset, measure)], measure);
  const kerf = Number(toBaseLength(stockSize.kerf, stockSize.measure));
  // On a printed sheet the marks are enough, and keep its cuts on the page of its diagram.
  const namesPieces = isBar || copyIndex !== null;
  const freed = listFreedPieces(cut, layout.placements, kerf).map((placement) =>
    joinFacts(
      placement.mark,
      namesPieces ? listNames(selectPieces(placement, copyIndex), localizer) : null,
    ),
  );
  return {
    instruction: t(`cutting.cuts.${isBar ? "bar" : cut.axis}`, { length }),
    region: isBar
      ? null
      : t("cutting.cuts.region", {
          size: format.sides(toDisplaySides(cut.region, context), measure),
        }),
    result: freed.length === 0 ? null : t("cutting.cuts.result", { pieces: freed.join(" + ") }),
  };
}

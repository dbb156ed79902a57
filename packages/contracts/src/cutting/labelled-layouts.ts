import type { Rectangle } from "@panetally/optimiser/plan";
import type { Size } from "@panetally/optimiser/problem";
import * as Arrays from "effect/Array";
import * as Records from "effect/Record";

import { fromBaseLength } from "../stock/lengths";
import { type Measure, SIDE_SCALE } from "../stock/records";
import { getSourceSize } from "./plans";
import { getSizeKey, groupBySize } from "./problem";
import type { CutLayout, CutList, CutPiece, CutPlan } from "./records";

type ListedPiece = CutPiece & Pick<CutList, "jobId">;

export type PlacedPiece = Rectangle & {
  /** The letters that stand for its size throughout the plan. */
  readonly mark: string;
  /** One for each sheet or bar of the layout. Null where the piece's job has been deleted. */
  readonly pieces: ReadonlyArray<ListedPiece | null>;
};

export type KeptRemnant = Rectangle & {
  /** One for each sheet or bar of the layout, once the plan is finished. */
  readonly codes: ReadonlyArray<string>;
};

/** A layout with its pieces and offcuts named. */
export type LabelledLayout = Pick<CutLayout, "offcut" | "count" | "cuts"> & {
  readonly size: Size;
  readonly placements: ReadonlyArray<PlacedPiece>;
  readonly keptRemnants: ReadonlyArray<KeptRemnant>;
  /** The index that `CutPlan.tickedCuts` has for its first cut. */
  readonly firstCutIndex: number;
};

const LETTER_COUNT = 26;

/** A to Z, then AA. */
const formatMark = (index: number): string =>
  (index < LETTER_COUNT ? "" : formatMark(Math.floor(index / LETTER_COUNT) - 1)) +
  String.fromCharCode(65 + (index % LETTER_COUNT));

/** Hands the pieces of each size out in the order of cutting, so that those of one opening stay together. */
export function labelLayouts(
  { layouts, stockSize, newOffcuts }: Pick<CutPlan, "layouts" | "stockSize" | "newOffcuts">,
  cutLists: ReadonlyArray<Pick<CutList, "jobId" | "pieces">>,
): ReadonlyArray<LabelledLayout> {
  const listed = cutLists.flatMap(({ jobId, pieces }) =>
    pieces.map((piece) => ({ ...piece, jobId })),
  );
  const queues = Records.map(groupBySize(listed, stockSize), (group) =>
    group.flatMap((piece) => Arrays.replicate(piece, piece.pieces)),
  );
  const codes = newOffcuts.map(({ code }) => code);
  const marks = new Map<string, string>();
  let cutCount = 0;

  return layouts.map((layout) => {
    const keys = layout.placements.map((placement) => getSizeKey(placement, stockSize));
    for (const key of keys) marks.set(key, marks.get(key) ?? formatMark(marks.size));
    const copies = Arrays.makeBy(layout.count, () => ({
      pieces: keys.map((key) => queues[key]?.shift()),
      codes: codes.splice(0, layout.keptRemnants.length),
    }));
    const firstCutIndex = cutCount;
    cutCount += layout.cuts.length * layout.count;
    return {
      ...layout,
      firstCutIndex,
      size: getSourceSize(layout, stockSize),
      placements: layout.placements.map((placement, index) => ({
        ...placement,
        mark: marks.get(keys[index] ?? "") ?? "",
        pieces: copies.map(({ pieces }) => pieces[index] ?? null),
      })),
      keptRemnants: layout.keptRemnants.map((remnant, index) => ({
        ...remnant,
        codes: copies.flatMap((copy) => copy.codes[index] ?? []),
      })),
    };
  });
}

/** The measure in which a plan's cuts are given: that of its pieces, unless they differ. */
export function getPlanMeasure(
  { stockSize }: Pick<CutPlan, "stockSize">,
  pieces: ReadonlyArray<CutPiece>,
): Measure {
  const [measure, ...others] = new Set(pieces.map((piece) => piece.measure));
  return measure !== undefined && others.length === 0 ? measure : stockSize.measure;
}

/** 0.1 mm, or 1/64 in. */
const DISPLAY_STEPS: Readonly<Record<Measure, number>> = {
  mm: SIDE_SCALE / 10,
  cm: SIDE_SCALE / 100,
  in: SIDE_SCALE / 64,
};

/** Converts a base length. One that mixes inches and millimetres is rounded to what a tape can show. */
export function toDisplaySide(length: number, measure: Measure): number {
  const side = fromBaseLength(BigInt(length), measure);
  const isTypedDecimal = measure === "in" && side % (SIDE_SCALE / 1000) === 0;
  return isTypedDecimal ? side : Math.round(side / DISPLAY_STEPS[measure]) * DISPLAY_STEPS[measure];
}

type Cut = CutLayout["cuts"][number];

/** The pieces that `cut` sets free: at most one on each of its sides. `kerf` is a base length. */
export function listFreedPieces(
  { region, axis, offset }: Cut,
  placements: ReadonlyArray<PlacedPiece>,
  kerf: number,
): ReadonlyArray<PlacedPiece> {
  const [extent, crossAxis, crossExtent] =
    axis === "x" ? (["width", "y", "height"] as const) : (["height", "x", "width"] as const);
  const line = region[axis] + offset;
  const regionEnd = region[axis] + region[extent];
  const spanning = placements.filter(
    (placement) =>
      placement[crossAxis] === region[crossAxis] && placement[crossExtent] === region[crossExtent],
  );
  return spanning.filter((placement) => {
    const end = placement[axis] + placement[extent];
    return (
      (placement[axis] === region[axis] && end === line) ||
      (placement[axis] === line + kerf && end === regionEnd)
    );
  });
}

import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { CutListId, CutPlanId, JobId, MaterialId, OffcutId } from "../ids";
import { Quantity, wholeNumber } from "../number-schemas";
import {
  MaterialUsage,
  MAX_LABEL_LENGTH,
  Measure,
  OpeningVersion,
  SizeRow,
  StockSize,
} from "../stock/records";
import { optionalText, requiredText } from "../text";

/** A remnant on the rack. The material's quantity includes it. */
export const Offcut = Schema.Struct({
  id: OffcutId,
  materialId: MaterialId,
  /** To write on it. */
  code: requiredText(10),
  measure: Measure,
  sides: SizeRow.fields.sides,
  /** Rounded down, so that the offcuts of a sheet never come to more than the sheet. */
  quantity: Quantity,
});
export type Offcut = typeof Offcut.Type;

/** Identical pieces, as they were when they were copied. */
export const CutPiece = Schema.Struct({
  /** Null for a typed size and for a piece that is cut again, which no need counts. */
  opening: Schema.NullOr(OpeningVersion),
  /** Whether the piece is the opening itself, and no part of a recipe. */
  isWholeOpening: Schema.Boolean,
  label: optionalText(MAX_LABEL_LENGTH),
  partName: optionalText(MAX_LABEL_LENGTH),
  measure: Measure,
  sides: SizeRow.fields.sides,
  pieces: wholeNumber(1, 10 ** 8),
});
export type CutPiece = typeof CutPiece.Type;

const WholeNumber = wholeNumber(0, Number.MAX_SAFE_INTEGER);

/** In base lengths, from the top left corner. Everything on a bar has a `y` of 0 and a `height` of 1. */
const Rectangle = Schema.Struct({
  x: WholeNumber,
  y: WholeNumber,
  width: WholeNumber,
  height: WholeNumber,
});

/** The optimiser's `Layout`, with a copy of its offcut. A placement finds its piece by its size. */
export const CutLayout = Schema.Struct({
  offcut: Schema.NullOr(Offcut),
  count: wholeNumber(1, 10 ** 6),
  placements: Schema.Array(Rectangle),
  cuts: Schema.Array(
    Schema.Struct({ region: Rectangle, axis: Schema.Literals(["x", "y"]), offset: WholeNumber }),
  ),
  keptRemnants: Schema.Array(Rectangle),
});
export type CutLayout = typeof CutLayout.Type;

/** How to cut one material for the jobs of its cut lists. */
export const CutPlan = Schema.Struct({
  id: CutPlanId,
  materialId: MaterialId,
  createdAt: Timestamp,
  /** Null until the cutting is done. */
  finishedAt: Schema.NullOr(Timestamp),
  /** False while `layouts` are the first ones found, which the plan's screen goes on to improve. */
  isOptimised: Schema.Boolean,
  /** The material's, when `layouts` were worked out. */
  stockSize: StockSize,
  /** Indexes into all the plan's cuts, counted through each sheet or bar of each layout. */
  tickedCuts: Schema.Array(WholeNumber),
  /** Once finished, one for each kept remnant of each sheet or bar, in their order. */
  newOffcuts: Schema.Array(Offcut),
  layouts: Schema.Array(CutLayout),
});
export type CutPlan = typeof CutPlan.Type;

/** A usage as it was before a plan took its pieces over. */
export const ReplacedUsage = Schema.Struct({
  ...MaterialUsage.fields,
  /** What the plan left of it. */
  keptQuantity: Quantity,
});
export type ReplacedUsage = typeof ReplacedUsage.Type;

/** One job's part of a plan. */
export const CutList = Schema.Struct({
  id: CutListId,
  cutPlanId: CutPlanId,
  jobId: JobId,
  /** The plan's, so that a job's needs are read without the plan. */
  materialId: MaterialId,
  pieces: Schema.Array(CutPiece),
  /** Those that finishing removed or reduced. An undo restores them. */
  replacedUsages: Schema.Array(ReplacedUsage),
});
export type CutList = typeof CutList.Type;

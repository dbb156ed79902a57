import * as Schema from "effect/Schema";

import { CutPlanId, JobId, MaterialId, MaterialUsageId, OffcutId } from "../ids";
import { wholeNumber } from "../number-schemas";
import { toBaseLength, toMillimetres } from "../stock/lengths";
import { type Measure, StockSize } from "../stock/records";
import { listSideIssues } from "../stock/size-inputs";
import { rule } from "../validation";
import { CutLayout, CutPiece, Offcut } from "./records";

type Sides = { readonly sides: ReadonlyArray<number>; readonly measure: Measure };

const listIssues = ({ sides, measure }: Sides, field = "sides") =>
  listSideIssues(sides, measure).flatMap((issue, index) =>
    issue === null ? [] : [{ path: [field, index], issue }],
  );

const hasLikelySides = Schema.makeFilter<Sides>((size) => listIssues(size));

/** No saw takes more. A larger kerf was typed in another measure. */
const MAX_KERF_MM = 20;

const getShortestSide = ({ sides, measure }: Sides): bigint =>
  toBaseLength(Math.min(...sides), measure);

export const StockSizeInput = Schema.Struct({ materialId: MaterialId, ...StockSize.fields }).check(
  hasLikelySides,
  rule("sideTooLarge", ({ kerf, measure }) => toMillimetres(kerf, measure) <= MAX_KERF_MM, {
    at: "kerf",
  }),
  rule(
    "overStockSize",
    (size) => 2n * toBaseLength(size.trim, size.measure) < getShortestSide(size),
    {
      at: "trim",
    },
  ),
  rule(
    "overStockSize",
    (size) => 2n * toBaseLength(size.minimumStrip, size.measure) < getShortestSide(size),
    { at: "minimumStrip" },
  ),
  rule("invalid", ({ sides, minimumOffcut }) => sides.length === minimumOffcut.length),
  Schema.makeFilter<StockSize>(({ minimumOffcut, measure }) =>
    listIssues({ sides: minimumOffcut, measure }, "minimumOffcut"),
  ),
);
export type StockSizeInput = typeof StockSizeInput.Type;

export const OffcutRef = Schema.Struct({ id: OffcutId });
export type OffcutRef = typeof OffcutRef.Type;

export const OffcutInput = Schema.Struct({
  /** Null for a new offcut. */
  id: Schema.NullOr(OffcutId),
  materialId: MaterialId,
  measure: Offcut.fields.measure,
  sides: Offcut.fields.sides,
}).check(hasLikelySides);
export type OffcutInput = typeof OffcutInput.Type;

export const CutPlanRef = Schema.Struct({ id: CutPlanId });
export type CutPlanRef = typeof CutPlanRef.Type;

export const NewCutPlan = Schema.Struct({
  materialId: MaterialId,
  lists: Schema.Array(Schema.Struct({ jobId: JobId, pieces: Schema.Array(CutPiece) })),
  /** Unfinished plans of the material, which the new one takes the place of. */
  mergedPlanIds: Schema.Array(CutPlanId),
}).check(
  rule("invalid", ({ lists }) => new Set(lists.map(({ jobId }) => jobId)).size === lists.length),
);
export type NewCutPlan = typeof NewCutPlan.Type;

export const ReplanInput = Schema.Struct({
  id: CutPlanId,
  /** Without it, a piece that can no longer be cut refuses the new plan. */
  dropsUncuttable: Schema.optional(Schema.Boolean),
});
export type ReplanInput = typeof ReplanInput.Type;

export const LayoutsInput = Schema.Struct({
  id: CutPlanId,
  /** The one that `layouts` were worked out for. */
  stockSize: StockSize,
  layouts: Schema.Array(CutLayout),
});
export type LayoutsInput = typeof LayoutsInput.Type;

export const TickInput = Schema.Struct({
  id: CutPlanId,
  cutIndex: wholeNumber(0, 10 ** 6),
  isTicked: Schema.Boolean,
});
export type TickInput = typeof TickInput.Type;

export const PlanFinishInput = Schema.Struct({
  id: CutPlanId,
  /** Usages that the plan would replace, and that the user says were for something else. */
  keptUsageIds: Schema.Array(MaterialUsageId),
});
export type PlanFinishInput = typeof PlanFinishInput.Type;

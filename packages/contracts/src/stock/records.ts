import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { withKind } from "../field-kinds";
import { JobId, MaterialId, MaterialUsageId, StockAdjustmentId } from "../ids";
import { Money, PositiveQuantity, Quantity, SignedQuantity, wholeNumber } from "../number-schemas";
import { Note, requiredText, Supplier } from "../text";
import { rule } from "../validation";

export const MATERIAL_UNITS = [
  "m2",
  "ft2",
  "m",
  "ft",
  "piece",
  "sheet",
  "bar",
  "set",
  "tube",
  "roll",
  "box",
  "kg",
  "l",
] as const;

/** Stored as these keys and shown translated. Any other unit is shown as typed. */
export const BUILT_IN_UNITS = [...MATERIAL_UNITS, "hour", "day"] as const;
export type BuiltInUnit = (typeof BUILT_IN_UNITS)[number];
export const MAX_UNIT = 40;

export const MEASURES = ["mm", "cm", "in"] as const;
export const Measure = Schema.Literals(MEASURES);
export type Measure = typeof Measure.Type;

/** A side is in millionths of its measure, which holds 64ths of an inch exactly. */
export const SIDE_SCALE = 1_000_000;
export const MAX_SIZE_ROWS = 100;
const MAX_SIDE = 1_000_000;

export const Side = withKind(Schema.Number, { kind: "quantity", scale: SIDE_SCALE }).check(
  rule("invalid", Number.isInteger),
  rule("notPositive", (side) => side > 0),
  rule("atMost", (side) => side <= MAX_SIDE * SIDE_SCALE, { limit: MAX_SIDE }),
);

/** Width and height for an area, or one length. */
export const SizeRow = Schema.Struct({
  sides: Schema.Array(Side).check(rule("invalid", ({ length }) => length === 1 || length === 2)),
  pieces: wholeNumber(1, 100_000),
});
export type SizeRow = typeof SizeRow.Type;

export const Sizes = Schema.Struct({
  measure: Measure,
  rows: Schema.Array(SizeRow).check(
    rule("required", (rows) => rows.length > 0),
    rule("tooMany", (rows) => rows.length <= MAX_SIZE_ROWS, { limit: MAX_SIZE_ROWS }),
  ),
});
export type Sizes = typeof Sizes.Type;

export const Material = Schema.Struct({
  id: MaterialId,
  name: requiredText(200),
  unit: requiredText(MAX_UNIT),
  quantity: Quantity,
  unitCost: Money,
  lowStockThreshold: Quantity,
  /** Such a material is never low. */
  isBoughtToOrder: Schema.Boolean,
  archivedAt: Schema.NullOr(Timestamp),
  updatedAt: Timestamp,
});
export type Material = typeof Material.Type;

export const MaterialUsage = Schema.Struct({
  id: MaterialUsageId,
  jobId: JobId,
  materialId: MaterialId,
  quantity: PositiveQuantity,
  unitCostAtUse: Money,
  note: Note,
  sizes: Schema.NullOr(Sizes),
  usedAt: Timestamp,
});
export type MaterialUsage = typeof MaterialUsage.Type;

export const ADJUSTMENT_REASONS = ["purchase", "usage", "correction"] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

/** A `costChange` moves no stock. Its `unitCost` is the one that the user typed. */
const CORRECTION_KINDS = ["opening", "recount", "writeOff", "costChange"] as const;
export type CorrectionKind = (typeof CORRECTION_KINDS)[number];

export const StockAdjustment = Schema.Struct({
  id: StockAdjustmentId,
  materialId: MaterialId,
  jobId: Schema.NullOr(JobId),
  delta: SignedQuantity,
  reason: Schema.Literals(ADJUSTMENT_REASONS),
  /** Null for a breakage or a mistake, and for any reason other than `correction`. */
  kind: Schema.NullOr(Schema.Literals(CORRECTION_KINDS)),
  /** A purchase's price without tax, or else the material's unit cost at the time. Null if unknown. */
  unitCost: Schema.NullOr(Money),
  supplier: Supplier,
  note: Note,
  createdAt: Timestamp,
});
export type StockAdjustment = typeof StockAdjustment.Type;

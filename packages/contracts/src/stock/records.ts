import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { withKind } from "../field-kinds";
import { CutPlanId, JobId, MaterialId, MaterialUsageId, StockAdjustmentId } from "../ids";
import { Money, PositiveQuantity, Quantity, SignedQuantity, wholeNumber } from "../number-schemas";
import { OPENING_STYLES } from "../openings/styles";
import { Note, requiredText, Supplier, Text } from "../text";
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
export const MAX_SIZE_ROWS = 500;
export const MAX_LABEL_LENGTH = 60;
const MAX_SIDE = 1_000_000;

export const Side = withKind(Schema.Number, { kind: "quantity", scale: SIDE_SCALE }).check(
  rule("invalid", Number.isInteger),
  rule("notPositive", (side) => side > 0),
  rule("atMost", (side) => side <= MAX_SIDE * SIDE_SCALE, { limit: MAX_SIDE }),
);

const Pieces = wholeNumber(1, 100_000);
const Checksum = wholeNumber(0, 2 ** 32 - 1);

/** An opening as it was when its size was copied. The ids are no references, since either record may be deleted. */
export const OpeningVersion = Schema.Struct({
  id: Text,
  /** Of its measure, sides and style. */
  checksum: Checksum,
  pieces: Pieces,
  productId: Schema.NullOr(Text),
});
export type OpeningVersion = typeof OpeningVersion.Type;

/** Width and height for an area, or one length. */
export const SizeRow = Schema.Struct({
  sides: Schema.Array(Side).check(rule("invalid", ({ length }) => length === 1 || length === 2)),
  pieces: Pieces,
  label: Schema.optionalKey(requiredText(MAX_LABEL_LENGTH)),
  /** A row with a style is drawn. */
  style: Schema.optionalKey(Schema.Literals(OPENING_STYLES)),
  opening: Schema.optionalKey(OpeningVersion),
});
export type SizeRow = typeof SizeRow.Type;

/** How a measured size becomes the size that is charged. */
export const Charging = Schema.Struct({
  /** Of `step`, and of a product's allowances. */
  measure: Measure,
  /** Each side is taken up to a multiple of it. */
  step: Schema.NullOr(Side),
  /** For each piece, in the unit of the price. */
  minimum: Quantity,
});
export type Charging = typeof Charging.Type;

export const Sizes = Schema.Struct({
  measure: Measure,
  rows: Schema.Array(SizeRow).check(
    rule("required", (rows) => rows.length > 0),
    rule("tooMany", (rows) => rows.length <= MAX_SIZE_ROWS, { limit: MAX_SIZE_ROWS }),
  ),
  charging: Schema.optionalKey(Charging),
  /** The product of the rows' openings. It is no reference, since the product may be deleted. */
  productId: Schema.optionalKey(Text),
});
export type Sizes = typeof Sizes.Type;

/** A length that may be 0, in millionths of its measure. */
const Allowance = withKind(Schema.Number, { kind: "quantity", scale: SIDE_SCALE }).check(
  rule("invalid", Number.isInteger),
  rule("negative", (length) => length >= 0),
  rule("atMost", (length) => length <= MAX_SIDE * SIDE_SCALE, { limit: MAX_SIDE }),
);

/** The sheet or the bar that a material is bought as, and how it is cut. */
export const StockSize = Schema.Struct({
  /** Of every length here. */
  measure: Measure,
  sides: SizeRow.fields.sides,
  /** One sheet or bar in the material's unit. It is read only for a unit such as kg, which neither measures nor counts them. */
  wholeQuantity: PositiveQuantity,
  kerf: Allowance,
  /** At each edge of a whole sheet, or each end of a whole bar. */
  trim: Allowance,
  /** The smallest remnant that is kept. */
  minimumOffcut: SizeRow.fields.sides,
  /** The narrowest strip that can be broken off. 0 for a bar. */
  minimumStrip: Allowance,
  /** False for a bar. */
  canRotate: Schema.Boolean,
});
export type StockSize = typeof StockSize.Type;

/** What it takes to convert between whole sheets or bars and `unit`. */
export const WholeStock = Schema.Struct({
  unit: requiredText(MAX_UNIT),
  measure: Measure,
  sides: StockSize.fields.sides,
  wholeQuantity: StockSize.fields.wholeQuantity,
});
export type WholeStock = typeof WholeStock.Type;

export const Material = Schema.Struct({
  id: MaterialId,
  name: requiredText(200),
  unit: requiredText(MAX_UNIT),
  quantity: Quantity,
  unitCost: Money,
  lowStockThreshold: Quantity,
  /** Such a material is never low. */
  isBoughtToOrder: Schema.Boolean,
  /** Null for a material that is not cut from sheets or bars. */
  stockSize: Schema.NullOr(StockSize),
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
  /** Set if the usage was logged from the job's needs: that of the material's need at the time. */
  needChecksum: Schema.NullOr(Checksum),
  /** Set if finishing that plan logged the usage. */
  cutPlanId: Schema.NullOr(CutPlanId),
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

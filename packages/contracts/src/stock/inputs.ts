import * as Schema from "effect/Schema";

import { JobId, MaterialId, MaterialUsageId } from "../ids";
import { Money, Percent, PositiveQuantity, Quantity } from "../number-schemas";
import { Note, Supplier } from "../text";
import { rule } from "../validation";
import { Material, MaterialUsage, StockAdjustment, type AdjustmentReason } from "./records";

export const MaterialRef = Schema.Struct({ id: MaterialId });
export type MaterialRef = typeof MaterialRef.Type;

export const NewMaterial = Schema.Struct({
  name: Material.fields.name,
  unit: Material.fields.unit,
  quantity: Quantity,
  unitCost: Money,
  lowStockThreshold: Quantity,
});
export type NewMaterial = typeof NewMaterial.Type;

export const MaterialEdit = Schema.Struct({
  id: MaterialId,
  ...NewMaterial.fields,
  /** Null unless a new one was typed: stock may have moved while the form was open. */
  quantity: Schema.NullOr(Quantity),
});
export type MaterialEdit = typeof MaterialEdit.Type;

export const DIRECTIONS = ["add", "remove"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A correction goes either way. */
export const FIXED_DIRECTION: Readonly<Record<AdjustmentReason, Direction | null>> = {
  purchase: "add",
  usage: "remove",
  correction: null,
};

export const StockChange = Schema.Struct({
  materialId: MaterialId,
  reason: StockAdjustment.fields.reason,
  direction: Schema.Literals(DIRECTIONS),
  /** The size of the change, whose sign is in `direction`. */
  delta: PositiveQuantity,
  /** The price without tax. This and the next three fields apply only to a purchase. */
  unitCost: Schema.NullOr(Money),
  /** The tax on top of the price, which the business gets back. */
  taxPercent: Percent,
  supplier: Supplier,
  createsExpense: Schema.Boolean,
  /** Whether `delta` and `unitCost` are by the sheet or bar. */
  isByWhole: Schema.optional(Schema.Boolean),
  note: Note,
}).check(
  rule("invalid", ({ reason, direction }) => (FIXED_DIRECTION[reason] ?? direction) === direction, {
    at: "direction",
  }),
  rule("invalid", ({ reason, unitCost }) => reason === "purchase" || unitCost === null, {
    at: "unitCost",
  }),
);
export type StockChange = typeof StockChange.Type;

export const getSignedDelta = ({
  direction,
  delta,
}: Pick<StockChange, "direction" | "delta">): number => (direction === "add" ? delta : -delta);

export const Recount = Schema.Struct({
  materialId: MaterialId,
  quantity: Quantity,
  /** Whether `quantity` is of whole sheets or bars, without the offcuts. */
  isByWhole: StockChange.fields.isByWhole,
  note: Note,
});
export type Recount = typeof Recount.Type;

export const StockChangeOrRecount = Schema.Union([
  StockChange,
  Schema.Struct({ ...Recount.fields, reason: Schema.Literal("recount") }),
]);
export type StockChangeOrRecount = typeof StockChangeOrRecount.Type;

export const BoughtToOrderInput = Schema.Struct({
  id: MaterialId,
  isBoughtToOrder: Schema.Boolean,
});
export type BoughtToOrderInput = typeof BoughtToOrderInput.Type;

export const UsageRef = Schema.Struct({ id: MaterialUsageId });
export type UsageRef = typeof UsageRef.Type;

const amountUsed = { quantity: PositiveQuantity, sizes: MaterialUsage.fields.sizes, note: Note };

export const NewUsage = Schema.Struct({ jobId: JobId, materialId: MaterialId, ...amountUsed });
export type NewUsage = typeof NewUsage.Type;

export const UsageEdit = Schema.Struct({
  id: MaterialUsageId,
  unitCostAtUse: Money,
  ...amountUsed,
});
export type UsageEdit = typeof UsageEdit.Type;

export const UsageFormInput = Schema.Struct({
  ...NewUsage.fields,
  unitCostAtUse: UsageEdit.fields.unitCostAtUse,
});
export type UsageFormInput = typeof UsageFormInput.Type;

export const UsagesOfJob = Schema.Struct({ jobId: JobId });
export type UsagesOfJob = typeof UsagesOfJob.Type;

export const TypedUnit = Schema.Struct({ otherUnit: Material.fields.unit });

/** Unlike a tax or a discount, a markup may pass 100%. */
export const Markup = Schema.Struct({ markupPercent: Quantity });

import type { Line } from "@panetally/contracts/billing/records";
import type { SizeRow, Sizes } from "@panetally/contracts/stock/records";
import { calculateQuantity, getChargedSize } from "@panetally/contracts/stock/sizes";
import type { Localizer } from "@panetally/i18n/localizer";

import { toDrawnOpening, type DrawnOpening } from "./opening-svg";

export type SizeView = {
  readonly label: string | null;
  /** The measured size with its pieces, then any remark on it. */
  readonly details: ReadonlyArray<string>;
  readonly drawing: DrawnOpening | null;
};

function describeChargedSize(
  row: SizeRow,
  { measure, charging }: Sizes,
  unit: string,
  { t, format }: Localizer,
): ReadonlyArray<string> {
  const charged = charging ? getChargedSize({ ...row, measure }, unit, charging) : null;
  if (charged === null) return [];
  const size =
    charged.kind === "minimum"
      ? format.quantityOf(charged.quantity, unit)
      : format.sides(charged.sides, charged.measure);
  return [t("document.chargedAs", { size })];
}

/** The line's unit, or null if a typed quantity has replaced the one that its sizes come to. */
export const getChargedUnit = ({
  sizes,
  unit,
  quantity,
}: Pick<Line, "sizes" | "unit" | "quantity">): string | null =>
  sizes?.charging !== undefined && calculateQuantity(sizes, unit) === quantity ? unit : null;

/** With `chargedUnit`, a row whose charged size differs says so. */
export function listSizeViews(
  sizes: Sizes | null,
  chargedUnit: string | null,
  localizer: Localizer,
): ReadonlyArray<SizeView> {
  if (sizes === null) return [];
  return sizes.rows.map((row) => ({
    label: row.label ?? null,
    details: [
      localizer.format.sizeRow(row, sizes.measure),
      ...(chargedUnit === null ? [] : describeChargedSize(row, sizes, chargedUnit, localizer)),
    ],
    drawing: toDrawnOpening(row, sizes.measure, localizer),
  }));
}

/** On one line, for a size without its drawing. */
export const formatSizeView = ({ label, details }: SizeView): string =>
  (label === null ? details : [label, ...details]).join(" · ");

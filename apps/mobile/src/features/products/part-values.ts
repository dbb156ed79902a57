import type { MaterialId } from "@panetally/contracts/ids";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import { PartLength, RecipePart } from "@panetally/contracts/products/records";
import { listTemplateParts } from "@panetally/contracts/products/templates";
import type { Measure } from "@panetally/contracts/stock/records";
import { decodeOr } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { ReadNumber } from "@/components/form/use-form";
import { createPreviewReader } from "@/features/product-form/preview-reader";

/** A decimal pad has no minus key, so the allowance's sign is a field of its own. */
export type LengthValues = {
  readonly side: PartLength["side"];
  readonly divisor: string;
  readonly sign: "less" | "plus";
  readonly allowance: string;
};

export type PartValues = {
  readonly name: string;
  readonly count: string;
  readonly materialId: MaterialId | null;
  readonly lengths: ReadonlyArray<LengthValues>;
};

export const createLengthValues = (side: PartLength["side"], divisor = 1): LengthValues => ({
  side,
  divisor: String(divisor),
  sign: "less",
  allowance: "",
});

export const BLANK_PART: PartValues = {
  name: "",
  count: "1",
  materialId: null,
  lengths: [createLengthValues("width")],
};

export const listTemplateValues = (
  style: OpeningStyle,
  { t }: Localizer,
): ReadonlyArray<PartValues> =>
  listTemplateParts(style).map(({ name, count, lengths }) => ({
    name: t(`products.partNames.${name}`),
    count: String(count),
    materialId: null,
    lengths: lengths.map(({ side, divisor }) => createLengthValues(side, divisor)),
  }));

export const toPartValues = (
  part: RecipePart,
  measure: Measure,
  numbers: NumberFields,
): PartValues => ({
  name: part.name ?? "",
  count: numbers.toField(part.count, "quantity"),
  materialId: part.materialId,
  lengths: part.lengths.map(({ side, divisor, allowance }) => ({
    ...createLengthValues(side, divisor),
    sign: allowance > 0 ? "plus" : "less",
    allowance: numbers.sideToField(Math.abs(allowance), measure),
  })),
});

/** A blank allowance stays null, which the schema reports as required. */
function parseLengthValues(
  { side, sign }: LengthValues,
  measure: Measure,
  number: ReadNumber,
): Record<keyof PartLength, unknown> {
  const allowance = number("allowance", { side: measure });
  return {
    side,
    divisor: number("divisor", "whole"),
    allowance: allowance && (sign === "less" ? -allowance : allowance),
  };
}

/** `number` takes paths within `part`. */
export const parsePartValues = (
  part: PartValues,
  measure: Measure,
  number: ReadNumber,
): Record<keyof RecipePart, unknown> => ({
  name: part.name,
  count: number("count", "quantity"),
  materialId: part.materialId,
  lengths: part.lengths.map((length, index) =>
    parseLengthValues(length, measure, (path, kind) => number(`lengths.${index}.${path}`, kind)),
  ),
});

/** Null until `length` is complete and valid. */
export const previewLength = (
  length: LengthValues,
  measure: Measure,
  numbers: NumberFields,
): PartLength | null =>
  decodeOr(
    PartLength,
    parseLengthValues(length, measure, createPreviewReader(length, numbers)),
    null,
  );

/** Null until `part` is complete and valid. */
export const previewPart = (
  part: PartValues,
  measure: Measure,
  numbers: NumberFields,
): RecipePart | null =>
  decodeOr(RecipePart, parsePartValues(part, measure, createPreviewReader(part, numbers)), null);

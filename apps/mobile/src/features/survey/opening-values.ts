import type { JobId, OpeningId } from "@panetally/contracts/ids";
import type { Opening } from "@panetally/contracts/openings/records";
import { DEFAULT_STYLE } from "@panetally/contracts/openings/styles";
import type { Measure } from "@panetally/contracts/stock/records";
import type { NumberFields } from "@panetally/i18n/number-fields";
import { randomUUID } from "expo-crypto";

import type { ReadNumber } from "@/components/form/use-form";
import { DEFAULT_PIECES } from "@/features/sizes/typed-sizes";

type TypedFields = Record<"label" | "width" | "height" | "pieces" | "note", string>;

export type OpeningValues = Omit<Opening, keyof TypedFields> & Readonly<TypedFields>;

/** A new row takes the product and the style of `previous`. */
export const createBlankValues = (
  jobId: JobId,
  measure: Measure,
  previous?: Pick<Opening, "style" | "productId">,
): OpeningValues => ({
  id: randomUUID() as OpeningId,
  jobId,
  measure,
  label: "",
  width: "",
  height: "",
  pieces: "",
  style: previous?.style ?? DEFAULT_STYLE,
  productId: previous?.productId ?? null,
  note: "",
  isLeftOut: false,
});

export const toOpeningValues = (opening: Opening, numbers: NumberFields): OpeningValues => ({
  ...opening,
  label: opening.label ?? "",
  width: numbers.sideToField(opening.width, opening.measure),
  height: numbers.sideToField(opening.height, opening.measure),
  pieces: numbers.toField(opening.pieces, "whole"),
  note: opening.note ?? "",
});

export const toOpeningInput = (
  values: OpeningValues,
  readNumber: ReadNumber,
): Record<keyof Opening, unknown> => ({
  ...values,
  width: readNumber("width", { side: values.measure }),
  height: readNumber("height", { side: values.measure }),
  pieces: readNumber("pieces", "whole") ?? DEFAULT_PIECES,
});

export const isBlankOpening = ({ label, width, height, note }: OpeningValues): boolean =>
  [label, width, height, note].every((text) => text.trim() === "");

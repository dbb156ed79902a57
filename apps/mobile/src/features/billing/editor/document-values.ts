import type { DocumentInput, LineInput } from "@panetally/contracts/billing/inputs";
import type { DiscountType } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { NumberKind } from "@panetally/i18n/typed-numbers";

import type { ReadNumber } from "@/components/form/use-form";

export type LineValues = Pick<LineInput, "description" | "unit" | "sizes"> & {
  /** Tells lines apart while they are added and removed. */
  readonly key: number;
  readonly quantity: string;
  readonly unitPrice: string;
};

/** What the one editor holds, for a quote or an invoice. */
export type DocumentValues = {
  readonly lines: ReadonlyArray<LineValues>;
  readonly discountType: DiscountType;
  readonly discountValue: string;
  readonly taxPercent: string;
  readonly issueDate: Day | null;
  readonly note: string;
};

export type DocumentStart = Pick<DocumentInput, "issueDate" | "taxPercent"> &
  Partial<Pick<DocumentInput, "discountType" | "discountValue" | "note">> & {
    readonly lines?: ReadonlyArray<Partial<LineInput>>;
  };

export const discountKind = (type: DiscountType): NumberKind =>
  type === "fixed" ? "money" : "percent";

export const lineValues = (
  line: Partial<LineInput>,
  key: number,
  numbers: NumberFields,
): LineValues => ({
  key,
  description: line.description ?? "",
  quantity: numbers.toField(line.quantity ?? THOUSANDTHS, "quantity"),
  unit: line.unit ?? null,
  unitPrice: numbers.toField(line.unitPrice ?? null, "money"),
  sizes: line.sizes ?? null,
});

export const isUntouched = ({ description, quantity, unitPrice, sizes }: LineValues): boolean =>
  description.trim() === "" && unitPrice.trim() === "" && quantity === "1" && sizes === null;

export const pricingValues = (
  {
    lines = [{}],
    discountType = "none",
    discountValue,
    taxPercent,
  }: Omit<DocumentStart, "issueDate">,
  numbers: NumberFields,
): Omit<DocumentValues, "issueDate" | "note"> => ({
  lines: lines.map((line, index) => lineValues(line, index, numbers)),
  discountType,
  discountValue:
    discountType === "none"
      ? ""
      : numbers.toField(discountValue ?? null, discountKind(discountType)),
  taxPercent: numbers.toField(taxPercent, "percent"),
});

export const documentValues = (start: DocumentStart, numbers: NumberFields): DocumentValues => ({
  ...pricingValues(start, numbers),
  issueDate: start.issueDate,
  note: start.note ?? "",
});

export const documentInput = (
  values: DocumentValues,
  number: ReadNumber,
): Record<keyof DocumentInput, unknown> => ({
  ...values,
  lines: values.lines.map((line, index) => ({
    ...line,
    quantity: number(`lines.${index}.quantity`, "quantity"),
    unitPrice: number(`lines.${index}.unitPrice`, "money"),
  })),
  discountValue:
    values.discountType === "none"
      ? 0
      : (number("discountValue", discountKind(values.discountType)) ?? 0),
  taxPercent: number("taxPercent", "percent") ?? 0,
});

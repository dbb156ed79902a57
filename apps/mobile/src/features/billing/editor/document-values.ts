import type { DocumentInput, LineInput } from "@panetally/contracts/billing/inputs";
import type { Pricing } from "@panetally/contracts/billing/quote-pricing";
import type { DiscountType } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import type { DocumentExtras } from "@panetally/contracts/documents/extras";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import type { Settings } from "@panetally/contracts/settings/records";
import type { Charging } from "@panetally/contracts/stock/records";
import { getTax, getTaxFields } from "@panetally/contracts/tax/rates";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { NumberKind } from "@panetally/i18n/typed-numbers";

import type { ReadNumber } from "@/components/form/use-form";

import { createExtrasValues, type ExtrasValues } from "./extras-values";

export type LineValues = Pick<
  LineInput,
  "description" | "unit" | "sizes" | "taxParts" | "option"
> & {
  /** Identifies the line while lines are added, moved and removed. */
  readonly key: number;
  /** Null while the line shows no code field. */
  readonly code: string | null;
  readonly quantity: string;
  readonly unitPrice: string;
  /** While it is false, `lineTaxPercent` and `taxParts` are ignored. */
  readonly hasOwnTax: boolean;
  readonly lineTaxPercent: string;
  /** From the line's product. It applies to the sizes only while the line has that `unit`. */
  readonly productTerms?: { readonly unit: string | null; readonly charging?: Charging };
};

type PricingValues = Pick<Pricing, "discountType" | "taxParts" | "pricesIncludeTax"> & {
  readonly lines: ReadonlyArray<LineValues>;
  readonly discountValue: string;
  readonly taxPercent: string;
};

/** What the one editor holds, for a quote or an invoice. */
export type DocumentValues = PricingValues &
  ExtrasValues & {
    readonly takesCurrentDetails: boolean;
    readonly issueDate: Day | null;
    readonly isIssueDateFixed: boolean;
    readonly note: string;
  };

/** A new document's lines may lack a description or a price. */
export type InitialPricing = Omit<Pricing, "lines"> & {
  readonly lines: ReadonlyArray<Partial<LineInput>>;
};

export const createBlankPricing = (settings: Settings): InitialPricing => ({
  lines: [{}],
  discountType: "none",
  discountValue: 0,
  taxPercent: settings.defaultTaxPercent,
  taxParts: settings.defaultTaxParts,
  pricesIncludeTax: settings.pricesIncludeTax,
});

export const getDiscountKind = (type: DiscountType): NumberKind =>
  type === "fixed" ? "money" : "percent";

export function createLineValues(
  line: Partial<LineInput>,
  key: number,
  numbers: NumberFields,
): LineValues {
  const ownTax = line.taxParts ? getTaxFields(line.taxParts) : null;
  return {
    key,
    description: line.description ?? "",
    code: line.code ?? null,
    quantity: numbers.toField(line.quantity ?? THOUSANDTHS, "quantity"),
    unit: line.unit ?? null,
    unitPrice: numbers.toField(line.unitPrice ?? null, "money"),
    sizes: line.sizes ?? null,
    productTerms: { unit: line.unit ?? null, charging: line.sizes?.charging },
    option: line.option ?? null,
    hasOwnTax: ownTax !== null,
    lineTaxPercent: numbers.toField(ownTax?.taxPercent ?? null, "percent"),
    taxParts: ownTax?.taxParts ?? null,
  };
}

export const isUntouched = ({ description, quantity, unitPrice, sizes }: LineValues): boolean =>
  description.trim() === "" && unitPrice.trim() === "" && quantity === "1" && sizes === null;

export function createPricingValues(pricing: InitialPricing, numbers: NumberFields): PricingValues {
  const { discountType, taxParts, pricesIncludeTax } = pricing;
  return {
    lines: pricing.lines.map((line, index) => createLineValues(line, index, numbers)),
    discountType,
    discountValue:
      discountType === "none"
        ? ""
        : numbers.toField(pricing.discountValue, getDiscountKind(discountType)),
    taxPercent: numbers.toField(pricing.taxPercent, "percent"),
    taxParts,
    pricesIncludeTax,
  };
}

export const createDocumentValues = (
  document: InitialPricing &
    DocumentExtras &
    Pick<DocumentInput, "issueDate" | "isIssueDateFixed" | "note">,
  numbers: NumberFields,
): DocumentValues => ({
  ...createPricingValues(document, numbers),
  issueDate: document.issueDate,
  isIssueDateFixed: document.isIssueDateFixed,
  note: document.note ?? "",
  ...createExtrasValues(document),
  takesCurrentDetails: false,
});

export const createDocumentInput = (
  values: DocumentValues,
  readNumber: ReadNumber,
): Record<keyof DocumentInput, unknown> => ({
  ...values,
  lines: values.lines.map((line, index) => ({
    ...line,
    quantity: readNumber(`lines.${index}.quantity`, "quantity"),
    unitPrice: readNumber(`lines.${index}.unitPrice`, "money"),
    taxParts: line.hasOwnTax
      ? getTax({
          taxParts: line.taxParts,
          taxPercent: readNumber(`lines.${index}.lineTaxPercent`, "percent") ?? 0,
        })
      : null,
  })),
  discountValue:
    values.discountType === "none"
      ? 0
      : (readNumber("discountValue", getDiscountKind(values.discountType)) ?? 0),
  taxPercent: readNumber("taxPercent", "percent") ?? 0,
});

/** A line's typed percent is validated as the one part of its tax. */
export const getDocumentFieldPath = (inputPath: string): string =>
  inputPath.replace(/\.taxParts\b.*$/, ".lineTaxPercent");

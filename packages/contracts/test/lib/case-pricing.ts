import type { Pricing } from "../../src/billing/quote-pricing";
import type { DiscountType } from "../../src/billing/records";
import type { TaxSummary } from "../../src/tax/groups";

type CaseDocument = {
  lines: Array<{ quantity: number; unitPrice: number; taxPercents: number[] }>;
  discountType: string;
  discountValue: number;
  pricesIncludeTax: boolean;
};

const toThousandths = (value: number) => Math.round(value * 1000);

/** Converts a document of a cases file to stored units. */
export const parseCasePricing = ({
  lines,
  discountType,
  discountValue,
  pricesIncludeTax,
}: CaseDocument): Pricing => ({
  lines: lines.map(({ quantity, unitPrice, taxPercents }) => ({
    description: "Glass",
    quantity: toThousandths(quantity),
    unit: null,
    unitPrice,
    sizes: null,
    option: null,
    code: null,
    taxParts: taxPercents.map((percent) => ({ name: null, percent: toThousandths(percent) })),
  })),
  discountType: discountType as DiscountType,
  discountValue: discountType === "percent" ? toThousandths(discountValue) : discountValue,
  taxPercent: 0,
  taxParts: null,
  pricesIncludeTax,
});

/** Adds each group's percents as a cases file writes them. */
export const formatCaseSummary = (summary: TaxSummary) => ({
  ...summary,
  groups: summary.groups.map((group) => ({
    ...group,
    percents: group.parts.map(({ percent }) => percent / 1000),
  })),
});

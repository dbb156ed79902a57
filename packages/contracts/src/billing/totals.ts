import { allocateAmount } from "../allocation";
import { percentOf, priceOf, sumOf, type Money } from "../numbers";
import { applyTax, subtractGroups, summarizeGroups, type TaxSummary } from "../tax/groups";
import { getTax, getTaxKey, type TaxFields } from "../tax/rates";
import type { Tax } from "../tax/records";
import type { Invoice, Line, PricedDocument } from "./records";

export type PricedLine = Pick<Line, "quantity" | "unitPrice" | "taxParts" | "option">;

export type Priced = TaxFields &
  Pick<PricedDocument, "discountType" | "discountValue" | "pricesIncludeTax"> & {
    readonly lines: ReadonlyArray<PricedLine>;
  };

export type Totals = TaxSummary & { readonly subtotal: Money; readonly discount: Money };

/** An optional line counts only once it is chosen. */
export const isCountedLine = ({ option }: Pick<Line, "option">): boolean => option !== "offered";

function calculateDiscount(subtotal: Money, { discountType, discountValue }: Priced): Money {
  if (discountType === "percent") return percentOf(subtotal, discountValue);
  return discountType === "fixed" ? Math.min(discountValue, subtotal) : 0;
}

/** In order of first use. Each line is rounded before the sum, so that the printed lines add up. */
function sumLinesByTax(priced: Priced): ReadonlyArray<{ parts: Tax; amount: Money }> {
  const documentTax = getTax(priced);
  const documentTaxKey = getTaxKey(documentTax);
  const sums = new Map<string, { parts: Tax; amount: Money }>();
  for (const { quantity, unitPrice, taxParts } of priced.lines.filter(isCountedLine)) {
    const key = taxParts === null ? documentTaxKey : getTaxKey(taxParts);
    const amount = (sums.get(key)?.amount ?? 0) + priceOf(quantity, unitPrice);
    sums.set(key, { parts: taxParts ?? documentTax, amount });
  }
  return [...sums.values()];
}

/** The full price of a document, before any deductions. */
export function calculateTotals(priced: Priced): Totals {
  const sums = sumLinesByTax(priced);
  const amounts = sums.map(({ amount }) => amount);
  const subtotal = sumOf(amounts);
  const discount = calculateDiscount(subtotal, priced);
  const discountShares = allocateAmount(discount, amounts);
  const groups = sums.map(({ parts, amount }, index) =>
    applyTax(parts, amount - (discountShares[index] ?? 0), priced.pricesIncludeTax),
  );
  return { subtotal, discount, ...summarizeGroups(groups) };
}

export const subtractDeductions = (
  fullPrice: TaxSummary,
  deductions: Invoice["deductions"],
): TaxSummary =>
  deductions.length === 0
    ? fullPrice
    : summarizeGroups(
        subtractGroups(
          fullPrice.groups,
          deductions.flatMap(({ groups }) => groups),
        ),
      );

type PricedInvoice = Priced & Pick<Invoice, "deductions">;

/** What an invoice bills after its deductions. The total is negative in a draft whose deposits exceed its price. */
export const calculateNetTotals = (invoice: PricedInvoice): TaxSummary =>
  subtractDeductions(calculateTotals(invoice), invoice.deductions);

/** The total that is stored and shown for a quote or an invoice. */
export const calculateDocumentTotal = (document: Priced | PricedInvoice): Money =>
  "deductions" in document
    ? Math.max(0, calculateNetTotals(document).total)
    : calculateTotals(document).total;

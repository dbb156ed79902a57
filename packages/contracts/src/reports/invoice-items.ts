import { groupBy } from "effect/Array";

import { allocateAmount } from "../allocation";
import type { Deduction, Invoice, Line } from "../billing/records";
import { calculateTotals, isCountedLine } from "../billing/totals";
import { priceOf, sumOf, type Money } from "../numbers";
import { getGrossAmount, negateGroup } from "../tax/groups";
import { getTax, getTaxKey } from "../tax/rates";
import type { Tax, TaxGroup } from "../tax/records";

type ItemSource =
  | { readonly kind: "line"; readonly line: Line }
  | { readonly kind: "discount" }
  | { readonly kind: "deduction"; readonly deduction: Deduction };

/** `net` and `tax` are negative for a discount and for a deduction. */
export type InvoiceItem = ItemSource & {
  readonly parts: Tax;
  readonly net: Money;
  readonly tax: Money;
};

/** Shares the tax of `group` among its `lines` and their part of the discount. */
function listGroupItems(
  group: TaxGroup,
  lines: ReadonlyArray<Line>,
  pricesIncludeTax: boolean,
): ReadonlyArray<InvoiceItem> {
  const entries: Array<{ source: ItemSource; amount: Money }> = lines.map((line) => ({
    source: { kind: "line", line },
    amount: priceOf(line.quantity, line.unitPrice),
  }));
  const discount =
    sumOf(entries.map(({ amount }) => amount)) -
    (pricesIncludeTax ? getGrossAmount(group) : group.base);
  if (discount > 0) entries.push({ source: { kind: "discount" }, amount: -discount });

  const taxes = allocateAmount(
    sumOf(group.taxes),
    entries.map(({ amount }) => amount),
  );
  return entries.map(({ source, amount }, index) => {
    const tax = taxes[index] ?? 0;
    return { ...source, parts: group.parts, net: pricesIncludeTax ? amount - tax : amount, tax };
  });
}

/** The lines, discounts and deductions of `invoice`, tax by tax. They add up exactly to what it bills. */
export function listInvoiceItems(invoice: Invoice): ReadonlyArray<InvoiceItem> {
  const invoiceTaxKey = getTaxKey(getTax(invoice));
  const linesByTax = groupBy(invoice.lines.filter(isCountedLine), ({ taxParts }) =>
    taxParts === null ? invoiceTaxKey : getTaxKey(taxParts),
  );
  return [
    ...calculateTotals(invoice).groups.flatMap((group) =>
      listGroupItems(group, linesByTax[getTaxKey(group.parts)] ?? [], invoice.pricesIncludeTax),
    ),
    ...invoice.deductions.flatMap((deduction) =>
      deduction.groups.map(negateGroup).map(({ parts, base, taxes }): InvoiceItem => ({
        kind: "deduction",
        deduction,
        parts,
        net: base,
        tax: sumOf(taxes),
      })),
    ),
  ];
}

import { calculateInvoiceFigures } from "@panetally/contracts/payments/ledger";

import type { Connection } from "../connection";
import { updateRowsBySeq } from "../sqlite/update-rows";

const LIST_INVOICES = `
  SELECT seq, json_object(
    'status', status, 'discountType', discount_type, 'discountValue', discount_value, 'taxPercent', tax_percent,
    'taxParts', json(tax_parts), 'pricesIncludeTax', json(iif(prices_include_tax, 'true', 'false')), 'deductions', json(deductions),
    'paidAmount', paid_amount, 'creditedAmount', credited_amount, 'creditedGroups', json(credited_groups),
    'lines', (
      SELECT json_group_array(json_object('quantity', quantity, 'unitPrice', unit_price, 'taxParts', json(tax_parts), 'option', option) ORDER BY position)
      FROM invoice_lines WHERE document_id = invoices.id
    )
  ) FROM invoices`;

/** Calculates the two tax columns that version 4 adds to invoices. */
export async function fillInvoiceTaxes(connection: Connection): Promise<void> {
  const rows = (await connection.rows(LIST_INVOICES, [])).map(([seq, invoiceJson]) => {
    const { groups, taxReceived } = calculateInvoiceFigures(JSON.parse(String(invoiceJson)));
    return { seq, groups, tax_received: taxReceived };
  });
  await updateRowsBySeq(connection, "invoices", rows);
}

import { assignPaymentGroups } from "@panetally/contracts/payments/ledger";
import type { Payment } from "@panetally/contracts/payments/records";
import { summarizeGroups, sumTaxes } from "@panetally/contracts/tax/groups";

import type { Connection } from "../connection";
import { updateRowsBySeq } from "./update-rows";

type StoredPayment = Pick<Payment, "kind" | "amount" | "paidAt" | "createdAt"> & {
  readonly seq: number;
};

const LIST_INVOICES_TO_FILL = `
  SELECT seq, "groups", credited_groups,
    (SELECT json_group_array(json_object('seq', seq, 'kind', kind, 'amount', amount, 'paidAt', paid_at, 'createdAt', created_at) ORDER BY seq)
      FROM payments WHERE invoice_id = invoices.id)
  FROM invoices WHERE id IN (SELECT invoice_id FROM payments WHERE "groups" = '[]')`;

// The tax of an invoice for 0 is in none of its payments.
const SUM_TAX_RECEIVED = `
  UPDATE invoices SET tax_received = (SELECT sum(tax) FROM payments WHERE invoice_id = invoices.id)
  WHERE total > 0 AND seq IN (SELECT value FROM json_each(?))`;

/** Calculates the taxes of all the payments of each invoice that has a payment without any. */
export async function fillPaymentGroups(connection: Connection): Promise<void> {
  const invoiceRows = await connection.rows(LIST_INVOICES_TO_FILL, []);
  const paymentRows = invoiceRows.flatMap((row) => {
    const [, netGroups, creditedGroups, payments] = row.map((json) => JSON.parse(String(json)));
    return assignPaymentGroups<StoredPayment>(
      summarizeGroups(netGroups),
      creditedGroups,
      payments,
    ).map(({ seq, groups }) => ({ seq, groups, tax: sumTaxes(groups) }));
  });
  await updateRowsBySeq(connection, "payments", paymentRows);
  await connection.run(SUM_TAX_RECEIVED, [JSON.stringify(invoiceRows.map(([seq]) => seq))]);
}

import { sortWith } from "effect/Array";
import * as Order from "effect/Order";

import type { Invoice } from "../billing/records";
import type { Money } from "../numbers";

type OpenInvoice = Pick<Invoice, "issueDate"> & { readonly balance: Money };

/** Pays `invoices` by issue date, oldest first. The newest takes any excess. Omits those that get nothing. */
export function spreadPayment<Open extends OpenInvoice>(
  amount: Money,
  invoices: ReadonlyArray<Open>,
): ReadonlyArray<{ readonly invoice: Open; readonly amount: Money }> {
  let remaining = amount;
  return sortWith(invoices, ({ issueDate }) => issueDate, Order.String).flatMap(
    (invoice, index) => {
      const share =
        index === invoices.length - 1 ? remaining : Math.min(remaining, invoice.balance);
      remaining -= share;
      return share > 0 ? [{ invoice, amount: share }] : [];
    },
  );
}
